export function hasShareSheet(): boolean {
  return typeof navigator.share === "function"
}

/** Resolves when the sheet closes, whether or not the text was sent. */
export async function openShareSheet(text: string): Promise<void> {
  try {
    await navigator.share({ text })
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === "AbortError"
    if (!dismissed) throw error
  }
}
