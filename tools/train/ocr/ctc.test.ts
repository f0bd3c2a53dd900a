import { alignLabel } from "./ctc"

test("a label's chance is the sum over its alignments", () => {
  const { cost, shares } = alignLabel(Float32Array.of(0.6, 0.4, 0.3, 0.7), 2, [1])
  const [first, second, both] = [0.4 * 0.3, 0.6 * 0.7, 0.4 * 0.7]
  expect(Math.exp(-cost)).toBeCloseTo(first + second + both)
  expect(shares[1]).toBeCloseTo((first + both) / (first + second + both))
})

test("a doubled character does not fit without a step for the blank between", () => {
  expect(alignLabel(Float32Array.of(0.5, 0.5, 0.5, 0.5), 2, [1, 1]).cost).toBe(Infinity)
})
