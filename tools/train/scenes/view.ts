import { around, overlapOf, type Point, type Rect, type Size } from "@/lib/geometry/rect"
import type { Random } from "@/tools/train/random"
import {
  type Artwork,
  aroundPoints,
  cornersOf,
  extentOf,
  type Glyph,
  placeOnGlyph,
} from "./artwork"
import type { Surface } from "./surfaces"

/** What stands before the camera, and how the box is put on it. */
export type Design = Artwork & {
  surface: Surface
  /** An arc bends the lines in their plane, a can away from the camera, and a curl a little. */
  bend?: "arc" | "can" | "curl"
  /** The deviation of the camera's tilt, in degrees. */
  tilt?: number
  /** The widest margin that the box leaves, in ems. */
  margin?: number
  /** What the box is put on, if not the text. */
  aim?: Rect
  /** The size of an em in pixels, if not left to chance. */
  em?: number
  /** Drawn in dots, so many to the em, as on a departure board. */
  dots?: number
}

export type Warp = (point: Point) => Point

/** The picture is the detection box. `project` takes the artwork to its pixels. */
export type View = Size & { em: number; project: Warp }

const SMALLEST_PRINT = { text: 12, furigana: 7 }
const MOST_PIXELS = 260_000

export function inkCornersOf(glyph: Glyph, project: Warp): Point[] {
  return cornersOf(glyph.outline.ink).map((corner) => project(placeOnGlyph(glyph, corner)))
}

/** The share of a glyph's ink that the picture holds. */
export function visibleShareOf(glyph: Glyph, { width, height, project }: View): number {
  const ink = aroundPoints(inkCornersOf(glyph, project))
  const seen = overlapOf(ink, { x: 0, y: 0, w: width, h: height })
  return seen ? (seen.w * seen.h) / (ink.w * ink.h) : 0
}

/** Holds a camera before the design, and puts the box on its text. */
export function chooseView(design: Design, random: Random): View {
  const { lines, tilt = 2.5, margin = 0.6 } = design
  const wanted = lines.filter(({ role }) => role === "main" || role === "hangul")
  const glyphs = wanted.flatMap((line) => line.glyphs)
  const aim = design.aim ?? extentOf({ lines: wanted, shapes: [] })
  const bend = bendOf(design, aim, random)
  const slant = slantOf(Math.max(aim.w, aim.h, 6), tilt, random)
  const warp: Warp = ({ x, y }) =>
    slant(bend({ x: x - aim.x - aim.w / 2, y: y - aim.y - aim.h / 2 }))

  // A box takes in its text's furigana more often than not.
  const boxed = random.chance(0.8)
    ? lines.filter(({ base }) => base && glyphs.includes(base[0])).flatMap((line) => line.glyphs)
    : []
  const held = around([
    ...[...glyphs, ...boxed].map((glyph) => cellAround(glyph, warp)),
    ...(design.aim ? [aroundPoints(cornersOf(aim).map(warp))] : []),
  ])
  const usual = margin * random.between(0.15, 1)
  const [left, top, right, bottom] = [0, 1, 2, 3].map(() => usual * random.between(0.2, 1))
  const [w, h] = [held.w + left + right, held.h + top + bottom]

  const least = Math.max(
    ...lines.map(({ role, size }) => SMALLEST_PRINT[role === "furigana" ? role : "text"] / size),
    14,
  )
  const em =
    design.em ??
    Math.max(least, Math.min(16 * 5 ** random.next(), Math.sqrt(MOST_PIXELS / (w * h))))
  return {
    em,
    width: Math.ceil(w * em),
    height: Math.ceil(h * em),
    project(point) {
      const { x, y } = warp(point)
      return { x: (x - held.x + left) * em, y: (y - held.y + top) * em }
    },
  }
}

/** Nobody draws a box as thin as 一, so the middle of the cell counts as ink. */
function cellAround(glyph: Glyph, warp: Warp): Rect {
  const core = cornersOf({ x: -0.2, y: -0.35, w: 0.4, h: 0.7 })
  return aroundPoints([
    ...inkCornersOf(glyph, warp),
    ...core.map((corner) => warp(placeOnGlyph(glyph, corner))),
  ])
}

function bendOf({ bend }: Design, { w, h }: Rect, random: Random): Warp {
  if (!bend) return (point) => point
  const side = random.pick([1, -1])
  if (bend === "arc") {
    const radius = side * Math.max(w / random.between(0.4, 1.7), 2.5 * h)
    return ({ x, y }) => ({
      x: (radius - y) * Math.sin(x / radius),
      y: radius - (radius - y) * Math.cos(x / radius),
    })
  }
  const radius =
    Math.max(w, 3) / (bend === "can" ? random.between(0.9, 2) : random.between(0.3, 0.8))
  const [fromAbove, offCentre] = [side * random.between(0.05, 0.45), random.spread(0.08)]
  return ({ x, y }) => {
    // Beyond the can's edge, print would come round again.
    const angle = Math.max(-1.5, Math.min(1.5, x / radius + offCentre))
    return { x: radius * Math.sin(angle), y: y + fromAbove * radius * (1 - Math.cos(angle)) }
  }
}

/** Perspective and tilt, for print about `span` ems across. */
function slantOf(span: number, tilt: number, random: Random): Warp {
  const angle = (random.spread(tilt) * random.pick([0.3, 1, 1, 2]) * Math.PI) / 180
  const oblique = random.chance(0.45) ? Math.min(tilt / 2.5, 1.3) : 0
  const [nearX, nearY] = [0, 1].map(() => (random.spread(0.16) * oblique) / span)
  const [shear, stretch] = [random.spread(0.08) * oblique, 1 + random.spread(0.1) * oblique]
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  return (point) => {
    const depth = Math.max(0.3, 1 + point.x * nearX + point.y * nearY)
    const [x, y] = [((point.x + point.y * shear) * stretch) / depth, point.y / depth]
    return { x: x * cos - y * sin, y: x * sin + y * cos }
  }
}
