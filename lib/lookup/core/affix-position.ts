import { GAP, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import { NUMERALS } from "./numerals"
import type { Span } from "./types"

/** A lone kanji reads differently against a neighbour: 後 is あと, but 試合後 ends in ご. */
export const AFFIX_POSITION = { free: 0, suffix: 1, prefix: 2, counter: 3 } as const

/** Nouns that serve as adverbs, and so stand apart from the next word: 今日家に帰る. */
const ADVERBIAL_NOUN =
  /(?:[今明昨毎先来去翌][日朝晩夜週月年回度]|時時|最近|終日|普段|当時|一方|日中|結果|一体|十分|偶然|突然|結局|実際|全部|一番|絶対)$/
const ADVERBIAL_LENGTH = 2
/** The suffixes that such nouns do take: 今月中, 来年度. */
const ADVERBIAL_SUFFIXES = "中末初度分号版付比限内後前間頃迄的化性感論値量数表線目"

function binds(script: number = SCRIPT.none): boolean {
  return script !== SCRIPT.none && script !== SCRIPT.hiragana
}

function followsAdverbial({ normalised }: SearchText, at: number): boolean {
  const before = normalised.slice(Math.max(0, at - ADVERBIAL_LENGTH), at)
  return ADVERBIAL_NOUN.test(before) && !ADVERBIAL_SUFFIXES.includes(normalised[at])
}

export function affixPositionOf(text: SearchText, { start, end }: Span): number {
  const { normalised, scripts, gaps } = text
  if (end - start > 1 || scripts[start] !== SCRIPT.kanji) return AFFIX_POSITION.free
  if (scripts[start - 1] === SCRIPT.digit) return AFFIX_POSITION.counter
  if (binds(scripts[start - 1]) && gaps[start] !== GAP.space && !followsAdverbial(text, start)) {
    return NUMERALS.includes(normalised[start - 1]) ? AFFIX_POSITION.counter : AFFIX_POSITION.suffix
  }
  return binds(scripts[end]) && gaps[end] !== GAP.space
    ? AFFIX_POSITION.prefix
    : AFFIX_POSITION.free
}
