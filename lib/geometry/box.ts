import { clamp } from "@/lib/numbers"
import type { Point, Rect } from "./rect"

/** The width of a handle's target, in points. */
const TARGET = 44
/** A small box keeps this share of itself for moving, and its handles reach further out. */
const MIDDLE_SHARE = 0.6

/** Along one axis: the near edge, both edges, or the far edge. */
type Side = -1 | 0 | 1

/** The part of a box that a finger holds: a corner, an edge, or (0, 0) for the middle. */
export type Grip = { x: Side; y: Side }

export const MIDDLE: Grip = { x: 0, y: 0 }

/** Where a box may go and how small it may get, in the box's own units. */
export type BoxLimits = { bounds: Rect; smallest: { w: number; h: number } }

function sideAt(position: number, start: number, length: number): Side | null {
  "worklet"
  const half = length / 2
  const offset = position - start - half
  const middle = Math.max(half - TARGET / 2, Math.min(TARGET / 2, half * MIDDLE_SHARE))
  if (Math.abs(offset) <= middle) return 0
  if (Math.abs(offset) > middle + TARGET) return null
  return offset < 0 ? -1 : 1
}

/** What a touch takes hold of, if anything. Both arguments are in points. */
export function gripAt(touch: Point, box: Rect): Grip | null {
  "worklet"
  const x = sideAt(touch.x, box.x, box.w)
  const y = sideAt(touch.y, box.y, box.h)
  return x === null || y === null ? null : { x, y }
}

/** The nearest box that keeps to the limits. If its size must change, it does so about its centre. */
export function fitBox(box: Rect, { bounds, smallest }: BoxLimits): Rect {
  "worklet"
  const w = clamp(box.w, smallest.w, bounds.w)
  const h = clamp(box.h, smallest.h, bounds.h)
  return {
    x: clamp(box.x + (box.w - w) / 2, bounds.x, bounds.x + bounds.w - w),
    y: clamp(box.y + (box.h - h) / 2, bounds.y, bounds.y + bounds.h - h),
    w,
    h,
  }
}

/** Where a box ends up when its grip is moved by `shift`. Edges that are not held stay put. */
export function dragBox(box: Rect, grip: Grip, shift: Point, limits: BoxLimits): Rect {
  "worklet"
  if (grip.x === 0 && grip.y === 0) {
    return fitBox({ ...box, x: box.x + shift.x, y: box.y + shift.y }, limits)
  }
  const { bounds, smallest } = limits
  let { x: left, y: top } = box
  let right = left + box.w
  let bottom = top + box.h
  if (grip.x < 0) left = clamp(left + shift.x, bounds.x, right - smallest.w)
  if (grip.x > 0) right = clamp(right + shift.x, left + smallest.w, bounds.x + bounds.w)
  if (grip.y < 0) top = clamp(top + shift.y, bounds.y, bottom - smallest.h)
  if (grip.y > 0) bottom = clamp(bottom + shift.y, top + smallest.h, bounds.y + bounds.h)
  return fitBox({ x: left, y: top, w: right - left, h: bottom - top }, limits)
}
