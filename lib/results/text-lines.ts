import { sumBy } from "es-toolkit/math"
import { isKanji } from "@/lib/japanese/characters"
import type { Furigana } from "@/lib/japanese/furigana"
import type { Span, WordRow } from "@/lib/lookup/core/types"
import type { Findings } from "./findings"
import { furiganaOf } from "./ruby"

/** Some characters in a row, or one that is tapped by itself: a kanji, or a possible misreading. */
export type Cell = { start: number; text: string; alone?: "kanji" | "doubtful" }

/** Cells with the kana that stand over them, if any. */
export type RubyGroup = { start: number; cells: Cell[]; kana?: string }

/** A word, or one character that is in none. A line never breaks inside it. */
export type Piece = Span & { text: string; word: WordRow | null; groups: RubyGroup[] }

export type WrappedLine = Span & { pieces: Piece[] }

/** As in print, no line ends with an opening mark or starts with a closing one. */
const OPENING_MARK = /^[（(「『【〈《]$/
const CLOSING_MARK = /^[、。，．,.・：；！？!?）)」』】〉》…]$/
const NARROW = /[\u0020-\u024f\uff61-\uff9f]/
const NARROW_EMS = 0.65

type Extent = Span & { word: WordRow | null; furigana: Furigana[] }

/** By where each starts. A counter takes its number along if they are read as one. */
function wordExtents({ text, words }: Findings): Map<number, Extent> {
  return new Map(
    words.map((word) => {
      const furigana = furiganaOf(word, text)
      const start = Math.min(word.start, furigana[0]?.start ?? word.start)
      return [start, { start, end: word.end, word, furigana }]
    }),
  )
}

/** `doubtful` has the offsets of the characters that may have been misread. */
export function piecesOf(findings: Findings, doubtful?: ReadonlySet<number>): Piece[] {
  function aloneAs(text: string, start: number, word: WordRow | null): Cell["alone"] {
    if (doubtful?.has(start)) return "doubtful"
    return isKanji(text) && (findings.mode === "kanji" || !word) ? "kanji" : undefined
  }

  function pieceOf({ furigana, ...extent }: Extent): Piece {
    const text = findings.text.slice(extent.start, extent.end)
    const groups: RubyGroup[] = []
    let start = extent.start
    for (const character of text) {
      const kana = furigana.find((ruby) => ruby.start === start)?.kana
      if (kana || start === extent.start || furigana.some(({ end }) => end === start)) {
        groups.push({ start, cells: [], kana })
      }
      const { cells } = groups[groups.length - 1]
      const last = cells.at(-1)
      const alone = aloneAs(character, start, extent.word)
      if (last && !last.alone && !alone) last.text += character
      else cells.push({ start, text: character, alone })
      start += character.length
    }
    return { ...extent, text, groups }
  }

  const extents = wordExtents(findings)
  const pieces: Piece[] = []
  let start = 0
  for (const { length } of findings.text) {
    if (start >= (pieces.at(-1)?.end ?? 0)) {
      const loose = { start, end: start + length, word: null, furigana: [] }
      pieces.push(pieceOf(extents.get(start) ?? loose))
    }
    start += length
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
  const widths = new Map(pieces.map((piece) => [piece, widthOf(piece)]))
  const fits = (line: Piece[]) => sumBy(line, (piece) => widths.get(piece) ?? 0) <= lineWidth
  const lines: Piece[][] = [[]]
  for (const piece of pieces) {
    const line = lines[lines.length - 1]
    if (piece.text === "\n") lines.push([])
    else if (fits([...line, piece])) line.push(piece)
    else {
      const isBound = CLOSING_MARK.test(piece.text) || OPENING_MARK.test(line.at(-1)?.text ?? "")
      const takesLastAlong = isBound && fits([...line.slice(-1), piece])
      lines.push(takesLastAlong ? [...line.splice(-1), piece] : [piece])
    }
  }
  return lines
    .filter((line) => line.length > 0)
    .map((line) => ({ start: line[0].start, end: line[line.length - 1].end, pieces: line }))
}
