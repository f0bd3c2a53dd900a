import type { Appearance } from "@/lib/ocr/classify/line-classifier"
import { placeIn } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { centreOf, glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import { RIVALRY } from "./tuning"

/** One way to read a part of the picture. */
export type Hypothesis = TextLine & { appearance: Appearance }

/** For each hypothesis, those that claim some of the same print. At most one of two can be kept. */
export function rivalsAmong<Each extends TextLine>(pool: Each[]): Map<Each, Each[]> {
  const near = neighboursAmong(pool)
  return new Map(
    pool.map((line) => [
      line,
      near(line, 0).filter((other) => claimsGlyphOf(line, other) || claimsGlyphOf(other, line)),
    ]),
  )
}

function claimsGlyphOf(line: TextLine, other: TextLine): boolean {
  // A line that was cut too thick takes in its furigana, and is read rightly all the same.
  const isSmall =
    other.vertical === line.vertical && pitchOf(other) < RIVALRY.furiganaPitch * pitchOf(line)
  const top = -(isSmall ? RIVALRY.coreBesideFurigana : RIVALRY.core) * line.thickness
  return glyphsOf(other).some((glyph) => {
    const { along, across } = placeIn(line, centreOf(glyph))
    return (
      Math.abs(along) < line.length / 2 && across > top && across < RIVALRY.core * line.thickness
    )
  })
}

function pitchOf(line: TextLine): number {
  return line.length / glyphsOf(line).length
}
