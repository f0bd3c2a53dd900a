import { minBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { clustersOf } from "@/lib/clusters"
import {
  elongationOf,
  isElongated,
  type Line,
  likenessOf,
  placeIn,
  pointIn,
  sharedLength,
} from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { LEAST_CURVE } from "@/lib/ocr/core/tuning"
import { JOIN } from "./tuning"

/** How far across two lines pass each other where they meet, in thicknesses of the thicker. */
export function offsetBetween(one: Line, other: Line): number {
  const [long, short] = one.length > other.length ? [one, other] : [other, one]
  const facingEnd = -Math.sign(placeIn(long, short.centre).along) * (short.length / 2)
  const { across } = placeIn(long, pointIn(short, facingEnd, 0))
  return Math.abs(across) / Math.max(one.thickness, other.thickness)
}

/** Mends lines that the detector broke, as it does at a 、 or a faint character. */
export function joinPieces(pieces: Line[], widestGap: number): Line[] {
  const near = neighboursAmong(pieces)
  // Widely spaced characters, as in 国 土 交 通 省, come one to a piece.
  const gapFor = (...pair: Line[]) => (pair.some(isElongated) ? widestGap : JOIN.spacedGap)
  const links = pieces.flatMap((piece) =>
    near(piece, Math.max(widestGap, JOIN.spacedGap))
      .filter(
        (other) =>
          other.vertical === piece.vertical &&
          -sharedLength(piece, other) < gapFor(piece, other) * piece.thickness &&
          offsetBetween(piece, other) < JOIN.offset &&
          likenessOf(piece, other) > JOIN.likeness,
      )
      .map((other): [Line, Line] => [piece, other]),
  )
  return clustersOf(pieces, links).map(lineThrough)
}

function lineThrough(pieces: Line[]): Line {
  const longest = pieces.reduce((one, other) => (other.length > one.length ? other : one))
  if (pieces.length === 1) return longest
  const ends = pieces.flatMap((piece) =>
    [-0.5, 0.5].map((end) => pointIn(piece, end * piece.length, 0)),
  )
  ends.sort((a, b) => placeIn(longest, a).along - placeIn(longest, b).along)
  const [first, last] = [ends[0], ends[ends.length - 1]]
  const [x, y] = [last.x - first.x, last.y - first.y]
  const line = {
    centre: { x: first.x + x / 2, y: first.y + y / 2 },
    length: Math.hypot(x, y),
    thickness:
      sumBy(pieces, (each) => each.thickness * each.length) / sumBy(pieces, (each) => each.length),
    angle: longest.vertical ? Math.atan2(-x, y) : Math.atan2(y, x),
    vertical: longest.vertical,
  }
  const steps = Math.ceil(elongationOf(line))
  const curve = Array.from({ length: steps + 1 }, (_, step) => {
    const point = pointIn(line, (step / steps - 0.5) * line.length, 0)
    const piece = minBy(pieces, (each) => Math.abs(placeIn(each, point).along) - each.length / 2)
    return -placeIn(piece ?? longest, point).across
  })
  const isCurved = curve.some((stray) => Math.abs(stray) > LEAST_CURVE * line.thickness)
  return isCurved ? { ...line, curve } : line
}
