import fc from "fast-check"
import { dragBox, fitBox, gripAt, MIDDLE } from "./box"

const SLACK = 1e-9
const between = (min, max) => fc.double({ min, max, noNaN: true })
const side = fc.constantFrom(-1, 0, 1)
const anyRect = fc.record({
  x: between(-1, 2),
  y: between(-1, 2),
  w: between(0, 2),
  h: between(0, 2),
})
const anyLimits = fc.record({
  bounds: fc.record({
    x: between(0, 0.2),
    y: between(0, 0.2),
    w: between(0.3, 0.8),
    h: between(0.3, 0.8),
  }),
  smallest: fc.constant({ w: 0.08, h: 0.05 }),
})
const anyShift = fc.record({ x: between(-2, 2), y: between(-2, 2) })
const check = (...property) => fc.assert(fc.property(...property), { seed: 6, numRuns: 300 })

test("no drag takes a box out of bounds or below the smallest size", () => {
  check(anyRect, fc.record({ x: side, y: side }), anyShift, anyLimits, (from, grip, by, limits) => {
    const { x, y, w, h } = dragBox(fitBox(from, limits), grip, by, limits)
    const { bounds, smallest } = limits
    const margins = [
      ...[x - bounds.x, y - bounds.y, w - smallest.w, h - smallest.h],
      ...[bounds.x + bounds.w - x - w, bounds.y + bounds.h - y - h],
    ]
    expect(Math.min(...margins)).toBeGreaterThan(-SLACK)
  })
})

test("moving keeps the size, and resizing keeps the edges that are not held", () => {
  check(anyRect, anyShift, anyLimits, (from, by, limits) => {
    const box = fitBox(from, limits)
    expect(dragBox(box, MIDDLE, by, limits)).toMatchObject({ w: box.w, h: box.h })
    const resized = dragBox(box, { x: -1, y: 1 }, by, limits)
    expect(resized.x + resized.w).toBeCloseTo(box.x + box.w)
    expect(resized.y).toBeCloseTo(box.y)
  })
})

test("at any size, every handle is under its drawing and has a 44-point target", () => {
  const length = fc.integer({ min: 12, max: 400 })
  check(length, length, side, side, (w, h, x, y) => {
    const box = { x: 100, y: 100, w, h }
    const handle = { x: 100 + (w * (x + 1)) / 2, y: 100 + (h * (y + 1)) / 2 }
    expect(gripAt(handle, box)).toEqual({ x, y })
    const across = Array.from({ length: 600 }, (_, at) => gripAt({ ...handle, x: at + 0.25 }, box))
    if (x !== 0) expect(across.filter((grip) => grip?.x === x)).toHaveLength(44)
  })
})

test("a touch well outside the box takes hold of nothing", () => {
  expect(gripAt({ x: 150, y: 60 }, { x: 100, y: 100, w: 100, h: 100 })).toBeNull()
})
