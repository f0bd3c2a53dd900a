import type { Point, Rect } from "@/lib/geometry/rect"
import { clamp } from "@/lib/numbers"
import { ELONGATED } from "./tuning"

/**
 * One row or column of print, in pixels of the crop. Seen from the line, rows and columns are
 * alike: `along` runs with the reading, and `across` towards the next line, which is down from a
 * row and left from a column.
 */
export type Line = {
  centre: Point
  length: number
  /** The best estimate of the glyphs' real extent across the line. */
  thickness: number
  /** The tilt in radians from the true horizontal or vertical, clockwise as the picture is seen. */
  angle: number
  vertical: boolean
  /** On a curved page, how far across the line strays at even steps from its start to its end. */
  curve?: number[]
  /** A glyph's length against the thickness, where the print is taken not to be square. */
  glyphAspect?: number
}

/** An extent as seen from a line: `start` to `end` along it, `top` to `bottom` across it. */
export type Edges = { start: number; end: number; top: number; bottom: number }

export function headingOf({ angle, vertical }: Line): Point {
  const turn = vertical ? angle + Math.PI / 2 : angle
  return { x: Math.cos(turn), y: Math.sin(turn) }
}

function strayAt({ curve, length }: Line, along: number): number {
  if (!curve) return 0
  const place = clamp(along / length + 0.5, 0, 1) * (curve.length - 1)
  const before = Math.min(Math.floor(place), curve.length - 2)
  return curve[before] + (curve[before + 1] - curve[before]) * (place - before)
}

/** The point at these distances from the line's middle, following its curve. */
export function pointIn(line: Line, along: number, across: number): Point {
  const { x, y } = headingOf(line)
  const aside = across + strayAt(line, along)
  return { x: line.centre.x + along * x - aside * y, y: line.centre.y + along * y + aside * x }
}

/** The inverse of `pointIn`. A caller with many points can work out the heading once. */
export function placeIn(
  line: Line,
  point: Point,
  heading = headingOf(line),
): { along: number; across: number } {
  const x = point.x - line.centre.x
  const y = point.y - line.centre.y
  const along = x * heading.x + y * heading.y
  return { along, across: y * heading.x - x * heading.y - strayAt(line, along) }
}

/** Where `other` lies as seen from `line`, as if both had the same tilt. */
export function edgesIn(line: Line, other: Line): Edges {
  const { along, across } = placeIn(line, pointIn(other, 0, 0))
  const { length, thickness } = facing(other, line.vertical)
  return {
    start: along - length / 2,
    end: along + length / 2,
    top: across - thickness / 2,
    bottom: across + thickness / 2,
  }
}

/** The line moved and resized to fill `span`. */
export function refitted(line: Line, edges: Partial<Edges>): Line {
  const { start, end, top, bottom } = { ...edgesIn(line, line), ...edges }
  const { curve, ...straight } = line
  const length = end - start
  return {
    ...straight,
    centre: pointIn(straight, (start + end) / 2, (top + bottom) / 2),
    length,
    thickness: bottom - top,
    curve: curve?.map((_, step) => strayAt(line, start + (length * step) / (curve.length - 1))),
  }
}

/** The same rectangle, read as a row or as a column. */
export function facing(line: Line, vertical: boolean): Line {
  if (line.vertical === vertical) return line
  const { centre, angle } = line
  return { centre, angle, vertical, length: line.thickness, thickness: line.length }
}

/** The smallest upright rectangle around the line. */
export function boundsOf(line: Line): Rect {
  let left = Infinity
  let top = Infinity
  let right = -Infinity
  let bottom = -Infinity
  for (let along = -0.5; along <= 0.5; along += 0.5) {
    for (let across = -0.5; across <= 0.5; across++) {
      const { x, y } = pointIn(line, along * line.length, across * line.thickness)
      left = Math.min(left, x)
      top = Math.min(top, y)
      right = Math.max(right, x)
      bottom = Math.max(bottom, y)
    }
  }
  return { x: left, y: top, w: right - left, h: bottom - top }
}

/** How far two lines run side by side. Below zero, it is the gap from one's end to the other. */
export function sharedLength(line: Line, other: Line): number {
  const { start, end } = edgesIn(line, other)
  return Math.min(end, line.length / 2) - Math.max(start, -line.length / 2)
}

/** About how many characters the line holds. */
export function elongationOf({ length, thickness }: Line): number {
  return length / thickness
}

/** Long enough to have a direction of its own. */
export function isElongated(line: Line): boolean {
  return elongationOf(line) > ELONGATED
}

/** 1 for print of one size, and less the more two sizes differ. */
export function likenessOf(line: Line, other: Line): number {
  return Math.min(line.thickness, other.thickness) / Math.max(line.thickness, other.thickness)
}
