import { withTimeout } from "es-toolkit/promise"
import { fetchFile, STALL_MS } from "@/lib/async/download.web"
import { rememberSuccess } from "@/lib/async/remember-success"
import { modelAsset } from "./model-assets"
import type { ModelFile, ModelRuntime } from "./model-runtime"

declare const ort: typeof import("onnxruntime-web")

/** Metro cannot bundle ONNX Runtime's web build, so set-up copies it here. */
const RUNTIME_FOLDER = "/ort/"

function runScript(address: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement("script")
    script.src = address
    script.onload = resolve
    script.onerror = reject
    document.head.append(script)
  })
}

const loadRuntime = rememberSuccess(async () => {
  // Left to fetch its own binary, ONNX Runtime never notices a stall and never tries again.
  const binary = await fetchFile(`${RUNTIME_FOLDER}ort-wasm-simd-threaded.wasm`)
  await withTimeout(() => runScript(`${RUNTIME_FOLDER}ort.wasm.min.js`), STALL_MS)
  ort.env.wasm.wasmBinary = binary
  ort.env.wasm.wasmPaths = RUNTIME_FOLDER
  // Runs the models in a worker.
  ort.env.wasm.proxy = true
})

async function readBytes(file: ModelFile): Promise<Uint8Array> {
  return new Uint8Array(await fetchFile(modelAsset(file).uri))
}

export const platformRuntime: ModelRuntime = {
  async openSession(file) {
    const [model] = await Promise.all([readBytes(file), loadRuntime()])
    return ort.InferenceSession.create(model)
  },
  readBytes,
}
