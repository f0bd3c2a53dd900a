import { hasKanji } from "@/lib/japanese/characters"
import { edgesIn, elongationOf, isElongated, type Line, refitted } from "@/lib/ocr/core/line"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import { FURIGANA } from "@/lib/ocr/core/tuning"

/** A lone kanji and the furigana beside it are often detected as one short line across both. */
export function withoutFuriganaEnd(line: Line, other: Line): Line {
  const { start, end, top, bottom } = edgesIn(line, other)
  const crosses =
    other.vertical !== line.vertical &&
    isElongated(other) &&
    other.thickness < FURIGANA.usual.size * line.thickness &&
    Math.abs(top + bottom) < line.thickness &&
    elongationOf(line) < FURIGANA.glyphWithFurigana
  if (!crosses) return line
  const [first, last] = [-line.length / 2, line.length / 2]
  if (line.vertical)
    return end > first && end < line.length / 4 ? refitted(line, { start: end }) : line
  return start < last && start > -line.length / 4 ? refitted(line, { end: start }) : line
}

export function takesFurigana({ text }: ReadCharacter): boolean {
  return hasKanji(text) || text === "々"
}
