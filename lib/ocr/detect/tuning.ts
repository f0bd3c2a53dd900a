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

export const LOOKS = {
  /** The first look's size: a share of the crop's pixels, which tapers off for whole pages. */
  firstPoints: { least: 6_000, share: 0.1, page: 40_000, pageShare: 0.035 },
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

/** A second detection around one line. */
export const RETRY = {
  margin: 0.4,
  /** In points: room for three lines at the best size. */
  thickness: 60,
  largestScale: 2,
}

/** A page that is full of small print. */
export const DENSE = {
  /** More than a live frame has, so that gravel costs Live nothing. */
  leastPixels: 1_500_000,
  /** Samples are squares of so many pixels, at these shares of the page's diagonal. */
  side: 190,
  places: [0.5, 0.25, 0.75],
  leastLines: 3,
  /** In points: the size at which its print is then looked for. */
  size: 13,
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
}
