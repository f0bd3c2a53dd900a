import fc from "fast-check"
import { rowAt } from "./findings"
import { emsOf, piecesOf, wrapPieces } from "./text-lines"

/** Brackets mark the words: "[東京][へ]。". */
function wordsIn(marked) {
  let text = ""
  const rows = []
  for (const [part, word] of marked.matchAll(/\[(.+?)\]|./gsu)) {
    if (word) rows.push({ start: text.length, end: text.length + word.length, surface: "" })
    text += word ?? part
  }
  return { mode: "word", text, rows, words: rows }
}

const wrap = (findings, ems) => wrapPieces(piecesOf(findings), ems, ({ text }) => emsOf(text))
const linesOf = (marked, ems) =>
  wrap(wordsIn(marked), ems).map(({ pieces }) => pieces.map(({ text }) => text).join("|"))

test("wraps between words, and at the text's own line breaks", () => {
  expect(linesOf("[東京][へ][行った]\n𠮷[です]", 5)).toEqual(["東京|へ", "行った", "𠮷|です"])
})

test("takes a word along rather than start a line with a full stop or end one with 「", () => {
  expect(linesOf("[本][を][読む]。", 4)).toEqual(["本|を", "読む|。"])
  expect(linesOf("[本][に]「[星]」", 3)).toEqual(["本|に", "「|星|」"])
})

test("in Kanji mode each kanji is tapped by itself, under its word's furigana", () => {
  const word = { start: 0, end: 4, surface: "日曜日に", surfaceReading: "にちようびに" }
  const row = { literal: "日", start: 0, end: 1, entry: null }
  const findings = { mode: "kanji", text: "日曜日に", words: [word], rows: [row] }
  const [{ groups }] = piecesOf(findings, new Set([1]))
  expect(groups.map(({ kana, cells }) => [kana, ...cells.map(({ alone }) => alone)])).toEqual([
    ["にちようび", "kanji", "doubtful", "kanji"],
    [undefined, undefined],
  ])
  expect([rowAt(findings, 2), rowAt(findings, 3)]).toEqual([row, null])
})

test("every character is drawn once, in order, and only a lone piece overflows", () => {
  const parts = fc.constantFrom(
    "[東京]",
    "[食べさせられた]",
    "[は]",
    "。",
    "」",
    "𠮷",
    "A",
    "\n",
    "\ud800",
  )
  fc.assert(
    fc.property(
      fc.array(parts, { maxLength: 40 }),
      fc.integer({ min: 1, max: 14 }),
      (chosen, ems) => {
        const findings = wordsIn(chosen.join(""))
        const lines = wrap(findings, ems)
        const texts = lines.map(({ start, end }) => findings.text.slice(start, end))
        expect(texts.join("")).toBe(findings.text.replaceAll("\n", ""))
        lines.forEach(({ pieces }, index) => {
          if (pieces.length > 1) expect(emsOf(texts[index])).toBeLessThanOrEqual(ems + 1e-9)
        })
      },
    ),
    { seed: 1, numRuns: 300 },
  )
})
