import path from "node:path"
import { groupBy } from "es-toolkit/array"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { loadScorer } from "@/tools/cli/lookup-scorer"
import { predictWords } from "@/tools/cli/predictions"
import { flaggedShares, judgeEntries, judgeReadings } from "@/tools/eval/lookup/doubt"
import { scoreShown } from "@/tools/eval/lookup/readings"
import { Random } from "@/tools/train/random"
import type { Corpora } from "./corpora"
import { drawPhrases, slotsFrom } from "./phrase-templates"
import type { ReadText } from "./reading-loss"

const FRAMES_SEED = 99
const FRAMES_PER_KIND = 400

/** The templates' frames around other draws of names, as a set for each kind. */
function nameCasesOf({ tanaka }: Corpora): ReadText[] {
  const random = new Random(FRAMES_SEED)
  const cases = random
    .shuffled(drawPhrases(slotsFrom(tanaka), random))
    .flatMap(({ text, names: [name] }) =>
      name?.kinds ? [{ set: name.kinds[0], text, words: [{ ...name, kind: "name" }] }] : [],
    )
  return Object.values(groupBy(cases, ({ set }) => set)).flatMap((each) =>
    each.slice(0, FRAMES_PER_KIND),
  )
}

/** The figures on texts that training left out, with the misses, by the scorers in `folder`. */
export async function scoreHeldOut(dictionary: Dictionary, heldOut: Corpora, folder: string) {
  const figures: Record<string, number> = {}
  const misses: object[] = []
  const score = await loadScorer(path.join(folder, "lookup"))
  for (const source of ["tanaka", "everyday"] as const) {
    const predictions = []
    for (const { text } of heldOut[source]) predictions.push(await predictWords(dictionary, text))
    const scores = score({ predictions, sentences: heldOut[source] })
    figures[`${source}: first entry`] = scores.first
    figures[`${source}: content words`] = scores.firstContent
    misses.push(...scores.misses)
  }
  const shown = await scoreShown(dictionary, folder, [
    ...heldOut.prose,
    ...heldOut.compounds,
    ...nameCasesOf(heldOut),
  ])
  for (const [set, { reading }] of Object.entries(shown.sets)) figures[`${set}: reading`] = reading
  const flagged = flaggedShares([
    ...(await judgeEntries(dictionary, heldOut.everyday)),
    ...(await judgeReadings(dictionary, folder, heldOut.prose)),
  ])
  figures["wrong rows that are close calls"] = flagged.wrong
  figures["right rows that are close calls"] = flagged.right
  return { figures, misses: [...misses, ...shown.misses] }
}
