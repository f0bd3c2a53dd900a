import type { InferenceSession } from "onnxruntime-common"
import { clamp, overlapOf, type Size } from "@/lib/geometry/rect"
import { sumOf } from "@/lib/numbers"
import type { Pixels } from "@/lib/pictures/pixels"
import { stopIfCancelled } from "../cancellation"
import { boundsOf, type Line, sharedLength, spanIn } from "../line"
import { grown, neighboursAmong } from "../neighbours"
import { MAP, SEARCH } from "../tuning"
import { areaOf, findBlobs } from "./blobs"
import { gather, unexplainedAreas, type View } from "./closer-look"
import { fitLine } from "./fit-line"
import { strokePitch } from "./strokes"
import { mapText } from "./text-map"

type Job = { detector: InferenceSession; pixels: Pixels; signal?: AbortSignal }

/** Finds lines of any size: a first look at the whole crop, then closer ones where they are needed. */
export async function detectLines(job: Job): Promise<Line[]> {
  const area = { x: 0, y: 0, w: job.pixels.width, h: job.pixels.height }
  const scale = firstScale(job.pixels)
  const lines = await search(job, { area, scale }, [], SEARCH.closerLooks)
  if (lines.length > 0) return lines
  // One glyph that fills the box is too large for the first look.
  const distant = Math.sqrt(SEARCH.distantPoints / (area.w * area.h))
  return search(job, { area, scale: distant }, [], 0)
}

function firstScale({ width, height }: Size): number {
  const area = width * height
  const { least, perPixel, most, mostPerPixel } = SEARCH.firstPoints
  const points = Math.max(least, Math.min(area * perPixel, most + area * mostPerPixel))
  return Math.min(SEARCH.largestScale, Math.sqrt(points / area))
}

/** The lines in a view, other than those already `known`. */
async function search(job: Job, view: View, known: Line[], looksLeft: number): Promise<Line[]> {
  stopIfCancelled(job.signal)
  const { chances, detail } = await mapText(job.detector, job.pixels, view.area, view.scale)
  const seen = findBlobs(chances, MAP.threshold)
    .filter((blob) => areaOf(blob) >= MAP.leastArea)
    .filter((blob) => sumOf(blob, ({ total }) => total) >= MAP.leastMean * areaOf(blob))
    .map((blob) => fitLine(blob, chances))
  const lines = withoutRepeats(seen, known)
  if (looksLeft === 0 || view.scale * SEARCH.leastZoom > SEARCH.largestScale) return lines

  const sizes = new Map(lines.map((line) => [line, printSize(job.pixels, line, view.scale)]))
  const isClear = (line: Line) => (sizes.get(line) ?? 0) * view.scale >= SEARCH.clearSize
  const clear = lines.filter(isClear)
  const nearClear = neighboursAmong(clear)
  const unclear = lines.filter(
    (line) => !isClear(line) && !nearClear(line, 1).some((base) => liesOver(line, base)),
  )
  const found = lines.filter((line) => !unclear.includes(line))

  const zoomedTo = (size: number) =>
    clamp(SEARCH.bestSize / size, view.scale * SEARCH.leastZoom, SEARCH.largestScale)
  const views = unclear.map((line) => {
    const size = sizes.get(line) ?? 0
    return { area: grown(boundsOf(line), 1.5 * size), scale: zoomedTo(size) }
  })
  if (view.scale < SEARCH.finestScale) {
    const scale = Math.max(view.scale * 2, SEARCH.finestScale)
    for (const area of unexplainedAreas(detail, [...known, ...lines])) {
      views.push({ area: grown(area, SEARCH.context / scale), scale })
    }
  }
  const crop = { x: 0, y: 0, w: job.pixels.width, h: job.pixels.height }
  for (const { area, scale } of gather(views)) {
    const inside = overlapOf(area, crop)
    if (!inside) continue
    found.push(...(await search(job, { area: inside, scale }, [...known, ...found], looksLeft - 1)))
  }
  return found
}

function printSize(pixels: Pixels, line: Line, scale: number): number {
  if (scale >= SEARCH.finestScale) return line.thickness
  return Math.min(line.thickness, SEARCH.strokesAGlyph * strokePitch(pixels, line, 0.5 / scale))
}

function liesOver(line: Line, base: Line): boolean {
  const { top, bottom } = spanIn(base, line)
  const middle = (top + bottom) / 2 / base.thickness
  return (
    middle < -0.4 &&
    middle > -1.2 &&
    bottom - top < 0.8 * base.thickness &&
    sharedLength(base, line) > 0
  )
}

function withoutRepeats(lines: Line[], known: Line[]): Line[] {
  const near = neighboursAmong(known)
  return lines.filter(
    (line) =>
      !near(line, 0).some((other) => {
        const { start, end, top, bottom } = spanIn(other, line)
        const isOnIt = Math.abs(top + bottom) < other.thickness
        return (
          isOnIt &&
          sharedLength(other, line) > end - start - 1.5 * other.thickness &&
          sharedLength(other, line) > 0
        )
      }),
  )
}
