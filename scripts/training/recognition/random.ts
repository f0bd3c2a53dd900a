/** Seeded, so that a training run can be repeated. */
export class Random {
  constructor(private state: number) {}

  /** Evenly spread from 0 up to 1. */
  next(): number {
    this.state = (this.state + 0x9e3779b9) | 0
    let mixed = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad)
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97)
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32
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
