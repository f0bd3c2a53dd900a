import { centreOf } from "@/lib/ocr/core/text-line"
import { lineOf } from "@/tests/support/text-lines"
import { INVENTED, labelsOf, MISREAD, RIGHT } from "./labels"

function printed(text, x, y, { role = "main", ...options } = {}) {
  const line = lineOf(text, x, y, options)
  return { text, role, line, centres: line.characters.map(centreOf) }
}

test("each glyph is right, misread or invented", () => {
  expect(labelsOf(lineOf("ドア川》", 0, 0), [printed("ドアツ", 0, 0)])).toEqual({
    verdicts: [RIGHT, RIGHT, MISREAD, INVENTED],
    exact: false,
  })
})

test("a line that stops short of the print is not exact", () => {
  const truth = [printed("ミルク", 0, 0)]
  expect(labelsOf(lineOf("ミルク", 0, 0), truth).exact).toBe(true)
  expect(labelsOf(lineOf("ルク", 20, 0), truth)).toEqual({ verdicts: [RIGHT, RIGHT], exact: false })
})

test("a row across columns is misread, and whatever is read in Hangul is invented", () => {
  const columns = ["あれ", "これ"].map((text, at) => printed(text, 20 * at, 0, { vertical: true }))
  expect(labelsOf(lineOf("あこ", 0, 0), columns).verdicts).toEqual([MISREAD, MISREAD])
  const hangul = printed("출구", 0, 0, { role: "hangul" })
  expect(labelsOf(lineOf("杏子", 0, 0), [hangul]).verdicts).toEqual([INVENTED, INVENTED])
})
