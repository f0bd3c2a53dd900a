import { rememberSuccess } from "@/lib/async/remember-success"
import { modelAsset } from "./model-assets"
import type { ModelFile, ModelRuntime } from "./model-runtime"

declare const ort: typeof import("onnxruntime-web")

/** Metro cannot bundle ONNX Runtime's web build, so set-up copies it here. */
const RUNTIME_FOLDER = "/ort/"

const loadRuntime = rememberSuccess(async () => {
  await new Promise((resolve, reject) => {
    const script = document.createElement("script")
    script.src = `${RUNTIME_FOLDER}ort.wasm.min.js`
    script.onload = resolve
    script.onerror = () => reject(new Error("ONNX Runtime could not be loaded."))
    document.head.append(script)
  })
  ort.env.wasm.wasmPaths = RUNTIME_FOLDER
  // Runs the models in a worker.
  ort.env.wasm.proxy = true
})

async function readBytes(file: ModelFile): Promise<Uint8Array> {
  const response = await fetch(modelAsset(file).uri)
  if (!response.ok) throw new Error(`${file} could not be loaded (HTTP ${response.status}).`)
  return new Uint8Array(await response.arrayBuffer())
}

export const platformRuntime: ModelRuntime = {
  async openSession(file) {
    const [model] = await Promise.all([readBytes(file), loadRuntime()])
    return ort.InferenceSession.create(model)
  },
  readBytes,
}
