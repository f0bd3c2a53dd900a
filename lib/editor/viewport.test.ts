import fc from "fast-check"
import { dragBox } from "@/lib/geometry/box"
import { placeInside, WHOLE } from "@/lib/geometry/rect"
import {
  cropLimits,
  frameOf,
  framing,
  isPan,
  magnifying,
  panned,
  partInView,
  revealing,
  zoomed,
} from "./viewport"

const between = (min, max) => fc.double({ min, max, noNaN: true })
const stages = fc.record({
  picture: fc.record({
    width: fc.integer({ min: 1, max: 20_000 }),
    height: fc.integer({ min: 1, max: 20_000 }),
  }),
  area: fc.record({
    x: between(0, 40),
    y: between(0, 120),
    w: between(100, 1400),
    h: between(100, 900),
  }),
})
const viewports = fc.record({ zoom: between(1, 8), x: between(-1, 2), y: between(-1, 2) })
const steps = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) })
const crops = fc
  .tuple(between(0, 1), between(0, 1), between(0.01, 1), between(0.01, 1))
  .map(([x, y, w, h]) => ({ x: x * (1 - w), y: y * (1 - h), w, h }))

const always = (...property) => fc.assert(fc.property(...property), { seed: 6 })

function expectInside(inner, outer) {
  const slack = 1e-4
  expect(inner.x).toBeGreaterThanOrEqual(outer.x - slack)
  expect(inner.y).toBeGreaterThanOrEqual(outer.y - slack)
  expect(inner.x + inner.w).toBeLessThanOrEqual(outer.x + outer.w + slack)
  expect(inner.y + inner.h).toBeLessThanOrEqual(outer.y + outer.h + slack)
}

const SQUARE = { picture: { width: 1000, height: 1000 }, area: { x: 20, y: 60, w: 300, h: 300 } }
const MIDDLE = { zoom: 1, x: 0.5, y: 0.5 }

test("an imported picture opens whole, in its own proportions", () => {
  always(stages, (stage) => {
    const viewport = framing(stage, WHOLE)
    const frame = frameOf(stage, viewport)
    expect(viewport.zoom).toBe(1)
    expectInside(frame, stage.area)
    expect(frame.w / frame.h / (stage.picture.width / stage.picture.height)).toBeCloseTo(1)
  })
})

test("a photo opens with all of its crop in sight", () => {
  always(stages, crops, (stage, crop) => {
    expectInside(placeInside(frameOf(stage, framing(stage, crop)), crop), stage.area)
  })
  expect(framing(SQUARE, { x: 0.4, y: 0.45, w: 0.2, h: 0.1 }).zoom).toBeCloseTo(4)
})

test("no pan opens a gap beside a picture that overflows, or moves one that fits", () => {
  always(stages, viewports, steps, (stage, viewport, step) => {
    const { area } = stage
    const frame = frameOf(stage, panned(stage, viewport, step))
    for (const [start, length] of ["xw", "yh"]) {
      const before = frame[start] - area[start]
      const after = area[start] + area[length] - frame[start] - frame[length]
      if (frame[length] > area[length]) expect(Math.max(before, after)).toBeLessThan(1e-6)
      else expect(before).toBeCloseTo(after)
    }
  })
})

test("a pan follows the finger, and turns back at once from an edge", () => {
  const atEdge = panned(SQUARE, { ...MIDDLE, zoom: 4 }, { x: 5000, y: 0 })
  expect(frameOf(SQUARE, atEdge).x).toBeCloseTo(20)
  expect(frameOf(SQUARE, panned(SQUARE, atEdge, { x: -30, y: 0 })).x).toBeCloseTo(-10)
})

test("the zoom stays between 1× and 8×", () => {
  always(stages, viewports, between(0.001, 1000), steps, (stage, viewport, factor, at) => {
    const { zoom } = zoomed(stage, viewport, factor, at, at)
    expect(zoom).toBeCloseTo(Math.min(8, Math.max(1, viewport.zoom * factor)))
  })
})

test("zooming in keeps the print under the fingers, also at the limit", () => {
  const fingers = fc.record({ x: between(20, 320), y: between(60, 360) })
  always(viewports, between(1, 20), fingers, (viewport, factor, at) => {
    const before = frameOf(SQUARE, viewport)
    const after = frameOf(SQUARE, zoomed(SQUARE, viewport, factor, at, at))
    expect((at.x - after.x) / after.w).toBeCloseTo((at.x - before.x) / before.w, 6)
    expect((at.y - after.y) / after.h).toBeCloseTo((at.y - before.y) / before.h, 6)
  })
})

test("two fingers that move together carry the picture", () => {
  const viewport = { ...MIDDLE, zoom: 4 }
  const moved = zoomed(SQUARE, viewport, 1, { x: 100, y: 100 }, { x: 140, y: 90 })
  expect(frameOf(SQUARE, moved).x - frameOf(SQUARE, viewport).x).toBeCloseTo(40)
  expect(frameOf(SQUARE, moved).y - frameOf(SQUARE, viewport).y).toBeCloseTo(-10)
})

test("a crop keeps its size on the print when it is moved, at any zoom", () => {
  always(stages, viewports, crops, (stage, viewport, crop) => {
    const limits = cropLimits(frameOf(stage, viewport), crop)
    const moved = dragBox(crop, { x: 0, y: 0 }, { x: 0.1, y: -0.1 }, limits)
    expect(moved).toMatchObject({ w: crop.w, h: crop.h })
    expectInside(moved, WHOLE)
  })
})

test("one of a paperback's thirty columns can be cropped at 1×", () => {
  const limits = cropLimits(frameOf(SQUARE, MIDDLE), WHOLE)
  expect(dragBox(WHOLE, { x: 1, y: 0 }, { x: -1, y: 0 }, limits).w).toBeLessThan(1 / 30)
})

test("a drag pans wherever the crop has no room to move, and along the view's edge", () => {
  const [inside, edge, corner] = [
    { x: 0, y: 0 },
    { x: -1, y: 0 },
    { x: -1, y: -1 },
  ]
  const view = { x: 0, y: 0, w: 0.5, h: 0.5 }
  expect(isPan(inside, { x: 0.1, y: 0.1, w: 0.3, h: 0.3 }, view)).toBe(false)
  expect(isPan(inside, { x: 0.2, y: 0, w: 0.05, h: 1 }, view)).toBe(false)
  expect(isPan(inside, { x: 0.1, y: 0.1, w: 0.8, h: 0.8 }, view)).toBe(true)
  expect(isPan(inside, view, view)).toBe(true)
  expect(isPan(edge, WHOLE, view)).toBe(true)
  expect(isPan(corner, WHOLE, view)).toBe(false)
  expect(isPan(edge, WHOLE, WHOLE)).toBe(false)
})

test("a picked word is brought into sight at the same zoom, and then stays put", () => {
  always(stages, viewports, crops, (stage, viewport, word) => {
    const moved = revealing(stage, viewport, [word]) ?? viewport
    const middle = { x: word.x + word.w / 2, y: word.y + word.h / 2, w: 0, h: 0 }
    expectInside(middle, partInView(stage, moved))
    expect(moved.zoom).toBe(viewport.zoom)
    expect(revealing(stage, moved, [word])).toBeNull()
  })
})

test("a magnified character lies inside its tile", () => {
  always(stages, crops, ({ picture }, place) => {
    expectInside(placeInside(magnifying(picture, place, 48), place), { x: 0, y: 0, w: 48, h: 48 })
  })
})
