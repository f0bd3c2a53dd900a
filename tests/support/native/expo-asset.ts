import fs from "node:fs"
import path from "node:path"
import { Platform } from "react-native"
import { APP_BUNDLE, CACHE, uriOf } from "./phone"

const assets = new Map()

/** Under Jest, requiring a model or the dictionary gives its path, and a font gives a number. */
export class Asset {
  localUri = null
  downloaded = false

  constructor(source) {
    this.source = source
  }

  static fromModule(source) {
    if (!assets.has(source)) assets.set(source, new Asset(source))
    return assets.get(source)
  }

  /** iOS reads an asset where it lies. Android unpacks it into the cache. */
  async downloadAsync() {
    if (this.downloaded || typeof this.source !== "string") return this
    const name = path.basename(this.source)
    const file =
      Platform.OS === "ios"
        ? path.join(APP_BUNDLE, name)
        : path.join(CACHE, `ExponentAsset-${name}`)
    await fs.promises.copyFile(this.source, file)
    return Object.assign(this, { localUri: uriOf(file), downloaded: true })
  }
}
