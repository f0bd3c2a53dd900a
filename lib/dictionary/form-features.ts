/** A word's main part of speech, as coarsely as choosing between matches needs it. */
export const CATEGORIES = [
  "noun",
  "suruNoun",
  "naAdjective",
  "verb",
  "adjective",
  "adverb",
  "pronoun",
  "prenominal",
  "number",
  "counter",
  "suffix",
  "prefix",
  "particle",
  "auxiliary",
  "copula",
  "conjunction",
  "interjection",
  "expression",
  "verbPhrase",
  "adjectivePhrase",
  "name",
] as const
export type Category = (typeof CATEGORIES)[number]

/** Bits for what any of a word's senses lets it be. */
export const ROLE = {
  noun: 1,
  suffix: 2,
  prefix: 4,
  counter: 8,
  adverb: 16,
  helper: 32,
  suru: 64,
  transitive: 128,
} as const

/** How a form stands to the way its word is normally written. */
export const USAGE = {
  mainSpelling: 0,
  otherSpelling: 1,
  spellingOfKanaWord: 2,
  readingOfKanjiWord: 3,
  sometimesKana: 4,
  usuallyKana: 5,
  onlyKana: 6,
} as const

/** How a form that JMdict does not list was made from one that it does. */
export const DERIVED = {
  no: 0,
  /** With a kanji in kana: 充てん, もち帰る. */
  halfKana: 1,
  /** Without its okurigana, as on signs: 行 for 行き. */
  noOkurigana: 2,
  /** Voiced, as it is only after another word: the がわ of ドナウ川. */
  rendaku: 3,
  /** A symbol after a number: the g of 100g. */
  unitSymbol: 4,
} as const

export const FREQUENCY_LEVELS = 8

/** Each feature of a form, with the number of values that it can take. */
const RANGES = {
  usage: 7,
  /** 1 if the dictionary writes this form with katakana. */
  katakana: 2,
  /** 1 for kanji that are read by their on-yomi. Such words join up with each other. */
  onyomi: 2,
  /** An index into CATEGORIES. */
  category: CATEGORIES.length,
  /** ROLE bits. */
  roles: 256,
  /** 0 for one sense, up to 3 for five or more. Frequent words have many. */
  breadth: 4,
  irregular: 2,
  /** 1 for a reading other than the entry's first. */
  laterReading: 2,
  /** Among a spelling's readings: 0 for the first, then 1 if common, 2 if not, 3 if irregular. */
  readingRank: 4,
  /** 1 if its first gloss has a capital, as the places and peoples in JMdict do. */
  proper: 2,
  /** 1 for two kanji that mean one thing and another, as 左右 does. */
  pair: 2,
  /** 1 if every sense is archaic, rare or slang. */
  obscure: 2,
  /** How many other entries end with this spelling and reading, on a scale of 0 to 5. */
  endsCompounds: 6,
  startsCompounds: 6,
  /** 1 if any form of the entry is common. */
  commonEntry: 2,
  /** 1 if this form is on a list of everyday words. */
  everyday: 2,
  /** 0 if this form is not among the newspaper's words, up to 4 for the most frequent. */
  newsBand: 5,
  /** A DERIVED. */
  derived: 5,
  /** How often the web has it, from 0 for hardly ever. In kana, that is its entry's in any script. */
  frequency: FREQUENCY_LEVELS,
}

export type FormFeatures = Record<keyof typeof RANGES, number>

const NAMES = Object.keys(RANGES) as (keyof FormFeatures)[]

/** One number in a mixed radix, so that a form's features take about three bytes. */
export function packFeatures(features: FormFeatures): number {
  return NAMES.reduceRight((packed, name) => packed * RANGES[name] + features[name], 0)
}

const unpacked = new Map<number, FormFeatures>()

export function unpackFeatures(packed: number): FormFeatures {
  const known = unpacked.get(packed)
  if (known) return known

  const features: FormFeatures = { ...RANGES }
  let rest = packed
  for (const name of NAMES) {
    features[name] = rest % RANGES[name]
    rest = Math.floor(rest / RANGES[name])
  }
  unpacked.set(packed, features)
  return features
}

export function categoryOf(features: FormFeatures): Category {
  return CATEGORIES[features.category]
}

export function isCommon(features: FormFeatures): boolean {
  return features.everyday === 1 || features.newsBand > 1
}

/** A form with kanji, as opposed to a reading. */
export function isSpelling(features: FormFeatures): boolean {
  return features.usage < USAGE.readingOfKanjiWord
}
