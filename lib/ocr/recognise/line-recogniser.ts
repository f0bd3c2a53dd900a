import { clamp } from "@/lib/numbers"
import { elongationOf, type Line } from "@/lib/ocr/core/line"
import { type ReadCharacter, unitsOf } from "@/lib/ocr/core/text-line"
import { combined } from "./combine"
import { type Pass, type ReadJob, readOnce } from "./decode-line"
import { CROPS, type CropShape, SECOND_PASS } from "./tuning"

/**
 * Time goes by the strip's size, and clear print reads as well small, so only a line in doubt is
 * read large as well. The stages are described in docs/reading-lines.md.
 */
export async function readLine(job: ReadJob, line: Line): Promise<ReadCharacter[]> {
  const isShort = elongationOf(line) < SECOND_PASS.shortLine
  const shape = isShort ? CROPS.short : line.vertical ? CROPS.column : CROPS.row
  const first = await readOnce(job, line, shape)
  if (!isDoubtful(first, isShort)) return first.characters

  const second = await readOnce(job, line, isShort ? CROPS.shortSecond : stretchedFor(first, line))
  return combined(first.characters, second.characters, job.language)
}

/** A repeated character needs a blank step between, which narrow glyphs leave no room for. */
function stretchedFor({ characters }: Pass, line: Line): CropShape {
  const stretch = clamp(characters.length / elongationOf(line), 1, SECOND_PASS.mostStretch)
  return { ...CROPS.second, pitch: CROPS.second.pitch * stretch }
}

function isDoubtful({ characters, leftOut }: Pass, isShort: boolean): boolean {
  const needed = SECOND_PASS.below[isShort ? "short" : "long"]
  return (
    leftOut > SECOND_PASS.mostLeftOut ||
    characters.some(({ confidence }) => confidence < needed) ||
    SECOND_PASS.crowded.test(unitsOf(characters))
  )
}
