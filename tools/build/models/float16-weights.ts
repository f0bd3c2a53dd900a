import { FLOAT, FLOAT16, type Graph } from "./graph"

/** Smaller constants are biases and settings, which weigh nothing and may need their precision. */
const FEWEST_WEIGHTS = 2000
const LARGEST_HALF = 65504

/**
 * Stores the large weights in 16 bits, which halves the file. ONNX Runtime widens them again as it
 * loads the model, so it runs as fast as before.
 */
export function storeWeightsAsHalves(graph: Graph): void {
  const used = new Set(graph.nodes.flatMap(({ input }) => input))
  for (const [name, { dataType }] of [...graph.constants]) {
    if (dataType !== FLOAT || !used.has(name)) continue
    const { values, dims } = graph.weights(name)
    if (values.length < FEWEST_WEIGHTS || values.some((value) => Math.abs(value) > LARGEST_HALF))
      continue
    const halves = new Uint8Array(Uint16Array.from(values, toHalf).buffer)
    graph.redirect(name, graph.add("Cast", [graph.constant(halves, dims, FLOAT16)], { to: FLOAT }))
  }
}

/** The bits of the nearest IEEE 754 half. */
export function toHalf(value: number): number {
  const size = Math.abs(value)
  const exponent = Math.max(-14, Math.floor(Math.log2(size)))
  return (
    (value < 0 ? 0x8000 : 0) + ((exponent + 14) << 10) + Math.round(size * 2 ** (10 - exponent))
  )
}
