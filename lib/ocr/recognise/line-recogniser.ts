import { elongationOf, type Line } from "@/lib/ocr/core/line"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import { combined } from "./combine"
import { type ReadJob, readOnce } from "./decode-line"
import { CUTS, SECOND_READING } from "./tuning"

/**
 * Time goes by the strip's size, and clear print reads as well small, so only a line in doubt is
 * read large as well. The stages are described in docs/reading-lines.md.
 */
export async function readLine(job: ReadJob, line: Line): Promise<ReadCharacter[]> {
  const isShort = elongationOf(line) < SECOND_READING.shortLine
  const shape = isShort ? CUTS.short : line.vertical ? CUTS.column : CUTS.row
  const characters = await readOnce(job, line, shape)
  const needed = SECOND_READING.below[isShort ? "short" : "long"]
  if (characters.every(({ confidence }) => confidence >= needed)) return characters
  return combined(characters, await readOnce(job, line, CUTS.second), job.language)
}
