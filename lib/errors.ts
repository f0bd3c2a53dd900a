/** ONNX Runtime on phones rejects with plain strings, so a caught value may not be an Error. */
export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error)
}
