import { readFileSync } from "node:fs"
import path from "node:path"
import fc from "fast-check"
import { toSearchText } from "@/lib/dictionary/search-text"
import { openNodeDatabase } from "@/scripts/node/database"
import { FIXTURES } from "@/scripts/paths"
import { lookUpKanji } from "./kanji"
import { searchDictionary } from "./search"
import { LONGEST_TEXT } from "./tuning"
import { lookUpWords } from "./words"

const db = openNodeDatabase()
const rowsOf = (text) => lookUpWords(db, text)
const headwordsOf = async (text) => (await rowsOf(text)).map(({ entry }) => entry.headword)
const pitfalls = readFileSync(path.join(FIXTURES, "pitfalls.jsonl"), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line))

test.each(pitfalls)("$kind: $text gives $headword", async ({ text, start, entryIds, reading }) => {
  const { entry } = (await rowsOf(text)).find((row) => row.start === start)
  expect(entryIds).toContain(entry.id)
  expect(toSearchText(entry.readings[0]).key).toBe(toSearchText(reading).key)
})

test("shows a word as it is usually written, and its particles quietly", async () => {
  const rows = await rowsOf("私の犬は庭へ走る")
  expect(rows.map(({ entry }) => entry.headword)).toEqual([
    "私",
    "の",
    "犬",
    "は",
    "庭",
    "へ",
    "走る",
  ])
  expect(rows.filter((row) => row.grammatical).map((row) => row.romaji)).toEqual(["no", "wa", "e"])
})

test("keeps only the senses of the printed spelling and reading", async () => {
  const [{ entry }] = await rowsOf("今日")
  expect(entry.readings[0]).toBe("きょう")
  expect(entry.senses[0].gloss).toContain("today")
  expect(entry.senses.flatMap(({ gloss }) => gloss)).not.toContain("nowadays")
})

test.each([
  ["食べさせられなかった", "食べる", "たべさせられなかった", "causative, passive, negative, past"],
  ["来ない", "来る", "こない", "negative"],
  ["来ました", "来る", "きました", "polite, past"],
  ["読んじゃった", "読む", "よんじゃった", "completion, past"],
  ["高くなかった", "高い", "たかくなかった", "negative, past"],
  ["勉強しています", "勉強", "べんきょうしています", "with する, progressive, polite"],
])("explains %s", async (text, headword, said, steps) => {
  const [row, ...rest] = await rowsOf(text)
  expect([row.entry.headword, row.surfaceReading, rest]).toEqual([headword, said, []])
  expect(row.steps.map(({ name }) => name).join(", ")).toBe(steps)
})

test.each([
  ["書いた", "書く", true],
  ["書った", "書く", false],
  ["行いた", "行く", false],
  ["読んた", "読む", false],
  ["帰ない", "帰る", false],
  ["食べった", "食べる", false],
  ["食べられさせる", "食べる", false],
  ["食べませない", "食べる", false],
  ["高かります", "高い", false],
  ["きれかった", "きれい", false],
])("%s as a form of %s is %s", async (text, key, isForm) => {
  const matches = await searchDictionary(db, toSearchText(text))
  const whole = matches.filter(({ start, end }) => start === 0 && end === text.length)
  expect(whole.some((match) => match.key === key)).toBe(isForm)
})

test("offers homographs, and first of all a longer match that it passed over", async () => {
  const [went] = await rowsOf("行った")
  const headwords = [went, ...went.alternatives].map(({ entry }) => entry.headword)
  expect(headwords).toEqual(expect.arrayContaining(["行く", "行う"]))
  const [today] = await rowsOf("今日は仕事が多い。")
  expect(today.alternatives[0]).toMatchObject({ surface: "今日は", romaji: "konnichiwa" })
})

test.each([
  ["三人", "さんにん"],
  ["一本", "いっぽん"],
  ["二十日", "はつか"],
  ["16匹", "じゅうろっぴき"],
  ["三百本", "さんびゃっぽん"],
  ["24人", "にじゅうよにん"],
  ["1,600円", "せんろっぴゃくえん"],
])("says %s as %s", async (text, said) => {
  expect((await rowsOf(`${text}です`)).map((row) => row.surfaceReading)).toContain(said)
})

test.each([
  ["試合後に", "ご"],
  ["毎日水を飲む", "みず"],
])("reads the third kanji of %s as %s", async (text, reading) => {
  expect((await rowsOf(text))[1].entry.readings[0]).toBe(reading)
})

test("marks the printed characters, however they are encoded", async () => {
  const rows = await rowsOf("😀ｶﾞﾗｽと學\n校")
  expect(rows.map(({ start, end, surface }) => [start, end, surface])).toEqual([
    [2, 6, "ｶﾞﾗｽ"],
    [6, 7, "と"],
    [7, 10, "學校"],
  ])
})

test("keeps short lines apart, and joins spaced letters", async () => {
  expect(await headwordsOf("女\n男\n非常口")).toEqual(["女", "男", "非常口"])
  expect(await headwordsOf("営 業 中")).toEqual(["営業中"])
})

test("leaves names and cut endings unmatched", async () => {
  expect(await headwordsOf("田中さんとマリアンヌ")).toEqual(["さん", "と"])
  expect(await headwordsOf("ました。駅の前")).toEqual(["駅", "の", "前"])
})

test("a wrong character spoils only its own word", async () => {
  expect(await headwordsOf("私は毎日学枚へ行きます。")).toEqual(
    expect.arrayContaining(["私", "は", "毎日", "へ", "行く"]),
  )
})

test("takes odd characters as unmatched, and refuses only text past the limit", async () => {
  expect(await headwordsOf("'\"%_\ud800猫\0😀")).toEqual(["猫"])
  await expect(rowsOf("あ".repeat(LONGEST_TEXT + 1))).rejects.toThrow("too long")
})

test("rows are in order, apart and inside any text", async () => {
  const unit = fc.constantFrom(
    ..."食べたしてのはっーぁ々ゞ日本人三1,ｶﾞスA \n。%𠮟㌔",
    "\u3099",
    "\ufe0f",
    "\udc00",
  )
  const holds = async (text) => {
    let at = 0
    for (const row of await rowsOf(text)) {
      expect(row.start).toBeGreaterThanOrEqual(at)
      expect(row.end).toBeGreaterThan(row.start)
      expect(row.alternatives.every(({ start }) => start === row.start)).toBe(true)
      at = row.end
    }
    expect(at).toBeLessThanOrEqual(text.length)
  }
  await fc.assert(fc.asyncProperty(fc.string({ unit, maxLength: 20 }), holds), {
    seed: 1,
    numRuns: 300,
  })
})

test("Kanji mode gives each kanji once, with or without an entry", async () => {
  const rows = await lookUpKanji(db, "生きる生A髙鿕")
  expect(rows.map(({ literal, start }) => [literal, start])).toEqual([
    ["生", 0],
    ["髙", 5],
    ["鿕", 6],
  ])
  expect(rows[0].entry).toMatchObject({ onyomi: ["セイ", "ショウ"], strokes: 5 })
  expect(rows[0].entry.kunyomi).toContain("い.きる")
  expect(rows[1].entry.meanings).toContain("tall")
  expect(rows[2].entry).toBeNull()
  expect(await lookUpKanji(db, "かなだけ")).toEqual([])
})
