import { mean } from "es-toolkit/math"
import type { Point } from "@/lib/geometry/rect"
import type { Furigana } from "@/lib/japanese/furigana"
import { type Line, placeIn, pointIn, refitted } from "@/lib/ocr/core/line"
import { type Glyph, offsetOf, type PrintedLine, type Role } from "./artwork"
import { inkCornersOf, type View, visibleShareOf } from "./view"

/** One printed line, in pixels of the picture. */
export type TrueLine = {
  text: string
  role: Role
  joint: PrintedLine["joint"]
  line: Line
  /** Its start's top corner first, then clockwise. */
  quad: Point[]
  /** The middle of each glyph's cell. Spaces have none. */
  centres: Point[]
}

export type Truth = {
  /** The main lines, with a break between groups and a space for a wide gap. */
  text: string
  furigana: Furigana[]
  lines: TrueLine[]
}

/** How much of an em square the ink of a line fills. */
const INK_SHARE = 0.92
const CURVE_STEPS = 8

export function truthOf(printed: PrintedLine[], view: View): Truth {
  const offsets = new Map<Glyph, number>()
  let text = ""
  for (const { glyphs, joint } of printed.filter(({ role }) => role === "main")) {
    if (text) text += joint
    for (const glyph of glyphs) {
      if (glyph.afterSpace) text += " "
      offsets.set(glyph, text.length)
      text += glyph.text
    }
  }

  const furigana = printed.flatMap(({ base, glyphs }) => {
    const start = base && offsets.get(base[0])
    const legible = glyphs.every((glyph) => visibleShareOf(glyph, view) > 0.8)
    if (!base || start === undefined || !legible) return []
    return [{ start, end: start + textOf(base).length, kana: textOf(glyphs) }]
  })
  const lines = printed.flatMap((line) => {
    const glyphs = line.glyphs.filter((glyph) => visibleShareOf(glyph, view) > 0)
    return glyphs.length > 0 ? [trueLineOf({ ...line, glyphs }, view)] : []
  })
  return { text, furigana, lines }
}

function textOf(glyphs: Glyph[]): string {
  return glyphs.map(({ text, afterSpace }) => (afterSpace ? ` ${text}` : text)).join("")
}

function trueLineOf(
  { glyphs, role, joint, vertical, size }: PrintedLine,
  { project }: View,
): TrueLine {
  const alongs = glyphs.map(({ x, y }) => (vertical ? y : x))
  const full = glyphs.filter(({ width, height }) => Math.max(width, height) > size * 0.85)
  const axis = mean((full.length > 0 ? full : glyphs).map(({ x, y }) => (vertical ? -x : y)))
  const [from, to] = [alongs[0] - size / 2, alongs[alongs.length - 1] + size / 2]
  const at = (share: number, across = 0) =>
    project(offsetOf(from + (to - from) * share, axis + across * size, vertical))

  const [first, last] = [at(0), at(1)]
  const chord: Line = {
    centre: { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 },
    length: Math.hypot(last.x - first.x, last.y - first.y),
    thickness: 0,
    angle: Math.atan2(last.y - first.y, last.x - first.x) - (vertical ? Math.PI / 2 : 0),
    vertical,
  }
  const acrossOf = (point: Point) => placeIn(chord, point).across
  const thickness = (acrossOf(at(0.5, 0.5)) - acrossOf(at(0.5, -0.5))) * INK_SHARE
  const curve = Array.from({ length: CURVE_STEPS + 1 }, (_, step) =>
    acrossOf(at(step / CURVE_STEPS)),
  )
  const bent = curve.some((stray) => Math.abs(stray) > thickness * 0.05)
  const inks = glyphs.flatMap((glyph) => inkCornersOf(glyph, project))
  const reach = inks.map((corner) => placeIn(chord, corner).along)
  const line = refitted(
    { ...chord, thickness, curve: bent ? curve : undefined },
    { start: Math.min(...reach), end: Math.max(...reach) },
  )
  const corner = (along: number, across: number) =>
    pointIn(line, along * line.length, across * thickness)
  const quad = [corner(-0.5, -0.5), corner(0.5, -0.5), corner(0.5, 0.5), corner(-0.5, 0.5)]
  return { text: textOf(glyphs), role, joint, line, quad, centres: glyphs.map(project) }
}
