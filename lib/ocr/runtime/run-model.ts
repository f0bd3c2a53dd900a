import type { InferenceSession, Tensor } from "onnxruntime-common"

/**
 * Runs a model. The inputs belong to the runtime afterwards: in a browser their buffers move to
 * the worker, and are empty on this side.
 */
export function runModel(
  session: InferenceSession,
  inputs: Record<string, Tensor>,
): Promise<InferenceSession.ReturnType> {
  for (const [name, { data }] of Object.entries(inputs)) {
    // Phones ignore byteOffset and silently read from the start of the buffer.
    if (ArrayBuffer.isView(data) && data.byteOffset !== 0) {
      throw new Error(`The input "${name}" must start at the beginning of its buffer.`)
    }
  }
  return session.run(inputs)
}
