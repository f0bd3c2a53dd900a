import { pixelsFromRaw, toRgba } from "./channel-order"

const PIXELS = [
  { R: 10, G: 20, B: 30, A: 40, X: 0 },
  { R: 50, G: 60, B: 70, A: 80, X: 0 },
]

function raw(pixelFormat, layout = pixelFormat) {
  const bytes = PIXELS.flatMap((pixel) => [...layout].map((channel) => pixel[channel]))
  return { buffer: Uint8Array.from(bytes).buffer, width: 2, height: 1, pixelFormat }
}

const bytesOf = async (given) => [...(await toRgba(await pixelsFromRaw(given))).data]

test.each(["RGBA", "BGRA", "ARGB", "ABGR"])(
  "%s keeps its colours and its alpha",
  async (format) => {
    expect(await bytesOf(raw(format))).toEqual([10, 20, 30, 40, 50, 60, 70, 80])
  },
)

test.each([
  ["RGBX", "RGBX"],
  ["BGRX", "BGRX"],
  ["XRGB", "XRGB"],
  ["XBGR", "XBGR"],
  ["RGB", "RGB"],
  ["BGR", "BGR"],
  ["RGB", "RGBX"],
])("%s laid out as %s comes out opaque", async (format, layout) => {
  expect(await bytesOf(raw(format, layout))).toEqual([10, 20, 30, 255, 50, 60, 70, 255])
})

test("an unknown format is an error, not a picture in the wrong colours", async () => {
  await expect(pixelsFromRaw(raw("unknown", "RGBA"))).rejects.toThrow("pixel format")
})

test.each(["BGRA", "BGR"])(
  "a large picture in %s is put right to its last pixel",
  async (order) => {
    const [width, height] = [401, 301]
    const bytes = new Uint8Array(width * height * order.length)
    bytes.set([3, 2, 1], bytes.length - order.length)
    const given = { buffer: bytes.buffer, width, height, pixelFormat: order }
    expect((await bytesOf(given)).slice(-4, -1)).toEqual([1, 2, 3])
  },
)
