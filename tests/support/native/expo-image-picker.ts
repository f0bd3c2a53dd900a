import fs from "node:fs"
import path from "node:path"
import { newCacheFile, uriOf } from "./phone"

let chosen = null

/** Sets the file that the user picks next; null cancels. */
export function pickNext(file) {
  chosen = file
}

/** Limited access, which iOS reports as not granted to an app that asks for the whole library. */
const limitedAccess = async () => ({ granted: false, accessPrivileges: "limited" })

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" }
export const getMediaLibraryPermissionsAsync = jest.fn(limitedAccess)
export const requestMediaLibraryPermissionsAsync = jest.fn(limitedAccess)

/** The system's picker checks no permission, and hands over a copy in the cache. */
export async function launchImageLibraryAsync() {
  if (!chosen) return { canceled: true, assets: null }
  const copy = newCacheFile(path.extname(chosen))
  fs.copyFileSync(chosen, copy)
  return { canceled: false, assets: [{ uri: uriOf(copy) }] }
}
