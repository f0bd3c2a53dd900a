import type { Size } from "@/lib/geometry/rect"
import { edgesIn, elongationOf, isElongated, type Line, refitted } from "@/lib/ocr/core/line"
import { runsOutside, standsOver } from "@/lib/ocr/core/position"
import { glyphsOf, type TextLine, textOf } from "@/lib/ocr/core/text-line"
import { FURIGANA } from "@/lib/ocr/core/tuning"

const KANJI = /\p{Unified_Ideograph}/u
/** Small ー and ニ are often read as 一 and 二, so those prove nothing. */
const SURE_SIGN_OF_TEXT = /[\p{Unified_Ideograph}\d]/u
const LIKE_KANA = /[一二力口工夕卜]/
const ALL_HIRAGANA = /^[\u3041-\u3096ー\s]+$/
const ANY_KANA = /[\u3041-\u30fa]/

/** A lone kanji and the furigana beside it are often detected as one short line across both. */
export function withoutFuriganaEnd(line: Line, other: Line): Line {
  const { start, end, top, bottom } = edgesIn(line, other)
  const crosses =
    other.vertical !== line.vertical &&
    isElongated(other) &&
    other.thickness < FURIGANA.size.hiragana * line.thickness &&
    Math.abs(top + bottom) < line.thickness &&
    elongationOf(line) < FURIGANA.glyphWithFurigana
  if (!crosses) return line
  const [first, last] = [-line.length / 2, line.length / 2]
  if (line.vertical)
    return end > first && end < line.length / 4 ? refitted(line, { start: end }) : line
  return start < last && start > -line.length / 4 ? refitted(line, { end: start }) : line
}

/** `bases` are the lines near it, and `main` is the thickness of the box's main print. */
export function isFurigana(line: TextLine, bases: TextLine[], main: number, crop: Size): boolean {
  if (isText(line)) return false
  const text = textOf(line)
  const size = ALL_HIRAGANA.test(text) ? FURIGANA.size.hiragana : FURIGANA.size.other
  // Over a line without kanji, legible kana is text: スタンプ over ためる.
  const couldGloss = (base: TextLine) => KANJI.test(textOf(base)) || !ANY_KANA.test(text)
  if (bases.some((base) => standsOver(line, base, size) && couldGloss(base))) return true

  const baseWouldLie = line.thickness / 2 + FURIGANA.baseDepth * main
  return line.thickness < FURIGANA.size.unread * main && runsOutside(line, baseWouldLie, crop)
}

function isText(line: TextLine): boolean {
  const glyphs = glyphsOf(line)
  const signs = glyphs.filter(
    ({ text, confidence }) =>
      confidence > FURIGANA.sureKanji && SURE_SIGN_OF_TEXT.test(text) && !LIKE_KANA.test(text),
  )
  const isSentence = glyphs.length > FURIGANA.longestWord && /[、。？?！!]/.test(textOf(line))
  return isSentence || signs.length > Math.min(1, glyphs.length * FURIGANA.kanjiShare)
}
