import { uniq } from "es-toolkit/array"
import { isObscure } from "@/lib/dictionary/stored-word"
import type { KanjiEntry, Sense, WordEntry } from "@/lib/dictionary/types"
import { toHepburn } from "@/lib/japanese/hepburn"
import type { WordMatch } from "@/lib/lookup/core/types"

const SUMMARY_SENSES = 3
/** With the space before them, and any pair inside them: " (Canis (lupus) familiaris)". */
const BRACKETS = / ?\((?:[^()]|\([^()]*\))*\)/g
const LONGEST_BRACKETS = 16
const LATIN_NAME = /\([A-Z][a-z]+ [a-z]{3,}\.?\)/

export const NO_KANJI_ENTRY = "The dictionary has no entry for this kanji."

export function withoutLongBrackets(gloss: string): string {
  const short = gloss.replace(BRACKETS, (brackets) =>
    brackets.length > LONGEST_BRACKETS || LATIN_NAME.test(brackets) ? "" : brackets,
  )
  return short.trim() || gloss
}

/** Macrons, doubled vowels and hyphens aside: yakitori, daishō. */
function soundOf(romaji: string): string {
  return romaji
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "")
    .replace(/([ou])[ou]/g, "$1")
}

/** A sense in a few words. A gloss that only spells the word out needs the next: "nori, laver". */
export function shortGlossOf({ gloss }: Sense, reading: string): string {
  const [first, second] = gloss.slice(0, 2).map(withoutLongBrackets)
  const onlySpells = second && soundOf(first) === soundOf(toHepburn(reading))
  return onlySpells ? `${first}, ${second}` : first
}

/** The sense meant here, then the next likeliest. Obscure ones are left to the detail. */
export function likelySensesOf({ senses }: WordEntry, count: number): Sense[] {
  return senses.filter((sense, rank) => rank === 0 || !isObscure(sense)).slice(0, count)
}

/** The row's text. */
export function meaningsOf(entry: WordEntry): string {
  const senses = likelySensesOf(entry, SUMMARY_SENSES)
  const glosses = senses.map((sense) => shortGlossOf(sense, entry.readings[0]))
  return uniq(glosses).join("; ")
}

/** Nothing for a word in kana, which is its own reading. */
export function readingOf({ headword, readings }: WordEntry): string | undefined {
  return readings[0] === headword ? undefined : readings[0]
}

/** How it is said on the page, where that differs: "たべました · polite, past", or "6匹 ろっぴき". */
export function printedFormOf({ entry, steps, surface, surfaceReading, quantity }: WordMatch) {
  if (steps.length > 0) return `${surfaceReading} · ${steps.map((step) => step.name).join(", ")}`
  if (surfaceReading === entry.readings[0]) return undefined
  const needsFigures = quantity && !surface.replace(/,/g, "").startsWith(quantity.replace(/,/g, ""))
  return `${surface} ${surfaceReading}${needsFigures ? ` · ${quantity}` : ""}`
}

/** KANJIDIC's grades: 1–6 are primary school's, 8 the other everyday kanji, 9 and 10 for names. */
function describeGrade(grade: number): string {
  if (grade <= 6) return `School grade ${grade}`
  return grade <= 8 ? "Secondary school" : "Used in names"
}

export function kanjiTagsOf({ strokes, grade }: KanjiEntry): string[] {
  const count = `${strokes} ${strokes === 1 ? "stroke" : "strokes"}`
  return grade === null ? [count] : [count, describeGrade(grade)]
}
