import { create } from "zustand"
import type { Framing } from "@/lib/geometry/preview"
import { type Point, placeInside, type Rect, WHOLE } from "@/lib/geometry/rect"
import type { RecognisedText } from "@/lib/ocr/core/types"
import { outlineAt, rowOutlines } from "@/lib/results/outlines"
import { useLiveLookup } from "./lookup"

export type LivePrint = {
  /** The panel's text, with the boxes of the last frame that showed it, and that frame's framing. */
  settled: RecognisedText | null
  framing: Framing | null
  /** How far the print has slid since that frame, in fractions of the box. */
  slide: Point
  /** The picture changed a while ago, and has not been read yet. */
  slow: boolean
  /** The box has been moved, or the last frame showed another text. */
  strayed: boolean
}

export const NO_SLIDE: Point = { x: 0, y: 0 }

/** Where Live's text stands in the preview, and whether the panel keeps up with it. */
export const useLivePrint = create<LivePrint>(() => ({
  settled: null,
  framing: null,
  slide: NO_SLIDE,
  slow: false,
  strayed: false,
}))

export const isOutdated = ({ slow, strayed }: LivePrint) => slow && strayed

/** Where the last frame's print now stands in the preview, in points. */
export function printFrameOf({ preview, box }: Framing, slide: Point): Rect {
  const inPoints = placeInside({ x: 0, y: 0, w: preview.width, h: preview.height }, box)
  return placeInside(inPoints, { ...WHOLE, ...slide })
}

/** Picks the word at a point of the preview. Away from any, nothing is picked. */
export function pickOnPrint(touch: Point): void {
  const { settled, framing, slide } = useLivePrint.getState()
  const { findings, pickAt } = useLiveLookup.getState()
  if (!settled || !framing || !findings) return
  const outlines = rowOutlines({ crop: WHOLE, result: settled }, findings, findings.rows)
  pickAt(outlineAt(outlines, printFrameOf(framing, slide), touch)?.offset ?? null)
}
