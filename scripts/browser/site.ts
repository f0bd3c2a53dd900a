import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"
import sirv from "sirv"
import { PROJECT } from "../paths"

export type Site = { address: string; close(): void }

/** Serves `dist/` as a plain file server would: no special headers and no fallback page. */
export async function serveSite(): Promise<Site> {
  const server = createServer(sirv(path.join(PROJECT, "dist"), { etag: true }))
  await once(server.listen(0, "127.0.0.1"), "listening")
  return {
    address: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
