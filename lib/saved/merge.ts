import { intersection, uniq } from "es-toolkit/array"
import { withoutLongBrackets } from "@/lib/results/wording"
import { READING_SEPARATOR, trimGlosses } from "./draft"
import type { SavedItem, Summary } from "./item"

/** A summary lists entries, and each entry its senses: "bus / bath; bathtub". */
const ENTRY_SEPARATOR = " / "
const SENSE_SEPARATOR = "; "

function readingsOf({ reading }: Summary): string[] {
  return reading.split(READING_SEPARATOR).filter(Boolean)
}

function entriesOf({ glossSummary }: Summary): string[][] {
  const entries = glossSummary.split(ENTRY_SEPARATOR).filter(Boolean)
  return entries.map((entry) => entry.split(SENSE_SEPARATOR))
}

/** The same entry again puts the sense that was meant this time first; another entry goes last. */
function joinMeanings(earlier: Summary, later: Summary): string {
  const entries = entriesOf(earlier)
  for (const senses of entriesOf(later)) {
    const same = entries.findIndex((entry) => intersection(entry, senses).length > 0)
    if (same < 0) entries.push(senses)
    else entries[same] = uniq([...senses, ...entries[same]])
  }
  const whole = entries.map((senses) => senses.join(SENSE_SEPARATOR)).join(ENTRY_SEPARATOR)
  const kept = trimGlosses(whole)
  // What was saved before must not lose its end to the limit.
  return kept === whole || kept.startsWith(earlier.glossSummary) ? kept : earlier.glossSummary
}

/** One row for two of the same headword. The later adds to the earlier: 方 becomes かた、ほう. */
export function mergeItems(one: SavedItem, other: SavedItem): SavedItem {
  const [earlier, later] = one.createdAt <= other.createdAt ? [one, other] : [other, one]
  return {
    ...earlier,
    reading: uniq([earlier, later].flatMap(readingsOf)).join(READING_SEPARATOR),
    glossSummary: joinMeanings(earlier, later),
    sourceText: later.sourceText || earlier.sourceText,
    note: earlier.note || later.note,
    tag: earlier.tag || later.tag,
    updatedAt: Math.max(earlier.updatedAt, later.updatedAt),
  }
}

/** Whether an item has a result's reading and leading sense: バス "bus" does not hold バス "bath". */
export function holds(item: Summary, result: Summary): boolean {
  if (item.kind !== result.kind || item.key !== result.key) return false
  if (item.kind === "kanji") return true
  // Format 1 items list several glosses for a sense, of which today's summary has the first.
  const glosses = withoutLongBrackets(item.glossSummary).split(/, |; | \/ /)
  const [leading] = entriesOf(result)[0]?.[0].split(", ") ?? []
  return readingsOf(item).includes(result.reading) && glosses.includes(leading)
}

/** Whether the limit has cut any of a result's senses out of the item that it was saved in. */
export function lostMeanings(item: Summary, result: Summary): boolean {
  const kept = entriesOf(item).flat()
  return entriesOf(result).some((senses) => senses.some((sense) => !kept.includes(sense)))
}
