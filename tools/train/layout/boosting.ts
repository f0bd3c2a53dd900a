import { sumBy } from "es-toolkit/math"
import { type Features, leafOf, type Tree } from "@/lib/ocr/core/boosted-trees"
import { Random } from "@/tools/train/random"

export type Example = { features: Features; label: boolean }

const BOOSTING = {
  depth: 4,
  learningRate: 0.16,
  /** The L2 penalty on a leaf, and the least sum of second derivatives that one may rest on. */
  lambda: 3,
  leastHessian: 1.5,
  bins: 32,
  /** Each tree sees only some features, so that no answer hangs on one that print may lack. */
  featureShare: 0.5,
}

type Column = { name: string; thresholds: number[]; bins: Uint8Array }
type Derivatives = { gradients: number[]; hessians: number[] }

const rounded = (value: number) => Number(value.toPrecision(3))

/** Fits gradient-boosted trees to the logistic loss, with Newton steps and histogram splits. */
export function boost(examples: Example[], rounds: number): Tree[] {
  const random = new Random(1)
  const columns = Object.keys(examples[0].features).map((name) => columnOf(examples, name))
  const rows = [...examples.keys()]
  const logOdds = examples.map(() => 0)
  return Array.from({ length: rounds }, () => {
    const probabilities = logOdds.map((each) => 1 / (1 + Math.exp(-each)))
    const derivatives = {
      gradients: probabilities.map((each, row) => each - Number(examples[row].label)),
      hessians: probabilities.map((each) => each * (1 - each)),
    }
    const seen = columns.filter(() => random.chance(BOOSTING.featureShare))
    const tree = grow(rows, seen, derivatives, BOOSTING.depth)
    for (const row of rows) logOdds[row] += leafOf(tree, examples[row].features)
    return tree
  })
}

function columnOf(examples: Example[], name: string): Column {
  const values = examples.map(({ features }) => features[name])
  if (!values.every(Number.isFinite)) throw new Error(`The feature ${name} is not always a number.`)
  const sorted = Float64Array.from(values).sort()
  const quantiles = Array.from({ length: BOOSTING.bins }, (_, bin) =>
    rounded(sorted[Math.floor((bin * sorted.length) / BOOSTING.bins)]),
  )
  const thresholds = [...new Set(quantiles), Number.POSITIVE_INFINITY]
  const bins = Uint8Array.from(values, (value) => thresholds.findIndex((each) => value <= each))
  return { name, thresholds, bins }
}

function grow(rows: number[], columns: Column[], derivatives: Derivatives, depth: number): Tree {
  const { lambda, leastHessian, learningRate } = BOOSTING
  const { gradients, hessians } = derivatives
  const [gradient, hessian] = [gradients, hessians].map((each) => sumBy(rows, (row) => each[row]))
  let best: { column: Column; bin: number } | undefined
  let bestGain = gradient ** 2 / (hessian + lambda)

  for (const column of depth > 0 ? columns : []) {
    const [binGradients, binHessians] = [0, 1].map(() => new Float64Array(column.thresholds.length))
    for (const row of rows) {
      binGradients[column.bins[row]] += gradients[row]
      binHessians[column.bins[row]] += hessians[row]
    }
    let [lowGradient, lowHessian] = [0, 0]
    for (const bin of column.thresholds.keys()) {
      lowGradient += binGradients[bin]
      lowHessian += binHessians[bin]
      if (Math.min(lowHessian, hessian - lowHessian) < leastHessian) continue
      const gain =
        lowGradient ** 2 / (lowHessian + lambda) +
        (gradient - lowGradient) ** 2 / (hessian - lowHessian + lambda)
      if (gain > bestGain) [best, bestGain] = [{ column, bin }, gain]
    }
  }
  if (!best) return Number(((-learningRate * gradient) / (hessian + lambda)).toFixed(3))

  const { column, bin } = best
  const [low, high] = [true, false].map((isLow) => {
    const side = rows.filter((row) => column.bins[row] <= bin === isLow)
    return grow(side, columns, derivatives, depth - 1)
  })
  return [column.name, column.thresholds[bin], low, high]
}
