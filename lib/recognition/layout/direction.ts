import { leastBy, sumOf } from "@/lib/numbers"
import { elongationOf, facing, type Line, placeIn, pointIn } from "../line"
import { neighboursAmong } from "../neighbours"
import { DIRECTION } from "../tuning"
import type { Direction } from "../types"
import type { TextLine } from "./assemble"
import { joinPieces } from "./join"

export function isElongated(line: Line): boolean {
  return elongationOf(line) > DIRECTION.elongated
}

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
  const guide = leastBy(others.filter(isElongated), (line) => distanceTo(line, piece))
  if (guide) return guide.vertical
  // Widely spaced characters come as separate pieces, and their nearest fellow shows the way.
  const fellows = others.filter(
    (other) => other.thickness > 0.75 * piece.thickness && other.thickness * 0.75 < piece.thickness,
  )
  const fellow = leastBy(fellows, (other) => distanceTo(other, piece))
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
  return sumOf(lines, (line) => line.angle * weightOf(line)) / sumOf(lines, weightOf)
}

/**
 * For a direction that the user chose: lines that run the other way are cut into their characters,
 * and those are strung together anew, so that a grid of characters can be read either way.
 */
export function recut(lines: TextLine[], vertical: boolean): Line[] {
  const pieces = lines.flatMap((line): Line[] => {
    if (line.vertical === vertical) return [line]
    const { thickness, angle } = line
    return line.characters
      .filter(({ text }) => text.trim())
      .map(({ box }) => {
        const centre = { x: box.x + box.w / 2, y: box.y + box.h / 2 }
        return { centre, length: thickness, thickness, angle, vertical }
      })
  })
  return joinPieces(pieces, DIRECTION.gridGap)
}
