import { marginalsOf } from "@/lib/lookup/lattice/graph"
import { type LatticeExample, LINK_FEATURES } from "./example"
import { LOOKUP_TRAINING } from "./tuning"

/**
 * A conditional random field over lattices, trained by AdaGrad on the softmax-margin loss. Several
 * paths may be right, and training raises their share of the probability.
 */
export class Crf {
  private readonly weights: Float32Array
  private readonly accumulators: Float32Array
  private readonly gradient: Float32Array
  /** Each change times the step that made it, from which the average over all steps follows. */
  private readonly timedChanges: Float64Array
  private touched: number[] = []
  private steps = 0

  constructor(features: number) {
    this.weights = new Float32Array(features)
    this.accumulators = new Float32Array(features).fill(LOOKUP_TRAINING.initialAccumulator)
    this.gradient = new Float32Array(features)
    this.timedChanges = new Float64Array(features)
  }

  learnFrom(example: LatticeExample): void {
    const { firstFeature, nodeFeatures, linkFeatures } = example
    const { onRightPaths, withMargin } = this.linkScoresOf(example)
    const wanted = marginalsOf(example, onRightPaths)
    const given = marginalsOf(example, withMargin)
    for (let link = 0; link < given.links.length; link++) {
      const gradient = wanted.links[link] - given.links[link]
      this.addGradient(linkFeatures, link * LINK_FEATURES, (link + 1) * LINK_FEATURES, gradient)
    }
    for (let node = 0; node < given.nodes.length; node++) {
      const gradient = wanted.nodes[node] - given.nodes[node]
      this.addGradient(nodeFeatures, firstFeature[node], firstFeature[node + 1], gradient)
    }
    this.step()
  }

  averagedWeights(): Float32Array {
    return this.weights.map((weight, at) => weight - this.timedChanges[at] / this.steps)
  }

  private sumOf(features: Int32Array, from: number, to: number): number {
    let sum = 0
    for (let at = from; at < to; at++) sum += this.weights[features[at]]
    return sum
  }

  private linkScoresOf({
    priors,
    isRight,
    firstFeature,
    nodeFeatures,
    firstLink,
    linkFrom,
    linkFeatures,
  }: LatticeExample) {
    const onRightPaths = new Float64Array(linkFrom.length)
    const withMargin = new Float64Array(linkFrom.length)
    for (let node = 1; node < priors.length; node++) {
      const own =
        priors[node] + this.sumOf(nodeFeatures, firstFeature[node], firstFeature[node + 1])
      for (let link = firstLink[node]; link < firstLink[node + 1]; link++) {
        const score =
          own + this.sumOf(linkFeatures, link * LINK_FEATURES, (link + 1) * LINK_FEATURES)
        onRightPaths[link] = isRight[node] ? score : Number.NEGATIVE_INFINITY
        withMargin[link] = isRight[node] ? score : score + LOOKUP_TRAINING.margin
      }
    }
    return { onRightPaths, withMargin }
  }

  private addGradient(features: Int32Array, from: number, to: number, gradient: number): void {
    if (Math.abs(gradient) < LOOKUP_TRAINING.leastGradient) return
    for (let at = from; at < to; at++) {
      if (this.gradient[features[at]] === 0) this.touched.push(features[at])
      this.gradient[features[at]] += gradient
    }
  }

  private step(): void {
    for (const feature of this.touched) {
      const gradient = this.gradient[feature]
      this.gradient[feature] = 0
      this.accumulators[feature] += gradient * gradient
      const change =
        (LOOKUP_TRAINING.learningRate * gradient) / Math.sqrt(this.accumulators[feature])
      this.weights[feature] += change
      this.timedChanges[feature] += change * this.steps
    }
    this.touched = []
    this.steps++
  }
}
