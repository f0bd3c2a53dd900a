import { isKanji } from "./characters"
import { MODERN_KANJI } from "./old-kanji"
import { voiced } from "./voicing"

/** The spec's limit on a word's length, before any conjugation. */
export const LONGEST_WORD = 12

export const SCRIPT = { none: 0, hiragana: 1, katakana: 2, kanji: 3, digit: 4, latin: 5 } as const

/** What stood between a character and the one before it. */
export const GAP = { none: 0, wrap: 1, space: 2 } as const

/** The only white space that stays in a search text. No word crosses either. */
export const HARD_BREAK = "\n"
export const WORD_BREAK = " "

/** A text as the dictionary is searched for it. All of its parts share their indices. */
export type SearchText = {
  /** In full width, composed, with modern kanji and without white space: ｺｰﾋｰ is コーヒー. */
  normalised: string
  /** The same in hiragana and lower case, as the dictionary's keys are. */
  key: string
  scripts: number[]
  gaps: number[]
  /** Where each character lies in the text as it was given. */
  starts: number[]
  ends: number[]
}

/** A run of drawn-out marks, or one character with the marks that belong to it. */
const CLUSTER =
  /[ーｰ〜～]+|(?:[\ud800-\udbff][\udc00-\udfff]|[\s\S])(?:[\u3099-\u309c]|[\uff9e-\uff9f]|[\ufe00-\ufe0f]|\udb40[\udd00-\uddef])*/g
const INVISIBLE = /[\s\u00ad\u200b\u2060]/
/** A piece without white space, and the next one on its line. */
const SPACED_PIECES = /(\S+)(?=[^\S\n]+(\S+)|)/g
const ENDS_IN_DIGIT = /[\d０-９]$/
const SELECTORS = /[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g
/** Radicals, squared words and units, compatibility kanji and other widths. Not ①, which is no number. */
const COMPATIBILITY = /[\u2103\u2f00-\u2fdf\u3300-\u3357\u337b-\u33df\uf900-\ufaff\uff00-\uffef]/
/** A line this long, beside the longest, may have been wrapped in the middle of a word. */
const FULL_LINE = 0.75
/** Marks that stand among kanji, though no kanji dictionary has them. */
const KANJI_LIKE = "々〆〇"
const KATAKANA_OFFSET = 0x60
const OLD_KANA: Record<string, string> = { ゐ: "い", ゑ: "え" }

function scriptOf(character: string): number {
  const code = character.charCodeAt(0)
  if (code >= 0x3041 && code <= 0x3096) return SCRIPT.hiragana
  if (code >= 0x30a1 && code <= 0x30fa) return SCRIPT.katakana
  if (isKanji(character) || KANJI_LIKE.includes(character)) return SCRIPT.kanji
  if (code >= 0x30 && code <= 0x39) return SCRIPT.digit
  if ((code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a) return SCRIPT.latin
  return SCRIPT.none
}

export function isKana(script: number): boolean {
  return script === SCRIPT.hiragana || script === SCRIPT.katakana
}

function composed(cluster: string): string {
  if (cluster.length === 1 && !COMPATIBILITY.test(cluster)) return cluster
  return cluster
    .replace(SELECTORS, "")
    .replace("゛", "\u3099")
    .replace("゜", "\u309a")
    .normalize("NFKC")
}

/** Writes out a mark that stands for the character before it: 人々 is 人人, and いすゞ is いすず. */
function normalise(cluster: string, previous: string, previousScript: number): string {
  const [first] = cluster
  if ("ーｰ〜～".includes(first)) {
    return isKana(previousScript) || "ーｰ".includes(first) ? "ー" : "〜"
  }
  if (first === "々" && previousScript === SCRIPT.kanji) return previous
  if ("ゝゞヽヾ".includes(first) && isKana(previousScript)) {
    const [unvoiced] = previous.normalize("NFD")
    return "ゞヾ".includes(first) ? voiced(unvoiced) : unvoiced
  }
  const character = composed(cluster)
  return MODERN_KANJI.get(character) ?? character
}

function keyOf(unit: string, script: number): string {
  if (script === SCRIPT.latin) return unit.toLowerCase()
  const code = unit.charCodeAt(0)
  const plain =
    code >= 0x30a1 && code <= 0x30f6 ? String.fromCharCode(code - KATAKANA_OFFSET) : unit
  return OLD_KANA[plain] ?? plain
}

/** Where lines end that are too short to have been wrapped, as on a menu or in a speech bubble. */
function hardBreaksIn(given: string): Set<number> {
  const lines = given.split("\n")
  const longest = lines.reduce((most, line) => Math.max(most, line.trim().length), 0)
  const breaks = new Set<number>()
  let end = -1
  for (const line of lines) {
    end += line.length + 1
    if (line.trim().length < longest * FULL_LINE) breaks.add(end)
  }
  return breaks
}

/** Where spaces part words, as opposed to spreading letters (営 業 中) or leading a unit (500 円). */
function wordBreaksIn(given: string): Set<number> {
  const isLetter = (piece: string) => piece.match(CLUSTER)?.length === 1
  const breaks = new Set<number>()
  for (const { 1: before, 2: after, index } of given.matchAll(SPACED_PIECES)) {
    if (after === undefined || ENDS_IN_DIGIT.test(before)) continue
    if (!isLetter(before) || !isLetter(after)) breaks.add(index + before.length)
  }
  return breaks
}

export function toSearchText(given: string): SearchText {
  const text: SearchText = { normalised: "", key: "", scripts: [], gaps: [], starts: [], ends: [] }
  const hardBreaks = hardBreaksIn(given)
  const wordBreaks = wordBreaksIn(given)
  let end = 0
  let gap: number = GAP.none
  let previous = ""
  let script: number = SCRIPT.none
  for (const cluster of given.match(CLUSTER) ?? []) {
    const start = end
    end += cluster.length
    if (INVISIBLE.test(cluster) && !hardBreaks.has(start) && !wordBreaks.has(start)) {
      gap = gap === GAP.wrap || cluster === HARD_BREAK ? GAP.wrap : GAP.space
      continue
    }
    previous = wordBreaks.has(start) ? WORD_BREAK : normalise(cluster, previous, script)
    if (previous !== "ー" || !isKana(script)) script = scriptOf(previous)
    text.normalised += previous
    for (let unit = 0; unit < previous.length; unit++) {
      text.key += keyOf(previous[unit], script)
      text.scripts.push(script)
      text.gaps.push(unit === 0 ? gap : GAP.none)
      text.starts.push(start)
      text.ends.push(end)
    }
    gap = GAP.none
  }
  return text
}
