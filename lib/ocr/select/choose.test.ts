import { sumBy } from "es-toolkit/math"
import fc from "fast-check"
import { textOf } from "@/lib/ocr/core/text-line"
import { lineOf } from "@/tests/support/text-lines"
import { choose, gainOf, holdsJapanese, leadersAmong, withoutStrays } from "./choose"
import { rivalsAmong } from "./hypothesis"

const likely = (right) => ({ right, misread: 1 - right, invented: 0 })
const INVENTED = { right: 0.02, misread: 0.03, invented: 0.95 }

function scored(line, verdictOf = () => likely(0.99)) {
  const verdicts = [...textOf(line).replaceAll(" ", "")].map(verdictOf)
  return { ...line, verdicts, exact: verdicts.reduce((all, { right }) => all * right, 1) }
}

const textsOf = (lines) => lines.map(textOf).sort()

test("a row across a bubble's columns gives way to them, though it is the best single line", () => {
  const columns = ["あれ", "これ", "それ"].map((text, index) =>
    scored(lineOf(text, 20 * index, 0, { vertical: true })),
  )
  const row = scored(lineOf("あこそ", 0, 0))
  expect(gainOf(row)).toBeGreaterThan(gainOf(columns[0]))
  expect(textsOf(choose([row, ...columns]))).toEqual(["あれ", "これ", "それ"])
})

test("a whole word wins over its pieces, and over a rival that leaves its end out", () => {
  const pool = [lineOf("一", 0, 0), lineOf("部", 20, 0), lineOf("一部", 0, 0)]
  expect(textsOf(choose(pool.map((line) => scored(line))))).toEqual(["一部"])
})

test("no two chosen lines are rivals, and together they gain as much as any one line", () => {
  const cell = fc.integer({ min: 0, max: 5 })
  const anyLine = fc
    .tuple(cell, cell, cell, fc.boolean(), fc.double({ min: 0, max: 1, noNaN: true }))
    .map(([x, y, more, vertical, right]) =>
      scored(lineOf("字".repeat(1 + more), 20 * x, 20 * y, { vertical }), () => likely(right)),
    )
  const holds = fc.property(fc.array(anyLine, { maxLength: 12 }), (pool) => {
    const chosen = choose(pool)
    expect([...rivalsAmong(chosen).values()].flat()).toEqual([])
    expect(sumBy(chosen, gainOf)).toBeGreaterThanOrEqual(Math.max(0, ...pool.map(gainOf)) - 1e-9)
  })
  fc.assert(holds, { seed: 1 })
})

test("a misread line leads at its place although it is not chosen, and a crack in a wall does not", () => {
  const sure = scored(lineOf("出口", 0, 0))
  const misread = scored(lineOf("炭燵", 0, 40), () => likely(0.1))
  const crack = scored(lineOf("人", 0, 80), () => INVENTED)
  const pool = [sure, misread, crack]
  expect(choose(pool)).toEqual([sure])
  expect(leadersAmong(pool)).toEqual([sure, misread])
})

test("an invented glyph does not make Latin print count as Japanese", () => {
  const line = lineOf("OPEN口", 0, 0)
  expect(holdsJapanese(scored(line))).toBe(true)
  expect(holdsJapanese(scored(line, (text) => (text === "口" ? INVENTED : likely(1))))).toBe(false)
})

test.each([
  ["出口 杏子 Exit", "出口 Exit"],
  ["杏子 出口", "出口"],
  ["出口 杏子", "出口"],
])("what was read in Hangul is taken out of %s", (text, left) => {
  const line = scored(lineOf(text, 0, 0), (each) => ("杏子".includes(each) ? INVENTED : likely(1)))
  expect(textOf(withoutStrays(line))).toBe(left)
})
