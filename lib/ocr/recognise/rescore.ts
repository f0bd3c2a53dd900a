import { sumBy } from "es-toolkit/math"
import { contextFactor, type Emission, extendContext } from "./beam-search"
import { type LanguageModel, NGRAM_ORDER } from "./language-model"
import { BLANK, type Posteriors, TATE_CHU_YOKO, VOICING_MARKS } from "./line-model"
import { BEAM_SEARCH, MOST_RUNNERS_UP } from "./tuning"

/** What the picture allows at one place, and the text that was chosen there. */
type Choice = { text: string; posteriors: Posteriors }
type Verdict = { confidence: number; runnersUp: string[] }
type Rival = { text: string; share: number }

const NOT_GLYPHS = [BLANK, " ", TATE_CHU_YOKO, ...VOICING_MARKS]

/** The candidates at the step where the character was clearest. */
export function posteriorsFor(
  { text, firstStep, lastStep }: Emission,
  steps: Posteriors[],
): Posteriors {
  return steps
    .slice(firstStep, lastStep + 1)
    .reduce((best, each) => ((each.get(text) ?? 0) > (best.get(text) ?? 0) ? each : best))
}

/** How one character of a line compares with its rivals, given the picture and the text on both sides. */
export function scoreCharacter(
  texts: string[],
  index: number,
  posteriors: Posteriors,
  language: LanguageModel,
): Verdict {
  return verdictOn(texts[index], rivalsAt(texts, index, posteriors, language))
}

/** The character at `index` of the texts, with whichever of its candidates fits best there. */
export function rescored<Character extends Choice>(
  character: Character,
  texts: string[],
  index: number,
  language: LanguageModel,
): Character {
  const { text, posteriors } = character
  if (!isGlyph(text)) return character
  const rivals = rivalsAt(texts, index, posteriors, language)
  const best = rivals.find(
    (rival) =>
      isGlyph(rival.text) && (posteriors.get(rival.text) ?? 0) >= BEAM_SEARCH.leastProbability,
  )
  return best ? { ...character, text: best.text, ...verdictOn(best.text, rivals) } : character
}

function isGlyph(text: string): boolean {
  return !NOT_GLYPHS.includes(text)
}

/** Likeliest first. */
function rivalsAt(texts: string[], index: number, posteriors: Posteriors, language: LanguageModel) {
  const before = texts.slice(Math.max(0, index + 1 - NGRAM_ORDER), index).reduce(extendContext, "")
  const after = texts.slice(index + 1, index + NGRAM_ORDER)
  const fitOf = (text: string) => {
    let context = before
    let fit = 1
    for (const each of text === BLANK ? after : [text, ...after]) {
      fit *= contextFactor(language, context, each)
      context = extendContext(context, each)
    }
    return fit
  }
  const scored = [...posteriors].map(([text, probability]) => ({
    text,
    score: probability * fitOf(text),
  }))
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
