// Lengths are in thicknesses of the line at hand, which is about one character.

export const SLIVER = {
  leastPixels: 6,
  /** A line goes unread if it is this thin against the main print, with this much ink at the edge. */
  thickest: 0.45,
  inkAtEdge: 0.9,
  /** The edge is sampled this far from the line's middle. */
  edgeTrack: 0.75,
}

/** Its share of Latin letters, its ink at the box's edge, and its least sure glyph. */
export const CUT_LATIN = { latin: 0.6, inkAtEdge: 0.5, confidence: 0.8 }
