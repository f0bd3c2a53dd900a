/** Ten times a dense page. Longer text is refused. */
export const LONGEST_TEXT = 20_000

/** A page is looked up about this many characters at a time. */
export const BATCH_LENGTH = 120

/** Of the entries that match the same characters, this many go on to be scored in context. */
export const RIVALS_KEPT = { inKana: 6, inKanji: 12, names: 4 }

/**
 * A candidate is weighed if, by the priors, a path through it is within this of the best. Priors
 * come in tenths, so this lies between two of them, where rounding decides nothing.
 */
export const CONTENDER_MARGIN = 5.95
/** The same for a name between two such candidates. Its prior knows nothing of さん or 駅. */
export const NAME_MARGIN = 8.95

/** Other readings offered for one word. */
export const MOST_ALTERNATIVES = 6

/**
 * A match's score before the trained weights are added, in natural-log units. It decides which
 * rivals are kept, and it stands alone where the training sentences have nothing to teach.
 */
export const PRIOR = {
  word: -6.4,
  name: -7.5,
  perCommonness: 0.4,
  perNameRank: -1,
  perCharacter: 0.1,
  commonForm: 1,
  commonEntry: 0.4,
  perNewsBand: 0.1,
  perFrequency: 0.1,
  /** For each level of how often it was seen or, against another word, forms compounds. */
  perFamiliarity: 0.4,
  functionWordInKana: 1.2,
  /** By USAGE, from the main spelling to words that have only kana. */
  usage: [0, -0.3, -0.4, -1.6, -0.4, 0, 0],
  /** By a reading's rank among those of its spelling. */
  readingRank: [0, -0.5, -1.5, -3],
  irregular: -1,
  obscure: -1,
  otherScript: -2,
  rareLoanwordInHiragana: -5,
  perStep: -0.2,
  respelt: -0.5,
  buriedNoun: -12,
  /** By GAP: a word may wrap over a line's end, and signs space their letters out. */
  acrossGap: [0, -1, -2.5],
  /** 左 右 is two buttons, where 氏 名 is one label. */
  spreadPair: -5,
  /** By UNKNOWN, in its order. */
  unknown: [-10, -8, -8, -8, -2, -8, -6],
} as const

/** No training text starts inside a verb as a box may, so the weights underrate a bare ました. */
export const CUT_ENDING_BONUS = 3

/** Another word for the same kana is not worth a tap below this share of the best one's probability. */
export const HOMOPHONE_SHARE = 1e-3

export const DOUBT = {
  /** Training with a margin spreads the scores. Divided by this, they give honest probabilities. */
  temperature: 1.5,
  /** A runner-up with this share of the chosen word's probability makes a close call. */
  closeShare: 0.027,
  /** The same for another reading of the same entry, which is often right too: あした and あす. */
  closeShareInEntry: 0.75,
  /** A name, or a form that JMdict does not list, needs this probability to be offered. */
  leastForUnlisted: 0.01,
}

export const FURIGANA_MATCH = {
  /** What a match gains for each kanji that it reads as printed: more than any weights can undo. */
  perKanji: 50,
  perEdit: -25,
  /** The edit distance that is allowed for lost marks and sizes, and for a misread kana besides. */
  blurred: 0.6,
  misread: 1.25,
  leastToMisread: 3,
  mostPerKanji: 6,
  /** Enough to beat the listed readings of a name, and too little to make a word a name. */
  unlistedName: 3,
}
