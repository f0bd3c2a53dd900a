import { SCRIPT, toSearchText } from "@/lib/dictionary/search-text"
import { seenFeature } from "@/lib/lookup/weights"
import type { Sentence } from "../../lookup/scorer"
import { TRAINING } from "./tuning"

function tally(items: number[]): Map<number, number> {
  const counts = new Map<number, number>()
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1)
  return counts
}

/** How often each word is met, in kanji and in kana, under its `seenFeature`. */
export function countWords(sentences: Sentence[]): Map<number, number> {
  return tally(
    sentences.flatMap(({ text, words }) =>
      words.map(({ start, end, minEnd = end, entryId }) => {
        const { scripts } = toSearchText(text.slice(start, minEnd))
        return seenFeature(entryId, scripts.includes(SCRIPT.kanji))
      }),
    ),
  )
}

export function seenLevelOf(count: number): number {
  return TRAINING.seenCounts.filter((least) => count >= least).length
}

export function helperIdsIn(sentences: Sentence[]): Set<number> {
  const functionWords = sentences.flatMap(({ words }) => words.filter(({ content }) => !content))
  const counts = tally(functionWords.map(({ entryId }) => entryId))
  return new Set([...counts].filter(([, count]) => count >= TRAINING.helperCount).map(([id]) => id))
}
