import { edgesIn, type Line, refitted } from "@/lib/ocr/core/line"
import type { Pixels } from "@/lib/pictures/pixels"
import { bandOf } from "./band"
import { endsOf } from "./ends"
import { followInk } from "./follow"
import { cutPatch } from "./patch"
import { FOLLOW } from "./tuning"

/**
 * Moves a line's edges onto its ink. The detector's thickness is off by a fifth either way, too
 * much to tell furigana by, and it often stops short of a closing 。 or 」.
 */
export function fitInk(pixels: Pixels, line: Line): Line {
  const fitted = fitOnce(pixels, line)
  const { start, end } = edgesIn(line, fitted)
  const wellBeyond = line.length / 2 + FOLLOW.from * line.thickness
  let followed = fitted
  if (start < -wellBeyond) followed = followInk(pixels, followed, -1)
  if (end > wellBeyond) followed = followInk(pixels, followed, 1)
  return followed.length > fitted.length + 1 ? fitOnce(pixels, followed) : fitted
}

function fitOnce(pixels: Pixels, line: Line): Line {
  const patch = cutPatch(pixels, line)
  const band = bandOf(patch)
  const [top, bottom] = band.map((row) => (row - patch.rows / 2) * patch.step)
  const [start, end] = endsOf(patch, band).map(
    (column) => (column - patch.columns / 2) * patch.step,
  )
  return refitted(line, { start, end, top, bottom })
}
