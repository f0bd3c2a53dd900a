import { withoutSpareSpaces, withoutStrayStrokes } from "./normalise"

const seenAt = (text, steps) =>
  [...text].map((each, index) => ({ text: each, firstStep: steps[index], lastStep: steps[index] }))
const textOf = (characters) => characters.map(({ text }) => text).join("")

test.each([
  ["天丼 800円", [0, 4, 8, 12, 14, 16, 20], "天丼 800円"],
  ["東 京 駅", [0, 4, 8, 12, 16], "東京駅"],
  [" a b ", [0, 2, 3, 4, 6], "a b"],
])("only spaces that part words are kept in '%s'", (text, steps, kept) => {
  expect(textOf(withoutSpareSpaces(seenAt(text, steps)))).toBe(kept)
})

test.each([
  ["/なんだ|", "なんだ"],
  ["1/2個", "1/2個"],
  ["||", ""],
])("strokes are dropped from the ends of '%s' alone", (text, kept) => {
  expect(textOf(withoutStrayStrokes(seenAt(text, [])))).toBe(kept)
})
