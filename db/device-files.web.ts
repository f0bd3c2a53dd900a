import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from "expo-sqlite"
import { rememberSuccess } from "@/lib/async/remember-success"
import { dictionaryAsset, EDITION } from "./bundled-dictionary"
import type { DatabaseFiles } from "./database-files"
import { openExpoConnection } from "./expo-connection"
import { DatabaseFailure } from "./failure"

/** After a reload, the old page may keep its lock for a moment. */
const LOCK_WAIT_MS = 2500

/** The browser lets one page at a time open the files. The lock lasts until this page closes. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForGood = () => new Promise(() => resolve())
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForGood)
      .catch(() => reject(new DatabaseFailure("otherTab")))
  })
}

async function download(onProgress: (fraction: number) => void): Promise<Blob> {
  const { ok, status, body } = await fetch(dictionaryAsset().uri)
  if (!ok || !body) throw new Error(`The dictionary could not be loaded (HTTP ${status}).`)
  let received = 0
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      received += chunk.length
      onProgress(Math.min(1, received / EDITION.bytes))
      output.enqueue(chunk)
    },
  })
  return new Response(body.pipeThrough(counter)).blob()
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
  open: openExpoConnection,

  async copyDictionary(name, onProgress) {
    // Asks the browser not to clear the saved items when it runs short of room.
    navigator.storage.persist().catch(() => {})
    const address = URL.createObjectURL(await download(onProgress))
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
