import { HIGH, LOW } from "./input-shape"

export type CropShape = {
  height: number
  /** The share of the strip's height that the glyphs fill. */
  fill: number
  /** Paper kept before and after the line, in thicknesses. */
  margin: number
  /** The strip's columns for a square glyph. Narrowed glyphs read as well and cost less. */
  pitch: number
}

export const CROPS = {
  row: { height: LOW, fill: 0.85, margin: 0.25, pitch: 20 },
  column: { height: LOW, fill: 0.85, margin: 0.25, pitch: 21 },
  short: { height: HIGH, fill: 0.8, margin: 0.3, pitch: 33 },
  shortSecond: { height: HIGH, fill: 0.7, margin: 0.5, pitch: 38 },
  second: { height: HIGH, fill: 0.8, margin: 0.25, pitch: 32 },
  tateChuYoko: { height: HIGH, fill: 0.85, margin: 0.1, pitch: 49 },
} satisfies Record<string, CropShape>

export const SECOND_PASS = {
  /** It is for a line with a character less sure than this. Scratches pass for short lines. */
  below: { long: 0.85, short: 0.99 },
  /** Or for one that may have left a character out. */
  mostLeftOut: 0.1,
  /** Or for repeated digits, which are miscounted with full confidence: 500000. */
  crowded: /(\d)\1/,
  /** How much wider than usual it may make narrow glyphs. */
  mostStretch: 1.5,
  /** In squares. */
  shortLine: 2.6,
  /** Two passes mean the same character when its boxes share this much. */
  leastShared: 0.4,
  /** Its say against the first pass's, which has the rest. */
  weight: 0.6,
}

export const BEAM_SEARCH = {
  beams: 6,
  /** A hypothesis this far behind the best, in nats, is given up. */
  margin: 7,
  /** Context chooses only among characters that the picture gives at least this probability. */
  leastProbability: 0.002,
  /** Nor may it drop a rare kanji to make a common phrase: と呟いた is not といた. */
  leastBlank: 0.04,
  /** How much context counts beside the picture. */
  contextWeight: 0.6,
  /** No character costs more than this in nats, so that a rare name is not read as a common word. */
  highestCost: 13,
  /** Nor does the end of a line, since running text breaks anywhere. */
  highestEndCost: 4,
  /** What an ordinary character costs. It is paid back, or leaving characters out would be a gain. */
  usualCost: 6,
}

/** The share of its probability that a character lends to its look-alikes. */
export const CONFUSABLE_SHARE = { twins: 0.15, sizes: 0.03 }

/** The share of its probability that a katakana keeps against its twin, with no other beside it. */
export const LONE_KATAKANA = 0.15

/** Context is not asked about a rival with less probability than this, which saves most of its time. */
export const LEAST_RIVAL = 0.0002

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
