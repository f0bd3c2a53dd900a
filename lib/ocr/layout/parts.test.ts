import fc from "fast-check"
import { fractionOf, WHOLE } from "@/lib/geometry/rect"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import { readInParts } from "./parts"

const textOf = (line, length = 3) => String.fromCodePoint(0x4e00 + line).repeat(length)

/** One character every 30 pixels, in lines `pitch` apart down a tall picture or leftwards in a wide one. */
function printedPicture(long, pitch, { wide = false, length = 3, breaksAfter = () => false } = {}) {
  const size = wide ? { width: long, height: 1000 } : { width: 1000, height: long }
  const lines = Array.from({ length: Math.floor((long - 30) / pitch) }, (_, line) => {
    const boxAt = (index, glyphs) => {
      const [along, across] = [(index * 30) / 1000, (line * pitch) / long]
      const [w, h] = [(glyphs * 30) / 1000, 30 / long]
      return wide ? { x: 1 - across - h, y: along, w: h, h: w } : { x: along, y: across, w, h }
    }
    return { line, text: textOf(line, length), boxAt }
  })
  const crops = []

  // A line that the crop has cut comes out as nonsense.
  async function pipeline({ rect }, _, { onProgress }) {
    const read = { text: "", blocks: [], turn: 0, furigana: [] }
    for (const { line, text, boxAt } of lines) {
      const box = fractionOf(rect, boxAt(0, length))
      const [from, to] = wide ? [box.x, box.x + box.w] : [box.y, box.y + box.h]
      if (to <= 0 || from >= 1) continue
      const seen = from < -1e-9 || to > 1 + 1e-9 ? "〓".repeat(length) : text
      if (read.text && breaksAfter(line - 1)) read.text += "\n"
      const start = read.text.length
      const characters = [...seen].map((each, index) => {
        return { text: each, offset: start + index, box: fractionOf(rect, boxAt(index, 1)) }
      })
      read.blocks.push({ text: seen, box, vertical: wide, characters })
      read.furigana.push({ start, end: start + 2, kana: `${line}` })
      read.text += seen
    }
    onProgress?.(1)
    return read
  }
  async function crop(rect) {
    crops.push(Math.round(wide ? rect.w * long : rect.h * long))
    return { rect }
  }
  return {
    lines,
    crops,
    read: (options) => readInParts(pipeline, { size, crop }, WHOLE, "auto", options),
  }
}

test("a long picture gives every line once, in order, with its breaks, boxes and furigana", async () => {
  const sizes = [fc.integer({ min: 4097, max: 20_000 }), fc.integer({ min: 32, max: 150 })]
  const property = fc.asyncProperty(...sizes, fc.boolean(), async (long, pitch, wide) => {
    const breaksAfter = (line) => line % 3 === 0
    const { lines, crops, read } = printedPicture(long, pitch, { wide, breaksAfter })
    const progress = []
    const { text, blocks, furigana } = await read({ onProgress: (share) => progress.push(share) })

    expect(text).toBe(
      lines
        .map((each) => each.text + (breaksAfter(each.line) ? "\n" : ""))
        .join("")
        .trim(),
    )
    expect(Math.max(...crops)).toBeLessThanOrEqual(4096)
    expect(furigana.map(({ start, end }) => text.slice(start, end))).toEqual(
      lines.map(({ line }) => textOf(line, 2)),
    )
    expect(blocks.map((block) => text[block.characters[2].offset])).toEqual(
      lines.map(({ line }) => textOf(line, 1)),
    )
    const [box, wanted] = [blocks.at(-1).characters[1].box, lines.at(-1).boxAt(1, 1)]
    for (const key of ["x", "y", "w", "h"]) expect(box[key]).toBeCloseTo(wanted[key], 6)
    expect(progress).toEqual([...progress].sort((a, b) => a - b))
    expect(progress.at(-1)).toBeCloseTo(1)
  })
  await fc.assert(property, { seed: 8, numRuns: 40 })
})

test("a large photo is read whole", async () => {
  const crop = jest.fn()
  await readInParts(async () => ({}), { size: { width: 8000, height: 4500 }, crop }, WHOLE, "auto")
  expect(crop.mock.calls).toEqual([[WHOLE]])
})

test("parts that together pass the limit of characters are refused, without reading on", async () => {
  const { read, crops } = printedPicture(90_000, 35, { length: 33 })
  await expect(read()).rejects.toThrow(TooMuchText)
  expect(crops.length).toBeLessThan(9)
})

test("a picture past the limit of length is refused unread", async () => {
  const { read, crops } = printedPicture(100_001, 5000)
  await expect(read()).rejects.toThrow(/too long.*Crop/)
  expect(crops).toEqual([])
})
