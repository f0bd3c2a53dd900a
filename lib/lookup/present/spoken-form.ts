import { toHiragana } from "wanakana"
import { hasKanji } from "@/lib/japanese/characters"
import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { slurredFrom } from "@/lib/lookup/deinflect/slurs"

const LAST_KANA = /[ぁ-ゖァ-ー]*$/
const OLD_LETTER = /[ゐゑヰヱ]/

/** How a conjugated word is said, given how its dictionary form is: たべました from たべる. */
export function conjugatedReading(reading: string, { key, stemLength, inflection }: Match): string {
  if (!inflection) return reading
  const stem = reading.slice(0, reading.length - (key.length - stemLength))
  // The slur changes a sound that lies inside the kanji: 高ぇ is たけぇ.
  if (inflection.steps[0] === "slurred" && key.endsWith("い") && hasKanji(key.slice(-2))) {
    const stress = inflection.said.startsWith("っ") ? "っ" : ""
    return stem.slice(0, -1) + stress + slurredFrom(stem.slice(-1)) + inflection.said.slice(-1)
  }
  // いい conjugates as よい, also where it is written 良い.
  const saysYoi = key.endsWith("良い") && reading.endsWith("いい")
  return (saysYoi ? `${stem.slice(0, -1)}よ` : stem) + inflection.said
}

/** The reading with the kana that are printed after the last kanji, as furigana would give it. */
export function withPrintedKana(text: SearchText, match: Match, reading: string, said: string) {
  const printed = text.normalised.slice(match.start, match.end)
  // A listed reading in katakana would leave the word in two scripts: ヤベェ from ヤバい.
  if (match.inflection && !hasKanji(printed) && /[ァ-ヶ]/.test(said)) return printed
  if (!match.respelt && !OLD_LETTER.test(printed)) return said
  const [printedKana] = LAST_KANA.exec(printed) ?? [""]
  const [listedKana] = LAST_KANA.exec(match.key) ?? [""]
  const kanji = reading.slice(0, reading.length - listedKana.length)
  // 来 changes its sound, and an ending may have a kanji of its own: 見て下さい.
  const isRegular =
    said.startsWith(kanji) &&
    printed.length - printedKana.length === match.key.length - listedKana.length
  return isRegular ? kanji + toHiragana(printedKana, { convertLongVowelMark: false }) : said
}
