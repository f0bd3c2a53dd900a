import { CANDIDATES } from "@/lib/ocr/recognise/input-shape"
import { type Adapter, applyAdapter, type Layer } from "./adapter"
import { adapterFeatures } from "./adapter-features"
import type { Class, Classes } from "./classes"
import { FLOAT, type Graph, INT32, type Port, UINT8 } from "./graph"
import { int8MatMul, quantiseConvolutions } from "./int8-quantisation"

/** The published model's channels where its convolutions end, and where its last layer begins. */
const SHAPE_CHANNELS = 384
const HEAD_CHANNELS = 120

/** A class that the published model lacks scores this low, unless the adapter raises it. */
const ADDED_CLASS_SCORE = -15

const INPUTS: Port[] = [
  { name: "strip", type: UINT8, dims: [1, "columns", "rows", 4] },
  { name: "vertical", type: FLOAT, dims: [1] },
]

/** The published recogniser, fed with bytes and cut off before its last layer. */
export type Backbone = {
  /** For each step, what the adapter takes. What the last layer takes comes first. */
  features: string
  /** The strip's lightness, as [1, columns, rows, 1]. */
  grey: string
  /** The last layer, for these classes alone. */
  headFor(classes: Class[]): Layer
  scoresFor(classes: Class[]): string
}

/**
 * Makes the recogniser take RGBA bytes and give only each step's likeliest Japanese classes, so
 * that no script loops over floats.
 */
export function editRecogniser(graph: Graph, classes: Classes, adapter: Adapter): void {
  const { features, grey, scoresFor } = exposeBackbone(graph)
  const adapted = graph.add("Add", [
    scoresFor(classes.adapted),
    applyAdapter(graph, features, adapter),
  ])
  const scores = graph.add("Concat", [adapted, scoresFor(classes.fixed)], { axis: 2 })
  const all = graph.add("Softmax", [scores], { axis: 2 })
  const [probabilities, indices] = graph.addWithOutputs(2, "TopK", [
    all,
    graph.integers(CANDIDATES),
  ])

  const peakOf = (columns: string) => graph.add("GlobalMaxPool", [columns])
  const ink = graph.add("Add", [peakOf(grey), peakOf(graph.add("Neg", [grey]))])
  const dims = [1, "steps", CANDIDATES]
  graph.replaceOutputs([
    { name: "probabilities", type: FLOAT, dims, from: probabilities },
    { name: "classes", type: INT32, dims, from: graph.add("Cast", [indices], { to: INT32 }) },
    { name: "ink", type: FLOAT, dims: [1, "columns", 1, 1], from: ink },
  ])
}

export function exposeBackbone(graph: Graph): Backbone {
  quantiseConvolutions(graph)
  const { headInput, head, pool } = findLandmarks(graph)

  let colours = ""
  graph.replaceInput(INPUTS, (strip) => {
    colours = coloursOf(graph, strip)
    return colours
  })
  const grey = graph.add("Transpose", [graph.mean(colours, 1)], { perm: [0, 3, 2, 1] })

  // The published pooling takes exactly three rows, and a low strip leaves two.
  const rows = graph.add("AveragePool", [pool.input[0]], { kernel_shape: [1, 2], strides: [1, 2] })
  const shapes = graph.mean(rows, 2)
  graph.redirect(pool.output[0], shapes)
  const features = adapterFeatures(graph, { headInput, rows, shapes, grey })

  const headFor = (classes: Class[]) => columnsOf(head, classes)
  const scoresFor = (classes: Class[]) => {
    const { matrix, bias } = headFor(classes)
    return graph.add("Add", [int8MatMul(graph, headInput, matrix), graph.constant(bias)])
  }
  return { features, grey, headFor, scoresFor }
}

function findLandmarks(graph: Graph) {
  const producerOf = (name = "") => graph.nodes.find(({ output }) => output.includes(name))
  // Conversions end in Softmax, some with an Identity after it.
  let adder = producerOf(graph.output)
  while (adder && adder.opType !== "Add") adder = producerOf(adder.input[0])
  const product = producerOf(adder?.input[0])
  const narrowing = graph.nodes.find(
    ({ input }) => `${graph.dimsOf(input[1])}` === `${[HEAD_CHANNELS, SHAPE_CHANNELS, 1, 1]}`,
  )
  const pool = producerOf(narrowing?.input[0])
  if (!adder || product?.opType !== "MatMul" || pool?.opType !== "AveragePool") {
    throw new Error("The recogniser does not have the layers of PP-OCRv6 small.")
  }
  const head = {
    matrix: graph.weights(product.input[1]),
    bias: graph.weights(adder.input[1]).values,
  }
  return { headInput: product.input[0], head, pool }
}

/** From RGBA bytes, column after column, to planes of blue, green and red in −1…1. */
function coloursOf(graph: Graph, strip: string): string {
  const planes = graph.add("Transpose", [strip], { perm: [0, 3, 2, 1] })
  const chosen = graph.add("Gather", [planes, graph.integers(2, 1, 0)], { axis: 1 })
  const floats = graph.add("Cast", [chosen], { to: FLOAT })
  return graph.add("Sub", [graph.add("Mul", [floats, graph.floats(1 / 127.5)]), graph.floats(1)])
}

function columnsOf({ matrix, bias }: Layer, classes: Class[]): Layer {
  const [rows, columns] = matrix.dims
  const values = new Float32Array(rows * classes.length)
  const biases = new Float32Array(classes.length).fill(ADDED_CLASS_SCORE)
  classes.forEach(({ publishedIndex }, column) => {
    if (publishedIndex === undefined) return
    biases[column] = bias[publishedIndex]
    for (let row = 0; row < rows; row++) {
      values[row * classes.length + column] = matrix.values[row * columns + publishedIndex]
    }
  })
  return { matrix: { values, dims: [rows, classes.length] }, bias: biases }
}
