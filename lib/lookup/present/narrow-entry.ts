import { isSpelling, USAGE } from "@/lib/dictionary/form-features"
import {
  isObscure,
  readingFits,
  type StoredWord,
  sensesFor,
  type Writing,
} from "@/lib/dictionary/stored-word"
import type { WordEntry } from "@/lib/dictionary/types"
import { toSearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"

const KATAKANA = /[ァ-ヺ]/

/** 人々 and 人人 share a key, as do 学 and 學. JMdict lists the usual one first. */
function writingFor(writings: Writing[], { key, form }: Match): Writing {
  if (writings.length === 1) return writings[0]
  const sameScript = writings.filter(
    ({ text }) => KATAKANA.test(text) === (form.features.katakana === 1),
  )
  return sameScript.find(({ text }) => toSearchText(text).key === key) ?? writings[0]
}

/** The printed writing if it is a regular one, or else the first regular one. */
function regular(writings: Writing[], printed?: Writing): Writing | undefined {
  return printed && !printed.irregular
    ? printed
    : (writings.find((each) => !each.irregular) ?? printed)
}

function fromSpelling(word: StoredWord, match: Match) {
  const spelling = writingFor(word.spellings, match)
  const readings = word.readings.filter((reading) => readingFits(reading, spelling.text))
  const reading =
    word.readings.find(({ text }) => text === match.form.reading) ?? readings[0] ?? word.readings[0]
  const spellings = word.spellings.filter(({ text }) => readingFits(reading, text))
  const headword = regular(spellings, spelling) ?? spelling
  return { headword, reading, readings, senses: sensesFor(word, spelling.text, reading.text) }
}

function fromReading(word: StoredWord, match: Match) {
  const printed = writingFor(word.readings, match)
  const spelling = regular(word.spellings.filter(({ text }) => readingFits(printed, text)))
  const inKana = match.form.features.usage >= USAGE.usuallyKana
  const headword = (inKana ? undefined : spelling) ?? printed
  const senses = sensesFor(word, undefined, printed.text)
  return { headword, reading: printed, readings: word.readings, senses }
}

/** The entry as it applies to the printed word, with its obscure senses last. */
export function narrowEntry(word: StoredWord, match: Match): WordEntry {
  const narrow = isSpelling(match.form.features) ? fromSpelling : fromReading
  const { headword, reading, readings, senses } = narrow(word, match)
  const otherReadings = readings.filter((other) => other !== reading && !other.irregular)
  const ordered = [...senses.filter((sense) => !isObscure(sense)), ...senses.filter(isObscure)]
  return {
    id: word.id,
    headword: headword.text,
    readings: [reading, ...otherReadings].map(({ text }) => text),
    senses: ordered.map(({ gloss, pos, tags, related }) => ({ gloss, pos, tags, related })),
    common: word.common,
  }
}
