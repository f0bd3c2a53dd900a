import type { KanjiEntry, WordEntry } from "@/lib/dictionary/types"
import type { WordMatch } from "@/lib/lookup/core/types"

const SUMMARY_SENSES = 3
const SUMMARY_GLOSSES = 3

export const NO_KANJI_ENTRY = "The dictionary has no entry for this kanji."

/** A few glosses from each of the first senses, so that one wordy sense hides no other. */
export function meaningsOf({ senses }: WordEntry): string {
  return senses
    .slice(0, SUMMARY_SENSES)
    .map(({ gloss }) => gloss.slice(0, SUMMARY_GLOSSES).join(", "))
    .join("; ")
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
