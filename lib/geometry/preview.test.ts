import fc from "fast-check"
import { boxInPhoto } from "./preview"
import { placeInside, WHOLE } from "./rect"

const between = (min, max) => fc.double({ min, max, noNaN: true })
const anySize = fc.record({ width: between(200, 8000), height: between(200, 8000) })
const anyBox = fc.record({
  x: between(0, 0.5),
  y: between(0, 0.5),
  w: between(0.08, 0.5),
  h: between(0.05, 0.5),
})
const anyFraming = fc.record({ preview: anySize, box: anyBox, zoom: between(1, 8) })
const check = (...property) => fc.assert(fc.property(...property), { seed: 6, numRuns: 300 })

function expectSameRect(actual, expected) {
  for (const key of ["x", "y", "w", "h"]) expect(actual[key]).toBeCloseTo(expected[key], 6)
}

test("a wide frame in a square preview loses its sides, and zoom halves what is left", () => {
  const framing = { preview: { width: 400, height: 400 }, box: WHOLE, zoom: 1 }
  const photo = { width: 2000, height: 1000 }
  expectSameRect(boxInPhoto(framing, photo), { x: 0.25, y: 0, w: 0.5, h: 1 })
  expectSameRect(boxInPhoto({ ...framing, zoom: 2 }, photo), { x: 0.375, y: 0.25, w: 0.25, h: 0.5 })
})

test("the crop, drawn as the preview draws the photo, lands on the box", () => {
  check(anyFraming, anySize, (framing, photo) => {
    const { preview, box, zoom } = framing
    // The photo in fractions of the preview: the smallest that covers it, enlarged and centred.
    const wider = photo.width / photo.height / (preview.width / preview.height)
    const [w, h] = wider > 1 ? [wider * zoom, zoom] : [zoom, zoom / wider]
    const drawn = { x: (1 - w) / 2, y: (1 - h) / 2, w, h }
    expectSameRect(placeInside(drawn, boxInPhoto(framing, photo)), box)
  })
})

test("the crop lies within the photo, and has the box's shape", () => {
  check(anyFraming, anySize, (framing, photo) => {
    const { x, y, w, h } = boxInPhoto(framing, photo)
    expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(-1e-9)
    const { box, preview } = framing
    const onScreen = (box.w * preview.width) / (box.h * preview.height)
    expect((w * photo.width) / (h * photo.height) / onScreen).toBeCloseTo(1, 6)
  })
})

test("a photo that iOS has cut to the preview's shape gives the same print as the whole frame", () => {
  check(anyFraming, anySize, (framing, photo) => {
    const kept = boxInPhoto({ ...framing, box: WHOLE, zoom: 1 }, photo)
    const cut = { width: kept.w * photo.width, height: kept.h * photo.height }
    expectSameRect(placeInside(kept, boxInPhoto(framing, cut)), boxInPhoto(framing, photo))
  })
})
