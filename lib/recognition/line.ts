import type { Point, Rect } from "@/lib/geometry/rect"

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

/**
 * Axes in which rows and columns look alike: `along` runs with the reading, and `across` towards
 * the next line, which is down from a row and left from a column.
 */
export type Frame = Pick<Line, "centre" | "angle" | "vertical">

/** An extent in a frame: `start` to `end` along it, `top` to `bottom` across it. */
export type Span = { start: number; end: number; top: number; bottom: number }

export function headingOf({ angle, vertical }: Frame): Point {
  const turn = vertical ? angle + Math.PI / 2 : angle
  return { x: Math.cos(turn), y: Math.sin(turn) }
}

export function pointIn(frame: Frame, along: number, across: number): Point {
  const { x, y } = headingOf(frame)
  return { x: frame.centre.x + along * x - across * y, y: frame.centre.y + along * y + across * x }
}

export function cornersOf(line: Line): Point[] {
  const [along, across] = [line.length / 2, line.thickness / 2]
  return [
    pointIn(line, -along, -across),
    pointIn(line, along, -across),
    pointIn(line, along, across),
    pointIn(line, -along, across),
  ]
}

/** Where `line` lies in `frame`, as if it had the frame's tilt. */
export function spanIn(frame: Frame, line: Line): Span {
  const heading = headingOf(frame)
  const [x, y] = [line.centre.x - frame.centre.x, line.centre.y - frame.centre.y]
  const along = x * heading.x + y * heading.y
  const across = y * heading.x - x * heading.y
  const { length, thickness } = facing(line, frame.vertical)
  return {
    start: along - length / 2,
    end: along + length / 2,
    top: across - thickness / 2,
    bottom: across + thickness / 2,
  }
}

/** The line that fills `span`. */
export function lineAt(frame: Frame, { start, end, top, bottom }: Span): Line {
  return {
    centre: pointIn(frame, (start + end) / 2, (top + bottom) / 2),
    length: end - start,
    thickness: bottom - top,
    angle: frame.angle,
    vertical: frame.vertical,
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
  const corners = cornersOf(line)
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)]
  const [x, y] = [Math.min(...xs), Math.min(...ys)]
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y }
}
