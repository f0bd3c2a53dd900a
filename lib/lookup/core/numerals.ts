import { GAP, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "./types"

const KANJI_DIGITS = "〇一二三四五六七八九"
/** The kanji that a counter may follow. */
export const NUMERALS = `${KANJI_DIGITS}十百千万億兆何数`
const DIGITS = ["ぜろ", "いち", "に", "さん", "よん", "ご", "ろく", "なな", "はち", "きゅう"]

/** Largest first. `irregular` has the multiples that change their sound: 300 is さんびゃく. */
const UNITS: { kanji: string; value: number; said: string; irregular: Record<number, string> }[] = [
  {
    kanji: "兆",
    value: 1e12,
    said: "ちょう",
    irregular: { 1: "いっちょう", 8: "はっちょう", 10: "じゅっちょう" },
  },
  { kanji: "億", value: 1e8, said: "おく", irregular: { 1000: "いっせんおく" } },
  { kanji: "万", value: 1e4, said: "まん", irregular: { 1000: "いっせんまん" } },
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
const SMALLEST_MYRIAD = 1e4
/** Beyond this many digits, a double no longer holds a number exactly. */
const MOST_DIGITS = 15

const NUMERAL =
  /\d+\/\d+(?![\d/])|(?:\d+(?:,\d{3}(?!\d))*(?:\.\d+)?|[〇一二三四五六七八九十百千万億兆])+/g

/** A number as it is printed (1,200, 二十五, 3万, 1.5, 1/2), in figures, and in kana. */
export type Numeral = Span & { value: number; figures: string; said: string }

function valueOfDigits(numeral: string): number {
  // 二三 is "two or three". A year or a house number has more digits, or a 〇.
  if (/^[一二三四五六七八九]{2}$|\d[^\d.,]|[^\d.,]\d/.test(numeral)) return Number.NaN
  const digits = numeral
    .replace(/,/g, "")
    .replace(/[^\d.]/g, (kanji) => String(KANJI_DIGITS.indexOf(kanji)))
  return digits.length <= MOST_DIGITS ? Number(digits) : Number.NaN
}

/** NaN for what is not one number, such as 万一. */
function numberValueOf(numeral: string): number {
  const unit = UNITS.find(({ kanji }) => numeral.includes(kanji))
  if (!unit) return valueOfDigits(numeral)
  const at = numeral.indexOf(unit.kanji)
  const isMyriad = unit.value >= SMALLEST_MYRIAD
  if ((at === 0 && isMyriad) || /^一[十百]|\d十/.test(numeral)) return Number.NaN
  const times = at > 0 ? numberValueOf(numeral.slice(0, at)) : 1
  const rest = at + 1 < numeral.length ? numberValueOf(numeral.slice(at + 1)) : 0
  // Accounts count in thousands and millions: 1,200千円, 25百万円.
  const mostTimes = isMyriad || /^\d/.test(numeral) ? SMALLEST_MYRIAD : 10
  return times < mostTimes && rest < unit.value ? Math.round(times * unit.value) + rest : Number.NaN
}

function sayNumber(value: number): string {
  const unit = UNITS.find((each) => value >= each.value)
  if (!unit) return DIGITS[value]
  const times = Math.floor(value / unit.value)
  const rest = value % unit.value
  return (unit.irregular[times] ?? sayNumber(times) + unit.said) + (rest > 0 ? sayNumber(rest) : "")
}

function sayDecimal(whole: number, decimals: string): string {
  const before = whole === 0 ? "れい" : sayNumber(whole).replace(/(い|は)ち$|(じゅ)う$/, "$1$2っ")
  return `${before}てん${Array.from(decimals, (digit) => DIGITS[Number(digit)]).join("")}`
}

function readNumeral(printed: string): Omit<Numeral, keyof Span> | undefined {
  const [top, bottom] = printed.split("/").map(numberValueOf)
  if (bottom !== undefined) {
    const said = top < bottom ? `${sayNumber(bottom)}ぶんの${sayNumber(top)}` : ""
    return said ? { value: top / bottom, figures: printed, said } : undefined
  }
  if (!Number.isSafeInteger(Math.floor(top)) || top >= 10 ** (MOST_DIGITS + 1)) return undefined
  const [, decimals, unit] = /\.(\d+)([万億兆]?)$/.exec(printed) ?? []
  const scale = UNITS.find(({ kanji }) => kanji === unit)
  const said = decimals
    ? sayDecimal(Math.floor(top / (scale?.value ?? 1)), decimals) + (scale?.said ?? "")
    : sayNumber(Math.floor(top))
  // Years and other short numbers go without a comma.
  const figures = top < SMALLEST_MYRIAD ? String(top) : top.toLocaleString("en-US")
  return { value: top, figures, said }
}

function numeralsIn({ normalised }: SearchText, piece: Span): Numeral[] {
  return Array.from(normalised.slice(piece.start, piece.end).matchAll(NUMERAL)).flatMap((found) => {
    const end = piece.start + found.index + found[0].length
    // The first kanji may end the word before: 均一百円, 唯一3人.
    const tries = /^\d/.test(found[0]) ? [found[0]] : [found[0], found[0].slice(1)]
    for (const printed of tries) {
      const numeral = printed && readNumeral(printed)
      if (numeral) return [{ ...numeral, start: end - printed.length, end }]
    }
    return []
  })
}

const known = new WeakMap<SearchText, Map<number, Numeral>>()

/** The text's numbers in order, by where each ends. A space parts two of them: No.3 500円. */
export function numeralsOf(text: SearchText): Map<number, Numeral> {
  let numerals = known.get(text)
  if (!numerals) {
    const cuts = text.gaps.flatMap((gap, at) => (at === 0 || gap !== GAP.none ? [at] : []))
    const found = cuts.flatMap((start, at) =>
      numeralsIn(text, { start, end: cuts[at + 1] ?? text.gaps.length }),
    )
    numerals = new Map(found.map((numeral) => [numeral.end, numeral]))
    known.set(text, numerals)
  }
  return numerals
}
