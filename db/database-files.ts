import type { RunStatement } from "./database"

export type Connection = { run: RunStatement; close(): Promise<void> }

/** All that installing needs from a platform. A browser can neither list nor rename its files. */
export type DatabaseFiles = {
  /** Makes sure that nothing else is using the files. */
  claim(): Promise<void>
  /** Opens a missing file as an empty database. */
  open(name: string): Promise<Connection>
  /** Copies the app's dictionary to a name not in use: all of it or, if interrupted, nothing. */
  copyDictionary(name: string, onProgress: (fraction: number) => void): Promise<void>
  /** Removes a file and its journal, where they exist. */
  remove(name: string): Promise<void>
}
