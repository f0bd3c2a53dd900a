import { sql } from "drizzle-orm"
import type { Database } from "@/db/database"
import { dictionaryOver } from "@/db/dictionary-queries"
import { forms, names } from "@/db/dictionary-schema"
import type { Dictionary } from "@/lib/dictionary/dictionary"

type Find<Key, Value> = (keys: Key[]) => Promise<Map<Key, Value>>

/** Asks for each key once. The answer is the whole cache, so it may hold other keys too. */
function cached<Key, Value>(
  find: Find<Key, Value>,
  exists: (key: Key) => boolean,
): Find<Key, Value> {
  const cache = new Map<Key, Value>()
  return async (keys) => {
    const wanted = keys.filter((key) => exists(key) && !cache.has(key))
    if (wanted.length > 0) for (const [key, value] of await find(wanted)) cache.set(key, value)
    return cache
  }
}

/** The dictionary for a hundred thousand searches, nearly all of whose keys find nothing. */
export async function cachedDictionaryOver(db: Database): Promise<Dictionary> {
  const keysIn = async (table: typeof forms | typeof names) => {
    const [[json]] = await db.values<[string]>(
      sql`select json_group_array(${table.key}) from ${table}`,
    )
    const keys = new Set<string>(JSON.parse(json))
    return (key: string) => keys.has(key)
  }
  const dictionary = dictionaryOver(db)
  return {
    ...dictionary,
    findForms: cached(dictionary.findForms, await keysIn(forms)),
    findNames: cached(dictionary.findNames, await keysIn(names)),
    findWords: cached(dictionary.findWords, () => true),
  }
}
