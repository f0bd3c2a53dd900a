import { maxBy } from "es-toolkit/array"
import { once } from "es-toolkit/function"
import { mapYielding } from "@/lib/async/time-slices"
import { isObscure } from "@/lib/dictionary/stored-word"
import type { Sense } from "@/lib/dictionary/types"
import type { WordMatch, WordRow } from "@/lib/lookup/core/types"
import { weightOf } from "@/lib/lookup/lattice/weights"
import { type Context, contextsOf } from "./context"
import { glossFeature, senseFeature, senseFeaturesOf } from "./features"
import { profileOf } from "./glosses"
import type { SenseModel } from "./model"
import { SENSES } from "./tuning"

function likeliestFirst(
  { slots, vectors }: SenseModel,
  word: WordMatch,
  context: Context,
): Sense[] {
  const addFeatures = senseFeaturesOf(vectors, word, context)
  const scored = word.entry.senses.map((sense, rank) => {
    if (isObscure(sense) && weightOf(slots, senseFeature(word, profileOf(vectors, sense))) <= 0) {
      return { sense, score: -Number.MAX_VALUE }
    }
    let score = 0
    addFeatures(sense, rank, (feature, value) => {
      score += weightOf(slots, feature) * value
    })
    return { sense, score }
  })
  return scored.sort((a, b) => b.score - a.score).map(({ sense }) => sense)
}

/** The row has room for one gloss, and JMdict's first is not always the plainest. */
function usualGlossFirst({ slots }: SenseModel, id: number, sense: Sense): Sense {
  const usual = maxBy(sense.gloss, (gloss) => weightOf(slots, glossFeature(id, sense, gloss)))
  if (!usual || usual === sense.gloss[0]) return sense
  return { ...sense, gloss: [usual, ...sense.gloss.filter((gloss) => gloss !== usual)] }
}

/**
 * Puts each word's senses in the order of their likelihood here. A vulgar or archaic sense stays
 * last unless the training texts have it. Particles and endings keep the dictionary's order.
 */
export function orderSenses(model: SenseModel, given: string, rows: WordRow[]): Promise<WordRow[]> {
  const contextAt = contextsOf(model.vectors, given, rows)
  return mapYielding(rows, (row, at) => {
    if (row.grammatical) return row
    const context = once(() => contextAt(at))
    const inOrder = (word: WordMatch): WordMatch => {
      if (word.grammatical) return word
      const { entry } = word
      const [first, ...others] =
        entry.senses.length > 1 ? likeliestFirst(model, word, context()) : entry.senses
      const senses = [usualGlossFirst(model, entry.id, first), ...others]
      return { ...word, entry: { ...entry, senses } }
    }
    const alternatives = row.alternatives.map((other, rank) =>
      rank < SENSES.alternativesOrdered ? inOrder(other) : other,
    )
    return { ...row, entry: inOrder(row).entry, alternatives }
  })
}
