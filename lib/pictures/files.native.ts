import { File, FileMode } from "expo-file-system"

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
