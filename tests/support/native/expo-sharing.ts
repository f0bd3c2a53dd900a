import fs from "node:fs"
import path from "node:path"
import { Platform } from "react-native"
import { newCacheFile, uriOf } from "./phone"

/** What both phones open to announce a share. */
export const SHARE_LINK = "kanjicamera://expo-sharing"

let payloads = []
let storedCopies = []

/** Another app shares something. The test then opens `SHARE_LINK`. */
export function share(value, shareType = "image") {
  payloads = [{ value, shareType }]
}

/** Java's `File.toURI` writes one slash, and leaves Japanese as it is. */
const javaUriOf = (file) => `file:${file.replace(/[ %#?[\]]/g, encodeURIComponent)}`

function resolve(payload) {
  const copy = newCacheFile(` ${path.basename(payload.value)}`)
  storedCopies.push(copy)
  // Android answers with an address even when its copy has failed.
  if (fs.existsSync(payload.value)) fs.copyFileSync(payload.value, copy)
  return { ...payload, contentUri: Platform.OS === "android" ? javaUriOf(copy) : uriOf(copy) }
}

export const getSharedPayloads = () => payloads
export const getResolvedSharedPayloadsAsync = jest.fn(async () => payloads.map(resolve))

export function clearSharedPayloads() {
  for (const copy of storedCopies) fs.rmSync(copy, { force: true })
  payloads = []
  storedCopies = []
}
