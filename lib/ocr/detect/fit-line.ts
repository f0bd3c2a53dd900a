import { sumBy } from "es-toolkit/math"
import { median } from "@/lib/numbers"
import { headingOf, type Line, refitted } from "@/lib/ocr/core/line"
import { LEAST_CURVE } from "@/lib/ocr/core/tuning"
import { areaOf, type RowRun } from "./components"
import type { Grid } from "./probability-map"
import { CORE } from "./tuning"

/** A short stretch of a core: how many points it has, and how far across its middle lies. */
type Slice = { points: number; across: number }

/** The line whose core the detector marked with this component, in pixels of the crop. */
export function fitLine(component: RowRun[], { corner, scale }: Grid): Line {
  const axis = axisOf(component)
  const { start, end, slices, step } = sliceUp(component, axis)
  const core = median(slices.map(({ points }) => points)) / step
  const shortness = Math.min(1, core / (end - start))
  const share = CORE.share.long + (CORE.share.square - CORE.share.long) * Math.sqrt(shortness)
  const thickness = Math.max(core - CORE.blur, core / 2) / share
  const beyond = Math.max(0, thickness - core) / 2
  const line = refitted(
    { ...axis, length: end - start, thickness, curve: curveOf(slices, thickness) },
    { start: -(end - start) / 2 - beyond, end: (end - start) / 2 + beyond },
  )
  const heading = headingOf(line)
  const shift = (start + end) / 2
  return {
    ...line,
    centre: {
      x: corner.x + (line.centre.x + shift * heading.x) / scale,
      y: corner.y + (line.centre.y + shift * heading.y) / scale,
    },
    length: line.length / scale,
    thickness: thickness / scale,
    curve: line.curve?.map((stray) => stray / scale),
  }
}

/** The rectangle with the component's own moments. */
function axisOf(component: RowRun[]): Line {
  const area = areaOf(component)
  const mean = (of: (x: number, y: number, width: number) => number) =>
    sumBy(
      component,
      ({ y, start, end }) => (end - start) * of((start + end) / 2, y + 0.5, end - start),
    ) / area
  const centre = { x: mean((x) => x), y: mean((_, y) => y) }
  const wide = mean((x, _, width) => (x - centre.x) ** 2 + width ** 2 / 12)
  const tall = mean((_, y) => (y - centre.y) ** 2 + 1 / 12)
  const slant = mean((x, y) => 2 * (x - centre.x) * (y - centre.y))

  const length = Math.sqrt(6 * (wide + tall + Math.hypot(wide - tall, slant)))
  const thickness = area / length
  const vertical = tall > wide
  const angle = Math.atan2(vertical ? -slant : slant, Math.abs(wide - tall)) / 2
  const hasAxis = length > CORE.leastElongation * thickness
  return { centre, length, thickness, angle: hasAxis ? angle : 0, vertical }
}

function sliceUp(component: RowRun[], axis: Line) {
  const { x: headingX, y: headingY } = headingOf(axis)
  const alongAt = (x: number, y: number) =>
    (x + 0.5 - axis.centre.x) * headingX + (y + 0.5 - axis.centre.y) * headingY
  let [start, end] = [0, 0]
  for (const run of component) {
    const [first, last] = [alongAt(run.start, run.y), alongAt(run.end - 1, run.y)]
    start = Math.min(start, first - 0.5, last - 0.5)
    end = Math.max(end, first + 0.5, last + 0.5)
  }

  const count = Math.max(1, Math.round((end - start) / (CORE.sliceLength * axis.thickness)))
  const step = (end - start) / count
  const slices = Array.from({ length: count }, (): Slice => ({ points: 0, across: 0 }))
  for (const run of component) {
    let along = alongAt(run.start, run.y) - start
    let across =
      (run.y + 0.5 - axis.centre.y) * headingX - (run.start + 0.5 - axis.centre.x) * headingY
    for (let x = run.start; x < run.end; x++, along += headingX, across -= headingY) {
      const slice = slices[(along / step) | 0]
      slice.points++
      slice.across += (across - slice.across) / slice.points
    }
  }
  return { start, end, slices, step }
}

/** The core's middle, smoothed so that a page's curve stays and a single 。 pulls it nowhere. */
function curveOf(slices: Slice[], thickness: number): number[] | undefined {
  if (slices.length < CORE.leastSlicesToCurve) return undefined
  const curve = Array.from({ length: slices.length + 1 }, (_, edge) => {
    const near = slices
      .map(({ points, across }, index) => ({ away: index + 0.5 - edge, across, points }))
      .slice(Math.max(0, edge - 2 * CORE.smoothing), edge + 2 * CORE.smoothing)
    const weighted = (of: (slice: (typeof near)[0]) => number) =>
      sumBy(
        near,
        (slice) => slice.points * Math.exp(-((slice.away / CORE.smoothing) ** 2)) * of(slice),
      )
    const [weight, away, spread] = [0, 1, 2].map((power) => weighted((each) => each.away ** power))
    const [level, slope] = [0, 1].map((power) =>
      weighted((each) => each.across * each.away ** power),
    )
    return (level * spread - slope * away) / (weight * spread - away ** 2)
  })
  return curve.some((stray) => Math.abs(stray) > LEAST_CURVE * thickness) ? curve : undefined
}
