import { distance } from "fastest-levenshtein"
import { FAR, NEAR } from "./tuning"

/** 0 for the same text, 1 for nothing in common. */
function gapBetween(one: string, other: string): number {
  return distance(one, other) / Math.max(1, one.length, other.length)
}

/**
 * What a frame's text means for the panel: "new" replaces what is shown, "same" is what is shown
 * give or take a character, and "other" is something else that has yet to be seen twice.
 */
export type Verdict = "new" | "same" | "other"

/** Decides when the panel changes, so that it does not flicker. */
export function createStabiliser() {
  let shown: string | null = null
  let candidate: string | null = null
  let awaiting = false

  function isConfirmed(text: string): boolean {
    if (shown === null || text === candidate) return true
    if (candidate === null) return false
    // A long passage may never read the same twice.
    const bothFar = gapBetween(text, shown) > FAR && gapBetween(candidate, shown) > FAR
    return bothFar && gapBetween(text, candidate) <= NEAR
  }

  /** The next frame does not follow on from the last. */
  function breakRun(): void {
    candidate = null
    awaiting = false
  }

  return {
    judge(text: string, { blurred = false } = {}): Verdict {
      // Two blurred frames can agree on the same misreading of what is shown.
      if (blurred && shown && gapBetween(text, shown) <= NEAR) {
        breakRun()
        return "same"
      }
      const confirmed = text !== shown && isConfirmed(text)
      if (confirmed) shown = text
      const near = gapBetween(text, shown ?? "") <= NEAR
      candidate = text === shown ? null : text
      // A second frame that is only one more reading of the passage shown does not call for a third.
      awaiting = candidate !== null && !(awaiting && near)
      if (confirmed) return "new"
      return near ? "same" : "other"
    },
    awaitsSecondFrame: () => awaiting,
    breakRun,
  }
}
