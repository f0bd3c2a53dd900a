import { minBy } from "es-toolkit/array"
import type { Features } from "@/lib/ocr/core/boosted-trees"
import { edgesIn, type Line, placeIn, pointIn, refitted } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { scriptSharesOf } from "@/lib/ocr/core/scripts"
import { type TextLine, textOf } from "@/lib/ocr/core/text-line"
import type { LanguageModel } from "@/lib/ocr/recognise/language-model"
import { commonTilt } from "@/lib/ocr/refine/direction"
import { offsetBetween } from "@/lib/ocr/refine/join"
import { isGutter } from "./gutters"
import { endsInPrice, isPrice } from "./prices"
import { GUTTER, ROW } from "./tuning"
import { wordingFeaturesOf } from "./wording"

/** Two pieces of which the second lies ahead of the first, and might go on from it. */
export type Gap = { line: TextLine; next: TextLine; features: Features }

/** For each piece, the nearest pieces ahead of it. Training calls this too. */
export function* gapsAmong(lines: TextLine[], language: LanguageModel): Generator<Gap> {
  const near = neighboursAmong(lines)
  const gaps = lines.flatMap((line) => {
    const beside = near(line, GUTTER.reach)
    // On a tilted menu, a price can be level with the wrong dish, so the tilt is followed.
    const ray = { ...line, curve: undefined, angle: commonTilt([line, ...beside]) }
    const path = refitted(ray, { start: 0, end: line.length / 2 + ROW.reach * line.thickness })
    const ahead = near(path, ROW.offset)
      .filter((next) => next.vertical === line.vertical && next !== line)
      .map((next) => ({ next, ...edgesIn(ray, next), ...placeIn(ray, next.centre) }))
      .filter(
        ({ start, along }) => along > line.length / 2 && start > line.length / 2 - line.thickness,
      )
      .filter(
        ({ across, start }) => Math.abs(across) < ROW.offset * line.thickness + ROW.drift * start,
      )
    return ahead
      .filter(
        (each) =>
          !ahead.some(
            ({ next, end }) => end < each.start && offsetBetween(next, each.next) < ROW.lane,
          ),
      )
      .map(({ next, across }) => ({
        line,
        next,
        ray,
        beside,
        offset: Math.abs(across) / line.thickness,
      }))
  })

  const [leaving, arriving] = [new Map<TextLine, typeof gaps>(), new Map<TextLine, typeof gaps>()]
  for (const gap of gaps) {
    leaving.set(gap.line, [...(leaving.get(gap.line) ?? []), gap])
    arriving.set(gap.next, [...(arriving.get(gap.next) ?? []), gap])
  }
  for (const gap of gaps) {
    const { line, next, ray, beside, offset } = gap
    const leadOver = (rivals: typeof gaps = []) =>
      Math.min(2, ...rivals.filter((rival) => rival !== gap).map((rival) => rival.offset - offset))
    const straightest = (others?: typeof gaps) => minBy(others ?? [], (other) => other.offset)
    const [earlier, later] = [straightest(arriving.get(line)), straightest(leaving.get(next))]
    const width = widthOf(gap)
    const features = {
      offset,
      endToEnd: endToEndOf(gap),
      ownOffset: offsetBetween(line, next),
      leadLeaving: leadOver(leaving.get(line)),
      leadArriving: leadOver(arriving.get(next)),
      width,
      // Evenly spaced print repeats its gap, and a second menu starts after a price.
      againstEarlier: earlier ? width - widthOf(earlier) : 99,
      againstLater: later ? width - widthOf(later) : 99,
      earlierGlyphs: earlier?.line.characters.length ?? 0,
      laterGlyphs: later?.next.characters.length ?? 0,
      spacingBefore: line.length / line.thickness / line.characters.length,
      spacingAfter: next.length / next.thickness / next.characters.length,
      growth: next.thickness / line.thickness,
      vertical: Number(line.vertical),
      priceBefore: Number(endsInPrice(line)),
      priceAfter: Number(isPrice(next)),
      ...surroundingsOf(line, next, ray, [...new Set([...beside, ...near(next, GUTTER.reach)])]),
      ...wordingFeaturesOf(textOf(line), textOf(next), language),
    }
    yield { line, next, features }
  }
}

/** Around a can, pieces meet though they point different ways. */
function endToEndOf({ line, next }: Omit<Gap, "features">): number {
  const [end, start] = [pointIn(line, line.length / 2, 0), pointIn(next, -next.length / 2, 0)]
  return Math.hypot(start.x - end.x, start.y - end.y) / Math.min(line.thickness, next.thickness)
}

function widthOf({ line, next }: Omit<Gap, "features">): number {
  return (edgesIn(line, next).start - line.length / 2) / Math.max(line.thickness, next.thickness)
}

/** How the lines on either side meet the gap: running text is flush with a gutter, labels are not. */
function surroundingsOf(line: TextLine, next: TextLine, ray: Line, near: TextLine[]): Features {
  const em = line.thickness
  const [own, other] = [edgesIn(ray, line), edgesIn(ray, next)]
  const beside = near
    .filter((each) => each.vertical === line.vertical)
    .map((each) => ({ each, ...edgesIn(ray, each) }))
    .filter(
      ({ top, bottom }) =>
        Math.abs(top + bottom) > em && Math.abs(top + bottom) < 2 * GUTTER.reach * em,
    )
  const before = beside.filter(
    ({ start, end }) => end < other.start && end > own.start && start < own.end,
  )
  const after = beside.filter(({ start }) => start > own.end && start < other.end)
  const isFlush = (one: number, another: number) => Math.abs(one - another) < ROW.flush * em
  const longest = (side: typeof beside) =>
    Math.max(0, ...side.map(({ each }) => each.characters.length))
  const hiragana = (side: typeof beside) =>
    scriptSharesOf(side.map(({ each }) => textOf(each)).join("")).hiragana
  const smallest = (side: typeof beside) =>
    Math.min(2, ...side.map(({ each }) => each.thickness / em))
  const middle = (own.end + other.start) / 2
  return {
    isGutter: Number(isGutter(line, own.end - em / 2, other.start + em / 2, near)),
    crossing: beside.filter(({ start, end }) => start < middle - em / 2 && end > middle + em / 2)
      .length,
    linesBefore: before.length,
    linesAfter: after.length,
    flushBefore: before.filter(({ end }) => isFlush(end, own.end)).length,
    flushAfter: after.filter(({ start }) => isFlush(start, other.start)).length,
    longestBefore: longest(before),
    longestAfter: longest(after),
    hiraganaBefore: hiragana(before),
    hiraganaAfter: hiragana(after),
    smallestBefore: smallest(before),
    smallestAfter: smallest(after),
  }
}
