import { readFile } from "node:fs/promises"
import path from "node:path"
import { chunk } from "es-toolkit/array"
import { range } from "es-toolkit/math"
import { InferenceSession, Tensor } from "onnxruntime-node"
import { hashOf } from "@/lib/lookup/lattice/weights"
import { dot, normalise, wordsOfGloss } from "@/lib/lookup/senses/glosses"
import { DIMENSIONS, type GlossVectors } from "@/lib/lookup/senses/model"
import { readJmdict } from "@/tools/build/dictionary/jmdict"
import { download } from "@/tools/build/downloads/download"
import type { TrainingInput } from "@/tools/build/manifest"
import { DOWNLOADS } from "@/tools/node/paths"
import { VECTORS } from "./tuning"

const REPOSITORY = "https://huggingface.co/Xenova/all-MiniLM-L6-v2"
const REVISION = "751bff37182d3f1213fa05d7196b954e230abad9"
const FILES = {
  "onnx/model.onnx": "759c3cd2b7fe7e93933ad23c4c9181b7396442a2ed746ec7c1d46192c469c46e",
  "vocab.txt": "07eced375cec144d27c900241f3e339478dec958f92fddbc551f295c992038a3",
}
const BATCH = 256
const POWER_ITERATIONS = 60
const LARGEST_VALUE = 127

export const ENCODER_INPUTS: TrainingInput[] = Object.entries(FILES).map(([name, sha256]) => ({
  name: `all-MiniLM-L6-v2 (Sentence Transformers), ${name}`,
  source: REPOSITORY,
  version: REVISION,
  sha256,
  licence: "Apache-2.0",
}))

function fetchFile(name: keyof typeof FILES): Promise<string> {
  const target = path.join(DOWNLOADS, path.basename(REPOSITORY), name)
  return download(`${REPOSITORY}/resolve/${REVISION}/${name}`, target, FILES[name])
}

/** For each English word, the share of the common entries' senses that have it. */
async function glossWordShares(jmdict: string): Promise<Map<string, number>> {
  const counts = new Map<string, number>()
  let senses = 0
  await readJmdict(jmdict, (word) => {
    if (!word.common) return
    for (const { gloss } of word.senses) {
      senses++
      for (const each of new Set(wordsOfGloss(gloss.join(" ")))) {
        counts.set(each, (counts.get(each) ?? 0) + 1)
      }
    }
  })
  return new Map([...counts].map(([word, count]) => [word, count / senses]))
}

/** Each word is encoded as a sentence of its own, with the mean over its tokens. */
async function encode(words: string[], tokenIds: Map<string, number>): Promise<number[][]> {
  const model = await fetchFile("onnx/model.onnx")
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 })
  const encoded: number[][] = []
  for (const batch of chunk(words, BATCH)) {
    const tokens = batch.flatMap((word) => ["[CLS]", word, "[SEP]"])
    const length = tokens.length / batch.length
    const input = (value: (token: string) => number) =>
      new Tensor("int64", tokens.map(value), [batch.length, length])
    const { last_hidden_state: states } = await session.run({
      input_ids: input((token) => tokenIds.get(token) ?? 0),
      attention_mask: input(() => 1),
      token_type_ids: input(() => 0),
    })
    const width = states.dims[2]
    const vectors = batch.map(() => new Array<number>(width).fill(0))
    ;(states.data as Float32Array).forEach((value, at) => {
      vectors[Math.floor(at / width / length)][at % width] += value
    })
    encoded.push(...vectors.map(normalise))
  }
  return encoded
}

/** The vectors along their principal components, which are found by power iteration. */
function reduced(vectors: number[][]): number[][] {
  const columns = range(vectors[0].length).map((at) => {
    const column = Array.from(vectors, (vector) => vector[at])
    const mean = column.reduce((sum, value) => sum + value) / column.length
    return column.map((value) => value - mean)
  })
  const covariance = columns.map((one) => Array.from(columns, (other) => dot(one, other)))
  const components: number[][] = []
  while (components.length < DIMENSIONS) {
    let component = covariance[components.length]
    for (let step = 0; step < POWER_ITERATIONS; step++) {
      let next: number[] = Array.from(covariance, (row) => dot(row, component))
      for (const earlier of components) {
        const share = dot(next, earlier)
        next = next.map((value, at) => value - share * earlier[at])
      }
      component = normalise(next)
    }
    components.push(component)
  }
  return vectors.map((_, row) => {
    const centred = Array.from(columns, (column) => column[row])
    return normalise(Array.from(components, (component) => dot(component, centred)))
  })
}

/** Small static vectors for the words of JMdict's glosses, distilled from a sentence encoder. */
export async function distilGlossVectors(jmdict: string): Promise<GlossVectors> {
  const vocabulary = (await readFile(await fetchFile("vocab.txt"), "utf8")).split("\n")
  const tokenIds = new Map(vocabulary.map((token, id) => [token, id]))
  const shares = [...(await glossWordShares(jmdict))]
    .filter(([word]) => tokenIds.has(word))
    .sort(([one], [other]) => hashOf(one) - hashOf(other))
  const words = shares.map(([word]) => word)
  const values = reduced(await encode(words, tokenIds)).flatMap((vector, at) => {
    const weight = VECTORS.halfWeightShare / (VECTORS.halfWeightShare + shares[at][1])
    return Array.from(vector, (value) => Math.round(value * weight * LARGEST_VALUE))
  })
  return { hashes: Int32Array.from(words, hashOf), values: Int8Array.from(values) }
}
