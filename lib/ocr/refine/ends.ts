import { percentile } from "@/lib/numbers"
import { contrastAcross, contrastAlong, OFF_CROP, type Patch, type Range } from "./patch"
import { ENDS, PATCH } from "./tuning"

/** The columns of a patch that the line's glyphs cover, given the rows that they do. */
export function endsOf(patch: Patch, band: Range): Range {
  const middle = Math.floor(patch.columns / 2)
  return [middle - reachOf(patch, band, middle, -1), middle + reachOf(patch, band, middle, 1)]
}

/** How far the ink goes on from the middle, backwards or forwards. */
function reachOf(patch: Patch, [top, bottom]: Range, middle: number, way: -1 | 1): number {
  const glyph = bottom - top
  const detected = way * (patch.detected[way < 0 ? 0 : 1] - middle)
  const available = way < 0 ? middle : patch.columns - middle
  const columnAt = (away: number) => (way < 0 ? middle - 1 - away : middle + away)
  const contrasts = Array.from({ length: available }, (_, away) =>
    contrastAcross(patch, columnAt(away), [top - 1, bottom + 1]),
  )
  const threshold = thresholdOf(contrasts, [Math.max(0, detected - 2 * glyph), detected])
  const edge = contrasts.indexOf(OFF_CROP)

  // A bubble's outline or a rule between tiers goes on past both sides of the line.
  const isFrame = ([from, to]: Range) => {
    const columns = [columnAt(from - 4), columnAt(Math.min(to + 4, available - 1))]
    const around: Range = [Math.min(...columns), Math.max(...columns)]
    const sides = [Math.max(0, top - 3), Math.min(patch.rows - 1, bottom + 2)]
    return sides.every((row) => contrastAlong(patch, row, around) > ENDS.faintestFrame * threshold)
  }

  let reach = 0
  let followsMark = false
  for (const mark of marksIn(contrasts, threshold)) {
    const [from, to] = mark
    const isSliver = edge >= 0 && to >= edge - 1 && edge - from < ENDS.sliver * glyph
    if (isSliver && reach > 0) break
    if (to === available) return from > detected ? reach || detected : detected
    const isMark = to - from < ENDS.longestMark * glyph
    const widestGap =
      ENDS.widestGap[followsMark || (isMark && way > 0) ? "besideMark" : "betweenGlyphs"]
    if (from > detected && from - reach > widestGap * glyph) break
    if (from > detected - ENDS.frameZone * glyph && reach > 0 && isFrame(mark)) break
    reach = to
    followsMark = isMark
  }
  return reach || detected
}

/** Judged by the last glyphs, since glare or shadow may lie on just this end. */
function thresholdOf(contrasts: number[], lastGlyphs: Range): number {
  const level = percentile(contrasts.slice(...lastGlyphs), 0.85)
  const inside = contrasts.filter((each) => each !== OFF_CROP)
  const paper = Math.min(PATCH.mostNoise * level, percentile(inside, 0.05) ?? 0)
  return paper + ENDS.faintest * (level - paper)
}

function marksIn(contrasts: number[], threshold: number): Range[] {
  const marks: Range[] = []
  contrasts.forEach((contrast, column) => {
    if (contrast <= threshold) return
    const last = marks.at(-1)
    if (last?.[1] === column) last[1]++
    else marks.push([column, column + 1])
  })
  return marks
}
