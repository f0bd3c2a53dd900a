import { sumOf } from "@/lib/numbers"
import { type Line, spanIn } from "../line"
import { commonTilt } from "./direction"

type Extent = [number, number]
/** A group's place once the page's tilt is taken out. */
type Placed<Group> = { group: Group; x: Extent; y: Extent }

/** Groups are shrunk by this share at each side, so that perspective closes no gap between them. */
const INSET = 0.2

/** Cuts the page into bands from the top, and each band into parts in the direction of its text. */
export function orderGroups<Group extends Line[]>(groups: Group[]): Group[] {
  const angle = commonTilt(groups.flat())
  const page = { centre: { x: 0, y: 0 }, length: 0, thickness: 0, angle, vertical: false }
  const placed = groups.map((group) => {
    const spans = group.map((line) => spanIn(page, line))
    const x = extentOf(spans.flatMap(({ start, end }) => [start, end]))
    const y = extentOf(spans.flatMap(({ top, bottom }) => [top, bottom]))
    return { group, x, y }
  })
  return inOrder(placed).map(({ group }) => group)
}

function extentOf(edges: number[]): Extent {
  const [least, most] = [Math.min(...edges), Math.max(...edges)]
  const inset = INSET * (most - least)
  return [least + inset, most - inset]
}

function inOrder<Group extends Line[]>(placed: Placed<Group>[]): Placed<Group>[] {
  if (placed.length <= 1) return placed
  const lines = placed.flatMap(({ group }) => group)
  const vertical = sumOf(lines, (line) => (line.vertical ? line.length : -line.length)) > 0
  const bands = vertical ? cut(placed, "y") : keepColumnsWhole(cut(placed, "y"))
  if (bands.length > 1) return bands.flatMap(inOrder)
  const parts = cut(placed, "x")
  if (parts.length > 1) return (vertical ? parts.reverse() : parts).flatMap(inOrder)
  return placed.sort((a, b) => (vertical ? b.x[1] - a.x[1] : a.y[0] - b.y[0]))
}

function cut<Group>(placed: Placed<Group>[], axis: "x" | "y"): Placed<Group>[][] {
  const parts: Placed<Group>[][] = []
  let reached = Number.NEGATIVE_INFINITY
  for (const each of [...placed].sort((a, b) => a[axis][0] - b[axis][0])) {
    if (each[axis][0] > reached) parts.push([])
    parts[parts.length - 1].push(each)
    reached = Math.max(reached, each[axis][1])
  }
  return parts
}

/** Paragraphs of two columns may end at the same height, but the gutter between them runs on. */
function keepColumnsWhole<Group>(bands: Placed<Group>[][]): Placed<Group>[][] {
  const kept: Placed<Group>[][] = []
  for (const band of bands) {
    const above = kept.at(-1)
    const columns = above ? cut(above, "x").length : 0
    if (above && columns > 1 && cut([...above, ...band], "x").length === columns)
      above.push(...band)
    else kept.push(band)
  }
  return kept
}
