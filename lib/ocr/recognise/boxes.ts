import type { Rect } from "@/lib/geometry/rect"
import { boundsOf, pointIn } from "@/lib/ocr/core/line"
import type { Emission } from "./beam-search"
import { STEP } from "./input-shape"
import type { LineCrop } from "./line-crop"
import { BOXES } from "./tuning"

/** A stretch along a line, in the crop's pixels from the line's centre. */
export type Extent = { start: number; end: number }

/**
 * Where each character lies. The recogniser marks only a point somewhere in a glyph, so each side
 * is moved to the clearest gap in the ink near where it is expected.
 */
export function extentsOf(emissions: Emission[], ink: Float32Array, crop: LineCrop): Extent[] {
  const em = crop.line.thickness / crop.alongScale
  const middles = emissions.map(
    ({ firstStep, lastStep }) => ((firstStep + lastStep + 1) / 2) * STEP,
  )
  const halves = emissions.map(({ text }) => (text <= "~" ? BOXES.latinWidth : 1) * (em / 2))
  const strongest = ink.reduce((most, each) => Math.max(most, each), 1e-6)

  const gapNear = (expected: number, lowest: number, highest: number) => {
    let best = Math.min(Math.max(expected, lowest), highest)
    let bestCost = Number.POSITIVE_INFINITY
    const last = Math.min(highest, expected + BOXES.reach * em, ink.length - 1)
    for (
      let column = Math.ceil(Math.max(lowest, expected - BOXES.reach * em));
      column < last;
      column++
    ) {
      const cost = ink[column] / strongest + BOXES.pull * ((column + 0.5 - expected) / em) ** 2
      if (cost < bestCost) {
        best = column + 0.5
        bestCost = cost
      }
    }
    return best
  }

  const extents: Extent[] = []
  let sharedSide: number | undefined
  middles.forEach((middle, index) => {
    const [half, next, nextHalf] = [
      halves[index],
      middles[index + 1] ?? ink.length,
      halves[index + 1],
    ]
    const start = sharedSide ?? gapNear(middle - half, middles[index - 1] ?? 0, middle - 1)
    const touches =
      index + 1 < emissions.length && next - middle < (half + nextHalf) * BOXES.widestPitch
    const expected = touches ? middle + ((next - middle) * half) / (half + nextHalf) : middle + half
    const end = gapNear(expected, middle + 1, next - 1)
    sharedSide = touches ? end : undefined
    extents.push({
      start: crop.start + start * crop.alongScale,
      end: crop.start + end * crop.alongScale,
    })
  })
  return extents
}

export function boxOf({ line }: LineCrop, { start, end }: Extent): Rect {
  const { thickness, angle, vertical } = line
  const centre = pointIn(line, (start + end) / 2, 0)
  return boundsOf({ centre, length: end - start, thickness, angle, vertical })
}
