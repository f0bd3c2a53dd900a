// Lengths are in thicknesses of the line at hand, which is about one character.

export const SLIVER = {
  leastPixels: 6,
  /** A line goes unread if it is this thin against the main print, with this much ink at the edge. */
  thickest: 0.45,
  inkAtEdge: 0.9,
  /** The edge is sampled this far from the line's middle. */
  edgeTrack: 0.75,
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
