import { databaseOver } from "./database"
import type { Connection, DatabaseFiles } from "./database-files"
import { isDamage } from "./failure"
import { type Installation, installation } from "./user-schema"

/** The database lives in one of two files, and its successor is built in the other. */
export const SLOT_NAMES = ["reader-a.db", "reader-b.db"]

export type CompleteSlot = { name: string; state: "complete" } & Installation
export type Slot = CompleteSlot | { name: string; state: "empty" | "unfinished" | "damaged" }

export async function withConnection<T>(
  files: DatabaseFiles,
  name: string,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const connection = await files.open(name)
  try {
    return await work(connection)
  } finally {
    await connection.close()
  }
}

async function inspect(name: string, { run }: Connection): Promise<Slot> {
  const tables = (await run("SELECT name FROM sqlite_master", [])).flat()
  if (tables.length === 0) return { name, state: "empty" }
  if (!tables.includes("installation")) return { name, state: "unfinished" }
  const [record] = await databaseOver(run).select().from(installation)
  return record ? { name, state: "complete", ...record } : { name, state: "damaged" }
}

/** Any failure but damage is thrown: a file that is only busy must never be taken for a spare. */
export async function inspectSlots(files: DatabaseFiles): Promise<Slot[]> {
  const slots: Slot[] = []
  for (const name of SLOT_NAMES) {
    try {
      slots.push(await withConnection(files, name, (connection) => inspect(name, connection)))
    } catch (error) {
      if (!isDamage(error)) throw error
      slots.push({ name, state: "damaged" })
    }
  }
  return slots
}

/** Both are complete when the app stopped between finishing one and removing the other. */
export function newestComplete(slots: Slot[]): CompleteSlot | undefined {
  return slots
    .filter((slot) => slot.state === "complete")
    .sort((first, second) => second.generation - first.generation)[0]
}
