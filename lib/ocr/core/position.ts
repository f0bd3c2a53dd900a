// Where a line stands against another line, or against the edge of the crop.
import type { Size } from "@/lib/geometry/rect"
import { edgesIn, facing, isElongated, type Line, pointIn, sharedLength } from "./line"
import { FURIGANA } from "./tuning"

const SIDES = [-1, 1]
const PROBES = [-0.4, -0.2, 0, 0.2, 0.4]

/** `frame` is the base as it faces the furigana. `size` and `gap` are in its thicknesses. */
export type Base<Each extends Line> = { line: Each; frame: Line; size: number; gap: number }

/** The larger lines that this one stands above, or right of if they are columns. Nearest first. */
export function basesOf<Each extends Line>(line: Line, near: Each[]): Base<Each>[] {
  return near
    .flatMap((other) => {
      // A lone character has no direction, so its furigana may be on either side.
      const frames = isElongated(other) ? [other] : [facing(other, false), facing(other, true)]
      return frames.flatMap((frame) => {
        const { top, bottom } = edgesIn(frame, line)
        const [rise, gap] = [top, bottom].map((edge) => -edge / frame.thickness - 0.5)
        const stands =
          rise - gap < FURIGANA.utmost.size &&
          gap < FURIGANA.utmost.gap &&
          rise > FURIGANA.leastRise &&
          sharedLength(frame, line) > 0
        return stands ? [{ line: other, frame, size: rise - gap, gap }] : []
      })
    })
    .sort((a, b) => a.gap - b.gap)
}

/** By its place and size alone, so that it can be asked before the line is read. */
export function mayBeFurigana(line: Line, near: Line[]): boolean {
  const { usual } = FURIGANA
  return basesOf(line, near).some(({ size, gap }) => size < usual.size && gap < usual.gap)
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
