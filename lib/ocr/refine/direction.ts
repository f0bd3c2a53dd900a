import { minBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import {
  elongationOf,
  facing,
  isElongated,
  type Line,
  likenessOf,
  placeIn,
  pointIn,
} from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { centreOf, glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import type { Direction } from "@/lib/ocr/core/types"
import { joinPieces } from "./join"
import { DIRECTION } from "./tuning"

/**
 * A line is vertical when it is over 1.5 times as tall as it is wide. A near-square piece follows
 * the nearest line, and a short line, whose own tilt is a guess, takes theirs.
 */
export function orient(lines: Line[], direction: Direction): Line[] {
  const near = neighboursAmong(lines)
  return lines.map((line) => {
    if (elongationOf(line) > DIRECTION.sureTilt) return line
    const others = near(line, DIRECTION.reach)
    const vertical = direction === "auto" ? followsColumns(line, others) : direction === "vertical"
    const turned = isElongated(line) ? line : facing(line, vertical)
    return { ...turned, angle: commonTilt([line, ...others]) }
  })
}

function followsColumns(piece: Line, others: Line[]): boolean {
  // Size matters, since a ？ by itself is tall enough to pass for a column.
  const fellows = others.filter((other) => likenessOf(piece, other) > DIRECTION.fellowLikeness)
  const guide = minBy(fellows.filter(isElongated), (line) => distanceTo(line, piece))
  if (guide) return guide.vertical
  // Widely spaced characters come as separate pieces, and their nearest fellow shows the way.
  const fellow = minBy(fellows, (other) => distanceTo(other, piece))
  if (!fellow) return false
  const { along, across } = placeIn(facing(piece, false), fellow.centre)
  return Math.abs(across) > Math.abs(along)
}

function distanceTo(line: Line, piece: Line): number {
  const { along, across } = placeIn(line, pointIn(piece, 0, 0))
  return Math.hypot(Math.max(0, Math.abs(along) - line.length / 2), across)
}

/** The longer a line, the surer its tilt. */
export function commonTilt(lines: Line[]): number {
  const weightOf = (line: Line) => Math.max(0.01, elongationOf(line) - 1) ** 2
  return sumBy(lines, (line) => line.angle * weightOf(line)) / sumBy(lines, weightOf)
}

/**
 * Sets all lines in one direction: those that run the other way are cut into their characters,
 * and those are strung together anew, so that a grid of characters can be read either way.
 */
export function recut(lines: TextLine[], vertical: boolean): Line[] {
  const pieces = lines.flatMap((line): Line[] => {
    if (line.vertical === vertical) return [line]
    const { thickness, angle } = line
    return glyphsOf(line).map((glyph) => ({
      centre: centreOf(glyph),
      length: thickness,
      thickness,
      angle,
      vertical,
    }))
  })
  return joinPieces(pieces, DIRECTION.gridGap)
}
