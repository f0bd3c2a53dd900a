import { sortBy, uniqBy } from "es-toolkit/array"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { toSearchText } from "@/lib/japanese/search-text"
import { NUMERALS } from "@/lib/lookup/core/numerals"
import { MOZC_CLASS, readMozc } from "@/tools/train/names/mozc"
import { fetchPackage, MOZC } from "@/tools/train/names/packages"
import type { ReadText } from "./reading-loss"
import { LOOKUP_TRAINING } from "./tuning"

const NOUNS: number[] = [MOZC_CLASS.noun, MOZC_CLASS.suruNoun]
const COMPOUND = new RegExp(
  `^(?!.*[${NUMERALS}])\\p{Script=Han}[ぁ-ゖ]{0,2}\\p{Script=Han}[\\p{Script=Han}ぁ-ゖ]{0,3}$`,
  "u",
)

/**
 * Mozc's commonest compounds that the dictionary lacks, with their readings. They show how words
 * sound when they are joined, as signs join them at will: 週払い is しゅうばらい.
 */
export async function readCompounds(dictionary: Dictionary): Promise<ReadText[]> {
  const nouns = readMozc(await fetchPackage(MOZC)).filter(
    ({ spelling, first }) => NOUNS.includes(first) && COMPOUND.test(spelling),
  )
  const commonest = uniqBy(sortBy(nouns, ["cost"]), ({ spelling }) => spelling).map((noun) => ({
    ...noun,
    key: toSearchText(noun.spelling).key,
  }))
  const keys = commonest.map(({ key }) => key)
  const [forms, names] = [await dictionary.findForms(keys), await dictionary.findNames(keys)]
  return commonest
    .filter(({ key }) => !forms.has(key) && !names.has(key))
    .slice(0, LOOKUP_TRAINING.compounds)
    .map(({ spelling, reading }) => ({
      set: "compounds",
      text: spelling,
      words: [{ start: 0, end: spelling.length, readings: [reading], kind: "word" }],
    }))
}
