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

/** Short keys come up in every sentence, and have most of the rows: こう has over a hundred. */
const isShort = (key: string) => key.length <= 2
const MOST_REMEMBERED = 5000

/** Keeps the answers for the keys that `recurs` picks, those that found nothing too, until it is full. */
function remembering<Key, Value>(
  find: (keys: Key[]) => Promise<Map<Key, Value>>,
  recurs: (key: Key) => boolean,
) {
  let shared = new Map<Key, Value | undefined>()
  return async (keys: Key[]) => {
    if (shared.size > MOST_REMEMBERED) shared = new Map()
    const known = shared
    const wanted = keys.filter((key) => !recurs(key) || !known.has(key))
    const found = wanted.length > 0 ? await find(wanted) : new Map<Key, Value>()
    for (const key of keys.filter(recurs)) {
      const value = found.get(key) ?? known.get(key)
      known.set(key, value)
      if (value) found.set(key, value)
    }
    return found
  }
}

export function dictionaryOver(db: Database): Dictionary {
  let weights: Int32Array | undefined
  let senseModel: Int32Array | undefined
  return {
    findForms: remembering((keys) => findForms(db, keys), isShort),
    findNames: remembering((keys) => findNames(db, keys), isShort),
    findWords: remembering(
      (ids) => findWords(db, ids),
      () => true,
    ),
    findKanji: (literals) => findKanji(db, literals),
    readWeights: async () => (weights ??= await readTrained(db, TRAINED_ROW.lattice)),
    readSenseModel: async () => (senseModel ??= await readTrained(db, TRAINED_ROW.senses)),
  }
}
