import { sumBy } from "es-toolkit/math"
import {
  type Appearance,
  type LineClassifier,
  textnessOf,
} from "@/lib/ocr/classify/line-classifier"
import { stopIfCancelled } from "@/lib/ocr/core/cancellation"
import { linesAround } from "@/lib/ocr/core/ink"
import { elongationOf, type Line } from "@/lib/ocr/core/line"
import { glyphsOf } from "@/lib/ocr/core/text-line"
import type { Direction, RecogniseOptions } from "@/lib/ocr/core/types"
import { detectLines } from "@/lib/ocr/detect/detector"
import type { MapJob } from "@/lib/ocr/detect/probability-map"
import { SLIVER } from "@/lib/ocr/filter/tuning"
import type { ReadJob } from "@/lib/ocr/recognise/decode-line"
import { readLine } from "@/lib/ocr/recognise/line-recogniser"
import { orient } from "@/lib/ocr/refine/direction"
import type { Hypothesis } from "@/lib/ocr/select/hypothesis"
import type { ScoreJob } from "@/lib/ocr/select/scorer"
import { settleLines } from "./settle"
import { SCREEN } from "./tuning"

/** The models, and a picture that is taken to be upright. */
export type Job = MapJob &
  ReadJob &
  ScoreJob &
  RecogniseOptions & { classifier: LineClassifier; direction: Direction }

/** A line that looks like print, and has not been read yet. */
export type CandidateLine = Line & { appearance: Appearance }

/** What can be known without the recogniser, which is enough to tell the likely turn. */
export type Survey = {
  /** The lines as the detector gave them, as they lie on their ink, and those that may be print. */
  pieces: Line[]
  settled: Line[]
  candidates: CandidateLine[]
}

export async function survey(job: Job): Promise<Survey> {
  const pieces = orient(await detectLines(job), job.direction)
  const settled = await settleLines(job.pixels, pieces)
  const candidates = await classified(job, settled)
  if (candidates.length > 0) return { pieces, settled, candidates }
  const around = linesAround(job.ink, job.pixels)
  return { pieces, settled: around, candidates: await classified(job, around) }
}

/** Leaves out what is plainly no print, so that a wall costs no reading. */
export async function classified(job: Job, lines: Line[]): Promise<CandidateLine[]> {
  const candidates: CandidateLine[] = []
  for (const line of lines.filter(({ thickness }) => thickness >= SLIVER.leastPixels)) {
    stopIfCancelled(job.signal)
    const appearance = await job.classifier(job.pixels, line)
    if (elongationOf(line) > SCREEN.longest || textnessOf(appearance) > SCREEN.leastTextness) {
      candidates.push({ ...line, appearance })
    }
  }
  return candidates
}

/** Those in which the recogniser finds anything. */
export async function readAll<Each extends Line>(
  job: Job,
  lines: Each[],
  onProgress?: Job["onProgress"],
) {
  const read: (Each & Pick<Hypothesis, "characters">)[] = []
  const work = sumBy(lines, elongationOf)
  let done = 0
  for (const line of lines) {
    onProgress?.(done / work)
    stopIfCancelled(job.signal)
    read.push({ ...line, characters: await readLine(job, line) })
    done += elongationOf(line)
  }
  return read.filter((line) => glyphsOf(line).length > 0)
}
