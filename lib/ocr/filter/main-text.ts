// Tells the text from furigana, emphasis dots and the slivers of lines that the box has cut.
import { partition } from "es-toolkit/array"
import { meanBy } from "es-toolkit/math"
import TREES from "@/assets/trained/main-text-trees.json"
import { hasKanji, KANA_TWIN_OF } from "@/lib/japanese/characters"
import { clamp, median, stepsOf } from "@/lib/numbers"
import { type Features, forestOf, type Tree } from "@/lib/ocr/core/boosted-trees"
import { edgesIn, elongationOf, type Line, placeIn, pointIn } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { type Base, basesOf } from "@/lib/ocr/core/position"
import { scriptSharesOf } from "@/lib/ocr/core/scripts"
import { centreOf, glyphPlacesOf, glyphsOf, type TextLine, textOf } from "@/lib/ocr/core/text-line"
import { FURIGANA } from "@/lib/ocr/core/tuning"
import type { Pixels } from "@/lib/pictures/pixels"
import { spellingOf, takesFurigana } from "./kanji-readings"
import { inkAtEdge, mainThickness } from "./slivers"
import { CUT_LATIN } from "./tuning"

const asideForest = forestOf(TREES as Tree[])

export type SeparatedLines = { main: TextLine[]; aside: TextLine[] }

export function separateMainText(lines: TextLine[], pixels: Pixels): SeparatedLines {
  if (lines.length < 2) return { main: lines, aside: [] }
  const featuresOf = asideFeaturesAmong(lines, pixels)
  const [aside, main] = partition(lines, (line) => {
    const features = featuresOf(line)
    return isCutLatin(features) || asideForest(features) > 0.5
  })
  return { main, aside }
}

/** Half a Latin line is still read as letters, and is too rare in the scenes for the trees to learn. */
function isCutLatin({ latin, inkAtEdge, leastConfidence }: Features): boolean {
  return (
    latin > CUT_LATIN.latin &&
    inkAtEdge > CUT_LATIN.inkAtEdge &&
    leastConfidence < CUT_LATIN.confidence
  )
}

/** What the trees know of a line. Training calls this too. */
export function asideFeaturesAmong(lines: TextLine[], pixels: Pixels) {
  const main = mainThickness(lines)
  const near = neighboursAmong(lines)
  return (line: TextLine): Features => {
    const glyphs = glyphsOf(line)
    const steps = stepsOf(glyphPlacesOf(line))
    const pitch = steps.length > 0 ? median(steps) : line.length
    const sureKanji = glyphs.filter(
      ({ text, confidence }) =>
        confidence > FURIGANA.sureKanji && hasKanji(text) && !(text in KANA_TWIN_OF),
    )
    const around = near(line, FURIGANA.reach)
    return {
      ...scriptSharesOf(textOf(line)),
      glyphs: glyphs.length,
      hiraganaAround: scriptSharesOf(
        around
          .filter((other) => other.thickness > line.thickness)
          .map(textOf)
          .join(""),
      ).hiragana,
      sureKanji: sureKanji.length,
      confidence: meanBy(glyphs, ({ confidence }) => confidence),
      leastConfidence: Math.min(1, ...glyphs.map(({ confidence }) => confidence)),
      size: line.thickness / main,
      // A sliced line is thinner than its glyphs are long.
      pitch: pitch / line.thickness,
      widestStep: Math.max(pitch, ...steps) / Math.max(1, pitch),
      crowding: glyphs.length / elongationOf(line),
      inkAtEdge: inkAtEdge(line, pixels),
      roomBefore: roomBeside(line, -1, pixels) / main,
      // The base of the next line's furigana lies outside the box.
      roomAfter: roomBeside(line, 1, pixels) / main,
      ...featuresAgainstEarlier(line, around),
      ...featuresAgainstBases(line, basesOf(line, around), pitch),
    }
  }
}

/** From the side of the line to the edge of the box, in pixels. */
function roomBeside(line: Line, side: number, { width, height }: Pixels): number {
  const { x, y } = pointIn(line, 0, (side * line.thickness) / 2)
  const [before, after] = line.vertical ? [width - x, x] : [y, height - y]
  return side < 0 ? before : after
}

/** The line above it, or right of it. A caption is flush with that or centred on it. */
function featuresAgainstEarlier(line: Line, near: TextLine[]): Features {
  const [earlier] = near
    .map((other) => ({ other, ...edgesIn(other, line) }))
    .filter(({ other, top }) => top > 0 && other.thickness > line.thickness)
    .sort((a, b) => a.top - b.top)
  if (!earlier) return { earlierGap: 3, earlierGlyphs: 0, earlierOffset: 3, earlierHiragana: 0 }
  const { other, start, end, top } = earlier
  return {
    earlierGap: top / other.thickness - 0.5,
    earlierGlyphs: glyphsOf(other).length,
    earlierOffset: misalignmentOf(other, start, end),
    earlierHiragana: scriptSharesOf(textOf(other)).hiragana,
  }
}

function misalignmentOf({ length, thickness }: Line, start: number, end: number): number {
  const offsets = [start + length / 2, end - length / 2, (start + end) / 2]
  return Math.min(...offsets.map(Math.abs)) / thickness
}

function featuresAgainstBases(line: TextLine, bases: Base<TextLine>[], pitch: number): Features {
  if (bases.length === 0) return NO_BASE
  const [{ line: base, frame, size, gap }] = bases
  const em = frame.thickness
  const { start, end } = edgesIn(frame, line)
  const placesOf = (each: TextLine) =>
    glyphsOf(each).map((glyph) => ({ glyph, along: placeIn(frame, centreOf(glyph)).along }))
  const under = [...new Set(bases.map((base) => base.line))]
    .flatMap(placesOf)
    .sort((a, b) => a.along - b.along)
  const own = placesOf(line)
  const isClose = (one: { along: number }, other: { along: number }) =>
    Math.abs(one.along - other.along) < FURIGANA.overKanji * em
  const kanji = under.filter(
    (each) => takesFurigana(each.glyph) && own.some((kana) => isClose(each, kana)),
  )
  const spelling = spellingOf(
    kanji.map(({ glyph }) => glyph.text),
    own.map(({ glyph }) => glyph.text).join(""),
  )
  const baseSteps = stepsOf(under.map(({ along }) => along))
  return {
    baseSize: size,
    // Running text has fanciful furigana, and a misread kanji is spelt by nothing. A sign has neither.
    baseHiragana: scriptSharesOf(textOf(base)).hiragana,
    baseConfidence: Math.min(1, ...kanji.map(({ glyph }) => glyph.confidence)),
    baseGap: gap,
    basePitch: pitch / em,
    baseGlyphs: under.length,
    baseSpacing: baseSteps.length > 0 ? median(baseSteps) / em : 1,
    baseOffset: misalignmentOf(frame, start, end),
    overhang: clamp((Math.max(-start, end) - frame.length / 2) / em, -2, 2),
    overKanji: meanBy(own, (kana) => Number(kanji.some((each) => isClose(each, kana)))),
    offKanji:
      kanji.length > 0
        ? Math.abs(start + end - kanji[0].along - kanji[kanji.length - 1].along) / em
        : 3,
    kanaAKanji: own.length / Math.max(0.5, kanji.length),
    kanaSpelt: spelling.kana,
    kanjiSpelt: spelling.kanji,
  }
}

const NO_BASE = {
  baseSize: 2,
  baseHiragana: 0,
  baseConfidence: 1,
  baseGap: 2,
  basePitch: 2,
  baseGlyphs: 0,
  baseSpacing: 1,
  baseOffset: 0,
  overhang: 2,
  overKanji: 0,
  offKanji: 3,
  kanaAKanji: 0,
  kanaSpelt: 0,
  kanjiSpelt: 0,
}
