import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/search"
import { surroundingsOf } from "./context"
import { featuresOf, TEXT_EDGE } from "./features"
import { buildLattice, type Candidate, contendersIn, type SeenLevel } from "./lattice"
import { mix, seenFeature, weightOf } from "./weights"

/** A candidate, with the score of the best path from the text's start through it, if it was weighed. */
type Scored = { candidate: Candidate; score: number }

/** One piece of the best path, and everything that starts where it does. */
export type Choice = { chosen: Candidate; rivals: Scored[] }

type Path = { score: number; tail: number[]; last?: Candidate; previous?: Path }

function sumOf(weights: Int32Array, features: number[]): number {
  let sum = 0
  for (let at = 0; at < features.length; at++) sum += weightOf(weights, features[at])
  return sum
}

function bestLeadingTo(head: number[], paths: Path[], weights: Int32Array) {
  let previous = paths[0]
  let best = Number.NEGATIVE_INFINITY
  for (const path of paths) {
    let { score } = path
    for (let at = 0; at < head.length; at++) {
      score += weightOf(weights, mix(head[at], path.tail[at]))
    }
    if (score > best) {
      best = score
      previous = path
    }
  }
  return { previous, score: best }
}

/** Reads the whole text as the chain of words and unknown characters that scores highest. */
export function chooseWords(text: SearchText, matches: Match[], weights: Int32Array): Choice[] {
  const seenLevel: SeenLevel = (wordId, inKanji) => weightOf(weights, seenFeature(wordId, inKanji))
  const lattice = buildLattice(text, matches, seenLevel)
  const around = surroundingsOf(text)
  const pathsTo: Path[][] = [[{ score: 0, tail: TEXT_EDGE.tail }], ...lattice.map(() => [])]

  const scores = new Map<Candidate, number>()
  for (const candidate of contendersIn(lattice)) {
    const { general, lexical, head, tail } = featuresOf(around, candidate)
    const { previous, score: before } = bestLeadingTo(head, pathsTo[candidate.start], weights)
    const score = before + candidate.prior + sumOf(weights, general) + sumOf(weights, lexical)
    pathsTo[candidate.end].push({ score, tail, last: candidate, previous })
    scores.set(candidate, score)
  }

  const choices: Choice[] = []
  const whole = bestLeadingTo(TEXT_EDGE.head, pathsTo[lattice.length], weights).previous
  for (let path: Path | undefined = whole; path?.last; path = path.previous) {
    const rivals = lattice[path.last.start].map((candidate) => ({
      candidate,
      score: scores.get(candidate) ?? Number.NEGATIVE_INFINITY,
    }))
    choices.push({ chosen: path.last, rivals })
  }
  return choices.reverse()
}
