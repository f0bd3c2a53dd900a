import type { Sentence } from "@/tools/cli/lookup-scorer"
import type { Random } from "@/tools/train/random"
import { movedBy } from "./fragments"

const ALL_KANJI = /^[一-鿿]+$/
/** Shorter words are rarely written in kana, where they could not be told from particles. */
const SHORTEST_READING = 3

/** The sentence with one noun spelt in kana, as menus and children's books do: 噂 as うわさ. */
export function withNounInKana(sentence: Sentence, random: Random): Sentence | undefined {
  const { text, words, expressions } = sentence
  const nouns = words.filter(
    ({ start, end, minEnd = end, reading, headword }) =>
      text.slice(start, minEnd) === headword &&
      ALL_KANJI.test(headword) &&
      reading.length >= SHORTEST_READING,
  )
  if (nouns.length === 0) return undefined
  const { start: from, headword, reading } = random.pick(nouns)
  const moved = (index: number) => (index > from ? index + reading.length - headword.length : index)
  return {
    text: text.slice(0, from) + reading + text.slice(from + headword.length),
    words: words.map((word) => movedBy(word, moved)),
    expressions: expressions.map((expression) => movedBy(expression, moved)),
  }
}
