import type { Random } from "@/tools/train/random"
import {
  type Artwork,
  type Glyph,
  type Ink,
  offsetOf,
  type PrintedLine,
  type Role,
} from "./artwork"
import type { Typeface } from "./typeface"

/** A stretch of a line, with its furigana, and its size against the line's. */
export type Run = { text: string; furigana?: string; scale?: number }

/** Lengths are in ems of the line, but for `size`. */
export type Lettering = {
  typeface: Typeface
  ink: Ink
  vertical: boolean
  size: number
  role?: Role
  /** Added after each glyph. */
  tracking?: number
  /** Sets glyphs by their ink, as signs and packets do, and not in cells. */
  tight?: boolean
  /** Under 1 for narrow glyphs, and over it for wide ones. */
  aspect?: number
  /** How far glyphs stray in size, place and angle, as written ones do. */
  wobble?: number
  furigana?: { size: number; gap: number }
}

const SPACES: Record<string, number> = { " ": 0.33, "　": 1 }
const BOOK_FURIGANA = { size: 0.5, gap: 0.02 }
const TIGHT_GAP = 0.09
/** In a column, 12 and !? share a cell (tate-chū-yoko), and longer Latin lies on its side. */
const COLUMN_CELLS = /(?<![!-~])(?:\d\d|[!?]{2})(?![!-~])|[!-~]{2,}|./gu

/** Sets one line from the origin, with its furigana as further lines. */
export function typeset(text: string | Run[], lettering: Lettering, random: Random): Artwork {
  const { vertical, size, ink, role = "main", furigana = BOOK_FURIGANA } = lettering
  const line: PrintedLine = { role, vertical, size, ink, glyphs: [], joint: "\n" }
  const lines = [line]
  let pen = 0
  let afterSpace = false
  for (const run of typeof text === "string" ? [{ text }] : text) {
    const [start, first] = [pen, line.glyphs.length]
    const runSize = size * (run.scale ?? 1)
    for (const cell of vertical ? (run.text.match(COLUMN_CELLS) ?? []) : run.text) {
      if (cell in SPACES) {
        pen += SPACES[cell] * runSize
        afterSpace = true
        continue
      }
      // Smaller glyphs stand on a row's baseline, and in the middle of a column.
      const across = vertical ? 0 : (size - runSize) * 0.42
      const set = setCell(cell, { ...lettering, size: runSize }, { pen, across }, random)
      set.glyphs[0].afterSpace = afterSpace
      line.glyphs.push(...set.glyphs)
      afterSpace = false
      pen = set.pen
    }
    if (!run.furigana) continue
    const length = pen - start - (lettering.tracking ?? 0) * size
    const beside = { start, length, across: -size * (0.5 + furigana.gap + furigana.size / 2) }
    const small = { ...lettering, size: size * furigana.size }
    const glyphs = setFurigana(run.furigana, small, beside)
    lines.push({
      ...line,
      role: "furigana",
      size: small.size,
      glyphs,
      base: line.glyphs.slice(first),
    })
  }
  return { lines, shapes: [] }
}

/** A scene with such a character is given up for another. */
export class MissingGlyph extends Error {}

function outlineIn({ typeface }: Lettering, character: string, vertical: boolean) {
  const outline = typeface.outlineOf(character, vertical)
  if (!outline) throw new MissingGlyph(`No font has ${character}.`)
  return outline
}

function setCell(
  cell: string,
  lettering: Lettering,
  { pen, across }: { pen: number; across: number },
  random: Random,
): { glyphs: Glyph[]; pen: number } {
  const { vertical, size, tracking = 0, tight, aspect = 1, wobble = 0 } = lettering
  const characters = [...cell]
  if (/^(\d\d|[!?]{2})$/.test(cell)) {
    const glyphs = characters.map((text, index) => {
      const outline = outlineIn(lettering, text, false)
      const width = size * Math.min(1, 0.5 / outline.advance)
      const aside = (0.5 - index) * outline.advance * width
      return {
        text,
        outline,
        width,
        height: size,
        angle: 0,
        ...offsetOf(pen + size / 2, aside, true),
      }
    })
    return { glyphs, pen: pen + size * (1 + tracking) }
  }

  const onItsSide = characters.length > 1
  const upright = vertical && !onItsSide
  const glyphs = characters.map((text) => {
    const outline = outlineIn(lettering, text, upright)
    const { ink } = outline
    const scale = size * (1 + random.spread(wobble))
    const [width, height] = upright ? [scale, scale / aspect] : [scale * aspect, scale]
    const unit = upright ? height : width
    const [inkStart, inkLength] = upright ? [ink.y, ink.h] : [ink.x, ink.w]
    // A column's 一 keeps room around it even in tight print.
    const tightRoom = Math.max(inkLength + TIGHT_GAP, upright ? 0.55 : 0)
    const room = tight ? tightRoom : upright ? 1 : outline.advance
    const along = pen + (room / 2 - (tight ? inkStart + inkLength / 2 : 0)) * unit
    pen += room * unit + tracking * size * (room < 0.7 ? 0.4 : 1)
    const place = offsetOf(along, across + random.spread(wobble) * size * 0.6, vertical)
    const angle = (onItsSide ? Math.PI / 2 : 0) + random.spread(wobble * 0.7)
    return { text, outline, width, height, angle, ...place }
  })
  return { glyphs, pen }
}

/** Spreads the kana over their base, or lets them overhang it evenly. */
function setFurigana(
  kana: string,
  lettering: Lettering,
  { start, length, across }: { start: number; length: number; across: number },
): Glyph[] {
  const { size, vertical } = lettering
  const pitch = Math.max(size, length / kana.length)
  return [...kana].map((text, index) => ({
    text,
    outline: outlineIn(lettering, text, vertical),
    width: size,
    height: size,
    angle: 0,
    ...offsetOf(start + length / 2 + (index + 0.5 - kana.length / 2) * pitch, across, vertical),
  }))
}
