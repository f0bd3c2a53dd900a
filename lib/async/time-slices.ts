import { delay } from "es-toolkit/promise"

/** JavaScript has one thread, and taps wait for as long as it works. */
const SLICE_MS = 15

/** When the present stretch of work was first noticed; null once the event loop has turned. */
let busySince: number | null = null

/** Lets taps and drawing through if the thread has been busy for a while. Cheap otherwise. */
export async function yieldIfDue(): Promise<void> {
  if (busySince !== null) {
    if (performance.now() - busySince < SLICE_MS) return
    await delay(0)
  }
  busySince = performance.now()
  setTimeout(() => {
    busySince = null
  })
}

/** A few milliseconds of a simple loop on Hermes, in bytes of pixels. */
const PIECE = 2 ** 17

/** Works through a picture's bytes piece by piece. Each piece starts and ends between pixels. */
export async function inPieces(
  bytes: Uint8Array,
  work: (piece: Uint8Array, start: number) => void,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += PIECE) {
    await yieldIfDue()
    work(bytes.subarray(start, start + PIECE), start)
  }
}
