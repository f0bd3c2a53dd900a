import { yieldIfDue } from "@/lib/async/time-slices"
import { openLineClassifier } from "./classify/line-classifier"
import type { TextLine } from "./core/text-line"
import { turnedBack } from "./core/turn"
import type { Pipeline } from "./core/types"
import { separateMainText } from "./filter/main-text"
import { layOut } from "./layout/lay-out"
import { openLanguageModel } from "./recognise/language-model"
import { openLineModel } from "./recognise/line-model"
import { recut } from "./refine/direction"
import type { ModelRuntime } from "./runtime/model-runtime"
import { readAtBestTurn } from "./search/find-turn"
import { settleLines } from "./search/settle"
import { type Job, readAll } from "./search/survey"
import { withoutStrays } from "./select/choose"
import { scoreByTrees } from "./select/scorer"

/** All that the search needs but the scorer, which is trained on what these give. */
export async function openReaders(runtime: ModelRuntime) {
  const [detector, classifier, lineModel, language] = await Promise.all([
    runtime.openSession("detector.onnx"),
    openLineClassifier(runtime),
    openLineModel(runtime),
    runtime.readBytes("language.bin").then(openLanguageModel),
  ])
  return { detector, classifier, lineModel, language }
}

/** The stages are described in docs/recognition.md. */
export async function createPipeline(runtime: ModelRuntime): Promise<Pipeline> {
  const readers = { ...(await openReaders(runtime)), scorer: scoreByTrees }

  return async (pixels, direction, options = {}) => {
    const { turn, job, lines } = await readAtBestTurn({ ...readers, ...options, pixels, direction })
    await yieldIfDue()
    const { main } = separateMainText(lines.map(withoutStrays), job.pixels)
    const text = await layOut(await inChosenDirection(job, main), job)
    options.onProgress?.(1)
    return turnedBack(text, turn)
  }
}

/** The user's choice of direction overrules the scorer's. */
async function inChosenDirection(job: Job, lines: TextLine[]): Promise<TextLine[]> {
  const vertical = job.direction === "vertical"
  if (job.direction === "auto" || lines.every((line) => line.vertical === vertical)) return lines
  return readAll(job, await settleLines(job.pixels, recut(lines, vertical)))
}
