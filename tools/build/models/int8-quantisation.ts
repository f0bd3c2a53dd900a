import { clamp } from "@/lib/numbers"
import { FLOAT, type Graph, type Weights } from "./graph"

/** Seven bits: with eight, x86 processors without VNNI overflow when they add two products. */
const LARGEST_WEIGHT = 63
/** With 0, ONNX Runtime picks another kernel on Arm processors with SME, which gave only blanks. */
const WEIGHT_ZERO = 1
/** Smaller layers gain nothing from whole numbers. */
const FEWEST_WEIGHTS = 16_000

/** Rounds each column of a matrix to whole numbers up to `largest`, with a scale of its own. */
export function quantise({ values, dims: [rows, columns] }: Weights, largest: number) {
  const rounded = new Int8Array(values.length)
  const scales = Float32Array.from({ length: columns }, (_, column) => {
    const weights = Array.from({ length: rows }, (_, row) => values[row * columns + column])
    const scale = Math.max(1e-9, ...weights.map(Math.abs)) / largest
    roundKeepingSum(weights.map((weight) => weight / scale)).forEach((whole, row) => {
      rounded[row * columns + column] = clamp(whole, -largest, largest)
    })
    return scale
  })
  return { rounded, scales }
}

/**
 * Activations share a mean, which multiplies any drift in the weights' sum. Rounding the nearest
 * misses the other way until the sum is right leaves a seventh of plain rounding's error.
 */
function roundKeepingSum(values: number[]): number[] {
  const wholes = values.map(Math.round)
  const misses = values.map((value, at) => value - wholes[at])
  const drift = Math.round(misses.reduce((sum, miss) => sum + miss))
  const way = Math.sign(drift)
  const leanings = misses.map((miss) => way * miss)
  for (let turned = 0; turned < Math.abs(drift); turned++) {
    const nearest = leanings.indexOf(Math.max(...leanings))
    wholes[nearest] += way
    leanings[nearest] = -1
  }
  return wholes
}

/**
 * `input` times a matrix, in eight-bit arithmetic. The input's range is measured on each run, so
 * nothing needs calibrating. ONNX Runtime fuses these nodes into one.
 */
export function int8MatMul(graph: Graph, input: string, matrix: Weights): string {
  const { rounded, scales } = quantise(matrix, LARGEST_WEIGHT)
  const [bytes, scale, zero] = graph.addWithOutputs(3, "DynamicQuantizeLinear", [input])
  const shifted = rounded.map((whole) => whole + WEIGHT_ZERO)
  const weights = graph.constant(shifted, matrix.dims)
  const weightZero = graph.constant(Int8Array.of(WEIGHT_ZERO), [])
  const product = graph.add("MatMulInteger", [bytes, weights, zero, weightZero])
  const productScale = graph.add("Mul", [scale, graph.constant(scales)])
  return graph.add("Mul", [graph.add("Cast", [product], { to: FLOAT }), productScale])
}

/**
 * Turns the large 1×1 convolutions, which are two thirds of the recogniser's time, into eight-bit
 * matrix products. ConvInteger would be slower than floats. Those with `spared` weights stay.
 */
export function quantiseConvolutions(graph: Graph, spared: string[] = []): void {
  for (const { opType, input, output } of [...graph.nodes]) {
    if (opType !== "Conv" || spared.includes(input[1])) continue
    const [outputs, inputs, height, width] = graph.dimsOf(input[1])
    // Layers that narrow or widen more than twofold see a pooled input, and take no time.
    const isPooled = Math.max(outputs / inputs, inputs / outputs) > 2
    if (height * width > 1 || outputs * inputs < FEWEST_WEIGHTS || isPooled) continue

    const channelsLast = graph.add("Transpose", [input[0]], { perm: [0, 2, 3, 1] })
    const matrix = transposed(graph.weights(input[1]))
    let product = int8MatMul(graph, channelsLast, matrix)
    // The bias is either the convolution's own or added by the next node.
    const adder = graph.nodes.find((node) => node.opType === "Add" && node.input[0] === output[0])
    const separate =
      !input[2] && adder && graph.dimsOf(adder.input[1])[1] === outputs ? adder : undefined
    const bias = input[2] ?? separate?.input[1]
    if (bias) product = graph.add("Add", [product, graph.constant(graph.weights(bias).values)])
    graph.redirect(
      separate?.output[0] ?? output[0],
      graph.add("Transpose", [product], { perm: [0, 3, 1, 2] }),
    )
  }
}

function transposed({ values, dims: [rows, columns] }: Weights): Weights {
  const turned = values.map((_, at) => values[(at % rows) * columns + Math.floor(at / rows)])
  return { values: turned, dims: [columns, rows] }
}
