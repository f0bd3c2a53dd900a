import { grown, type Point, type Size } from "@/lib/geometry/rect"
import { median, percentile } from "@/lib/numbers"
import { coloursOf, lightnessOf, type Pixels } from "@/lib/pictures/pixels"
import { boundsOf, elongationOf, facing, headingOf, type Line, placeIn } from "./line"

const INK = {
  samples: 4000,
  /** Ink differs from the ground by this many grey levels, and by this share of the strongest ink. */
  leastContrast: 14,
  faintest: 0.5,
  strongest: 0.998,
  leastPoints: 8,
  /** This share of it may lie beyond each side of its bounds. */
  outliers: 0.005,
  /** Ink with a greater elongation is a line before it is a glyph. */
  squarish: 1.3,
  /** Longer ink is an edge or a rule. */
  longest: 30,
  /** A glyph is at most this many times as large as the box is narrow. */
  mostOverhang: 2,
  /** In thicknesses: ink this near the box's edge is a neighbour's, and this near a line is the line's. */
  edge: 0.3,
  slack: 0.15,
}

/** A coarse sample of the points that stand out from the box's ground, `spacing` pixels apart. */
export type InkSample = { points: Point[]; spacing: number }

export function inkOf(pixels: Pixels): InkSample {
  const { width, height } = pixels
  const colours = coloursOf(pixels)
  const spacing = Math.max(1, Math.sqrt((width * height) / INK.samples))
  const [columns, rows] = [width, height].map((side) => Math.max(1, Math.floor(side / spacing)))
  const pointAt = (at: number) => ({
    x: (((at % columns) + 0.5) * width) / columns,
    y: ((Math.floor(at / columns) + 0.5) * height) / rows,
  })
  const lightness = new Uint8Array(columns * rows)
  for (let row = 0, at = 0; row < rows; row++) {
    const from = ((((row + 0.5) * height) / rows) | 0) * width
    for (let column = 0; column < columns; column++, at++) {
      lightness[at] = lightnessOf(colours[from + ((((column + 0.5) * width) / columns) | 0)])
    }
  }

  const ground = median(lightness)
  const contrasts = lightness.map((each) => Math.abs(each - ground))
  const threshold = Math.max(INK.leastContrast, INK.faintest * percentile(contrasts, INK.strongest))
  const points: Point[] = []
  contrasts.forEach((contrast, at) => {
    if (contrast > threshold) points.push(pointAt(at))
  })
  return { points, spacing }
}

/** How many points of ink lie on the line, or within `margin` thicknesses of it. */
export function inkOn({ points }: InkSample, line: Line, margin: number): number {
  return points.filter(coveredBy(line, margin)).length
}

/** The ink that lies on none of the lines, but for what the box's edge has cut beside them. */
export function inkBeside(ink: InkSample, lines: Line[], { width, height }: Size): InkSample {
  if (lines.length === 0) return ink
  const margin = INK.edge * median(lines.map(({ thickness }) => thickness))
  const covers = lines.map((line) => coveredBy(line, INK.slack))
  const points = ink.points
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) > margin)
    .filter((point) => !covers.some((isOn) => isOn(point)))
  return { ...ink, points }
}

function coveredBy(line: Line, margin: number): (point: Point) => boolean {
  const slack = margin * line.thickness
  const { x, y, w, h } = grown(boundsOf(line), slack)
  const heading = headingOf(line)
  return (point) => {
    if (point.x < x || point.y < y || point.x > x + w || point.y > y + h) return false
    const { along, across } = placeIn(line, point, heading)
    return (
      Math.abs(along) < line.length / 2 + slack && Math.abs(across) < line.thickness / 2 + slack
    )
  }
}

/** All the ink as one line or one character, which the detector misses when it fills the box. */
export function linesAround({ points, spacing }: InkSample, crop: Size): Line[] {
  if (points.length < INK.leastPoints) return []
  const [[left, right], [top, bottom]] = (["x", "y"] as const).map((axis) => {
    const places = points.map((point) => point[axis])
    return [percentile(places, INK.outliers), percentile(places, 1 - INK.outliers)]
  })
  const row = {
    centre: { x: (left + right) / 2, y: (top + bottom) / 2 },
    length: right - left + spacing,
    thickness: bottom - top + spacing,
    angle: 0,
    vertical: false,
  }
  const side = Math.max(row.length, row.thickness)
  const along = facing(row, row.thickness > row.length)
  // The square is for flat and narrow glyphs: 一, つ, し.
  const square = { ...row, length: side, thickness: side }
  const elongation = elongationOf(along)
  if (elongation > INK.longest) return []
  if (side > INK.mostOverhang * Math.min(crop.width, crop.height)) return [along]
  return elongation > INK.squarish ? [along, square] : [square, along]
}
