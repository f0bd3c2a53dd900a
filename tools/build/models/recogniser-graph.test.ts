import { onnx } from "onnx-proto"
import { applyDeltas, decodeCorrection, deltaBetween, encodeCorrection } from "./correction"
import { FLOAT, Graph } from "./graph"
import { buildNetwork } from "./recogniser-graph"

const PUBLISHED = ["", "证", "本"]
const { INTS } = onnx.AttributeProto.AttributeType

/** The layers that the edit looks for, as a converter might name and order them. */
function conversion({ prefix = "", biasFirst = false, gain = 1 } = {}) {
  const tensor = (name, dims, valueAt) => ({
    name: prefix + name,
    dims,
    dataType: FLOAT,
    floatData: Array.from({ length: dims.reduce((a, b) => a * b) }, (_, at) => gain * valueAt(at)),
  })
  const node = (opType, input, output, attribute = []) => ({
    opType,
    input: input.map((name) => prefix + name),
    output: [prefix + output],
    attribute,
  })
  const graph = {
    initializer: [
      tensor("other", [192, 1, 3, 3], () => 2),
      tensor("depthwise", [192, 1, 3, 3], () => 1),
      tensor("narrowing", [120, 384, 1, 1], () => 1),
      tensor("classifier", [120, 3], (at) => at % 3),
      tensor("bias", [3], (at) => 10 + at),
    ],
    node: [
      node("Conv", ["x", "other"], "early"),
      node("Conv", ["early", "depthwise"], "rows", [{ name: "strides", type: INTS, ints: [2, 1] }]),
      node("AveragePool", ["rows"], "pooled"),
      node("Conv", ["pooled", "narrowing"], "features"),
      node("MatMul", ["features", "classifier"], "product"),
      node("Add", biasFirst ? ["bias", "product"] : ["product", "bias"], "scores"),
      node("Softmax", ["scores"], "y"),
    ],
    input: [{ name: `${prefix}x` }],
    output: [{ name: `${prefix}y` }],
  }
  return new Graph({ irVersion: 8, opsetImport: [{ version: 11 }], graph })
}

const convolutionsOf = (graph) =>
  graph.nodes.filter(({ opType }) => opType === "Conv").map(({ input }) => graph.weights(input[1]))

test.each([false, true])("the classes keep their weights (bias first: %s)", (biasFirst) => {
  const graph = conversion({ biasFirst })
  const { classifier, scores } = buildNetwork(graph, PUBLISHED, ["", "呟", "本"])
  const adder = graph.nodes.find(({ output }) => output.includes(scores))
  expect([...graph.weights(classifier.input[1]).values.slice(3, 6)]).toEqual([0, 0, 2])
  expect([...graph.weights(adder.input[1]).values]).toEqual([10, 0, 12])
})

test("a model without the expected layers is refused", () => {
  const graph = conversion()
  graph.nodes = graph.nodes.filter(({ opType }) => opType !== "AveragePool")
  expect(() => buildNetwork(graph, PUBLISHED, PUBLISHED)).toThrow("layers of PP-OCRv6 small")
})

describe("a correction", () => {
  const published = conversion().weights("depthwise").values
  const trained = published.map((value, at) => value + Math.sin(at) / 10)
  const file = encodeCorrection({ classes: ["", "\n"], deltas: [deltaBetween(published, trained)] })
  const { classes, deltas } = decodeCorrection(file)

  test("comes back from its file, and finds its tensor in another conversion", () => {
    const graph = conversion({ prefix: "p2o." })
    applyDeltas(graph, deltas)
    const [other, corrected] = convolutionsOf(graph)
    const misses = corrected.values.map((value, at) => Math.abs(value - trained[at]))
    expect(Math.max(...misses)).toBeLessThan(0.001)
    expect(new Set(other.values)).toEqual(new Set([2]))
    expect(classes).toEqual(["", "\n"])
  })

  test("refuses other weights", () => {
    expect(() => applyDeltas(conversion({ gain: 1.01 }), deltas)).toThrow("weights of PP-OCRv6")
  })
})
