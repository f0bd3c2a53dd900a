import fc from "fast-check"
import { placeIn, pointIn } from "@/lib/ocr/core/line"
import { areaOf, connectedComponents } from "./components"
import { fitLine } from "./fit-line"

const SEEDED = { seed: 4, numRuns: 16 }

function gridOf(width, height, isSet) {
  const values = new Uint8Array(width * height).map((_, at) =>
    isSet(at % width, Math.floor(at / width)) ? 255 : 0,
  )
  return { width, height, values, corner: { x: 0, y: 0 }, scale: 1 }
}

function coreOf(line) {
  return gridOf(320, 320, (x, y) => {
    const { along, across } = placeIn(line, { x: x + 0.5, y: y + 0.5 })
    return Math.abs(along) < line.length / 2 && Math.abs(across) < line.thickness / 2
  })
}

test("blobs are the areas that a flood fill finds", async () => {
  const side = 9
  const cells = fc.array(fc.boolean(), { minLength: side * side, maxLength: side * side })
  const property = fc.asyncProperty(cells, async (set) => {
    const left = new Set(
      set.flatMap((isSet, at) => (isSet ? [`${at % side},${Math.floor(at / side)}`] : [])),
    )
    const flood = (x, y) =>
      left.delete(`${x},${y}`)
        ? 1 + flood(x - 1, y) + flood(x + 1, y) + flood(x, y - 1) + flood(x, y + 1)
        : 0
    const areas = set.map((_, at) => flood(at % side, Math.floor(at / side))).filter(Boolean)
    const blobs = await connectedComponents(
      gridOf(side, side, (x, y) => set[y * side + x]),
      128,
    )
    expect(blobs.map(areaOf)).toEqual(areas)
  })
  await fc.assert(property, { ...SEEDED, numRuns: 300 })
})

test("a core gives its line's place, direction and tilt, up to 15° either way", async () => {
  const degrees = fc.integer({ min: -15, max: 15 })
  const property = fc.asyncProperty(
    degrees,
    fc.integer({ min: 60, max: 280 }),
    fc.boolean(),
    async (tilt, length, vertical) => {
      const core = {
        centre: { x: 160, y: 160 },
        length,
        thickness: 8,
        angle: (tilt * Math.PI) / 180,
        vertical,
      }
      const grid = coreOf(core)
      const line = fitLine((await connectedComponents(grid, 128))[0], grid)
      expect(line.vertical).toBe(vertical)
      expect(Math.abs(line.angle - core.angle)).toBeLessThan(0.02)
      expect(Math.hypot(line.centre.x - 160, line.centre.y - 160)).toBeLessThan(1)
      expect(line.length).toBeGreaterThan(length)
      expect(line.curve).toBeUndefined()
    },
  )
  await fc.assert(property, SEEDED)
})

test("a bowed column is followed from end to end", async () => {
  const curve = Array.from({ length: 21 }, (_, step) => 0.14 * (step - 10) ** 2)
  const core = {
    centre: { x: 160, y: 160 },
    length: 300,
    thickness: 7,
    angle: 0,
    vertical: true,
    curve,
  }
  const grid = coreOf(core)
  const line = fitLine((await connectedComponents(grid, 128))[0], grid)
  for (const along of [-140, -70, 0, 70, 140]) {
    expect(Math.abs(placeIn(line, pointIn(core, along, 0)).across)).toBeLessThan(2)
  }
})
