import { elongationOf, type Line } from "@/lib/ocr/core/line"
import { CROPS, type CropShape, SECOND_PASS } from "@/lib/ocr/recognise/tuning"
import type { Random } from "@/tools/train/random"
import type { Run } from "@/tools/train/scenes/typeset"
import type { LineTexts } from "./line-texts"
import type { Setting } from "./sheets"
import { DRILLS, EXAMPLES } from "./tuning"

/** What to print on one sheet, and how to crop each of its lines. */
export type SheetPlan = { setting: Setting; texts: Run[][]; shapeOf(line: Line): CropShape }
export type Planner = (texts: LineTexts, random: Random) => Iterable<SheetPlan>

const times = <Item>(length: number, make: () => Item) => Array.from({ length }, make)

/** Print as it comes, after each unknown character alone, from which its class is seeded. */
export function* ordinarySheets(texts: LineTexts, random: Random): Iterable<SheetPlan> {
  for (const seed of [...texts.unknown].reverse()) yield ordinarySheet(texts, random, seed)
  for (;;) yield ordinarySheet(texts, random)
}

/** What ordinary print holds too little of: each kanji many times, lone characters, and pairs. */
export function* drillSheets(texts: LineTexts, random: Random): Iterable<SheetPlan> {
  const { linesASheet } = EXAMPLES
  const shapeOf = (line: Line) => someShape(line, random)
  const setting = (shareOfColumns: number) => ({
    vertical: random.chance(shareOfColumns),
    isSign: random.chance(DRILLS.shareOfSigns),
  })
  const kinds: Record<keyof typeof DRILLS.shares, () => SheetPlan> = {
    ordinary: () => ordinarySheet(texts, random),
    kanji: () => ({
      setting: setting(EXAMPLES.shareOfColumns),
      texts: times(linesASheet, () => [{ text: texts.kanjiRun(random.whole(8, 16)) }]),
      shapeOf,
    }),
    lone: () => ({
      setting: setting(DRILLS.shareOfLoneColumns),
      texts: times(2 * linesASheet, () => [{ text: texts.nextLone() }]),
      shapeOf: () => ({
        height: CROPS.short.height,
        fill: random.between(0.65, 0.88),
        margin: random.between(0.2, 0.6),
        pitch: random.between(28, 42),
      }),
    }),
    columnMarks: () => ({
      setting: setting(1),
      texts: times(linesASheet, () => [{ text: texts.withColumnMarks() }]),
      shapeOf,
    }),
    pairs: () => ({
      setting: setting(0),
      texts: times(2 * linesASheet, () => [{ text: texts.pair() }]),
      shapeOf: () => ({
        ...CROPS.tateChuYoko,
        fill: random.between(0.6, 0.9),
        pitch: random.between(28, 44),
      }),
    }),
  }
  const mix = Object.entries(DRILLS.shares).flatMap(([kind, share]) => Array(share).fill(kind))
  for (;;) yield kinds[random.pick<keyof typeof kinds>(mix)]()
}

function ordinarySheet(texts: LineTexts, random: Random, seed?: string): SheetPlan {
  const vertical = random.chance(EXAMPLES.shareOfColumns)
  const setting = { vertical, isSign: !seed && random.chance(EXAMPLES.shareOfSigns) }
  const length = random.chance(0.3) ? random.whole(2, 5) : random.whole(6, 14)
  const isLone = random.chance(EXAMPLES.shareOfLone)
  return {
    setting,
    texts: times(EXAMPLES.linesASheet, () =>
      seed || isLone ? [{ text: seed ?? texts.lone(setting) }] : texts.line(length, setting),
    ),
    shapeOf: (line) => someShape(line, random),
  }
}

/** One of the app's crops, varied so that they can be tuned without training again. */
function someShape(line: Line, random: Random): CropShape {
  const isShort = elongationOf(line) < SECOND_PASS.shortLine
  const short = { ...CROPS.second, pitch: EXAMPLES.shortPitch }
  const first = isShort ? short : line.vertical ? CROPS.column : CROPS.row
  const shape = random.chance(EXAMPLES.shareOfSecondPasses) ? CROPS.second : first
  return { ...shape, pitch: shape.pitch * random.between(...EXAMPLES.pitchRange) }
}
