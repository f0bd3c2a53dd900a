import { mapYielding } from "@/lib/async/time-slices"
import { isObscure } from "@/lib/dictionary/stored-word"
import type { WordMatch, WordRow } from "@/lib/lookup/core/types"
import { weightOf } from "@/lib/lookup/lattice/weights"
import { type Context, contextsOf } from "./context"
import { senseFeature, senseFeaturesOf } from "./features"
import { profileOf } from "./glosses"
import type { SenseModel } from "./model"

function inOrder<Word extends WordMatch>(
  { slots, vectors }: SenseModel,
  word: Word,
  context: Context,
): Word {
  const { entry } = word
  if (word.grammatical || entry.senses.length < 2) return word

  const addFeatures = senseFeaturesOf(vectors, word, context)
  const scored = entry.senses.map((sense, rank) => {
    const isAttested = () => weightOf(slots, senseFeature(word, profileOf(vectors, sense))) > 0
    if (isObscure(sense) && !isAttested()) return { sense, score: -Number.MAX_VALUE }
    let score = 0
    addFeatures(sense, rank, (feature, value) => {
      score += weightOf(slots, feature) * value
    })
    return { sense, score }
  })
  const senses = scored.sort((a, b) => b.score - a.score).map(({ sense }) => sense)
  return { ...word, entry: { ...entry, senses } }
}

/**
 * Puts each word's senses in the order of their likelihood here. A vulgar or archaic sense stays
 * last unless the training texts have it. Particles and endings keep the dictionary's order.
 */
export function orderSenses(model: SenseModel, given: string, rows: WordRow[]): Promise<WordRow[]> {
  const contextAt = contextsOf(model.vectors, given, rows)
  return mapYielding(rows, (row, at) => {
    const context = contextAt(at)
    const alternatives = row.alternatives.map((other) => inOrder(model, other, context))
    return inOrder(model, { ...row, alternatives }, context)
  })
}
