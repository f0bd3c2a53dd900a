import { create } from "zustand"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { EDITION } from "./bundled-dictionary"
import { type Database, databaseOver } from "./database"
import type { Connection } from "./database-files"
import { deviceFiles } from "./device-files"
import { dictionaryOver } from "./dictionary-queries"
import { DatabaseFailure, explainFailure, isDamage } from "./failure"
import { openInstalled } from "./install"
import { SLOT_NAMES } from "./slots"

/** Holds 10,000 saved items and the dictionary's busy pages: in a browser, reading a page is slow. */
const CACHE_KILOBYTES = 16_000

export type DatabaseStatus =
  | { phase: "opening" | "ready" }
  | { phase: "installing"; fraction: number }
  | { phase: "failed"; message: string; itemsUnreadable: boolean }

export const useDatabaseStatus = create<DatabaseStatus>(() => ({ phase: "opening" }))

const report = (status: DatabaseStatus) => useDatabaseStatus.setState(status, true)

/** A failure stays here until the user retries, so that live lookups cannot retry in a loop. */
let connecting: Promise<Connection> | undefined
let foundDamaged = false

function reportFailure(error: unknown): void {
  const itemsUnreadable = error instanceof DatabaseFailure && error.reason === "unreadableItems"
  report({ phase: "failed", message: explainFailure(error), itemsUnreadable })
}

async function open(): Promise<Connection> {
  const connection = await openInstalled(deviceFiles, {
    edition: EDITION,
    repair: foundDamaged,
    onProgress: (fraction) => report({ phase: "installing", fraction }),
  })
  await connection.run(`PRAGMA cache_size = -${CACHE_KILOBYTES}`, [])
  return connection
}

/** Lets go of the connection in use, if any, and opens a new one once `prepare` is done. */
function connect(prepare?: () => Promise<void>): Promise<Connection> {
  report({ phase: "opening" })
  const released = Promise.resolve(connecting).then((old) => old?.close())
  connecting = released
    .catch(() => {})
    .then(prepare)
    .then(open)
  connecting.then(() => {
    foundDamaged = false
    report({ phase: "ready" })
  }, reportFailure)
  return connecting
}

// It outlives each connection, so whoever keeps it can go on after a repair.
const database = databaseOver(async (sql, params) => {
  const { run } = await (connecting ?? connect())
  try {
    return await run(sql, params)
  } catch (error) {
    if (isDamage(error)) {
      foundDamaged = true
      reportFailure(new DatabaseFailure("damagedInUse"))
    }
    throw error
  }
})

/** All callers share one connection, so none may begin a transaction: others would fall inside. */
export async function getDatabase(): Promise<Database> {
  await (connecting ?? connect())
  return database
}

const dictionary = dictionaryOver(database)

export async function getDictionary(): Promise<Dictionary> {
  await getDatabase()
  return dictionary
}

/** Starts opening, or tries again. The outcome arrives in `useDatabaseStatus`. */
export function openDatabase(): void {
  if (!connecting || useDatabaseStatus.getState().phase === "failed") connect()
}

/** Gives up saved items that cannot be read. Only for a user who has confirmed it. */
export function startAfresh(): void {
  connect(async () => {
    for (const name of SLOT_NAMES) await deviceFiles.remove(name)
  })
}
