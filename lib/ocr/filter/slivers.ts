import { sumBy } from "es-toolkit/math"
import type { Line } from "@/lib/ocr/core/line"
import { cutSidesOf } from "@/lib/ocr/core/position"
import { variationAlong, variationWithin } from "@/lib/ocr/core/variation"
import type { Pixels } from "@/lib/pictures/pixels"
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

/**
 * How busy the box's edge is beside the line, against the line's middle: about 1 where the edge
 * runs through its glyphs, and about 0 where it only runs close by.
 */
export function inkAtEdge(line: Line, pixels: Pixels): number {
  const sides = cutSidesOf(line, pixels)
  if (sides.length === 0) return 0
  const edges = sides.map((side) => variationAlong(line, side * SLIVER.edgeTrack, pixels))
  return Math.max(...edges) / variationWithin(line, pixels)
}

/** Saves reading what is plainly sliced off a neighbouring line. The rest is judged once read. */
export function withoutSlivers(lines: Line[], pixels: Pixels): Line[] {
  const main = mainThickness(lines)
  return lines.filter(
    (line) => line.thickness > SLIVER.thickest * main || inkAtEdge(line, pixels) < SLIVER.inkAtEdge,
  )
}
