/** Parts `items` into the sets that `links` connect, keeping their order within each set. */
export function clustersOf<Item>(items: Item[], links: [Item, Item][]): Item[][] {
  const parents = new Map<Item, Item>()
  const rootOf = (item: Item): Item => {
    let root = item
    for (let up = parents.get(root); up !== undefined; up = parents.get(root)) root = up
    if (root !== item) parents.set(item, root)
    return root
  }
  for (const [one, other] of links) {
    const [root, otherRoot] = [rootOf(one), rootOf(other)]
    if (root !== otherRoot) parents.set(otherRoot, root)
  }

  const clusters = new Map<Item, Item[]>()
  for (const item of items) {
    const cluster = clusters.get(rootOf(item))
    if (cluster) cluster.push(item)
    else clusters.set(rootOf(item), [item])
  }
  return [...clusters.values()]
}
