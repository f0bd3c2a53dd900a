import { CANDIDATES, STEP, STRIP_HEIGHT } from "@/lib/recognition/reading/strip-shape"
import { type Adapter, applyAdapter, type Layer } from "./adapter"
import type { Class, Classes } from "./classes"
import { FLOAT, type Graph, INT32, type Port, UINT8 } from "./graph"
import { multiplyInBytes, speedUpConvolutions } from "./whole-numbers"

/** The published model's channels where its convolutions end, and where its last layer begins. */
const SHAPE_CHANNELS = 384
const HEAD_CHANNELS = 120

/** The adapter sees the strip itself too, shrunk by this many rows and columns. */
const THUMBNAIL_CELL = [3, 2]

/** A class that the published model lacks scores this low, unless the adapter raises it. */
const ADDED_CLASS_SCORE = -15

const INPUTS: Port[] = [
  { name: "strip", type: UINT8, dims: [1, "columns", STRIP_HEIGHT, 4] },
  { name: "vertical", type: FLOAT, dims: [1] },
]

/** The published recogniser, fed with bytes and cut off before its last layer. */
export type Backbone = {
  /** For each step, what the adapter takes. What the last layer takes comes first. */
  features: string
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
  const [chances, indices] = graph.addWithOutputs(2, "TopK", [all, graph.integers(CANDIDATES)])

  const peakOf = (plane: string) =>
    graph.add("MaxPool", [plane], { kernel_shape: [STRIP_HEIGHT, 1] })
  const ink = graph.add("Add", [peakOf(grey), peakOf(graph.add("Neg", [grey]))])
  const dims = [1, "steps", CANDIDATES]
  graph.replaceOutputs([
    { name: "chances", type: FLOAT, dims, from: chances },
    { name: "classes", type: INT32, dims, from: graph.add("Cast", [indices], { to: INT32 }) },
    { name: "ink", type: FLOAT, dims: [1, 1, 1, "columns"], from: ink },
  ])
}

export function exposeBackbone(graph: Graph): Backbone {
  speedUpConvolutions(graph)
  const { headInput, head, pool } = findLandmarks(graph)

  let grey = ""
  graph.replaceInput(INPUTS, (strip) => {
    const planes = graph.add("Transpose", [strip], { perm: [0, 3, 2, 1] })
    const floats = graph.add("Cast", [planes], { to: FLOAT })
    grey = mixChannels(graph, floats, [[0.3, 0.59, 0.11, 0]])
    return mixChannels(graph, floats, [
      [0, 0, 1, 0],
      [0, 1, 0, 0],
      [1, 0, 0, 0],
    ])
  })

  const byStep = (planes: string) => {
    const stepsFirst = graph.add("Transpose", [planes], { perm: [0, 3, 1, 2] })
    return graph.add("Reshape", [stepsFirst, graph.integers(0, 0, -1)])
  }
  const planes = [pool.output[0], topLessBottom(graph, pool.input[0]), ...thumbnail(graph, grey)]
  const features = graph.add("Concat", [headInput, ...planes.map(byStep)], { axis: 2 })

  const headFor = (classes: Class[]) => columnsOf(head, classes)
  const scoresFor = (classes: Class[]) => {
    const { matrix, bias } = headFor(classes)
    return graph.add("Add", [multiplyInBytes(graph, headInput, matrix), graph.constant(bias)])
  }
  return { features, grey, headFor, scoresFor }
}

function findLandmarks(graph: Graph) {
  const producerOf = (name = "") => graph.nodes.find(({ output }) => output.includes(name))
  const adder = producerOf(producerOf(graph.output)?.input[0])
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

/** From RGBA in 0…255 to one plane in −1…1 for each mix. */
function mixChannels(graph: Graph, planes: string, mixes: number[][]): string {
  const weights = Float32Array.from(mixes.flat(), (share) => share / 127.5)
  const kernel = graph.constant(weights, [mixes.length, 4, 1, 1])
  return graph.add("Conv", [planes, kernel, graph.floats(...mixes.map(() => -1))])
}

/** What the model's pooling of its last three rows loses: on which side of the line a mark sits. */
function topLessBottom(graph: Graph, planes: string): string {
  const weights = Float32Array.from(
    { length: SHAPE_CHANNELS * 6 },
    (_, at) => [0.5, 0.5, 0, 0, -0.5, -0.5][at % 6],
  )
  const kernel = graph.constant(weights, [SHAPE_CHANNELS, 1, 3, 2])
  return graph.add("Conv", [planes, kernel], { group: SHAPE_CHANNELS, strides: [3, 2] })
}

/** The strip with its contrast evened out and its ink positive, and a plane that is 1 in a column. */
function thumbnail(graph: Graph, grey: string): string[] {
  const meanOf = (plane: string) => graph.add("GlobalAveragePool", [plane])
  const small = graph.add("AveragePool", [grey], {
    kernel_shape: THUMBNAIL_CELL,
    strides: THUMBNAIL_CELL,
  })
  const centred = graph.add("Sub", [small, meanOf(small)])
  const contrast = graph.add("Add", [meanOf(graph.add("Abs", [centred])), graph.floats(0.01)])
  const paper = meanOf(graph.add("Gather", [centred, graph.integers(0, -1)], { axis: 2 }))
  const inkWay = graph.add("Neg", [graph.add("Sign", [paper])])
  const ink = graph.add("Mul", [centred, graph.add("Div", [inkWay, contrast])])

  const rows = STRIP_HEIGHT / THUMBNAIL_CELL[0]
  const split = graph.add("Reshape", [ink, graph.integers(1, rows, -1, STEP / THUMBNAIL_CELL[1])])
  const byColumn = graph.add("Transpose", [split], { perm: [0, 1, 3, 2] })
  const zeros = graph.constant(new Float32Array(STRIP_HEIGHT), [1, 1, STRIP_HEIGHT, 1])
  const direction = graph.add("Conv", [grey, zeros, "vertical"], { strides: [1, STEP] })
  return [byColumn, direction]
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
