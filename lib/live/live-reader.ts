import { oneAtATime } from "@/lib/async/one-at-a-time"
import { pause } from "@/lib/async/time"
import type { Pixels } from "@/lib/pictures/pixels"
import type { RecognisedText } from "@/lib/recognition/types"
import { type Glimpse, glimpseOf, showsTheSame } from "./glimpse"
import { createSteadier, type Verdict } from "./steadier"
import { REREAD_MS, TIMER_SLACK_MS } from "./tuning"

/** One spell of reading, with the same box, zoom, mode and direction throughout. */
export type LiveRun = {
  intervalMs: number
  /** Ends the run. Nothing is reported after it is aborted. */
  signal: AbortSignal
  /** A frame that is refused is passed over; the camera reports its own faults. */
  grab(): Promise<Pixels>
  recognise(pixels: Pixels): Promise<RecognisedText>
  onRead(recognised: RecognisedText, verdict: Verdict): void
  onFailure(error: unknown): void
}

type LastRead = { glimpse: Glimpse; at: number }

/** Gives the function that starts a run. What the panel shows is remembered from run to run. */
export function createLiveReader(): (run: LiveRun) => Promise<void> {
  const steadier = createSteadier()
  // A run that has been ended may still be in the camera or the models when the next one starts.
  const inTurn = oneAtATime()

  function canSkip(last: LastRead, now: LastRead, intervalMs: number): boolean {
    const nextFrameIsTooLate = now.at + intervalMs - last.at > REREAD_MS + TIMER_SLACK_MS
    if (steadier.awaitsSecondFrame() || nextFrameIsTooLate) return false
    return showsTheSame(last.glimpse, now.glimpse)
  }

  /** Resolves to the picture that the next frame is to be compared with. */
  async function readFrame(run: LiveRun, last: LastRead | null): Promise<LastRead | null> {
    const at = performance.now()
    const pixels = await run.grab().catch(() => null)
    if (pixels === null || run.signal.aborted) return last
    const now = { glimpse: glimpseOf(pixels), at }
    if (last && canSkip(last, now, run.intervalMs)) return last
    try {
      const recognised = await run.recognise(pixels)
      if (!run.signal.aborted) run.onRead(recognised, steadier.judge(recognised.text))
      return now
    } catch (error) {
      if (!run.signal.aborted) run.onFailure(error)
      return null
    }
  }

  return async (run) => {
    steadier.breakRun()
    let last: LastRead | null = null
    while (!run.signal.aborted) {
      const nextFrame = pause(run.intervalMs)
      await inTurn(async () => {
        if (!run.signal.aborted) last = await readFrame(run, last)
      })
      await nextFrame
    }
  }
}
