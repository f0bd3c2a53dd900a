/** Try a change on the held-out tenth of the training sentences: `--held-out`. */
export const TRAINING = {
  passes: 4,
  learningRate: 0.17,
  /** AdaGrad's starting sum of squares. It keeps the first sight of a feature from deciding it. */
  initialAccumulator: 0.3,
  /** How far a right reading is pushed ahead, for each wrong word of a rival reading. */
  margin: 1.5,
  /** Gradients below this are not applied, so that most features never get a weight. */
  leastGradient: 0.002,
  /** A word's seen level is the number of these counts that it reaches. */
  seenCounts: [1, 3, 10, 50],
  /**
   * Each example pretends not to know the words that were met less often than one of these. News
   * and menus are full of words that the training sentences lack.
   */
  forgottenCounts: [0, 0, 0, 20, 200],
  /** The share of sentences that are also shown cut short, as a camera's box cuts them. */
  fragmentShare: 0.3,
  /** The share of sentences that are also shown with a noun in kana. */
  kanaShare: 0.2,
  /** A sentence with this many kanji in compounds is formal prose, which is shown twice. */
  formalKanji: 6,
  /** A word is frequent if the sentences have it this often. */
  frequentCount: 50,
  /** How many phrases are drawn from a template: at least, for each variant, and if it is fixed. */
  drawsPerTemplate: 30,
  drawsPerVariant: 6,
  drawsWithoutSlots: 2,
  mostWeights: 160_000,
  weightSlots: 360_007,
}
