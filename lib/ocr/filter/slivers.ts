import { sumBy } from "es-toolkit/math"
import { clamp } from "@/lib/numbers"
import { elongationOf, type Line, pointIn } from "@/lib/ocr/core/line"
import { cutSidesOf } from "@/lib/ocr/core/position"
import { coloursOf, lightnessOf, type Pixels } from "@/lib/pictures/pixels"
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
  const { width, height } = pixels
  const colours = coloursOf(pixels)
  const samples = Math.ceil(Math.min(elongationOf(line), SLIVER.mostGlyphs) * SLIVER.samples)
  const variationAt = (across: number) => {
    let [total, last] = [0, 0]
    for (let sample = 0; sample <= samples; sample++) {
      const { x, y } = pointIn(
        line,
        (sample / samples - 0.5) * line.length,
        across * line.thickness,
      )
      const at = (clamp(y, 0, height - 1) | 0) * width + (clamp(x, 0, width - 1) | 0)
      const lightness = lightnessOf(colours[at])
      if (sample > 0) total += (lightness - last) ** 2
      last = lightness
    }
    return Math.sqrt(total)
  }
  const edge = Math.max(...sides.map((side) => variationAt(side * SLIVER.edgeTrack)))
  return edge / (Math.max(variationAt(-0.15), variationAt(0.15)) + 1)
}

/** Saves reading what is plainly sliced off a neighbouring line. The rest is judged once read. */
export function withoutSlivers(lines: Line[], pixels: Pixels): Line[] {
  const main = mainThickness(lines)
  return lines.filter(
    (line) => line.thickness > SLIVER.thickest * main || inkAtEdge(line, pixels) < SLIVER.inkAtEdge,
  )
}
