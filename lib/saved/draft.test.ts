import { wordMatch } from "@/tests/support/saved-items"
import { sourceAround, summaryOf, trimGlosses } from "./draft"
import { charactersOf, withinLimits } from "./limits"

const FAMILY = "👨‍👩‍👧"

test("a word is kept with the reading that fits and its first senses", () => {
  expect(summaryOf(wordMatch("方", "ほう", "direction", "side", "type", "field"))).toEqual({
    kind: "word",
    key: "方",
    reading: "ほう",
    glossSummary: "direction; side; type",
  })
})

test("a kanji is kept with all its readings, or with none if it has no entry", () => {
  const entry = { meanings: ["life", "birth"], onyomi: ["セイ"], kunyomi: ["い.きる"] }
  expect(summaryOf({ literal: "生", entry })).toEqual({
    kind: "kanji",
    key: "生",
    reading: "セイ、い.きる",
    glossSummary: "life, birth",
  })
  expect(summaryOf({ literal: "鿿", entry: null })).toMatchObject({ key: "鿿", reading: "" })
})

test("a long summary ends in an ellipsis at 200 characters", () => {
  expect(trimGlosses("a".repeat(201))).toBe(`${"a".repeat(199)}…`)
})

test.each([0, 100, 500, 990])(
  "of a long page, the 300 characters kept hold the word at %d",
  (at) => {
    const before = "𠮷".repeat(at)
    const page = `${before}日本語${"あ".repeat(990 - at)}`
    const source = sourceAround({ start: before.length, end: before.length + 3 }, page)
    expect(charactersOf(source)).toHaveLength(300)
    expect(source).toMatch(/^𠮷*日本語あ*$/u)
  },
)

test("limits count characters as people see them", () => {
  const atTheLimit = { note: FAMILY.repeat(500), tag: "か\u3099".repeat(30) }
  expect(withinLimits(atTheLimit)).toEqual({ kept: atTheLimit, warning: "" })
  expect(withinLimits({ note: FAMILY.repeat(501), tag: "か\u3099".repeat(31) })).toEqual({
    kept: atTheLimit,
    warning: "The note was trimmed to 500 characters. The tag was trimmed to 30 characters.",
  })
})
