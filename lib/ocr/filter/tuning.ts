// Lengths are in thicknesses of the line at hand, which is about one character.

export const SLIVER = {
  leastPixels: 6,
  /** A line goes unread if it is this thin against the main print, with this much ink at the edge. */
  thickest: 0.45,
  inkAtEdge: 0.9,
  /** The edge is sampled this far from the line's middle. */
  edgeTrack: 0.75,
}
