import { GAP, isKana, SCRIPT, type SearchText } from "@/lib/japanese/search-text"

const GLIDES = "ゃゅょ"
const INSIDE_NUMBER = /^\d[.,]\d$/

function isJoined({ key, scripts, gaps, starts }: SearchText, at: number): boolean {
  if (starts[at] === starts[at - 1]) return true
  if (gaps[at] !== GAP.none) return false
  const script = scripts[at]
  const previous = scripts[at - 1]
  if (script === SCRIPT.digit || previous === SCRIPT.digit) {
    const separatorAt = script === SCRIPT.digit ? at - 1 : at
    return (
      script === previous || INSIDE_NUMBER.test(key.substring(separatorAt - 1, separatorAt + 2))
    )
  }
  if (script === SCRIPT.latin) return previous === SCRIPT.latin
  return isKana(previous) && GLIDES.includes(key[at])
}

/** For each index, whether a word may start or end there: not inside きゃ, 3.14 or a Latin word. */
export function boundariesOf(text: SearchText): boolean[] {
  const { length } = text.key
  return Array.from(
    { length: length + 1 },
    (_, at) => at === 0 || at === length || !isJoined(text, at),
  )
}
