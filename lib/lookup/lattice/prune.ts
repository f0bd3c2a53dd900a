import { CONTENDER_MARGIN, NAME_MARGIN } from "@/lib/lookup/core/tuning"
import type { Span } from "@/lib/lookup/core/types"
import type { Topic } from "./context"
import { type Candidate, isContentWord, type Lattice } from "./lattice"

/** Below the priors' steps, and above the error of adding them up. */
const ROUNDING = 1e-6

/**
 * For each span, how far the best path through it falls short of the best path of all. A path
 * covers 0 to `length` and adds up its spans' scores. `spans` are in the order of their starts.
 */
export function maxMarginalGapsOf(spans: Span[], scores: number[], length: number): number[] {
  const upTo = new Float64Array(length + 1).fill(Number.NEGATIVE_INFINITY, 1)
  const onFrom = new Float64Array(length + 1).fill(Number.NEGATIVE_INFINITY, 0, length)
  for (let at = 0; at < spans.length; at++) {
    const { start, end } = spans[at]
    upTo[end] = Math.max(upTo[end], upTo[start] + scores[at])
  }
  for (let at = spans.length - 1; at >= 0; at--) {
    const { start, end } = spans[at]
    onFrom[start] = Math.max(onFrom[start], onFrom[end] + scores[at])
  }
  return spans.map(({ start, end }, at) => upTo[length] - upTo[start] - scores[at] - onFrom[end])
}

/**
 * The candidates that their priors leave a chance, in order, since only these are worth weighing,
 * and the content words on the path that the priors like best.
 */
export function prune(lattice: Lattice): { contenders: Candidate[]; topics: Topic[] } {
  const candidates = lattice.flat()
  const gapsBy = (scoreOf: (candidate: Candidate) => number) =>
    maxMarginalGapsOf(candidates, candidates.map(scoreOf), lattice.length)
  const gaps = gapsBy(({ prior }) => prior)
  // Only the weights can tell a name from words, so neither may rule the other out.
  const wordGaps = gapsBy(({ prior, match }) =>
    match?.form.name ? Number.NEGATIVE_INFINITY : prior,
  )
  const isNear = (at: number) => gaps[at] < CONTENDER_MARGIN || wordGaps[at] < CONTENDER_MARGIN

  const isCut = new Uint8Array(lattice.length + 1).fill(1, lattice.length)
  const topics: Topic[] = []
  candidates.forEach((candidate, at) => {
    const { start, end, match } = candidate
    if (isNear(at)) isCut[start] = 1
    const isNext = gaps[at] < ROUNDING && start >= (topics[topics.length - 1]?.end ?? 0)
    if (match && isNext && isContentWord(candidate))
      topics.push({ start, end, wordId: match.form.wordId })
  })
  const contenders = candidates.filter(
    ({ start, end, match }, at) =>
      isNear(at) || (match?.form.name && isCut[start] && isCut[end] && gaps[at] < NAME_MARGIN),
  )
  return { contenders, topics }
}
