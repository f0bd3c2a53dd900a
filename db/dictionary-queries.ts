import { inArray, type SQL, sql } from "drizzle-orm"
import { type FormTraits, unpackTraits } from "@/lib/dictionary/form-traits"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import type { KanjiEntry } from "@/lib/dictionary/types"
import type { Database } from "./database"
import { forms, kanji, lookupWeights, words } from "./dictionary-schema"

export type Form = { wordId: number; traits: FormTraits; classes: number }

/** A list of any length as one parameter, so that SQLite's limit on parameters is never met. */
function jsonRows(values: (string | number)[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`
}

function listOf(values: (string | number)[]): SQL {
  return sql`(select value from ${jsonRows(values)})`
}

/** The forms under each key that has any. They come as one value, since every row has a price. */
export async function findForms(db: Database, keys: string[]): Promise<Map<string, Form[]>> {
  const [[json]] = await db.values<[string]>(sql`
    select json_group_array(json_array(wanted.key, ${forms.wordId}, ${forms.traits}, ${forms.classes}))
    from ${jsonRows(keys)} as wanted cross join ${forms} on ${forms.key} = wanted.value`)

  const found = new Map<string, Form[]>()
  for (const row of JSON.parse(json) as number[][]) {
    const form = { wordId: row[1], traits: unpackTraits(row[2]), classes: row[3] }
    const others = found.get(keys[row[0]])
    if (others) others.push(form)
    else found.set(keys[row[0]], [form])
  }
  return found
}

export async function findWords(db: Database, ids: number[]): Promise<Map<number, StoredWord>> {
  const rows = await db
    .select()
    .from(words)
    .where(inArray(words.id, listOf(ids)))
  return new Map(rows.map((word) => [word.id, word]))
}

export async function findKanji(
  db: Database,
  literals: string[],
): Promise<Map<string, KanjiEntry>> {
  const rows = await db
    .select()
    .from(kanji)
    .where(inArray(kanji.literal, listOf(literals)))
  return new Map(rows.map((entry) => [entry.literal, entry]))
}

export async function readWeightSlots(db: Database): Promise<Int32Array> {
  const [{ slots }] = await db.select().from(lookupWeights)
  return new Int32Array(slots.buffer)
}
