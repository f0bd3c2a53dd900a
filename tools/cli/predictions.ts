import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { WordRow } from "@/lib/lookup/core/types"
import { lookUpWords } from "@/lib/lookup/words"
import { meaningsOf } from "@/lib/results/wording"

/** One line of the lookup scorer's input. Alternatives that cover other characters are left out. */
export async function predictWords(dictionary: Dictionary, text: string) {
  const words = (await lookUpWords(dictionary, text)).map((row) => ({
    start: row.start,
    end: row.end,
    entries: [row, ...row.alternatives.filter(({ end }) => end === row.end)].map(({ entry }) => ({
      id: entry.id,
      headword: entry.headword,
      reading: entry.readings[0],
    })),
  }))
  return { text, words }
}

/** Where the row's printed form starts. A counter's takes in its number: the 2 of 2杯. */
function surfaceStart(text: string, { start, end, surface }: WordRow): number {
  let from = start
  while (from > 0 && text.slice(from, end).replace(/\s/g, "").length < surface.length) from--
  return from
}

/** One line of the readings scorer's input: the reading and the meaning that each row shows. */
export function shownOf(text: string, rows: WordRow[]) {
  const words = rows.map((row) => ({
    start: surfaceStart(text, row),
    end: row.end,
    reading: row.surfaceReading,
    meaning: meaningsOf(row.entry),
  }))
  return { text, words }
}

export async function predictShown(dictionary: Dictionary, text: string) {
  return shownOf(text, await lookUpWords(dictionary, text))
}
