import { toHiragana, toKatakana } from "wanakana"
import { trimTo } from "./limits"

/** SQLite refuses very long patterns; the start of a pasted passage finds it just as well. */
const LONGEST_SEARCH = 200
const KANA = /[ぁ-ゖァ-ヶ]/
const GLOB_SYNTAX = /[*?[]/

function formsOf(character: string): string[] {
  const plain = character.normalize("NFKC")
  const others = KANA.test(plain)
    ? [toHiragana(plain), toKatakana(plain)]
    : [plain.toLowerCase(), plain.toUpperCase()]
  // Only letters and digits, since ] and - mean something between brackets; and ß is not SS.
  const alike = others.filter((form) => /^[\p{L}\p{N}]$/u.test(form))
  return [...new Set([character, ...alike])]
}

function patternOf(character: string): string {
  const forms = formsOf(character)
  return forms.length > 1 || GLOB_SYNTAX.test(character) ? `[${forms.join("")}]` : character
}

/**
 * A GLOB pattern for each word of a search. LIKE folds only ASCII, whereas these let ねこ find ネコ,
 * école find École and Ｎ５ find N5.
 */
export function searchPatterns(search: string): string[] {
  const words = trimTo(LONGEST_SEARCH, search).match(/\S+/g) ?? []
  return words.map((word) => `*${[...word].map(patternOf).join("")}*`)
}
