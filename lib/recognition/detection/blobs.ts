import type { TextMap } from "./text-map"

/** Touching points of one row of the map, from `start` up to but not including `end`. */
export type Run = { y: number; start: number; end: number; chanceSum: number }

/** The connected areas of the map that reach `threshold`, each as its runs. */
export function findBlobs({ chances, width, height }: TextMap, threshold: number): Run[][] {
  const runs: Run[] = []
  const parents: number[] = []
  const rootOf = (run: number) => {
    let root = run
    while (parents[root] !== root) root = parents[root] = parents[parents[root]]
    return root
  }

  let above = 0
  for (let y = 0; y < height; y++) {
    const row = y * width
    const firstInRow = runs.length
    for (let x = 0; x < width; x++) {
      if (chances[row + x] < threshold) continue
      const start = x
      let chanceSum = 0
      for (; x < width && chances[row + x] >= threshold; x++) chanceSum += chances[row + x]
      const run = runs.push({ y, start, end: x, chanceSum }) - 1
      parents.push(run)
      while (above < firstInRow && runs[above].end <= start) above++
      for (let other = above; other < firstInRow && runs[other].start < x; other++) {
        parents[rootOf(other)] = rootOf(run)
      }
    }
    above = firstInRow
  }

  const blobs = new Map<number, Run[]>()
  runs.forEach((run, index) => {
    const blob = blobs.get(rootOf(index))
    if (blob) blob.push(run)
    else blobs.set(rootOf(index), [run])
  })
  return [...blobs.values()]
}
