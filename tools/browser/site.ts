import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"
import sirv from "sirv"
import { PROJECT } from "@/tools/node/paths"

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
