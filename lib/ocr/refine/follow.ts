import { percentile } from "@/lib/numbers"
import { type Line, pointIn, refitted } from "@/lib/ocr/core/line"
import type { Pixels } from "@/lib/pictures/pixels"
import { contrastAlong, cutPatch, type Range } from "./patch"
import { FOLLOW, PATCH } from "./tuning"

/**
 * Lengthens a line, backwards or forwards, for as long as print goes on. Now and then the detector
 * loses a line half-way, in glare or for no reason that shows.
 */
export function followInk(pixels: Pixels, line: Line, way: -1 | 1): Line {
  const edgeAfter = (squares: number) => way * (line.length / 2 + squares * line.thickness)
  let reached = 0
  // One square may hold a mere mark, such as 、 or ー, if a glyph comes after it.
  for (let square = 0; square <= reached + 1; square++) {
    const centre = pointIn(line, edgeAfter(square + 0.5), 0)
    const found = contentOf(
      pixels,
      { ...line, centre, length: line.thickness, curve: undefined },
      way,
    )
    if (found === "other") break
    if (found === "glyph") reached = square + 1
  }
  return refitted(line, way < 0 ? { start: edgeAfter(reached) } : { end: edgeAfter(reached) })
}

/** Print has about the contrast of what came before it, and unlike artwork, paper on both sides. */
function contentOf(pixels: Pixels, square: Line, way: -1 | 1): "glyph" | "mark" | "other" {
  const patch = cutPatch(pixels, square)
  const [first, end] = patch.detected
  const top = (patch.rows - PATCH.samples) / 2
  const bottom = top + PATCH.samples
  const contrastsIn = (columns: Range, [from, to]: Range) =>
    Array.from({ length: to - from }, (_, row) => contrastAlong(patch, from + row, columns))

  const before = contrastsIn(way < 0 ? [end, patch.columns] : [0, first], [top, bottom])
  const threshold = Math.max(FOLLOW.leastContrast, FOLLOW.faintest * percentile(before, 0.8))
  const isInk = (contrast: number) => contrast > threshold
  const sides: Range[] = [
    [top - FOLLOW.sideRows, top + 1],
    [bottom - 1, bottom + FOLLOW.sideRows],
  ]
  if (sides.some((rows) => contrastsIn(patch.detected, rows).every(isInk))) return "other"
  const inked = contrastsIn(patch.detected, [top, bottom]).filter(isInk).length / PATCH.samples
  if (inked === 0) return "other"
  return inked >= FOLLOW.leastGlyph ? "glyph" : "mark"
}
