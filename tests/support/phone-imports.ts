/**
 * The ways a picture reaches the app on a phone, for use with `phone-pictures.ts`:
 *
 *     jest.mock("expo-image-picker", () => require("@/tests/support/phone-imports").imagePicker)
 *     jest.mock("expo-sharing", () => require("@/tests/support/phone-imports").sharing)
 */
import fs from "node:fs"
import path from "node:path"
import { newCacheFile, uriOf } from "./phone-pictures"

let chosen = null

/** Sets the file that the user picks next; null cancels. */
export function pickNext(file) {
  chosen = file
}

/** Limited access, which iOS reports as not granted to an app that asks for the whole library. */
const limitedAccess = async () => ({ granted: false, accessPrivileges: "limited" })

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  getMediaLibraryPermissionsAsync: jest.fn(limitedAccess),
  requestMediaLibraryPermissionsAsync: jest.fn(limitedAccess),
  /** The system's picker checks no permission, and hands over a copy in the cache. */
  launchImageLibraryAsync: jest.fn(async () => {
    if (!chosen) return { canceled: true, assets: null }
    const copy = newCacheFile(path.extname(chosen))
    fs.copyFileSync(chosen, copy)
    return { canceled: false, assets: [{ uri: uriOf(copy) }] }
  }),
}

let payloads = []
let storedCopies = []

/** Another app shares something. The test then opens `kanjicamera://expo-sharing`, as phones do. */
export function share(value, shareType = "image") {
  payloads = [{ value, shareType }]
}

function resolve(payload) {
  const copy = newCacheFile(` ${path.basename(payload.value)}`)
  storedCopies.push(copy)
  // Android answers with an address even when its copy has failed.
  if (fs.existsSync(payload.value)) fs.copyFileSync(payload.value, copy)
  return { ...payload, contentUri: uriOf(copy) }
}

export const sharing = {
  getSharedPayloads: () => payloads,
  getResolvedSharedPayloadsAsync: jest.fn(async () => payloads.map(resolve)),
  clearSharedPayloads() {
    for (const copy of storedCopies) fs.rmSync(copy, { force: true })
    payloads = []
    storedCopies = []
  },
}
