import type { Span } from "@/lib/lookup/core/types"
import { type Findings, type LookupRow, occurrencesOf } from "./findings"

/** A row's extent in the text, or one character that has no row. */
export type Piece = Span & { text: string; row: LookupRow | null }

export type WrappedLine = Span & { pieces: Piece[] }

/** No line starts with one of these, as in print. */
const CLOSING_MARK = /^[、。，．,.・：；！？!?）)」』】〉》…]$/
const NARROW = /[\u0020-\u024f\uff61-\uff9f]/
const NARROW_EMS = 0.65

export function piecesOf(findings: Findings): Piece[] {
  const marked = new Map<number, { end: number; row: LookupRow }>()
  for (const row of findings.rows) {
    for (const { start, end } of occurrencesOf(findings, row)) marked.set(start, { end, row })
  }

  const pieces: Piece[] = []
  let start = 0
  for (const character of findings.text) {
    if (start >= (pieces.at(-1)?.end ?? 0)) {
      const { end, row } = marked.get(start) ?? { end: start + character.length, row: null }
      pieces.push({ start, end, text: findings.text.slice(start, end), row })
    }
    start += character.length
  }
  return pieces
}

/** The width of a text in font sizes: 2 for 東京. */
export function emsOf(text: string): number {
  return [...text].reduce((sum, character) => sum + (NARROW.test(character) ? NARROW_EMS : 1), 0)
}

/**
 * Wraps the text between words. Knowing the lines lets a list draw only those in view, and
 * scroll to a word's own line.
 */
export function wrapPieces(
  pieces: Piece[],
  lineWidth: number,
  widthOf: (piece: Piece) => number,
): WrappedLine[] {
  const fits = (line: Piece[]) => line.reduce((sum, piece) => sum + widthOf(piece), 0) <= lineWidth
  const lines: Piece[][] = [[]]
  for (const piece of pieces) {
    const line = lines[lines.length - 1]
    if (piece.text === "\n") lines.push([])
    else if (fits([...line, piece])) line.push(piece)
    else {
      const takesWordAlong = CLOSING_MARK.test(piece.text) && fits([...line.slice(-1), piece])
      lines.push(takesWordAlong ? [...line.splice(-1), piece] : [piece])
    }
  }
  return lines
    .filter((line) => line.length > 0)
    .map((line) => ({ start: line[0].start, end: line[line.length - 1].end, pieces: line }))
}
