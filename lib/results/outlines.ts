import { minBy } from "es-toolkit/array"
import { around, type Point, placeInside, type Rect } from "@/lib/geometry/rect"
import type { Span } from "@/lib/lookup/core/types"
import type { OcrBlock, RecognisedText } from "@/lib/ocr/core/types"
import { follower } from "./alignment"
import { type Findings, type LookupRow, occurrencesOf } from "./findings"

/** In points. A tap this near to a word takes it, so that small print is still a thumb's target. */
const TAP_REACH = 22

/** A recognised text, and the part of the picture that it was found in. */
export type RecognisedCrop = { crop: Rect; result: RecognisedText }

/** Where some of the text stands, in fractions of the picture. `offset` is where it starts. */
export type Outline = { offset: number; box: Rect; vertical: boolean }

/** As it lies in the picture: on a sideways one, a row of print runs down. */
function runsDown({ characters, vertical }: OcrBlock): boolean {
  if (characters.length < 2) return vertical
  const [first, last] = [characters[0].box, characters[characters.length - 1].box]
  return Math.abs(last.y - first.y) / first.h > Math.abs(last.x - first.x) / first.w
}

/** One outline for each span, or one on each line where a word runs on to the next. */
export function outlinesOf({ crop, result }: RecognisedCrop, spans: Span[]): Outline[] {
  const spanAt = new Map<number, Span>()
  for (const span of spans) {
    for (let offset = span.start; offset < span.end; offset++) spanAt.set(offset, span)
  }
  return result.blocks.flatMap((block) => {
    const { characters } = block
    const vertical = runsDown(block)
    const boxes = new Map<Span, Rect>()
    for (const { offset, box } of characters) {
      const span = spanAt.get(offset)
      if (span) boxes.set(span, around([boxes.get(span) ?? box, box]))
    }
    return [...boxes].map(([span, box]) => ({
      offset: span.start,
      box: placeInside(crop, box),
      vertical,
    }))
  })
}

/**
 * Wherever the rows are printed. Until its lookup answers, `findings` is of the text before, whose
 * offsets the outlines then keep.
 */
export function rowOutlines(
  found: RecognisedCrop,
  findings: Findings,
  rows: LookupRow[],
): Outline[] {
  const moved = follower(findings.text, found.result.text)
  const offsets = new Map<number, number>()
  const spans = rows
    .flatMap((row) => occurrencesOf(findings, row))
    .flatMap((span) => {
      const now = moved(span)
      if (now) offsets.set(now.start, span.start)
      return now ?? []
    })
  return outlinesOf(found, spans).map((outline) => ({
    ...outline,
    offset: offsets.get(outline.offset) ?? outline.offset,
  }))
}

export function characterOutlines({ crop, result }: RecognisedCrop): Outline[] {
  return result.blocks.flatMap(({ characters, vertical }) =>
    characters.map(({ offset, box }) => ({ offset, box: placeInside(crop, box), vertical })),
  )
}

function distanceFrom(touch: Point, { x, y, w, h }: Rect): number {
  return Math.hypot(
    Math.max(x - touch.x, 0, touch.x - x - w),
    Math.max(y - touch.y, 0, touch.y - y - h),
  )
}

/** The outline under a touch, or else the nearest within reach. `frame` is the picture on screen. */
export function outlineAt(outlines: Outline[], frame: Rect, touch: Point): Outline | null {
  const distanceTo = ({ box }: Outline) => distanceFrom(touch, placeInside(frame, box))
  const nearest = minBy(outlines, distanceTo)
  return nearest && distanceTo(nearest) <= TAP_REACH ? nearest : null
}
