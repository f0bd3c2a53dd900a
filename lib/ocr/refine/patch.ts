import { headingOf, type Line, pointIn } from "@/lib/ocr/core/line"
import { coloursOf, lightnessOf, type Pixels } from "@/lib/pictures/pixels"
import { PATCH } from "./tuning"

/** Marks a sample that lies outside the crop. */
export const OFF_CROP = -1

/** Rows or columns of a patch, from the first up to but not including the second. */
export type Range = [number, number]

/** The lightness in and around a line, straightened: `columns` along it, `rows` across it. */
export type Patch = {
  /** Column after column. */
  lightness: Int16Array
  columns: number
  rows: number
  /** The columns that the detector took the line to cover. */
  detected: Range
  /** The crop's pixels from one sample to the next. */
  step: number
}

export function cutPatch(pixels: Pixels, line: Line): Patch {
  const { width, height } = pixels
  const colours = coloursOf(pixels)
  const step = line.thickness / PATCH.samples
  const columns = Math.ceil(line.length / step + 2 * PATCH.reach.along * PATCH.samples)
  const rows = Math.ceil(2 * PATCH.reach.across * PATCH.samples)
  const heading = headingOf(line)
  const [stepX, stepY] = [-heading.y * step, heading.x * step]

  const lightness = new Int16Array(columns * rows).fill(OFF_CROP)
  for (let column = 0; column < columns; column++) {
    let { x, y } = pointIn(line, (column + 0.5 - columns / 2) * step, (0.5 - rows / 2) * step)
    const end = (column + 1) * rows
    for (let at = column * rows; at < end; at++, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width || y >= height) continue
      lightness[at] = lightnessOf(colours[(y | 0) * width + (x | 0)])
    }
  }
  const beyond = Math.round(PATCH.reach.along * PATCH.samples)
  return { lightness, columns, rows, detected: [beyond, columns - beyond], step }
}

export function contrastAlong(patch: Patch, row: number, [first, end]: Range): number {
  return contrastOf(patch, first * patch.rows + row, end - first, patch.rows)
}

export function contrastAcross(patch: Patch, column: number, [first, end]: Range): number {
  return contrastOf(patch, column * patch.rows + first, end - first, 1)
}

/** Lightest less darkest among `count` samples, or OFF_CROP if under half of them are in the crop. */
function contrastOf({ lightness }: Patch, first: number, count: number, stride: number) {
  let darkest = 255
  let lightest = 0
  let missing = 0
  for (let at = first, end = first + count * stride; at < end; at += stride) {
    const value = lightness[at]
    if (value < 0) missing++
    else {
      if (value < darkest) darkest = value
      if (value > lightest) lightest = value
    }
  }
  return missing * 2 > count ? OFF_CROP : lightest - darkest
}
