import type { Line } from "@/lib/ocr/core/line"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import type { Pixels } from "@/lib/pictures/pixels"
import { searchSteps } from "./beam-search"
import { boxOf, extentsOf } from "./boxes"
import { withLookAlikes } from "./confusables"
import type { LanguageModel } from "./language-model"
import { planCut } from "./line-crop"
import { type LineModel, UPRIGHT_PAIR } from "./line-model"
import { withoutSpareSpaces, withoutStrayStrokes, withVoicingJoined } from "./normalise"
import { candidatesFor, weigh } from "./rescore"
import { onlyPairable, rowInCell } from "./tate-chu-yoko"
import { CUTS, type CutShape } from "./tuning"

export type ReadJob = { lineModel: LineModel; language: LanguageModel; pixels: Pixels }

export async function readOnce(
  job: ReadJob,
  line: Line,
  shape: CutShape,
  adjust = withLookAlikes,
): Promise<ReadCharacter[]> {
  const cut = planCut(line, shape)
  const sighting = await job.lineModel(job.pixels, cut)
  const steps = sighting.steps.map(adjust)
  const found = withoutSpareSpaces(withoutStrayStrokes(searchSteps(steps, job.language)))
  const texts = found.map(({ text }) => text)
  const extents = extentsOf(found, sighting.ink, cut)

  const characters: ReadCharacter[] = []
  for (const [index, each] of found.entries()) {
    if (each.text === UPRIGHT_PAIR) {
      const cell = rowInCell(line, extents[index])
      characters.push(...(await readOnce(job, cell, CUTS.uprightPair, onlyPairable)))
    } else {
      const seen = candidatesFor(each, steps)
      const verdict = weigh(texts, index, seen, job.language)
      characters.push({ text: each.text, box: boxOf(cut, extents[index]), seen, ...verdict })
    }
  }
  return withVoicingJoined(characters)
}
