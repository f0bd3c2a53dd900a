import { READING_SEPARATOR, trimGlosses } from "./draft"
import type { SavedItem } from "./item"

const MEANING_SEPARATOR = " / "

export function readingsOf({ reading }: Pick<SavedItem, "reading">): string[] {
  return reading.split(READING_SEPARATOR).filter(Boolean)
}

function joinMeanings(first: string, second: string): string {
  const meanings = [first, second].flatMap((summary) => summary.split(MEANING_SEPARATOR))
  const joined = trimGlosses([...new Set(meanings)].filter(Boolean).join(MEANING_SEPARATOR))
  // A first summary that already fills the limit must not lose its end to the ellipsis.
  return joined.startsWith(first) ? joined : first
}

/** One row for two of the same headword. The later adds to the earlier: 方 becomes かた、ほう. */
export function mergeItems(one: SavedItem, other: SavedItem): SavedItem {
  const [earlier, later] = one.createdAt <= other.createdAt ? [one, other] : [other, one]
  return {
    ...earlier,
    reading: [...new Set([earlier, later].flatMap(readingsOf))].join(READING_SEPARATOR),
    glossSummary: joinMeanings(earlier.glossSummary, later.glossSummary),
    sourceText: earlier.sourceText || later.sourceText,
    note: earlier.note || later.note,
    tag: earlier.tag || later.tag,
    updatedAt: Math.max(earlier.updatedAt, later.updatedAt),
  }
}
