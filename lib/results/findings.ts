import { uniqBy } from "es-toolkit/array"
import type { KanjiRow, Span, WordMatch, WordRow } from "@/lib/lookup/core/types"

export type LookupRow = WordRow | KanjiRow

/** A recognised text with what the dictionary made of it. Its words give furigana in either mode. */
export type Findings = { text: string; words: WordRow[] } & (
  | { mode: "word"; rows: WordRow[] }
  | { mode: "kanji"; rows: KanjiRow[] }
)

export function isKanjiRow(result: object): result is KanjiRow {
  return "literal" in result
}

export function covers({ start, end }: Span, offset: number): boolean {
  return start <= offset && offset < end
}

/** Where a row stands in the text. A kanji has one row however often it is printed. */
export function occurrencesOf({ text }: Findings, row: LookupRow): Span[] {
  if (!isKanjiRow(row)) return [row]
  const printed = text.slice(row.start, row.end)
  const places: Span[] = []
  for (let start = row.start; start >= 0; start = text.indexOf(printed, start + 1)) {
    places.push({ start, end: start + printed.length })
  }
  return places
}

export function rowAt(findings: Findings, offset: number): LookupRow | null {
  const row =
    findings.mode === "word"
      ? findings.rows.find((word) => covers(word, offset))
      : findings.rows.find(({ literal }) => findings.text.startsWith(literal, offset))
  return row ?? null
}

/** The same for a word wherever it is printed, and however it is conjugated. */
export function keyOf(row: LookupRow): string {
  if (isKanjiRow(row)) return row.literal
  return `${row.entry.id} ${row.entry.readings[0]}`
}

/** A row of the list. `start` is where its word is first printed. */
export type ListedRow = { key: string; start: number; row: LookupRow }

/**
 * One row for each distinct word. A particle or an ending has one only while it is picked, or
 * where there is nothing else. A repeated word's row tells of the place that is picked.
 */
export function listedRows({ rows }: Findings, picked: LookupRow | null): ListedRow[] {
  const all: LookupRow[] = rows
  const isWord = (row: LookupRow) => isKanjiRow(row) || !row.grammatical
  const shown = all.some(isWord) ? all.filter((row) => isWord(row) || row === picked) : all
  const pickedKey = picked && keyOf(picked)
  return uniqBy(shown, keyOf).map((first) => {
    const key = keyOf(first)
    return { key, start: first.start, row: picked && key === pickedKey ? picked : first }
  })
}

/** Tells apart the readings of one spot, which may share an entry: 方 as かた and as ほう. */
export function identityOf({ entry, start, end, surfaceReading, steps }: WordMatch): string {
  return [entry.id, end - start, surfaceReading, ...steps.map((step) => step.name)].join(" ")
}
