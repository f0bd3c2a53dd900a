import type { Pixels } from "@/lib/pictures/pixels"
import { type Line, refitted } from "../line"
import { bandOf } from "./ink-band"
import { endsOf } from "./ink-ends"
import { cutPatch } from "./patch"

/**
 * Moves a line's edges onto its ink. The detector's thickness is off by a fifth either way, too
 * much to tell furigana by, and it often stops short of a closing 。 or 」.
 */
export function fitInk(pixels: Pixels, line: Line): Line {
  const patch = cutPatch(pixels, line)
  const band = bandOf(patch)
  const [top, bottom] = band.map((row) => (row - patch.rows / 2) * patch.step)
  const [start, end] = endsOf(patch, band).map(
    (column) => (column - patch.columns / 2) * patch.step,
  )
  return refitted(line, { start, end, top, bottom })
}
