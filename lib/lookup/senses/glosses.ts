import type { Sense } from "@/lib/dictionary/types"
import { hashOf } from "@/lib/lookup/lattice/weights"
import { addWordVector, type GlossVectors, zeroVector } from "./model"
import { SENSES } from "./tuning"

/** What a sense's English says, in a form that can be compared with another's. */
export type GlossProfile = {
  /** Stands for the sense whatever its number, which changes between editions. */
  key: number
  /** Its words, less the commonest and with their endings cut, as hashes. */
  stems: number[]
  /** Of unit length, or zero if none of its words has a vector. */
  vector: number[]
}

const STOP_WORDS = new Set(
  "to of the an and or in on at by for with from as be is it its that one etc esp usu someone something oneself up out not no".split(
    " ",
  ),
)
const BRACKETS = / ?\([^)]*\)+/g

export const withoutBrackets = (gloss: string) => gloss.replace(BRACKETS, "")

export function wordsOfGloss(gloss: string): string[] {
  return (gloss.toLowerCase().match(/[a-z]{2,}/g) ?? []).filter((word) => !STOP_WORDS.has(word))
}

export function normalise(vector: number[]): number[] {
  const length = Math.sqrt(dot(vector, vector)) || 1
  for (let at = 0; at < vector.length; at++) vector[at] /= length
  return vector
}

export function dot(one: number[], other: number[]): number {
  let sum = 0
  for (let at = 0; at < one.length; at++) sum += one[at] * other[at]
  return sum
}

const profiles = new Map<string, GlossProfile>()

/** Remembered, since Live looks the same words up twice a second. */
export function profileOf(vectors: GlossVectors, { gloss }: Sense): GlossProfile {
  const english = gloss.join(" ")
  const known = profiles.get(english)
  if (known) return known

  const words = Array.from(new Set(wordsOfGloss(english)))
  const vector = zeroVector()
  for (const word of words) addWordVector(vectors, word, vector)
  const profile = {
    key: hashOf(withoutBrackets(gloss.slice(0, 2).join())),
    stems: words.map((word) => hashOf(word.slice(0, SENSES.stemLength))),
    vector: normalise(vector),
  }
  if (profiles.size >= SENSES.profilesKept) profiles.clear()
  profiles.set(english, profile)
  return profile
}
