import type { LinkGraph } from "@/lib/lookup/lattice/graph"
import { buildLattice } from "@/lib/lookup/lattice/lattice"
import { maxMarginalGapsOf } from "@/lib/lookup/lattice/prune"
import { EDGE_FEATURES } from "@/lib/lookup/lattice/templates"
import { featuredGraphOf } from "@/lib/lookup/lattice/viterbi"
import { mix } from "@/lib/lookup/lattice/weights"
import type { LabelledText } from "./labelled-text"
import type { Memory } from "./vocabulary"

export const LINK_FEATURES = EDGE_FEATURES.head.length
const SLOTS = 2 ** 24
const ROUNDING = 1e-3

/** Numbers the features in the order in which they are met. There are too many for a Map. */
export class FeatureIndex {
  readonly features = new Int32Array(SLOTS * 0.75)
  count = 0
  /** For each slot, a feature and its number plus one, side by side so that one read finds both. */
  private readonly slots = new Int32Array(2 * SLOTS)

  numberOf(feature: number): number {
    let at = feature & (SLOTS - 1)
    for (; this.slots[2 * at + 1] !== 0; at = (at + 1) & (SLOTS - 1)) {
      if (this.slots[2 * at] === feature) return this.slots[2 * at + 1] - 1
    }
    if (this.count === this.features.length) throw new Error("There are too many features.")
    this.features[this.count] = feature
    this.slots[2 * at] = feature
    this.slots[2 * at + 1] = ++this.count
    return this.count - 1
  }
}

/** A lattice in typed arrays, built once and kept in memory for every pass. */
export type LatticeExample = LinkGraph & {
  priors: Float32Array
  isRight: Uint8Array
  /** Node n has the features from `firstFeature[n]` up to `firstFeature[n + 1]`. */
  firstFeature: Int32Array
  nodeFeatures: Int32Array
  linkFeatures: Int32Array
}

export function toExample(
  labelled: LabelledText,
  memory: Memory,
  index: FeatureIndex,
): LatticeExample {
  const { text, matches, lossesOf } = labelled
  const lattice = buildLattice(text, matches, memory.seenLevel)
  const { contenders, graph, priors, features } = featuredGraphOf(text, lattice)
  const gains = lossesOf(contenders).map((loss) => -loss)
  const isRight = maxMarginalGapsOf(contenders, gains, lattice.length).map((gap) => gap < ROUNDING)

  const firstFeature = [0]
  const nodeFeatures: number[] = []
  const linkFeatures = new Int32Array(graph.linkFrom.length * LINK_FEATURES)
  features.forEach(({ general, lexical, head }, node) => {
    const form = contenders[node - 1]?.match?.form
    for (const feature of general) nodeFeatures.push(index.numberOf(feature))
    if (!form || !memory.isForgotten(form)) {
      for (const feature of lexical) nodeFeatures.push(index.numberOf(feature))
    }
    firstFeature.push(nodeFeatures.length)
    for (let link = graph.firstLink[node]; link < graph.firstLink[node + 1]; link++) {
      const { tail } = features[graph.linkFrom[link]]
      for (let at = 0; at < LINK_FEATURES; at++) {
        linkFeatures[link * LINK_FEATURES + at] = index.numberOf(mix(head[at], tail[at]))
      }
    }
  })
  return {
    firstLink: new Int32Array(graph.firstLink),
    linkFrom: new Int32Array(graph.linkFrom),
    priors: new Float32Array(priors),
    isRight: new Uint8Array([1, ...isRight.map(Number), 1]),
    firstFeature: new Int32Array(firstFeature),
    nodeFeatures: new Int32Array(nodeFeatures),
    linkFeatures,
  }
}
