import { median } from "@/lib/numbers"
import type { Found } from "./search"
import { WORD_GAP } from "./tuning"

const SPACE = " "
const isLatin = ({ text }: Found) => text <= "~"

/**
 * Keeps the spaces that part words, as in 天丼 800円. The recogniser also sees spaces in widely set
 * print, where they would break 東 京 in two.
 */
export function withoutSpareSpaces(found: Found[]): Found[] {
  const glyphs = found.filter(({ text }) => text !== SPACE)
  const pitch = median(
    glyphs.slice(1).map((glyph, index) => glyph.firstStep - glyphs[index].firstStep),
  )
  return found.filter((each, index) => {
    if (each.text !== SPACE) return true
    const [before, after] = [
      found[index - 1],
      glyphs.find(({ firstStep }) => firstStep > each.firstStep),
    ]
    if (!before || !after || before.text === SPACE) return false
    return (
      (isLatin(before) && isLatin(after)) || after.firstStep - before.firstStep > WORD_GAP * pitch
    )
  })
}

/** Half-width katakana, as on receipts, have their voicing marks apart: ｶﾞ is read as two, and is ガ. */
export function withVoicingJoined<Character extends { text: string }>(
  found: Character[],
): Character[] {
  const isVoicing = (text = "") => text === "\u3099" || text === "\u309a"
  return found.flatMap((each, index) => {
    if (isVoicing(each.text)) return []
    const mark = found[index + 1]?.text
    const voiced = isVoicing(mark) ? (each.text + mark).normalize("NFC") : each.text
    return voiced.length === 1 ? { ...each, text: voiced } : each
  })
}
