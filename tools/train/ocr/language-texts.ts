import { isKatakana, toHiragana } from "wanakana"
import { WORD_EDGE } from "@/lib/ocr/recognise/language-model"
import type { ListedName } from "@/tools/build/dictionary/names"
import { givenForm } from "@/tools/build/models/classes"
import type { Corpus, CorpusSentence } from "./corpus"
import type { WeightedText } from "./ngrams"
import { LEAST_NAME_COMMONNESS, TEXT_WEIGHTS } from "./tuning"

const COUNTERS = "台個本枚杯袋箱"
const COUNTED_EVERY = 4

/** What the language model counts: running text, and words between their edges. */
export function languageTexts(corpus: Corpus, names: ListedName[]): WeightedText[] {
  const { sentences, everyday, spellings, readings } = corpus
  const weighted = (weight: number) => (text: string) => ({
    text: WORD_EDGE + givenForm(text).replace(/\s+/g, WORD_EDGE) + WORD_EDGE,
    weight,
  })
  const withWords = ({ text, words }: CorpusSentence) => [
    text,
    ...words.map(({ start, end }) => text.slice(start, end)),
  ]
  const all = spellings.map(({ text }) => text)
  const common = spellings.filter((each) => each.common).map(({ text }) => text)
  const commonNames = names.filter(({ commonness }) => commonness >= LEAST_NAME_COMMONNESS)
  // Shops and children's books write ラーメン and 御飯 as らーめん and ごはん.
  const inHiragana = [...readings, ...common.filter(isKatakana)].map((text) =>
    toHiragana(text, { convertLongVowelMark: false }),
  )
  // No sentence has enough of スマホ一台 to outweigh the ー that follows so many katakana.
  const counted = common
    .filter((text) => isKatakana(text) && !text.endsWith("ー"))
    .map((text, index) => `${text}一${COUNTERS[index % COUNTERS.length]}`)
    .filter((_, index) => index % COUNTED_EVERY === 0)
  return [
    counted.map(weighted(TEXT_WEIGHTS.sentence)),
    sentences.flatMap(withWords).map(weighted(TEXT_WEIGHTS.sentence)),
    everyday.flatMap(withWords).map(weighted(TEXT_WEIGHTS.everyday)),
    all.map(weighted(TEXT_WEIGHTS.word)),
    common.map(weighted(TEXT_WEIGHTS.commonWord)),
    inHiragana.map(weighted(TEXT_WEIGHTS.inHiragana)),
    commonNames.map(({ spelling }) => weighted(TEXT_WEIGHTS.name)(spelling)),
  ].flat()
}
