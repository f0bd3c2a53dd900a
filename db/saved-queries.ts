import { and, desc, eq, inArray, sql } from "drizzle-orm"
import { oneAtATime } from "@/lib/async/one-at-a-time"
import type { Annotations, ItemKey, SavedItem } from "@/lib/saved/item"
import { mergeItems } from "@/lib/saved/merge"
import { foldForSearch, matcherFor } from "@/lib/saved/search"
import { type Database, jsonRows, selectAsOne } from "./database"
import { savedItems } from "./user-schema"

export type SavedPage = { items: SavedItem[]; total: number }

/**
 * The connection is shared, so there are no transactions. Each change is one statement, and changes
 * take turns so that none comes between another's read and its write.
 */
const inTurn = oneAtATime()

/** The reading is there twice, so that いきる finds 生, which is kept as い.きる. */
const SEARCHED = sql.join(
  [
    savedItems.key,
    savedItems.reading,
    sql`replace(${savedItems.reading}, '.', '')`,
    savedItems.glossSummary,
    savedItems.note,
    savedItems.tag,
  ],
  sql` || ' ' || `,
)

const NEWEST_FIRST = [desc(savedItems.updatedAt), desc(sql`rowid`)]

type SearchIndex = [id: string, folded: string][]

/** SQLite cannot fold width or accents, so searches go through a copy that lasts until a change. */
const indexes = new WeakMap<Database, SearchIndex>()

function change<T>(db: Database, write: () => Promise<T>): Promise<T> {
  return inTurn(() => {
    indexes.delete(db)
    return write()
  })
}

function searchIndexOf(db: Database): Promise<SearchIndex> {
  return inTurn(async () => {
    const kept = indexes.get(db)
    if (kept) return kept
    const newestFirst = sql`(select * from ${savedItems} order by ${sql.join(NEWEST_FIRST, sql`, `)})`
    const rows = await selectAsOne<[string, string]>(
      db,
      sql`${savedItems.id}, ${SEARCHED}`,
      sql`${newestFirst} as ${savedItems}`,
    )
    const index: SearchIndex = rows.map(([id, text]) => [id, foldForSearch(text)])
    indexes.set(db, index)
    return index
  })
}

/** The newest `limit` items that hold every word of the search, and how many do. */
export async function listItems(db: Database, search: string, limit: number): Promise<SavedPage> {
  const all = db
    .select()
    .from(savedItems)
    .orderBy(...NEWEST_FIRST)
  if (!search.trim()) return { items: await all.limit(limit), total: await db.$count(savedItems) }

  const matches = matcherFor(search)
  const found = (await searchIndexOf(db)).filter(([, folded]) => matches(folded))
  const ids = jsonRows(found.slice(0, limit).map(([id]) => id))
  const items = await all.where(inArray(savedItems.id, sql`(select value from ${ids})`))
  return { items, total: found.length }
}

export async function findItem(
  db: Database,
  { kind, key }: ItemKey,
): Promise<SavedItem | undefined> {
  const sameKey = and(eq(savedItems.kind, kind), eq(savedItems.key, key))
  const [item] = await db.select().from(savedItems).where(sameKey)
  return item
}

/** Adds an item, or merges it with the one of the same kind and key. Saving and Undo both do this. */
export function putItem(db: Database, item: SavedItem): Promise<SavedItem> {
  return change(db, async () => {
    const existing = await findItem(db, item)
    const kept = existing ? mergeItems(existing, item) : item
    if (existing) await db.update(savedItems).set(kept).where(eq(savedItems.id, existing.id))
    else await db.insert(savedItems).values(kept)
    return kept
  })
}

/** Leaves `updatedAt`, so that the row keeps its place in the list. */
export function annotateItem(db: Database, id: string, annotations: Annotations): Promise<void> {
  return change(db, async () => {
    const changed = await db
      .update(savedItems)
      .set(annotations)
      .where(eq(savedItems.id, id))
      .returning({ id: savedItems.id })
    if (changed.length === 0) throw new Error("This item is no longer saved.")
  })
}

/** Gives the row as it was stored, for Undo; nothing if it had gone already. */
export function removeItem(db: Database, id: string): Promise<SavedItem[]> {
  return change(db, async () => db.delete(savedItems).where(eq(savedItems.id, id)).returning())
}

export function removeAllItems(db: Database): Promise<void> {
  return change(db, async () => void (await db.delete(savedItems)))
}
