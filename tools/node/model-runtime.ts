import { readFile } from "node:fs/promises"
import path from "node:path"
import { InferenceSession } from "onnxruntime-node"
import { type ModelRuntime, SESSION_OPTIONS } from "@/lib/ocr/runtime/model-runtime"
import { MODELS } from "./paths"

export function nodeRuntime({ threads = 1, folder = MODELS } = {}): ModelRuntime {
  return {
    openSession: (file) =>
      InferenceSession.create(path.join(folder, file), {
        ...SESSION_OPTIONS,
        intraOpNumThreads: threads,
      }),
    readBytes: (file) => readFile(path.join(folder, file)),
  }
}
