import fs from "node:fs"
import path from "node:path"
import { fileURLToPath } from "node:url"
import { PathUtilities } from "@/node_modules/expo-file-system/src/pathUtilities"
import { APP_BUNDLE, CACHE, DOCUMENTS, nativeObject, uriOf } from "./phone"

export const FileMode = { ReadOnly: "r" }

class Place {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts)
  }
  get path() {
    return fileURLToPath(this.uri)
  }
  get name() {
    return path.basename(this.path)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  delete() {
    if (this.path.startsWith(APP_BUNDLE)) throw new Error("The app's own files are read-only.")
    fs.rmSync(this.path, { recursive: true })
  }
}

export class Directory extends Place {
  list() {
    return fs.readdirSync(this.path).map((name) => new Place(this.uri, name))
  }
}

export class File extends Place {
  open() {
    const bytes = fs.readFileSync(this.path)
    const readBytes = (length) => new Uint8Array(bytes.subarray(0, length))
    return nativeObject("file handle", { size: bytes.length, readBytes }, "close")
  }
  async bytes() {
    return new Uint8Array(await fs.promises.readFile(this.path))
  }
  /** Neither this nor `rename` replaces a file, or makes a missing folder. */
  copy(destination) {
    return fs.promises.copyFile(this.path, destination.path, fs.constants.COPYFILE_EXCL)
  }
  rename(name) {
    const renamed = path.join(path.dirname(this.path), name)
    if (fs.existsSync(renamed)) throw new Error(`${name} already exists.`)
    fs.renameSync(this.path, renamed)
    this.uri = uriOf(renamed)
  }
}

export const Paths = {
  cache: new Directory(`${uriOf(CACHE)}/`),
  document: new Directory(`${uriOf(DOCUMENTS)}/`),
}
