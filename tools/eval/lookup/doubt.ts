import type { Dictionary } from "@/lib/dictionary/dictionary"
import { overlap } from "@/lib/lookup/core/spans"
import type { Span, WordRow } from "@/lib/lookup/core/types"
import { lookUpWords } from "@/lib/lookup/words"
import { loadReadingScorer, type Sentence } from "@/tools/cli/lookup-scorer"
import { shownOf } from "@/tools/cli/predictions"

export type JudgedRow = { row: WordRow; isRight: boolean }

type ReadText = { set: string; text: string; words: (Span & { readings?: string[] })[] }

/** The rows that start where a labelled content word does, by whether they have its entry. */
export async function judgeEntries(
  dictionary: Dictionary,
  sentences: Sentence[],
): Promise<JudgedRow[]> {
  const judged: JudgedRow[] = []
  for (const { text, words, expressions } of sentences) {
    for (const row of await lookUpWords(dictionary, text)) {
      if (!words.some(({ start, content }) => content && start === row.start)) continue
      const isRight = [...words, ...expressions].some(
        ({ start, entryId, otherIds = [] }) =>
          start === row.start && [entryId, ...otherIds].includes(row.entry.id),
      )
      judged.push({ row, isRight })
    }
  }
  return judged
}

/** The rows over words with a labelled reading, by whether the scorer in `cases` accepts them. */
export async function judgeReadings(
  dictionary: Dictionary,
  cases: string,
  texts: ReadText[],
): Promise<JudgedRow[]> {
  const score = await loadReadingScorer(cases)
  const judged: JudgedRow[] = []
  for (const { set, text, words } of texts) {
    const rows = await lookUpWords(dictionary, text)
    const prediction = shownOf(text, rows)
    const labels = words.flatMap(({ start, end, readings }) =>
      readings ? [{ start, end, readings }] : [],
    )
    const missed = labels.filter(
      (label) => score([{ set, text, words: [label] }], [prediction]).misses.length > 0,
    )
    for (const row of rows) {
      if (labels.some((label) => overlap(label, row)))
        judged.push({ row, isRight: !missed.some((label) => overlap(label, row)) })
    }
  }
  return judged
}

/** The percentages of the wrong and of the right rows that are marked as close calls. */
export function flaggedShares(judged: JudgedRow[]): { wrong: number; right: number } {
  const shareOf = (wanted: boolean) => {
    const rows = judged.filter(({ isRight }) => isRight === wanted)
    return (100 * rows.filter(({ row }) => row.closeCall).length) / rows.length
  }
  return { wrong: shareOf(false), right: shareOf(true) }
}
