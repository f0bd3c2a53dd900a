import { toHiragana } from "wanakana"
import { hasKanji } from "@/lib/japanese/characters"
import { voiced } from "@/lib/japanese/voicing"
import type { Numeral } from "@/lib/lookup/core/numerals"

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
const PORTION =
  /^(ふくろ|はこ|さら|つぶ|くみ|たば|たま|くち|くし|きれ|しな|さじ|つまみ|けた|へや|とおり|まわり|ふり|かけ|ふさ|むね|かぶ|えき|まき|にぎり|すじ|つぼ|つつみ|わく)$/
const NATIVE_PORTIONS: Record<number, string> = { 1: "ひと", 2: "ふた" }

/** Counters before which 0, 4, 7 or 9 has its other name. */
const OTHER_NAMES: [counter: RegExp, usual: RegExp, other: string][] = [
  [/^月$/, /よん$/, "し"],
  [/^[人時年円]/, /よん$/, "よ"],
  [/^(月|時)$/, /なな$/, "しち"],
  [/^(月$|時|日)/, /きゅう$/, "く"],
  [/^[時点度分]/, /^ぜろ$/, "れい"],
]

/** A number's last sound doubles the counter's first: いち and かい make いっかい. */
const DOUBLING: [counter: RegExp, number: RegExp][] = [
  [/^[かきくけこはひふへほ]/, /(いち|ろく|はち|じゅう|[ひびぴ]ゃく)$/],
  [/^[さしすせそたちつてと]/, /(いち|はち|じゅう)$/],
  [/^(パック|ポイント|ページ|パーセント|センチ|トン|セット|シーシー)/, /(いち|はち)$/],
  [/^(キロ|パック|パーセント)/, /(ろく|[ひびぴ]ゃく)$/],
  [/^[カキクケコサシスセソタチツテトパピプペポ]/, /じゅう$/],
]

/** After 3, 1,000 and 10,000 these are voiced. Other counters in h take p: さんぷん. */
const VOICED_AFTER_N = /^[本杯匹票遍階軒足]/

const NEVER_CHANGES = /^平[方米]/

function joined(number: string, counter: string, reading: string): string {
  if (NEVER_CHANGES.test(counter)) return number + reading
  if (counter === "羽" && /(さん|せん|まん|なん)$/.test(number)) return `${number}ば`
  const startsWithH = /^[はひふへほ]/.test(reading)
  if (DOUBLING.some(([first, last]) => first.test(reading) && last.test(number))) {
    return `${number.slice(0, -1)}っ${startsWithH ? voiced(reading, "half") : reading}`
  }
  if (!number.endsWith("ん") || PORTION.test(reading)) return number + reading
  if (VOICED_AFTER_N.test(counter)) {
    return number + (number.endsWith("よん") ? reading : voiced(reading))
  }
  return number + (startsWithH ? voiced(reading, "half") : reading)
}

/** How a number is said with its counter: 6 and 匹 are ろっぴき. */
export function sayCount(
  { value, said }: Pick<Numeral, "value" | "said">,
  counter: string,
  listed: string,
): string {
  // 個 is listed as コ too.
  const reading = hasKanji(counter) && listed.length === 1 ? toHiragana(listed) : listed
  const native = NATIVE.find(([pattern, own]) => pattern.test(counter) && reading.startsWith(own))
  if (native?.[2][value]) return native[2][value] + reading.slice(native[1].length)
  if (PORTION.test(reading) && NATIVE_PORTIONS[value]) return NATIVE_PORTIONS[value] + reading

  const number = OTHER_NAMES.reduce(
    (soFar, [pattern, usual, other]) =>
      pattern.test(counter) ? soFar.replace(usual, other) : soFar,
    said,
  )
  return joined(number, counter, reading)
}
