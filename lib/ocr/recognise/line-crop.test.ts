import fc from "fast-check"
import { HIGH, LOW, STEP } from "./input-shape"
import { cropLine, planCrop } from "./line-crop"

const SHAPE = { height: HIGH, fill: 1, margin: 0, pitch: HIGH }

function picture(width, height, colourAt) {
  const data = new Uint8Array(width * height * 4)
  for (let at = 0; at < width * height; at++) {
    data.set([...colourAt(at % width, Math.floor(at / width)), 255], at * 4)
  }
  return { width, height, data }
}

function colourIn(strip, column, row) {
  const at = (column * HIGH + row) * 4
  return [...strip.subarray(at, at + 3)]
}

test("a column is turned so that its top comes first and its right side is up", async () => {
  const pixels = picture(48, 96, (x, y) => [x, y, 0])
  const line = { centre: { x: 24, y: 48 }, length: 96, thickness: 48, angle: 0, vertical: true }
  const strip = await cropLine(pixels, planCrop(line, SHAPE))
  const [topRight, bottomLeft] = [colourIn(strip, 0, 0), colourIn(strip, 95, 47)]
  expect(Math.hypot(topRight[0] - 47, topRight[1])).toBeLessThan(2)
  expect(Math.hypot(bottomLeft[0], bottomLeft[1] - 95)).toBeLessThan(2)
})

test.each([2, 3, 4])("hairlines survive being shrunk %i times", async (scale) => {
  const side = HIGH * scale
  const pixels = picture(side, side, (x) => Array(3).fill(x % scale === 0 ? 0 : 240))
  const centre = { x: side / 2, y: side / 2 }
  const line = { centre, length: side, thickness: side, angle: 0, vertical: false }
  const [red] = colourIn(await cropLine(pixels, planCrop(line, SHAPE)), 20, 20)
  expect(Math.abs(red - (240 * (scale - 1)) / scale)).toBeLessThan(5)
})

test("any line, also one that leaves the crop, takes its colours from the crop alone", async () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true })
  const lines = fc.record({
    centre: fc.record({ x: between(-20, 60), y: between(-20, 60) }),
    length: between(1, 120),
    thickness: between(5, 400),
    angle: between(-0.8, 0.8),
    vertical: fc.boolean(),
  })
  const colour = [250, 120, 30]
  const holds = async (line, width, height, rows) => {
    const crop = planCrop(line, { ...SHAPE, height: rows })
    const strip = await cropLine(
      picture(width, height, () => colour),
      crop,
    )
    const isFaithful = (value, at) => at % 4 === 3 || Math.abs(value - colour[at % 4]) <= 4
    return crop.width % STEP === 0 && strip.every(isFaithful)
  }
  const side = fc.integer({ min: 1, max: 40 })
  await fc.assert(fc.asyncProperty(lines, side, side, fc.constantFrom(LOW, HIGH), holds), {
    seed: 1,
    numRuns: 40,
  })
})
