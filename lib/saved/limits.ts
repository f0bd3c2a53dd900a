import { splitGraphemes } from "unicode-segmenter/grapheme"

/** In characters as people see them: 👨‍👩‍👧 and か with a combining ゛ count as one each. */
export const LIMITS = { glossSummary: 200, sourceText: 300, note: 500, tag: 30 }

export function charactersOf(text: string): string[] {
  return [...splitGraphemes(text)]
}

/** Stops at the limit, so a pasted book costs no more than a note. */
export function trimTo(limit: number, text: string): string {
  let kept = ""
  let count = 0
  for (const character of splitGraphemes(text)) {
    if (++count > limit) break
    kept += character
  }
  return kept
}
