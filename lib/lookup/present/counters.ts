import { NUMERAL_AT_END, sayNumber, valueOfNumeral } from "@/lib/lookup/core/numerals"

/** The native numbers that some counters take, by the counter's own reading. */
const NATIVE: [counter: RegExp, reading: string, counts: Record<number, string>][] = [
  [/^人(?!前)/, "にん", { 1: "ひとり", 2: "ふたり" }],
  [
    /^日/,
    "にち",
    {
      2: "ふつか",
      3: "みっか",
      4: "よっか",
      5: "いつか",
      6: "むいか",
      7: "なのか",
      8: "ようか",
      9: "ここのか",
      10: "とおか",
      14: "じゅうよっか",
      20: "はつか",
      24: "にじゅうよっか",
    },
  ],
  [/^[歳才]$/, "さい", { 20: "はたち" }],
]

/** Native words for portions take the native 1 and 2: 一袋 is ひとふくろ. */
const PORTION = /^(ふくろ|はこ|さら|つぶ|くみ|たば|たま|くち|くし|きれ|しな|さじ|つまみ|けた|へや)$/
const NATIVE_PORTIONS: Record<number, string> = { 1: "ひと", 2: "ふた" }

/** Counters before which 4, 7 or 9 has its other name. */
const OTHER_NAMES: [counter: RegExp, usual: RegExp, other: string][] = [
  [/^月$/, /よん$/, "し"],
  [/^[人時年円]/, /よん$/, "よ"],
  [/^(月|時)$/, /なな$/, "しち"],
  [/^(月$|時|日)/, /きゅう$/, "く"],
]

/** A number's last sound doubles the counter's first: いち and かい make いっかい. */
const DOUBLING: [counter: RegExp, number: RegExp][] = [
  [/^[かきくけこはひふへほ]/, /(いち|ろく|はち|じゅう|[ひびぴ]ゃく)$/],
  [/^[さしすせそたちつてと]/, /(いち|はち|じゅう)$/],
  [/^[カキクケコサシスセソタチツテトパピプペポ]/, /じゅう$/],
]

/** After 3, 1,000 and 10,000 these are voiced. Other counters in h take p: さんぷん. */
const VOICED_AFTER_N = /^[本杯匹票遍階軒足]/

const VOICED = "\u3099"
const HALF_VOICED = "\u309a"

function withMark(reading: string, mark: string): string {
  return (reading[0] + mark).normalize("NFC") + reading.slice(1)
}

function joined(number: string, counter: string, reading: string): string {
  const startsWithH = /^[はひふへほ]/.test(reading)
  if (DOUBLING.some(([first, last]) => first.test(reading) && last.test(number))) {
    return `${number.slice(0, -1)}っ${startsWithH ? withMark(reading, HALF_VOICED) : reading}`
  }
  if (!number.endsWith("ん") || PORTION.test(reading)) return number + reading
  if (VOICED_AFTER_N.test(counter)) {
    return number + (number.endsWith("よん") ? reading : withMark(reading, VOICED))
  }
  return number + (startsWithH ? withMark(reading, HALF_VOICED) : reading)
}

function sayCount(value: number, counter: string, reading: string): string {
  const native = NATIVE.find(([pattern, own]) => pattern.test(counter) && reading.startsWith(own))
  if (native?.[2][value]) return native[2][value] + reading.slice(native[1].length)
  if (PORTION.test(reading) && NATIVE_PORTIONS[value]) return NATIVE_PORTIONS[value] + reading

  const number = OTHER_NAMES.reduce(
    (said, [pattern, usual, other]) => (pattern.test(counter) ? said.replace(usual, other) : said),
    sayNumber(value),
  )
  return joined(number, counter, reading)
}

/** The numeral that `before` ends with, and how it is said with the counter: 6 and ろっぴき. */
export function countWith(
  before: string,
  counter: string,
  reading: string,
): { numeral: string; said: string } | undefined {
  const [numeral] = NUMERAL_AT_END.exec(before) ?? []
  if (!numeral) return undefined
  const value = valueOfNumeral(numeral)
  return Number.isNaN(value) ? undefined : { numeral, said: sayCount(value, counter, reading) }
}
