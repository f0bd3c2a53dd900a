import { percentile, sumOf } from "@/lib/numbers"
import type { Pixels } from "@/lib/pictures/pixels"
import { type Line, refitted } from "../line"
import { INK } from "../tuning"
import { contrastOf, cutPatch, OUTSIDE, type Patch } from "./patch"

/** Samples of a patch, from the first up to but not including the second. */
type Range = [number, number]

/**
 * Moves a line's edges onto its ink. The detector's thickness is off by a fifth either way, too
 * much to tell furigana by, and it often stops short of a closing 。 or 」.
 */
export function fitInk(pixels: Pixels, line: Line): Line {
  const patch = cutPatch(pixels, line)
  const beyond = Math.round(INK.reach.along * INK.samples)
  const detected: Range = [beyond, patch.columns - beyond]
  const band = bandOf(patch, detected)
  const [start, end] = stretchOf(patch, band, detected)
  return refitted(line, {
    start: (start - patch.columns / 2) * patch.step,
    end: (end - patch.columns / 2) * patch.step,
    top: (band[0] - patch.rows / 2) * patch.step,
    bottom: (band[1] - patch.rows / 2) * patch.step,
  })
}

/**
 * Ink shows as contrast within about a glyph's length. That holds for light on dark and in shadow,
 * and not for a rule or a frame that runs beside the line.
 */
function bandOf(patch: Patch, [first, end]: Range): Range {
  const blocks = Math.max(1, Math.round((end - first) / INK.samples))
  const starts = Array.from({ length: blocks }, (_, block) =>
    Math.round(first + ((end - first) * block) / blocks),
  )
  const length = Math.ceil((end - first) / blocks) + 4
  const profile = Array.from({ length: patch.rows }, (_, row) => {
    const contrasts = starts
      .map((start) => contrastOf(patch, (start - 2) * patch.rows + row, length, patch.rows))
      .filter((contrast) => contrast !== OUTSIDE)
    return contrasts.length ? sumOf(contrasts, (each) => each) / contrasts.length : OUTSIDE
  })
  const middle = patch.rows / 2
  const sure = Math.round(INK.sureHalf * INK.samples)
  const level = percentile(profile.slice(middle - sure, middle + sure), 0.75)
  const paper = Math.min(INK.mostPaper * level, ...profile.filter((each) => each !== OUTSIDE))
  const ink = profile.map((each) => (each - paper) / (level - paper))
  return [middle - halfOf(ink.slice(0, middle).reverse()), middle + halfOf(ink.slice(middle))]
}

/** How many rows of ink lie on one side of the middle, given each row's ink from there outwards. */
function halfOf(ink: number[]): number {
  let best = { rows: Math.round(INK.samples / 2), cost: Number.POSITIVE_INFINITY }
  let crossed = 0
  for (let rows = Math.round(INK.sureHalf * INK.samples); rows < ink.length - 1; rows++) {
    const outside = Math.max(ink[rows], INK.edge)
    const surprise = Math.log((2 * rows) / INK.samples) ** 2
    const cost = outside + INK.trust * surprise + INK.gapCost * crossed
    if (cost < best.cost) best = { rows, cost }
    if (ink[rows] < INK.edge) crossed++
  }
  return best.rows
}

function stretchOf(patch: Patch, [top, bottom]: Range, [first, end]: Range): Range {
  const contrasts = Array.from({ length: patch.columns }, (_, column) =>
    contrastOf(patch, column * patch.rows + top - 1, bottom - top + 2, 1),
  )
  const middle = Math.floor(patch.columns / 2)
  const em = bottom - top
  return [
    middle - endOf(contrasts.slice(0, middle).reverse(), middle - first, em),
    middle + endOf(contrasts.slice(middle), end - middle, em),
  ]
}

/** Where the ink stops, given each column's contrast from the middle outwards. */
function endOf(contrasts: number[], detected: number, em: number): number {
  const near = contrasts.slice(Math.max(0, detected - 2 * em), detected)
  const level = percentile(near, 0.85)
  const paper = Math.min(
    INK.mostPaper * level,
    percentile(
      contrasts.filter((each) => each !== OUTSIDE),
      0.05,
    ) || 0,
  )
  const threshold = paper + INK.mark * (level - paper)
  const marks: Range[] = []
  contrasts.forEach((contrast, column) => {
    if (contrast <= threshold) return
    const last = marks.at(-1)
    if (last?.[1] === column) last[1]++
    else marks.push([column, column + 1])
  })

  const edge = contrasts.indexOf(OUTSIDE)
  let end = 0
  for (const [from, to] of marks) {
    const isCutOff = edge >= 0 && to >= edge - 1 && edge - from < INK.sliver * em
    const isApart = from > detected && (from - end > INK.widestGap * em || to === contrasts.length)
    if ((isCutOff && end > 0) || isApart) break
    end = Math.min(to, to === contrasts.length ? detected : to)
  }
  return end || detected
}
