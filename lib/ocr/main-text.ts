import { sumBy } from "es-toolkit/math"
import { median } from "@/lib/numbers"
import { stopIfCancelled } from "./core/cancellation"
import { elongationOf, type Line } from "./core/line"
import { neighboursAmong } from "./core/neighbours"
import { glyphsOf, type TextLine } from "./core/text-line"
import type { RecogniseOptions } from "./core/types"
import { detectAgain } from "./detect/detector"
import type { MapJob } from "./detect/probability-map"
import { RETRY } from "./detect/tuning"
import { evidenceOf, isCredible, readsBadly } from "./filter/confidence"
import { type SeparatedLines, separateMainText } from "./filter/main-text"
import { withoutOverlaps } from "./filter/overlaps"
import { mainThickness } from "./filter/slivers"
import type { ReadJob } from "./recognise/decode-line"
import { readLine } from "./recognise/line-recogniser"
import { orient } from "./refine/direction"
import { settleLines } from "./settle"

export type Job = MapJob & ReadJob & RecogniseOptions

/** Reads the lines, leaves out whatever is not print, and sets furigana and slivers aside. */
export async function readMainText(lines: Line[], job: Job): Promise<SeparatedLines> {
  return separateMainText(withoutOverlaps(await readCredible(lines, job)), job.pixels)
}

async function readCredible(lines: Line[], job: Job): Promise<TextLine[]> {
  const main = mainThickness(lines)
  const near = neighboursAmong(lines)
  const usual = median(lines.map(({ thickness }) => thickness))
  const work = sumBy(lines, elongationOf)
  const readings = new Map<Line, TextLine[]>()
  let done = 0

  for (const line of [...lines].sort((a, b) => b.thickness - a.thickness)) {
    job.onProgress?.(done / work)
    done += elongationOf(line)
    const first = await read(line, job)
    const isThick = line.thickness > RETRY.thickerBy * usual
    const isDoubtful = isThick
      ? readsBadly(first) || (glyphsOf(first).length === 1 && lines.length > RETRY.fewGlyphs)
      : readsBadly(first) && lines.length === 1
    const best = isDoubtful ? await readAgain(first, near(line, 1), job) : [first]
    readings.set(
      line,
      best.filter((each) => isCredible(each, main)),
    )
  }
  return [...readings.values()].flat()
}

async function read(line: Line, job: Job): Promise<TextLine> {
  stopIfCancelled(job.signal)
  return { ...line, characters: await readLine(job, line) }
}

/** A thick line that reads badly is often a speech bubble's columns, detected as one. */
async function readAgain(first: TextLine, neighbours: Line[], job: Job): Promise<TextLine[]> {
  const lines = settleLines(job.pixels, orient(await detectAgain(job, first, neighbours), "auto"))
  const readings: TextLine[] = []
  for (const line of lines) readings.push(await read(line, job))
  const sure = readings.filter((reading) => !readsBadly(reading))
  return sure.length > 0 && sumBy(sure, evidenceOf) > evidenceOf(first) ? readings : [first]
}
