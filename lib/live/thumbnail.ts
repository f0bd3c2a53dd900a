import type { Point, Size } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"
import {
  BLURRED,
  BLURRED_PATCH_CHANGE,
  CELL_SAMPLES,
  FAINT_SHARE,
  NOISE_LEVEL,
  PATCH_CELLS,
  PATCH_CHANGE,
  SHAKE_PIXELS,
  SHAKE_SHARE,
  SHARPER,
  THUMBNAIL_SAMPLES,
} from "./tuning"

/** A small grey copy of a frame: enough to tell whether the next frame shows the same. */
export type Thumbnail = Size & {
  grey: Uint8Array
  /** The brightness of each column and each row, by which two thumbnails are lined up. */
  columns: Float32Array
  rows: Float32Array
  /** The mean squared step between neighbouring samples. */
  sharpness: number
  /** Contrast up to this many grey levels is not print. */
  faint: number
  /** How far a shaking hand may move it, in samples. */
  shake: number
}

export function thumbnailOf(pixels: Pixels): Thumbnail {
  const step = Math.ceil(Math.sqrt((pixels.width * pixels.height) / THUMBNAIL_SAMPLES))
  const width = Math.floor(pixels.width / step)
  const height = Math.floor(pixels.height / step)
  const grey = new Uint8Array(width * height)
  const columns = new Float32Array(width)
  const rows = new Float32Array(height)
  // Each sample averages the diagonal of its square, so that no thin stroke falls between two.
  const diagonal = (pixels.width + 1) * 4
  let steps = 0
  let darkest = 255
  let lightest = 0
  for (let y = 0, sample = 0; y < height; y++) {
    for (let x = 0; x < width; x++, sample++) {
      let sum = 0
      let at = (y * pixels.width + x) * step * 4
      for (let count = 0; count < step; count++, at += diagonal) {
        sum += pixels.data[at] + pixels.data[at + 1] + pixels.data[at + 2]
      }
      const value = sum / (3 * step)
      grey[sample] = value
      columns[x] += value / height
      rows[y] += value / width
      if (value < darkest) darkest = value
      if (value > lightest) lightest = value
      if (x > 0) steps += (value - grey[sample - 1]) ** 2
    }
  }
  const shake = Math.max(SHAKE_PIXELS, SHAKE_SHARE * Math.max(pixels.width, pixels.height)) / step
  const faint = Math.max(NOISE_LEVEL, FAINT_SHARE * (lightest - darkest))
  return { width, height, grey, columns, rows, sharpness: steps / grey.length, faint, shake }
}

/** How far `after` has slid along from `before`, whatever the change in exposure. */
function slideBetween(before: Float32Array, after: Float32Array, shake: number): number {
  const reach = Math.min(Math.ceil(shake), Math.floor(before.length / 4))
  let best = { slide: 0, mismatch: Number.POSITIVE_INFINITY }
  for (let slide = -reach; slide <= reach; slide++) {
    const count = before.length - Math.abs(slide)
    const first = Math.max(0, -slide)
    let sum = 0
    let squares = 0
    for (let at = first; at < first + count; at++) {
      const difference = after[at + slide] - before[at]
      sum += difference
      squares += difference * difference
    }
    const mismatch = squares / count - (sum / count) ** 2
    if (mismatch < best.mismatch) best = { slide, mismatch }
  }
  return best.slide
}

function cellAt({ grey, width }: Thumbnail, left: number, top: number): number {
  let sum = 0
  for (let y = top; y < top + CELL_SAMPLES; y++) {
    for (let x = left; x < left + CELL_SAMPLES; x++) sum += grey[y * width + x]
  }
  return sum / CELL_SAMPLES ** 2
}

/** 0 where both show the same shapes or nothing at all, and 1 where they are unrelated. */
function patchChange(
  before: Thumbnail,
  after: Thumbnail,
  corner: Point,
  slide: Point,
  side: number,
) {
  let count = 0
  let sumBefore = 0
  let sumAfter = 0
  let squares = 0
  let products = 0
  for (let y = corner.y; y + CELL_SAMPLES <= corner.y + side; y += CELL_SAMPLES) {
    for (let x = corner.x; x + CELL_SAMPLES <= corner.x + side; x += CELL_SAMPLES) {
      const was = cellAt(before, x, y)
      const is = cellAt(after, x + slide.x, y + slide.y)
      count++
      sumBefore += was
      sumAfter += is
      squares += was * was + is * is
      products += was * is
    }
  }
  const contrast = squares - (sumBefore ** 2 + sumAfter ** 2) / count
  const shared = 2 * (products - (sumBefore * sumAfter) / count)
  return (contrast - shared) / (contrast + count * (before.faint ** 2 + after.faint ** 2))
}

/** A slight twist of the hand moves each patch by a sample more or less than the whole. */
const PLAY = 1
const NUDGES = [0, -PLAY, PLAY].flatMap((x) => [0, -PLAY, PLAY].map((y) => ({ x, y })))

/** Where patches start so as to cover a stretch; the last overlaps the one before it. */
function patchStarts(length: number, slide: number, side: number): number[] {
  const first = Math.max(0, -slide) + PLAY
  const last = length - Math.max(0, slide) - PLAY - side
  const count = Math.ceil((last - first) / side) + 1
  return Array.from({ length: count }, (_, index) => Math.min(first + index * side, last))
}

export function hasBlurred(before: Thumbnail, after: Thumbnail): boolean {
  return after.sharpness < (1 - BLURRED) * before.sharpness
}

/**
 * How far the print has slid, in fractions, or null if `after` is worth reading. Shake, noise and
 * exposure are no change; other print is, and so is a picture that has come into focus.
 */
export function slideOf(before: Thumbnail, after: Thumbnail): Point | null {
  const { width, height, shake } = before
  if (after.width !== width || after.height !== height) return null
  if (after.sharpness > SHARPER * before.sharpness + NOISE_LEVEL) return null
  const slide = {
    x: slideBetween(before.columns, after.columns, shake),
    y: slideBetween(before.rows, after.rows, shake),
  }
  const overlap = Math.min(width - Math.abs(slide.x), height - Math.abs(slide.y))
  const side = Math.min(PATCH_CELLS * CELL_SAMPLES, overlap - 2 * PLAY)
  if (side < CELL_SAMPLES) return null
  const mostChange = hasBlurred(before, after) ? BLURRED_PATCH_CHANGE : PATCH_CHANGE
  const slides = NUDGES.map(({ x, y }) => ({ x: slide.x + x, y: slide.y + y }))
  const matches = (corner: Point) =>
    slides.some((nudged) => patchChange(before, after, corner, nudged, side) <= mostChange)
  const lefts = patchStarts(width, slide.x, side)
  const same = patchStarts(height, slide.y, side).every((y) =>
    lefts.every((x) => matches({ x, y })),
  )
  return same ? { x: slide.x / width, y: slide.y / height } : null
}
