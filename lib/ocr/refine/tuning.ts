// Lengths are in thicknesses of the line at hand, which is about one character.

export const PATCH = {
  /** Samples for each thickness. */
  samples: 20,
  /** How far ink is looked for past the line's ends, and from its middle. */
  reach: { along: 1.6, across: 1 },
  /** The paper's own contrast is taken to be at most this share of the ink's. */
  mostNoise: 0.35,
}

export const BAND = {
  /** So far from the middle, the rows belong to the line whatever they hold: 二 has a gap there. */
  sureHalf: 0.25,
  /** A row with less than this share of the line's ink is paper. */
  clear: 0.2,
  surpriseCost: 1.5,
  gapCost: 0.1,
}

export const ENDS = {
  /** The share of the last glyphs' contrast that a mark needs. */
  faintest: 0.28,
  /** A 、 or 。 fills only a corner of its square, so more paper lies beside it. */
  widestGap: { betweenGlyphs: 0.6, besideMark: 0.95 },
  longestMark: 0.4,
  /** Ink that the box's edge has cut shorter than this is a neighbour's. */
  sliver: 0.42,
  /** A frame is looked for from this far inside the detected end, and may be this much fainter. */
  frameZone: 0.3,
  faintestFrame: 0.75,
}

export const FOLLOW = {
  /** Ink is followed on when it has been found this far past the detected end. */
  from: 0.4,
  /** Against the print before it, and in grey levels. */
  faintest: 0.45,
  leastContrast: 12,
  /** Paper is looked for in this many rows of the patch on each side. */
  sideRows: 4,
  /** The share of the thickness that a glyph covers, and a leader's dots do not. */
  leastGlyph: 0.5,
}

export const DIRECTION = {
  /** From this elongation up, a line's own tilt is trusted. */
  sureTilt: 4,
  reach: 3,
  fellowLikeness: 0.7,
  /** The widest gap between characters that a chosen direction strings together. */
  gridGap: 1.5,
}

export const JOIN = { gap: 0.7, spacedGap: 1.8, offset: 0.35, likeness: 0.6 }
