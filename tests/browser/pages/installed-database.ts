import path from "node:path"
import type { Page } from "@playwright/test"
import { SLOT_NAMES } from "@/db/slots"
import { FIXTURES } from "@/tools/node/paths"

/** Three saved items and a stand-in dictionary, as the first release stores them. */
export const FIRST_FORMAT_DATABASE = path.join(FIXTURES, "format-1", SLOT_NAMES[0])

/** expo-sqlite keeps each database in a file of its pool, after a header that starts with its path. */
const POOL = { folder: "expo-sqlite", headerBytes: 4096, path: `/${SLOT_NAMES[0]}\0` }

/** Closes the app, puts `file` in the place of its first database, and launches it again. */
export async function relaunchWithDatabase(page: Page, file: string): Promise<void> {
  const { origin } = new URL(page.url())
  await page.route("**/closed", (route) => route.fulfill({ contentType: "text/html", body: "" }))
  await page.route("**/replacement", (route) => route.fulfill({ path: file }))
  await page.goto(`${origin}/closed`)
  await page.evaluate(async (pool) => {
    const replacement = await (await fetch("/replacement")).arrayBuffer()
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool.folder)
    for await (const entry of folder.values()) {
      const handle = entry as FileSystemFileHandle
      const header = await (await handle.getFile()).slice(0, pool.headerBytes).arrayBuffer()
      if (!new TextDecoder().decode(header).startsWith(pool.path)) continue
      let writer: FileSystemWritableFileStream | undefined
      // The closed app's worker lets go of the file a moment later.
      while (!writer) writer = await handle.createWritable().catch(() => undefined)
      await writer.write(new Blob([header, replacement]))
      return writer.close()
    }
    throw new Error("The app has installed no database.")
  }, POOL)
  await page.unroute("**/closed")
  await page.unroute("**/replacement")
  await page.goto(origin)
}
