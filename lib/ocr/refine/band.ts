import { minBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { percentile } from "@/lib/numbers"
import { contrastAlong, OFF_CROP, type Patch, type Range } from "./patch"
import { BAND, PATCH } from "./tuning"

/** The rows of a patch that the line's glyphs cover. */
export function bandOf(patch: Patch): Range {
  const profile = profileOf(patch)
  const middle = patch.rows / 2
  const sure = Math.round(BAND.sureHalf * PATCH.samples)
  const level = percentile(profile.slice(middle - sure, middle + sure), 0.75)
  const paper = Math.min(PATCH.mostNoise * level, ...profile.filter((each) => each !== OFF_CROP))
  const ink = profile.map((each) => (each - paper) / Math.max(1, level - paper))
  const [above, below] = [ink.slice(0, middle).reverse(), ink.slice(middle)]
  return [middle - halfOf(above, sure), middle + halfOf(below, sure)]
}

/**
 * Each row's ink, as its contrast within about a glyph's length. That holds for light on dark and
 * in shadow, and not for a rule or a frame that runs beside the line.
 */
function profileOf(patch: Patch): number[] {
  const [first, end] = patch.detected
  const count = Math.max(1, Math.round((end - first) / PATCH.samples))
  const edgeAt = (block: number) => Math.round(first + ((end - first) * block) / count)
  const blocks = Array.from(
    { length: count },
    (_, block): Range => [edgeAt(block) - 2, edgeAt(block + 1) + 2],
  )
  return Array.from({ length: patch.rows }, (_, row) => {
    const contrasts = blocks
      .map((columns) => contrastAlong(patch, row, columns))
      .filter((contrast) => contrast !== OFF_CROP)
    return contrasts.length ? sumBy(contrasts, (each) => each) / contrasts.length : OFF_CROP
  })
}

/**
 * How many rows on one side of the middle belong to the line, given their ink from there outwards:
 * up to a clear row, near where the detector has the edge, and not beyond a gap into furigana.
 */
function halfOf(ink: number[], sure: number): number {
  let gaps = 0
  const edges = ink.slice(sure, -1).map((outside, beyond) => {
    const rows = sure + beyond
    const surprise = Math.log((2 * rows) / PATCH.samples) ** 2
    const cost = Math.max(outside, BAND.clear) + BAND.surpriseCost * surprise + BAND.gapCost * gaps
    if (outside < BAND.clear) gaps++
    return { rows, cost }
  })
  return minBy(edges, ({ cost }) => cost)?.rows ?? sure
}
