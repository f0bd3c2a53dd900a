import { unstable_NormalPriority, unstable_scheduleCallback } from "scheduler"
import { PIXELS_A_PIECE, SLICE_MS } from "./tuning"

/** When the present stretch of work was first noticed; null once the event loop has turned. */
let busySince: number | null = null

/** A timer would idle for a millisecond each time, and in a browser for four. */
function nextTask(): Promise<void> {
  return new Promise((resolve) =>
    unstable_scheduleCallback(unstable_NormalPriority, () => resolve()),
  )
}

/** Lets taps and drawing through if the thread has been busy for a while. Cheap otherwise. */
export async function yieldIfDue(): Promise<void> {
  if (busySince !== null) {
    if (performance.now() - busySince < SLICE_MS) return
    await nextTask()
  }
  busySince = performance.now()
  void nextTask().then(() => {
    busySince = null
  })
}

/** `items.map(work)`, for items that each take some milliseconds. */
export async function mapYielding<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = []
  for (const item of items) {
    await yieldIfDue()
    results.push(work(item, results.length))
  }
  return results
}

/** Works through `count` rows or columns, each of which touches about `pixels` pixels. */
export async function forEachRow(
  count: number,
  pixels: number,
  work: (row: number) => void,
): Promise<void> {
  const rowsAPiece = Math.ceil(PIXELS_A_PIECE / pixels)
  for (let row = 0; row < count; row++) {
    if (row % rowsAPiece === 0) await yieldIfDue()
    work(row)
  }
}

/** Works through a picture's bytes piece by piece. Each piece starts and ends between pixels. */
export function inPieces(
  bytes: Uint8Array,
  work: (piece: Uint8Array, start: number) => void,
): Promise<void> {
  const size = 4 * PIXELS_A_PIECE
  return forEachRow(Math.ceil(bytes.length / size), PIXELS_A_PIECE, (piece) =>
    work(bytes.subarray(piece * size, (piece + 1) * size), piece * size),
  )
}
