import { distance } from "fastest-levenshtein"
import { clamp } from "@/lib/numbers"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"

export type Outcome = { confidence: number; right: boolean }

const SUREST = 1 - 1e-6
const DESCENT = { steps: 3000, rate: 0.5 }

/** A character is right if the text would be further from the truth with another in its place. */
export function rightness(characters: ReadCharacter[], truth: string): Outcome[] {
  const texts = characters.map(({ text }) => text)
  const errors = distance(texts.join(""), truth)
  return characters.map(({ confidence }, index) => {
    const spoilt = texts.map((text, at) => (at === index ? "\0" : text)).join("")
    return { confidence, right: distance(spoilt, truth) > errors }
  })
}

/** The slope and offset that would make the confidences' log odds true. For calibrated ones, 1 and 0. */
export function fitPlatt(outcomes: Outcome[]): { slope: number; offset: number } {
  const points = outcomes.map(({ confidence, right }) => {
    const bounded = clamp(confidence, 1 - SUREST, SUREST)
    return { logOdds: Math.log(bounded / (1 - bounded)), right }
  })
  let [slope, offset] = [1, 0]
  for (let step = 0; step < DESCENT.steps; step++) {
    let [bySlope, byOffset] = [0, 0]
    for (const { logOdds, right } of points) {
      const miss = Number(right) - 1 / (1 + Math.exp(-slope * logOdds - offset))
      bySlope += miss * logOdds
      byOffset += miss
    }
    slope += (DESCENT.rate * bySlope) / points.length
    offset += (DESCENT.rate * byOffset) / points.length
  }
  return { slope, offset }
}
