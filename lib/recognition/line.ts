import type { Point } from "@/lib/geometry/rect"

/** One row or column of print, in pixels of the crop. */
export type Line = {
  centre: Point
  length: number
  /** The best estimate of the glyphs' real extent across the line. */
  thickness: number
  /** The tilt in radians from the true horizontal or vertical, clockwise as the picture is seen. */
  angle: number
  vertical: boolean
}
