import type { KanjiEntry, WordEntry } from "@/lib/dictionary/types"
import type { Furigana } from "@/lib/japanese/furigana"

export const MODES = ["word", "kanji"] as const
export type Mode = (typeof MODES)[number]

/** UTF-16 indices into the text as it was given, end exclusive. */
export type Span = { start: number; end: number }

/** One step from the dictionary form towards the printed one, in a learner's words. */
export type ConjugationStep = { name: string; meaning: string }

export type WordMatch = Span & {
  /** The characters as printed: 食べました. A counter's has its number too, unlike its span: 6匹. */
  surface: string
  /**
   * Narrowed to the printed spelling: the headword is the one to show (の, not 乃), the first
   * reading is the one that fits, and only the senses that apply are kept.
   */
  entry: WordEntry
  /** Hepburn for the entry's first reading: taberu. */
  romaji: string
  /** How the printed form is said: たべました. */
  surfaceReading: string
  surfaceRomaji: string
  /** Empty when the word is printed in its dictionary form. */
  steps: ConjugationStep[]
  /** A particle or an ending, as opposed to a content word. */
  grammatical: boolean
  /** For a counter, the number before it in figures: "50,000" for 五万円, "how many" for 何本. */
  quantity?: string
  /** For a name, what it names: "station", "surname". */
  nameKind?: string
}

/** A word of the text, with the other ways to read the same spot, best first. */
export type WordRow = WordMatch & {
  alternatives: WordMatch[]
  /** The probability that this is the word meant, 0–1. */
  confidence: number
  /** The first alternative is nearly as likely: あめ is rain or a sweet. */
  closeCall: boolean
}

export type LookupOptions = {
  /** What the page prints beside the text, which then decides the reading. */
  furigana?: Furigana[]
}

/** A distinct kanji of the text, at its first place. */
export type KanjiRow = Span & { literal: string; entry: KanjiEntry | null }
