import type { Dictionary } from "@/lib/dictionary/dictionary"
import { toSearchText } from "@/lib/japanese/search-text"
import { type Match, searchDictionary } from "@/lib/lookup/candidates/search"
import type { Sentence } from "@/tools/cli/lookup-scorer"
import type { Random } from "@/tools/train/random"
import { covers, spanIn } from "./exercise"
import { fragmentOf } from "./fragments"
import { withNounInKana } from "./kana-spellings"
import { type Lesson, withCompoundsSplit, withKatakanaUnknown } from "./split-compounds"
import { TRAINING } from "./tuning"

const KANJI_COMPOUNDS = /[一-鿿]{2,}/g

/** The sentence, and the variations on it that make it more like what a camera is pointed at. */
export async function lessonsFrom(
  dictionary: Dictionary,
  sentence: Sentence,
  random: Random,
): Promise<Lesson[]> {
  const split = await withCompoundsSplit(dictionary, sentence)
  const isFormal =
    (sentence.text.match(KANJI_COMPOUNDS) ?? []).join("").length >= TRAINING.formalKanji
  return [
    sentence,
    random.chance(TRAINING.fragmentShare) ? fragmentOf(sentence, random) : undefined,
    random.chance(TRAINING.kanaShare) ? withNounInKana(sentence, random) : undefined,
    split,
    withKatakanaUnknown(split ?? sentence, random),
    ...(isFormal ? [sentence, split] : []),
  ].filter((lesson) => lesson !== undefined)
}

export async function searchLesson(dictionary: Dictionary, { text: given, hidden = [] }: Lesson) {
  const text = toSearchText(given)
  const isHidden = (match: Match) => hidden.some((span) => covers(spanIn(text, match), span))
  return {
    text,
    matches: (await searchDictionary(dictionary, text)).filter((match) => !isHidden(match)),
  }
}
