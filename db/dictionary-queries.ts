import { eq, inArray, sql } from "drizzle-orm"
import type { Dictionary, Form } from "@/lib/dictionary/dictionary"
import { unpackFeatures } from "@/lib/dictionary/form-features"
import { type Name, unpackNames } from "@/lib/dictionary/names"
import { type StoredWord, unpackSenses, unpackWritings } from "@/lib/dictionary/stored-word"
import type { KanjiEntry } from "@/lib/dictionary/types"
import { type Database, jsonRows, selectAsOne } from "./database"
import { forms, kanji, lookupWeights, names, TRAINED_ROW, words } from "./dictionary-schema"

async function findForms(db: Database, keys: string[]): Promise<Map<string, Form[]>> {
  const rows = await selectAsOne<[number, number, number, number, string]>(
    db,
    sql`wanted.key, ${forms.wordId}, ${forms.features}, ${forms.classes}, ${forms.reading}`,
    sql`${jsonRows(keys)} as wanted cross join ${forms} on ${forms.key} = wanted.value`,
  )
  const found = new Map<string, Form[]>()
  for (const row of rows) {
    const form = {
      wordId: row[1],
      features: unpackFeatures(row[2]),
      classes: row[3],
      reading: row[4],
    }
    const others = found.get(keys[row[0]])
    if (others) others.push(form)
    else found.set(keys[row[0]], [form])
  }
  return found
}

async function findNames(db: Database, keys: string[]): Promise<Map<string, Name[]>> {
  const rows = await selectAsOne<[number, string]>(
    db,
    sql`wanted.key, ${names.entries}`,
    sql`${jsonRows(keys)} as wanted cross join ${names} on ${names.key} = wanted.value`,
  )
  return new Map(rows.map(([at, entries]) => [keys[at], unpackNames(entries)]))
}

async function findWords(db: Database, ids: number[]): Promise<Map<number, StoredWord>> {
  const rows = await selectAsOne<[number, number, string, string, string]>(
    db,
    sql`${words.id}, ${words.common}, ${words.spellings}, ${words.readings}, ${words.senses}`,
    sql`${jsonRows(ids)} as wanted cross join ${words} on ${words.id} = wanted.value`,
  )
  const found = new Map<number, StoredWord>()
  for (const [id, common, spellings, readings, senses] of rows) {
    found.set(id, {
      id,
      common: common === 1,
      spellings: unpackWritings(spellings),
      readings: unpackWritings(readings),
      senses: unpackSenses(senses),
    })
  }
  return found
}

async function findKanji(db: Database, literals: string[]): Promise<Map<string, KanjiEntry>> {
  const rows = await db
    .select()
    .from(kanji)
    .where(inArray(kanji.literal, sql`(select value from ${jsonRows(literals)})`))
  return new Map(rows.map((entry) => [entry.literal, entry]))
}

async function readTrained(db: Database, id: number): Promise<Int32Array> {
  const [{ slots }] = await db.select().from(lookupWeights).where(eq(lookupWeights.id, id))
  return new Int32Array(slots.buffer)
}

export function dictionaryOver(db: Database): Dictionary {
  let weights: Int32Array | undefined
  let senseModel: Int32Array | undefined
  return {
    findForms: (keys) => findForms(db, keys),
    findNames: (keys) => findNames(db, keys),
    findWords: (ids) => findWords(db, ids),
    findKanji: (literals) => findKanji(db, literals),
    readWeights: async () => (weights ??= await readTrained(db, TRAINED_ROW.lattice)),
    readSenseModel: async () => (senseModel ??= await readTrained(db, TRAINED_ROW.senses)),
  }
}
