import { maxBy } from "es-toolkit/array"
import { sum, sumBy } from "es-toolkit/math"
import { toWeightSlots, weightOf } from "@/lib/lookup/lattice/weights"
import { Random } from "@/tools/train/random"
import type { Example } from "./examples"
import { TRAINING } from "./tuning"

type Candidate = Example["senses"][number]

function scoreOf({ features, values }: Candidate, weigh: (feature: number) => number): number {
  return sumBy(features, (feature, at) => weigh(feature) * values[at])
}

/** Logistic regression by AdaGrad. It raises the summed probability of the senses that a label allows. */
export function fitSenseWeights(examples: Example[]): Int32Array {
  const weights = new Map<number, number>()
  const accumulators = new Map<number, number>()
  const weigh = (feature: number) => weights.get(feature) ?? 0
  const random = new Random(1)
  for (let epoch = 0; epoch < TRAINING.epochs; epoch++) {
    for (const { senses, importance } of random.shuffled(examples)) {
      const odds = senses.map((sense) => Math.exp(scoreOf(sense, weigh)))
      const all = sum(odds)
      const right = sum(odds.filter((_, at) => senses[at].isRight))
      senses.forEach(({ features, values, isRight }, at) => {
        const error = importance * ((isRight ? odds[at] / right : 0) - odds[at] / all)
        features.forEach((feature, which) => {
          const gradient = error * values[which]
          const accumulator =
            (accumulators.get(feature) ?? TRAINING.initialAccumulator) + gradient ** 2
          accumulators.set(feature, accumulator)
          weights.set(
            feature,
            weigh(feature) + (TRAINING.learningRate * gradient) / Math.sqrt(accumulator),
          )
        })
      })
    }
  }
  const kept = [...weights].filter(([, weight]) => Math.abs(weight) >= TRAINING.smallestWeight)
  return toWeightSlots(kept, 2 * kept.length)
}

/** In percent. With no weights, this is how often the dictionary's first sense is right. */
export function accuracyOf(slots: Int32Array, examples: Example[]): number {
  const weigh = (feature: number) => weightOf(slots, feature)
  const right = examples.filter(
    ({ senses }) => maxBy(senses, (sense) => scoreOf(sense, weigh))?.isRight,
  )
  return (100 * right.length) / examples.length
}
