import { File } from "expo-file-system"
import { NativeModules } from "react-native"
import { modelAsset } from "./model-assets"
import { type ModelFile, type ModelRuntime, SESSION_OPTIONS } from "./model-runtime"

/**
 * Left alone, each session takes half the cores, and its threads spin between operators. The
 * phones' binding cannot stop the spinning, and two fast cores are all that many phones have.
 */
const THREADS = 2

async function localUriOf(file: ModelFile): Promise<string> {
  const { localUri } = await modelAsset(file).downloadAsync()
  if (!localUri) throw new Error(`${file} is missing from the app.`)
  return localUri
}

/**
 * The package throws as it loads if its native half is missing. Metro makes that a crash which no
 * `catch` sees, so the native half is tried first, and a linking fault is an error with Retry.
 */
function loadOnnxRuntime(): typeof import("onnxruntime-react-native") {
  const installed = "OrtApi" in globalThis || NativeModules.Onnxruntime?.install()
  if (!installed) throw new Error("ONNX Runtime is not linked into this build.")
  return require("onnxruntime-react-native")
}

export const platformRuntime: ModelRuntime = {
  async openSession(file) {
    const ort = loadOnnxRuntime()
    // By path, since loading from bytes drops the options. The library leaves %20 undecoded.
    const path = decodeURI(await localUriOf(file))
    return ort.InferenceSession.create(path, {
      ...SESSION_OPTIONS,
      executionProviders: ["cpu"],
      intraOpNumThreads: THREADS,
    })
  },
  readBytes: async (file) => new File(await localUriOf(file)).bytes(),
}
