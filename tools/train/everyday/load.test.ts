import { openNodeDictionary } from "@/tools/node/database"
import { labelText } from "./load"
import { parseLine } from "./notation"
import { overlapTest } from "./overlap"

const dictionary = openNodeDictionary()
const labelled = (line) => labelText(dictionary, parseLine(line))

test("a line gives its text, entries, readings, keywords and names", async () => {
  const { text, words, names, faults } = await labelled(
    "堺@さかい へ 行った:いく=go | ねこ を _ かって:飼う ?ぷぷ",
  )
  expect(text).toBe("堺へ行った\nねこを かってぷぷ")
  expect(faults).toEqual([])
  expect(names).toEqual([{ start: 0, end: 1, reading: "さかい" }])
  expect(words).toHaveLength(5)
  expect(words[1]).toMatchObject({
    headword: "行く",
    said: "いった",
    keywords: ["go"],
    otherIds: [],
  })
  expect(words[4]).toMatchObject({ headword: "飼う", start: 10, end: 13 })
})

test("a label that the dictionary does not bear out is a fault, and labels nothing", async () => {
  const { words, faults } = await labelled("猫:いぬ 猫=aeroplane 猫椅子")
  expect(words).toEqual([])
  expect(faults).toEqual([
    "猫:いぬ has no entry that is written いぬ",
    "猫=aeroplane has no such sense",
    "猫椅子 is not in the dictionary",
  ])
})

test("a text repeats a scored one if it equals it or shares twelve characters in a row", () => {
  const repeats = overlapTest(["押す。", "きのうの夜は駅の前で友だちと会いました"])
  expect(repeats("押す")).toBe(true)
  expect(repeats("実は、夜は 駅の前で友だちと会いそびれた")).toBe(true)
  expect(repeats("駅の前で友だちと別れた")).toBe(false)
})
