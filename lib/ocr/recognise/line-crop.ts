import { forEachRow } from "@/lib/async/time-slices"
import { type Line, pointIn } from "@/lib/ocr/core/line"
import { coloursOf, type Pixels } from "@/lib/pictures/pixels"
import { HIGH, STEP } from "./input-shape"
import type { CropShape } from "./tuning"

/** A stretch of a line, and how it is laid onto the recogniser's strip. */
export type LineCrop = {
  line: Line
  /** Where along the line the strip begins. */
  start: number
  /** The crop's pixels for each column and for each row of the strip. */
  alongScale: number
  acrossScale: number
  width: number
  height: number
}

const NARROWEST = 4 * STEP
/** From this scale up, blending four pixels would skip thin strokes. */
const AVERAGE_FROM = 1.6
const MOST_SAMPLES_A_SIDE = 4

// Phones run this without a JIT, so the loops keep to small integers: positions are counted in
// 4096ths of a pixel, and red and blue are worked on together in one number.
const FRACTION_BITS = 12
const ONE = 1 << FRACTION_BITS
const WEIGHT_BITS = 7
const RED_BLUE = 0xff00ff
const GREEN = 0xff00

/** A column of the strip as a walk over the crop, in 4096ths of a pixel. */
type Walk = { x: number; y: number; stepX: number; stepY: number }
type Source = { colours: Int32Array; width: number; height: number }

export function planCrop(line: Line, { height, fill, margin, pitch }: CropShape): LineCrop {
  const acrossScale = line.thickness / fill / height
  const alongScale = (line.thickness * (line.glyphAspect ?? 1)) / pitch
  const wanted = (line.length + 2 * margin * line.thickness) / alongScale
  const width = Math.max(NARROWEST, Math.round(wanted / STEP) * STEP)
  return { line, start: (-width * alongScale) / 2, alongScale, acrossScale, width, height }
}

/** RGBA bytes, column after column. Beyond the crop, its edge is repeated. */
export async function cropLine(pixels: Pixels, crop: LineCrop): Promise<Uint8Array> {
  const source = { colours: coloursOf(pixels), width: pixels.width, height: pixels.height }
  const strip = new Int32Array(crop.width * crop.height)
  const scale = Math.max(crop.alongScale, crop.acrossScale)
  const samples = scale < AVERAGE_FROM ? 1 : Math.min(MOST_SAMPLES_A_SIDE, Math.round(scale))
  // Either way of sampling reads four pixels for a point, or more.
  await forEachRow(crop.width, crop.height * Math.max(4, samples ** 2), (column) => {
    const target = strip.subarray(column * crop.height, (column + 1) * crop.height)
    const walks: Walk[] = []
    for (let sample = 0; sample < samples; sample++) {
      walks.push(walkAcross(crop, column + (sample + 0.5) / samples, samples))
    }
    if (samples === 1) blendColumn(source, walks[0], target)
    else averageColumn(source, walks, target)
  })
  return new Uint8Array(strip.buffer)
}

function walkAcross(crop: LineCrop, column: number, samplesARow: number): Walk {
  const along = crop.start + column * crop.alongScale
  const spacing = crop.acrossScale / samplesARow
  const across = (spacing - crop.height * crop.acrossScale) / 2
  const first = pointIn(crop.line, along, across)
  const second = pointIn(crop.line, along, across + spacing)
  return {
    x: (first.x * ONE) | 0,
    y: (first.y * ONE) | 0,
    stepX: Math.round((second.x - first.x) * ONE) | 0,
    stepY: Math.round((second.y - first.y) * ONE) | 0,
  }
}

/** Bilinear, for print that is enlarged or barely shrunk. */
function blendColumn({ colours, width, height }: Source, walk: Walk, target: Int32Array): void {
  const { stepX, stepY } = walk
  const lastX = (width - 1) * ONE
  const lastY = (height - 1) * ONE
  const whole = 1 << WEIGHT_BITS
  let x = walk.x - ONE / 2
  let y = walk.y - ONE / 2
  const rows = target.length
  for (let row = 0; row < rows; row++, x += stepX, y += stepY) {
    // biome-ignore-start lint/complexity/useMathMinMax: a call for each pixel is slow without a JIT
    const insideX = x < 0 ? 0 : x > lastX ? lastX : x
    const insideY = y < 0 ? 0 : y > lastY ? lastY : y
    // biome-ignore-end lint/complexity/useMathMinMax: as above
    const right = (insideX >> (FRACTION_BITS - WEIGHT_BITS)) & (whole - 1)
    const down = (insideY >> (FRACTION_BITS - WEIGHT_BITS)) & (whole - 1)
    const both = (right * down) >> WEIGHT_BITS
    const onlyRight = right - both
    const onlyDown = down - both
    const neither = whole - right - onlyDown
    const at = (insideY >> FRACTION_BITS) * width + (insideX >> FRACTION_BITS)
    const below = down ? at + width : at
    const next = right ? 1 : 0
    const topLeft = colours[at]
    const topRight = colours[at + next]
    const bottomLeft = colours[below]
    const bottomRight = colours[below + next]
    const redBlue =
      (topLeft & RED_BLUE) * neither +
      (topRight & RED_BLUE) * onlyRight +
      (bottomLeft & RED_BLUE) * onlyDown +
      (bottomRight & RED_BLUE) * both
    const green =
      (topLeft & GREEN) * neither +
      (topRight & GREEN) * onlyRight +
      (bottomLeft & GREEN) * onlyDown +
      (bottomRight & GREEN) * both
    target[row] = ((redBlue >> WEIGHT_BITS) & RED_BLUE) | ((green >> WEIGHT_BITS) & GREEN)
  }
}

const redBlueSums = new Int32Array(HIGH)
const greenSums = new Int32Array(HIGH)

/** The mean of a square of samples, for print that is shrunk. */
function averageColumn({ colours, width, height }: Source, walks: Walk[], target: Int32Array) {
  const samples = walks.length
  const rows = target.length
  redBlueSums.fill(0)
  greenSums.fill(0)
  for (let { x, y, stepX, stepY } of walks) {
    for (let row = 0; row < rows; row++) {
      let redBlue = 0
      let green = 0
      for (let sample = 0; sample < samples; sample++, x += stepX, y += stepY) {
        const left = x >> FRACTION_BITS
        const top = y >> FRACTION_BITS
        const colour =
          colours[
            (top < 0 ? 0 : top < height ? top : height - 1) * width +
              (left < 0 ? 0 : left < width ? left : width - 1)
          ]
        redBlue += colour & RED_BLUE
        green += colour & GREEN
      }
      redBlueSums[row] += redBlue
      greenSums[row] += green
    }
  }
  const share = Math.floor((1 << WEIGHT_BITS) / samples ** 2)
  for (let row = 0; row < rows; row++) {
    target[row] =
      (((redBlueSums[row] * share) >> WEIGHT_BITS) & RED_BLUE) |
      (((greenSums[row] * share) >> WEIGHT_BITS) & GREEN)
  }
}
