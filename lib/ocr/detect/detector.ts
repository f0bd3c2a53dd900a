import { sumBy } from "es-toolkit/math"
import { mapYielding } from "@/lib/async/time-slices"
import { grown, overlapOf, type Rect, type Size } from "@/lib/geometry/rect"
import { clamp, median } from "@/lib/numbers"
import {
  boundsOf,
  edgesIn,
  elongationOf,
  type Line,
  likenessOf,
  sharedLength,
} from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { cutSidesOf, mayBeFurigana } from "@/lib/ocr/core/position"
import { refuseIfPastLimits } from "@/lib/ocr/core/too-much-text"
import { FURIGANA } from "@/lib/ocr/core/tuning"
import { areaOf, connectedComponents } from "./components"
import { fitLine } from "./fit-line"
import { type Grid, type MapJob, mapText } from "./probability-map"
import { gather, type Look, unexplainedAreas } from "./scales"
import { DENSE, LOOKS, MAP, RETRY } from "./tuning"

/** Finds lines of any size: a first look at the whole crop, then closer ones where they are needed. */
export function detectLines(job: MapJob): Promise<Line[]> {
  const view = { area: wholeOf(job.pixels), scale: firstScale(job.pixels) }
  return search(job, view, [], LOOKS.closerLooks)
}

/**
 * What the whole crop holds at this many times the first look's scale. Seen from too close, a glyph
 * that fills the box is missed, or 監 is read as its parts; from too far, tight columns merge.
 */
export function detectAtZoom(job: MapJob, zoom: number): Promise<Line[]> {
  return search(job, { area: wholeOf(job.pixels), scale: zoom * firstScale(job.pixels) }, [], 0)
}

/** What a closer look finds in the place of a line. */
export function detectAround(job: MapJob, line: Line): Promise<Line[]> {
  const area = grown(boundsOf(line), RETRY.margin * line.thickness)
  const scale = Math.min(RETRY.thickness / line.thickness, RETRY.largestScale)
  return search(job, { area, scale }, [], 1)
}

function wholeOf({ width, height }: Size): Rect {
  return { x: 0, y: 0, w: width, h: height }
}

function firstScale({ width, height }: Size): number {
  const area = width * height
  const { least, share, page, pageShare } = LOOKS.firstPoints
  const points = Math.max(least, Math.min(area * share, page + area * pageShare))
  return Math.min(LOOKS.largestScale, Math.sqrt(points / area))
}

/** The lines in a view, other than those already `known`. */
async function search(job: MapJob, view: Look, known: Line[], looksLeft: number): Promise<Line[]> {
  const area = overlapOf(view.area, wholeOf(job.pixels))
  if (!area) return []
  const { probabilities, detail } = await mapText(job, area, view.scale)
  const { scale } = probabilities
  const lines = withoutRepeats(await linesIn(probabilities), known)
  if (looksLeft === 0 || scale * LOOKS.leastZoom > LOOKS.largestScale) return lines

  if (looksLeft === LOOKS.closerLooks && isCoveredInDetail(job.pixels, detail)) {
    const small = await searchDensePrint(job, scale)
    const nearSmall = small.length > 0 && neighboursAmong(small)
    // Only headlines were seen well enough at first.
    if (nearSmall) return [...small, ...lines.filter((line) => nearSmall(line, 0).length === 0)]
  }

  const { found, views } = sortByClearness(job.pixels, lines, scale)
  if (scale < LOOKS.finestScale) {
    const closer = Math.max(2 * scale, LOOKS.finestScale)
    for (const patch of await unexplainedAreas(detail, [...known, ...lines])) {
      views.push({ area: grown(patch, LOOKS.context / closer), scale: closer })
    }
  }
  for (const next of gather(views)) {
    const inView = [...known, ...found].filter((line) => overlapOf(boundsOf(line), next.area))
    found.push(...(await search(job, next, inView, looksLeft - 1)))
  }
  return found
}

/** Where a page is full of small print, no patch of it stands out for a closer look. */
function isCoveredInDetail({ width, height }: Size, detail: Grid): boolean {
  return width * height > DENSE.leastPixels && median(detail.values) >= LOOKS.leastDetail
}

/** Samples tell print from gravel, and give its size. With too much of it, the page is refused. */
async function searchDensePrint(job: MapJob, seenAt: number): Promise<Line[]> {
  const whole = wholeOf(job.pixels)
  for (const place of DENSE.places) {
    const area = grown({ x: place * whole.w, y: place * whole.h, w: 0, h: 0 }, DENSE.side / 2)
    const sample = await search(job, { area, scale: 1 }, [], 0)
    if (sample.length < DENSE.leastLines) continue
    // At least half the page is as detailed as the sample.
    const samplesInHalf = (whole.w * whole.h) / DENSE.side ** 2 / 2
    refuseIfPastLimits(0, sumBy(sample, elongationOf) * samplesInHalf)
    const scale = Math.min(1, DENSE.size / median(sample.map(({ thickness }) => thickness)))
    return scale > LOOKS.leastZoom * seenAt ? search(job, { area: whole, scale }, [], 1) : []
  }
  return []
}

async function linesIn(probabilities: Grid): Promise<Line[]> {
  const components = (await connectedComponents(probabilities, MAP.threshold))
    .filter((component) => areaOf(component) >= MAP.leastArea)
    .filter(
      (component) => sumBy(component, ({ total }) => total) >= MAP.leastMean * areaOf(component),
    )
  return mapYielding(components, (component) => fitLine(component, probabilities))
}

/**
 * Keeps the lines whose print was large enough to see well, and asks for a view of each other,
 * unless it looks like furigana or a sliver beside one of those.
 */
function sortByClearness(crop: Size, lines: Line[], scale: number) {
  const isClear = (line: Line) => line.thickness * scale >= LOOKS.clearSize
  const nearClear = neighboursAmong(lines.filter(isClear))
  const willDo = (line: Line) =>
    isClear(line) ||
    nearClear(line, FURIGANA.reach).some(
      (base) => mayBeFurigana(line, [base]) || cutSidesOf(line, crop).length > 0,
    )
  const views = lines.filter((line) => !willDo(line)).map((line) => closerViewOf(line, scale))
  return { found: lines.filter(willDo), views }
}

function closerViewOf(line: Line, scale: number): Look {
  // What was seen so badly may be only a part of its line.
  const longer = { ...line, length: line.length + 2 * LOOKS.lineReach * line.thickness }
  return {
    area: grown(boundsOf(longer), LOOKS.lineMargin * line.thickness),
    scale: clamp(LOOKS.bestSize / line.thickness, scale * LOOKS.leastZoom, LOOKS.largestScale),
  }
}

function withoutRepeats(lines: Line[], known: Line[]): Line[] {
  const near = neighboursAmong(known)
  return lines.filter((line) => !near(line, 0).some((other) => repeats(line, other)))
}

/** A line that runs on well past the known one is no repeat, and will be joined to it. */
function repeats(line: Line, known: Line): boolean {
  const { start, end, top, bottom } = edgesIn(known, line)
  const leastShared = Math.max(0, end - start - LOOKS.repeatSlack * known.thickness)
  return (
    likenessOf(line, known) > LOOKS.repeatLikeness &&
    Math.abs(top + bottom) < known.thickness &&
    sharedLength(known, line) > leastShared
  )
}
