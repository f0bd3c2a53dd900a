import { createPipeline } from "@/lib/ocr/pipeline"
import { prepareModels } from "@/tools/build/models/prepare"
import { type Prediction, predict, readCases } from "@/tools/cli/read-cases"
import type { AccuracySuite, GuardedFigure } from "@/tools/eval/suite"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { casesFile, scoreSet } from "./sets"

type Floors = { error: number; exact?: number; refused?: number }

/**
 * In per cent, a few cases short of what is reached, since other processors round differently.
 * The one miss in `files` is HEIC, which sharp lacks.
 */
const FLOORS: Record<string, Floors> = {
  acceptance: { error: 0, exact: 100 },
  files: { error: 4.4, exact: 95.8, refused: 3 },
  simulated: { error: 0.45, exact: 95 },
  real: { error: 1.6, exact: 85.2 },
  pages: { error: 0.3 },
}

export const ocrAccuracy: AccuracySuite = async (cases) => {
  await prepareModels()
  const pipeline = await createPipeline(nodeRuntime())
  const figures: GuardedFigure[] = []
  for (const [set, { error, exact, refused }] of Object.entries(FLOORS)) {
    const predictions: Prediction[] = []
    for (const each of await readCases(casesFile(cases, set))) {
      predictions.push(await predict(pipeline, each))
    }
    const score = await scoreSet(cases, set, predictions)
    const named = (figure: string, value: number) => ({ name: `ocr/${set}: ${figure}`, value })
    figures.push({ ...named("character error, %", 100 * score.cer), atMost: error })
    if (exact) figures.push({ ...named("read exactly, %", 100 * score.exact), atLeast: exact })
    if (refused) figures.push({ ...named("bad files refused", score.refused), atLeast: refused })
    if (score.noTextCases) figures.push({ ...named("text invented", score.falseText), atMost: 0 })
  }
  return figures
}
