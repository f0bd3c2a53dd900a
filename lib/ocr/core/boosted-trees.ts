/** A leaf's log-odds, or a feature's name, a threshold, and the trees up to it and above it. */
export type Tree = number | [feature: string, threshold: number, low: Tree, high: Tree]

export type Features = Record<string, number>

export function leafOf(tree: Tree, features: Features): number {
  let node = tree
  while (typeof node !== "number") node = features[node[0]] <= node[1] ? node[2] : node[3]
  return node
}

/** What gradient-boosted trees make of a yes-or-no question. */
export function probabilityOf(trees: Tree[], features: Features): number {
  let logOdds = 0
  for (const tree of trees) logOdds += leafOf(tree, features)
  return 1 / (1 + Math.exp(-logOdds))
}
