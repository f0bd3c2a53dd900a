import { splitGraphemes } from "unicode-segmenter/grapheme"
import type { Annotations } from "./item"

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

const FIELDS = ["note", "tag"] as const

/** The note and tag as they are stored, and a warning if either had to be cut. */
export function withinLimits(typed: Annotations): { kept: Annotations; warning: string } {
  const whole = { note: typed.note.trim(), tag: typed.tag.trim() }
  const kept = { note: trimTo(LIMITS.note, whole.note), tag: trimTo(LIMITS.tag, whole.tag) }
  const warnings = FIELDS.filter((field) => kept[field] !== whole[field]).map(
    (field) => `The ${field} was trimmed to ${LIMITS[field]} characters.`,
  )
  return { kept, warning: warnings.join(" ") }
}
