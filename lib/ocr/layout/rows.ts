import { sumBy } from "es-toolkit/math"
import TREES from "@/assets/trained/layout-trees.json"
import { mapYielding } from "@/lib/async/time-slices"
import { clustersOf } from "@/lib/clusters"
import { around } from "@/lib/geometry/rect"
import { type Features, forestOf, type Tree } from "@/lib/ocr/core/boosted-trees"
import { placeIn, pointIn } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import type { LanguageModel } from "@/lib/ocr/recognise/language-model"
import { type Gap, gapsAmong } from "./gaps"
import { splitAtGutters } from "./gutters"
import { withoutLeaders } from "./prices"
import { GUTTER, ROW } from "./tuning"

const sameRowForest = forestOf(TREES.sameRow as Tree[])
const spaceForest = forestOf(TREES.space as Tree[])

/** The pieces of one printed line, in reading order: 親子丼 and its price, say. */
export type Row = TextLine[]

/** Parts lines at gutters, and puts together what only a gap parts. */
export async function rowsOf(readLines: TextLine[], language: LanguageModel): Promise<Row[]> {
  const near = neighboursAmong(readLines)
  const split = await mapYielding(readLines, (line) =>
    splitAtGutters(line, near(line, GUTTER.reach)),
  )
  const lines = split.flat()
  const gaps = await mapYielding(gapsAmong(lines, language), (gap) => ({
    ...gap,
    probability: sameRowProbabilityOf(gap.features),
  }))
  const likeliestFirst = gaps
    .filter(({ probability }) => probability > 0.5)
    .sort((a, b) => b.probability - a.probability)
  const gapAfter = new Map<TextLine, Gap>()
  const followers = new Set<TextLine>()
  for (const gap of likeliestFirst) {
    if (gapAfter.has(gap.line) || followers.has(gap.next)) continue
    gapAfter.set(gap.line, gap)
    followers.add(gap.next)
  }

  const links = [...gapAfter.values()].map(({ line, next }): [TextLine, TextLine] => [line, next])
  return clustersOf(lines, links).map((row) => {
    row.sort((a, b) => -placeIn(a, b.centre).along)
    return withoutLeaders(row).map((line, index) => {
      const gap = gapAfter.get(row[index])
      const isSpace = gap && spaceForest(gap.features) > 0.5
      return isSpace ? withSpace(line) : line
    })
  })
}

/** Pieces of running text that all but touch are one line, however a can has bent them. */
function sameRowProbabilityOf(features: Features): number {
  const { endToEnd, growth, crossing } = features
  const touch = endToEnd < ROW.touching && Math.min(growth, 1 / growth) > GUTTER.likeness
  return touch && crossing > 0 ? 1 : sameRowForest(features)
}

function withSpace(line: TextLine): TextLine {
  const box = { ...pointIn(line, line.length / 2, 0), w: 0, h: 0 }
  const space = { text: " ", box, posteriors: new Map([[" ", 1]]), confidence: 1, runnersUp: [] }
  return { ...line, characters: [...line.characters, space] }
}

/**
 * A character by itself has no direction, though り looks like a column and 一 like a row. It takes
 * that of the lines near it, or the one in which such characters are strung out: の　り　ば.
 */
export function withLoneGlyphsFaced(lines: TextLine[]): TextLine[] {
  const isLone = (line: TextLine) => glyphsOf(line).length === 1
  if (lines.length < 2 || !lines.some(isLone)) return lines
  const near = neighboursAmong(lines)
  return lines.map((line) => {
    if (!isLone(line)) return line
    const side = Math.max(line.length, line.thickness)
    const square = { ...line, length: side, thickness: side }
    const others = near(square, ROW.loneReach).filter((other) => other !== line)
    const guides = others.filter((other) => !isLone(other))
    const { w, h } = around([line, ...others].map(({ centre }) => ({ ...centre, w: 0, h: 0 })))
    const leaning =
      guides.length > 0 ? sumBy(guides, (each) => (each.vertical ? 1 : -1) * each.length) : h - w
    return { ...square, vertical: leaning > 0, curve: undefined }
  })
}
