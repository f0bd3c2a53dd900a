import { readFile } from "node:fs/promises"
import { onnx } from "onnx-proto"

type Values = Float32Array | Uint8Array | Int8Array | Int32Array | BigInt64Array
type Attributes = Record<string, number | number[]>

/** A graph's input or output. A text among its `dims` names a size that changes from run to run. */
export type Port = { name: string; type: onnx.TensorProto.DataType; dims: (number | string)[] }
export type Weights = { values: Float32Array; dims: number[] }

export const { FLOAT, FLOAT16, INT8, INT32, INT64, UINT8 } = onnx.TensorProto.DataType
const { INT, INTS } = onnx.AttributeProto.AttributeType

/** The operators that the edits add have kept their form since this version of ONNX. */
const OLDEST_OPSET = 11
const AXES_AS_INPUT_FROM = 18

/**
 * An ONNX model under edit. Conversions of one model name their nodes differently, so edits find
 * their place by operators and tensor shapes. Nodes can be added in any order.
 */
export class Graph {
  nodes: onnx.NodeProto[] = []
  readonly constants = new Map<string, onnx.TensorProto>()
  private inputs: onnx.IValueInfoProto[]
  private outputs: onnx.IValueInfoProto[]

  constructor(private readonly model: onnx.IModelProto) {
    const { node, initializer, input, output } = onnx.GraphProto.create(model.graph ?? {})
    for (const tensor of initializer.map(onnx.TensorProto.create)) {
      this.constants.set(tensor.name, tensor)
    }
    for (const each of node.map(onnx.NodeProto.create)) {
      const tensor = each.opType === "Constant" && each.attribute[0].t
      if (tensor) this.constants.set(each.output[0], onnx.TensorProto.create(tensor))
      else this.nodes.push(each)
    }
    this.inputs = input.filter(({ name }) => !this.constants.has(name ?? ""))
    this.outputs = output
    this.dropIdentities()
  }

  static async load(file: string): Promise<Graph> {
    const model = onnx.ModelProto.decode(await readFile(file))
    if (opsetOf(model) >= OLDEST_OPSET) return new Graph(model)
    throw new Error(`${file} must be an ONNX model of opset ${OLDEST_OPSET} or later.`)
  }

  get output(): string {
    return this.outputs[0].name ?? ""
  }

  /** Adds a node with whole-number attributes, and gives the name of its output. */
  add(opType: string, input: string[], attributes: Attributes = {}): string {
    return this.addWithOutputs(1, opType, input, attributes)[0]
  }

  addWithOutputs(count: number, opType: string, input: string[], attributes: Attributes = {}) {
    const output = Array.from({ length: count }, (_, index) => `edit.${this.nodes.length}.${index}`)
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    )
    this.nodes.push(onnx.NodeProto.create({ opType, input, output, attribute }))
    return output
  }

  /** The mean along one axis, which stays with a size of 1. */
  mean(input: string, axis: number): string {
    return opsetOf(this.model) < AXES_AS_INPUT_FROM
      ? this.add("ReduceMean", [input], { axes: [axis] })
      : this.add("ReduceMean", [input, this.integers(axis)])
  }

  constant(values: Values, dims = [values.length], dataType = typeOf(values)): string {
    const name = `edit.constant.${this.constants.size}`
    const rawData = bytesOf(values)
    this.constants.set(name, onnx.TensorProto.create({ dims, dataType, rawData }))
    return name
  }

  floats(...values: number[]): string {
    return this.constant(Float32Array.from(values))
  }

  /** For shapes, axes and indices. */
  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt))
  }

  /** The shape of a constant, or none for a value that is computed. */
  dimsOf(name: string): number[] {
    return this.constants.get(name)?.dims.map(Number) ?? []
  }

  weights(name: string): Weights {
    const tensor = this.constants.get(name)
    if (tensor?.dataType !== FLOAT) throw new Error(`${name} holds no weights.`)
    const values = tensor.rawData.length
      ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
      : Float32Array.from(tensor.floatData)
    return { values, dims: this.dimsOf(name) }
  }

  setWeights(name: string, values: Float32Array): void {
    const tensor = { dims: this.dimsOf(name), dataType: FLOAT, rawData: bytesOf(values) }
    this.constants.set(name, onnx.TensorProto.create(tensor))
  }

  /** The node that gives `value`, and every node that depends on it. */
  nodesFrom(value: string): onnx.NodeProto[] {
    const reached = new Set(this.nodes.filter(({ output }) => output.includes(value)))
    for (const { output } of reached) {
      for (const node of this.nodes) {
        if (node.input.some((name) => output.includes(name))) reached.add(node)
      }
    }
    return [...reached]
  }

  /** Makes every node that reads `value` read `replacement`. */
  redirect(value: string, replacement: string): void {
    for (const node of this.nodes) {
      node.input = node.input.map((name) => (name === value ? replacement : name))
    }
  }

  /** Gives the model new inputs, from which `convert` computes what its own input took. */
  replaceInput(ports: Port[], convert: (...names: string[]) => string): void {
    const original = "edit.original-input"
    this.redirect(this.inputs[0].name ?? "", original)
    this.redirect(original, convert(...ports.map(({ name }) => name)))
    this.inputs = ports.map(describe)
  }

  replaceOutputs(ports: (Port & { from: string })[]): void {
    for (const { from, name } of ports) {
      this.nodes.push(onnx.NodeProto.create({ opType: "Identity", input: [from], output: [name] }))
    }
    this.outputs = ports.map(describe)
  }

  /** The model's file, with only what its outputs need. */
  encode(): Uint8Array {
    const producers = new Map(this.nodes.flatMap((node) => node.output.map((name) => [name, node])))
    const needed = new Set<string>()
    const ordered = new Set<onnx.NodeProto>()
    const visit = (name: string) => {
      needed.add(name)
      const node = producers.get(name)
      if (!node || ordered.has(node)) return
      node.input.forEach(visit)
      ordered.add(node)
    }
    for (const { name } of this.outputs) visit(name ?? "")

    const initializer = [...this.constants]
      .filter(([name]) => needed.has(name))
      .map(([name, tensor]) => ({ ...tensor, name }))
    const { inputs: input, outputs: output } = this
    const graph = { name: "edited", node: [...ordered], initializer, input, output }
    const { irVersion, opsetImport } = this.model
    return onnx.ModelProto.encode({ irVersion, opsetImport, graph }).finish()
  }

  private dropIdentities(): void {
    const isSpare = ({ opType, output }: onnx.NodeProto) =>
      opType === "Identity" && output[0] !== this.output
    for (const node of this.nodes.filter(isSpare)) this.redirect(node.output[0], node.input[0])
    this.nodes = this.nodes.filter((node) => !isSpare(node))
  }
}

function opsetOf({ opsetImport }: onnx.IModelProto): number {
  return Number(opsetImport?.find(({ domain }) => !domain)?.version)
}

function describe({ name, type, dims }: Port): onnx.IValueInfoProto {
  const dim = dims.map((size) =>
    typeof size === "string" ? { dimParam: size } : { dimValue: size },
  )
  return { name, type: { tensorType: { elemType: type, shape: { dim } } } }
}

function bytesOf(values: Values): Uint8Array {
  return new Uint8Array(values.buffer, values.byteOffset, values.byteLength)
}

function typeOf(values: Values): onnx.TensorProto.DataType {
  if (values instanceof Float32Array) return FLOAT
  if (values instanceof Int8Array) return INT8
  if (values instanceof Int32Array) return INT32
  return values instanceof BigInt64Array ? INT64 : UINT8
}
