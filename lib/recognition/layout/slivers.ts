import type { Size } from "@/lib/geometry/rect"
import { isElongated, type Line, pointIn } from "../line"
import { SLIVER } from "../tuning"

const SIDES = [-1, 1]
const PROBES = [-0.4, -0.2, 0, 0.2, 0.4]

/** The share of a track beside the line's middle that lies outside the crop. */
export function shareOutside(line: Line, across: number, { width, height }: Size): number {
  const outside = PROBES.map((along) => pointIn(line, along * line.length, across)).filter(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  )
  return outside.length / PROBES.length
}

/** The thickness of the print that has most ink. */
export function mainThickness(lines: Line[]): number {
  const sorted = [...lines].sort((a, b) => a.thickness - b.thickness)
  const inkOf = (line: Line) => line.length * line.thickness ** 2
  let rest = sorted.reduce((total, line) => total + inkOf(line), 0) / 2
  for (const line of sorted) {
    rest -= inkOf(line)
    if (rest <= 0) return line.thickness
  }
  return 0
}

export function touchesEdge(line: Line, crop: Size): boolean {
  return SIDES.some((side) => isCutOn(side, line, crop))
}

function isCutOn(side: number, line: Line, crop: Size): boolean {
  return shareOutside(line, side * (line.thickness / 2 + 1), crop) > 0.5
}

/** Drops what the box's edge has sliced off a neighbouring line, and specks too small to be words. */
export function withoutSlivers(lines: Line[], crop: Size): Line[] {
  const main = mainThickness(lines)
  const isSliver = (line: Line) =>
    line.thickness < main &&
    SIDES.some((side) => {
      const needed = side * (SLIVER.visible * main - line.thickness / 2)
      return isCutOn(side, line, crop) && shareOutside(line, needed, crop) > 0.5
    })
  const isSpeck = (line: Line) => !isElongated(line) && line.thickness < SLIVER.speck * main
  return lines.filter((line) => !isSliver(line) && !isSpeck(line))
}
