import { inkBeside, inkOf, linesAround } from "./ink"

const [WIDTH, HEIGHT] = [200, 120]

function painted(bars, { ground = 220, ink = 30 } = {}) {
  const data = new Uint8Array(WIDTH * HEIGHT * 4).fill(ground)
  for (const { x, y, w, h } of bars) {
    for (let row = y; row < y + h; row++) {
      data.fill(ink, (row * WIDTH + x) * 4, (row * WIDTH + x + w) * 4)
    }
  }
  return { data, width: WIDTH, height: HEIGHT }
}

test.each([
  ["dark on light", {}],
  ["light on dark", { ground: 20, ink: 200 }],
])("一 in %s is offered as a line, and as a square glyph", (_, colours) => {
  const pixels = painted([{ x: 60, y: 56, w: 80, h: 8 }], colours)
  const [line, square] = linesAround(inkOf(pixels), pixels)
  expect(line.thickness).toBeLessThan(12)
  expect(Math.abs(square.thickness - 80)).toBeLessThan(4)
  expect(Math.hypot(square.centre.x - 100, square.centre.y - 60)).toBeLessThan(3)
})

test("a faint stain is no ink", () => {
  expect(inkOf(painted([{ x: 60, y: 40, w: 80, h: 40 }], { ink: 210 })).points).toEqual([])
})

test("ink beside a line is unexplained, unless the box's edge has cut it", () => {
  const print = { x: 60, y: 40, w: 40, h: 40 }
  const line = { centre: { x: 80, y: 60 }, length: 40, thickness: 40, angle: 0, vertical: false }
  const shareWith = (other) => {
    const pixels = painted([print, other])
    const ink = inkOf(pixels)
    return inkBeside(ink, [line], pixels).points.length / ink.points.length
  }
  expect(shareWith({ ...print, x: 120 })).toBeCloseTo(0.5, 1)
  expect(shareWith({ x: 0, y: 0, w: WIDTH, h: 10 })).toBe(0)
})
