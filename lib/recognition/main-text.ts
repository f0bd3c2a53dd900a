import { sumOf } from "@/lib/numbers"
import type { Pixels } from "@/lib/pictures/pixels"
import { stopIfCancelled } from "./cancellation"
import type { TextLine } from "./layout/assemble"
import { isFurigana, standsOver } from "./layout/furigana"
import { mainThickness } from "./layout/slivers"
import { isCredible } from "./layout/trust"
import { elongationOf, type Line } from "./line"
import { neighboursAmong } from "./neighbours"
import type { ReadLine } from "./reading/line-reader"
import { FURIGANA } from "./tuning"
import type { RecogniseOptions } from "./types"

type Job = RecogniseOptions & { readLine: ReadLine; pixels: Pixels }

/** Reads the lines, and leaves out furigana, emphasis dots and whatever is not print. */
export async function readMainText(lines: Line[], job: Job): Promise<TextLine[]> {
  const { readLine, pixels, signal, onProgress } = job
  const near = neighboursAmong(lines)
  const main = mainThickness(lines)
  const work = sumOf(lines, elongationOf)
  const kept = new Map<Line, TextLine>()
  let done = 0
  let furiganaSeen = 0

  // Largest first, so that a line has been read by the time that its furigana comes up.
  for (const line of [...lines].sort((a, b) => b.thickness - a.thickness)) {
    stopIfCancelled(signal)
    onProgress?.(done / work)
    done += elongationOf(line)

    const bases = near(line, FURIGANA.reach).flatMap((other) => kept.get(other) ?? [])
    const needsNoReading =
      furiganaSeen >= FURIGANA.enoughSeen &&
      bases.some((base) => standsOver(line, base, FURIGANA.size.unread))
    if (needsNoReading) continue

    const read = { ...line, characters: await readLine(pixels, line) }
    if (isFurigana(read, bases, main, pixels)) furiganaSeen++
    else if (isCredible(read)) kept.set(line, read)
  }
  return [...kept.values()]
}
