import { mapYielding } from "@/lib/async/time-slices"
import { around, grown, overlapOf, type Rect } from "@/lib/geometry/rect"
import { median } from "@/lib/numbers"
import { type Line, pointIn } from "@/lib/ocr/core/line"
import { areaOf, connectedComponents, type RowRun } from "./components"
import type { Grid } from "./probability-map"
import { LOOKS } from "./tuning"

/** A part of the crop, and the points for each pixel at which the detector should see it. */
export type Look = { area: Rect; scale: number }

/** Patches of fine detail that no line accounts for: print too small for this scale, perhaps. */
export async function unexplainedAreas(detail: Grid, lines: Line[]): Promise<Rect[]> {
  const threshold = Math.max(LOOKS.leastDetail, LOOKS.detailOverUsual * median(detail.values))
  const left = { ...detail, values: detail.values.slice() }
  // A page of print far too small to see can come back as one enormous line.
  const thickest = LOOKS.thickestExplaining / detail.scale
  await mapYielding(lines, (line) => line.thickness < thickest && wipe(left, line))
  return (await connectedComponents(left, threshold))
    .filter((component) => areaOf(component) >= LOOKS.leastDetailCells)
    .map((component) => grown(rectAround(component, detail), 1 / detail.scale))
}

/** Clears the line from the grid, with its furigana. */
function wipe({ values, width, height, corner, scale }: Grid, line: Line): void {
  const step = 0.7 / scale
  const halfLength = line.length / 2 + step
  const [top, bottom] = [-1.1 * line.thickness - step, 0.5 * line.thickness + step]
  for (let along = -halfLength; along < halfLength + step; along += step) {
    for (let across = top; across < bottom + step / 2; across += step) {
      const point = pointIn(line, along, across)
      const [x, y] = [(point.x - corner.x) * scale, (point.y - corner.y) * scale]
      if (x >= 0 && y >= 0 && x < width && y < height) values[(y | 0) * width + (x | 0)] = 0
    }
  }
}

function rectAround(component: RowRun[], { corner, scale }: Grid): Rect {
  return around(
    component.map(({ y, start, end }) => ({
      x: corner.x + start / scale,
      y: corner.y + y / scale,
      w: (end - start) / scale,
      h: 1 / scale,
    })),
  )
}

/** Gathers views that overlap into one, at the scale that most of them ask for. */
export function gather(views: Look[]): Look[] {
  let gathered: { area: Rect; scales: number[] }[] = []
  for (const { area, scale } of views) {
    let next = { area, scales: [scale] }
    for (;;) {
      const touched = gathered.filter((other) => overlapOf(other.area, next.area))
      if (touched.length === 0) break
      gathered = gathered.filter((other) => !touched.includes(other))
      const all = [next, ...touched]
      next = {
        area: around(all.map((each) => each.area)),
        scales: all.flatMap((each) => each.scales),
      }
    }
    gathered.push(next)
  }
  return gathered.map(({ area, scales }) => ({ area, scale: median(scales) }))
}
