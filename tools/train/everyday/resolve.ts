import { isHiragana, isKatakana, toHiragana } from "wanakana"
import { categoryOf, isCommon, isSpelling, USAGE } from "@/lib/dictionary/form-features"
import { readingFits, type StoredSense, type StoredWord } from "@/lib/dictionary/stored-word"
import { hasKanji } from "@/lib/japanese/characters"
import type { Match } from "@/lib/lookup/candidates/match"
import type { Span } from "@/lib/lookup/core/types"
import type { Token } from "./notation"

/** A match with its entry, and its span in the text as it was given. */
export type Found = Span & { match: Match; word: StoredWord }

/** What a kana word with no label is taken for, before any particle that is spelt alike: して. */
const BASIC_WORDS = ["為る", "有る", "居る", "成る", "無い", "下さい", "出来る", "来る", "事", "物"]
const GRAMMATICAL = ["particle", "auxiliary", "copula"]
const UNLIKELY_STEPS = ["potential", "imperative", "causative"]
const HONORIFIC = /^[おご]$/

function folded(kana: string): string {
  return toHiragana(kana, { passRomaji: true, convertLongVowelMark: false })
}

export function hasKeyword({ gloss }: Pick<StoredSense, "gloss">, keywords: string[]): boolean {
  const words = ` ${gloss.join(" ").replace(/[^\w']+/g, " ")}`.toLowerCase()
  return keywords.some((keyword) => words.includes(` ${keyword.replace(/[^\w']+/g, " ")}`))
}

/** The entry's readings that go with what is printed, in their dictionary form. */
export function readingsOf({ match, word }: Found): string[] {
  if (!isSpelling(match.form.features)) return [match.key]
  const spelling = word.spellings.find(({ text }) => folded(text) === match.key)
  return word.readings
    .filter((reading) => !spelling || readingFits(reading, spelling.text))
    .map(({ text }) => folded(text))
}

export function saidAs({ match }: Found, reading: string): string {
  const stem = reading.slice(0, reading.length - (match.key.length - match.stemLength))
  return stem + (match.inflection?.said ?? "")
}

/** The reading with its first sound voiced, as 口 is in 東口. */
export function isVoiced(reading: string, hint: string): boolean {
  const unvoiced = hint.normalize("NFD").replace(/^(.)[\u3099\u309a]/, "$1")
  return hint !== reading && unvoiced === reading.normalize("NFD")
}

/** 行った may be given as いく or as いった. */
export function isSaidAs(found: Found, reading: string, hint: string): boolean {
  return [reading, saidAs(found, reading)].includes(folded(hint)) || isVoiced(reading, hint)
}

function fitsHint(found: Found, hint: string): boolean {
  const { spellings, readings } = found.word
  return (
    [...spellings, ...readings].some(({ text }) => text === hint) ||
    readingsOf(found).some((reading) => isSaidAs(found, reading, hint))
  )
}

type Preference = (found: Found) => boolean

const featuresOf = ({ match }: Found) => match.form.features
const isOf = (found: Found, categories: string[]) =>
  categories.includes(categoryOf(featuresOf(found)))
/** Forms that are mostly other words by chance: これ is not of 来る, nor ぬれた of 塗る. */
const isLikelyForm = ({ match }: Found) =>
  !UNLIKELY_STEPS.includes(match.inflection?.steps[0] ?? "")

/** From the strongest. Each narrows the entries that the labels allow, unless none would be left. */
function preferencesFor(printed: string, { hint, keywords }: Token): Preference[] {
  const isCommonForm = (found: Found) => isCommon(featuresOf(found))
  const isAsUsual = (found: Found) =>
    isSpelling(featuresOf(found)) || featuresOf(found).usage >= USAGE.sometimesKana
  // 待った is a verb, though JMdict has it as a noun too. A bare stem such as 開き is the noun.
  const isPast = printed.endsWith("た")
  if (!hint && keywords.length === 0 && !hasKanji(printed)) {
    return [
      (found) => featuresOf(found).katakana === Number(isKatakana(printed[0])),
      isLikelyForm,
      ({ word }) => printed.length > 1 && BASIC_WORDS.includes(word.spellings[0]?.text),
      (found) =>
        printed.length === 1 && isOf(found, HONORIFIC.test(printed) ? ["prefix"] : GRAMMATICAL),
      // もやし is a word in its own right, though 燃やす is commoner.
      (found) =>
        isCommonForm(found) || (printed.length > 2 && !found.match.inflection && isAsUsual(found)),
      ({ match }) => !isPast && !match.inflection,
      isCommonForm,
      isAsUsual,
    ]
  }
  return [
    ({ word }) => word.readings[0].text === hint || word.spellings[0]?.text === hint,
    // A keyword is enough to tell a rare suffix from a common noun.
    (found) => keywords.length === 0 && isCommonForm(found),
    isAsUsual,
    isLikelyForm,
    (found) => (found.match.inflection ? isPast : !isPast && isOf(found, ["noun"])),
  ]
}

/** The matches that a token may stand for, or why there are none. */
export function resolveToken(text: string, token: Token, all: Found[]): Found[] | string {
  const { start, end, hint, keywords } = token
  const here = all.filter((found) => found.start === start)
  const whole = here.filter((found) => found.end === end)
  // A verb may be written with more of its ending than the lookup takes along.
  const spanning =
    whole.length > 0
      ? whole
      : here.filter(
          (found) =>
            found.match.inflection &&
            found.end < end &&
            found.end - start > found.match.stemLength &&
            isHiragana(text.slice(found.end, end)),
        )
  if (spanning.length === 0) return "is not in the dictionary"

  const hinted = spanning.filter((found) => !hint || fitsHint(found, hint))
  if (hinted.length === 0) return `has no entry that is written ${hint}`
  const meant = hinted.filter(
    ({ word }) => keywords.length === 0 || word.senses.some((sense) => hasKeyword(sense, keywords)),
  )
  if (meant.length === 0) return "has no such sense"

  const isAsPrinted: Preference = ({ match }) => !match.respelt
  return [isAsPrinted, ...preferencesFor(text.slice(start, end), token)].reduce(
    (left, isPreferred) => (left.some(isPreferred) ? left.filter(isPreferred) : left),
    meant,
  )
}
