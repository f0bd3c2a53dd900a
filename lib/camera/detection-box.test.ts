import { boxLimitsIn, FIRST_BOX, shapeBoxFor } from "./detection-box"

const PREVIEW = { width: 400, height: 500 }

test("Vertical turns a wide box tall about its centre, and Horizontal turns it back", () => {
  const tall = shapeBoxFor("vertical", FIRST_BOX, PREVIEW, [])
  expect(tall.w * PREVIEW.width).toBeCloseTo(FIRST_BOX.h * PREVIEW.height)
  expect(tall.h * PREVIEW.height).toBeCloseTo(FIRST_BOX.w * PREVIEW.width)
  expect([tall.x + tall.w / 2, tall.y + tall.h / 2]).toEqual(
    [0.5, 0.5].map((at) => expect.closeTo(at)),
  )
  expect(shapeBoxFor("horizontal", tall, PREVIEW, []).w).toBeCloseTo(FIRST_BOX.w)
})

test("a box that already suits the direction is left alone, as is any under Auto", () => {
  const tall = { x: 0.4, y: 0.1, w: 0.2, h: 0.6 }
  expect(shapeBoxFor("vertical", tall, PREVIEW, [])).toBe(tall)
  expect(shapeBoxFor("auto", tall, PREVIEW, [])).toBe(tall)
  expect(shapeBoxFor("auto", FIRST_BOX, PREVIEW, [])).toBe(FIRST_BOX)
})

test("a box that holds columns is left as it was framed", () => {
  const [row, column] = [{ vertical: false }, { vertical: true }]
  expect(shapeBoxFor("vertical", FIRST_BOX, PREVIEW, [column])).toBe(FIRST_BOX)
  expect(shapeBoxFor("vertical", FIRST_BOX, PREVIEW, [row, column])).toBe(FIRST_BOX)
  expect(shapeBoxFor("vertical", FIRST_BOX, PREVIEW, [row])).not.toBe(FIRST_BOX)
})

test("the box stays clear of the status bar and the panel", () => {
  const { y, h } = boxLimitsIn(PREVIEW, { top: 47, bottom: 20 }).bounds
  expect(y * PREVIEW.height).toBeGreaterThan(47)
  expect((y + h) * PREVIEW.height).toBeLessThan(480)
})
