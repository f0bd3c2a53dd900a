import { type Adapter, type Layer, WINDOW } from "@/tools/build/models/adapter"
import type { Weights as Matrix } from "@/tools/build/models/graph"
import { report } from "@/tools/node/command"
import type { Random } from "@/tools/train/random"
import { lossFor } from "./adapter-loss"
import type { Example, FrozenModel } from "./examples"
import { applyLayer, learningLayer } from "./learning-layer"
import { openMultiplier, rowOf, zeros } from "./matrices"

const NARROW = 128
const WIDE = 192
const LINES_A_BATCH = 24
const PEAK_RATE = 0.002
const WARM_UP = 0.03
/** The share of features hidden from each line, so that the adapter leans on none of them. */
const DROPOUT = 0.15
const REACH = (WINDOW - 1) / 2

export async function fitAdapter(
  examples: Example[],
  { classes, head }: FrozenModel,
  epochs: number,
  random: Random,
): Promise<Adapter> {
  const multiply = await openMultiplier()
  const loss = lossFor(classes.adapted)
  const standardise = standardiserFor(examples.slice(0, 2000))
  const narrow = learningLayer(multiply, standardise.bias.length, NARROW, random)
  const look = learningLayer(multiply, WINDOW * NARROW, WIDE, random)
  const score = learningLayer(multiply, WIDE, classes.adapted.length)

  async function learnFrom(batch: Example[], rate: number): Promise<number> {
    const { features, headInput, firstRows } = stack(
      batch,
      standardise,
      head.matrix.dims[0],
      random,
    )
    const narrowed = rectified(await applyLayer(multiply, features, narrow))
    const windows = zeros(narrowed.dims[0], WINDOW * NARROW)
    eachWindow(firstRows, windows, narrowed, (window, steps) => window.set(steps))
    const seen = rectified(await applyLayer(multiply, windows, look))
    const scores = await applyLayer(multiply, seen, score)
    addTo(scores.values, (await applyLayer(multiply, headInput, head)).values)

    let cost = 0
    batch.forEach((example, line) => {
      cost += loss(rowOf(scores, firstRows[line], example.fixedMass.length), example)
    })

    const seenGradient = rectified(await multiply(scores, score.matrix, "transB"), seen)
    const narrowedGradient = zeros(narrowed.dims[0], NARROW)
    const windowsGradient = await multiply(seenGradient, look.matrix, "transB")
    eachWindow(firstRows, windowsGradient, narrowedGradient, (window, steps) =>
      addTo(steps, window),
    )
    await score.learn(seen, scores, rate)
    await look.learn(windows, seenGradient, rate)
    await narrow.learn(features, rectified(narrowedGradient, narrowed), rate)
    return cost
  }

  for (let epoch = 0; epoch < epochs; epoch++) {
    const shuffled = random.shuffled(examples)
    let cost = 0
    for (let first = 0; first < shuffled.length; first += LINES_A_BATCH) {
      const done = (epoch + first / shuffled.length) / epochs
      const rate = PEAK_RATE * Math.min(done / WARM_UP, 1 - done)
      cost += await learnFrom(shuffled.slice(first, first + LINES_A_BATCH), rate)
    }
    report(`Epoch ${epoch + 1}: ${(cost / examples.length).toFixed(3)} nats a line`)
  }
  return [standardise, narrow, look, score]
}

function floatsOf({ features }: Example): Float32Array {
  const bits = new Int32Array(features)
  for (let at = 0; at < bits.length; at++) bits[at] <<= 16
  return new Float32Array(bits.buffer)
}

/** Scales and shifts that give each feature a mean of 0 and a deviation of 1. */
function standardiserFor(examples: Example[]): Layer {
  const count = examples[0].features.length / examples[0].fixedMass.length
  const steps = examples.reduce((sum, { fixedMass }) => sum + fixedMass.length, 0)
  const [means, squares] = [new Float64Array(count), new Float64Array(count)]
  for (const example of examples) {
    floatsOf(example).forEach((value, at) => {
      means[at % count] += value / steps
      squares[at % count] += value ** 2 / steps
    })
  }
  const values = Float32Array.from(means, (mean, at) => (squares[at] - mean ** 2 + 1e-4) ** -0.5)
  return {
    matrix: { values, dims: [1, count] },
    bias: values.map((scale, at) => -means[at] * scale),
  }
}

/** The steps of all lines in one matrix. `firstRows` says where each line starts, and the last ends. */
function stack(batch: Example[], { matrix, bias }: Layer, headChannels: number, random: Random) {
  const firstRows = [0]
  for (const { fixedMass } of batch)
    firstRows.push(firstRows[firstRows.length - 1] + fixedMass.length)
  const features = zeros(firstRows[batch.length], bias.length)
  const headInput = zeros(firstRows[batch.length], headChannels)
  batch.forEach((example, line) => {
    const floats = floatsOf(example)
    const kept = bias.map(() => (random.chance(DROPOUT) ? 0 : 1 / (1 - DROPOUT)))
    for (let step = 0; step < example.fixedMass.length; step++) {
      const raw = floats.subarray(step * bias.length)
      const row = rowOf(features, firstRows[line] + step)
      for (let at = 0; at < row.length; at++)
        row[at] = (raw[at] * matrix.values[at] + bias[at]) * kept[at]
      rowOf(headInput, firstRows[line] + step).set(raw.subarray(0, headChannels))
    }
  })
  return { features, headInput, firstRows }
}

/** Pairs each step's window with the steps that it covers, short of its own line's ends. */
function eachWindow(
  firstRows: number[],
  windows: Matrix,
  steps: Matrix,
  visit: (window: Float32Array, steps: Float32Array) => void,
) {
  for (let line = 0; line + 1 < firstRows.length; line++) {
    for (let row = firstRows[line]; row < firstRows[line + 1]; row++) {
      const first = Math.max(firstRows[line], row - REACH)
      const covered = rowOf(steps, first, Math.min(firstRows[line + 1], row + REACH + 1) - first)
      const offset = (first - row + REACH) * NARROW
      visit(rowOf(windows, row).subarray(offset, offset + covered.length), covered)
    }
  }
}

/** Zeroes the matrix wherever `gate` is not positive. */
function rectified(matrix: Matrix, { values: gate } = matrix): Matrix {
  for (let at = 0; at < gate.length; at++) matrix.values[at] *= Number(gate[at] > 0)
  return matrix
}

function addTo(sums: Float32Array, values: Float32Array): void {
  for (let at = 0; at < sums.length; at++) sums[at] += values[at]
}
