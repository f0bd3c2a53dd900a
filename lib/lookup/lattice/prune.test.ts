import { maxMarginalGapsOf } from "./prune"

test("measures each span against the best path", () => {
  const spans = [
    { start: 0, end: 1 },
    { start: 0, end: 2 },
    { start: 1, end: 3 },
    { start: 2, end: 3 },
    { start: 2, end: 4 },
    { start: 3, end: 5 },
  ]
  expect(maxMarginalGapsOf(spans, [-1, -4, -1, -1, 9, -1], 5)).toEqual([0, 3, 0, 3, Infinity, 0])
})
