import type { InferenceSession } from "onnxruntime-common"

/** The files that set-up writes to `generated/models`. */
export type ModelFile =
  "detector.onnx" | "classifier.onnx" | "recogniser.onnx" | "characters.bin" | "language.bin"

/** All that the pipeline needs from a platform. */
export type ModelRuntime = {
  openSession(file: ModelFile): Promise<InferenceSession>
  readBytes(file: ModelFile): Promise<Uint8Array>
}

/** Nearly every input has a new size, so a plan of memory for each would not be used again. */
export const SESSION_OPTIONS: InferenceSession.SessionOptions = { enableMemPattern: false }
