// Lengths are in thicknesses of the line at hand, which is about one character.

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

export const XY_CUT = { slant: 0.08, mostInset: 0.25, headline: 1.4 }
