import { hashOf } from "@/lib/lookup/lattice/weights"

export const DIMENSIONS = 48

/** A vector for each English word, in the order of the words' hashes. Commoner words' are shorter. */
export type GlossVectors = { hashes: Int32Array; values: Int8Array }

export type SenseModel = { slots: Int32Array; vectors: GlossVectors }

/** The file is the number of words, their hashes, their vectors and the weights' hash table. */
export function packSenseModel({ slots, vectors: { hashes, values } }: SenseModel): Int32Array {
  return Int32Array.from([hashes.length, ...hashes, ...new Int32Array(values.buffer), ...slots])
}

/** Views of the file, which is used without being parsed. */
export function unpackSenseModel(file: Int32Array): SenseModel {
  const hashes = file.subarray(1, 1 + file[0])
  const from = hashes.byteOffset + hashes.byteLength
  const values = new Int8Array(file.buffer, from, hashes.length * DIMENSIONS)
  return { slots: new Int32Array(file.buffer, from + values.length), vectors: { hashes, values } }
}

/** A plain array, since a typed one of this size is slow to allocate. */
export function zeroVector(): number[] {
  return new Array(DIMENSIONS).fill(0)
}

export function addWordVector({ hashes, values }: GlossVectors, word: string, sum: number[]) {
  const hash = hashOf(word)
  let low = 0
  for (let high = hashes.length; low < high; ) {
    const middle = (low + high) >> 1
    if (hashes[middle] < hash) low = middle + 1
    else high = middle
  }
  if (hashes[low] !== hash) return
  for (let at = 0; at < DIMENSIONS; at++) sum[at] += values[low * DIMENSIONS + at]
}
