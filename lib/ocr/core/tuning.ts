// Lengths are in thicknesses of the line at hand, which is about one character.

/** A longer line has a direction of its own. */
export const ELONGATED = 1.5

/** A line that strays less is straight. */
export const LEAST_CURVE = 0.12

export const FURIGANA = {
  /** Against its base's thickness: its own, and the paper between them. */
  usual: { size: 0.7, gap: 0.4 },
  utmost: { size: 0.95, gap: 0.8 },
  /** A base may have taken its furigana in, so its top can be the higher. */
  leastRise: -0.15,
  /** From the middle of a kana to that of a kanji that it stands over. */
  overKanji: 0.75,
  reach: 3,
  sureKanji: 0.9,
}

/** A track is sampled this often a glyph, for this many glyphs. */
export const VARIATION = { samples: 7, mostGlyphs: 16, ownTracks: [-0.15, 0.15] }
