import type { Point, Size } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"
import {
  BLURRED,
  BLURRED_PATCH_CHANGE,
  FAINT_SHARE,
  NOISE_LEVEL,
  PATCH_CHANGE,
  PATCH_PIXELS,
  PATCH_SAMPLES,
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
  /** The side of a patch, in samples. */
  patch: number
}

export function thumbnailOf({ data, ...picture }: Pixels): Thumbnail {
  const step = Math.ceil(Math.sqrt((picture.width * picture.height) / THUMBNAIL_SAMPLES))
  const width = Math.floor(picture.width / step)
  const height = Math.floor(picture.height / step)
  const grey = new Uint8Array(width * height)
  const columns = new Float32Array(width)
  const rows = new Float32Array(height)
  // A sample is four bytes along the diagonal of its square, so that no thin stroke falls between
  // two. They are of the channels in turn, green twice: a whole pixel would take thrice as long.
  const [first, second, third, fourth] = [1, 0, 1, 2].map(
    (channel, tap) => Math.floor((tap * step) / 4) * (picture.width + 1) * 4 + channel,
  )
  const stride = step * 4
  let steps = 0
  let darkest = 255
  let lightest = 0
  for (let y = 0, sample = 0; y < height; y++) {
    let at = y * picture.width * stride
    let row = 0
    let last = 0
    for (let x = 0; x < width; x++, at += stride) {
      const value =
        (data[at + first] + data[at + second] + data[at + third] + data[at + fourth]) >> 2
      grey[sample++] = value
      columns[x] += value
      row += value
      if (value < darkest) darkest = value
      if (value > lightest) lightest = value
      if (x > 0) steps += (value - last) * (value - last)
      last = value
    }
    rows[y] = row
  }
  const shake = Math.max(SHAKE_PIXELS, SHAKE_SHARE * Math.max(picture.width, picture.height)) / step
  const patch = Math.max(PATCH_SAMPLES, Math.floor(PATCH_PIXELS / step))
  const faint = Math.max(NOISE_LEVEL, FAINT_SHARE * (lightest - darkest))
  return { width, height, grey, columns, rows, sharpness: steps / grey.length, faint, shake, patch }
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

/** Samples are compared in cells of two by two, which forgive a slide of part of a sample. */
const CELL = 2

/** 0 where both show the same shapes or nothing at all, and 1 where they are unrelated. */
function patchChange(
  before: Thumbnail,
  after: Thumbnail,
  corner: Point,
  slide: Point,
  side: number,
) {
  const { width, grey: old } = before
  const { grey } = after
  const shift = slide.y * width + slide.x
  const cells = Math.floor(side / CELL)
  let sumBefore = 0
  let sumAfter = 0
  let squares = 0
  let products = 0
  for (let row = 0; row < cells; row++) {
    const start = (corner.y + row * CELL) * width + corner.x
    for (let at = start, end = start + cells * CELL; at < end; at += CELL) {
      const moved = at + shift
      const was = old[at] + old[at + 1] + old[at + width] + old[at + width + 1]
      const is = grey[moved] + grey[moved + 1] + grey[moved + width] + grey[moved + width + 1]
      sumBefore += was
      sumAfter += is
      squares += was * was + is * is
      products += was * is
    }
  }
  const count = cells * cells
  const contrast = squares - (sumBefore ** 2 + sumAfter ** 2) / count
  const shared = 2 * (products - (sumBefore * sumAfter) / count)
  const grain = count * CELL ** 4 * (before.faint ** 2 + after.faint ** 2)
  return (contrast - shared) / (contrast + grain)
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
  const side = Math.min(before.patch, overlap - 2 * PLAY)
  if (side < CELL) return null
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
