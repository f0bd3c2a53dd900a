import { lineOf } from "@/tests/support/text-lines"
import { kanjiRunsOf, spansOf } from "./furigana-spans"

function furiganaOf(text, ...above) {
  const base = lineOf(text, 0, 100)
  const small = above.flatMap(
    ([kana, x, confidence]) => lineOf(kana, x, 89, { size: 10, confidence }).characters,
  )
  return spansOf(small, kanjiRunsOf(base.characters, base), base).map(
    ({ kanji, kana }) => `${kanji.map((each) => each.text).join("")} ${kana}`,
  )
}

test("furigana is shared out among the words under it", () => {
  expect(furiganaOf("東の空を見る", ["ひがし", -5], ["そら", 40], ["み", 85])).toEqual([
    "東 ひがし",
    "空 そら",
    "見 み",
  ])
})

test("furigana takes only its own part of a compound", () => {
  expect(furiganaOf("国際会議場", ["かいぎ", 45])).toEqual(["会議 かいぎ"])
})

test("furigana takes a kanji from beyond the basic plane", () => {
  expect(furiganaOf("𠮷田さん", ["よしだ", 5])).toEqual(["𠮷田 よしだ"])
})

test("furigana that spells nothing is kept only if it is clear", () => {
  expect(furiganaOf("小鳥遊さん", ["たかなし", 10])).toEqual(["小鳥遊 たかなし"])
  expect(furiganaOf("小鳥遊さん", ["たかなし", 10, 0.6])).toEqual([])
})
