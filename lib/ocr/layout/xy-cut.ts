import { sumBy } from "es-toolkit/math"
import { edgesIn, type Line } from "@/lib/ocr/core/line"
import { mainThickness } from "@/lib/ocr/filter/slivers"
import { commonTilt } from "@/lib/ocr/refine/direction"
import { XY_CUT } from "./tuning"

type Extent = [number, number]
/** A group's place once the page's tilt is taken out. */
type Placed<Group = Line[]> = { group: Group; x: Extent; y: Extent; isShrunk?: boolean }

/** Cuts the page into bands from the top, and each band into parts in the direction of its text. */
export function orderGroups<Group extends Line[]>(groups: Group[]): Group[] {
  const angle = commonTilt(groups.flat())
  const page = { centre: { x: 0, y: 0 }, length: 0, thickness: 0, angle, vertical: false }
  const placed = groups.map((group) => {
    const spans = group.map((line) => edgesIn(page, line))
    const x = extentOf(spans.flatMap(({ start, end }) => [start, end]))
    const y = extentOf(spans.flatMap(({ top, bottom }) => [top, bottom]))
    return { group, x: inset(x, y), y: inset(y, x) }
  })
  return inOrder(placed).map(({ group }) => group)
}

function extentOf(edges: number[]): Extent {
  return [Math.min(...edges), Math.max(...edges)]
}

/** Perspective slants a group's edges, and would close the gap to the next group. */
function inset([from, to]: Extent, other: Extent): Extent {
  const by = Math.min(XY_CUT.mostInset * (to - from), XY_CUT.slant * (other[1] - other[0]))
  return [from + by, to - by]
}

function shrunk<Each extends Placed>(each: Each): Each {
  const by = XY_CUT.overlap * each.group[0].thickness
  const [x, y] = [each.x, each.y].map(([from, to]) => [from + by, Math.max(from + by, to - by)])
  return { ...each, x, y, isShrunk: true }
}

function linesIn(placed: Placed[]): Line[] {
  return placed.flatMap(({ group }) => group)
}

function inOrder<Each extends Placed>(placed: Each[]): Each[] {
  if (placed.length <= 1) return placed
  const vertical = sumBy(linesIn(placed), (line) => (line.vertical ? 1 : -1) * line.length) > 0
  const parts = vertical ? cut(placed, "x").reverse() : cut(placed, "x")
  if (vertical && startsWithHeadline(parts)) {
    return [parts[0], parts.slice(1).flat()].flatMap(inOrder)
  }
  const bands = vertical ? cut(placed, "y") : keepColumnsWhole(cut(placed, "y"))
  if (bands.length > 1) return bands.flatMap(inOrder)
  if (parts.length > 1) return parts.flatMap(inOrder)
  // A logo's parts stand so close that their lines overlap.
  if (placed.some(({ isShrunk }) => !isShrunk)) return inOrder(placed.map(shrunk))
  return [...placed].sort((a, b) => (vertical ? b.x[1] - a.x[1] : a.y[0] - b.y[0]))
}

/** A headline on the right comes before all its tiers, however far down it stands. */
function startsWithHeadline([first, ...rest]: Placed[][]): boolean {
  if (rest.length === 0) return false
  const body = mainThickness(linesIn(rest.flat()))
  return linesIn(first).every((line) => line.vertical && line.thickness > XY_CUT.headline * body)
}

function cut<Each extends Placed>(placed: Each[], axis: "x" | "y"): Each[][] {
  const parts: Each[][] = []
  let reached = Number.NEGATIVE_INFINITY
  for (const each of [...placed].sort((a, b) => a[axis][0] - b[axis][0])) {
    if (each[axis][0] > reached) parts.push([])
    parts[parts.length - 1].push(each)
    reached = Math.max(reached, each[axis][1])
  }
  return parts
}

/** Paragraphs of two columns may end at the same height, but the gutter between them runs on. */
function keepColumnsWhole<Each extends Placed>(bands: Each[][]): Each[][] {
  const kept: Each[][] = []
  for (const band of bands) {
    const above = kept.at(-1) ?? []
    const columns = cut(above, "x").length
    if (columns > 1 && cut([...above, ...band], "x").length === columns) above.push(...band)
    else kept.push(band)
  }
  return kept
}
