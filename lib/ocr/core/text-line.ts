import type { Point } from "@/lib/geometry/rect"
import type { ReadCharacter } from "@/lib/ocr/recognise/decode-line"
import { type Line, placeIn } from "./line"

/** A line that has been read. */
export type TextLine = Line & { characters: ReadCharacter[] }

export function textOf({ characters }: TextLine): string {
  return characters.map(({ text }) => text).join("")
}

/** The text with one UTF-16 unit for each character, so that its indices are theirs. */
export function unitsOf(characters: ReadCharacter[]): string {
  return characters.map(({ text }) => text[0]).join("")
}

/** Its characters without the spaces. */
export function glyphsOf({ characters }: TextLine): ReadCharacter[] {
  return characters.filter(({ text }) => text.trim())
}

/** How far along the line the middle of each glyph lies. */
export function placesOf(line: TextLine, glyphs = glyphsOf(line)): number[] {
  return glyphs.map((glyph) => placeIn(line, centreOf(glyph)).along)
}

export function centreOf({ box }: ReadCharacter): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 }
}
