import { delay } from "es-toolkit/promise"
import { oneAtATime } from "@/lib/async/one-at-a-time"
import type { Point } from "@/lib/geometry/rect"
import type { RecognisedText } from "@/lib/ocr/core/types"
import type { Pixels } from "@/lib/pictures/pixels"
import { createStabiliser, type Judgement } from "./stabiliser"
import { hasBlurred, slideOf, type Thumbnail, thumbnailOf } from "./thumbnail"
import { LEAST_REST_MS, PAUSE_SHARE, REREAD_MS, TIMER_SLACK_MS } from "./tuning"

/** One spell of reading, with the same box, zoom, mode and direction throughout. */
export type LiveRun = {
  intervalMs: number
  /** Ends the run. Nothing is reported after it is aborted. */
  signal: AbortSignal
  /** A frame that is refused is passed over; the camera reports its own faults. */
  grab(): Promise<Pixels>
  /** `changed` unless the picture is the one that was last read. */
  recognise(pixels: Pixels, changed: boolean): Promise<RecognisedText>
  /** The print that was last read has slid this far since, in fractions of the box. */
  onSlide(slide: Point): void
  onRead(judgement: Judgement): void
  onFailure(error: unknown): void
}

type LastRead = { thumbnail: Thumbnail; takenAt: number; finishedAt: number }

function isRereadDue(last: LastRead, now: number, intervalMs: number): boolean {
  const nextFrameIsTooLate = now + intervalMs - last.takenAt > REREAD_MS + TIMER_SLACK_MS
  return nextFrameIsTooLate && now - last.finishedAt > LEAST_REST_MS - TIMER_SLACK_MS
}

/** The rest of the interval, or on a slow phone long enough for it to cool and answer taps. */
function pauseAfter(workMs: number, intervalMs: number): number {
  return Math.max(intervalMs - workMs, Math.min(PAUSE_SHARE * workMs, intervalMs))
}

/** Gives the function that starts a run. What the panel shows is remembered from run to run. */
export function createLiveReader(): (run: LiveRun) => Promise<void> {
  const stabiliser = createStabiliser()
  // A run that has been ended may still be in the camera or the models when the next one starts.
  const inTurn = oneAtATime()

  /** Resolves to the picture that the next frame is to be compared with. */
  async function readFrame(run: LiveRun, last: LastRead | null): Promise<LastRead | null> {
    const takenAt = performance.now()
    const pixels = await run.grab().catch(() => null)
    if (pixels === null || run.signal.aborted) return last
    const thumbnail = thumbnailOf(pixels)
    const maySkip =
      last && !stabiliser.awaitsSecondFrame() && !isRereadDue(last, takenAt, run.intervalMs)
    const slide = last && slideOf(last.thumbnail, thumbnail)
    if (slide) run.onSlide(slide)
    if (maySkip && slide) return last
    try {
      const recognised = await run.recognise(pixels, !slide)
      const blurred = last !== null && hasBlurred(last.thumbnail, thumbnail)
      if (run.signal.aborted) return null
      run.onRead(stabiliser.judge(recognised, { blurred }))
      return { thumbnail, takenAt, finishedAt: performance.now() }
    } catch (error) {
      if (!run.signal.aborted) run.onFailure(error)
      return null
    }
  }

  return async (run) => {
    stabiliser.breakRun()
    let last: LastRead | null = null
    while (!run.signal.aborted) {
      const startedAt = performance.now()
      await inTurn(async () => {
        if (!run.signal.aborted) last = await readFrame(run, last)
      })
      await delay(pauseAfter(performance.now() - startedAt, run.intervalMs))
    }
  }
}
