import { median } from "@/lib/numbers"
import type { Emission } from "./beam-search"
import { WORD_GAP } from "./tuning"

const SPACE = " "
const isLatin = ({ text }: Emission) => text <= "~"

/**
 * Keeps the spaces that part words, as in 天丼 800円. The recogniser also sees spaces in widely set
 * print, where they would break 東 京 in two.
 */
export function withoutSpareSpaces(emissions: Emission[]): Emission[] {
  const glyphs = emissions.filter(({ text }) => text !== SPACE)
  const pitch = median(
    glyphs.slice(1).map((glyph, index) => glyph.firstStep - glyphs[index].firstStep),
  )
  return emissions.filter((each, index) => {
    if (each.text !== SPACE) return true
    const [before, after] = [
      emissions[index - 1],
      glyphs.find(({ firstStep }) => firstStep > each.firstStep),
    ]
    if (!before || !after || before.text === SPACE) return false
    return (
      (isLatin(before) && isLatin(after)) || after.firstStep - before.firstStep > WORD_GAP * pitch
    )
  })
}

/** A bubble's outline or a table's rule beside a line's end is read as a stroke that no text ends with. */
export function withoutStrayStrokes(emissions: Emission[]): Emission[] {
  const isText = emissions.map(({ text }) => !"/\\|_".includes(text))
  return emissions.slice(isText.indexOf(true), isText.lastIndexOf(true) + 1)
}
