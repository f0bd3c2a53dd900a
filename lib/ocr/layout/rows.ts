import { minBy } from "es-toolkit/array"
import { clustersOf } from "@/lib/clusters"
import { edgesIn, likenessOf, placeIn, sharedLength } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import type { TextLine } from "@/lib/ocr/core/text-line"
import { commonTilt } from "@/lib/ocr/refine/direction"
import { offsetBetween } from "@/lib/ocr/refine/join"
import { JOIN } from "@/lib/ocr/refine/tuning"
import { isGutter, splitAtGutters } from "./gutters"
import { isPrice, withoutLeaders } from "./prices"
import { GUTTER, ROW } from "./tuning"

/** The pieces of one printed line, in reading order: 親子丼 and its price, say. */
export type Row = TextLine[]
type Link = [TextLine, TextLine]

/** Parts lines at gutters, and puts together what only a space parts. */
export function rowsOf(readLines: TextLine[]): Row[] {
  const nearUncut = neighboursAmong(readLines)
  const lines = readLines.flatMap((line) => splitAtGutters(line, nearUncut(line, GUTTER.reach)))
  const near = neighboursAmong(lines)

  const links = lines.flatMap((line): Link[] => {
    const others = near(line, GUTTER.reach)
    const dish = isPrice(line) && dishOf(line, near(line, ROW.priceReach))
    const earlier = dish ? [dish] : others.filter((other) => runsOn(other, line, others))
    return earlier.map((other) => [other, line])
  })
  return clustersOf(lines, links).map((row) =>
    withoutLeaders(row.sort((a, b) => -placeIn(a, b.centre).along)),
  )
}

function runsOn(line: TextLine, next: TextLine, near: TextLine[]): boolean {
  const { start } = edgesIn(line, next)
  const [end, half] = [line.length / 2, line.thickness / 2]
  return (
    line.vertical === next.vertical &&
    start > 0 &&
    start - end < ROW.widestSpace * line.thickness &&
    offsetBetween(line, next) < JOIN.offset &&
    likenessOf(line, next) > ROW.likeness &&
    !isGutter(line, end - half, start + half, near)
  )
}

/** On a tilted menu, a price can be level with the wrong dish, so the tilt is followed. */
function dishOf(price: TextLine, near: TextLine[]): TextLine | undefined {
  const candidates = near.flatMap((dish) => {
    const ray = { ...dish, curve: undefined, angle: commonTilt([dish, price]) }
    const { along, across } = placeIn(ray, price.centre)
    const offset = Math.abs(across) / dish.thickness
    const fits =
      dish.vertical === price.vertical &&
      along > dish.length / 2 &&
      offset < ROW.priceOffset &&
      dish.thickness > ROW.leastDishSize * price.thickness
    const gap = -sharedLength(dish, price) / dish.thickness
    return fits ? [{ dish, cost: offset + ROW.gapCost * gap }] : []
  })
  return minBy(candidates, ({ cost }) => cost)?.dish
}
