import type { onnx } from "onnx-proto"
import { CANDIDATES } from "@/lib/ocr/recognise/input-shape"
import { applyDeltas, type WeightCorrection } from "./correction"
import { FLOAT, type Graph, INT32, type Port, UINT8 } from "./graph"
import { int8MatMul, quantiseConvolutions } from "./int8-quantisation"

/** The published model's channels: into its last stage of convolutions, out of it, and into its classifier. */
const STAGE_CHANNELS = 192
const SHAPE_CHANNELS = 384
const HEAD_CHANNELS = 120

const INPUTS: Port[] = [
  { name: "strip", type: UINT8, dims: ["lines", "columns", "rows", 4] },
  { name: "vertical", type: FLOAT, dims: ["lines"] },
]

/** The published recogniser as it is trained and corrected: fed with bytes, and with a classifier of its own. */
export type Network = {
  /** Planes of blue, green and red. */
  colours: string
  /** Where the last stage of convolutions begins. */
  lastStage: string
  /** What the convolutions give for each step. */
  pooled: string
  /** Its inputs are each step's features and the classes' weights. */
  classifier: onnx.NodeProto
  scores: string
}

/**
 * Makes the recogniser take RGBA bytes and give only each step's likeliest Japanese classes, so
 * that no script loops over floats. `published` is the text of each of its own classes.
 */
export function editRecogniser(
  graph: Graph,
  published: string[],
  correction: WeightCorrection,
): void {
  const { colours, classifier, scores } = buildNetwork(graph, published, correction.classes)
  applyDeltas(graph, correction.deltas)
  quantiseConvolutions(graph)
  const [features, weights] = classifier.input
  graph.redirect(classifier.output[0], int8MatMul(graph, features, graph.weights(weights)))

  const all = graph.add("Softmax", [scores], { axis: 2 })
  const [likeliest, indices] = graph.addWithOutputs(2, "TopK", [all, graph.integers(CANDIDATES)])
  const grey = graph.add("Transpose", [graph.mean(colours, 1)], { perm: [0, 3, 2, 1] })
  const peakOf = (columns: string) => graph.add("GlobalMaxPool", [columns])
  const ink = graph.add("Add", [peakOf(grey), peakOf(graph.add("Neg", [grey]))])
  const dims = ["lines", "steps", CANDIDATES]
  graph.replaceOutputs([
    { name: "probabilities", type: FLOAT, dims, from: likeliest },
    { name: "classes", type: INT32, dims, from: graph.add("Cast", [indices], { to: INT32 }) },
    { name: "ink", type: FLOAT, dims: ["lines", "columns", 1, 1], from: ink },
  ])
}

export function buildNetwork(graph: Graph, published: string[], classes: string[]): Network {
  const { features, weights, bias, pool, stageStart } = findLandmarks(graph)

  let colours = ""
  graph.replaceInput(INPUTS, (strip) => {
    colours = coloursOf(graph, strip)
    return colours
  })

  // A stroke across the strip is 一 in a column and a frame in a row, so the direction is an input.
  const vertical = graph.add("Reshape", ["vertical", graph.integers(-1, 1, 1, 1)])
  const shift = graph.constant(new Float32Array(STAGE_CHANNELS), [1, STAGE_CHANNELS, 1, 1])
  const lastStage = graph.add("Mul", [vertical, shift])
  stageStart.input[0] = graph.add("Add", [stageStart.input[0], lastStage])

  // The published pooling takes exactly three rows, and a low strip leaves two.
  const rows = graph.add("AveragePool", [pool.input[0]], { kernel_shape: [1, 2], strides: [1, 2] })
  const pooled = graph.mean(rows, 2)
  graph.redirect(pool.output[0], pooled)

  const columns = classes.map((text) => published.indexOf(text))
  const keptWeights = Float32Array.from({ length: HEAD_CHANNELS * classes.length }, (_, at) => {
    const column = columns[at % classes.length]
    return column < 0 ? 0 : weights[Math.floor(at / classes.length) * published.length + column]
  })
  const keptBias = Float32Array.from(columns, (column) => bias[column] ?? 0)
  const matrix = graph.constant(keptWeights, [HEAD_CHANNELS, classes.length])
  const product = graph.add("MatMul", [features, matrix])
  const classifier = graph.nodes[graph.nodes.length - 1]
  const scores = graph.add("Add", [product, graph.constant(keptBias)])
  return { colours, lastStage, pooled, classifier, scores }
}

function findLandmarks(graph: Graph) {
  const producerOf = (name = "") => graph.nodes.find(({ output }) => output.includes(name))
  const takes = (dims: number[]) => (node: onnx.NodeProto) =>
    `${graph.dimsOf(node.input[1])}` === `${dims}`

  // Conversions end in Softmax, some with an Identity after it.
  let adder = producerOf(graph.output)
  while (adder && adder.opType !== "Add") adder = producerOf(adder.input[0])
  const product = adder?.input.map(producerOf).find((node) => node?.opType === "MatMul")
  const bias = adder?.input.find((name) => graph.constants.has(name))
  const pool = producerOf(graph.nodes.find(takes([HEAD_CHANNELS, SHAPE_CHANNELS, 1, 1]))?.input[0])
  const stageStart = graph.nodes
    .filter(takes([STAGE_CHANNELS, 1, 3, 3]))
    .find(({ attribute }) => attribute.some((a) => a.name === "strides" && `${a.ints}` === "2,1"))
  if (!product || !bias || !stageStart || pool?.opType !== "AveragePool") {
    throw new Error("The recogniser does not have the layers of PP-OCRv6 small.")
  }
  return {
    features: product.input[0],
    weights: graph.weights(product.input[1]).values,
    bias: graph.weights(bias).values,
    pool,
    stageStart,
  }
}

/** From RGBA bytes, column after column, to planes of blue, green and red in −1…1. */
function coloursOf(graph: Graph, strip: string): string {
  const planes = graph.add("Transpose", [strip], { perm: [0, 3, 2, 1] })
  const chosen = graph.add("Gather", [planes, graph.integers(2, 1, 0)], { axis: 1 })
  const floats = graph.add("Cast", [chosen], { to: FLOAT })
  return graph.add("Sub", [graph.add("Mul", [floats, graph.floats(1 / 127.5)]), graph.floats(1)])
}
