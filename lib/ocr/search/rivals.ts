// Other ways to see a box whose first reading is in doubt.
import { sumBy } from "es-toolkit/math"
import { median } from "@/lib/numbers"
import { type InkSample, linesAround } from "@/lib/ocr/core/ink"
import {
  edgesIn,
  elongationOf,
  isElongated,
  type Line,
  likenessOf,
  refitted,
  sharedLength,
} from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import type { TextLine } from "@/lib/ocr/core/text-line"
import { detectAround, detectAtZoom } from "@/lib/ocr/detect/detector"
import { orient, recut } from "@/lib/ocr/refine/direction"
import { joinPieces } from "@/lib/ocr/refine/join"
import { JOIN } from "@/lib/ocr/refine/tuning"
import type { Job, Survey } from "./survey"
import { REPEAT, RIVALS } from "./tuning"

/** How the search stands: the best line at each place, and the ink on none of them, if that is much. */
export type Standing = { settled: TextLine[]; doubts: TextLine[]; unexplained?: InkSample }

type Proposer = (standing: Standing) => Line[] | Promise<Line[]>

/** In the order in which they are asked. */
export function proposersFor(job: Job, found: Survey): Proposer[] {
  const joined = (pieces: Line[]) => joinPieces(orient(pieces, job.direction), JOIN.gap)
  const ifOpen =
    (propose: Proposer): Proposer =>
    (standing) =>
      standing.doubts.length > 0 || standing.unexplained ? propose(standing) : []

  // Fitting to the ink can lose a line's end, and what is left then reads quite surely.
  const asDetected = () => {
    const near = neighboursAmong(found.settled)
    return joinPieces(found.pieces, JOIN.gap).filter((line) => near(line, 0).length > 0)
  }
  const wholeBox = () =>
    found.settled.length <= RIVALS.fewLines ? linesAround(job.ink, job.pixels) : []
  const leftOver = ({ unexplained }: Standing) =>
    unexplained ? linesAround(unexplained, job.pixels).slice(0, 1) : []
  const fromAfar = async () => joined(await detectAtZoom(job, RIVALS.zoom.far))
  // This costs three times the first look, which a wall with no print is spared.
  const fromNear = async ({ settled, doubts }: Standing) =>
    settled.length + doubts.length > 0 ? joined(await detectAtZoom(job, RIVALS.zoom.near)) : []
  // A thick line that reads badly, or not at all, is often two soft or tight ones detected as one.
  const closer = async ({ settled }: Standing) => {
    const thick = RIVALS.thickerBy * median(found.settled.map(({ thickness }) => thickness))
    const thickLines = found.settled.filter(({ thickness }) => thickness > thick)
    const pieces: Line[] = []
    for (const line of novelAmong(thickLines, [], settled)) {
      pieces.push(...(await detectAround(job, line)))
    }
    return joined(pieces)
  }
  const isPage = sumBy(found.settled, elongationOf) > RIVALS.fewGlyphs

  return [
    asDetected,
    ifOpen(wholeBox),
    ...(isPage ? [closer] : [ifOpen(fromAfar), ifOpen(fromNear), leftOver]),
    ({ doubts }) => acrossTheGrain(doubts),
    ...RIVALS.recrops.map(
      (recrop): Proposer =>
        ({ doubts }) =>
          doubts.map((line) => recropped(line, recrop)),
    ),
  ]
}

/** The detector can run rows through a block of short columns, or the reverse. */
function acrossTheGrain(lines: TextLine[]): Line[] {
  const short = lines.filter(({ characters }) => characters.length <= RIVALS.mostGlyphsAcross)
  return [true, false].flatMap((vertical) => {
    const crossing = short.filter((line) => line.vertical !== vertical)
    return recut(crossing, vertical).filter(isElongated)
  })
}

/** Tighter, looser or stretched: brush strokes overhang, and narrow glyphs need more steps. */
function recropped(line: Line, recrop: (typeof RIVALS.recrops)[number]): Line {
  const { centre, length, thickness, angle, vertical, curve } = line
  const end = length / 2 + recrop.longer * thickness
  const bottom = (recrop.thickness * thickness) / 2
  const bare = {
    centre,
    length,
    thickness,
    angle,
    vertical,
    curve,
    glyphAspect: recrop.glyphAspect,
  }
  return refitted(bare, { start: -end, end, top: -bottom, bottom })
}

/** Leaves out the proposals that could only say again what is known. */
export function novelAmong(proposals: Line[], tried: Line[], settled: TextLine[]): Line[] {
  if (proposals.length === 0) return []
  const nearSettled = neighboursAmong(settled)
  const nearTried = neighboursAmong([...tried, ...proposals])
  const known = new Set(tried)
  return proposals.filter((line) => {
    const isKnown =
      known.has(line) ||
      nearSettled(line, 0).some((other) => isAnsweredBy(line, other)) ||
      nearTried(line, 0).some((other) => known.has(other) && repeats(line, other))
    if (!isKnown) known.add(line)
    return !isKnown
  })
}

/** A settled line is challenged only by one that goes on further. A lone glyph can go either way. */
function isAnsweredBy(line: Line, settled: TextLine): boolean {
  const { start, end, top, bottom } = edgesIn(line, settled)
  const glyph = Math.min(settled.thickness, settled.length / settled.characters.length)
  const overlaps =
    sharedLength(line, settled) > 0 &&
    Math.abs(top + bottom) / 2 < line.thickness / 2 + REPEAT.sureCore * settled.thickness
  const goesOn = Math.max(start, -end) + line.length / 2 > REPEAT.sureOverhang * glyph
  const isAlong = line.vertical === settled.vertical || settled.characters.length === 1
  return overlaps && !(isAlong && goesOn)
}

function repeats(line: Line, other: Line): boolean {
  const { start, end, top, bottom } = edgesIn(other, line)
  const shift = Math.max(Math.abs(start + other.length / 2), Math.abs(end - other.length / 2))
  return (
    line.vertical === other.vertical &&
    line.glyphAspect === other.glyphAspect &&
    likenessOf(line, other) > REPEAT.likeness &&
    Math.abs(top + bottom) / 2 < REPEAT.offset * other.thickness &&
    shift < REPEAT.overhang * other.thickness
  )
}
