import { readFileSync } from "node:fs"
import path from "node:path"
import fc from "fast-check"
import { toSearchText } from "@/lib/japanese/search-text"
import { openNodeDictionary } from "@/tools/node/database"
import { FIXTURES } from "@/tools/node/paths"
import { BATCH_LENGTH, LONGEST_TEXT } from "./core/tuning"
import { lookUpWords } from "./words"

const dictionary = openNodeDictionary()
const rowsOf = (text) => lookUpWords(dictionary, text)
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

test("offers homographs, and first of all a longer match that it passed over", async () => {
  const [went] = await rowsOf("行った")
  const headwords = [went, ...went.alternatives].map(({ entry }) => entry.headword)
  expect(headwords).toEqual(expect.arrayContaining(["行く", "行う"]))
  const [today] = await rowsOf("今日は仕事が多い。")
  const longest = today.alternatives[today.closeCall ? 1 : 0]
  expect(longest).toMatchObject({ surface: "今日は", romaji: "konnichiwa" })
})

test.each([
  ["三人", "さんにん"],
  ["一本", "いっぽん"],
  ["二十日", "はつか"],
  ["16匹", "じゅうろっぴき"],
  ["三百本", "さんびゃっぽん"],
  ["24人", "にじゅうよにん"],
  ["1,600円", "せんろっぴゃくえん"],
  ["1袋", "ひとふくろ"],
  ["4袋", "よんふくろ"],
  ["1丁目", "いっちょうめ"],
  ["10年後", "じゅうねんご"],
  ["No.3 580円", "ごひゃくはちじゅうえん"],
])("says %s as %s", async (text, said) => {
  expect((await rowsOf(`${text}です`)).map((row) => row.surfaceReading)).toContain(said)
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

test("leaves unlisted names and cut endings unmatched", async () => {
  expect(await headwordsOf("田中さんとマリアンヌ")).toEqual(["田中", "さん", "と"])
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

test("reads a sentence the same wherever it stands on a page, and marks it there", async () => {
  const sentence = "父は「駅へ行った。」と言い、会議を行った。"
  const repeats = Math.ceil((3 * BATCH_LENGTH) / sentence.length)
  const alone = await rowsOf(sentence)
  const expected = Array.from({ length: repeats }, (_, at) =>
    alone.map(({ start, entry }) => [start + at * sentence.length, entry.id]),
  )
  const page = await rowsOf(sentence.repeat(repeats))
  expect(page.map(({ start, entry }) => [start, entry.id])).toEqual(expected.flat())
})
