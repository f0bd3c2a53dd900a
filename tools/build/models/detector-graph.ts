import { DETAIL_CELL, SAMPLES_PER_POINT } from "@/lib/ocr/detect/detector-shape"
import { FLOAT, type Graph, UINT8 } from "./graph"

/** The weights of red, green, blue and alpha. */
const BLUE_GREEN_RED = [
  [0, 0, 1, 0],
  [0, 1, 0, 0],
  [1, 0, 0, 0],
]
const GREY = [0.25, 0.5, 0.25, 0]

/** The weights of a point's four samples. */
const MEAN = [0.25, 0.25, 0.25, 0.25]
const DIFFERENCES = [
  [1, -1, 0, 0],
  [1, 0, -1, 0],
  [1, 0, 0, -1],
  [0, 1, -1, 0],
]

/** More would turn the noise on a bare wall into strokes. */
const MOST_GAIN = 4

const WINDOW = [SAMPLES_PER_POINT, SAMPLES_PER_POINT]

/** Makes the detector take RGBA bytes and give maps of bytes, so that no script loops over floats. */
export function editDetector(graph: Graph): void {
  const planes = graph.add("Transpose", ["pixels"], { perm: [0, 3, 1, 2] })
  const samples = graph.add("Cast", [planes], { to: FLOAT })
  const asBytes = (name: string, values: string) => ({
    name,
    type: UINT8,
    dims: [1, 1, `${name}.height`, `${name}.width`],
    from: graph.add("Cast", [values], { to: UINT8 }),
  })

  graph.replaceInput([{ name: "pixels", type: UINT8, dims: [1, "rows", "columns", 4] }], () =>
    stretched(graph, normalised(graph, samples)),
  )
  graph.replaceOutputs([
    asBytes("chances", graph.add("Mul", [graph.output, graph.floats(255)])),
    asBytes("detail", detailOf(graph, samples)),
  ])
}

/** Averages each point's samples, orders the channels and scales them to −1…1. */
function normalised(graph: Graph, samples: string): string {
  const weights = MEAN.map((weight) => weight / 127.5)
  const filters = BLUE_GREEN_RED.map((colour) => filter(colour, weights))
  const bias = graph.floats(-1, -1, -1)
  return graph.add("Conv", [samples, kernel(graph, filters), bias], { strides: WINDOW })
}

/** The detector overlooks whole lines in dim light, so a dull picture is given its full contrast. */
function stretched(graph: Graph, colours: string): string {
  const grey = graph.mean(colours, 1)
  const lightest = graph.add("GlobalMaxPool", [grey])
  const darkest = graph.add("Neg", [graph.add("GlobalMaxPool", [graph.add("Neg", [grey])])])
  const half = (value: string) => graph.add("Mul", [value, graph.floats(0.5)])
  const middle = half(graph.add("Add", [lightest, darkest]))
  const range = half(graph.add("Sub", [lightest, darkest]))
  const bounded = graph.add("Max", [range, graph.floats(1 / MOST_GAIN)])
  return graph.add("Div", [graph.add("Sub", [colours, middle]), bounded])
}

/** Contrast in the direction that has least, so that print counts and a page's edge does not. */
function detailOf(graph: Graph, samples: string): string {
  const filters = DIFFERENCES.map((weights) => filter(GREY, weights))
  const differences = graph.add("Conv", [samples, kernel(graph, filters)], { strides: WINDOW })
  const cell = [DETAIL_CELL, DETAIL_CELL]
  const contrasts = graph.add("AveragePool", [graph.add("Abs", [differences])], {
    kernel_shape: cell,
    strides: cell,
  })
  // Split and ReduceMin would be shorter, but their form differs between versions of ONNX.
  const directions = filters.map((_, index) =>
    graph.add("Gather", [contrasts, graph.integers(index)], { axis: 1 }),
  )
  return graph.add("Min", directions)
}

function filter(colour: number[], weights: number[]): number[] {
  return colour.flatMap((share) => weights.map((weight) => share * weight))
}

function kernel(graph: Graph, filters: number[][]): string {
  return graph.constant(Float32Array.from(filters.flat()), [filters.length, GREY.length, ...WINDOW])
}
