export type Random = () => number

export function oneOf<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)]
}

export function shuffled<Item>(items: Item[], random: Random): Item[] {
  const keyed = items.map((item) => ({ item, key: random() }))
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item)
}
