/** The classes of word that conjugate: JMdict's codes, then four that it has no code for. */
const WORD_CLASSES = [
  "vs",
  "adj-na",
  "v1",
  "v5r",
  "v5s",
  "adj-i",
  "v5k",
  "v5u",
  "v5m",
  "v5t",
  "v5g",
  "v5b",
  "v5n",
  "v1-s",
  "v5k-s",
  "v5u-s",
  "v5r-i",
  "v5aru",
  "vk",
  "vs-i",
  "vs-s",
  "vz",
  "adj-ix",
  "ends-da",
  "ends-desu",
  "ends-masu",
  "ends-nai",
] as const
export type WordClass = (typeof WORD_CLASSES)[number]

/** Classical verbs whose stems are those of a modern class. */
const CONJUGATES_LIKE: Record<string, WordClass> = {
  "vs-c": "v5s",
  v4k: "v5k",
  v4g: "v5g",
  v4s: "v5s",
  v4t: "v5t",
  v4b: "v5b",
  v4m: "v5m",
  v4r: "v5r",
}

/** Set phrases conjugate by their last word: ようだ, ございます, かもしれない. */
const PHRASE_ENDINGS: [string, WordClass][] = [
  ["だ", "ends-da"],
  ["です", "ends-desu"],
  ["ます", "ends-masu"],
  ["ない", "ends-nai"],
  ["無い", "ends-nai"],
]
const PHRASE_CODES = ["exp", "cop", "aux", "aux-v"]

export function classBit(wordClass: WordClass): number {
  return 1 << WORD_CLASSES.indexOf(wordClass)
}

/** The bits of every class that a form belongs to, given its parts of speech. */
export function classBitsOf(form: string, pos: string[]): number {
  const isPhrase = pos.some((code) => PHRASE_CODES.includes(code))
  const codes = [
    ...pos.map((code) => CONJUGATES_LIKE[code] ?? code),
    ...PHRASE_ENDINGS.filter(([end]) => isPhrase && form.endsWith(end)).map(([, code]) => code),
  ]
  // JMdict marks some phrases in ない, and the ending たい, only as expressions or auxiliaries.
  if (codes.includes("ends-nai") || (pos.includes("aux-adj") && form.endsWith("い"))) {
    codes.push("adj-i")
  }
  return WORD_CLASSES.reduce(
    (bits, code, at) => (codes.includes(code) ? bits | (1 << at) : bits),
    0,
  )
}
