import { median, sumOf } from "@/lib/numbers"
import { stopIfCancelled } from "./cancellation"
import { detectAgain } from "./detection/detector"
import type { MapJob } from "./detection/text-map"
import { orient } from "./layout/direction"
import { isFurigana, standsOver } from "./layout/furigana"
import { withoutOverlaps } from "./layout/overlaps"
import { settleLines } from "./layout/settle"
import { mainThickness } from "./layout/slivers"
import { confidenceOf, evidenceOf, isCredible } from "./layout/trust"
import { elongationOf, type Line } from "./line"
import { neighboursAmong } from "./neighbours"
import type { ReadLine } from "./reading/line-reader"
import { glyphsOf, type TextLine } from "./text-line"
import { FURIGANA, RETRY } from "./tuning"
import type { RecogniseOptions } from "./types"

type Job = MapJob & RecogniseOptions & { readLine: ReadLine }

/** Reads the lines, and leaves out furigana, emphasis dots and whatever is not print. */
export async function readMainText(lines: Line[], job: Job): Promise<TextLine[]> {
  const near = neighboursAmong(lines)
  const main = mainThickness(lines)
  const usual = median(lines.map(({ thickness }) => thickness))
  const work = sumOf(lines, elongationOf)
  const kept = new Map<Line, TextLine[]>()
  let done = 0
  let furiganaSeen = 0

  // Largest first, so that a line has been read by the time that its furigana comes up.
  for (const line of largestFirst(lines)) {
    job.onProgress?.(done / work)
    done += elongationOf(line)
    const bases = near(line, FURIGANA.reach).flatMap((other) => kept.get(other) ?? [])
    const needsNoReading =
      furiganaSeen >= FURIGANA.enoughSeen &&
      bases.some((base) => standsOver(line, base, FURIGANA.size.unread))
    if (needsNoReading) continue

    const first = await read(line, job)
    const mayBeSeveral = lines.length === 1 || line.thickness > RETRY.thickerBy * usual
    const isDoubtful = mayBeSeveral && readsBadly(first)
    const readings = isDoubtful ? await readAgain(first, near(line, 1), job) : [first]

    const text: TextLine[] = []
    for (const reading of readings) {
      if (isFurigana(reading, [...bases, ...text], main, job.pixels)) furiganaSeen++
      else if (isCredible(reading)) text.push(reading)
    }
    kept.set(line, text)
  }
  return withoutOverlaps([...kept.values()].flat())
}

function largestFirst(lines: Line[]): Line[] {
  return [...lines].sort((a, b) => b.thickness - a.thickness)
}

async function read(line: Line, { readLine, pixels, signal }: Job): Promise<TextLine> {
  stopIfCancelled(signal)
  return { ...line, characters: await readLine(pixels, line) }
}

/** Unsure, or with more characters than square ones would fit. */
function readsBadly(line: TextLine): boolean {
  const isCrowded = glyphsOf(line).length > RETRY.crowding * elongationOf(line)
  return isCrowded || confidenceOf(line) < RETRY.confidence
}

/** A thick line that reads badly is often a speech bubble's columns, detected as one. */
async function readAgain(first: TextLine, neighbours: Line[], job: Job): Promise<TextLine[]> {
  const lines = settleLines(job.pixels, orient(await detectAgain(job, first, neighbours), "auto"))
  const readings: TextLine[] = []
  for (const line of largestFirst(lines)) readings.push(await read(line, job))
  return sumOf(readings, evidenceOf) > evidenceOf(first) ? readings : [first]
}
