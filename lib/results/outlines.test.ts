import fc from "fast-check"
import { placeInside, WHOLE } from "@/lib/geometry/rect"
import { lineOf } from "@/tests/support/canned-recogniser"
import { characterOutlines, outlineAt, outlinesOf } from "./outlines"

const near = (rect) =>
  Object.fromEntries(Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value)]))
const CROP = { x: 0.2, y: 0.5, w: 0.4, h: 0.2 }

test("a word is outlined where it stands on the picture, not on the crop", () => {
  const recognised = { crop: CROP, result: lineOf("本を読む") }
  expect(outlinesOf(recognised, [{ start: 2, end: 4 }])).toEqual([
    { offset: 2, vertical: false, box: near({ x: 0.4, y: 0.5, w: 0.2, h: 0.2 }) },
  ])
})

test("a word that runs on to the next column has an outline in each", () => {
  const column = (text, start, x) => {
    const [block] = lineOf(text, { vertical: true }).blocks
    const characters = block.characters.map((character) => ({
      ...character,
      offset: character.offset + start,
      box: { ...character.box, x, w: 0.4 },
    }))
    return { ...block, characters }
  }
  const result = {
    text: "雨の東京に行",
    blocks: [column("雨の東", 0, 0.6), column("京に行", 3, 0)],
  }
  expect(outlinesOf({ crop: WHOLE, result }, [{ start: 2, end: 4 }])).toEqual([
    { offset: 2, vertical: true, box: near({ x: 0.6, y: 2 / 3, w: 0.4, h: 1 / 3 }) },
    { offset: 2, vertical: true, box: near({ x: 0, y: 0, w: 0.4, h: 1 / 3 }) },
  ])
})

test("a tap on any character takes its word, at any zoom and in both directions", () => {
  const wordLengths = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 12 })
  const frames = fc.record({
    x: fc.integer({ min: -3000, max: 100 }),
    y: fc.integer({ min: -3000, max: 100 }),
    w: fc.integer({ min: 50, max: 4000 }),
    h: fc.integer({ min: 50, max: 4000 }),
  })
  const property = fc.property(wordLengths, fc.boolean(), frames, (lengths, vertical, frame) => {
    let end = 0
    const words = lengths.map((length) => {
      end += length
      return { start: end - length, end }
    })
    const recognised = { crop: CROP, result: lineOf("字".repeat(end), { vertical }) }
    const outlines = outlinesOf(recognised, words)
    for (const { offset, box } of characterOutlines(recognised)) {
      const { x, y, w, h } = placeInside(frame, box)
      const tapped = outlineAt(outlines, frame, { x: x + w / 2, y: y + h / 2 })
      expect(tapped.offset).toBe(words.find((word) => offset < word.end).start)
    }
  })
  fc.assert(property, { seed: 6 })
})

test("small print is taken from a thumb's width away, and no further", () => {
  const outlines = [{ offset: 0, vertical: false, box: { x: 0.5, y: 0.5, w: 0.02, h: 0.02 } }]
  const frame = { x: 0, y: 0, w: 200, h: 200 }
  expect(outlineAt(outlines, frame, { x: 102, y: 122 })).toBe(outlines[0])
  expect(outlineAt(outlines, frame, { x: 102, y: 130 })).toBeNull()
})
