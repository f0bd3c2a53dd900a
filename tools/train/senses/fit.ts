import { maxBy } from "es-toolkit/array"
import { sum, sumBy } from "es-toolkit/math"
import { toWeightSlots, weightOf } from "@/lib/lookup/lattice/weights"
import { Random } from "@/tools/train/random"
import type { SenseExample, SenseOption } from "./examples"
import { SENSE_TRAINING } from "./tuning"

function scoreOf({ features, values }: SenseOption, weigh: (feature: number) => number): number {
  return sumBy(features, (feature, at) => weigh(feature) * values[at])
}

/** Logistic regression by AdaGrad. It raises the summed probability of what a label allows. */
export function fitSenseWeights(examples: SenseExample[]): Int32Array {
  const weights = new Map<number, number>()
  const accumulators = new Map<number, number>()
  const weigh = (feature: number) => weights.get(feature) ?? 0
  const random = new Random(1)
  for (let epoch = 0; epoch < SENSE_TRAINING.epochs; epoch++) {
    for (const { candidates, importance } of random.shuffled(examples)) {
      const odds = candidates.map((each) => Math.exp(scoreOf(each, weigh)))
      const all = sum(odds)
      const right = sum(odds.filter((_, at) => candidates[at].isRight))
      candidates.forEach(({ features, values, isRight }, at) => {
        const error = importance * ((isRight ? odds[at] / right : 0) - odds[at] / all)
        features.forEach((feature, which) => {
          const gradient = error * values[which]
          const accumulator =
            (accumulators.get(feature) ?? SENSE_TRAINING.initialAccumulator) + gradient ** 2
          accumulators.set(feature, accumulator)
          weights.set(
            feature,
            weigh(feature) + (SENSE_TRAINING.learningRate * gradient) / Math.sqrt(accumulator),
          )
        })
      })
    }
  }
  const kept = [...weights].filter(
    ([, weight]) => Math.abs(weight) >= SENSE_TRAINING.smallestWeight,
  )
  return toWeightSlots(kept, 2 * kept.length)
}

/** In percent. With no weights, this is how often the dictionary's first is right. */
export function accuracyOf(slots: Int32Array, examples: SenseExample[]): number {
  const weigh = (feature: number) => weightOf(slots, feature)
  const right = examples.filter(
    ({ candidates }) => maxBy(candidates, (each) => scoreOf(each, weigh))?.isRight,
  )
  return (100 * right.length) / examples.length
}
