import { type InferenceSession, Tensor } from "onnxruntime-common"
import type { Rect, Size } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"
import { runModel } from "../runtime/run-model"
import { DETECTOR_STEP, SAMPLES_PER_PIXEL } from "../tuning"

/** How likely each point is to lie in the core of a line, 0–255. */
export type TextMap = Size & {
  chances: Uint8Array
  /** Points of the map for each pixel of the crop. */
  scale: number
  /** Where the map's corner lies, in pixels of the crop. */
  left: number
  top: number
}

const MARGIN = 4

export async function mapText(
  detector: InferenceSession,
  pixels: Pixels,
  area: Rect,
  scale: number,
): Promise<TextMap> {
  const padded = (side: number) =>
    Math.ceil((side * scale + 2 * MARGIN) / DETECTOR_STEP) * DETECTOR_STEP
  const [width, height] = [padded(area.w), padded(area.h)]
  const left = area.x + (area.w - width / scale) / 2
  const top = area.y + (area.h - height / scale) / 2
  const step = 1 / scale / SAMPLES_PER_PIXEL
  const [columns, rows] = [width * SAMPLES_PER_PIXEL, height * SAMPLES_PER_PIXEL]
  const source = new Uint32Array(
    pixels.data.buffer,
    pixels.data.byteOffset,
    pixels.width * pixels.height,
  )
  const samples = new Uint32Array(columns * rows).fill(borderColour(pixels, source))
  const xs = Int32Array.from({ length: columns }, (_, column) =>
    Math.floor(left + (column + 0.5) * step),
  )
  const first = xs.findIndex((x) => x >= 0)
  const end = xs.filter((x) => x < pixels.width).length
  for (let row = 0; row < rows; row++) {
    const y = Math.floor(top + (row + 0.5) * step)
    if (y < 0 || y >= pixels.height) continue
    const [from, to] = [y * pixels.width, row * columns]
    for (let column = first; column < end; column++)
      samples[to + column] = source[from + xs[column]]
  }
  const input = new Tensor("uint8", new Uint8Array(samples.buffer), [1, rows, columns, 4])
  const output = await runModel(detector, { pixels: input })
  return { width, height, scale, left, top, chances: output.chances.data as Uint8Array }
}

function borderColour({ width, height }: Size, source: Uint32Array): number {
  const colours: number[] = []
  for (let step = 0; step < 16; step++) {
    const [x, y] = [
      Math.floor((width * (step + 0.5)) / 16),
      Math.floor((height * (step + 0.5)) / 16),
    ]
    colours.push(
      source[x],
      source[(height - 1) * width + x],
      source[y * width],
      source[(y + 1) * width - 1],
    )
  }
  const lightness = (colour: number) =>
    (colour & 255) + ((colour >> 8) & 255) + ((colour >> 16) & 255)
  return colours.sort((a, b) => lightness(a) - lightness(b))[colours.length / 2]
}
