import { maxBy } from "es-toolkit/array"
import { type LanguageModel, NGRAM_ORDER, symbolOf, WORD_EDGE } from "./language-model"
import { BLANK, type Posteriors, TATE_CHU_YOKO } from "./line-model"
import { BEAM_SEARCH } from "./tuning"

/** A character, and the steps in which the recogniser saw it. */
export type Emission = { text: string; firstStep: number; lastStep: number }

type Backpointer = Emission & { before?: Backpointer }

/** One way to read the steps so far. Its probability is split by what its last step was. */
type Hypothesis = {
  text: string
  context: string
  last?: Backpointer
  afterBlank: number
  afterCharacter: number
}

const probabilityOf = (hypothesis: Hypothesis) => hypothesis.afterBlank + hypothesis.afterCharacter

/** What context multiplies a character's probability by. Bounded, so that clear print always wins. */
export function contextFactor(language: LanguageModel, context: string, text: string): number {
  if (text === " " || text === TATE_CHU_YOKO) return 1
  const cost = Math.min(language(context, symbolOf(text)), BEAM_SEARCH.highestCost)
  return Math.exp(BEAM_SEARCH.contextWeight * (BEAM_SEARCH.usualCost - cost))
}

export function extendContext(context: string, text: string): string {
  if (text === " ") return WORD_EDGE
  return (context + symbolOf(text === TATE_CHU_YOKO ? "0" : text)).slice(1 - NGRAM_ORDER)
}

/** Lines mostly end where a word does, which tells 串かつ from 串かっ. */
export function endFactor(language: LanguageModel, context: string): number {
  // Alone, a kanji is looked up whether or not it is a word.
  if (context.length < 2) return 1
  const cost = Math.min(language(context, WORD_EDGE), BEAM_SEARCH.highestEndCost)
  return Math.exp(-BEAM_SEARCH.contextWeight * cost)
}

/** The likeliest text for the steps, given picture and context: a CTC prefix beam search. */
export function beamSearch(steps: Posteriors[], language: LanguageModel): Emission[] {
  let beam: Hypothesis[] = [{ text: "", context: "", afterBlank: 1, afterCharacter: 0 }]
  steps.forEach((posteriors, step) => {
    beam = likeliest(advance(beam, posteriors, step, language))
  })
  const emissions: Emission[] = []
  const best = maxBy(beam, (each) => probabilityOf(each) * endFactor(language, each.context))
  for (let last = best?.last; last; last = last.before) {
    emissions.push({ text: last.text, firstStep: last.firstStep, lastStep: last.lastStep })
  }
  return emissions.reverse()
}

function advance(
  beam: Hypothesis[],
  posteriors: Posteriors,
  step: number,
  language: LanguageModel,
) {
  const next = new Map<string, Hypothesis>()
  const offer = (hypothesis: Hypothesis) => {
    const same = next.get(hypothesis.text)
    if (!same) return next.set(hypothesis.text, hypothesis)
    // Of two ways to the same text, the likelier says where its characters stand.
    if (probabilityOf(hypothesis) > probabilityOf(same)) same.last = hypothesis.last
    same.afterBlank += hypothesis.afterBlank
    same.afterCharacter += hypothesis.afterCharacter
  }
  posteriors.forEach((probability, text) => {
    if (probability < (text === BLANK ? BEAM_SEARCH.leastBlank : BEAM_SEARCH.leastProbability))
      return
    for (const hypothesis of beam) {
      const { last, context } = hypothesis
      if (text === BLANK) {
        const afterBlank = probabilityOf(hypothesis) * probability
        offer({ text: hypothesis.text, context, last, afterBlank, afterCharacter: 0 })
        continue
      }
      const repeats = last?.text === text
      if (repeats) {
        const afterCharacter = hypothesis.afterCharacter * probability
        offer({ ...hypothesis, last: { ...last, lastStep: step }, afterBlank: 0, afterCharacter })
      }
      const before = repeats ? hypothesis.afterBlank : probabilityOf(hypothesis)
      if (before === 0) continue
      offer({
        text: hypothesis.text + text,
        context: extendContext(context, text),
        last: { text, firstStep: step, lastStep: step, before: last },
        afterBlank: 0,
        afterCharacter: before * probability * contextFactor(language, context, text),
      })
    }
  })
  return next.size > 0 ? [...next.values()] : beam
}

/** Rescaled so that the best has the probability 1, which keeps a long line from underflowing. */
function likeliest(beam: Hypothesis[]): Hypothesis[] {
  const kept = beam.sort((a, b) => probabilityOf(b) - probabilityOf(a)).slice(0, BEAM_SEARCH.beams)
  const best = probabilityOf(kept[0]) || 1
  for (const hypothesis of kept) {
    hypothesis.afterBlank /= best
    hypothesis.afterCharacter /= best
  }
  return kept.filter(
    (hypothesis, rank) => rank === 0 || probabilityOf(hypothesis) > Math.exp(-BEAM_SEARCH.margin),
  )
}
