import { File, FileMode, Paths } from "expo-file-system"

/** Where in the cache the picker, the manipulator and an inbound share put their copies. */
const TEMPORARY = /^(ImagePicker$|ImageManipulator$|shared-)/

export async function readFileStart(uri: string, mostBytes: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly)
  try {
    return handle.readBytes(Math.min(mostBytes, handle.size ?? mostBytes))
  } finally {
    handle.close()
  }
}

/** Deletes a temporary copy. Android's `content:` addresses are the user's originals, and stay. */
export function discardFile(uri: string): void {
  if (!uri.startsWith("file:")) return
  const file = new File(uri)
  if (file.exists) file.delete()
}

/** Deletes the copies that were in use when the system last ended the app. */
export async function discardLeftovers(): Promise<void> {
  for (const place of Paths.cache.list()) if (TEMPORARY.test(place.name)) place.delete()
}
