import { toRgba } from "./channel-order"

const PIXELS = [
  { R: 10, G: 20, B: 30, A: 40, X: 0 },
  { R: 50, G: 60, B: 70, A: 80, X: 0 },
]

function raw(pixelFormat, layout = pixelFormat) {
  const bytes = PIXELS.flatMap((pixel) => [...layout].map((channel) => pixel[channel]))
  return { buffer: Uint8Array.from(bytes).buffer, width: 2, height: 1, pixelFormat }
}

test.each(["RGBA", "BGRA", "ARGB", "ABGR"])("%s keeps its colours and its alpha", (format) => {
  expect([...toRgba(raw(format)).data]).toEqual([10, 20, 30, 40, 50, 60, 70, 80])
})

test.each([
  ["RGBX", "RGBX"],
  ["BGRX", "BGRX"],
  ["XRGB", "XRGB"],
  ["XBGR", "XBGR"],
  ["RGB", "RGB"],
  ["BGR", "BGR"],
  ["RGB", "RGBX"],
])("%s laid out as %s comes out opaque", (format, layout) => {
  expect([...toRgba(raw(format, layout)).data]).toEqual([10, 20, 30, 255, 50, 60, 70, 255])
})

test("an unknown format is an error, not a picture in the wrong colours", () => {
  expect(() => toRgba(raw("unknown", "RGBA"))).toThrow("pixel format")
})
