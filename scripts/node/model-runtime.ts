import { readFile } from "node:fs/promises"
import path from "node:path"
import { InferenceSession } from "onnxruntime-node"
import type { ModelRuntime } from "@/lib/recognition/runtime/model-runtime"
import { MODELS } from "../paths"

export function nodeRuntime({ threads = 1, folder = MODELS } = {}): ModelRuntime {
  return {
    openSession: (file) =>
      InferenceSession.create(path.join(folder, file), {
        intraOpNumThreads: threads,
        // Nearly every input has a new size, so a plan of memory for each would not be used again.
        enableMemPattern: false,
      }),
    readBytes: (file) => readFile(path.join(folder, file)),
  }
}
