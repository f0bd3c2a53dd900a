import { elongationOf, type Line } from "@/lib/ocr/core/line"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import { combined } from "./combine"
import { type ReadJob, readOnce } from "./decode-line"
import { CROPS, SECOND_PASS } from "./tuning"

/**
 * Time goes by the strip's size, and clear print reads as well small, so only a line in doubt is
 * read large as well. The stages are described in docs/reading-lines.md.
 */
export async function readLine(job: ReadJob, line: Line): Promise<ReadCharacter[]> {
  const isShort = elongationOf(line) < SECOND_PASS.shortLine
  const shape = isShort ? CROPS.short : line.vertical ? CROPS.column : CROPS.row
  const characters = await readOnce(job, line, shape)
  const needed = SECOND_PASS.below[isShort ? "short" : "long"]
  if (characters.every(({ confidence }) => confidence >= needed)) return characters
  return combined(characters, await readOnce(job, line, CROPS.second), job.language)
}
