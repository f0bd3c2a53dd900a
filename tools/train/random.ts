const MODULUS = 2 ** 31 - 1

/** Choices that are the same on every run, from Park and Miller's generator. */
export class Random {
  constructor(private state: number) {
    if (!Number.isInteger(state) || state < 1)
      throw new Error("A seed is a whole number from 1 up.")
  }

  /** From 0 up to 1. */
  next(): number {
    this.state = (this.state * 48_271) % MODULUS
    return this.state / MODULUS
  }

  between(lowest: number, highest: number): number {
    return lowest + this.next() * (highest - lowest)
  }

  /** Both ends included. */
  whole(lowest: number, highest: number): number {
    return Math.floor(this.between(lowest, highest + 1))
  }

  /** Nearly normal about 0. */
  spread(deviation: number): number {
    return (this.next() + this.next() + this.next() - 1.5) * 2 * deviation
  }

  chance(share: number): boolean {
    return this.next() < share
  }

  pick<Item>(items: ArrayLike<Item>): Item {
    return items[this.whole(0, items.length - 1)]
  }

  shuffled<Item>(items: Item[]): Item[] {
    return items
      .map((item) => ({ item, place: this.next() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item)
  }
}
