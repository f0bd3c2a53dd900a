/**
 * The weights are an open-addressed hash table. A slot keeps the high bits of a feature's hash to
 * know it by, and its weight in the low bits. Zero is an empty slot.
 */
const WEIGHT_BITS = 12
const CHECK_BITS = 32 - WEIGHT_BITS
const UNITS_PER_POINT = 128
const LARGEST_UNITS = 2 ** (WEIGHT_BITS - 1) - 1

/** Folds one more whole number into a feature's hash. */
export function mix(hash: number, value: number): number {
  const mixed = Math.imul(hash ^ value, 0x9e3779b1)
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) ^ (mixed >>> 13)
}

export function hashOf(text: string): number {
  let hash = 1
  for (let at = 0; at < text.length; at++) hash = mix(hash, text.charCodeAt(at))
  return hash
}

export function weightOf(slots: Int32Array, feature: number): number {
  const check = feature >> WEIGHT_BITS
  const size = slots.length
  for (let at = (feature & 0x7fffffff) % size; ; at = at + 1 < size ? at + 1 : 0) {
    const slot = slots[at]
    if (slot === 0) return 0
    if (slot >> WEIGHT_BITS === check) return ((slot << CHECK_BITS) >> CHECK_BITS) / UNITS_PER_POINT
  }
}

export function weightOfAll(slots: Int32Array, features: number[]): number {
  let sum = 0
  for (let at = 0; at < features.length; at++) sum += weightOf(slots, features[at])
  return sum
}

/** Of the features that two lists make together, index by index. */
export function weightOfPairs(slots: Int32Array, ones: number[], others: number[]): number {
  let sum = 0
  for (let at = 0; at < ones.length; at++) sum += weightOf(slots, mix(ones[at], others[at]))
  return sum
}

/** Needs more slots than weights, and is quick with twice as many. */
export function toWeightSlots(weights: [feature: number, weight: number][], size: number) {
  const slots = new Int32Array(size)
  for (const [feature, weight] of weights) {
    const rounded = Math.round(weight * UNITS_PER_POINT)
    const units = Math.max(-LARGEST_UNITS, Math.min(LARGEST_UNITS, rounded))
    let at = (feature & 0x7fffffff) % size
    while (slots[at] !== 0) at = (at + 1) % size
    slots[at] = ((feature >> WEIGHT_BITS) << WEIGHT_BITS) | (units & (2 ** WEIGHT_BITS - 1))
  }
  return slots
}

const SEEN = hashOf("seen")

/** Holds no weight, but how often training met a word, in kanji or in kana, from 0 to 4. */
export function seenFeature(wordId: number, inKanji: boolean): number {
  return mix(mix(SEEN, wordId), Number(inKanji))
}
