import { sumBy } from "es-toolkit/math"
import { forEachRow } from "@/lib/async/time-slices"
import { clustersOf } from "@/lib/clusters"
import type { Grid } from "./probability-map"

/** Touching points of one row of a grid, from `start` up to but not including `end`. */
export type RowRun = { y: number; start: number; end: number; total: number }

/** The connected areas of a grid that reach `threshold`, each as its runs from the top down. */
export async function connectedComponents(
  { values, width, height }: Grid,
  threshold: number,
): Promise<RowRun[][]> {
  const runs: RowRun[] = []
  const links: [RowRun, RowRun][] = []
  let above = 0
  await forEachRow(height, width, (y) => {
    const row = y * width
    const firstInRow = runs.length
    for (let x = 0; x < width; x++) {
      if (values[row + x] < threshold) continue
      const run = { y, start: x, end: x, total: 0 }
      for (; x < width && values[row + x] >= threshold; x++) run.total += values[row + x]
      run.end = x
      runs.push(run)
      while (above < firstInRow && runs[above].end <= run.start) above++
      for (let other = above; other < firstInRow && runs[other].start < run.end; other++) {
        links.push([runs[other], run])
      }
    }
    above = firstInRow
  })
  return clustersOf(runs, links)
}

export function areaOf(component: RowRun[]): number {
  return sumBy(component, ({ start, end }) => end - start)
}
