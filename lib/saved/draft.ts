import type { Span } from "@/lib/lookup/core/types"
import { meaningsOf } from "@/lib/results/wording"
import type { LookupResult, Summary } from "./item"
import { charactersOf, LIMITS, trimTo } from "./limits"

export const READING_SEPARATOR = "、"

/** A list row's worth of an entry. */
export function summaryOf(result: LookupResult): Summary {
  if ("literal" in result) {
    const { onyomi = [], kunyomi = [], meanings = [] } = result.entry ?? {}
    return {
      kind: "kanji",
      key: result.literal,
      reading: [...onyomi, ...kunyomi].join(READING_SEPARATOR),
      glossSummary: meanings.join(", "),
    }
  }
  const { headword, readings } = result.entry
  return {
    kind: "word",
    key: headword,
    reading: readings[0],
    glossSummary: meaningsOf(result.entry),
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
