import type { SavedItem } from "@/db/user-schema"
import type { KanjiRow, Span, WordMatch } from "@/lib/lookup/core/types"
import { meaningsOf } from "@/lib/results/wording"
import { charactersOf, LIMITS, trimTo } from "./limits"

/** What can be saved: a word or a kanji of the results. */
export type Subject = WordMatch | KanjiRow
export type ItemKey = Pick<SavedItem, "kind" | "key">
export type Draft = ItemKey & Pick<SavedItem, "reading" | "glossSummary" | "sourceText">

export const READING_SEPARATOR = "、"

/** A list row's worth of an entry. */
export function summaryOf(subject: Subject): Omit<Draft, "sourceText"> {
  if ("literal" in subject) {
    const { onyomi = [], kunyomi = [], meanings = [] } = subject.entry ?? {}
    return {
      kind: "kanji",
      key: subject.literal,
      reading: [...onyomi, ...kunyomi].join(READING_SEPARATOR),
      glossSummary: trimGlosses(meanings.join(", ")),
    }
  }
  const { headword, readings } = subject.entry
  return {
    kind: "word",
    key: headword,
    reading: readings[0],
    glossSummary: trimGlosses(meaningsOf(subject.entry)),
  }
}

export function trimGlosses(glosses: string): string {
  if (trimTo(LIMITS.glossSummary, glosses) === glosses) return glosses
  return `${trimTo(LIMITS.glossSummary - 1, glosses)}…`
}

/** Of a page too long to keep, the part that has the word in its middle. */
export function sourceAround({ start }: Span, text: string): string {
  const characters = charactersOf(text)
  const centred = charactersOf(text.slice(0, start)).length - LIMITS.sourceText / 2
  const first = Math.max(0, Math.min(centred, characters.length - LIMITS.sourceText))
  return characters.slice(first, first + LIMITS.sourceText).join("")
}
