import fc from "fast-check"
import { openLanguageModel } from "@/lib/ocr/recognise/language-model"
import { lineOf, paragraphOf, tilted } from "@/tests/support/text-lines"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { layOut } from "./lay-out"

let language
beforeAll(async () => {
  language = openLanguageModel(await nodeRuntime().readBytes("language.bin"))
})

const PAPER = { width: 100, height: 100, data: new Uint8Array(100 * 100 * 4) }
const textOf = async (lines, direction = "auto") =>
  (await layOut(lines, { pixels: PAPER, language, direction })).text

const DOWN = { vertical: true }
const FIRST = ["春はあけぼのやう", "やう白くなりゆく", "山ぎは少し明かり", "て紫だちたる雲の"]
const SECOND = ["夏は夜月のころは", "さらなり闇もなほ", "蛍の多く飛びちが", "ひたる"]
const BOTH = `${FIRST.join("")}\n${SECOND.join("")}`

/** Checks the text in whatever order the lines are found, at any tilt up to 15°. */
function expectText(lines, text) {
  const shuffled = fc.shuffledSubarray(lines, { minLength: lines.length })
  const property = fc.asyncProperty(
    shuffled,
    fc.integer({ min: -15, max: 15 }),
    async (found, degrees) => {
      expect(await textOf(tilted(found, (degrees * Math.PI) / 180))).toBe(text)
    },
  )
  return fc.assert(property, { seed: 4, numRuns: 30 })
}

test("columns of rows are read left to right, under their heading", async () => {
  const heading = lineOf("枕草子", 260, 0, { size: 50 })
  await expectText(
    [heading, ...paragraphOf(FIRST, 100, 60), ...paragraphOf(SECOND, 290, 60)],
    `枕草子\n${BOTH}`,
  )
})

test("paragraphs that end at the same height do not interleave the columns", async () => {
  const lines = [0, 200].flatMap((x) => [
    ...paragraphOf(FIRST, x, 0),
    ...paragraphOf(SECOND, x, 200),
  ])
  await expectText(lines, `${BOTH}\n${BOTH}`)
})

test("tiers are read top to bottom, after a heading across them", async () => {
  const tiers = [...paragraphOf(FIRST, 200, 70, DOWN), ...paragraphOf(SECOND, 200, 255, DOWN)]
  await expectText([lineOf("枕草子", 100, 10, { size: 40 }), ...tiers], `枕草子\n${BOTH}`)
})

test("a headline on the right comes first, even beside the lower tier", async () => {
  const tiers = [...paragraphOf(FIRST, 200, 0, DOWN), ...paragraphOf(SECOND, 200, 185, DOWN)]
  await expectText([lineOf("枕草子", 240, 190, { ...DOWN, size: 50 }), ...tiers], `枕草子\n${BOTH}`)
})

test.each([
  ["a gutter", "\u3000"],
  ["a rule", "一"],
])("columns that were detected across %s are parted there", async (_, between) => {
  const throughBoth = FIRST.map((text, index) => text + between + SECOND[index])
  await expectText(paragraphOf(throughBoth, 200, 0, DOWN), BOTH)
})

test("a space within a paragraph's line stays, and parts nothing", async () => {
  const lines = [lineOf("えっ？", 0, 0), lineOf("本当なの", 80, 0), ...paragraphOf(FIRST, 0, 32)]
  await expectText(lines, `えっ？ 本当なの${FIRST.join("")}`)
})

test("speech bubbles are read from the right, panel by panel", async () => {
  const bubble = (texts, x, y) => paragraphOf(texts, x, y, DOWN)
  const lines = [
    ...bubble(["どこへ", "行くの"], 400, 30),
    ...bubble(["ちょっと", "そこまで"], 100, 0),
    ...bubble(["気をつけて"], 380, 300),
  ]
  await expectText(lines, "どこへ行くの\nちょっとそこまで\n気をつけて")
})

test("each dish keeps its own price, without the dots between them", async () => {
  const dishes = paragraphOf(["親子丼…", "ざるそば", "天ぷら定食"], 0, 0)
  const prices = paragraphOf(["850円", "¥600", "1,200円（税込）"], 320, 0)
  await expectText(
    [...dishes, ...prices],
    "親子丼 850円\nざるそば ¥600\n天ぷら定食 1,200円（税込）",
  )
})

test.each([
  ["冷奴……300円", "冷奴300円"],
  ["大盛・100円", "大盛・100円"],
  ["500-800円", "500-800円"],
])("within one line, only leaders are dropped from %s", async (read, text) => {
  await expectText([lineOf(read, 0, 0)], text)
})

test("a vertical menu keeps each price with its dish, and small print apart", async () => {
  const lines = [
    lineOf("冷奴", 200, 0, DOWN),
    lineOf("三〇〇円", 200, 250, DOWN),
    lineOf("国産大豆を使用", 182, 0, { ...DOWN, size: 11 }),
    lineOf("枝豆", 145, 0, DOWN),
    lineOf("二五〇円", 145, 250, DOWN),
  ]
  await expectText(lines, "冷奴 三〇〇円\n国産大豆を使用\n枝豆 二五〇円")
})

test.each([
  ["figures", ["たんぱく質", "脂質", "食塩相当量"], ["6.2g", "12.0g", "0.4g"]],
  ["words", ["名称", "保存方法", "原産国"], ["焼き菓子", "直射日光を避ける", "日本"]],
])("a table of %s keeps each label with its value", async (_, labels, values) => {
  const text = labels.map((label, row) => `${label} ${values[row]}`).join("\n")
  await expectText([...paragraphOf(labels, 0, 0), ...paragraphOf(values, 170, 0)], text)
})

test("a value that takes two lines runs on", async () => {
  const values = paragraphOf(["小麦粉、砂糖、植物油脂、ショート", "ニング、食塩", "120g"], 120, 0)
  await expectText(
    [lineOf("原材料名", 0, 0), lineOf("内容量", 0, 64), ...values],
    "原材料名 小麦粉、砂糖、植物油脂、ショートニング、食塩\n内容量 120g",
  )
})

test("a wide gap between words stays as a space", async () => {
  await expectText(
    [lineOf("運転", 0, 0), lineOf("停止", 80, 0), lineOf("予約", 160, 0)],
    "運転 停止 予約",
  )
})

test("spaced-out print is one word, whichever way its characters were found", async () => {
  const spaced = [lineOf("お", 0, 0), lineOf("つ", 60, 0), lineOf("り", 120, 0, DOWN)]
  await expectText(spaced, "おつり")
})

test("a row of lone characters read as Vertical starts on the right", async () => {
  const lone = [..."口入"].map((text, index) => lineOf(text, 60 * index, 0, DOWN))
  expect((await textOf(lone, "vertical")).replace("\n", "")).toBe("入口")
})

test("a column that has taken in its furigana still runs on into the next", async () => {
  const [first, ...rest] = paragraphOf(
    ["昨日の午後は駅前の美術", "館で古い絵を見てから家", "に帰りました。"],
    200,
    0,
    DOWN,
  )
  await expectText(
    [{ ...first, thickness: 29 }, ...rest],
    "昨日の午後は駅前の美術館で古い絵を見てから家に帰りました。",
  )
})

test("two small lines before a large word come first, though they touch it", async () => {
  const small = [lineOf("毎日の", 0, 0), lineOf("食卓に", 0, 25)]
  await expectText([...small, lineOf("醤油", 55, -2, { size: 48 })], "毎日の\n食卓に\n醤油")
})

test("the pieces of lines around a can are joined, though they are out of line", async () => {
  await expectText(
    [
      lineOf("直射日光を避けて、", 0, 0),
      lineOf("涼しい所", 189, -12),
      lineOf("に保管してください。", 0, 30),
      lineOf("開けた", 209, 18),
      lineOf("後は早めにお飲みください。", 0, 60),
    ],
    "直射日光を避けて、涼しい所に保管してください。開けた後は早めにお飲みください。",
  )
})
