import { GAP, HARD_BREAK, SCRIPT, type SearchText, WORD_BREAK } from "@/lib/japanese/search-text"
import { NUMERALS } from "@/lib/lookup/core/numerals"
import type { Span } from "@/lib/lookup/core/types"

/** What the features ask about each place in the text, worked out once. */
export type TextContext = {
  /** Each character's SCRIPT, or else NUMERAL or OUTSIDE. */
  kinds: number[]
  /** Each character's code, with all digits alike. */
  codes: number[]
  /** How many characters of the same script come before this one, and how many after. */
  intoRun: number[]
  leftInRun: number[]
  /** The nearest case particle before this character: を tells 行う from 行く. */
  particles: number[]
  /** The character in front of that particle: 食 tells which とる is meant in 昼食をとる. */
  governed: number[]
  /**
   * How thick the kanji are around here, from 0 to 2, or else ALL_KANA. Formal prose has readings
   * of its own, and a child's book spells any word in kana.
   */
  register: number[]
  gaps: number[]
  /** The content words, as far as the priors can tell: いぬ makes かって likelier to be 飼う. */
  topics: number[]
  /** For each index, how many of them have ended by there, and how many have begun before it. */
  topicsEnded: number[]
  topicsBegun: number[]
}

export type Topic = Span & { wordId: number }

/** The characters on either side of a span. A space between spread letters counts as OUTSIDE. */
export type Flanks = { kindBefore: number; kindAfter: number; before: number; after: number }

/** How a span stands to the gaps in its line. */
export const SPACING = {
  none: 0,
  wrapped: 1,
  partOfSpread: 2,
  spread: 3,
  spreadAfterWords: 4,
} as const

const NUMERAL = 6
/** The kind of what lies beyond the ends of the text, or of a line that stands alone. */
export const OUTSIDE = 7
const CASE_PARTICLES = "をにへが"
const PARTICLE_REACH = 8
const LONGEST_RUN = 4
const ALL_KANA = 3
/** How many content words on each side a word is judged by. */
const TOPIC_REACH = 3
const NEARBY = 10
const FORMAL_SHARES = [0.3, 0.45]

function kindOf(character: string, script: number): number {
  if (character === HARD_BREAK || character === WORD_BREAK) return OUTSIDE
  return NUMERALS.includes(character) ? NUMERAL : script
}

function codeOf(character: string, script: number): number {
  if (character === HARD_BREAK || character === WORD_BREAK) return 0
  return (script === SCRIPT.digit ? "0" : character).charCodeAt(0)
}

function runLengths(scripts: number[]): number[] {
  let length = 0
  return scripts.map((script, at) => {
    length = script === scripts[at - 1] ? length + 1 : 0
    return Math.min(length, LONGEST_RUN)
  })
}

/** The code of the character that lies `back` places before the nearest case particle. */
function nearParticles({ normalised, scripts }: SearchText, back: number): number[] {
  let place = Number.NEGATIVE_INFINITY
  return scripts.map((_, at) => {
    if (CASE_PARTICLES.includes(normalised[at - 1])) place = at - 1
    return at - place <= PARTICLE_REACH ? normalised.charCodeAt(place - back) || 0 : 0
  })
}

function registersOf({ scripts }: SearchText): number[] {
  const kanjiBefore = [0]
  scripts.forEach((script, at) => {
    kanjiBefore.push(kanjiBefore[at] + Number(script === SCRIPT.kanji))
  })
  return scripts.map((_, at) => {
    if (kanjiBefore[scripts.length] === 0) return ALL_KANA
    const [from, to] = [Math.max(0, at - NEARBY), Math.min(scripts.length, at + NEARBY)]
    const share = (kanjiBefore[to] - kanjiBefore[from]) / Math.max(to - from, NEARBY)
    return FORMAL_SHARES.filter((least) => share >= least).length
  })
}

/** For each index up to `last`, how many of the sorted `places` are at or before it. */
function countsUpTo(places: number[], last: number): number[] {
  const counts: number[] = []
  for (let at = 0, count = 0; at <= last; at++) {
    while (places[count] <= at) count++
    counts.push(count)
  }
  return counts
}

export function textContextOf(text: SearchText, topics: Topic[]): TextContext {
  const { normalised, scripts } = text
  return {
    kinds: scripts.map((script, at) => kindOf(normalised[at], script)),
    codes: scripts.map((script, at) => codeOf(normalised[at], script)),
    intoRun: runLengths(scripts),
    leftInRun: runLengths([...scripts].reverse()).reverse(),
    particles: nearParticles(text, 0),
    governed: nearParticles(text, 1),
    register: registersOf(text),
    gaps: text.gaps,
    topics: topics.map(({ wordId }) => wordId),
    topicsEnded: countsUpTo(
      topics.map(({ end }) => end),
      scripts.length,
    ),
    topicsBegun: countsUpTo(
      topics.map(({ start }) => start + 1),
      scripts.length,
    ),
  }
}

function isSpaced({ gaps, kinds }: TextContext, at: number): boolean {
  return gaps[at] === GAP.space && kinds[at - 1] !== SCRIPT.digit
}

export function flanksOf(around: TextContext, { start, end }: Span): Flanks {
  const before = isSpaced(around, start) ? -1 : start - 1
  const after = isSpaced(around, end) ? -1 : end
  return {
    kindBefore: around.kinds[before] ?? OUTSIDE,
    kindAfter: around.kinds[after] ?? OUTSIDE,
    before: around.codes[before] ?? 0,
    after: around.codes[after] ?? 0,
  }
}

export function spacingOf(around: TextContext, { start, end }: Span): number {
  let widest: number = GAP.none
  for (let at = start + 1; at < end; at++) widest = Math.max(widest, around.gaps[at])
  if (widest !== GAP.space) return widest === GAP.wrap ? SPACING.wrapped : SPACING.none
  if (isSpaced(around, start) || isSpaced(around, end)) return SPACING.partOfSpread
  return start > 0 && around.kinds[start - 1] === OUTSIDE
    ? SPACING.spreadAfterWords
    : SPACING.spread
}

/** The ids of the nearest content words on both sides of a span. */
export function topicsAround(
  { topics, topicsEnded, topicsBegun }: TextContext,
  span: Span,
): number[] {
  const [until, from] = [topicsEnded[span.start], topicsBegun[span.end]]
  return topics
    .slice(Math.max(0, until - TOPIC_REACH), until)
    .concat(topics.slice(from, from + TOPIC_REACH))
}
