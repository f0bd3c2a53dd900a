import { createPipeline } from "@/lib/ocr/pipeline"
import { prepareModels } from "@/tools/build/models/prepare"
import { type Prediction, predict } from "@/tools/cli/read-cases"
import type { AccuracySuite, GuardedFigure } from "@/tools/eval/suite"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { openSet } from "./sets"

/** Of a large set, only one case in `oneIn` is read here. `npm run bench` reads them all. */
type Floors = {
  error?: number
  exact?: number
  refused?: number
  invented?: number
  oneIn?: number
}

/**
 * In per cent, just short of what is reached, since other processors round differently.
 * The one miss in `files` is HEIC, which sharp lacks.
 */
const FLOORS: Record<string, Floors> = {
  acceptance: { error: 0, exact: 100 },
  files: { error: 4.4, exact: 95.8, refused: 3 },
  simulated: { error: 0.17, exact: 96.8 },
  real: { error: 0.57, exact: 90 },
  pages: { error: 0.04 },
  everyday: { error: 3.3, exact: 84.5 },
  faults: { exact: 93 },
  turned: { error: 0.27, exact: 95.5, oneIn: 4 },
  joyo: { exact: 99.6, oneIn: 4 },
  kana: { exact: 97.1 },
  empty: { invented: 6 },
}

export const ocrAccuracy: AccuracySuite = async (cases) => {
  await prepareModels()
  const pipeline = await createPipeline(nodeRuntime())
  const figures: GuardedFigure[] = []
  for (const [name, { error, exact, refused, invented = 0, oneIn }] of Object.entries(FLOORS)) {
    const set = await openSet(cases, name, oneIn)
    const predictions: Prediction[] = []
    for (const each of set.cases) predictions.push(await predict(pipeline, each))
    const score = await set.score(predictions)
    const named = (figure: string, value: number) => ({ name: `ocr/${name}: ${figure}`, value })
    if (error !== undefined)
      figures.push({ ...named("character error, %", 100 * score.cer), atMost: error })
    if (exact) figures.push({ ...named("read exactly, %", 100 * score.exact), atLeast: exact })
    if (refused) figures.push({ ...named("bad files refused", score.refused), atLeast: refused })
    if (score.noTextCases)
      figures.push({ ...named("text invented", score.falseText), atMost: invented })
  }
  return figures
}
