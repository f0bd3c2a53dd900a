import { STEP } from "@/lib/ocr/recognise/input-shape"
import type { Graph } from "./graph"

/** The adapter sees the strip itself too, shrunk to this many rows, and columns for each step. */
const THUMBNAIL = { rows: 16, columns: 4 }

type Sources = {
  /** What the last layer takes. */
  headInput: string
  /** What the convolutions give, as [1, channels, rows, steps], and its mean over the rows. */
  rows: string
  shapes: string
  /** As [1, columns, rows, 1]. */
  grey: string
}

/** What the adapter takes for each step. It is the same size for a strip of any height. */
export function adapterFeatures(graph: Graph, { headInput, rows, shapes, grey }: Sources): string {
  const byStep = (planes: string) => {
    const stepsFirst = graph.add("Transpose", [planes], { perm: [0, 3, 1, 2] })
    return graph.add("Reshape", [stepsFirst, graph.integers(0, 0, -1)])
  }
  // What the mean loses: on which side of the line a mark sits.
  const row = (index: number) => graph.add("Gather", [rows, graph.integers(index)], { axis: 2 })
  const topLessBottom = graph.add("Sub", [row(0), row(-1)])
  const zeros = graph.add("Mul", [graph.mean(headInput, 2), graph.floats(0)])
  const direction = graph.add("Add", [zeros, "vertical"])
  const parts = [byStep(shapes), byStep(topLessBottom), thumbnail(graph, grey), direction]
  return graph.add("Concat", [headInput, ...parts], { axis: 2 })
}

/** The strip with its contrast evened out and its ink positive. */
function thumbnail(graph: Graph, grey: string): string {
  const reshaped = (input: string, ...dims: number[]) =>
    graph.add("Reshape", [input, graph.integers(...dims)])
  const meanOf = (plane: string) => graph.add("GlobalAveragePool", [plane])
  const { rows, columns } = THUMBNAIL
  const low = graph.mean(reshaped(grey, 0, 0, rows, -1), 3)
  const cell = [STEP / columns, 1]
  const small = graph.add("AveragePool", [reshaped(low, 1, 1, -1, rows)], {
    kernel_shape: cell,
    strides: cell,
  })
  const centred = graph.add("Sub", [small, meanOf(small)])
  const contrast = graph.add("Add", [meanOf(graph.add("Abs", [centred])), graph.floats(0.01)])
  const paper = meanOf(graph.add("Gather", [centred, graph.integers(0, -1)], { axis: 3 }))
  const inkWay = graph.add("Neg", [graph.add("Sign", [paper])])
  const ink = graph.add("Mul", [centred, graph.add("Div", [inkWay, contrast])])
  return reshaped(ink, 1, -1, rows * columns)
}
