import { lineOf } from "@/tests/support/text-lines"
import { isFurigana } from "./furigana"
import { withoutSlivers } from "./slivers"

const CROP = { width: 400, height: 400 }
const SMALL = { size: 10 }
const over = (text, base) =>
  isFurigana(lineOf(text, 100, 89, SMALL), [lineOf(base, 100, 100)], 20, CROP)

test.each([
  ["かんじ", "漢字"],
  ["ライバル", "好敵手"],
  ["ヽヽヽ", "まさか"],
])("%s over %s is left out", (text, base) => expect(over(text, base)).toBe(true))

test.each([
  ["株式会社", "山田建設"],
  ["スタンプ", "ためる"],
  ["ようこそ、みなさん。", "動物園"],
])("%s over %s is small print", (text, base) => expect(over(text, base)).toBe(false))

test("furigana stands right of a column, and small print left of it", () => {
  const base = lineOf("漢字", 100, 100, { vertical: true })
  const at = (x) =>
    isFurigana(lineOf("かんじ", x, 100, { ...SMALL, vertical: true }), [base], 20, CROP)
  expect([at(121), at(89)]).toEqual([true, false])
})

test("the furigana of a line below the box is left out, but kana alone in the box is not", () => {
  const atTheEdge = lineOf("かんじ", 100, 388, SMALL)
  expect(isFurigana(atTheEdge, [], 20, CROP)).toBe(true)
  expect(isFurigana(atTheEdge, [], 10, CROP)).toBe(false)
})

test("a slice of a line at the box's edge is dropped, and small print inside is not", () => {
  const main = lineOf("今日は晴れです", 0, 0)
  const slice = { ...lineOf("明日は雨が降る", 0, 386), thickness: 8 }
  const smallPrint = lineOf("気象庁", 0, 200, { size: 8 })
  expect(withoutSlivers([main, slice, smallPrint], CROP)).toEqual([main, smallPrint])
})
