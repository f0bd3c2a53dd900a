import type { Rect, Size } from "./rect"

/** Clockwise, in degrees. */
export const TURNS = [0, 90, 180, 270] as const
export type Turn = (typeof TURNS)[number]

export function oppositeOf(turn: Turn): Turn {
  return ((360 - turn) % 360) as Turn
}

/** Where a rectangle, in fractions of a picture, lies once the picture has been turned. */
export function turnedRect({ x, y, w, h }: Rect, turn: Turn): Rect {
  "worklet"
  if (turn === 90) return { x: 1 - y - h, y: x, w: h, h: w }
  if (turn === 180) return { x: 1 - x - w, y: 1 - y - h, w, h }
  if (turn === 270) return { x: y, y: 1 - x - w, w: h, h: w }
  return { x, y, w, h }
}

export function turnedSize({ width, height }: Size, turn: Turn): Size {
  return turn % 180 === 0 ? { width, height } : { width: height, height: width }
}
