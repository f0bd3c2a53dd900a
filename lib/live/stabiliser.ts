import { isEqual } from "es-toolkit/predicate"
import type { RecognisedText } from "@/lib/ocr/core/types"
import {
  anchorsIn,
  type Frame,
  type Passage,
  passageOf,
  settledTextOf,
  showWhole,
  toFrame,
  withFrame,
} from "./passage"
import { LEAST_AGREEMENT, LINE_OF_CHANGES } from "./tuning"

/**
 * What a frame means for the panel: "new" changes its text, "same" is the passage that it shows,
 * and "other" is something else that has yet to be seen twice.
 */
type Verdict = "new" | "same" | "other"

export type Judgement = {
  verdict: Verdict
  settled: RecognisedText
  /** The frame has much that the panel has not, or lacks much: a line or more. */
  behind: boolean
}

const shownLengthOf = ({ slots }: Passage) => slots.filter(({ shown }) => shown).length

/** The passage with the frame's votes, if the frame has most of it and at least `least` characters. */
function continued(passage: Passage, frame: Frame, least = 1): Passage | null {
  const anchors = anchorsIn(passage, frame)
  const repeats = passage.frame.recognised.text === frame.recognised.text
  const agrees = anchors.length >= least && 2 * anchors.length > shownLengthOf(passage)
  return repeats || agrees ? withFrame(passage, frame, anchors) : null
}

/** Decides what the panel shows, so that it follows the print and does not flicker. */
export function createStabiliser() {
  let shown: { passage: Passage; settled: RecognisedText } | null = null
  let candidate: Passage | null = null
  let awaiting = false

  function passageWith(frame: Frame): Passage | null {
    if (!shown) return passageOf(frame)
    const same = continued(shown.passage, frame)
    if (same) return same
    const confirmed = candidate && continued(candidate, frame, LEAST_AGREEMENT)
    return confirmed && showWhole(confirmed)
  }

  /** The next frame does not follow on from the last. */
  function breakRun(): void {
    candidate = null
    awaiting = false
    for (const slot of shown?.passage.slots ?? []) slot.last = { text: slot.shown, confidence: 0 }
  }

  return {
    judge(recognised: RecognisedText, { blurred = false } = {}): Judgement {
      const frame = toFrame(recognised, blurred)
      const passage = passageWith(frame)
      const before = shown?.settled
      if (!passage) {
        breakRun()
        candidate = passageOf(frame)
        awaiting = true
        return { verdict: "other", settled: before ?? recognised, behind: true }
      }
      const settled = settledTextOf(passage)
      shown = { passage, settled }
      candidate = null
      // A passage may never read the same twice, so a few characters call for just one more frame.
      const pending = passage.slots.filter((slot) => slot.last.text !== slot.shown)
      const crossing = pending.filter((slot) => !slot.last.text || !slot.shown)
      const behind = crossing.length >= LINE_OF_CHANGES
      awaiting = behind || (pending.length > 0 && !awaiting)
      const same = settled.text === before?.text && isEqual(settled.furigana, before.furigana)
      return { verdict: same ? "same" : "new", settled, behind }
    },
    awaitsSecondFrame: () => awaiting,
    breakRun,
  }
}
