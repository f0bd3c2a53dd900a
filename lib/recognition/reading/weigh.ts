import { type LanguageModel, ORDER } from "./language-model"
import { BLANK, type Candidates, UPRIGHT_PAIR } from "./line-model"
import { contextFactor, extendContext, type Found } from "./search"
import { MOST_RUNNERS_UP } from "./tuning"

export type Verdict = { confidence: number; runnersUp: string[] }

/** The candidates at the step where the character was clearest. */
export function candidatesFor(
  { text, firstStep, lastStep }: Found,
  steps: Candidates[],
): Candidates {
  return steps
    .slice(firstStep, lastStep + 1)
    .reduce((best, each) => ((each.get(text) ?? 0) > (best.get(text) ?? 0) ? each : best))
}

/** How one character of a line compares with its rivals, given the picture and the text on both sides. */
export function weigh(
  texts: string[],
  index: number,
  candidates: Candidates,
  language: LanguageModel,
): Verdict {
  const before = texts.slice(Math.max(0, index + 1 - ORDER), index).reduce(extendContext, "")
  const after = texts.slice(index + 1, index + ORDER)
  const fitOf = (text: string) => {
    let context = before
    let fit = 1
    for (const each of text === BLANK ? after : [text, ...after]) {
      fit *= contextFactor(language, context, each)
      context = extendContext(context, each)
    }
    return fit
  }
  const scored = [...candidates]
    .map(([text, chance]) => ({ text, score: chance * fitOf(text) }))
    .sort((a, b) => b.score - a.score)
  const total = scored.reduce((sum, { score }) => sum + score, 0)
  const own = scored.find(({ text }) => text === texts[index])?.score ?? 0
  const runnersUp = scored
    .map(({ text }) => text)
    .filter((text) => ![texts[index], BLANK, " ", UPRIGHT_PAIR].includes(text))
  return { confidence: own / total, runnersUp: runnersUp.slice(0, MOST_RUNNERS_UP) }
}
