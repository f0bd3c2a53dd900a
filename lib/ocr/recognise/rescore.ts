import { sum, sumBy } from "es-toolkit/math"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import { beamSearch, contextFactor, type Emission, endFactor, extendContext } from "./beam-search"
import { type LanguageModel, NGRAM_ORDER } from "./language-model"
import { BLANK, type Posteriors, TATE_CHU_YOKO } from "./line-model"
import { LEAST_RIVAL, MOST_RUNNERS_UP } from "./tuning"

type Verdict = Pick<ReadCharacter, "confidence" | "runnersUp">

const NOT_GLYPHS = [BLANK, " ", TATE_CHU_YOKO]
const ONLY_BLANK: Posteriors = new Map([[BLANK, 1]])

/** The posteriors at the step where the character was clearest. */
export function posteriorsFor({ text, firstStep, lastStep }: Emission, steps: Posteriors[]) {
  return steps
    .slice(firstStep, lastStep + 1)
    .reduce((best, each) => ((each.get(text) ?? 0) > (best.get(text) ?? 0) ? each : best))
}

/** Chooses each character anew among its posteriors. None is added or dropped. */
export function rescored(characters: ReadCharacter[], language: LanguageModel): ReadCharacter[] {
  const steps = characters.flatMap(({ text, posteriors }) => {
    const glyphs = [...posteriors].filter(([rival]) => isGlyph(rival))
    const total = sumBy(glyphs, ([, probability]) => probability)
    const shares = glyphs.map(([rival, probability]) => [rival, probability / total] as const)
    return [new Map(isGlyph(text) ? shares : [[text, 1]]), ONLY_BLANK]
  })
  const texts = beamSearch(steps, language).map(({ text }) => text)
  return characters.map((character, index) => ({
    ...character,
    text: texts[index],
    ...scoreCharacter(texts, index, character.posteriors, language),
  }))
}

/** How one character of a line compares with its rivals, given the picture and the text on both sides. */
export function scoreCharacter(
  texts: string[],
  index: number,
  posteriors: Posteriors,
  language: LanguageModel,
): Verdict {
  const chosen = texts[index]
  const contenders = [...posteriors.keys()].filter(
    (text) => text === chosen || (posteriors.get(text) ?? 0) >= LEAST_RIVAL,
  )
  const fits = new Map(
    contenders.length > 1
      ? contenders.map((text) => [text, fitOf(text, texts, index, language)])
      : [],
  )
  const worstFit = fits.size > 0 ? Math.min(...fits.values()) : 1
  const rivals = [...posteriors]
    .map(([text, probability]) => ({ text, score: probability * (fits.get(text) ?? worstFit) }))
    .sort((a, b) => b.score - a.score)
  // In a blur, much of the probability is spread over classes that the model does not list.
  const unlisted = Math.max(0, 1 - sum([...posteriors.values()])) * worstFit
  const others = rivals.filter(({ text }) => text !== chosen)
  const own = rivals.find(({ text }) => text === chosen)?.score ?? 0
  return {
    confidence: own / (own + unlisted + sumBy(others, ({ score }) => score)),
    runnersUp: others
      .map(({ text }) => text)
      .filter(isGlyph)
      .slice(0, MOST_RUNNERS_UP),
  }
}

function isGlyph(text: string): boolean {
  return !NOT_GLYPHS.includes(text)
}

/** How well `text` at `index` goes with its neighbours. */
function fitOf(text: string, texts: string[], index: number, language: LanguageModel): number {
  const before = texts.slice(Math.max(0, index + 1 - NGRAM_ORDER), index)
  const after = texts.slice(index + 1, index + NGRAM_ORDER)
  let context = before.reduce(extendContext, "")
  let fit = 1
  for (const each of text === BLANK ? after : [text, ...after]) {
    fit *= contextFactor(language, context, each)
    context = extendContext(context, each)
  }
  return after.length < NGRAM_ORDER - 1 ? fit * endFactor(language, context) : fit
}
