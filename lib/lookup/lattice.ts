import { isCommon, ROLE, USAGE } from "@/lib/dictionary/form-traits"
import { GAP, SCRIPT, type SearchText } from "@/lib/dictionary/search-text"
import { boundariesOf } from "./boundaries"
import type { Match } from "./search"
import { PRIOR, RIVALS_KEPT } from "./tuning"
import type { Span } from "./types"
import { type UnknownSpan, unknownSpansOf } from "./unknown-words"

/** How often training met a word, written in kanji or in kana, from 0 to 4. */
export type SeenLevel = (wordId: number, inKanji: boolean) => number

export const BOND = { free: 0, toWordBefore: 1, toWordAfter: 2 } as const

export type WordCandidate = Span & {
  match: Match
  prior: number
  /** Its place among the matches for the same characters, by their priors. */
  rank: number
  /** One bit for each SCRIPT that its stem is printed in. */
  scripts: number
  /** A BOND. A kanji reads differently against another: 後 is あと, but 試合後 ends in ご. */
  bond: number
  /** Its seen levels as it is printed here, and in the other of kanji and kana. */
  seen: number
  seenOtherwise: number
}
export type UnknownCandidate = UnknownSpan & { match: undefined; prior: number }
export type Candidate = WordCandidate | UnknownCandidate

/** The candidates that start at each index of the search text. */
export type Lattice = Candidate[][]

export function hasScript(scripts: number, script: number): boolean {
  return (scripts & (1 << script)) !== 0
}

/** Printed in katakana but listed in hiragana, or the other way about. */
export function isInOtherScript({ form }: Match, scripts: number): boolean {
  return hasScript(scripts, SCRIPT.katakana) !== (form.traits.katakana === 1)
}

function stemScripts({ scripts }: SearchText, { start, stemLength }: Match): number {
  let bits = 1 << scripts[start]
  for (let at = start + 1; at < start + stemLength; at++) bits |= 1 << scripts[at]
  return bits
}

function bondOf({ scripts, gaps }: SearchText, { start, end }: Match): number {
  if (end - start > 1 || scripts[start] !== SCRIPT.kanji) return BOND.free
  const binds = (script = 0) => script !== SCRIPT.none && script !== SCRIPT.hiragana
  if (binds(scripts[start - 1]) && gaps[start] !== GAP.space) return BOND.toWordBefore
  return binds(scripts[end]) && gaps[end] !== GAP.space ? BOND.toWordAfter : BOND.free
}

function gapCost({ gaps }: SearchText, { start, end }: Span): number {
  let cost = 0
  for (let at = start + 1; at < end; at++) cost += PRIOR.acrossGap[gaps[at]]
  return cost
}

function priorOf(match: Match, scripts: number): number {
  const { traits } = match.form
  const isFunctionWord = traits.roles & ROLE.helper && traits.usage >= USAGE.usuallyKana
  return (
    PRIOR.word +
    PRIOR.perCharacter * (match.end - match.start) +
    PRIOR.usage[traits.usage] +
    PRIOR.commonEntry * traits.commonEntry +
    PRIOR.perNewsBand * traits.newsBand +
    PRIOR.irregular * traits.irregular +
    PRIOR.obscure * traits.obscure +
    (isCommon(traits) ? PRIOR.commonForm : 0) +
    (isFunctionWord ? PRIOR.functionWordInKana : 0) +
    (isInOtherScript(match, scripts) ? PRIOR.otherScript : 0) +
    (match.inflection ? PRIOR.perStep : 0) +
    (match.respelt ? PRIOR.respelt : 0)
  )
}

function wordCandidate(text: SearchText, match: Match, seenLevel: SeenLevel): WordCandidate {
  const scripts = stemScripts(text, match)
  const inKanji = hasScript(scripts, SCRIPT.kanji)
  const seen = seenLevel(match.form.wordId, inKanji)
  const seenOtherwise = seenLevel(match.form.wordId, !inKanji)
  const bond = bondOf(text, match)
  const { endsCompounds, startsCompounds } = match.form.traits
  const familiarity = [seen, endsCompounds, startsCompounds][bond]
  const prior = priorOf(match, scripts) + PRIOR.perFamiliarity * familiarity + gapCost(text, match)
  return {
    start: match.start,
    end: match.end,
    match,
    prior,
    rank: 0,
    scripts,
    bond,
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
