import { and, count, desc, eq, sql } from "drizzle-orm"
import { oneAtATime } from "@/lib/async/one-at-a-time"
import type { Annotations, ItemKey, SavedItem } from "@/lib/saved/item"
import { mergeItems } from "@/lib/saved/merge"
import { searchPatterns } from "@/lib/saved/search-patterns"
import type { Database } from "./database"
import { savedItems } from "./user-schema"

export type SavedPage = { items: SavedItem[]; total: number }

/**
 * The connection is shared, so there are no transactions. Each change is one statement, and changes
 * take turns so that none comes between another's read and its write.
 */
const inTurn = oneAtATime()

/** The reading is there twice, so that いきる finds 生, which is kept as い.きる. */
const SEARCHED = sql`lower(${sql.join(
  [
    savedItems.key,
    savedItems.reading,
    sql`replace(${savedItems.reading}, '.', '')`,
    savedItems.glossSummary,
    savedItems.note,
    savedItems.tag,
  ],
  sql` || ' ' || `,
)})`

function matching(search: string) {
  return and(...searchPatterns(search).map((pattern) => sql`${SEARCHED} GLOB ${pattern}`))
}

/** The newest `limit` items that hold every word of the search, and how many do. */
export async function listItems(db: Database, search: string, limit: number): Promise<SavedPage> {
  const where = matching(search)
  const items = await db
    .select()
    .from(savedItems)
    .where(where)
    .orderBy(desc(savedItems.updatedAt), desc(sql`rowid`))
    .limit(limit)
  if (items.length < limit) return { items, total: items.length }
  const [{ total }] = await db.select({ total: count() }).from(savedItems).where(where)
  return { items, total }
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
export function putItem(db: Database, item: SavedItem): Promise<void> {
  return inTurn(async () => {
    const existing = await findItem(db, item)
    if (!existing) await db.insert(savedItems).values(item)
    else {
      const merged = mergeItems(existing, item)
      await db.update(savedItems).set(merged).where(eq(savedItems.id, existing.id))
    }
  })
}

export function annotateItem(db: Database, id: string, annotations: Annotations): Promise<void> {
  return inTurn(async () => {
    const changed = await db
      .update(savedItems)
      .set({ ...annotations, updatedAt: Date.now() })
      .where(eq(savedItems.id, id))
      .returning({ id: savedItems.id })
    if (changed.length === 0) throw new Error("This item is no longer saved.")
  })
}

/** Gives the row as it was stored, for Undo; nothing if it had gone already. */
export function removeItem(db: Database, id: string): Promise<SavedItem[]> {
  return inTurn(async () => db.delete(savedItems).where(eq(savedItems.id, id)).returning())
}

export function removeAllItems(db: Database): Promise<void> {
  return inTurn(async () => void (await db.delete(savedItems)))
}
