import type { KanjiRow, Mode, WordMatch } from "@/lib/lookup/core/types"

/** What can be saved: a word or a kanji of the results. */
export type LookupResult = WordMatch | KanjiRow

export type ItemKey = { kind: Mode; key: string }
export type Summary = ItemKey & { reading: string; glossSummary: string }
export type Annotations = { note: string; tag: string }

export type SavedItem = Summary &
  Annotations & { id: string; sourceText: string; createdAt: number; updatedAt: number }
