import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/search"
import type { Span } from "@/lib/lookup/core/types"
import type { Candidate } from "@/lib/lookup/lattice/lattice"

/** A searched text with its answer: the right paths are those whose faults add up to the least. */
export type Exercise = {
  text: SearchText
  matches: Match[]
  faultsOf: (candidates: Candidate[]) => number[]
}

/** From the search text's indices to those of the text as it was given. */
export function spanIn(text: SearchText, { start, end }: Span): Span {
  return { start: text.starts[start], end: text.ends[end - 1] }
}

export function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && outer.end >= inner.end
}
