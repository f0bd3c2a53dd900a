import { median, stepsOf } from "@/lib/numbers"
import { elongationOf, likenessOf, placeIn, refitted } from "@/lib/ocr/core/line"
import { centreOf, glyphPlacesOf, glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import { offsetBetween } from "@/lib/ocr/refine/join"
import { GUTTER } from "./tuning"

/** A rule in the gutter is sometimes read as one of these. */
const LIKE_A_RULE = /[一\-―_|]/
/** Beside the line, nor do these close a gutter: punctuation hangs into it, or is a misread rule. */
const SLIGHT_MARK = /[ー、。,.]/

function withoutRules(line: TextLine) {
  return glyphsOf(line).filter(({ text }) => !LIKE_A_RULE.test(text))
}

/**
 * Whether the paper between two places along a line runs on through the lines beside it, as it does
 * between tiers or columns. A space within a line has print beside it.
 */
export function isGutter(line: TextLine, from: number, to: number, near: TextLine[]): boolean {
  const beside = near.filter(
    (other) =>
      other.vertical === line.vertical &&
      likenessOf(line, other) > GUTTER.likeness &&
      offsetBetween(line, other) > 1,
  )
  const clearance = GUTTER.clearance * line.thickness
  const reach = GUTTER.reach * line.thickness
  const isWithin = (along: number, margin: number) => along > from - margin && along < to + margin
  const placesIn = (other: TextLine) =>
    withoutRules(other)
      .filter(({ text }) => !SLIGHT_MARK.test(text))
      .map((glyph) => placeIn(line, centreOf(glyph)))
      .filter(({ along, across }) => isWithin(along, reach) && Math.abs(across) < reach)
  const prose = beside.filter(
    (other) => elongationOf(other) > GUTTER.leastLength && placesIn(other).length > 0,
  )
  if (prose.length < GUTTER.leastLines) return false

  const places = beside.flatMap(placesIn)
  return GUTTER.slants.some((slant) => {
    const taken = places
      .map(({ along, across }) => along - slant * across)
      .filter((along) => isWithin(along, 0))
    return stepsOf([from, ...taken.sort((a, b) => a - b), to]).some((step) => step > clearance)
  })
}

/** The detector runs a column on into the next tier when the gutter is narrow. */
export function splitAtGutters(line: TextLine, near: TextLine[]): TextLine[] {
  const glyphs = withoutRules(line)
  const places = glyphPlacesOf(line, glyphs)
  const steps = stepsOf(places)
  const wide = GUTTER.leastStep * median(steps)
  const cut = steps.findIndex(
    (step, index) => step > wide && isGutter(line, places[index], places[index + 1], near),
  )
  if (cut < 0) return [line]

  const [last, next] = [glyphs[cut], glyphs[cut + 1]].map((glyph) => line.characters.indexOf(glyph))
  const head = refitted(line, { end: places[cut] + line.thickness / 2 })
  const tail = refitted(line, { start: places[cut + 1] - line.thickness / 2 })
  const others = near.filter((other) => other !== line)
  return [
    { ...head, characters: line.characters.slice(0, last + 1) },
    ...splitAtGutters({ ...tail, characters: line.characters.slice(next) }, others),
  ]
}
