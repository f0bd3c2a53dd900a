import fc from "fast-check"
import { boundsOf, facing, placeIn, pointIn, refitted } from "./line"

const SEEDED = { seed: 4, numRuns: 200 }
const between = (min, max) => fc.double({ min, max, noNaN: true })
const straightLines = fc.record({
  centre: fc.record({ x: between(0, 4000), y: between(0, 4000) }),
  length: between(10, 2000),
  thickness: between(5, 200),
  angle: between(-0.5, 0.5),
  vertical: fc.boolean(),
})
const lines = fc
  .tuple(straightLines, fc.option(fc.array(between(-30, 30), { minLength: 2 }), { nil: undefined }))
  .map(([line, curve]) => ({ ...line, curve }))

function expectSamePoint(one, other) {
  expect(Math.hypot(one.x - other.x, one.y - other.y)).toBeLessThan(1e-6)
}

test("the next line lies below a row and left of a column", () => {
  const row = { centre: { x: 0, y: 0 }, length: 10, thickness: 2, angle: 0, vertical: false }
  expectSamePoint(pointIn(row, 3, 1), { x: 3, y: 1 })
  expectSamePoint(pointIn({ ...row, vertical: true }, 3, 1), { x: -1, y: 3 })
})

test("placeIn undoes pointIn, also on a curve", () => {
  const property = fc.property(
    lines,
    between(-1500, 1500),
    between(-300, 300),
    (line, along, across) => {
      const place = placeIn(line, pointIn(line, along, across))
      expectSamePoint({ x: place.along, y: place.across }, { x: along, y: across })
    },
  )
  fc.assert(property, SEEDED)
})

test("a shortened line still ends on the curve of the whole", () => {
  const property = fc.property(lines, between(-0.4, 0.5), (line, share) => {
    const head = refitted(line, { end: share * line.length })
    expectSamePoint(pointIn(head, head.length / 2, 0), pointIn(line, share * line.length, 0))
    expectSamePoint(pointIn(head, -head.length / 2, 0), pointIn(line, -line.length / 2, 0))
  })
  fc.assert(property, SEEDED)
})

test("a line covers the same place whichever way it is read", () => {
  const property = fc.property(straightLines, (line) => {
    const turned = boundsOf(facing(line, !line.vertical))
    for (const [side, value] of Object.entries(boundsOf(line)))
      expect(turned[side]).toBeCloseTo(value)
  })
  fc.assert(property, SEEDED)
})
