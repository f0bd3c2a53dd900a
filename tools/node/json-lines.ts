import { isUtf8 } from "node:buffer"
import { readFile } from "node:fs/promises"
import { gunzipSync } from "node:zlib"
import type { z } from "zod"

/** Reads a file of one JSON value a line, packed or not. `wanted` words the schema for errors. */
export async function readJsonLines<Line>(
  file: string,
  schema: z.ZodType<Line>,
  wanted: string,
): Promise<Line[]> {
  const bytes = await readFile(file).catch((cause: unknown) => {
    throw new Error(`The file ${file} could not be read.`, { cause })
  })
  // Latin-1 keeps every byte, so each line can be checked before it is decoded.
  const lines = (file.endsWith(".gz") ? gunzipSync(bytes) : bytes).toString("latin1").split("\n")
  return lines.flatMap((undecoded, index) => {
    const lineBytes = Buffer.from(undecoded, "latin1")
    if (!isUtf8(lineBytes)) throw new Error(`${file}:${index + 1} is not UTF-8.`)
    const line = lineBytes.toString()
    if (!line.trim()) return []
    try {
      return [schema.parse(JSON.parse(line.trim()))]
    } catch (cause) {
      throw new Error(`${file}:${index + 1} is not JSON with ${wanted}.`, { cause })
    }
  })
}
