import { sortBy, uniqBy } from "es-toolkit/array"
import { isKanji } from "@/lib/japanese/characters"
import { toSearchText } from "@/lib/japanese/search-text"
import { NUMERALS } from "@/lib/lookup/core/numerals"
import type { ListedName } from "@/tools/build/dictionary/names"
import type { UnlistedWord } from "@/tools/build/dictionary/unlisted-words"
import { MOZC_CLASS, type MozcWord } from "./mozc"
import { UNLISTED_WORD_BELOW } from "./tuning"

const NOUNS: number[] = [MOZC_CLASS.noun, MOZC_CLASS.suruNoun]

function isKanjiPair(spelling: string): boolean {
  const characters = Array.from(spelling)
  return (
    characters.length === 2 && characters.every((each) => isKanji(each) && !NUMERALS.includes(each))
  )
}

/**
 * Mozc's nouns of two kanji that are neither in JMdict nor well-known names, each with its likeliest
 * reading. Taken apart, they would be read as two other words or as somebody's name.
 */
export function selectUnlistedWords(
  mozc: MozcWord[],
  jmdictSpellings: string[],
  names: ListedName[],
): UnlistedWord[] {
  const wellKnown = names.filter(({ commonness }) => commonness > 1).map(({ spelling }) => spelling)
  const taken = new Set([...jmdictSpellings, ...wellKnown])
  const nouns = mozc.filter(
    ({ spelling, first, last, cost }) =>
      NOUNS.includes(first) &&
      first === last &&
      cost < UNLISTED_WORD_BELOW &&
      isKanjiPair(spelling) &&
      !taken.has(spelling) &&
      toSearchText(spelling).key === spelling,
  )
  return uniqBy(sortBy(nouns, ["spelling", "cost"]), ({ spelling }) => spelling)
}
