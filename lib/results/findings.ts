import type { KanjiRow, Span, WordMatch, WordRow } from "@/lib/lookup/core/types"

export type LookupRow = WordRow | KanjiRow

/** A recognised text with what the dictionary made of it. */
export type Findings = { text: string } & (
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
  const rows: LookupRow[] = findings.rows
  return (
    rows.find((row) => occurrencesOf(findings, row).some((place) => covers(place, offset))) ?? null
  )
}

/** Tells apart the readings of one spot, which may share an entry: 方 as かた and as ほう. */
export function identityOf({ entry, start, end, surfaceReading, steps }: WordMatch): string {
  return [entry.id, start, end, surfaceReading, ...steps.map((step) => step.name)].join(" ")
}
