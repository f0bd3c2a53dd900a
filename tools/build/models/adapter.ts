import type { Graph, Weights } from "./graph"
import { quantise } from "./int8-quantisation"

/**
 * A small network that corrects the recogniser's scores for kana, marks and the blank. Its four
 * layers standardise each step's features, narrow them, look at a window of steps, and give what is
 * added to each score.
 */
export type Adapter = Layer[]
export type Layer = { matrix: Weights; bias: Float32Array }

/** The steps that the adapter sees at once: the glyph, and most of each neighbour. */
export const WINDOW = 9

export function applyAdapter(
  graph: Graph,
  features: string,
  [standardise, narrow, look, score]: Adapter,
): string {
  const dense = (input: string, { matrix, bias }: Layer) => {
    const product = graph.add("MatMul", [input, graph.constant(matrix.values, matrix.dims)])
    return graph.add("Add", [product, graph.constant(bias)])
  }
  const scaled = graph.add("Mul", [features, graph.constant(standardise.matrix.values)])
  const standard = graph.add("Add", [scaled, graph.constant(standardise.bias)])
  const narrowed = graph.add("Relu", [dense(standard, narrow)])

  const [width, outputs] = [narrow.bias.length, look.bias.length]
  const byStep = graph.constant(look.matrix.values, [WINDOW, width, outputs])
  const kernel = graph.add("Transpose", [byStep], { perm: [2, 1, 0] })
  const swapAxes = (input: string) => graph.add("Transpose", [input], { perm: [0, 2, 1] })
  const reach = (WINDOW - 1) / 2
  const seen = graph.add("Conv", [swapAxes(narrowed), kernel, graph.constant(look.bias)], {
    pads: [reach, reach],
  })
  return dense(swapAxes(graph.add("Relu", [seen])), score)
}

/** For each layer: its rows and columns, its bias and column scales as floats, its weights as bytes. */
export function encodeAdapter(adapter: Adapter): Uint8Array {
  const parts = adapter.flatMap(({ matrix, bias }) => {
    const { rounded, scales } = quantise(matrix, 127)
    return [Uint32Array.from(matrix.dims), bias, scales, rounded]
  })
  return Buffer.concat(parts.map(({ buffer }) => new Uint8Array(buffer)))
}

export function decodeAdapter(file: Uint8Array): Adapter {
  let at = 0
  const take = (bytes: number) => {
    at += bytes
    return new Uint8Array(file.subarray(at - bytes, at)).buffer
  }
  const adapter: Adapter = []
  while (at < file.length) {
    const [rows, columns] = new Uint32Array(take(8))
    const bias = new Float32Array(take(4 * columns))
    const scales = new Float32Array(take(4 * columns))
    const rounded = new Int8Array(take(rows * columns))
    const values = Float32Array.from(rounded, (whole, index) => whole * scales[index % columns])
    adapter.push({ matrix: { values, dims: [rows, columns] }, bias })
  }
  return adapter
}
