import { around, type Point, type Rect } from "@/lib/geometry/rect"
import type { GlyphOutline } from "./typeface"

/** Red, green and blue, 0–255. */
export type Colour = number[]

/** Widths and offsets are in ems of the glyph. */
export type Ink = {
  colour: Colour
  /** Ink that has spread beyond the outline. */
  spread?: number
  rim?: { colour: Colour; width: number }
  shadow?: { colour: Colour; offset: number }
}

/** Only `main` is part of a scene's text. A `sliver` is print that the box was not meant for. */
export type Role = "main" | "furigana" | "sliver" | "hangul"

export type Glyph = Point & {
  text: string
  outline: GlyphOutline
  width: number
  height: number
  angle: number
  /** A wide gap stands before it. */
  afterSpace?: boolean
}

export type PrintedLine = {
  role: Role
  vertical: boolean
  size: number
  ink: Ink
  glyphs: Glyph[]
  /** What comes before it in the text: nothing in a paragraph, a space in a row, or a break. */
  joint: "" | " " | "\n"
  /** The glyphs that furigana spells. */
  base?: Glyph[]
}

export type Shape = { points: Point[]; fill?: Colour; stroke?: Colour; width?: number }

/** Flat print, in ems of its main text. The lines are in reading order. */
export type Artwork = { lines: PrintedLine[]; shapes: Shape[] }

export function merged(parts: Artwork[]): Artwork {
  return {
    lines: parts.flatMap(({ lines }) => lines),
    shapes: parts.flatMap(({ shapes }) => shapes),
  }
}

/** `across` runs towards the next line: down from a row, and left from a column. */
export function offsetOf(along: number, across: number, vertical: boolean): Point {
  return vertical ? { x: -across, y: along } : { x: along, y: across }
}

/** Moves it in place, since furigana refers to the glyphs of its base. */
export function move(artwork: Artwork, by: Point): Artwork {
  const points = artwork.shapes.flatMap((shape) => shape.points)
  for (const point of [...artwork.lines.flatMap((line) => line.glyphs), ...points]) {
    point.x += by.x
    point.y += by.y
  }
  return artwork
}

export function cornersOf({ x, y, w, h }: Rect): Point[] {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ]
}

export function aroundPoints(points: Point[]): Rect {
  return around(points.map(({ x, y }) => ({ x, y, w: 0, h: 0 })))
}

/** Takes a point of the glyph's outline to the artwork. */
export function placeOnGlyph({ x, y, width, height, angle }: Glyph, point: Point): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const [right, down] = [point.x * width, point.y * height]
  return { x: x + right * cos - down * sin, y: y + right * sin + down * cos }
}

/** Around the glyphs' cells and the shapes. */
export function extentOf({ lines, shapes }: Artwork): Rect {
  const cells = lines.flatMap(({ glyphs }) =>
    glyphs.flatMap((glyph) => {
      const { advance } = glyph.outline
      const cell = { x: -advance / 2, y: -0.5, w: advance, h: 1 }
      return cornersOf(cell).map((corner) => placeOnGlyph(glyph, corner))
    }),
  )
  return aroundPoints([...cells, ...shapes.flatMap(({ points }) => points)])
}

/** The extent as the lines see it. */
export function flowExtentOf(artwork: Artwork, vertical: boolean) {
  const { x, y, w, h } = extentOf(artwork)
  return vertical
    ? { start: y, length: h, top: -x - w, depth: w }
    : { start: x, length: w, top: y, depth: h }
}

/** `align` is 0 to line up the starts, 0.5 the middles and 1 the ends. */
type Arrangement = { vertical: boolean; gap: number; align?: number }

/** One after another as lines follow: downwards, or leftwards for columns. */
export function stacked(parts: Artwork[], { vertical, gap, align = 0 }: Arrangement): Artwork {
  let reached = 0
  for (const part of parts) {
    const { start, length, top, depth } = flowExtentOf(part, vertical)
    move(part, offsetOf(-start - length * align, reached - top, vertical))
    reached += depth + gap
  }
  return merged(parts)
}

/** One after another as the words of a line follow. */
export function inLine(parts: Artwork[], { vertical, gap, align = 0.5 }: Arrangement): Artwork {
  let reached = 0
  for (const part of parts) {
    const { start, length, top, depth } = flowExtentOf(part, vertical)
    move(part, offsetOf(reached - start, -top - depth * align, vertical))
    reached += length + gap
  }
  return merged(parts)
}

export function joinedBy(joint: PrintedLine["joint"], artwork: Artwork): Artwork {
  artwork.lines[0].joint = joint
  return artwork
}

/** Makes it print that only happens to lie near the box. */
export function asNeighbour(artwork: Artwork): Artwork {
  for (const line of artwork.lines) if (line.role !== "furigana") line.role = "sliver"
  return artwork
}

/** A closed outline. `rounding` is 0 for square corners and 1 for a pill. */
export function roundedOutline({ x, y, w, h }: Rect, rounding: number): Point[] {
  const radius = (Math.min(w, h) / 2) * rounding
  const hubs = cornersOf({ x: x + radius, y: y + radius, w: w - 2 * radius, h: h - 2 * radius })
  return hubs.flatMap((hub, corner) =>
    Array.from({ length: 7 }, (_, step) => {
      const angle = ((corner + 2 + step / 6) * Math.PI) / 2
      return { x: hub.x + radius * Math.cos(angle), y: hub.y + radius * Math.sin(angle) }
    }),
  )
}

export function ovalOutline({ x, y, w, h }: Rect): Point[] {
  return Array.from({ length: 40 }, (_, step) => ({
    x: x + (w / 2) * (1 + Math.cos((step * Math.PI) / 20)),
    y: y + (h / 2) * (1 + Math.sin((step * Math.PI) / 20)),
  }))
}
