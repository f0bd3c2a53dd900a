import { toHiragana, toKatakana } from "wanakana"
import { trimTo } from "./limits"

/** SQLite refuses very long patterns; the start of a pasted passage finds it just as well. */
const LONGEST_SEARCH = 200
const KANA = /[ぁ-ゖァ-ヶ]/
const GLOB_SYNTAX = /[*?[]/

/** As SQLite's `lower` does. */
const lowerAscii = (form: string) => (/[A-Z]/.test(form) ? form.toLowerCase() : form)

function formsOf(character: string): string[] {
  const plain = character.normalize("NFKC")
  const others = KANA.test(plain)
    ? [toHiragana(plain), toKatakana(plain)]
    : [plain.toLowerCase(), plain.toUpperCase()]
  // Only letters and digits, since ] and - mean something between brackets; and ß is not SS.
  const alike = others.filter((form) => /^[\p{L}\p{N}]$/u.test(form))
  return [...new Set([character, ...alike].map(lowerAscii))]
}

function patternOf(character: string): string {
  const forms = formsOf(character)
  return forms.length > 1 || GLOB_SYNTAX.test(character) ? `[${forms.join("")}]` : forms[0]
}

/**
 * A GLOB pattern for each word of a search, for text that has been through SQLite's `lower`. That
 * folds only ASCII, so the patterns do the rest: ねこ finds ネコ, école finds École and Ｎ５ finds N5.
 */
export function searchPatterns(search: string): string[] {
  const words = trimTo(LONGEST_SEARCH, search).match(/\S+/g) ?? []
  return words.map((word) => `*${[...word].map(patternOf).join("")}*`)
}
