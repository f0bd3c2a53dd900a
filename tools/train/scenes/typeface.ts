import { readFileSync } from "node:fs"
import { Path2D } from "@napi-rs/canvas"
import { create, type Font } from "fontkit"
import type { Rect } from "@/lib/geometry/rect"
import { isKanji } from "@/lib/japanese/characters"
import type { FontFile } from "./fonts"

/** In ems from the middle of the glyph's cell, with y running down. */
export type GlyphOutline = { path: Path2D; ink: Rect; advance: number }

/** How far the baseline lies below the middle of the em square in Japanese fonts. */
const BASELINE = 0.38

/** A font's glyphs as outlines, which can be bent and whose ink is known without drawing. */
export class Typeface {
  private font?: Font
  private readonly outlines = new Map<string, GlyphOutline | undefined>()

  constructor(
    readonly source: FontFile,
    /** Draws what this font lacks, as a printer would. */
    private readonly fallback?: Typeface,
  ) {}

  /** In a column, 、ー「 and small kana take their vertical forms. */
  outlineOf(character: string, vertical: boolean): GlyphOutline | undefined {
    return this.ownOutline(character, vertical) ?? this.fallback?.outlineOf(character, vertical)
  }

  has(text: string): boolean {
    return [...text.replace(/\s/g, "")].every((each) => this.ownOutline(each, false))
  }

  private ownOutline(character: string, vertical: boolean): GlyphOutline | undefined {
    const turned = vertical && !isKanji(character)
    const key = turned ? `${character}|` : character
    if (!this.outlines.has(key)) this.outlines.set(key, this.trace(character, turned))
    return this.outlines.get(key)
  }

  private trace(character: string, turned: boolean): GlyphOutline | undefined {
    this.font ??= create(readFileSync(this.source.file)) as Font
    const codePoint = character.codePointAt(0) ?? 0
    if (!this.font.hasGlyphForCodePoint(codePoint)) return undefined
    const glyph = turned
      ? this.font.layout(character, ["vert"]).glyphs[0]
      : this.font.glyphForCodePoint(codePoint)
    // Some fonts list a rare kanji and draw nothing for it.
    if (glyph.path.commands.length === 0) return undefined

    const unit = 1 / this.font.unitsPerEm
    const advance = glyph.advanceWidth * unit
    const path = glyph.path.transform(unit, 0, 0, -unit, -advance / 2, BASELINE)
    const { minX, minY, maxX, maxY } = path.cbox
    const ink = { x: minX, y: minY, w: maxX - minX, h: maxY - minY }
    return { path: new Path2D(path.toSVG()), ink, advance }
  }
}

/** The first of the fonts stands in for glyphs that the others lack. */
export function openTypefaces([first, ...rest]: FontFile[]): Typeface[] {
  const fallback = new Typeface(first)
  return [fallback, ...rest.map((file) => new Typeface(file, fallback))]
}
