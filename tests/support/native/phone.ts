/**
 * The storage and native memory of a pretended phone. The other files here stand in for one
 * native module each, as its Kotlin, Swift or C++ behaves, and `phone-setup.ts` puts them in place.
 */
import { randomUUID } from "node:crypto"
import fs from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { pathToFileURL } from "node:url"

/** With a space, as in an iOS app's name, so that an address used as a path is noticed. */
const ROOT = fs.mkdtempSync(path.join(tmpdir(), "kanji camera-"))
export const [CACHE, DOCUMENTS, APP_BUNDLE] = ["cache", "documents", "app"].map((name) => {
  fs.mkdirSync(path.join(ROOT, name))
  return path.join(ROOT, name)
})
afterAll(() => fs.rmSync(ROOT, { recursive: true }))

export const uriOf = (file) => pathToFileURL(file).href
export const newCacheFile = (ending = "") => path.join(CACHE, randomUUID() + ending)

const unreleased = new Set()

/** The files in the cache, and the native objects that nobody has released. */
export function leftBehind() {
  return [...fs.readdirSync(CACHE), ...[...unreleased].map(({ kind }) => kind)]
}

export function nativeObject(kind, members, freeing = "release") {
  const object = { kind, ...members, [freeing]: () => unreleased.delete(object) }
  unreleased.add(object)
  return object
}

export function alive(object) {
  if (!unreleased.has(object)) throw new Error(`This ${object.kind} was already released.`)
  return object
}
