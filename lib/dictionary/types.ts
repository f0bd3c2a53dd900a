export type Sense = {
  gloss: string[]
  pos: string[]
  /** JMdict's marks of usage, field and dialect: vulg, food. */
  tags?: string[]
  /** The Japanese in its notes and cross-references. */
  related?: string[]
}

export type WordEntry = {
  /** JMdict's sequence number. */
  id: number
  headword: string
  readings: string[]
  senses: Sense[]
  common: boolean
}

export type KanjiEntry = {
  literal: string
  meanings: string[]
  /** In katakana. */
  onyomi: string[]
  /** In hiragana, with "." before the okurigana. */
  kunyomi: string[]
  strokes: number
  grade: number | null
}
