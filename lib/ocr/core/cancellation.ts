/** Hermes has no `AbortSignal.throwIfAborted`. */
export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error("The recognition was cancelled.")
}
