import { lineOf } from "@/tests/support/canned-recogniser"
import { choicesFor, doubtfulOffsets } from "./choices"

test.each([
  ["は", [], "はばぱ"],
  ["プ", [], "プフブ"],
  ["っ", ["フ"], "っフつづ"],
  ["ヤ", [], "ヤャ"],
  ["ウ", [], "ウヴゥ"],
  ["ケ", [], "ケゲヶ"],
  ["ば", ["ぱ", " ", "ば"], "ばぱは"],
  ["未", ["末", "朱"], "未末朱"],
  ["ん", [], "ん"],
])("%s with runners-up %j offers %s", (text, runnersUp, expected) => {
  expect(choicesFor({ text, runnersUp })).toEqual([...expected])
})

test("only an unsure character with something to offer, that could change a word, is marked", () => {
  const result = lineOf("「未来は1ん")
  const [bracket, unsure, sure, kana, digit, alone] = result.blocks[0].characters
  Object.assign(bracket, { confidence: 0.4, runnersUp: ["『"] })
  Object.assign(unsure, { confidence: 0.4, runnersUp: ["末"] })
  Object.assign(sure, { confidence: 0.999, runnersUp: ["米"] })
  Object.assign(kana, { confidence: 0.4 })
  Object.assign(digit, { confidence: 0.4, runnersUp: ["ー"] })
  Object.assign(alone, { confidence: 0.4 })
  expect([...doubtfulOffsets(result)]).toEqual([unsure.offset, kana.offset, digit.offset])
})
