import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { UNKNOWN } from "@/lib/lookup/candidates/unknown-words"
import { CUT_ENDING_BONUS, DOUBT } from "@/lib/lookup/core/tuning"
import { textContextOf } from "./context"
import { candidateFeaturesOf } from "./features"
import { bestPath, graphOf, type LinkGraph, marginalsOf } from "./graph"
import { type Bonuses, buildLattice, type Candidate, type Lattice, type SeenLevel } from "./lattice"
import { prune } from "./prune"
import { type CandidateFeatures, EDGE_FEATURES } from "./templates"
import { seenFeature, weightOf, weightOfAll, weightOfPairs } from "./weights"

/** A candidate with its marginal probability, which is 0 if it was pruned. */
export type Rival = { candidate: Candidate; probability: number }

/** One piece of the best path, and everything that starts where it does. */
export type PathStep = { chosen: Candidate; rivals: Rival[] }

/** What decoding and training both work on. `priors` and `features` go by the graph's nodes. */
export function featuredGraphOf(text: SearchText, lattice: Lattice) {
  const { contenders, topics } = prune(lattice)
  const around = textContextOf(text, topics)
  return {
    contenders,
    graph: graphOf(contenders, lattice.length),
    priors: [0, ...contenders.map(({ prior }) => prior), 0],
    features: [
      EDGE_FEATURES,
      ...contenders.map((each) => candidateFeaturesOf(around, each)),
      EDGE_FEATURES,
    ],
  }
}

/** Each link's score includes that of the node which it leads to. */
function linkScoresOf(
  graph: LinkGraph,
  priors: number[],
  features: CandidateFeatures[],
  weights: Int32Array,
) {
  const scores = new Float64Array(graph.linkFrom.length)
  features.forEach(({ general, lexical, head }, node) => {
    const own = priors[node] + weightOfAll(weights, general) + weightOfAll(weights, lexical)
    for (let link = graph.firstLink[node]; link < graph.firstLink[node + 1]; link++) {
      scores[link] = own + weightOfPairs(weights, head, features[graph.linkFrom[link]].tail)
    }
  })
  return scores
}

/** Reads the whole text as the chain of words and unknown characters that scores highest. */
export function chooseWords(
  text: SearchText,
  matches: Match[],
  weights: Int32Array,
  bonuses?: Bonuses,
): PathStep[] {
  const seenLevel: SeenLevel = (wordId, inKanji) => weightOf(weights, seenFeature(wordId, inKanji))
  const lattice = buildLattice(text, matches, seenLevel, bonuses)
  const { contenders, graph, priors, features } = featuredGraphOf(text, lattice)
  contenders.forEach((candidate, at) => {
    if (!candidate.match && candidate.kind === UNKNOWN.cutEnding) priors[at + 1] += CUT_ENDING_BONUS
  })
  const scores = linkScoresOf(graph, priors, features, weights)
  const { nodes } = marginalsOf(
    graph,
    scores.map((score) => score / DOUBT.temperature),
  )
  const probabilities = new Map(contenders.map((candidate, at) => [candidate, nodes[at + 1]]))
  return bestPath(graph, scores).map((node) => {
    const chosen = contenders[node - 1]
    const rivals = lattice[chosen.start].map((candidate) => ({
      candidate,
      probability: probabilities.get(candidate) ?? 0,
    }))
    return { chosen, rivals }
  })
}
