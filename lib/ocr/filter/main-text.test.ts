import { textOf } from "@/lib/ocr/core/text-line"
import { lineOf } from "@/tests/support/text-lines"
import { spellingOf } from "./kanji-readings"
import { separateMainText } from "./main-text"
import { withoutSlivers } from "./slivers"

const SMALL = { size: 10 }

/** White paper, with strokes in the rows from `inkFrom` down. */
function paper(width, height, inkFrom = height) {
  const data = new Uint8Array(width * height * 4).fill(255)
  for (let at = inkFrom * width; at < width * height; at++) {
    if ((at % width) % 7 < 3) data.fill(0, at * 4, at * 4 + 3)
  }
  return { width, height, data }
}

const asideOf = (lines, pixels) => separateMainText(lines, pixels).aside.map(textOf)

function centredOver(text, base) {
  const lines = [
    lineOf(text, 60 - text.length * 5, 5, SMALL),
    lineOf(base, 60 - base.length * 10, 16),
  ]
  return asideOf(lines, paper(120, 42))
}

test.each([
  ["かんじ", "漢字"],
  ["がっこう", "学校"],
  ["うけつけ", "受付"],
])("%s over %s is furigana", (text, base) => expect(centredOver(text, base)).toEqual([text]))

test.each([
  ["株式会社", "山田建設"],
  ["スタンプ", "ためる"],
  ["できたて", "お弁当です"],
])("%s over %s is small print", (text, base) => expect(centredOver(text, base)).toEqual([]))

test("a greeting that spells nothing of the name under it is text", () => {
  const lines = [lineOf("おかえり", 4, 8, SMALL), lineOf("商店街", 4, 20)]
  expect(asideOf(lines, paper(120, 46))).toEqual([])
})

test("furigana is set aside even where its base has taken it in", () => {
  const base = { ...lineOf("新聞を読みました", 4, 16), centre: { x: 84, y: 20 }, thickness: 32 }
  expect(asideOf([base, lineOf("しんぶん", 4, 5, SMALL)], paper(170, 42))).toEqual(["しんぶん"])
})

test("furigana stands right of a column, and small print left of it", () => {
  const base = lineOf("漢字", 20, 5, { vertical: true })
  const at = (x) =>
    asideOf([base, lineOf("かんじ", x, 10, { ...SMALL, vertical: true })], paper(60, 50))
  expect([at(41), at(7)]).toEqual([["かんじ"], []])
})

test("the furigana of a line below the box is set aside", () => {
  const lines = [lineOf("きのうは雨が降っていたので、", 4, 4), lineOf("としょ", 90, 31, SMALL)]
  expect(asideOf(lines, paper(290, 42))).toEqual(["としょ"])
})

test("a Latin line that the box cuts is set aside once it reads doubtfully", () => {
  const cut = (confidence) => {
    const line = { ...lineOf("Statlon", 4, 28, { size: 14, confidence: 0.98 }), length: 60 }
    line.characters[4].confidence = confidence
    return asideOf([lineOf("中央改札口", 4, 4), line], paper(110, 40, 28))
  }
  expect([cut(0.75), cut(0.98)]).toEqual([["Statlon"], []])
})

test("small print at the box's edge goes unread only if the edge runs through its ink", () => {
  const lines = [lineOf("今日は晴れです", 0, 0), { ...lineOf("明日は雨", 0, 26), thickness: 8 }]
  expect(withoutSlivers(lines, paper(140, 40, 32))).toEqual([lines[0]])
  expect(withoutSlivers(lines, paper(140, 40))).toEqual(lines)
})

test.each([
  ["学校", "がっこう", 1],
  ["人々", "ひとびと", 1],
  ["大人用", "おとなよう", 1],
  ["東京", "トウキヨウ", 1],
  ["東京", "きょうとう", 0.5],
  ["薔薇", "ねこ", 0],
])("of %s, %s spells this share: %d", (kanji, kana, share) => {
  expect(spellingOf([...kanji], kana).kanji).toBe(share)
})
