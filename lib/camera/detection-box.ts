import type { BoxLimits } from "@/lib/geometry/box"
import type { Rect, Size } from "@/lib/geometry/rect"
import type { Direction, OcrBlock } from "@/lib/ocr/core/types"

const SMALLEST_BOX = { w: 0.08, h: 0.05 }
/** In points: keeps the handles whole at the preview's edges. */
const MARGIN = 6

export const FIRST_BOX: Rect = { x: 0.1, y: 0.38, w: 0.8, h: 0.24 }

/** How much of the preview lies under the top buttons and under the panel, in points. */
export type Covered = { top: number; bottom: number }

export function boxLimitsIn({ width, height }: Size, { top, bottom }: Covered): BoxLimits {
  const x = MARGIN / width
  const y = (top + MARGIN) / height
  const h = Math.max(SMALLEST_BOX.h, 1 - y - (bottom + MARGIN) / height)
  return { bounds: { x, y, w: 1 - 2 * x, h }, smallest: SMALLEST_BOX }
}

/**
 * Turns a box about its centre if it lies across the direction of the text. One that already
 * holds such text, or several lines of any, is left as the user framed it.
 */
export function shapeBoxFor(
  direction: Direction,
  box: Rect,
  preview: Size,
  lines: OcrBlock[],
): Rect {
  if (lines.length > 1 || lines[0]?.vertical === (direction === "vertical")) return box
  const aspect = preview.width / preview.height
  const wide = box.w * aspect > box.h
  if (direction !== (wide ? "vertical" : "horizontal")) return box
  const w = box.h / aspect
  const h = box.w * aspect
  return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h }
}
