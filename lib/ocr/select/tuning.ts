/** In thicknesses of the line. */
export const RIVALRY = {
  /** A line claims the glyphs whose middles lie this near its own middle. */
  core: 0.4,
  /** On the side of the furigana, and for print whose glyphs are shorter than this share. */
  coreBesideFurigana: 0.2,
  furiganaPitch: 0.6,
  /** Two lines' glyphs this close stand for the same print. */
  samePlace: 0.45,
  /** A glyph accounts for the print within this distance of its middle. */
  glyphReach: 0.65,
  /** How far around a line its ink may spill. */
  spill: 0.35,
  /** A rival this many times as thick sees print of another size. */
  otherSize: 1.5,
}

/** Glyphs this sure show that the box holds Japanese, and how large it is. */
export const ANCHOR_CONFIDENCE = 0.9

/** Gains and costs are in characters. The rest are probabilities. */
export const CHOICE = {
  /** A misread character leads the lookup astray, which a missing one does not. */
  misreadCost: 0.1,
  inexactCost: 0.25,
  /** So that a whole line wins over its pieces. */
  lineCost: 0.1,
  /** A glyph that is likelier than this to be invented is dropped. */
  stray: 0.7,
  /** The box needs one Japanese glyph that is less likely than this to be invented. */
  japanese: 0.1,
  /** Of having no error, for a line of one glyph. */
  sure: 0.92,
}
