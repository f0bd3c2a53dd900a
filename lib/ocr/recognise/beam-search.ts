import { type LanguageModel, ORDER, symbolOf } from "./language-model"
import { BLANK, type Candidates, UPRIGHT_PAIR } from "./line-model"
import { SEARCH } from "./tuning"

/** A character, and the steps in which the recogniser saw it. */
export type Found = { text: string; firstStep: number; lastStep: number }

type Trail = Found & { before?: Trail }

/** One way to read the steps so far. Its chance is split by what its last step was. */
type Reading = {
  text: string
  context: string
  trail?: Trail
  afterBlank: number
  afterCharacter: number
}

const chanceOf = (reading: Reading) => reading.afterBlank + reading.afterCharacter

/** What context multiplies a character's chance by. Bounded, so that clear print always wins. */
export function contextFactor(language: LanguageModel, context: string, text: string): number {
  if (text === " " || text === UPRIGHT_PAIR) return 1
  const cost = Math.min(language(context, symbolOf(text)), SEARCH.highestCost)
  return Math.exp(SEARCH.contextWeight * (SEARCH.usualCost - cost))
}

export function extendContext(context: string, text: string): string {
  return text === " "
    ? context
    : (context + symbolOf(text === UPRIGHT_PAIR ? "0" : text)).slice(1 - ORDER)
}

/** The likeliest text for the steps, given picture and context: a CTC prefix beam search. */
export function searchSteps(steps: Candidates[], language: LanguageModel): Found[] {
  let readings: Reading[] = [{ text: "", context: "", afterBlank: 1, afterCharacter: 0 }]
  steps.forEach((candidates, step) => {
    readings = likeliest(advance(readings, candidates, step, language))
  })
  const found: Found[] = []
  for (let trail = readings[0].trail; trail; trail = trail.before) {
    found.push({ text: trail.text, firstStep: trail.firstStep, lastStep: trail.lastStep })
  }
  return found.reverse()
}

function advance(
  readings: Reading[],
  candidates: Candidates,
  step: number,
  language: LanguageModel,
) {
  const next = new Map<string, Reading>()
  const offer = (reading: Reading) => {
    const same = next.get(reading.text)
    if (!same) return next.set(reading.text, reading)
    // Of two ways to the same text, the likelier says where its characters stand.
    if (chanceOf(reading) > chanceOf(same)) same.trail = reading.trail
    same.afterBlank += reading.afterBlank
    same.afterCharacter += reading.afterCharacter
  }
  candidates.forEach((chance, text) => {
    if (chance < (text === BLANK ? SEARCH.leastBlank : SEARCH.leastChance)) return
    for (const reading of readings) {
      const { trail, context } = reading
      if (text === BLANK) {
        offer({ ...reading, afterBlank: chanceOf(reading) * chance, afterCharacter: 0 })
        continue
      }
      const repeats = trail?.text === text
      if (repeats) {
        const afterCharacter = reading.afterCharacter * chance
        offer({ ...reading, trail: { ...trail, lastStep: step }, afterBlank: 0, afterCharacter })
      }
      const before = repeats ? reading.afterBlank : chanceOf(reading)
      offer({
        text: reading.text + text,
        context: extendContext(context, text),
        trail: { text, firstStep: step, lastStep: step, before: trail },
        afterBlank: 0,
        afterCharacter: before * chance * contextFactor(language, context, text),
      })
    }
  })
  return next.size > 0 ? [...next.values()] : readings
}

/** Rescaled so that the best has the chance 1, which keeps a long line from underflowing. */
function likeliest(readings: Reading[]): Reading[] {
  const kept = readings.sort((a, b) => chanceOf(b) - chanceOf(a)).slice(0, SEARCH.beams)
  const best = chanceOf(kept[0]) || 1
  for (const reading of kept) {
    reading.afterBlank /= best
    reading.afterCharacter /= best
  }
  return kept.filter((reading, rank) => rank === 0 || chanceOf(reading) > Math.exp(-SEARCH.margin))
}
