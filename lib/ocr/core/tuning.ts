// The numbers of detection and layout; those of reading one line are in reading/tuning.ts.
// A "point" is a pixel of the detector's map, and a "scale" is points for each pixel of the crop.
// Other lengths are in thicknesses of the line at hand, which is about one character.

export const MAP = {
  /** Points of paper around the area. */
  margin: 1,
  /** A scale may be lowered to this share of itself, if that saves a step of the map's size. */
  give: 0.9,
  /** Larger maps are made in tiles, which keeps memory bounded. */
  tileSide: 640,
  tileOverlap: 64,
  /** Chances run 0–255. A core is what reaches the threshold, and must reach the mean overall. */
  threshold: 100,
  leastMean: 150,
  leastArea: 6,
}

export const SEARCH = {
  /** The first look's size: a share of the crop's pixels, which tapers off for whole pages. */
  firstPoints: { least: 6_000, share: 0.1, page: 40_000, pageShare: 0.035 },
  distantPoints: 1500,
  closerLooks: 2,
  largestScale: 1.5,
  /** A closer look that enlarges less than this is not worth its time. */
  leastZoom: 1.3,
  /** At this scale 14-pixel print is seen, so nothing can hide. */
  finestScale: 0.5,
  /** Print under this many points is seen badly, and is looked at again at the best size. */
  clearSize: 10,
  bestSize: 17,
  /** What a closer look takes in around a line, and in points around a patch of detail. */
  lineMargin: 1.5,
  lineReach: 3,
  context: 12,
  /** Detail counts from this contrast, this many times the map's usual, over this many cells. */
  leastDetail: 6,
  detailOverUsual: 2.5,
  leastDetailCells: 3,
  /** In cells: a thicker line does not account for the detail under it. */
  thickestExplaining: 25,
  /** A line seen again is of like size, and overhangs the known one by no more than this. */
  repeatLikeness: 0.15,
  repeatSlack: 1.5,
}

/** A second detection for a line that is thicker than the rest and reads badly. */
export const RETRY = {
  thickerBy: 1.3,
  confidence: 0.85,
  crowding: 1.4,
  margin: 0.4,
  /** In points: room for three lines at the best size. */
  thickness: 60,
  zoom: 1.6,
  largestScale: 2,
  /** With no more than this in the box, a bad reading also gets a look from afar. */
  fewGlyphs: 4,
}

/** The detector marks only a line's core. */
export const CORE = {
  /** The core's share of the thickness, less `blur` points, as measured on typeset lines. */
  share: { long: 0.38, square: 0.68 },
  blur: 1.5,
  /** A rounder core has no tilt of its own. */
  leastElongation: 2,
  /** Its middle is found in slices this many cores long, and smoothed over this many slices. */
  sliceLength: 2,
  smoothing: 4,
  leastSlicesToCurve: 8,
  leastCurve: 0.12,
}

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
  elongated: 1.5,
  /** From this elongation up, a line's own tilt is trusted. */
  sureTilt: 4,
  reach: 3,
  fellowLikeness: 0.7,
  /** The widest gap between characters that a chosen direction strings together. */
  gridGap: 1.5,
  /** From line to line, and from character to character against that. */
  acrossTheGrain: { leastPitch: 0.8, mostPitch: 1.45, leastStep: 1.1 },
}

export const JOIN = { gap: 0.7, spacedGap: 1.8, offset: 0.35, likeness: 0.6 }

export const SLIVER = {
  /** The share of a line's thickness that must lie inside the box. */
  visible: 0.66,
  leastPixels: 6,
  /** A lone near-square piece under this share of the main print. */
  speck: 0.55,
}

export const FURIGANA = {
  /** Its greatest thickness against its base: read as hiragana, read as anything else, or unread. */
  size: { hiragana: 0.74, other: 0.68, unread: 0.62 },
  /** Against the base's thickness: the paper between them, and how far it rises and overhangs. */
  gap: 0.4,
  leastRise: 0.1,
  overhang: 0.3,
  reach: 2,
  /** A base of which less than this would be inside the box has been dropped as a sliver. */
  baseDepth: 0.7,
  /** Small print with this share of sure kanji, or with two, is text. */
  sureKanji: 0.9,
  kanjiShare: 0.2,
  longestWord: 4,
  /** The greatest elongation of one character together with its furigana. */
  glyphWithFurigana: 2.5,
  /** After this many, the rest of a picture's furigana is dropped unread. */
  enoughSeen: 3,
}

/** The mean confidence that a line needs, and what the whole box needs to count as Japanese. */
export const TRUST = {
  line: 0.6,
  short: 0.65,
  shortLength: 2,
  longestGlyph: 3.5,
  /** For at least one line of the box, for a line with no Japanese, and for tiny print. */
  sure: 0.78,
  tinyPrint: 0.25,
  leastJapanese: 0.75,
  plainStrokePower: 8,
  /** The share of a line that a better one may cover. */
  mostCovered: 0.25,
}

export const GUTTER = {
  /** A gutter needs this many lines of running text beside it, each this long, within reach. */
  leastLines: 2,
  leastLength: 6,
  reach: 4,
  /** From the middle of a character on one side to that of one on the other. */
  clearance: 1.6,
  /** Perspective slants a gutter against the lines. */
  slants: [0, -0.06, 0.06, -0.12, 0.12],
  /** Against the line's usual step from one character to the next. */
  leastStep: 1.6,
}

export const ROW = {
  widestSpace: 2.5,
  likeness: 0.5,
  longestPrice: 16,
  priceReach: 30,
  priceOffset: 0.8,
  leastDishSize: 0.6,
  gapCost: 0.1,
}

export const GROUP = { likeness: 0.72, gap: 1.5 }

export const ORDER = { slant: 0.08, mostInset: 0.25, headline: 1.4 }
