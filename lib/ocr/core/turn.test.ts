import fc from "fast-check"
import { oppositeOf, TURNS, turnedRect } from "@/lib/geometry/turn"
import { coloursOf } from "@/lib/pictures/pixels"
import { turnedPixels } from "./turn"

const numbered = (width, height) => ({
  width,
  height,
  data: new Uint8Array(Int32Array.from({ length: width * height }, (_, at) => at).buffer),
})

test("a turn is clockwise", async () => {
  expect([...coloursOf(await turnedPixels(numbered(3, 2), 90))]).toEqual([3, 0, 4, 1, 5, 2])
})

test("a pixel goes where its rectangle goes, and the opposite turn brings it back", async () => {
  const side = fc.integer({ min: 1, max: 9 })
  const holds = fc.asyncProperty(
    side,
    side,
    fc.nat(),
    fc.constantFrom(...TURNS),
    async (w, h, any, turn) => {
      const at = any % (w * h)
      const turned = await turnedPixels(numbered(w, h), turn)
      const cell = { x: (at % w) / w, y: Math.floor(at / w) / h, w: 1 / w, h: 1 / h }
      const { x, y } = turnedRect(cell, turn)
      const place = Math.round(y * turned.height) * turned.width + Math.round(x * turned.width)
      expect(coloursOf(turned)[place]).toBe(at)
      expect(await turnedPixels(turned, oppositeOf(turn))).toEqual(numbered(w, h))
    },
  )
  await fc.assert(holds, { seed: 1 })
})
