import type { SavedItem } from "@/db/user-schema"
import { LIMITS, trimTo } from "./limits"

export type Annotations = Pick<SavedItem, "note" | "tag">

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
