import { mapYielding } from "@/lib/async/time-slices"
import type { ReadCharacter, TextLine } from "@/lib/ocr/core/text-line"
import { hasTwin } from "./confusables"
import { withConventions } from "./conventions"
import { type LanguageModel, NGRAM_ORDER } from "./language-model"
import { rescored } from "./rescore"
import { LONE_KATAKANA } from "./tuning"

const KATAKANA = /[ァ-ヺ]/
/** The last two are how a ー that follows may have been read. */
const GOES_WITH_KATAKANA = /[ァ-ヺー一―]/

/**
 * Chooses again where a group's lines meet, and between twins, now that the whole text is known.
 * The カ of 私のカ stays when メラ follows on the next line, and is 力 when nothing does.
 */
export function readInContext(group: TextLine[], language: LanguageModel): Promise<TextLine[]> {
  const texts = group.flatMap(({ characters }) => characters.map(({ text }) => text))
  let end = 0
  return mapYielding(group, (line) => {
    const start = end
    end += line.characters.length
    const isNearBreak = (at: number) =>
      (start > 0 && at - start < NGRAM_ORDER - 1) || (end < texts.length && end - at < NGRAM_ORDER)
    const characters = line.characters.map((character, index) => {
      const at = start + index
      if (!isNearBreak(at) && !hasTwin(character.text)) return character
      const chosen = rescored(doubtedIfLone(character, texts, at), texts, at, language)
      texts[at] = chosen.text
      return chosen
    })
    return { ...line, characters: withConventions(characters) }
  })
}

/** Katakana come in words, so one with none beside it is more likely its twin. */
function doubtedIfLone(character: ReadCharacter, texts: string[], at: number): ReadCharacter {
  if ([texts[at - 1], texts[at + 1]].some((text = "") => GOES_WITH_KATAKANA.test(text))) {
    return character
  }
  const posteriors = new Map(character.posteriors)
  posteriors.forEach((probability, text) => {
    if (KATAKANA.test(text) && hasTwin(text)) posteriors.set(text, probability * LONE_KATAKANA)
  })
  return { ...character, posteriors }
}
