import { isCommon, ROLE } from "@/lib/dictionary/form-features"
import { GAP, isKana, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { type UnknownSpan, unknownSpansOf } from "@/lib/lookup/candidates/unknown-words"
import { affixPositionOf } from "@/lib/lookup/core/affix-position"
import { PRIOR, RIVALS_KEPT } from "@/lib/lookup/core/tuning"
import type { Span } from "@/lib/lookup/core/types"
import { hasScript, priorOf } from "./priors"

const GLIDES = "ゃゅょ"
const INSIDE_NUMBER = /^\d[.,]\d$/

function isJoined({ key, scripts, gaps, starts }: SearchText, at: number): boolean {
  if (starts[at] === starts[at - 1]) return true
  if (gaps[at] !== GAP.none) return false
  const script = scripts[at]
  const previous = scripts[at - 1]
  if (script === SCRIPT.digit || previous === SCRIPT.digit) {
    const separatorAt = script === SCRIPT.digit ? at - 1 : at
    return (
      script === previous || INSIDE_NUMBER.test(key.substring(separatorAt - 1, separatorAt + 2))
    )
  }
  if (script === SCRIPT.latin) return previous === SCRIPT.latin
  return isKana(previous) && GLIDES.includes(key[at])
}

/** For each index, whether a word may start or end there: not inside きゃ, 3.14 or a Latin word. */
function boundariesOf(text: SearchText): boolean[] {
  const { length } = text.key
  return Array.from(
    { length: length + 1 },
    (_, at) => at === 0 || at === length || !isJoined(text, at),
  )
}

/** How often training met a word, written in kanji or in kana, from 0 to 4. */
export type SeenLevel = (wordId: number, inKanji: boolean) => number

/** What a match gains from evidence outside the text, which is the furigana. */
export type Bonuses = Map<Match, number>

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
  /** By how many levels the most frequent word for the same characters is ahead of it. */
  frequencyBehind: number
  /** It is a content word, and so is another match for the same characters. */
  isAmbiguous: boolean
  /** For a name, the STANDING of the best word for the same characters. */
  displaces: number
  /** For a name, that word's frequency. */
  displacedFrequency: number
  /** For a name, how many kinds of name usually have its reading: 上野 is うえの in most. */
  agreement: number
}
export type UnknownCandidate = UnknownSpan & { match: undefined; prior: number }
export type Candidate = WordCandidate | UnknownCandidate

/** The candidates that start at each index of the search text. */
export type Lattice = Candidate[][]

const STANDING = { none: 0, rare: 1, common: 2, familiar: 3, proper: 4 } as const
const FAMILIAR = 2
const MOST_AGREEMENT = 3

function stemScripts({ scripts }: SearchText, { start, stemLength }: Match): number {
  let bits = 1 << scripts[start]
  for (let at = start + 1; at < start + stemLength; at++) bits |= 1 << scripts[at]
  return bits
}

function wordCandidate(
  text: SearchText,
  match: Match,
  seenLevel: SeenLevel,
  bonus = 0,
): WordCandidate {
  const scripts = stemScripts(text, match)
  const inKanji = hasScript(scripts, SCRIPT.kanji)
  const candidate = {
    start: match.start,
    end: match.end,
    match,
    prior: 0,
    rank: 0,
    scripts,
    position: affixPositionOf(text, match),
    seen: seenLevel(match.form.wordId, inKanji),
    seenOtherwise: seenLevel(match.form.wordId, !inKanji),
    frequencyBehind: 0,
    isAmbiguous: false,
    displaces: 0,
    displacedFrequency: 0,
    agreement: 0,
  }
  candidate.prior = priorOf(text, candidate) + bonus
  return candidate
}

export function isContentWord({ match, scripts }: WordCandidate): boolean {
  if (hasScript(scripts, SCRIPT.kanji)) return true
  return match.end - match.start > 1 && (match.form.features.roles & ROLE.helper) === 0
}

function standingOf({ match: { form }, seen }: WordCandidate): number {
  if (form.features.proper) return STANDING.proper
  if (seen >= FAMILIAR) return STANDING.familiar
  return isCommon(form.features) ? STANDING.common : STANDING.rare
}

/** The likeliest few words for the same characters, each once. */
function strongestWords(rivals: WordCandidate[]): WordCandidate[] {
  const words: WordCandidate[] = []
  let contentWords = 0
  let mostFrequent = 0
  for (const rival of rivals) {
    const { wordId, reading, name, features } = rival.match.form
    const most = RIVALS_KEPT[hasScript(rival.scripts, SCRIPT.kanji) ? "inKanji" : "inKana"]
    if (name || words.length >= most) continue
    if (words.some(({ match: { form } }) => form.wordId === wordId && form.reading === reading))
      continue
    rival.rank = words.length
    words.push(rival)
    if (isContentWord(rival)) contentWords++
    mostFrequent = Math.max(mostFrequent, features.frequency)
  }
  for (const word of words) {
    word.frequencyBehind = mostFrequent - word.match.form.features.frequency
    word.isAmbiguous = contentWords > 1 && isContentWord(word)
  }
  return words
}

/** The usual reading of each kind of name for the same characters, and the likeliest few others. */
function strongestNames(rivals: WordCandidate[], word: WordCandidate | undefined): WordCandidate[] {
  const names = rivals.filter(({ match }) => match.form.name)
  const usual = names.filter(({ match }) => match.form.name?.rank === 0)
  return names.filter((name, at) => {
    const agreeing = usual.filter(({ match }) => match.form.reading === name.match.form.reading)
    name.agreement = Math.min(agreeing.length, MOST_AGREEMENT)
    name.displaces = word ? standingOf(word) : STANDING.none
    name.displacedFrequency = word?.match.form.features.frequency ?? 0
    return at < RIVALS_KEPT.names || usual.includes(name)
  })
}

/** Longest first, and for each length the likeliest first. */
function strongest(candidates: WordCandidate[]): WordCandidate[] {
  candidates.sort((a, b) => b.end - a.end || b.prior - a.prior)
  const kept: WordCandidate[] = []
  for (let from = 0, to = 1; from < candidates.length; from = to++) {
    while (candidates[to]?.end === candidates[from].end) to++
    const rivals = candidates.slice(from, to)
    const words = strongestWords(rivals)
    kept.push(...words)
    if (words.length < rivals.length) kept.push(...strongestNames(rivals, words[0]))
  }
  return kept
}

function unknownCandidate({ start, end, kind }: UnknownSpan): UnknownCandidate {
  return { start, end, kind, match: undefined, prior: PRIOR.unknown[kind] }
}

export function buildLattice(
  text: SearchText,
  matches: Match[],
  seenLevel: SeenLevel,
  bonuses?: Bonuses,
): Lattice {
  const boundaries = boundariesOf(text)
  const matchesFrom = text.scripts.map((): Match[] => [])
  for (const match of matches) {
    if (boundaries[match.start] && boundaries[match.end]) matchesFrom[match.start].push(match)
  }
  const lattice: Lattice = matchesFrom.map((here) =>
    strongest(here.map((match) => wordCandidate(text, match, seenLevel, bonuses?.get(match)))),
  )
  for (const span of unknownSpansOf(text, boundaries, matchesFrom)) {
    lattice[span.start].push(unknownCandidate(span))
  }
  return lattice
}
