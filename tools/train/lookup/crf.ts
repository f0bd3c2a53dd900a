import { type Example, LINK_FEATURES } from "./example"
import { TRAINING } from "./tuning"

/** How likely each link is, over all paths. `gains` has e to the score of each link and its node. */
function linkChances({ linkFrom, linkTo, priors }: Example, gains: Float64Array): Float64Array {
  const last = priors.length - 1
  const upTo = new Float64Array(last + 1)
  const onFrom = new Float64Array(last + 1)
  upTo[0] = 1
  onFrom[last] = 1
  for (let link = 0; link < gains.length; link++)
    upTo[linkTo[link]] += upTo[linkFrom[link]] * gains[link]
  for (let link = gains.length - 1; link >= 0; link--) {
    onFrom[linkFrom[link]] += onFrom[linkTo[link]] * gains[link]
  }
  return gains.map(
    (gain, link) => (upTo[linkFrom[link]] * gain * onFrom[linkTo[link]]) / upTo[last],
  )
}

/**
 * A conditional random field over lattices, trained by AdaGrad with a margin. Several paths may be
 * right, and training raises their share of the probability.
 */
export class Crf {
  private readonly weights: Float32Array
  private readonly squares: Float32Array
  private readonly gradient: Float32Array
  /** Each change times the step that made it, from which the average over all steps follows. */
  private readonly timedChanges: Float64Array
  private touched: number[] = []
  private steps = 0

  constructor(features: number) {
    this.weights = new Float32Array(features)
    this.squares = new Float32Array(features).fill(TRAINING.initialAccumulator)
    this.gradient = new Float32Array(features)
    this.timedChanges = new Float64Array(features)
  }

  learnFrom(example: Example): void {
    const { linkTo, isRight, featureStarts, nodeFeatures, linkFeatures } = example
    const gains = this.gainsOf(example)
    const wanted = linkChances(
      example,
      gains.map((gain, link) => gain * isRight[linkTo[link]]),
    )
    const lead = Math.exp(TRAINING.margin)
    const given = linkChances(
      example,
      gains.map((gain, link) => (isRight[linkTo[link]] ? gain : gain * lead)),
    )

    const nodeSlopes = new Float64Array(isRight.length)
    for (let link = 0; link < gains.length; link++) {
      const slope = wanted[link] - given[link]
      nodeSlopes[linkTo[link]] += slope
      this.addSlope(linkFeatures, link * LINK_FEATURES, (link + 1) * LINK_FEATURES, slope)
    }
    nodeSlopes.forEach((slope, node) => {
      this.addSlope(nodeFeatures, featureStarts[node], featureStarts[node + 1], slope)
    })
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

  private gainsOf({ priors, featureStarts, nodeFeatures, linkTo, linkFeatures }: Example) {
    const nodeScores = priors.map(
      (prior, node) =>
        prior + this.sumOf(nodeFeatures, featureStarts[node], featureStarts[node + 1]),
    )
    return new Float64Array(linkTo).map((to, link) =>
      Math.exp(
        nodeScores[to] + this.sumOf(linkFeatures, link * LINK_FEATURES, (link + 1) * LINK_FEATURES),
      ),
    )
  }

  private addSlope(features: Int32Array, from: number, to: number, slope: number): void {
    // Also false for the NaN of a text so long that its chances underflow.
    if (!(Math.abs(slope) >= TRAINING.leastGradient)) return
    for (let at = from; at < to; at++) {
      this.gradient[features[at]] += slope
      this.touched.push(features[at])
    }
  }

  private step(): void {
    for (const feature of this.touched) {
      const slope = this.gradient[feature]
      this.gradient[feature] = 0
      this.squares[feature] += slope * slope
      const change = (TRAINING.learningRate * slope) / Math.sqrt(this.squares[feature])
      this.weights[feature] += change
      this.timedChanges[feature] += change * this.steps
    }
    this.touched = []
    this.steps++
  }
}
