import fc from "fast-check"
import { toHalf } from "./float16-weights"
import { quantise } from "./int8-quantisation"

test.each([
  [0, 0],
  [1, 0x3c00],
  [-2, 0xc000],
  [1 / 3, 0x3555],
  [1.9999, 0x4000],
  [65504, 0x7bff],
  [2 ** -24, 1],
])("%d is stored as the half %i", (value, bits) => expect(toHalf(value)).toBe(bits))

test("rounded weights stay within a step each, and keep their sum", () => {
  const column = fc.array(fc.integer({ min: -1000, max: 1000 }), {
    minLength: 1,
    maxLength: 400,
    size: "max",
  })
  const holds = (weights) => {
    const { rounded, scales } = quantise(
      { values: Float32Array.from(weights), dims: [weights.length, 1] },
      63,
    )
    const misses = weights.map((weight, at) => weight / scales[0] - rounded[at])
    expect(Math.max(...misses.map(Math.abs))).toBeLessThan(1)
    expect(Math.abs(misses.reduce((sum, miss) => sum + miss))).toBeLessThan(0.501)
  }
  fc.assert(fc.property(column, holds), { seed: 1 })
})
