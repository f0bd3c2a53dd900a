import { sumBy } from "es-toolkit/math"
import { elongationOf } from "@/lib/ocr/core/line"
import { glyphsOf, type TextLine, textOf } from "@/lib/ocr/core/text-line"
import { RETRY } from "@/lib/ocr/detect/tuning"
import { TRUST } from "./tuning"

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u
const JAPANESE = /[ぁ-ゖァ-ヺ\p{Unified_Ideograph}]/u
/** What joints, grain, leaves and railings are read as: kana, and kanji of a few plain strokes. */
const PLAIN_STROKES = /[ぁ-ゖァ-ヺ一二三十口川卜人入八厂工七丁上下土士大小山女千干木中井日田王比]/

function confidenceOf(line: TextLine): number {
  const glyphs = glyphsOf(line)
  return sumBy(glyphs, ({ confidence }) => confidence) / Math.max(1, glyphs.length)
}

/** For comparing two readings of one place: each sure character adds to it, each guess takes away. */
export function evidenceOf(line: TextLine): number {
  return sumBy(glyphsOf(line), ({ confidence }) => confidence - TRUST.short)
}

/** Unsure, or with more characters than square ones would fit. */
export function readsBadly(line: TextLine): boolean {
  const isCrowded = glyphsOf(line).length > RETRY.crowding * elongationOf(line)
  return isCrowded || confidenceOf(line) < RETRY.confidence
}

/** `main` is the thickness of the box's main print. */
export function isCredible(line: TextLine, main: number): boolean {
  // A lock of hair or a crack can be read, quite surely, as one character. 一 alone is that long.
  const isStreak = glyphsOf(line).length === 1 && elongationOf(line) > TRUST.longestGlyph
  if (isStreak && textOf(line) !== "一") return false
  const isShort = glyphsOf(line).length <= TRUST.shortLength
  // A menu's dotted line is found as very small print, and read as かかさか.
  const isSuspect = !JAPANESE.test(textOf(line)) || line.thickness < TRUST.tinyPrint * main
  const needed = isSuspect ? TRUST.sure : isShort ? TRUST.short : TRUST.line
  return LETTER_OR_DIGIT.test(textOf(line)) && confidenceOf(line) >= needed
}

/** Without this much Japanese, the answer is that there is no text. */
export function holdsJapanese(lines: TextLine[]): boolean {
  const sure = lines.filter((line) => confidenceOf(line) >= TRUST.sure)
  const japanese = sure.flatMap(glyphsOf).filter(({ text }) => JAPANESE.test(text))
  const weight = sumBy(japanese, ({ text, confidence }) =>
    PLAIN_STROKES.test(text) ? confidence ** TRUST.plainStrokePower : confidence,
  )
  return weight >= TRUST.leastJapanese
}
