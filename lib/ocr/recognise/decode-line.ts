import type { Line } from "@/lib/ocr/core/line"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import type { Pixels } from "@/lib/pictures/pixels"
import { beamSearch } from "./beam-search"
import { boxOf, extentsOf } from "./boxes"
import { withConfusables } from "./confusables"
import type { LanguageModel } from "./language-model"
import { planCrop } from "./line-crop"
import { type LineModel, TATE_CHU_YOKO } from "./line-model"
import { withoutSpareSpaces, withoutStrayStrokes, withVoicingJoined } from "./normalise"
import { posteriorsFor, scoreCharacter } from "./rescore"
import { onlyPairable, rowInCell } from "./tate-chu-yoko"
import { CROPS, type CropShape } from "./tuning"

export type ReadJob = { lineModel: LineModel; language: LanguageModel; pixels: Pixels }

export async function readOnce(
  job: ReadJob,
  line: Line,
  shape: CropShape,
  adjust = withConfusables,
): Promise<ReadCharacter[]> {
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
      characters.push(...(await readOnce(job, cell, CROPS.tateChuYoko, onlyPairable)))
    } else {
      const posteriors = posteriorsFor(each, steps)
      const verdict = scoreCharacter(texts, index, posteriors, job.language)
      characters.push({ text: each.text, box: boxOf(crop, extents[index]), posteriors, ...verdict })
    }
  }
  return withVoicingJoined(characters)
}
