import fc from "fast-check"
import { lineOf } from "@/tests/support/canned-recogniser"
import { characterAt, choicesFor, doubtfulOffsets, withCorrection } from "./corrections"

/** One block for each line, with a line break between them. */
function pageOf(lines) {
  let start = 0
  const blocks = lines.map((line) => {
    const [block] = lineOf(line).blocks
    for (const character of block.characters) character.offset += start
    start += line.length + 1
    return block
  })
  return { text: lines.join("\n"), blocks }
}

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

test("a corrected character is no longer doubtful, and can be changed back", () => {
  const read = lineOf("週未")
  Object.assign(read.blocks[0].characters[1], { confidence: 0.5, runnersUp: ["末", "朱"] })
  const corrected = withCorrection(read, 1, "末")
  expect(corrected.text).toBe("週末")
  expect(doubtfulOffsets(corrected).size).toBe(0)
  expect(choicesFor(characterAt(corrected, 1))).toEqual(["末", "未", "朱"])
  expect(read.text).toBe("週未")
})

test("after any correction the text, its blocks and every offset still agree", () => {
  const letters = fc.constantFrom("叱", "𠮟", "は", "ば", "A")
  const pages = fc.array(fc.string({ unit: letters, minLength: 1 }), { minLength: 1, maxLength: 4 })
  const property = fc.property(pages, fc.nat(), letters, (lines, which, choice) => {
    const page = pageOf(lines)
    const characters = page.blocks.flatMap((block) => block.characters)
    const misread = characters[which % characters.length]
    const corrected = withCorrection(page, misread.offset, choice)

    const wanted = page.blocks.map((block) =>
      block.characters.map((one) => (one === misread ? choice : one.text)).join(""),
    )
    expect(corrected).toMatchObject({ text: wanted.join("\n") })
    expect(corrected.blocks.map((block) => block.text)).toEqual(wanted)
    for (const { text, offset } of corrected.blocks.flatMap((block) => block.characters)) {
      expect(corrected.text.slice(offset, offset + text.length)).toBe(text)
    }
  })
  fc.assert(property, { seed: 6 })
})
