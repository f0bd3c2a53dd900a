import { lineOf } from "@/tests/support/text-lines"
import { findFurigana } from "./find-furigana"

const SIDE = 200
const line = lineOf("漢字", 40, 80, { size: 40 })

/** Stripes on the line, and on a band above it where furigana would be. */
function glossedPixels() {
  const data = new Uint8Array(4 * SIDE * SIDE).fill(255)
  for (let y = 0; y < SIDE; y++) {
    const across = (y - line.centre.y) / line.thickness
    if (Math.abs(across) > 0.4 && Math.abs(across + 0.8) > 0.18) continue
    for (let x = 0; x < SIDE; x += 8) data.fill(0, 4 * (y * SIDE + x), 4 * (y * SIDE + x + 4))
  }
  return { width: SIDE, height: SIDE, data }
}

test.each([
  ["Japanese is read", 0.9, 1],
  ["romaji is not read", 0.1, 0],
])("beside a word, a band that looks like %s", async (_, japanese, readings) => {
  const classifier = async () => ({ steps: [{ japanese, latin: 1 - japanese }] })
  const lineModel = jest.fn(async () => ({ steps: [], ink: new Float32Array() }))
  await findFurigana([line], { pixels: glossedPixels(), classifier, lineModel })
  expect(lineModel).toHaveBeenCalledTimes(readings)
})
