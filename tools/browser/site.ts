import { once } from "node:events"
import { copyFile, mkdir, readdir } from "node:fs/promises"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"
import sirv from "sirv"
import { PROJECT } from "@/tools/node/paths"
import { METRO_WORKERS, runProgram } from "@/tools/node/run-program"

/** Exports the web build to `folder`, given from the project's root. */
export async function exportSite(folder: string): Promise<void> {
  runProgram(`npx expo export --platform web ${METRO_WORKERS} --output-dir ${folder}`)

  // A plain file server has no fallback page, so reloading /saved needs a file of its own.
  const site = path.join(PROJECT, folder)
  for (const file of await readdir(path.join(PROJECT, "app"))) {
    const { name } = path.parse(file)
    if (name === "index" || /^[_+]/.test(name)) continue
    await mkdir(path.join(site, name))
    await copyFile(path.join(site, "index.html"), path.join(site, name, "index.html"))
  }
}

/** Apart from `dist/`, which is published: this one may hold the test copy of the models. */
export const TEST_SITE = ".cache/site"

export type Site = { address: string; close(): void }

/** Serves the test site as a plain file server would: no special headers and no fallback page. */
export async function serveSite(): Promise<Site> {
  const server = createServer(sirv(path.join(PROJECT, TEST_SITE), { etag: true }))
  await once(server.listen(0, "127.0.0.1"), "listening")
  return {
    address: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
