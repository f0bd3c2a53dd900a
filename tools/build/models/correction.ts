import { gunzipSync, gzipSync } from "node:zlib"
import { minBy } from "es-toolkit/array"
import { FLOAT, type Graph } from "./graph"

/** What training adds to one of the published tensors, which is known by its size and its norm. */
type Delta = { norm: number; scale: number; values: Int8Array }

/** The result of fine-tuning. It holds only differences, so it is of no use without the published weights. */
export type WeightCorrection = { classes: string[]; deltas: Delta[] }

type Header = { classes: string[]; deltas: { size: number; norm: number; scale: number }[] }

const LARGEST_STEP = 127
/** Conversions hold the same numbers, but may have rounded them differently. */
const NORM_TOLERANCE = 1e-4

function normOf(values: Float32Array): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value * value, 0))
}

export function deltaBetween(published: Float32Array, trained: Float32Array): Delta {
  const changes = trained.map((value, at) => value - published[at])
  const scale = changes.reduce((most, each) => Math.max(most, Math.abs(each)), 1e-9) / LARGEST_STEP
  const values = Int8Array.from(changes, (change) => Math.round(change / scale))
  return { norm: normOf(published), scale, values }
}

export function applyDeltas(graph: Graph, deltas: Delta[]): void {
  const tensors = [...graph.constants]
    .filter(([, { dataType }]) => dataType === FLOAT)
    .map(([name]) => ({ name, ...graph.weights(name) }))
    .map((tensor) => ({ ...tensor, norm: normOf(tensor.values) }))

  for (const { norm, scale, values } of deltas) {
    const sameSize = tensors.filter((tensor) => tensor.values.length === values.length)
    const target = minBy(sameSize, (tensor) => Math.abs(tensor.norm - norm))
    if (!target || Math.abs(target.norm - norm) > NORM_TOLERANCE * norm) {
      throw new Error("The recogniser does not have the weights of PP-OCRv6 small.")
    }
    const corrected = target.values.map((value, at) => value + scale * values[at])
    graph.setWeights(target.name, corrected)
  }
}

/** Gzip of one line of JSON, followed by each delta's values as signed bytes. */
export function encodeCorrection({ classes, deltas }: WeightCorrection): Uint8Array {
  const header: Header = {
    classes,
    deltas: deltas.map(({ values, ...rest }) => ({ size: values.length, ...rest })),
  }
  const bytes = deltas.map(({ values }) => new Uint8Array(values))
  return gzipSync(Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), ...bytes]))
}

export function decodeCorrection(file: Uint8Array): WeightCorrection {
  const bytes = gunzipSync(file)
  let end = bytes.indexOf("\n") + 1
  const { classes, deltas }: Header = JSON.parse(bytes.toString("utf8", 0, end))
  return {
    classes,
    deltas: deltas.map(({ size, ...rest }) => {
      end += size
      return { ...rest, values: new Int8Array(bytes.subarray(end - size, end)) }
    }),
  }
}
