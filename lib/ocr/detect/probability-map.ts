import { type InferenceSession, Tensor } from "onnxruntime-common"
import { forEachRow } from "@/lib/async/time-slices"
import type { Point, Rect, Size } from "@/lib/geometry/rect"
import { stopIfCancelled } from "@/lib/ocr/core/cancellation"
import { runModel } from "@/lib/ocr/runtime/run-model"
import { coloursOf, lightnessOf, type Pixels } from "@/lib/pictures/pixels"
import { DETAIL_CELL, DETECTOR_STEP, SAMPLES_PER_POINT } from "./detector-shape"
import { MAP } from "./tuning"

/** A grid laid over the crop: its corner in the crop's pixels, and its points for each pixel. */
type Placement = Size & { corner: Point; scale: number }
export type Grid = Placement & { values: Uint8Array }

export type TextMap = {
  /** How likely each point is to lie in the core of a line, 0–255. */
  probabilities: Grid
  /** How much contrast each cell holds that is too fine for the detector to see. */
  detail: Grid
}

export type MapJob = { detector: InferenceSession; pixels: Pixels; signal?: AbortSignal }

/** Runs the detector on an area at about this scale, a tile at a time so that memory stays bounded. */
export async function mapText(
  { detector, pixels, signal }: MapJob,
  area: Rect,
  wantedScale: number,
): Promise<TextMap> {
  const { width, height, scale } = sizeFor(area, wantedScale)
  const corner = {
    x: area.x + (area.w - width / scale) / 2,
    y: area.y + (area.h - height / scale) / 2,
  }
  const probabilities = emptyGrid({ corner, scale, width, height }, 1)
  const detail = emptyGrid(probabilities, DETAIL_CELL)
  const paper = borderColour(pixels)
  for (const across of tilesAlong(width)) {
    for (const down of tilesAlong(height)) {
      stopIfCancelled(signal)
      const tile = {
        corner: { x: corner.x + across.start / scale, y: corner.y + down.start / scale },
        scale,
        width: across.size,
        height: down.size,
      }
      const output = await runModel(detector, { pixels: await sample(pixels, tile, paper) })
      paste(output.chances.data as Uint8Array, probabilities, across, down, 1)
      paste(output.detail.data as Uint8Array, detail, across, down, DETAIL_CELL)
    }
  }
  return { probabilities, detail }
}

/** The detector costs the same for paper as for print, so the area is scaled to fill the map. */
function sizeFor({ w, h }: Rect, wantedScale: number): Size & { scale: number } {
  const margins = 2 * MAP.margin
  const [width, height] = [w, h].map((side) => inSteps(side * wantedScale * MAP.give + margins))
  const fitting = Math.min((width - margins) / w, (height - margins) / h)
  return { width, height, scale: Math.min(fitting, wantedScale / MAP.give) }
}

function inSteps(size: number): number {
  return Math.ceil(size / DETECTOR_STEP) * DETECTOR_STEP
}

function emptyGrid({ corner, scale, ...size }: Placement, cell: number): Grid {
  const [width, height] = [size.width / cell, size.height / cell]
  return { corner, scale: scale / cell, width, height, values: new Uint8Array(width * height) }
}

/** One side of a tile. Its first `skip` points are left as the tile before it saw them. */
type Stretch = { start: number; size: number; skip: number }

function tilesAlong(side: number): Stretch[] {
  const count = Math.ceil(side / MAP.tileSide)
  const step = inSteps((side - MAP.tileOverlap) / count)
  return Array.from({ length: count }, (_, index) => ({
    start: index * step,
    size: Math.min(step + MAP.tileOverlap, side - index * step),
    skip: index === 0 ? 0 : MAP.tileOverlap / 2,
  }))
}

function paste(tile: Uint8Array, grid: Grid, across: Stretch, down: Stretch, cell: number): void {
  const [width, skip] = [across.size / cell, across.skip / cell]
  for (let row = down.skip / cell; row < down.size / cell; row++) {
    const to = (down.start / cell + row) * grid.width + across.start / cell + skip
    grid.values.set(tile.subarray(row * width + skip, (row + 1) * width), to)
  }
}

/** Beyond the crop lies plain paper, so that no pixel outside the box reaches the model. */
async function sample(pixels: Pixels, { corner, scale, width, height }: Placement, paper: number) {
  const colours = coloursOf(pixels)
  const step = 1 / scale / SAMPLES_PER_POINT
  const [columns, rows] = [width * SAMPLES_PER_POINT, height * SAMPLES_PER_POINT]
  const xs = new Int32Array(columns).map((_, column) =>
    Math.floor(corner.x + (column + 0.5) * step),
  )
  const first = xs.filter((x) => x < 0).length
  const end = xs.filter((x) => x < pixels.width).length
  const samples = new Int32Array(columns * rows).fill(paper)
  await forEachRow(rows, columns, (row) => {
    const y = Math.floor(corner.y + (row + 0.5) * step)
    if (y < 0 || y >= pixels.height) return
    const from = y * pixels.width
    const to = row * columns
    for (let column = first; column < end; column++) {
      samples[to + column] = colours[from + xs[column]]
    }
  })
  return new Tensor("uint8", new Uint8Array(samples.buffer), [1, rows, columns, 4])
}

const BORDER_SAMPLES_A_SIDE = 16

function borderColour(pixels: Pixels): number {
  const { width, height } = pixels
  const colours = coloursOf(pixels)
  const border = Array.from({ length: BORDER_SAMPLES_A_SIDE }).flatMap((_, index) => {
    const share = (index + 0.5) / BORDER_SAMPLES_A_SIDE
    const [x, row] = [Math.floor(width * share), Math.floor(height * share) * width]
    return [x, (height - 1) * width + x, row, row + width - 1].map((at) => colours[at])
  })
  return border.sort((a, b) => lightnessOf(a) - lightnessOf(b))[border.length / 2]
}
