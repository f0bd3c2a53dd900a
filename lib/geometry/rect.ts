import { clamp } from "@/lib/numbers"

export type Point = { x: number; y: number }
export type Size = { width: number; height: number }

/** A rectangle from its top left corner. Unless a name says pixels, in fractions 0–1 of a parent. */
export type Rect = { x: number; y: number; w: number; h: number }

export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 }

/** Takes `inner`, in fractions of `outer`, into the units that `outer` is in. */
export function placeInside(outer: Rect, inner: Rect): Rect {
  "worklet"
  return {
    x: outer.x + inner.x * outer.w,
    y: outer.y + inner.y * outer.h,
    w: inner.w * outer.w,
    h: inner.h * outer.h,
  }
}

/** The whole pixels that `rect` covers: inside the picture, and at least one. */
export function toPixelRect(rect: Rect, { width, height }: Size): Rect {
  const x = clamp(Math.round(rect.x * width), 0, width - 1)
  const y = clamp(Math.round(rect.y * height), 0, height - 1)
  const right = clamp(Math.round((rect.x + rect.w) * width), x + 1, width)
  const bottom = clamp(Math.round((rect.y + rect.h) * height), y + 1, height)
  return { x, y, w: right - x, h: bottom - y }
}

/** The opposite of `placeInside`: gives `inner` in fractions of `outer`. */
export function fractionOf(outer: Rect, inner: Rect): Rect {
  "worklet"
  return {
    x: (inner.x - outer.x) / outer.w,
    y: (inner.y - outer.y) / outer.h,
    w: inner.w / outer.w,
    h: inner.h / outer.h,
  }
}

/** What two rectangles share, or null if they lie apart. */
export function overlapOf(one: Rect, other: Rect): Rect | null {
  "worklet"
  const x = Math.max(one.x, other.x)
  const y = Math.max(one.y, other.y)
  const w = Math.min(one.x + one.w, other.x + other.w) - x
  const h = Math.min(one.y + one.h, other.y + other.h) - y
  return w > 0 && h > 0 ? { x, y, w, h } : null
}

export function grown({ x, y, w, h }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin }
}

/** The smallest rectangle that holds them all. */
export function around(rects: Rect[]): Rect {
  return rects.reduce((one, other) => {
    const [x, y] = [Math.min(one.x, other.x), Math.min(one.y, other.y)]
    const right = Math.max(one.x + one.w, other.x + other.w)
    const bottom = Math.max(one.y + one.h, other.y + other.h)
    return { x, y, w: right - x, h: bottom - y }
  })
}
