import { sumBy } from "es-toolkit/math"
import { contextFactor, extendContext, type Found } from "./beam-search"
import { type LanguageModel, ORDER } from "./language-model"
import { BLANK, type Candidates, UPRIGHT_PAIR, VOICING_MARKS } from "./line-model"
import { MOST_RUNNERS_UP, SEARCH } from "./tuning"

/** What the picture allows at one place, and the text that was chosen there. */
type Choice = { text: string; seen: Candidates }
type Verdict = { confidence: number; runnersUp: string[] }
type Rival = { text: string; share: number }

const NOT_GLYPHS = [BLANK, " ", UPRIGHT_PAIR, ...VOICING_MARKS]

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
  seen: Candidates,
  language: LanguageModel,
): Verdict {
  return verdictOn(texts[index], rivalsAt(texts, index, seen, language))
}

/** The character at `index` of the texts, with whichever of its candidates fits best there. */
export function reconsidered<Character extends Choice>(
  character: Character,
  texts: string[],
  index: number,
  language: LanguageModel,
): Character {
  const { text, seen } = character
  if (!isGlyph(text)) return character
  const rivals = rivalsAt(texts, index, seen, language)
  const best = rivals.find(
    (rival) => isGlyph(rival.text) && (seen.get(rival.text) ?? 0) >= SEARCH.leastChance,
  )
  return best ? { ...character, text: best.text, ...verdictOn(best.text, rivals) } : character
}

function isGlyph(text: string): boolean {
  return !NOT_GLYPHS.includes(text)
}

/** Likeliest first. */
function rivalsAt(texts: string[], index: number, seen: Candidates, language: LanguageModel) {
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
  const scored = [...seen].map(([text, chance]) => ({ text, score: chance * fitOf(text) }))
  const total = sumBy(scored, ({ score }) => score)
  return scored
    .map(({ text, score }): Rival => ({ text, share: score / total }))
    .sort((a, b) => b.share - a.share)
}

function verdictOn(chosen: string, rivals: Rival[]): Verdict {
  const others = rivals.map(({ text }) => text).filter((text) => text !== chosen && isGlyph(text))
  return {
    confidence: rivals.find(({ text }) => text === chosen)?.share ?? 0,
    runnersUp: others.slice(0, MOST_RUNNERS_UP),
  }
}
