import { surroundingsOf } from "@/lib/lookup/lattice/context"
import { featuresOf, TEXT_EDGE } from "@/lib/lookup/lattice/features"
import { buildLattice, contendersIn } from "@/lib/lookup/lattice/lattice"
import { maxMarginalGapsOf } from "@/lib/lookup/lattice/max-marginals"
import { mix } from "@/lib/lookup/lattice/weights"
import type { Exercise } from "./exercise"
import type { FeatureIndex } from "./feature-index"
import type { Memory } from "./vocabulary"

export const LINK_FEATURES = TEXT_EDGE.head.length

/**
 * A lattice in typed arrays, since all of them stay in memory. Its first and last nodes are the
 * text's two ends, and its links are in the order of the nodes that they lead to.
 */
export type Example = {
  priors: Float32Array
  isRight: Uint8Array
  /** Node n has the features from `featureStarts[n]` up to `featureStarts[n + 1]`. */
  featureStarts: Int32Array
  nodeFeatures: Int32Array
  linkFrom: Uint16Array
  linkTo: Uint16Array
  linkFeatures: Int32Array
}

export function toExample(exercise: Exercise, memory: Memory, index: FeatureIndex): Example {
  const { text, matches, faultsOf } = exercise
  const { length } = text.key
  const candidates = contendersIn(buildLattice(text, matches, memory.seenLevel))
  const merits = faultsOf(candidates).map((fault) => -fault)
  const isRight = maxMarginalGapsOf(candidates, merits, length).map((gap) => gap === 0)
  const around = surroundingsOf(text)
  const edge = { ...TEXT_EDGE, own: [] }
  const inner = candidates.map((candidate) => {
    const { general, lexical, head, tail } = featuresOf(around, candidate)
    const forgotten = candidate.match && memory.isForgotten(candidate.match.form.wordId)
    const own = forgotten ? general : general.concat(lexical)
    return { head, tail, own, start: candidate.start, end: candidate.end }
  })
  const nodes = [
    { ...edge, start: -1, end: 0 },
    ...inner,
    { ...edge, start: length, end: length + 1 },
  ]

  const endingAt = Array.from({ length: length + 2 }, (): number[] => [])
  const featureStarts = [0]
  const [nodeFeatures, linkFrom, linkTo, linkFeatures]: number[][] = [[], [], [], []]
  nodes.forEach(({ start, end, head, own }, to) => {
    for (const feature of own) nodeFeatures.push(index.numberOf(feature))
    featureStarts.push(nodeFeatures.length)
    for (const from of endingAt[start] ?? []) {
      linkFrom.push(from)
      linkTo.push(to)
      for (let at = 0; at < LINK_FEATURES; at++) {
        linkFeatures.push(index.numberOf(mix(head[at], nodes[from].tail[at])))
      }
    }
    endingAt[end].push(to)
  })
  return {
    priors: Float32Array.from([0, ...candidates.map(({ prior }) => prior), 0]),
    isRight: Uint8Array.from([1, ...isRight.map(Number), 1]),
    featureStarts: new Int32Array(featureStarts),
    nodeFeatures: new Int32Array(nodeFeatures),
    linkFrom: new Uint16Array(linkFrom),
    linkTo: new Uint16Array(linkTo),
    linkFeatures: new Int32Array(linkFeatures),
  }
}
