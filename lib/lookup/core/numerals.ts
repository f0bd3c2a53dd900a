const KANJI_DIGITS = "〇一二三四五六七八九"
/** The kanji that a counter may follow. */
export const NUMERALS = `${KANJI_DIGITS}十百千万億兆何数`
const DIGITS = ["ぜろ", "いち", "に", "さん", "よん", "ご", "ろく", "なな", "はち", "きゅう"]

/** Largest first. `irregular` has the multiples that change their sound: 300 is さんびゃく. */
const UNITS: { kanji: string; value: number; said: string; irregular: Record<number, string> }[] = [
  { kanji: "億", value: 1e8, said: "おく", irregular: {} },
  { kanji: "万", value: 1e4, said: "まん", irregular: {} },
  {
    kanji: "千",
    value: 1000,
    said: "せん",
    irregular: { 1: "せん", 3: "さんぜん", 8: "はっせん" },
  },
  {
    kanji: "百",
    value: 100,
    said: "ひゃく",
    irregular: { 1: "ひゃく", 3: "さんびゃく", 6: "ろっぴゃく", 8: "はっぴゃく" },
  },
  { kanji: "十", value: 10, said: "じゅう", irregular: { 1: "じゅう" } },
]
const MOST_DIGITS = 8

/** Matches the numeral that a text ends with: 25, 1,200, 二十五, 3万. */
export const NUMERAL_AT_END =
  /[\d〇一二三四五六七八九十百千万億](?:[\d.,〇一二三四五六七八九十百千万億]*[\d〇一二三四五六七八九十百千万億])?$/

/** NaN for what is not one whole number, such as 3.5 or 二三 ("two or three"). */
export function valueOfNumeral(numeral: string): number {
  const unit = UNITS.find(({ kanji }) => numeral.includes(kanji))
  if (unit) {
    const at = numeral.indexOf(unit.kanji)
    const [times, rest] = [numeral.slice(0, at), numeral.slice(at + 1)]
    return (times ? valueOfNumeral(times) : 1) * unit.value + (rest ? valueOfNumeral(rest) : 0)
  }
  if (/^[一二三四五六七八九]{2}$/.test(numeral)) return Number.NaN
  const digits = numeral
    .replace(/,(?=\d{3})/g, "")
    .replace(/\D/g, (kanji) => String(KANJI_DIGITS.indexOf(kanji)))
  return /^\d+$/.test(digits) && digits.length <= MOST_DIGITS ? Number(digits) : Number.NaN
}

export function sayNumber(value: number): string {
  const unit = UNITS.find((each) => value >= each.value)
  if (!unit) return DIGITS[value]
  const times = Math.floor(value / unit.value)
  const rest = value % unit.value
  return (unit.irregular[times] ?? sayNumber(times) + unit.said) + (rest > 0 ? sayNumber(rest) : "")
}
