export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

export async function readFileStart(uri: string, mostBytes: number): Promise<Uint8Array> {
  const start = (await readBlob(uri)).slice(0, mostBytes)
  return new Uint8Array(await start.arrayBuffer())
}

export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri)
}

/** A page's copies go when it closes. */
export async function discardLeftovers(): Promise<void> {}
