import type { Span } from "@/lib/lookup/core/types"

/**
 * The links between spans that touch. Node 0 is the text's start, node n is span n - 1, and the
 * last node is the text's end. The links into node n run from `firstLink[n]` to `firstLink[n + 1]`.
 */
export type LinkGraph = { firstLink: ArrayLike<number>; linkFrom: ArrayLike<number> }

/** `spans` are in the order of their starts. */
export function graphOf(spans: Span[], length: number): LinkGraph {
  const endingAt = Array.from({ length: length + 1 }, (_, at): number[] => (at === 0 ? [0] : []))
  const firstLink = [0, 0]
  const linkFrom: number[] = []
  for (let at = 0; at <= spans.length; at++) {
    for (const from of endingAt[spans[at]?.start ?? length]) linkFrom.push(from)
    firstLink.push(linkFrom.length)
    if (at < spans.length) endingAt[spans[at].end].push(at + 1)
  }
  return { firstLink, linkFrom }
}

/** Viterbi: the nodes of the path whose links' scores add up to the most, without the two ends. */
export function bestPath({ firstLink, linkFrom }: LinkGraph, scores: Float64Array): number[] {
  const nodes = firstLink.length - 1
  const best = new Float64Array(nodes).fill(Number.NEGATIVE_INFINITY, 1)
  const backpointers = new Int32Array(nodes)
  for (let node = 1; node < nodes; node++) {
    for (let link = firstLink[node]; link < firstLink[node + 1]; link++) {
      const score = best[linkFrom[link]] + scores[link]
      if (score <= best[node]) continue
      best[node] = score
      backpointers[node] = linkFrom[link]
    }
  }
  const path: number[] = []
  for (let node = backpointers[nodes - 1]; node > 0; node = backpointers[node]) path.push(node)
  return path.reverse()
}

/**
 * Forward-backward: how likely each node and link is, where a path's probability goes by e to its
 * score. The forward pass keeps each link's share of its node, so no length of text overflows.
 */
export function marginalsOf({ firstLink, linkFrom }: LinkGraph, scores: Float64Array) {
  const count = firstLink.length - 1
  const forward = new Float64Array(count)
  const links = new Float64Array(scores.length)
  for (let node = 1; node < count; node++) {
    const first = firstLink[node]
    const end = firstLink[node + 1]
    let most = Number.NEGATIVE_INFINITY
    for (let link = first; link < end; link++)
      most = Math.max(most, forward[linkFrom[link]] + scores[link])
    forward[node] = most
    if (most === Number.NEGATIVE_INFINITY) continue
    let sum = 0
    for (let link = first; link < end; link++) {
      links[link] = Math.exp(forward[linkFrom[link]] + scores[link] - most)
      sum += links[link]
    }
    for (let link = first; link < end; link++) links[link] /= sum
    forward[node] += Math.log(sum)
  }

  const nodes = new Float64Array(count).fill(1, count - 1)
  for (let node = count - 1; node > 0; node--) {
    for (let link = firstLink[node]; link < firstLink[node + 1]; link++) {
      links[link] *= nodes[node]
      nodes[linkFrom[link]] += links[link]
    }
  }
  return { nodes, links }
}
