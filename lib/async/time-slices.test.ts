import { inPieces } from "./time-slices"

test("other tasks run between the pieces of long work, and every byte is reached once", async () => {
  let now = 0
  jest.spyOn(performance, "now").mockImplementation(() => now)
  const bytes = new Uint8Array(2 ** 20 + 4)
  let tappedAt = null
  setImmediate(() => {
    tappedAt = now
  })
  await inPieces(bytes, (piece) => {
    now += 10
    piece.set(piece.map((visits) => visits + 1))
  })
  expect(tappedAt).toBe(10)
  expect(new Set(bytes)).toEqual(new Set([1]))
})
