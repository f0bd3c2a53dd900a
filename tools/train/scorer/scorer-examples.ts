import type { Features } from "@/lib/ocr/core/boosted-trees"
import { inkOf } from "@/lib/ocr/core/ink"
import { glyphsOf } from "@/lib/ocr/core/text-line"
import type { openReaders } from "@/lib/ocr/pipeline"
import { readFirst, search } from "@/lib/ocr/search/search"
import { type Job, survey } from "@/lib/ocr/search/survey"
import type { Scorer } from "@/lib/ocr/select/scorer"
import { report } from "@/tools/node/command"
import { Random } from "@/tools/train/random"
import { pixelsOf } from "@/tools/train/scenes/scene"
import { type SceneSet, scenesOf } from "@/tools/train/scenes/scene-set"
import { type Labels, labelsOf } from "./labels"

export type LabelledHypothesis = Labels & { line: Features; glyphs: Features[] }

/** The share of the scenes that are searched for rivals although they read well. */
const DOUBTED = 0.15

/**
 * Runs the search on generated scenes, and gives for each scene its hypotheses, once for every time
 * that they were scored.
 */
export async function scorerExamplesOf(
  readers: Awaited<ReturnType<typeof openReaders>>,
  sets: SceneSet[],
): Promise<LabelledHypothesis[][]> {
  const random = new Random(1)
  const scenes: LabelledHypothesis[][] = []
  for (const set of sets) {
    for await (const { jpeg, lines } of scenesOf(set)) {
      const hypotheses: LabelledHypothesis[] = []
      const trust = random.chance(DOUBTED) ? 0 : 1
      const scorer: Scorer = (features, line) => {
        hypotheses.push({ ...features, ...labelsOf(line, lines) })
        const score = scoreByConfidence(features, line)
        return { ...score, exact: trust * score.exact }
      }
      const pixels = await pixelsOf(jpeg)
      const job: Job = { ...readers, scorer, pixels, ink: inkOf(pixels), direction: "auto" }
      const found = await survey(job)
      await search(job, found, await readFirst(job, found))
      if (scenes.push(hypotheses) % 200 === 0) report(`${scenes.length} scenes`)
    }
  }
  return scenes
}

/** Stands in for the trees, so that training does not depend on its own last result. */
const scoreByConfidence: Scorer = (features, line) => {
  const verdicts = glyphsOf(line).map(({ confidence }, index) => {
    const invented = (1 - confidence) * (1 - features.glyphs[index].looksPrint)
    return { right: confidence, misread: 1 - confidence - invented, invented }
  })
  return { verdicts, exact: verdicts.reduce((all, { right }) => all * right, 1) }
}
