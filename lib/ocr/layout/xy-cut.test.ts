import fc from "fast-check"
import { lineOf, paragraphOf, tilted } from "@/tests/support/text-lines"
import { assemble } from "./assemble"
import { groupLines } from "./groups"
import { orderGroups } from "./xy-cut"

const DOWN = { vertical: true }
const FIRST = ["春はあけぼのやう", "やう白くなりゆく", "山ぎは少し明かり", "て紫だちたる雲の"]
const SECOND = ["夏は夜月のころは", "さらなり闇もなほ", "蛍の多く飛びちが", "ひたる"]
const BOTH = `${FIRST.join("")}\n${SECOND.join("")}`

/** Checks the text in whatever order the lines are found, at any tilt up to 15°. */
function expectText(lines, text) {
  const shuffled = fc.shuffledSubarray(lines, { minLength: lines.length })
  const property = fc.property(shuffled, fc.integer({ min: -15, max: 15 }), (found, degrees) => {
    const groups = orderGroups(groupLines(tilted(found, (degrees * Math.PI) / 180)))
    expect(assemble(groups, { width: 1000, height: 1000 }).text).toBe(text)
  })
  fc.assert(property, { seed: 4, numRuns: 30 })
}

test("columns of rows are read left to right, under their heading", () => {
  const heading = lineOf("枕草子", 260, 0, { size: 50 })
  expectText(
    [heading, ...paragraphOf(FIRST, 100, 60), ...paragraphOf(SECOND, 290, 60)],
    `枕草子\n${BOTH}`,
  )
})

test("paragraphs that end at the same height do not interleave the columns", () => {
  const lines = [0, 200].flatMap((x) => [
    ...paragraphOf(FIRST, x, 0),
    ...paragraphOf(SECOND, x, 200),
  ])
  expectText(lines, `${BOTH}\n${BOTH}`)
})

test("tiers are read top to bottom, after a heading across them", () => {
  const tiers = [...paragraphOf(FIRST, 200, 70, DOWN), ...paragraphOf(SECOND, 200, 255, DOWN)]
  expectText([lineOf("枕草子", 100, 10, { size: 40 }), ...tiers], `枕草子\n${BOTH}`)
})

test("a headline on the right comes first, even beside the lower tier", () => {
  const tiers = [...paragraphOf(FIRST, 200, 0, DOWN), ...paragraphOf(SECOND, 200, 185, DOWN)]
  expectText([lineOf("枕草子", 240, 190, { ...DOWN, size: 50 }), ...tiers], `枕草子\n${BOTH}`)
})

test.each([
  ["a gutter", "\u3000"],
  ["a rule", "一"],
])("columns that were detected across %s are parted there", (_, between) => {
  const throughBoth = FIRST.map((text, index) => text + between + SECOND[index])
  expectText(paragraphOf(throughBoth, 200, 0, DOWN), BOTH)
})

test("a space within a paragraph's line parts nothing", () => {
  const lines = [lineOf("えっ？", 0, 0), lineOf("本当なの", 80, 0), ...paragraphOf(FIRST, 0, 32)]
  expectText(lines, `えっ？本当なの${FIRST.join("")}`)
})

test("speech bubbles are read from the right, panel by panel", () => {
  const bubble = (texts, x, y) => paragraphOf(texts, x, y, DOWN)
  const lines = [
    ...bubble(["どこへ", "行くの"], 400, 30),
    ...bubble(["ちょっと", "そこまで"], 100, 0),
    ...bubble(["気をつけて"], 380, 300),
  ]
  expectText(lines, "どこへ行くの\nちょっとそこまで\n気をつけて")
})

test("each dish keeps its own price, without the dots between them", () => {
  const dishes = paragraphOf(["親子丼…", "ざるそば", "天ぷら定食"], 0, 0)
  const prices = paragraphOf(["850円", "¥600", "1,200円（税込）"], 320, 0)
  expectText([...dishes, ...prices], "親子丼850円\nざるそば¥600\n天ぷら定食1,200円（税込）")
})

test.each([
  ["冷奴……300円", "冷奴300円"],
  ["大盛・100円", "大盛・100円"],
  ["500-800円", "500-800円"],
])("within one line, only leaders are dropped from %s", (read, text) => {
  expectText([lineOf(read, 0, 0)], text)
})

test("a vertical menu keeps each price with its dish, and small print apart", () => {
  const lines = [
    lineOf("冷奴", 200, 0, DOWN),
    lineOf("三〇〇円", 200, 250, DOWN),
    lineOf("国産大豆を使用", 182, 0, { ...DOWN, size: 11 }),
    lineOf("枝豆", 145, 0, DOWN),
    lineOf("二五〇円", 145, 250, DOWN),
  ]
  expectText(lines, "冷奴三〇〇円\n国産大豆を使用\n枝豆二五〇円")
})
