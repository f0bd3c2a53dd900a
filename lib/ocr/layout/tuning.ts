// Lengths are in thicknesses of the line at hand, which is about one character.

export const GUTTER = {
  /** A gutter needs this many lines of running text beside it, each this long, within reach. */
  leastLines: 2,
  leastLength: 6,
  reach: 4,
  likeness: 0.72,
  /** From the middle of a character on one side to that of one on the other. */
  clearance: 1.6,
  /** Perspective slants a gutter against the lines. */
  slants: [0, -0.06, 0.06, -0.12, 0.12],
  /** Against the line's usual step from one character to the next. */
  leastStep: 1.6,
}

export const ROW = {
  /** A piece may go on from one this far behind it, and this far aside, with more for each step. */
  reach: 30,
  offset: 1.2,
  drift: 0.06,
  /** A piece hides those behind it that are this nearly in line with it. */
  lane: 0.5,
  flush: 0.6,
  /** From the end of one piece to the start of the next. */
  touching: 1,
  loneReach: 5,
  longestPrice: 16,
}

export const GROUP = {
  gap: 1.5,
  /** A false break splits a word, while a false join rarely makes one, so less than even odds do. */
  runsOn: 0.1,
}

/** In thicknesses of the furigana's base. */
export const SPANS = {
  /** From the middle of a kana to that of the nearest kanji, and from one kana to the next. */
  overhang: 1.25,
  widestStep: 1.4,
  /** How much further off kanji may lie if the kana spell them. */
  speltBonus: 1.2,
  /** For every kana of furigana that does not spell its kanji. */
  leastConfidence: 0.9,
}

export const XY_CUT = { slant: 0.08, mostInset: 0.25, headline: 1.4, overlap: 0.25 }

export const PARTS = {
  /** A crop up to this many times as long as it is wide is scaled down whole, as a photo is. */
  longestPhoto: 2,
  /** In pixels. */
  longestCrop: 100_000,
  /** In a part's lengths: how far it reaches past a seam, and the earliest place for the next. */
  margin: 0.05,
  leastOwn: 0.8,
}

/** Where furigana is looked for. A track runs along the base, so far across from its middle. */
export const BESIDE = {
  /** Beside smaller print, furigana cannot be read. */
  leastPixels: 12,
  /** Against the step from one of its glyphs to the next. */
  swollen: 1.25,
  /** One of these tracks needs this share of the word's own ink. */
  probes: [-0.68, -0.8],
  leastInk: 0.25,
  tracks: { first: -0.42, step: 0.06, count: 16 },
  peakTracks: { from: 3, to: 10 },
  /** Against the inkiest track: the clearest one, and the last of the band. */
  mostPaper: 0.6,
  edgeInk: 0.3,
  /** In tracks. */
  beyondEdge: 0.7,
  thinnest: 0.18,
  overhang: 0.3,
  /** The band is read only if the classifier finds Japanese this likely somewhere in it. */
  leastJapanese: 0.5,
}
