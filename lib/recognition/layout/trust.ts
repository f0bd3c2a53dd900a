import { sumOf } from "@/lib/numbers"
import { glyphsOf, type TextLine, textOf } from "../text-line"
import { TRUST } from "../tuning"

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u
const JAPANESE = /[\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/
/** What joints, grain and railings are read as. */
const PLAIN_STROKES = /[一二三十口ロ川卜トノニへヘ人入ハ八厂工エ]/

export function confidenceOf(line: TextLine): number {
  const glyphs = glyphsOf(line)
  return sumOf(glyphs, ({ confidence }) => confidence) / Math.max(1, glyphs.length)
}

/** For comparing two readings of one place: each sure character adds to it, each guess takes away. */
export function evidenceOf(line: TextLine): number {
  return sumOf(glyphsOf(line), ({ confidence }) => confidence - TRUST.short)
}

export function isCredible(line: TextLine): boolean {
  const isShort = glyphsOf(line).length <= TRUST.shortLength
  const needed = JAPANESE.test(textOf(line)) ? (isShort ? TRUST.short : TRUST.line) : TRUST.foreign
  return LETTER_OR_DIGIT.test(textOf(line)) && confidenceOf(line) >= needed
}

/** Without this much Japanese, the answer is that there is no text. */
export function holdsJapanese(lines: TextLine[]): boolean {
  const japanese = lines.flatMap(glyphsOf).filter(({ text }) => JAPANESE.test(text))
  const weight = sumOf(japanese, ({ text, confidence }) =>
    PLAIN_STROKES.test(text) ? confidence ** TRUST.plainStrokePower : confidence,
  )
  return weight >= TRUST.leastJapanese
}
