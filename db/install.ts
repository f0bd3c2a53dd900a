import type { SavedItem } from "@/lib/saved/item"
import { createStatements } from "./create-table"
import { databaseOver } from "./database"
import type { Connection, DatabaseFiles } from "./database-files"
import { DatabaseFailure, isDamage } from "./failure"
import {
  type CompleteSlot,
  inspectSlots,
  newestComplete,
  SLOT_NAMES,
  withConnection,
} from "./slots"
import { type Installation, installation, SAVED_FORMAT, savedItems } from "./user-schema"

/** Keeps one INSERT well under SQLite's 32,766 parameters. */
const ROWS_PER_INSERT = 500
/** The part of the progress bar that the copy fills; checking and carrying over take the rest. */
const COPY_SHARE = 0.85

export type Opening = {
  /** The dictionary that this build of the app carries. */
  edition: { version: string; bytes: number }
  /** Installs it again even if it is there. */
  repair: boolean
  /** Is called only when there is something to install. */
  onProgress(fraction: number): void
}

/**
 * Opens the database, first installing the app's dictionary if it is new. The file that holds the
 * saved items is only read until its successor is complete, so stopping at any point loses nothing.
 */
export async function openInstalled(files: DatabaseFiles, opening: Opening): Promise<Connection> {
  await files.claim()
  const slots = await inspectSlots(files)
  const current = newestComplete(slots)
  if (!current && slots.some(({ state }) => state === "damaged")) {
    throw new DatabaseFailure("unreadableItems")
  }
  if (current && current.format > SAVED_FORMAT) throw new DatabaseFailure("newerFormat")

  if (current?.edition !== opening.edition.version || opening.repair) {
    return files.open(await install(files, current, opening))
  }
  const leftover = slots.find((slot) => slot !== current && slot.state !== "empty")
  if (leftover) await files.remove(leftover.name)
  return files.open(current.name)
}

async function install(
  files: DatabaseFiles,
  previous: CompleteSlot | undefined,
  { edition, onProgress }: Opening,
): Promise<string> {
  onProgress(0)
  const name = previous?.name === SLOT_NAMES[0] ? SLOT_NAMES[1] : SLOT_NAMES[0]
  const items = previous ? await withConnection(files, previous.name, readItems) : []
  const generation = (previous?.generation ?? 0) + 1

  await files.remove(name)
  try {
    await files.copyDictionary(name, (fraction) => onProgress(fraction * COPY_SHARE))
    await withConnection(files, name, async (copy) => {
      await checkSize(copy, edition.bytes)
      // In a private window this takes seconds, so it waits until a sound file is at stake.
      if (previous) await checkPages(copy)
      await complete(copy, items, { generation, edition: edition.version, format: SAVED_FORMAT })
    })
  } catch (error) {
    await files.remove(name)
    throw isDamage(error) ? new DatabaseFailure("badCopy") : error
  }
  if (previous) await files.remove(previous.name)
  onProgress(1)
  return name
}

async function readItems({ run }: Connection): Promise<SavedItem[]> {
  try {
    return await databaseOver(run).select().from(savedItems)
  } catch (error) {
    throw isDamage(error) ? new DatabaseFailure("unreadableItems") : error
  }
}

async function checkSize({ run }: Connection, expectedBytes: number): Promise<void> {
  const [[pages]] = await run("PRAGMA page_count", [])
  const [[pageBytes]] = await run("PRAGMA page_size", [])
  if (Number(pages) * Number(pageBytes) !== expectedBytes) throw new DatabaseFailure("badCopy")
}

async function checkPages({ run }: Connection): Promise<void> {
  const [[verdict]] = await run("PRAGMA quick_check(1)", [])
  if (verdict !== "ok") throw new DatabaseFailure("badCopy")
}

/** Nothing else has this connection yet, so no other statement can fall inside the transaction. */
async function complete({ run }: Connection, items: SavedItem[], record: Installation) {
  const database = databaseOver(run)
  // On a failure, closing the connection rolls back.
  await run("BEGIN", [])
  for (const statement of [savedItems, installation].flatMap(createStatements)) {
    await run(statement, [])
  }
  for (let start = 0; start < items.length; start += ROWS_PER_INSERT) {
    await database.insert(savedItems).values(items.slice(start, start + ROWS_PER_INSERT))
  }
  await database.insert(installation).values(record)
  await run("COMMIT", [])
}
