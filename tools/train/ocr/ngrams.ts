import { NGRAM_ORDER, PARTS_A_NAT, symbolOf } from "@/lib/ocr/recognise/language-model"

export type WeightedText = { text: string; weight: number }

/** Taken off every count, to leave room for what was not seen. */
const DISCOUNT = 0.85
const UNSEEN_PROBABILITY = 1e-7

/**
 * The language model's file: interpolated Kneser-Ney, without the n-grams that save fewer than
 * `leastGain` nats on the texts.
 */
export function buildLanguageModel(texts: WeightedText[], leastGain: number): Uint8Array {
  const counts = countNgrams(texts)
  const probabilities = new Map<string, number>()
  const kept = new Set([""])
  for (const level of kneserNeyCounts(counts)) {
    const contexts = new Map<string, { total: number; spared: number }>()
    for (const [ngram, count] of level) {
      const { total, spared } = contexts.get(ngram.slice(0, -1)) ?? { total: 0, spared: 0 }
      contexts.set(ngram.slice(0, -1), { total: total + count, spared: spared + DISCOUNT })
    }
    for (const [ngram, count] of level) {
      const { total, spared } = contexts.get(ngram.slice(0, -1)) ?? { total: 1, spared: 1 }
      const backoff = (spared / total) * (probabilities.get(ngram.slice(1)) ?? UNSEEN_PROBABILITY)
      const probability = (count - DISCOUNT) / total + backoff
      probabilities.set(ngram, probability)
      const gain = (counts[ngram.length - 1].get(ngram) ?? 0) * Math.log(probability / backoff)
      const reachable = kept.has(ngram.slice(0, -1)) && kept.has(ngram.slice(1))
      if (ngram.length === 1 || (reachable && gain >= leastGain * (ngram.length - 1) ** 2))
        kept.add(ngram)
    }
  }
  return encode(
    [...kept].sort((a, b) => a.length - b.length || (a < b ? -1 : 1)),
    probabilities,
  )
}

function countNgrams(texts: WeightedText[]): Map<string, number>[] {
  const levels = Array.from({ length: NGRAM_ORDER }, () => new Map<string, number>())
  for (const { text, weight } of texts) {
    const symbols = Array.from(text, symbolOf).join("")
    levels.forEach((level, longer) => {
      for (let at = 0; at + longer < symbols.length; at++) {
        const ngram = symbols.slice(at, at + longer + 1)
        level.set(ngram, (level.get(ngram) ?? 0) + weight)
      }
    })
  }
  return levels
}

/** A shorter n-gram counts once for each character seen before it, and fully where a text began. */
function kneserNeyCounts(counts: Map<string, number>[]): Map<string, number>[] {
  return counts.map((level, index) => {
    const adjusted = new Map(level)
    for (const [longer, count] of counts[index + 1] ?? []) {
      adjusted.set(longer.slice(1), (adjusted.get(longer.slice(1)) ?? 0) - count + 1)
    }
    return adjusted
  })
}

function encode(ngrams: string[], probabilities: Map<string, number>): Uint8Array {
  const probabilityOf = (ngram: string) => probabilities.get(ngram) ?? UNSEEN_PROBABILITY
  const toByte = (probability: number) => Math.round(-Math.log(probability) * PARTS_A_NAT)
  const parents = ngrams.filter((ngram) => ngram.length < NGRAM_ORDER)
  const firstChildren = new Uint32Array(parents.length + 1).fill(ngrams.length)
  let child = 1
  const backoffs = Uint8ClampedArray.from(parents, (parent, index) => {
    firstChildren[index] = child
    // What the kept children leave is shared among the rest, as the shorter context would share it.
    let [left, leftInShorter] = [1, 1]
    for (; ngrams[child]?.slice(0, -1) === parent; child++) {
      left -= probabilityOf(ngrams[child])
      leftInShorter -= probabilityOf(ngrams[child].slice(1))
    }
    return parent ? toByte(left / leftInShorter) : 0
  })
  const tables = [
    Uint32Array.of(ngrams.length, parents.length),
    firstChildren,
    Uint16Array.from(ngrams, (ngram) => ngram.charCodeAt(ngram.length - 1)),
    Uint8ClampedArray.from(ngrams, (ngram) => toByte(probabilityOf(ngram))),
    backoffs,
  ]
  return Buffer.concat(tables.map(({ buffer }) => new Uint8Array(buffer)))
}
