import type { Dictionary } from "@/lib/dictionary/dictionary"
import { KANJI } from "@/lib/japanese/characters"
import { MODERN_KANJI } from "@/lib/japanese/old-kanji"
import type { KanjiRow } from "./core/types"

const EVERY_KANJI = new RegExp(`[${KANJI}]`, "gu")

/** Kanji mode: a row for each distinct kanji, in the order in which they first appear. */
export async function lookUpKanji(dictionary: Dictionary, text: string): Promise<KanjiRow[]> {
  const firstPlaces = new Map<string, number>()
  for (const { 0: literal, index } of text.matchAll(EVERY_KANJI)) {
    if (!firstPlaces.has(literal)) firstPlaces.set(literal, index)
  }
  if (firstPlaces.size === 0) return []

  // KANJIDIC lacks some variants, such as 髙, which then borrow their usual form's entry.
  const usualForm = (literal: string) => MODERN_KANJI.get(literal) ?? literal.normalize("NFC")
  const literals = Array.from(firstPlaces.keys())
  const entries = await dictionary.findKanji([...literals, ...literals.map(usualForm)])
  return Array.from(firstPlaces, ([literal, start]) => ({
    start,
    end: start + literal.length,
    literal,
    entry: entries.get(literal) ?? entries.get(usualForm(literal)) ?? null,
  }))
}
