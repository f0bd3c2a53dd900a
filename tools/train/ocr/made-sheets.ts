import { around, type Rect } from "@/lib/geometry/rect"
import type { Line } from "@/lib/ocr/core/line"

/** The file, beside the pictures, that holds one `MadeSheet` a line. */
export const SHEETS_INDEX = "sheets.jsonl"

/** A space has no ink. */
export type MadeCell = { text: string; ink?: Rect }
export type MadeSheet = { image: string; vertical: boolean; em: number; lines: MadeCell[][] }

/** A line of nothing but ー or 、 is still taken to be this thick, in ems. */
const THINNEST = 0.6

/** The line that a faultless detector would find. */
export function lineAround(cells: MadeCell[], { vertical, em }: MadeSheet): Line {
  const { x, y, w, h } = around(cells.flatMap(({ ink }) => ink ?? []))
  return {
    centre: { x: x + w / 2, y: y + h / 2 },
    length: vertical ? h : w,
    thickness: Math.max(vertical ? w : h, THINNEST * em),
    angle: 0,
    vertical,
  }
}
