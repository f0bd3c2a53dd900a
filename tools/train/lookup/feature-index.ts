const CAPACITY = 2 ** 24

/** Numbers the features in the order in which they are met. There are too many for a Map. */
export class FeatureIndex {
  readonly features = new Int32Array(CAPACITY / 2)
  count = 0
  /** Each slot holds a feature's number plus one. */
  private readonly slots = new Int32Array(CAPACITY)

  numberOf(feature: number): number {
    let at = feature & (CAPACITY - 1)
    for (; this.slots[at] !== 0; at = (at + 1) & (CAPACITY - 1)) {
      if (this.features[this.slots[at] - 1] === feature) return this.slots[at] - 1
    }
    if (this.count === this.features.length) throw new Error("There are too many features.")
    this.features[this.count] = feature
    this.slots[at] = ++this.count
    return this.count - 1
  }
}
