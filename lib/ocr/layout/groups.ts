import { clustersOf } from "@/lib/clusters"
import { edgesIn, likenessOf, sharedLength } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import type { TextLine } from "@/lib/ocr/core/text-line"
import { isPrice } from "./prices"
import { type Row, rowsOf } from "./rows"
import { GROUP } from "./tuning"

/**
 * Gathers lines into paragraphs, tiers, bubbles and menu entries, each in reading order. A row runs
 * on into the next only if each is the other's one neighbour, so a row that spans two columns joins
 * neither.
 */
export function groupLines(lines: TextLine[]): TextLine[][] {
  const rows = rowsOf(lines)
  const followers = followersOf(rows)
  const followed = new Map<Row, number>()
  for (const row of [...followers.values()].flat()) followed.set(row, (followed.get(row) ?? 0) + 1)

  const links = [...followers].flatMap(([row, [next, ...more]]): [Row, Row][] => {
    const isOnlyPair = next && more.length === 0 && followed.get(next) === 1
    if (!isOnlyPair || [...row, ...next].some(isPrice)) return []
    return likenessOf(row[0], next[0]) > GROUP.likeness ? [[row, next]] : []
  })
  return clustersOf(rows, links).map((group) => group.sort(([a], [b]) => -middleOf(a, b)).flat())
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
