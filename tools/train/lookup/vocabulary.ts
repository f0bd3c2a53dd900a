import type { Form } from "@/lib/dictionary/dictionary"
import { hasKanji } from "@/lib/japanese/characters"
import type { SeenLevel } from "@/lib/lookup/lattice/lattice"
import { seenFeature } from "@/lib/lookup/lattice/weights"
import type { Sentence } from "@/tools/cli/lookup-scorer"
import { LOOKUP_TRAINING } from "./tuning"

export type WordCounts = {
  /** How often each word is met, in kanji and in kana, under its `seenFeature`. */
  counts: Map<number, number>
  frequentIds: Set<number>
  /** The frequent function words, which may be rows of their own inside another word's ending. */
  helperIds: Set<number>
}

/** What one example knows of the words. */
export type Memory = { seenLevel: SeenLevel; isForgotten: (form: Form) => boolean }

function tally(items: number[]): Map<number, number> {
  const counts = new Map<number, number>()
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1)
  return counts
}

function countWords(sentences: Sentence[]): Map<number, number> {
  return tally(
    sentences.flatMap(({ text, words }) =>
      words.map(({ start, end, minEnd = end, entryId }) =>
        seenFeature(entryId, hasKanji(text.slice(start, minEnd))),
      ),
    ),
  )
}

function frequentAmong(words: Sentence["words"]): Set<number> {
  const counts = [...tally(words.map(({ entryId }) => entryId))]
  return new Set(
    counts.filter(([, count]) => count >= LOOKUP_TRAINING.frequentCount).map(([id]) => id),
  )
}

export function vocabularyOf(sentences: Sentence[]): WordCounts {
  const words = sentences.flatMap((sentence) => sentence.words)
  return {
    counts: countWords(sentences),
    frequentIds: frequentAmong(words),
    helperIds: frequentAmong(words.filter(({ content }) => !content)),
  }
}

export function seenLevelOf(count: number): number {
  return LOOKUP_TRAINING.seenCounts.filter((least) => count >= least).length
}

/** An example never counts its own sentences, and forgets the words met less than `least` times. */
export function memoryOf({ counts }: WordCounts, own: Sentence[], least: number): Memory {
  const ownCounts = countWords(own)
  const countOf = (wordId: number, inKanji: boolean) => {
    const feature = seenFeature(wordId, inKanji)
    return (counts.get(feature) ?? 0) - (ownCounts.get(feature) ?? 0)
  }
  const isRare = (wordId: number) =>
    least > 0 && countOf(wordId, true) + countOf(wordId, false) < least
  const seenLevel: SeenLevel = (wordId, inKanji) =>
    isRare(wordId) ? 0 : seenLevelOf(countOf(wordId, inKanji))
  return { isForgotten: ({ wordId }) => isRare(wordId), seenLevel }
}
