import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/search"
import { type UnknownSpan, unknownSpansOf } from "@/lib/lookup/candidates/unknown-words"
import { affixPositionOf } from "@/lib/lookup/core/affix-position"
import { CONTENDER_MARGIN, PRIOR, RIVALS_KEPT } from "@/lib/lookup/core/tuning"
import type { Span } from "@/lib/lookup/core/types"
import { boundariesOf } from "./boundaries"
import { maxMarginalGapsOf } from "./max-marginals"
import { hasScript, priorOf } from "./priors"

/** How often training met a word, written in kanji or in kana, from 0 to 4. */
export type SeenLevel = (wordId: number, inKanji: boolean) => number

export type WordCandidate = Span & {
  match: Match
  prior: number
  /** Its place among the matches for the same characters, by their priors. */
  rank: number
  /** One bit for each SCRIPT that its stem is printed in. */
  scripts: number
  /** An AFFIX_POSITION. */
  position: number
  /** Its seen levels as it is printed here, and in the other of kanji and kana. */
  seen: number
  seenOtherwise: number
}
export type UnknownCandidate = UnknownSpan & { match: undefined; prior: number }
export type Candidate = WordCandidate | UnknownCandidate

/** The candidates that start at each index of the search text. */
type Lattice = Candidate[][]

function stemScripts({ scripts }: SearchText, { start, stemLength }: Match): number {
  let bits = 1 << scripts[start]
  for (let at = start + 1; at < start + stemLength; at++) bits |= 1 << scripts[at]
  return bits
}

function wordCandidate(text: SearchText, match: Match, seenLevel: SeenLevel): WordCandidate {
  const scripts = stemScripts(text, match)
  const inKanji = hasScript(scripts, SCRIPT.kanji)
  const seen = seenLevel(match.form.wordId, inKanji)
  const seenOtherwise = seenLevel(match.form.wordId, !inKanji)
  const position = affixPositionOf(text, match)
  const prior = priorOf(text, match, scripts, position, seen)
  return {
    start: match.start,
    end: match.end,
    match,
    prior,
    rank: 0,
    scripts,
    position,
    seen,
    seenOtherwise,
  }
}

/** Longest first, and for each length the likeliest few entries, each once. */
function strongest(candidates: WordCandidate[]): WordCandidate[] {
  candidates.sort((a, b) => b.end - a.end || b.prior - a.prior)
  const kept: WordCandidate[] = []
  let rivals: number[] = []
  for (const candidate of candidates) {
    if (candidate.end !== kept[kept.length - 1]?.end) rivals = []
    const { wordId } = candidate.match.form
    const most = RIVALS_KEPT[hasScript(candidate.scripts, SCRIPT.kanji) ? "inKanji" : "inKana"]
    if (rivals.length >= most || rivals.includes(wordId)) continue
    candidate.rank = rivals.length
    rivals.push(wordId)
    kept.push(candidate)
  }
  return kept
}

function unknownCandidate({ start, end, kind }: UnknownSpan): UnknownCandidate {
  return { start, end, kind, match: undefined, prior: PRIOR.unknown[kind] }
}

export function buildLattice(text: SearchText, matches: Match[], seenLevel: SeenLevel): Lattice {
  const boundaries = boundariesOf(text)
  const matchesFrom = text.scripts.map((): Match[] => [])
  for (const match of matches) {
    if (boundaries[match.start] && boundaries[match.end]) matchesFrom[match.start].push(match)
  }
  const lattice: Lattice = matchesFrom.map((here) =>
    strongest(here.map((match) => wordCandidate(text, match, seenLevel))),
  )
  for (const span of unknownSpansOf(text, boundaries, matchesFrom)) {
    lattice[span.start].push(unknownCandidate(span))
  }
  return lattice
}

/** The candidates that their priors leave a chance, in order. Only these are worth weighing. */
export function contendersIn(lattice: Lattice): Candidate[] {
  const candidates = lattice.flat()
  const priors = candidates.map(({ prior }) => prior)
  const gaps = maxMarginalGapsOf(candidates, priors, lattice.length)
  return candidates.filter((_, at) => gaps[at] < CONTENDER_MARGIN)
}
