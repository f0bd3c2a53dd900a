// Lengths are in thicknesses of the line at hand, which is about one character.

/** A line up to this long is not read if it is less likely than this to be print. */
export const SCREEN = { longest: 5, leastTextness: 0.15 }

export const RIVALS = {
  /** With a greater share of the ink on no line, the detector has missed something. */
  unexplainedInk: 0.08,
  /** In a box of no more lines, all the ink may be one line or one character. */
  fewLines: 2,
  /** A box with more glyphs is a page, where a second detection of the whole costs too much. */
  fewGlyphs: 60,
  /** There, a line is detected again if it is in doubt and this much thicker than most. */
  thickerBy: 1.3,
  /** The detector's scales against its first. */
  zoom: { far: 0.45, near: 1.7 },
  /** Lines of up to so many glyphs may run the wrong way. */
  mostGlyphsAcross: 5,
  recrops: [
    { thickness: 0.8, longer: 0.1, glyphAspect: 1 },
    { thickness: 1, longer: 0.2, glyphAspect: 0.6 },
    { thickness: 1.2, longer: 0.7, glyphAspect: 0.8 },
  ],
}

export const REPEAT = {
  /** A proposal is not read if it is this like one that has been. */
  likeness: 0.9,
  offset: 0.08,
  overhang: 0.25,
  /** Nor if it comes this near the middle of a sure line, unless it goes on this many glyphs more. */
  sureCore: 0.2,
  sureOverhang: 0.6,
}

export const TURN = {
  /** How many times likelier than each other the likely turn is, before the print is seen. */
  likelyOdds: 20,
  /** Against a Japanese line's. Beside columns, Latin is printed on its side. */
  latinVote: 0.3,
  /** No line rules a turn out by itself. */
  leastProbability: 0.002,
  /** A turn is tried if it has this share of the best one's odds. */
  worthTrying: 0.02,
  /** A reading's gain is multiplied by this power of its turn's odds. */
  oddsPower: 0.1,
  /** A sure reading of no more than these does not rule the likely turn out. */
  fewGlyphs: 2,
}
