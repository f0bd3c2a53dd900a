import { copyFile } from "node:fs/promises"
import path from "node:path"
import { PROJECT } from "@/tools/node/paths"
import { buildIfChanged } from "./downloads/files"

const FILES = ["ort.wasm.min.js", "ort-wasm-simd-threaded.mjs", "ort-wasm-simd-threaded.wasm"].map(
  (name) => path.join(PROJECT, "node_modules", "onnxruntime-web", "dist", name),
)

/** Metro cannot bundle ONNX Runtime's web build, so the site serves it as plain files. */
export function prepareWebRuntime(): Promise<void> {
  return buildIfChanged(path.join(PROJECT, "public", "ort"), FILES, async (folder) => {
    for (const file of FILES) await copyFile(file, path.join(folder, path.basename(file)))
  })
}
