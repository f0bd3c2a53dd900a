export const VECTORS = {
  /** A word that is in this share of all senses counts half: "small", "person". */
  halfWeightShare: 0.004,
}

export const SENSE_TRAINING = {
  epochs: 6,
  learningRate: 0.3,
  initialAccumulator: 1,
  /** What a label of the Tanaka Corpus counts for, beside an everyday text's. */
  indexedImportance: 0.25,
  /** The same for the first sense of an everyday word that has no keyword. */
  unmarkedImportance: 0.3,
  /** Only an entry's first labels are taken, or 彼女 would be learnt a thousand times. */
  indexedUsesOfEntry: 40,
  /** Smaller weights are left out of the file. */
  smallestWeight: 0.04,
}
