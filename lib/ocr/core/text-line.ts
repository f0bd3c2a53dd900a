import type { Point, Rect } from "@/lib/geometry/rect"
import { type Line, placeIn } from "./line"

export type ReadCharacter = {
  /** One code point. */
  text: string
  /** In pixels of the crop. */
  box: Rect
  /** What the picture alone allows here. */
  posteriors: Map<string, number>
  /** 0–1: about how often a character that is this sure is right. */
  confidence: number
  /** Likeliest first, given the text on both sides. */
  runnersUp: string[]
}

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
export function glyphPlacesOf(line: TextLine, glyphs = glyphsOf(line)): number[] {
  return glyphs.map((glyph) => placeIn(line, centreOf(glyph)).along)
}

export function centreOf({ box }: ReadCharacter): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 }
}
