import { placeIn } from "@/lib/ocr/core/line"
import { coloursOf, lightnessOf } from "@/lib/pictures/pixels"
import { printed, set, TYPEFACE } from "@/tests/support/scenes"
import { KIND_NAMES, photograph, pixelsOf, stageScene } from "./scene"
import { truthOf } from "./truth"
import { withFurigana } from "./vocabulary"
import { toHalfWidth } from "./writer"

const WORDS = [
  { text: "空", reading: "そら", english: "sky" },
  { text: "学校", reading: "がっこう", english: "school" },
  { text: "食べる", reading: "たべる", english: "eat" },
  { text: "バナナ", reading: "バナナ", english: "banana" },
]
const SENTENCE = [
  { text: "雨", furigana: "あめ" },
  { text: "がやんだので、" },
  { text: "公園", furigana: "こうえん" },
  { text: "へいった。" },
]
const MATERIALS = {
  typefaces: [TYPEFACE],
  vocabulary: { common: WORDS, rare: WORDS, sentences: [SENTENCE] },
}

async function sceneOf(kind, seed) {
  const { design, view, random } = stageScene(kind, MATERIALS, seed)
  return photograph(design, view, random)
}

test("a seed gives the same picture every time, and another seed another", async () => {
  const [one, again, other] = [
    await sceneOf("packet", 5),
    await sceneOf("packet", 5),
    await sceneOf("packet", 6),
  ]
  expect(again).toEqual(one)
  expect(other.jpeg).not.toEqual(one.jpeg)
  expect((await pixelsOf(one.jpeg)).width).toBeGreaterThan(0)
})

// The test's font has no Hangul.
test.each(KIND_NAMES.filter((kind) => kind !== "wayfinding"))(
  "the truth of a %s scene holds together",
  (kind) => {
    for (let seed = 1; seed <= 5; seed++) {
      const { design, view } = stageScene(kind, MATERIALS, seed)
      const { text, lines, furigana } = truthOf(design.lines, view)
      const main = lines.filter(({ role }) => role === "main")
      expect(
        main
          .map((line) => line.text)
          .join("")
          .replace(/\s/g, ""),
      ).toBe(text.replace(/\s/g, ""))
      for (const { start, end } of furigana)
        expect(text.slice(start, end)).toMatch(/^[空学校食雨公園]+$/)
      for (const { line, centres } of main) {
        for (const centre of centres) {
          expect(
            Math.min(centre.x, centre.y, view.width - centre.x, view.height - centre.y),
          ).toBeGreaterThan(0)
          expect(Math.abs(placeIn(line, centre).across)).toBeLessThan(line.thickness / 2)
        }
      }
    }
  },
)

test("ー lies down in a row, and stands in a column", () => {
  const darkColumns = (pixels) =>
    new Set(
      [...coloursOf(pixels)].flatMap((colour, at) =>
        lightnessOf(colour) < 100 ? at % pixels.width : [],
      ),
    ).size
  expect(darkColumns(printed(set("ー")))).toBeGreaterThan(20)
  expect(darkColumns(printed(set("ー", { vertical: true })))).toBeLessThan(6)
})

test("two digits share a cell in a column", () => {
  const [one, two, month] = set("12月", { vertical: true }).lines[0].glyphs
  expect([one.y, two.y, month.y]).toEqual([0.5, 0.5, 1.5])
  expect(one.x).toBeLessThan(two.x)
})

test("furigana leaves out the okurigana", () => {
  expect(withFurigana(WORDS[2])).toEqual([{ text: "食", furigana: "た" }, { text: "べる" }])
})

test("a till prints voicing marks apart", () => expect(toHalfWidth("パンダー")).toBe("ﾊﾟﾝﾀﾞｰ"))
