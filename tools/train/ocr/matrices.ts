import { onnx } from "onnx-proto"
import { InferenceSession, Tensor } from "onnxruntime-node"
import { FLOAT, type Weights as Matrix } from "@/tools/build/models/graph"

export type Multiply = (
  left: Matrix,
  right: Matrix,
  transpose?: "transA" | "transB",
) => Promise<Matrix>

export function zeros(rows: number, columns: number): Matrix {
  return { values: new Float32Array(rows * columns), dims: [rows, columns] }
}

export function rowOf({ values, dims: [, columns] }: Matrix, row: number, count = 1): Float32Array {
  return values.subarray(row * columns, (row + count) * columns)
}

/** Matrix products are nearly all of training, and ONNX Runtime does them fifty times as fast. */
export async function openMultiplier(): Promise<Multiply> {
  const open = (transpose?: string) => {
    const port = (name: string) => ({ name, type: { tensorType: { elemType: FLOAT } } })
    const attribute = transpose
      ? [{ name: transpose, type: onnx.AttributeProto.AttributeType.INT, i: 1 }]
      : []
    const node = [{ opType: "Gemm", input: ["left", "right"], output: ["product"], attribute }]
    const graph = {
      name: "product",
      node,
      input: [port("left"), port("right")],
      output: [port("product")],
    }
    const model = onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 13 }], graph })
    return InferenceSession.create(model.finish(), { intraOpNumThreads: 1 })
  }
  const sessions = {
    plain: await open(),
    transA: await open("transA"),
    transB: await open("transB"),
  }
  const tensorOf = ({ values, dims }: Matrix) => new Tensor("float32", values, dims)

  return async (left, right, transpose) => {
    const { product } = await sessions[transpose ?? "plain"].run({
      left: tensorOf(left),
      right: tensorOf(right),
    })
    return { values: product.data as Float32Array, dims: [...product.dims] }
  }
}
