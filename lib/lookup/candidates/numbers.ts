import type { Form } from "@/lib/dictionary/dictionary"
import {
  CATEGORIES,
  categoryOf,
  DERIVED,
  type FormFeatures,
  ROLE,
  USAGE,
  unpackFeatures,
} from "@/lib/dictionary/form-features"
import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import { numeralsOf } from "@/lib/lookup/core/numerals"
import type { Span } from "@/lib/lookup/core/types"
import type { Match } from "./match"

/** Stands for every number that JMdict lacks. Its entry is made from the numeral. */
export const NUMBER_ID = 1

/** Symbols for units, each with the JMdict entry that says it. Their case counts: 5G is no weight. */
const UNITS: [symbol: string, wordId: number, usage?: number][] = [
  ["kcal", 2460500], // キロカロリー
  ["cal", 1039300], // カロリー
  ["kg", 1042620], // キログラム
  ["mg", 1131870], // ミリグラム
  ["g", 1046810], // グラム
  ["t", 1457320], // トン
  ["m[lL]", 1131940], // ミリリットル
  ["[lLℓ]", 1141870], // リットル
  ["m[2²]", 1507870, USAGE.mainSpelling], // 平方メートル
  ["km", 1042650], // キロメートル
  ["cm", 1075070], // センチメートル
  ["mm", 1131930], // ミリメートル
  ["m", 1132570], // メートル
  ["h", 1315920, USAGE.mainSpelling], // 時間
  ["%", 1100610], // パーセント
  ["°C", 1445160, USAGE.mainSpelling], // 度
  ["kW", 1042660], // キロワット
  ["W", 1149070], // ワット
  ["V", 1124390], // ボルト
  ["Hz", 1118910], // ヘルツ
  ["GB", 2002940], // ギガバイト
  ["MB", 1133030], // メガバイト
  ["F", 1203020, USAGE.mainSpelling], // 階
  ["[ケヶ](?![月所国年条日ァ-ー])", 1264740, USAGE.mainSpelling], // 個
]
const UNIT = new RegExp(
  `^(?:${UNITS.map(([symbol]) => `(${symbol})`).join("|")})(?!(?<!%)[A-Za-z])`,
)
const LONGEST_UNIT = 5

const EVERYDAY = { ...unpackFeatures(0), commonEntry: 1, everyday: 1 }
const NUMBER_FEATURES = { ...EVERYDAY, category: CATEGORIES.indexOf("number"), roles: ROLE.noun }
const UNIT_FEATURES = {
  ...EVERYDAY,
  category: CATEGORIES.indexOf("counter"),
  roles: ROLE.counter | ROLE.noun,
  derived: DERIVED.unitSymbol,
}

function matchOver(text: SearchText, { start, end }: Span, form: Form): Match {
  const key = text.key.slice(start, end)
  const stemLength = key.length
  return { start, end, form, key, stemLength, inflection: undefined, classes: 0, respelt: false }
}

function unitAt(text: SearchText, start: number): Match | undefined {
  const found = UNIT.exec(text.normalised.slice(start, start + LONGEST_UNIT))
  if (!found) return undefined
  const [, wordId, usage = USAGE.onlyKana] = UNITS[found.indexOf(found[0], 1) - 1]
  const form = { wordId, features: { ...UNIT_FEATURES, usage }, classes: 0, reading: "" }
  return matchOver(text, { start, end: start + found[0].length }, form)
}

/** JMdict has a few rare words that look like a plain count: 3足 is "three legs". */
function hidesCount(match: Match, numberEnds: Map<number, number>, counters: Set<string>): boolean {
  if (match.form.features.commonEntry || !/^\d/.test(match.key)) return false
  return counters.has(`${numberEnds.get(match.start)} ${match.end}`)
}

function spansOf(matches: Match[], test: (features: FormFeatures) => unknown): Set<string> {
  const chosen = matches.filter(({ form }) => test(form.features))
  return new Set(chosen.map(({ start, end }) => `${start} ${end}`))
}

/**
 * Keeps each number in one piece. No word starts inside one, as 千円 would in 5千円, a long number
 * in kanji is a match of its own, and a symbol after a number is its unit and nothing else.
 */
export function withWholeNumbers(text: SearchText, matches: Match[]): Match[] {
  const numerals = Array.from(numeralsOf(text).values())
  if (numerals.length === 0) return matches

  const listed = spansOf(matches, (features) => categoryOf(features) !== "name")
  const counters = spansOf(matches, ({ roles }) => roles & ROLE.counter)
  const numberEnds = new Map(numerals.map(({ start, end }) => [start, end]))
  const taken = new Set<number>()
  const added: Match[] = []
  for (const numeral of numerals) {
    const { start, end } = numeral
    for (let at = start + 1; at < end; at++) taken.add(at)
    const hasKanji = text.scripts.slice(start, end).includes(SCRIPT.kanji)
    if (hasKanji && end - start > 1 && !listed.has(`${start} ${end}`)) {
      const form = {
        wordId: NUMBER_ID,
        features: NUMBER_FEATURES,
        classes: 0,
        reading: numeral.said,
      }
      added.push(matchOver(text, numeral, form))
    }
    const unit = text.scripts[end - 1] === SCRIPT.digit && unitAt(text, end)
    if (unit) {
      added.push(unit)
      taken.add(end)
    }
  }
  // A name may follow a word that ends in 一: 第一千葉ビル.
  return matches
    .filter(({ start, form }) => !taken.has(start) || (form.name && text.key[start - 1] === "一"))
    .filter((match) => !hidesCount(match, numberEnds, counters))
    .concat(added)
}
