/** The share of sentences that are also shown in each of the ways of `augment.ts`. */
export type Augmentation = Record<
  "fragment" | "wordInKana" | "wordInKatakana" | "inKana" | "spreadOut",
  number
>

/** Try a change on the held-out tenths: `--held-out`. */
export const LOOKUP_TRAINING = {
  passes: 4,
  learningRate: 0.22,
  /** AdaGrad's. It keeps the first sight of a feature from deciding it. */
  initialAccumulator: 0.3,
  /** How far a right path is pushed ahead, for each wrong word of a rival path. */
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
  /** `rounds` is how often each sentence is taken. The everyday texts are few, and matter most. */
  augmentation: {
    tanaka: {
      rounds: 1,
      fragment: 0.3,
      wordInKana: 0.15,
      wordInKatakana: 0.03,
      inKana: 0.3,
      spreadOut: 0.05,
    },
    everyday: {
      rounds: 2,
      fragment: 0.3,
      wordInKana: 0.15,
      wordInKatakana: 0.06,
      inKana: 0.15,
      spreadOut: 0.05,
    },
  },
  /** How many of Mozc's compounds are taken. */
  compounds: 10_000,
  /** A word is frequent if the sentences have it this often. */
  frequentCount: 50,
  /** How many phrases are drawn from a template: at least, for each variant, and if it is fixed. */
  drawsPerTemplate: 30,
  drawsPerVariant: 3,
  drawsWithoutSlots: 2,
  /** How much more often a name is drawn, by its commonness. */
  drawsByCommonness: [0, 1, 2, 5, 10, 20],
  mostWeights: 240_000,
  weightSlots: 500_009,
}
