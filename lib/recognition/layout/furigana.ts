import type { Size } from "@/lib/geometry/rect"
import { type Line, sharedLength, spanIn } from "../line"
import { FURIGANA } from "../tuning"
import type { TextLine } from "./assemble"
import { shareOutside } from "./slivers"

const KANJI = /[\u3400-\u9fff々]/
const HIRAGANA = /[\u3041-\u3096]/

/** Furigana stands close above a row or right of a column, and is about half its size. */
export function standsOver(line: Line, base: Line, size: number): boolean {
  const { top, bottom } = spanIn(base, line)
  const gap = -base.thickness / 2 - bottom
  return (
    bottom - top < size * base.thickness &&
    gap < FURIGANA.gap * base.thickness &&
    top + bottom < -0.6 * base.thickness &&
    sharedLength(base, line) > -0.3 * base.thickness
  )
}

export function isFurigana(line: TextLine, larger: TextLine[], main: number, crop: Size): boolean {
  const { characters } = line
  const kanji = characters.filter(
    ({ text, confidence }) => KANJI.test(text) && confidence > 0.9 && !"一二".includes(text),
  )
  if (kanji.length > 0.2 * characters.length) return false
  const hiragana = characters.filter(({ text }) => HIRAGANA.test(text))
  const size = hiragana.length === characters.length ? FURIGANA.size.hiragana : FURIGANA.size.kana
  const isDots = characters.every(({ text }) => !/[\p{L}\p{N}]/u.test(text))
  const hasBase = larger.some(
    (base) =>
      standsOver(line, base, size) &&
      (isDots ||
        line.thickness < 0.35 * base.thickness ||
        base.characters.some(({ text }) => KANJI.test(text))),
  )
  // The line that it belongs to may lie outside the box.
  const baseIsOutside =
    line.thickness < FURIGANA.size.unread * main &&
    hiragana.length > 0 &&
    shareOutside(line, line.thickness / 2 + 0.7 * main, crop) > 0.5
  return hasBase || baseIsOutside
}
