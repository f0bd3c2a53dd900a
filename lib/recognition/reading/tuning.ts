export type CutShape = {
  /** The share of the strip's height that the glyphs fill. */
  fill: number
  /** Paper kept before and after the line, in thicknesses. */
  margin: number
  /** Glyphs are narrowed to this share of their width, which reads as well and costs less. */
  squeeze: number
}

export const CUTS = {
  row: { fill: 0.8, margin: 0.25, squeeze: 0.48 },
  column: { fill: 0.8, margin: 0.25, squeeze: 0.55 },
  uprightPair: { fill: 0.85, margin: 0.1, squeeze: 1.2 },
} satisfies Record<string, CutShape>

/** A line with a character less sure than this is read again, this much less narrowed. */
export const SECOND_READING = { below: 0.75, widening: 1.7 }

export const SEARCH = {
  beams: 6,
  /** A reading this far behind the best, in nats, is given up. */
  margin: 7,
  /** Context chooses only among characters that the picture gives at least this chance. */
  leastChance: 0.002,
  /** How much context counts beside the picture. */
  contextWeight: 0.4,
  /** No character costs more than this in nats, so that a rare name is not read as a common word. */
  highestCost: 13,
  /** What an ordinary character costs. It is paid back, or leaving characters out would be a gain. */
  usualCost: 6,
}

/** The share of its chance that a character lends to its look-alikes. */
export const LENT = { twins: 0.3, sizes: 0.03 }

export const MOST_RUNNERS_UP = 5

/** Lengths are in thicknesses of the line. */
export const BOXES = {
  latinWidth: 0.6,
  /** Characters further apart than this share of their widths get a gap between their boxes. */
  widestPitch: 1.5,
  /** How far a side may move to a gap in the ink, and how strongly it is pulled back. */
  reach: 0.35,
  pull: 4,
}

/** A space is kept where characters stand this many times their usual distance apart. */
export const WORD_GAP = 1.35
