import { File } from "expo-file-system"
import { modelAsset } from "./model-assets"
import type { ModelFile, ModelRuntime } from "./model-runtime"

async function localUriOf(file: ModelFile): Promise<string> {
  const { localUri } = await modelAsset(file).downloadAsync()
  if (!localUri) throw new Error(`${file} is missing from the app.`)
  return localUri
}

export const platformRuntime: ModelRuntime = {
  async openSession(file) {
    // Required late, so that a linking fault is an error with Retry and not a crash at launch.
    const ort: typeof import("onnxruntime-react-native") = require("onnxruntime-react-native")
    // By path, since loading from bytes drops the options. The library leaves %20 undecoded.
    const path = decodeURI(await localUriOf(file))
    return ort.InferenceSession.create(path, { executionProviders: ["cpu"] })
  },
  readBytes: async (file) => new File(await localUriOf(file)).bytes(),
}
