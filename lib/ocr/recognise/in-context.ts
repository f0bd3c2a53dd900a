import { mapYielding } from "@/lib/async/time-slices"
import { type ReadCharacter, type TextLine, unitsOf } from "@/lib/ocr/core/text-line"
import { hasTwin } from "./confusables"
import { type LanguageModel, NGRAM_ORDER } from "./language-model"
import { rescored } from "./rescore"
import { LONE_KATAKANA } from "./tuning"

const NUMERALS = "〇一二三四五六七八九十百千万"
const COUNTERS = "円年月日時分秒番回号人名個階条度周歳代丁"

/** Habits of print that the language model has seen too little of: what to find, and what each of its characters is. */
const CONVENTIONS: [RegExp, string][] = [
  // A long dash is two strokes, as is the 11 of 一一月 and 一一〇番.
  [new RegExp(`(?<![${NUMERALS}第])(一一|[一ー]―|―[一ー])(?![${NUMERALS}${COUNTERS}])`, "g"), "―"],
  // A small comma loses its tail, but no price has three decimals.
  [/(?<=\d)\.(?=\d{3}円)|(?<=¥\d+)\.(?=\d{3})/g, ","],
  // The zeros of 八〇〇円.
  [new RegExp(`(?<=[${NUMERALS}])[0Oo○〇]+(?=[${NUMERALS}${COUNTERS}])`, "g"), "〇"],
]

export function withConventions(characters: ReadCharacter[]): ReadCharacter[] {
  const text = unitsOf(characters)
  const meant = CONVENTIONS.reduce(
    (mended, [pattern, mark]) => mended.replace(pattern, (found) => mark.repeat(found.length)),
    text,
  )
  return characters.map((character, at) => {
    if (meant[at] === text[at]) return character
    const others = character.runnersUp.filter((each) => each !== meant[at])
    return { ...character, text: meant[at], runnersUp: [text[at], ...others.slice(0, -1)] }
  })
}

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
