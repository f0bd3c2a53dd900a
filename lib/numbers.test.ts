import fc from "fast-check"
import { percentile } from "./numbers"

test("a percentile of bytes is that of the same numbers", () => {
  const shares = fc.double({ min: 0, max: 1, noNaN: true })
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1 }), shares, (bytes, share) => {
      expect(percentile(bytes, share)).toBe(percentile([...bytes], share))
    }),
    { seed: 1 },
  )
})
