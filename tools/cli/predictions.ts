import type { Database } from "@/db/database"
import { lookUpWords } from "@/lib/lookup/words"

/** One line of the lookup scorer's input. Alternatives that cover other characters are left out. */
export async function predictWords(db: Database, text: string) {
  const words = (await lookUpWords(db, text)).map((row) => ({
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
