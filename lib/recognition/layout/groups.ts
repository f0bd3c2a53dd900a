import { clustersOf } from "@/lib/clusters"
import { leastBy } from "@/lib/numbers"
import { likenessOf, placeIn, pointIn, sharedLength, spanIn } from "../line"
import { neighboursAmong } from "../neighbours"
import { GROUP, JOIN } from "../tuning"
import { type TextLine, textOf } from "./assemble"
import { commonTilt } from "./direction"
import { offsetBetween } from "./join"

/** The pieces of one printed line, in reading order: 親子丼 and its price, say. */
type Row = TextLine[]

const PRICE =
  /^[^\p{L}\p{N}]*(税込|各)?([¥￥]\s*[\d０-９].*|[\d０-９,.，、〇○一二三四五六七八九十百千 Oo]+円.{0,6}|[\d０-９,.，]{3,}[-ー]?)$/u

/** Gathers lines into paragraphs, tiers, bubbles and menu entries, each in reading order. */
export function groupLines(lines: TextLine[]): TextLine[][] {
  const near = neighboursAmong(lines)
  const parallelTo = (line: TextLine, reach: number) =>
    near(line, reach).filter((other) => other.vertical === line.vertical)
  const followers = new Map(
    lines.map((line) => [
      line,
      parallelTo(line, GROUP.gap).filter(
        (other) => gapTo(line, other) < GROUP.gap && sharedLength(line, other) > 0,
      ),
    ]),
  )

  const priceLinks = lines.filter(isPrice).flatMap((price) => {
    const dish = dishOf(price, parallelTo(price, GROUP.priceReach))
    return dish ? [[dish, price] as [TextLine, TextLine]] : []
  })
  const spaceLinks = lines.flatMap((line) => {
    const others = parallelTo(line, GROUP.space)
    return others
      .filter((next) => continuesAfterSpace(line, next, others))
      .map((next): [TextLine, TextLine] => [line, next])
  })
  const rows = clustersOf(lines, [...priceLinks, ...spaceLinks]).map((row) =>
    row.sort((a, b) => -placeIn(a, b.centre).along),
  )
  const priced = new Set(priceLinks.flat())
  const rowOf = new Map(rows.flatMap((row) => row.map((line) => [line, row])))

  const next = new Map<Row, Row[]>()
  const previous = new Map<Row, Row[]>()
  for (const row of rows) {
    const below = row.flatMap((line) => nearest(line, followers.get(line) ?? []))
    next.set(
      row,
      [
        ...new Set(below.flatMap((line) => (rowOf.get(line) ? [rowOf.get(line) as Row] : []))),
      ].filter((each) => each !== row),
    )
    for (const other of next.get(row) ?? [])
      previous.set(other, [...(previous.get(other) ?? []), row])
  }
  const links = rows.flatMap((row): [Row, Row][] => {
    const [following, ...more] = next.get(row) ?? []
    if (!following || more.length > 0 || previous.get(following)?.length !== 1) return []
    if ([...row, ...following].some((line) => priced.has(line))) return []
    return likenessOf(row[0], following[0]) > GROUP.likeness ? [[row, following]] : []
  })
  const successors = new Map(links)
  const continued = new Set(successors.values())
  return rows
    .filter((row) => !continued.has(row))
    .map((first) => {
      const group: TextLine[] = []
      for (let row: Row | undefined = first; row; row = successors.get(row)) group.push(...row)
      return group
    })
}

/** The paper between a line and one that follows it, in thicknesses. */
function gapTo(line: TextLine, other: TextLine): number {
  const { top, bottom } = spanIn(line, other)
  return top + bottom > line.thickness ? top / line.thickness - 0.5 : Number.POSITIVE_INFINITY
}

function nearest(line: TextLine, followers: TextLine[]): TextLine[] {
  const least = Math.min(...followers.map((other) => gapTo(line, other)))
  return followers.filter((other) => gapTo(line, other) < least + 0.6)
}

function isPrice(line: TextLine): boolean {
  return PRICE.test(textOf(line))
}

function dishOf(price: TextLine, others: TextLine[]): TextLine | undefined {
  const offsetOf = (dish: TextLine) =>
    Math.abs(
      placeIn({ ...dish, curve: undefined, angle: commonTilt([dish, price]) }, price.centre).across,
    ) / dish.thickness
  const before = others.filter(
    (dish) =>
      placeIn(dish, price.centre).along > dish.length / 2 &&
      offsetOf(dish) < GROUP.priceOffset &&
      dish.thickness > 0.6 * price.thickness,
  )
  return leastBy(before, (dish) => offsetOf(dish) - sharedLength(dish, price) / dish.thickness / 10)
}

/** A space within a line has print beside it, which a gutter has not. */
function continuesAfterSpace(line: TextLine, next: TextLine, others: TextLine[]): boolean {
  const { start } = spanIn(line, next)
  const gap = (start - line.length / 2) / line.thickness
  if (start < 0 || gap > GROUP.space || offsetBetween(line, next) > JOIN.offset) return false
  if (likenessOf(line, next) < 0.5) return false
  const space = pointIn(line, (start + line.length / 2) / 2, 0)
  const beside = others.filter((other) => other !== next && offsetBetween(line, other) > 0.7)
  return (
    gap < 0.5 ||
    beside.length === 0 ||
    beside.some(
      (other) =>
        Math.abs(placeIn(other, space).along) < other.length / 2 - (gap * line.thickness) / 2 &&
        likenessOf(line, other) > GROUP.likeness,
    )
  )
}
