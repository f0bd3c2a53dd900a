import TREES from "@/assets/trained/layout-trees.json"
import { clustersOf } from "@/lib/clusters"
import { median, stepsOf } from "@/lib/numbers"
import { type Features, forestOf, type Tree } from "@/lib/ocr/core/boosted-trees"
import { edgesIn, sharedLength } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { glyphPlacesOf, type TextLine, textOf } from "@/lib/ocr/core/text-line"
import type { LanguageModel } from "@/lib/ocr/recognise/language-model"
import { endsInPrice } from "./prices"
import type { Row } from "./rows"
import { GROUP } from "./tuning"
import { wordingFeaturesOf } from "./wording"

const runsOnForest = forestOf(TREES.runsOn as Tree[])

/** The end of a row, and the row that its text might run on into. */
export type RowEnd = { row: Row; next: Row; features: Features }

/** Gathers rows into paragraphs, tiers, bubbles and menu entries, each in reading order. */
export function groupRows(rows: Row[], language: LanguageModel): TextLine[][] {
  const links = rowEndsAmong(rows, language)
    .filter(({ features }) => runsOnForest(features) > GROUP.runsOn)
    .map(({ row, next }): [Row, Row] => [row, next])
  return clustersOf(rows, links).map((group) => group.sort(([a], [b]) => -middleOf(a, b)).flat())
}

/**
 * A row can run on into the next only if each is the other's one neighbour, so a row that spans two
 * columns joins neither. Training calls this too.
 */
export function rowEndsAmong(rows: Row[], language: LanguageModel): RowEnd[] {
  const followers = followersOf(rows)
  const earlier = new Map<Row, Row[]>()
  for (const [row, nexts] of followers) {
    for (const next of nexts) earlier.set(next, [...(earlier.get(next) ?? []), row])
  }
  return [...followers].flatMap(([row, [next, ...more]]) => {
    if (!next || more.length > 0 || earlier.get(next)?.length !== 1) return []
    const [text, nextText] = [row, next].map((pieces) => pieces.map(textOf).join(""))
    const features = {
      ...shapeOf(row, next, earlier.get(row)?.[0], followers.get(next)?.[0]),
      ...wordingFeaturesOf(text, nextText, language),
    }
    return [{ row, next, features }]
  })
}

function shapeOf(row: Row, next: Row, before?: Row, beyond?: Row): Features {
  // A value that takes several lines runs on from the last piece of its row.
  const line = row[row.length - 1]
  const pitchOf = (each: TextLine) => median(stepsOf(glyphPlacesOf(each))) || each.thickness
  const em = line.thickness
  const endOf = (other: Row) => (edgesIn(line, other[other.length - 1]).end - line.length / 2) / em
  const startOf = ([first]: Row, from = line) => (edgesIn(from, first).start + from.length / 2) / em
  const leading = middleOf(line, next[0]) / em
  return {
    growth: next[0].thickness / em,
    pitchGrowth: pitchOf(next[0]) / Math.max(1, pitchOf(line)),
    leading,
    leadingChange: before ? leading + middleOf(line, before[0]) / em : 9,
    nextLeadingChange: beyond ? middleOf(next[0], beyond[0]) / em - leading : 9,
    indent: startOf(next),
    rowIndent: startOf(next, row[0]),
    nextEnd: endOf(next),
    earlierEnd: before ? endOf(before) : 99,
    laterEnd: beyond ? endOf(beyond) : 99,
    pieces: row.length,
    nextPieces: next.length,
    prices: [line, next[next.length - 1]].filter(endsInPrice).length,
    vertical: Number(line.vertical),
  }
}

/** For each row, those that come directly after it. */
function followersOf(rows: Row[]): Map<Row, Row[]> {
  const near = neighboursAmong(rows.flatMap((row) => row.map((line) => ({ ...line, row }))))
  return new Map(
    rows.map((row) => {
      const after = row.flatMap((line) =>
        near(line, GROUP.gap)
          .filter((other) => other.row !== row && other.vertical === line.vertical)
          .filter(
            (other) => middleOf(line, other) > line.thickness / 2 && sharedLength(line, other) > 0,
          )
          .map((other) => ({ other, gap: edgesIn(line, other).top - line.thickness / 2 }))
          .filter(({ gap }) => gap < GROUP.gap * line.thickness),
      )
      const least = Math.min(...after.map(({ gap }) => gap))
      const nearest = after.filter(({ other, gap }) => gap - least < other.thickness / 2)
      return [row, [...new Set(nearest.map(({ other }) => other.row))]]
    }),
  )
}

/** How far after `line` the middle of `other` comes. */
function middleOf(line: TextLine, other: TextLine): number {
  const { top, bottom } = edgesIn(line, other)
  return (top + bottom) / 2
}
