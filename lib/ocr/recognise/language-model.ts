/** How many characters an n-gram holds at most. */
export const NGRAM_ORDER = 4
/** The symbol before and after each word that was counted, which makes the model a lexicon too. */
export const WORD_EDGE = "\n"
/** Costs are stored as bytes, in this many parts to a nat. */
export const PARTS_A_NAT = 12

/**
 * A trie of n-grams, level by level from the root at 0, with each node's children side by side in
 * order of their symbols. The file holds two counts (nodes, and nodes that can have children), then
 * these tables in this order, little-endian.
 */
export type NgramTables = {
  /** For each parent, and one more that ends the last. */
  firstChildren: Uint32Array
  symbols: Uint16Array
  /** The root's is the cost of a character that was never seen. */
  costs: Uint8Array
  /** For each parent: what it costs to fall back to a shorter context. */
  backoffs: Uint8Array
}

/** What it costs, in nats, for `next` to follow `before`. Both are made of `symbolOf` symbols. */
export type LanguageModel = (before: string, next: string) => number

/** All digits are one symbol, so context can tell 0 from O but has no say between 1985 and 1995. */
export function symbolOf(character: string): string {
  if (character.length > 1) return "〓"
  if (character >= "0" && character <= "9") return "0"
  if (character >= "A" && character <= "Z") return "A"
  return character >= "a" && character <= "z" ? "a" : character
}

export function openLanguageModel(file: Uint8Array): LanguageModel {
  const { firstChildren, symbols, costs, backoffs } = tablesIn(file)

  // Every question starts at the root, which has a child for each character.
  const unigrams = new Uint32Array(2 ** 16)
  for (let child = firstChildren[0]; child < firstChildren[1]; child++) {
    unigrams[symbols[child]] = child
  }

  /** 0 when there is none. */
  const childOf = (node: number, symbol: number): number => {
    if (node === 0) return unigrams[symbol]
    let low = firstChildren[node]
    let high = firstChildren[node + 1]
    while (low < high) {
      const middle = (low + high) >> 1
      if (symbols[middle] === symbol) return middle
      if (symbols[middle] < symbol) low = middle + 1
      else high = middle
    }
    return 0
  }

  const costOf: LanguageModel = (before, next) => {
    let cost = 0
    for (let from = Math.max(0, before.length - NGRAM_ORDER + 1); from <= before.length; from++) {
      let context = 0
      for (let at = from; at < before.length && (context || at === from); at++) {
        context = childOf(context, before.charCodeAt(at))
      }
      if (!context && from < before.length) continue
      const found = childOf(context, next.charCodeAt(0))
      if (found) return (cost + costs[found]) / PARTS_A_NAT
      cost += backoffs[context]
    }
    return (cost + costs[0]) / PARTS_A_NAT
  }

  // Print does not show where words end, so `next` either goes on from `before` or begins a word.
  return (before, next) => {
    const goingOn = costOf(before, next)
    if (next === WORD_EDGE) return goingOn
    const beginning = costOf(before, WORD_EDGE) + costOf(WORD_EDGE, next)
    return -Math.log(Math.exp(-goingOn) + Math.exp(-beginning))
  }
}

function tablesIn(file: Uint8Array): NgramTables {
  // Copied, since a view of wider numbers has to start at a multiple of their size.
  const { buffer } = new Uint8Array(file)
  const counts = new Uint32Array(buffer, 0, 2)
  const [nodes, parents] = counts
  const endOf = (table: ArrayBufferView) => table.byteOffset + table.byteLength
  const firstChildren = new Uint32Array(buffer, endOf(counts), parents + 1)
  const symbols = new Uint16Array(buffer, endOf(firstChildren), nodes)
  const costs = new Uint8Array(buffer, endOf(symbols), nodes)
  return { firstChildren, symbols, costs, backoffs: new Uint8Array(buffer, endOf(costs), parents) }
}
