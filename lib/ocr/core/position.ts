// Where a line stands against another line, or against the edge of the crop.
import type { Size } from "@/lib/geometry/rect"
import { edgesIn, facing, isElongated, type Line, pointIn, sharedLength } from "./line"
import { FURIGANA } from "./tuning"

const SIDES = [-1, 1]
const PROBES = [-0.4, -0.2, 0, 0.2, 0.4]

/** Furigana stands close above a row or right of a column, and is under `size` times as thick. */
export function standsOver(line: Line, base: Line, size: number): boolean {
  // A lone character has no direction, so its furigana may be on either side.
  const ways = isElongated(base) ? [base] : [facing(base, false), facing(base, true)]
  return ways.some((way) => liesAlongTop(line, way, size))
}

function liesAlongTop(line: Line, base: Line, size: number): boolean {
  const { top, bottom } = edgesIn(base, line)
  const [upper, lower] = [top, bottom].map((edge) => -edge / base.thickness - 0.5)
  return (
    upper - lower < size &&
    lower < FURIGANA.gap &&
    upper > FURIGANA.leastRise &&
    sharedLength(base, line) > -FURIGANA.overhang * base.thickness
  )
}

/** Whether most of a track beside the line, this far across from its middle, is outside the crop. */
export function runsOutside(line: Line, across: number, { width, height }: Size): boolean {
  const outside = PROBES.map((along) => pointIn(line, along * line.length, across)).filter(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  )
  return outside.length > PROBES.length / 2
}

/** The line's long sides that touch the crop's edge: −1 for its top, 1 for its bottom. */
export function cutSidesOf(line: Line, crop: Size): number[] {
  return SIDES.filter((side) => runsOutside(line, side * (line.thickness / 2 + 1), crop))
}
