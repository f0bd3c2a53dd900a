import type { ScorerTrees } from "@/lib/ocr/select/scorer"
import { boost } from "@/tools/train/layout/boosting"
import { Random } from "@/tools/train/random"
import { INVENTED, RIGHT } from "./labels"
import type { LabelledHypothesis } from "./scorer-examples"

const ROUNDS = { invented: 140, right: 100, exact: 100 }
/** A hard scene gives many hypotheses and a long line many glyphs, and neither may drown the rest. */
const MOST = { hypothesesAScene: 12, glyphsAHypothesis: 5 }

export function fitScorer(scenes: LabelledHypothesis[][]): ScorerTrees {
  const random = new Random(1)
  const some = <Item>(items: Item[], most: number) => random.shuffled(items).slice(0, most)
  const hypotheses = scenes.flatMap((scene) => some(scene, MOST.hypothesesAScene))
  const glyphs = hypotheses.flatMap(({ line, glyphs, verdicts }) =>
    some([...glyphs.keys()], MOST.glyphsAHypothesis).map((index) => ({
      features: { ...line, ...glyphs[index] },
      verdict: verdicts[index],
    })),
  )
  const telling = (wanted: number, among: typeof glyphs) =>
    among.map(({ features, verdict }) => ({ features, label: verdict === wanted }))
  const printed = glyphs.filter(({ verdict }) => verdict !== INVENTED)
  const lines = hypotheses.map(({ line, exact }) => ({ features: line, label: exact }))
  return {
    invented: boost(telling(INVENTED, glyphs), ROUNDS.invented),
    right: boost(telling(RIGHT, printed), ROUNDS.right),
    exact: boost(lines, ROUNDS.exact),
  }
}
