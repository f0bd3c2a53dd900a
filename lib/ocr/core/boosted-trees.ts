/** A leaf's log-odds, or a feature, a threshold, and the trees up to it and above it. */
export type Tree<Key = string> =
  number | [feature: Key, threshold: number, low: Tree<Key>, high: Tree<Key>]

export type Features = Record<string, number>

/** The probability of a yes. `shared` holds further features, which many questions have in common. */
export type Forest = (features: Features, shared?: Features) => number

export function leafOf<Key extends string | number>(
  tree: Tree<Key>,
  features: Record<Key, number>,
): number {
  let node = tree
  while (typeof node !== "number") node = features[node[0]] <= node[1] ? node[2] : node[3]
  return node
}

/** Gradient-boosted trees, with their features numbered, since a lookup by name at each node is slow. */
export function forestOf(trees: Tree[]): Forest {
  const numbers = new Map<string, number>()
  const numbered = (tree: Tree): Tree<number> => {
    if (typeof tree === "number") return tree
    const [name, threshold, low, high] = tree
    const number = numbers.get(name) ?? numbers.size
    numbers.set(name, number)
    return [number, threshold, numbered(low), numbered(high)]
  }
  const numberedTrees = trees.map(numbered)
  const names = [...numbers.keys()]

  return (features, shared = {}) => {
    const values = names.map((name) => features[name] ?? shared[name])
    let logOdds = 0
    for (const tree of numberedTrees) logOdds += leafOf<number>(tree, values)
    return 1 / (1 + Math.exp(-logOdds))
  }
}
