/** Numbers from 0 up to 1 that are the same on every run: Park and Miller's generator. */
export function seededRandom(seed: number): () => number {
  if (!Number.isInteger(seed) || seed < 1) throw new Error("A seed is a whole number from 1 up.")
  const modulus = 2 ** 31 - 1
  let state = seed
  return () => {
    state = (state * 48_271) % modulus
    return state / modulus
  }
}

/** Choices made from `seededRandom`, so that a training run can be repeated. */
export class Random {
  readonly next: () => number

  constructor(seed: number) {
    this.next = seededRandom(seed)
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
