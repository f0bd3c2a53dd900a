import { uniq } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { type Line, pointIn } from "@/lib/ocr/core/line"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import type { Pixels } from "@/lib/pictures/pixels"
import { beamSearch, type Emission } from "./beam-search"
import { boxOf, type Extent, extentsOf } from "./boxes"
import { withConfusables } from "./confusables"
import type { LanguageModel } from "./language-model"
import { planCrop } from "./line-crop"
import { BLANK, type LineModel, type Posteriors, TATE_CHU_YOKO } from "./line-model"
import { withoutSpareSpaces, withoutStrayStrokes } from "./normalise"
import { posteriorsFor, scoreCharacter } from "./rescore"
import { CROPS, type CropShape } from "./tuning"

const IN_PAIRS = /^[0-9A-Za-z！？.]$/

/** A column's cell, as the short row that it holds. */
function rowInCell(column: Line, { start, end }: Extent): Line {
  const centre = pointIn(column, (start + end) / 2, 0)
  return {
    centre,
    length: column.thickness,
    thickness: column.thickness,
    angle: column.angle,
    vertical: false,
  }
}

/** Leaves only what is set in pairs, since two narrow digits can look like one kanji: 11 like 川. */
function onlyPairable(posteriors: Posteriors): Posteriors {
  const kept = [...posteriors].filter(([text]) => text === BLANK || IN_PAIRS.test(text))
  const total = sumBy(kept, ([, probability]) => probability)
  return new Map(kept.map(([text, probability]) => [text, probability / total]))
}

export type ReadJob = { lineModel: LineModel; language: LanguageModel; pixels: Pixels }

export type Pass = {
  characters: ReadCharacter[]
  /** The highest probability of a character at a step where none was taken. */
  leftOut: number
}

export async function readOnce(
  job: ReadJob,
  line: Line,
  shape: CropShape,
  adjust = withConfusables,
): Promise<Pass> {
  const crop = planCrop(line, shape)
  const output = await job.lineModel(job.pixels, crop)
  const steps = output.steps.map(adjust)
  const emissions = withoutSpareSpaces(withoutStrayStrokes(beamSearch(steps, job.language)))
  const texts = emissions.map(({ text }) => text)
  const extents = extentsOf(emissions, output.ink, crop)

  const characters: ReadCharacter[] = []
  for (const [index, each] of emissions.entries()) {
    if (each.text === TATE_CHU_YOKO) {
      const cell = rowInCell(line, extents[index])
      const pair = await readOnce(job, cell, CROPS.tateChuYoko, onlyPairable)
      characters.push(...pair.characters)
    } else {
      const posteriors = posteriorsFor(each, steps)
      const verdict = scoreCharacter(texts, index, posteriors, job.language)
      characters.push({ text: each.text, box: boxOf(crop, extents[index]), posteriors, ...verdict })
    }
  }
  return { characters, leftOut: mostLeftOut(emissions, output.steps) }
}

function mostLeftOut(emissions: Emission[], steps: Posteriors[]): number {
  let most = 0
  for (let gap = 0; gap <= emissions.length; gap++) {
    const [before, after] = [emissions[gap - 1], emissions[gap]]
    const taken = uniq([BLANK, " ", before?.text, after?.text])
    for (const step of steps.slice(before ? before.lastStep + 1 : 0, after?.firstStep)) {
      most = Math.max(most, 1 - sumBy(taken, (text) => step.get(text) ?? 0))
    }
  }
  return most
}
