import { TimeoutError } from "es-toolkit/error"
import { withTimeout } from "es-toolkit/promise"
import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from "expo-sqlite"
import { DownloadFailed, fetchFile } from "@/lib/async/download.web"
import { rememberSuccess } from "@/lib/async/remember-success"
import { messageOf } from "@/lib/errors"
import { dictionaryAsset, EDITION } from "./bundled-dictionary"
import type { Connection, DatabaseFiles } from "./database-files"
import { openExpoConnection } from "./expo-connection"
import { DatabaseFailure } from "./failure"

/** After a reload, the old page may keep its lock for a moment. */
const LOCK_WAIT_MS = 2500
const ENGINE_WAIT_MS = 30_000
const ENGINE_CUT_OFF = /Aborted\(|WebAssembly|engine could not be loaded/

/** The browser lets one page at a time open the files. The lock lasts until this page closes. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForGood = () => new Promise(() => resolve())
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForGood)
      .catch(() => reject(new DatabaseFailure("otherTab")))
  })
}

/** expo-sqlite would wait for good on a worker whose script never came. */
let engineStalled = false

/** The first opening also fetches SQLite itself, inside a worker whose download cannot be watched. */
async function open(name: string): Promise<Connection> {
  if (engineStalled) location.reload()
  try {
    return await withTimeout(() => openExpoConnection(name), ENGINE_WAIT_MS)
  } catch (error) {
    engineStalled = error instanceof TimeoutError
    throw engineStalled || ENGINE_CUT_OFF.test(messageOf(error)) ? new DownloadFailed() : error
  }
}

export const deviceFiles: DatabaseFiles = {
  claim: rememberSuccess(async () => {
    try {
      await navigator.storage.getDirectory()
    } catch {
      throw new DatabaseFailure("noStorage")
    }
    await takeLock()
  }),
  open,

  async copyDictionary(name, onProgress) {
    // Asks the browser not to clear the saved items when it runs short of room.
    navigator.storage.persist().catch(() => {})
    const bytes = await fetchFile(dictionaryAsset().uri, (received) =>
      onProgress(Math.min(1, received / EDITION.bytes)),
    )
    const address = URL.createObjectURL(new Blob([bytes]))
    try {
      // The id goes to `Asset.fromModule`, which takes an address as well as a module's number.
      await importDatabaseFromAssetAsync(name, { assetId: address as unknown as number })
    } finally {
      URL.revokeObjectURL(address)
    }
  },

  async remove(name) {
    await deleteDatabaseAsync(name)
    await deleteDatabaseAsync(`${name}-journal`)
  },
}
