import type { SearchText } from "@/lib/dictionary/search-text"
import { phrasePenalty, suffixBonus } from "./corrections"
import { featuresOf, TEXT_EDGE } from "./features"
import { buildLattice, type Candidate, type SeenLevel } from "./lattice"
import type { Match } from "./search"
import { surroundingsOf } from "./surroundings"
import { mix, seenFeature, weightOf } from "./weights"

/** A candidate, with the score of the best path from the text's start through it. */
export type Scored = { candidate: Candidate; score: number }

/** One piece of the best path, and everything that starts where it does. */
export type Choice = { chosen: Candidate; rivals: Scored[] }

type Path = { score: number; tail: number[]; last?: Candidate; previous?: Path }

function sumOf(weights: Int32Array, features: number[]): number {
  let sum = 0
  for (let at = 0; at < features.length; at++) sum += weightOf(weights, features[at])
  return sum
}

function bestLeadingTo(head: number[], paths: Path[], weights: Int32Array, next?: Candidate) {
  let previous = paths[0]
  let best = Number.NEGATIVE_INFINITY
  for (const path of paths) {
    let score = path.score + suffixBonus(path.last, next)
    for (let at = 0; at < head.length; at++)
      score += weightOf(weights, mix(head[at], path.tail[at]))
    if (score > best) [best, previous] = [score, path]
  }
  return { previous, score: best }
}

/** Reads the whole text as the chain of words and unknown characters that scores highest. */
export function chooseWords(text: SearchText, matches: Match[], weights: Int32Array): Choice[] {
  const seenLevel: SeenLevel = (wordId, inKanji) => weightOf(weights, seenFeature(wordId, inKanji))
  const lattice = buildLattice(text, matches, seenLevel)
  const around = surroundingsOf(text)
  const pathsTo: Path[][] = [[{ score: 0, tail: TEXT_EDGE.tail }], ...lattice.map(() => [])]

  const scored = lattice.map((candidates, at) =>
    candidates.map((candidate) => {
      const { general, lexical, head, tail } = featuresOf(around, candidate)
      const { previous, score: before } = bestLeadingTo(head, pathsTo[at], weights, candidate)
      const trained = sumOf(weights, general) + sumOf(weights, lexical)
      const score = before + candidate.prior + trained + phrasePenalty(candidate)
      pathsTo[candidate.end].push({ score, tail, last: candidate, previous })
      return { candidate, score }
    }),
  )

  const choices: Choice[] = []
  let path: Path | undefined = bestLeadingTo(
    TEXT_EDGE.head,
    pathsTo[lattice.length],
    weights,
  ).previous
  for (; path?.last; path = path.previous) {
    choices.push({ chosen: path.last, rivals: scored[path.last.start] })
  }
  return choices.reverse()
}
