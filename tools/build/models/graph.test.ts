import { onnx } from "onnx-proto"
import { InferenceSession, Tensor } from "onnxruntime-node"
import { storeWeightsAsHalves } from "./float16-weights"
import { FLOAT, Graph, INT8 } from "./graph"
import { int8MatMul, quantiseConvolutions } from "./int8-quantisation"

const CHANNELS = 128
const { TENSOR } = onnx.AttributeProto.AttributeType
const wave = (length) => Array.from({ length }, (_, at) => Math.sin(at * at))

/** One convolution, in the two ways that converters write it. */
function conversion(style) {
  const tensor = (name, dims) => ({
    name,
    dims,
    dataType: FLOAT,
    floatData: wave(dims.reduce((a, b) => a * b)),
  })
  const port = (name) => ({ name, type: { tensorType: { elemType: FLOAT } } })
  const node = (opType, input, output, attribute = []) => ({
    opType,
    input,
    output: [output],
    attribute,
  })
  const weights = tensor("weights", [CHANNELS, CHANNELS, 1, 1])
  const parts = {
    "constant nodes and a separate bias": {
      node: [
        ...[weights, tensor("bias", [1, CHANNELS, 1, 1])].map((t) =>
          node("Constant", [], t.name, [{ name: "value", type: TENSOR, t }]),
        ),
        node("Conv", ["x", "weights"], "product"),
        node("Identity", ["product"], "same"),
        node("Add", ["same", "bias"], "sum"),
      ],
    },
    "initialisers and its own bias": {
      node: [node("Conv", ["x", "weights", "bias"], "sum")],
      initializer: [weights, tensor("bias", [CHANNELS])],
    },
  }[style]
  const graph = {
    ...parts,
    node: [...parts.node, node("Relu", ["sum"], "y")],
    input: [port("x")],
    output: [port("y")],
  }
  return new Graph({ irVersion: 8, opsetImport: [{ version: 11 }], graph })
}

async function outputOf(graph) {
  const session = await InferenceSession.create(graph.encode())
  const { y } = await session.run({
    x: new Tensor("float32", wave(CHANNELS * 6), [1, CHANNELS, 2, 3]),
  })
  return [...y.data]
}

describe.each(["constant nodes and a separate bias", "initialisers and its own bias"])(
  "a model with %s",
  (style) => {
    test.each([
      ["eight-bit arithmetic", quantiseConvolutions, 0.3, 0.25],
      ["weights stored as halves", storeWeightsAsHalves, 0.02, 0.55],
    ])("is smaller and gives the same with %s", async (_, edit, tolerance, sizeShare) => {
      const [plain, edited] = [conversion(style), conversion(style)]
      edit(edited)
      const [expected, got] = [await outputOf(plain), await outputOf(edited)]
      expect(Math.max(...expected)).toBeGreaterThan(5)
      expect(Math.max(...got.map((value, at) => Math.abs(value - expected[at])))).toBeLessThan(
        tolerance,
      )
      expect(edited.encode().length).toBeLessThan(plain.encode().length * (sizeShare + 0.05))
    })
  },
)

test("no two eight-bit products can overflow the 16 bits in which AVX2 adds them", () => {
  const graph = conversion("initialisers and its own bias")
  int8MatMul(graph, "x", { values: Float32Array.of(9, -9, 9, -9), dims: [2, 2] })
  const { rawData } = [...graph.constants.values()].find(({ dataType }) => dataType === INT8)
  const largest = Math.max(...Int8Array.from(rawData).map(Math.abs))
  expect(2 * 255 * largest).toBeLessThan(2 ** 15)
  expect(largest).toBeGreaterThan(60)
})
