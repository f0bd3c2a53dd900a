import type { Rect } from "@/lib/geometry/rect"
import type { Line } from "@/lib/recognition/line"

/** The file, beside the pictures, that holds one `MadeSheet` a line. */
export const SHEETS_INDEX = "sheets.jsonl"

/** A space has no ink. */
export type MadeCell = { text: string; ink?: Rect }
export type MadeSheet = { image: string; vertical: boolean; em: number; lines: MadeCell[][] }

/** A line of nothing but ー or 、 is still taken to be this thick, in ems. */
const THINNEST = 0.6

/** The line that a faultless detector would find. */
export function lineAround(cells: MadeCell[], { vertical, em }: MadeSheet): Line {
  const inks = cells.flatMap(({ ink }) => ink ?? [])
  const [left, top] = [Math.min(...inks.map(({ x }) => x)), Math.min(...inks.map(({ y }) => y))]
  const width = Math.max(...inks.map(({ x, w }) => x + w)) - left
  const height = Math.max(...inks.map(({ y, h }) => y + h)) - top
  return {
    centre: { x: left + width / 2, y: top + height / 2 },
    length: vertical ? height : width,
    thickness: Math.max(vertical ? width : height, THINNEST * em),
    angle: 0,
    vertical,
  }
}
