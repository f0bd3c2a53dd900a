/** How often the language model counts each kind of text. A common word counts as a word too. */
export const TEXT_WEIGHTS = {
  sentence: 1,
  everyday: 4,
  word: 2,
  commonWord: 4,
  inHiragana: 1,
  name: 2,
}
export const LEAST_NAME_COMMONNESS = 2

/** An n-gram is kept if it saves this many nats. Set so that the model stays under 6 MB. */
export const LEAST_GAIN = 0.7

/**
 * The two stages of fine-tuning. Rates are shares of each tensor's root mean square. Each update
 * takes the layers `pullBack` of the way back to where they began, and in the end they keep only
 * `keptChange`: the rest fits generated lines better, and photographs worse.
 */
export const STAGES = {
  layers: {
    lines: 42_000,
    seed: 1,
    epochs: 1,
    batchesPerUpdate: 5,
    rate: 0.0025,
    classifierRate: 0.008,
    pullBack: 0.0012,
    keptChange: 0.8,
  },
  head: {
    lines: 52_000,
    seed: 3,
    epochs: 3,
    batchesPerUpdate: 12,
    rate: 0.0012,
    classifierRate: 0.012,
    pullBack: 0.0012,
    keptChange: 1,
  },
}

export const OPTIMISER = { epsilon: 0.001, largestGradient: 1000 }

/**
 * How often a kanji is drawn. A class's strength is the norm of its published weights: 0.33 if the
 * published model never saw it (鰤), about 0.6 for Japanese forms (蛍), and 0.8 for most.
 */
export const PRACTICE = {
  unknownBelow: 0.45,
  /** From here up, a kanji's weights in the classifier are left as they are. */
  knownFrom: 0.68,
  strong: 0.76,
  perStrength: 35,
  most: 12,
  /** Of the dictionary's, spelt with it. */
  leastWords: 3,
  mostWords: 25,
}

export const EXAMPLES = {
  linesASheet: 5,
  shareOfColumns: 0.42,
  shareOfSigns: 0.62,
  shareOfLone: 0.12,
  shareOfSecondPasses: 0.25,
  shortPitch: 25,
  /** A line that is found too thick has its glyphs narrowed as much. */
  pitchRange: [0.75, 1.25] as const,
}

export const DRILLS = {
  /** Of the sheets. */
  shares: { ordinary: 13, kanji: 9, lone: 13, columnMarks: 2, pairs: 1 },
  shareOfSigns: 0.25,
  shareOfLoneColumns: 0.15,
}
