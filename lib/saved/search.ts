import { escapeRegExp } from "es-toolkit/string"
import { toHiragana, toKatakana } from "wanakana"
import { trimTo } from "./limits"

/** The start of a pasted passage finds it just as well. */
const LONGEST_SEARCH = 200
const ACCENTS = /[\u0300-\u036f]/g
const KANA = /[ぁ-ゖァ-ヶ]/g

/** Without width, case or accents: ｶﾞｲﾄﾞ is ガイド, ＡＢＣ is abc and École is ecole. */
export function foldForSearch(text: string): string {
  return text.normalize("NFKD").toLowerCase().replace(ACCENTS, "").normalize("NFC")
}

/** English matches from the start of a word, so that "eat" does not find "weather". */
function patternOf(word: string): RegExp {
  const start = /^[a-z]/.test(word) ? "(?<![a-z])" : ""
  const eitherKana = (kana: string) => `[${kana}${toHiragana(kana)}${toKatakana(kana)}]`
  return new RegExp(start + escapeRegExp(word).replace(KANA, eitherKana))
}

/** Tells whether a folded text holds every word of the search. */
export function matcherFor(search: string): (folded: string) => boolean {
  const words = foldForSearch(trimTo(LONGEST_SEARCH, search)).match(/\S+/g) ?? []
  const patterns = words.map(patternOf)
  return (folded) => patterns.every((pattern) => pattern.test(folded))
}
