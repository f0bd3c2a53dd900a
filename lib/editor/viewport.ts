import type { BoxLimits, Grip } from "@/lib/geometry/box"
import { fractionOf, overlapOf, type Point, type Rect, type Size, WHOLE } from "@/lib/geometry/rect"
import { clampZoom } from "@/lib/geometry/zoom"
import { clamp } from "@/lib/numbers"
import { FRAMED_SHARE, SLIM_CROP, SMALLEST_CROP } from "./tuning"

const ROUNDING = 1e-6

/** A picture's size in pixels, and the area of the screen that shows it, in points. */
export type Stage = { picture: Size; area: Rect }

/**
 * The zoom, and the point of the picture (in fractions) that stands in the middle of the area.
 * It holds no screen distances, so it outlasts a change of the area's size.
 */
export type Viewport = Point & { zoom: number }

function sizeAt({ picture, area }: Stage, zoom: number): { w: number; h: number } {
  "worklet"
  const scale = zoom * Math.min(area.w / picture.width, area.h / picture.height)
  return { w: picture.width * scale, h: picture.height * scale }
}

/** A side that overflows the area leaves no gap at either end, and a shorter one is centred. */
function keepOnStage(stage: Stage, viewport: Viewport): Viewport {
  "worklet"
  const zoom = clampZoom(viewport.zoom)
  const { w, h } = sizeAt(stage, zoom)
  const halfX = Math.min(1, stage.area.w / w) / 2
  const halfY = Math.min(1, stage.area.h / h) / 2
  return { zoom, x: clamp(viewport.x, halfX, 1 - halfX), y: clamp(viewport.y, halfY, 1 - halfY) }
}

/** Where the whole picture stands, in points. */
export function frameOf(stage: Stage, viewport: Viewport): Rect {
  "worklet"
  const { area } = stage
  const { zoom, x, y } = keepOnStage(stage, viewport)
  const { w, h } = sizeAt(stage, zoom)
  return { x: area.x + area.w / 2 - x * w, y: area.y + area.h / 2 - y * h, w, h }
}

export function panned(stage: Stage, viewport: Viewport, step: Point): Viewport {
  "worklet"
  const { zoom, x, y } = keepOnStage(stage, viewport)
  const { w, h } = sizeAt(stage, zoom)
  return keepOnStage(stage, { zoom, x: x - step.x / w, y: y - step.y / h })
}

/** Zooms by `factor`, and brings the print that was at `from` to `to`, as two fingers do. */
export function zoomed(
  stage: Stage,
  viewport: Viewport,
  factor: number,
  from: Point,
  to: Point,
): Viewport {
  "worklet"
  const { area } = stage
  const before = frameOf(stage, viewport)
  const zoom = clampZoom(viewport.zoom * factor)
  const { w, h } = sizeAt(stage, zoom)
  return keepOnStage(stage, {
    zoom,
    x: (from.x - before.x) / before.w + (area.x + area.w / 2 - to.x) / w,
    y: (from.y - before.y) / before.h + (area.y + area.h / 2 - to.y) / h,
  })
}

/** In fractions of the picture. */
export function partInView(stage: Stage, viewport: Viewport): Rect {
  "worklet"
  return overlapOf(fractionOf(frameOf(stage, viewport), stage.area), WHOLE) ?? WHOLE
}

/** A crop that was made small while zoomed in stays so when it is moved at 1×. */
export function cropLimits(frame: Rect, crop: Rect): BoxLimits {
  "worklet"
  const w = Math.min(crop.w, SMALLEST_CROP / frame.w)
  const h = Math.min(crop.h, SMALLEST_CROP / frame.h)
  return { bounds: WHOLE, smallest: { w, h } }
}

function holds(outer: Rect, { x, y, w, h }: Rect): boolean {
  "worklet"
  return (
    x >= outer.x - ROUNDING &&
    y >= outer.y - ROUNDING &&
    x + w <= outer.x + outer.w + ROUNDING &&
    y + h <= outer.y + outer.h + ROUNDING
  )
}

/** Whether a drag that starts on this part of the crop is meant to pan the picture instead. */
export function isPan(grip: Grip, crop: Rect, view: Rect): boolean {
  "worklet"
  if (grip.x === 0 && grip.y === 0) {
    const isSlim = crop.w < view.w * SLIM_CROP || crop.h < view.h * SLIM_CROP
    return !isSlim && (!holds(view, crop) || holds(crop, view))
  }
  // Zoomed in, the edge of a crop that covers the view can only lie along the view's own.
  const isCorner = grip.x !== 0 && grip.y !== 0
  return !isCorner && holds(crop, view) && !holds(view, crop)
}

export function centredOn(stage: Stage, { x, y, w, h }: Rect, zoom: number): Viewport {
  return keepOnStage(stage, { zoom, x: x + w / 2, y: y + h / 2 })
}

/** The view that a picture opens with: its crop large, and all of it in sight. */
export function framing(stage: Stage, crop: Rect): Viewport {
  const { w, h } = sizeAt(stage, 1)
  const filling = Math.min(stage.area.w / (crop.w * w), stage.area.h / (crop.h * h))
  return centredOn(stage, crop, filling * FRAMED_SHARE)
}

/** A view moved to the first of `places`, or null if the middle of any is in sight already. */
export function revealing(stage: Stage, viewport: Viewport, places: Rect[]): Viewport | null {
  const view = partInView(stage, viewport)
  const inSight = ({ x, y, w, h }: Rect) => holds(view, { x: x + w / 2, y: y + h / 2, w: 0, h: 0 })
  if (places.length === 0 || places.some(inSight)) return null
  return centredOn(stage, places[0], viewport.zoom)
}

/** Where the whole picture stands when `place` nearly fills a square of `side` points. */
export function magnifying(picture: Size, place: Rect, side: number): Rect {
  const printed = Math.max(place.w * picture.width, place.h * picture.height, 1)
  const scale = (side * FRAMED_SHARE) / printed
  const [w, h] = [picture.width * scale, picture.height * scale]
  return {
    x: side / 2 - (place.x + place.w / 2) * w,
    y: side / 2 - (place.y + place.h / 2) * h,
    w,
    h,
  }
}
