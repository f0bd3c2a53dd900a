import { Directory, File, Paths } from "expo-file-system"
import { dictionaryAsset } from "./bundled-dictionary"
import type { DatabaseFiles } from "./database-files"
import { openExpoConnection } from "./expo-connection"

/** Where expo-sqlite looks by default, on both platforms. */
const folder = () => new Directory(Paths.document, "SQLite")

function removeFile(name: string): void {
  const file = new File(folder(), name)
  if (file.exists) file.delete()
}

export const deviceFiles: DatabaseFiles = {
  // A phone runs one copy of the app.
  claim: async () => {},
  open: openExpoConnection,

  async copyDictionary(name, onProgress) {
    const asset = await dictionaryAsset().downloadAsync()
    if (!asset.localUri) throw new Error("The dictionary is missing from the app.")
    onProgress(0.5)
    const source = new File(asset.localUri)
    const partial = new File(folder(), `${name}.partial`)
    try {
      await source.copy(partial)
      partial.rename(name)
    } finally {
      // Android unpacks the asset into the cache, where it would take the same room again.
      if (source.uri.startsWith(Paths.cache.uri)) {
        asset.downloaded = false
        if (source.exists) source.delete()
      }
    }
    onProgress(1)
  },

  async remove(name) {
    for (const ending of ["", "-journal", ".partial"]) removeFile(name + ending)
  },
}
