import { grown, overlapOf, type Rect } from "@/lib/geometry/rect"
import { median } from "@/lib/numbers"
import { boundsOf, type Line } from "./line"

/** The side of a cell of the index, in typical thicknesses. */
const CELL = 8

/**
 * Gives a way to find which of `lines` come within `reach` thicknesses of a line, so that no stage
 * compares every line of a page with every other.
 */
export function neighboursAmong<Each extends Line>(lines: Each[]) {
  const side = CELL * median(lines.map(({ thickness }) => thickness))
  const cells = new Map<string, { line: Each; bounds: Rect }[]>()
  for (const line of lines) {
    const entry = { line, bounds: boundsOf(line) }
    for (const key of cellsUnder(entry.bounds, side)) {
      cells.set(key, [...(cells.get(key) ?? []), entry])
    }
  }

  return (line: Line, reach: number): Each[] => {
    const area = grown(boundsOf(line), reach * line.thickness)
    const entries = new Set(cellsUnder(area, side).flatMap((key) => cells.get(key) ?? []))
    return [...entries]
      .filter((entry) => entry.line !== line && overlapOf(entry.bounds, area))
      .map((entry) => entry.line)
  }
}

function cellsUnder({ x, y, w, h }: Rect, side: number): string[] {
  const keys: string[] = []
  for (let row = Math.floor(y / side); row * side <= y + h; row++) {
    for (let column = Math.floor(x / side); column * side <= x + w; column++) {
      keys.push(`${row},${column}`)
    }
  }
  return keys
}
