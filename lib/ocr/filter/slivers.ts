import { sumBy } from "es-toolkit/math"
import type { Size } from "@/lib/geometry/rect"
import { isElongated, type Line } from "@/lib/ocr/core/line"
import { cutSidesOf, runsOutside } from "@/lib/ocr/core/position"
import { SLIVER } from "./tuning"

/** The thickness of the print that has most ink. */
export function mainThickness(lines: Line[]): number {
  const sorted = [...lines].sort((a, b) => a.thickness - b.thickness)
  const inkOf = (line: Line) => line.length * line.thickness ** 2
  let rest = sumBy(sorted, inkOf) / 2
  for (const line of sorted) {
    rest -= inkOf(line)
    if (rest <= 0) return line.thickness
  }
  return 0
}

/** Drops what the box's edge has sliced off a neighbouring line, and specks too small to be words. */
export function withoutSlivers(lines: Line[], crop: Size): Line[] {
  const main = mainThickness(lines)
  const isSliver = (line: Line) =>
    line.thickness < main &&
    cutSidesOf(line, crop).some((side) =>
      runsOutside(line, side * (SLIVER.visible * main - line.thickness / 2), crop),
    )
  const isSpeck = (line: Line) => !isElongated(line) && line.thickness < SLIVER.speck * main
  return lines.filter((line) => !isSliver(line) && !isSpeck(line))
}
