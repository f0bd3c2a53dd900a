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
 * Chooses again, now that the whole text of a group is known. The カ of 私のカ stays when メラ
 * follows on the next line, and is 力 when nothing does.
 */
export function readInContext(group: TextLine[], language: LanguageModel): Promise<TextLine[]> {
  const all = group.flatMap(({ characters }) => characters).map(doubtedIfLone)
  let end = 0
  return mapYielding(group, (line) => {
    const start = end
    end += line.characters.length
    const from = Math.max(0, start - NGRAM_ORDER + 1)
    const chosen = rescored(all.slice(from, end + NGRAM_ORDER - 1), language)
    return { ...line, characters: withConventions(chosen.slice(start - from, end - from)) }
  })
}

/** Katakana come in words, so one with none beside it is more likely its twin. */
function doubtedIfLone(character: ReadCharacter, at: number, all: ReadCharacter[]): ReadCharacter {
  const isInWord = [all[at - 1], all[at + 1]].some((each) =>
    GOES_WITH_KATAKANA.test(each?.text ?? ""),
  )
  if (isInWord || !hasTwin(character.text)) return character
  const posteriors = new Map(character.posteriors)
  posteriors.forEach((probability, text) => {
    if (KATAKANA.test(text) && hasTwin(text)) posteriors.set(text, probability * LONE_KATAKANA)
  })
  return { ...character, posteriors }
}
