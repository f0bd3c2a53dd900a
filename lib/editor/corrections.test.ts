import fc from "fast-check"
import { WHOLE } from "@/lib/geometry/rect"
import { lineOf } from "@/tests/support/canned-recogniser"
import { corrected, correctionOf } from "./corrections"

/** One block for each line, one above the other, with a line break between them. */
function pageOf(...lines) {
  let start = 0
  const blocks = lines.map((line, row) => {
    const [block] = lineOf(line).blocks
    for (const character of block.characters) {
      character.offset += start
      Object.assign(character.box, { y: row / lines.length, h: 1 / lines.length })
    }
    start += line.length + 1
    return block
  })
  return { crop: WHOLE, result: { text: lines.join("\n"), blocks, turn: 0, furigana: [] } }
}

const charactersOf = ({ blocks }) => blocks.flatMap((block) => block.characters)
const correct = (page, at, text) => correctionOf(page, charactersOf(page.result)[at], text)

test("a correction follows its print into another crop, and waits while it is outside", () => {
  const correction = correct(pageOf("今週未は"), 2, "末")
  const textIn = (crop, text) => corrected({ ...pageOf(text), crop }, [correction]).text
  expect(textIn({ ...WHOLE, x: 0.25, w: 0.75 }, "週未は")).toBe("週末は")
  expect(textIn({ ...WHOLE, x: 0.25, w: 0.75 }, "週朱は")).toBe("週末は")
  expect(textIn({ ...WHOLE, w: 0.5 }, "今週")).toBe("今週")
})

test("deleting a stray mark costs no real character once the mark is no longer seen", () => {
  const page = pageOf("出一口")
  Object.assign(page.result.blocks[0].characters[1].box, { x: 0.45, w: 0.1 })
  const deletion = correct(page, 1, "")
  expect(corrected(page, [deletion]).text).toBe("出口")
  expect(corrected(pageOf("出口"), [deletion]).text).toBe("出口")
})

test("an added character is not repeated once it has been recognised", () => {
  const page = pageOf("買た")
  const addition = correct(page, 0, "買っ")
  expect(corrected(page, [addition]).text).toBe("買った")
  expect(corrected(pageOf("買った"), [addition]).text).toBe("買った")
})

test("printed furigana stays with its characters", () => {
  const page = pageOf("一額に")
  page.result.furigana = [{ start: 1, end: 2, kana: "ひたい" }]
  expect(corrected(page, [correct(page, 0, "")]).furigana).toEqual([
    { start: 0, end: 1, kana: "ひたい" },
  ])
})

test("after any corrections the text, its blocks and every offset still agree", () => {
  const unit = fc.constantFrom("叱", "𠮟", "は", "ば", "A")
  const pages = fc.array(fc.string({ unit, minLength: 1 }), { minLength: 1, maxLength: 4 })
  const edits = fc.array(fc.tuple(fc.nat(), fc.string({ unit, maxLength: 3 })))
  const property = fc.property(pages, edits, (lines, edits) => {
    const page = pageOf(...lines)
    const all = charactersOf(page.result)
    const typed = new Map(edits.map(([at, text]) => [all[at % all.length], text]))
    const result = corrected(
      page,
      edits.map(([at, text]) => correct(page, at % all.length, text)),
    )

    const wanted = page.result.blocks.map((block) =>
      block.characters.map((one) => typed.get(one) ?? one.text).join(""),
    )
    expect(result.text).toBe(wanted.join("\n"))
    expect(result.blocks.map((block) => block.text)).toEqual(wanted)
    for (const { text, offset } of charactersOf(result)) {
      expect(result.text.slice(offset, offset + text.length)).toBe(text)
      const source = result.sources.get(offset)
      expect(typed.get(source) ?? source.text).toContain(text)
    }
  })
  fc.assert(property, { seed: 6 })
})
