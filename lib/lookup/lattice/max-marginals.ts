import type { Span } from "@/lib/lookup/core/types"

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
