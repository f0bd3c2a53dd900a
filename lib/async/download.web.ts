/** A download that brings nothing for this long has stalled. */
export const STALL_MS = 20_000

/** Part of the app did not arrive. Its message is fit to show. */
export class DownloadFailed extends Error {
  constructor() {
    super("The download stopped before it was complete. Check your connection, then tap Retry.")
  }
}

/** One of the site's own files. Rejects with `DownloadFailed` if it is cut off or stalls. */
export async function fetchFile(address: string, onProgress?: (bytes: number) => void) {
  const stall = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  let received = 0
  function waitForMore() {
    clearTimeout(timer)
    timer = setTimeout(() => stall.abort(), STALL_MS)
  }
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      waitForMore()
      received += chunk.length
      onProgress?.(received)
      output.enqueue(chunk)
    },
  })
  const fail = () => Promise.reject(new DownloadFailed())

  waitForMore()
  try {
    const { ok, status, body } = await fetch(address, { signal: stall.signal }).catch(fail)
    if (!ok || !body) throw new Error(`The server did not send the file (HTTP ${status}).`)
    return await new Response(body.pipeThrough(counter)).arrayBuffer().catch(fail)
  } finally {
    clearTimeout(timer)
  }
}
