import { toHiragana } from "wanakana"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { toSearchText } from "@/lib/japanese/search-text"
import { type Match, searchDictionary } from "@/lib/lookup/candidates/search"
import { isTrusted } from "@/lib/lookup/candidates/unknown-words"
import type { Span } from "@/lib/lookup/core/types"
import type { Sentence } from "@/tools/cli/lookup-scorer"
import type { Random } from "@/tools/train/random"

type Word = Sentence["words"][number]

/** A sentence with the stretches, if any, whose own entries are kept out of its lattice. */
export type Lesson = Sentence & { hidden?: Span[] }

const COMPOUND = /^(?:[一-鿿]{3,}|[一-鿿ァ-ー]{5,})$/
const KATAKANA = /^[ァ-ー]+$/

function soundOf(kana: string): string {
  return toHiragana(kana, { convertLongVowelMark: false })
}

/** The two words that a compound is made of, if only one cut gives its reading. */
async function halvesOf(
  dictionary: Dictionary,
  spelling: string,
  word: Word,
): Promise<Word[] | undefined> {
  const matches = (await searchDictionary(dictionary, toSearchText(spelling))).filter(
    (match) =>
      !match.inflection &&
      (!KATAKANA.test(spelling.slice(match.start, match.end)) || isTrusted(match)),
  )
  const entries = await dictionary.findWords(matches.map(({ form }) => form.wordId))
  const soundsOf = ({ form }: Match) =>
    entries.get(form.wordId)?.readings.map(({ text }) => soundOf(text)) ?? []
  const pairs = matches
    .flatMap((first) => matches.map((second) => [first, second]))
    .filter(
      ([first, second]) =>
        first.start === 0 && first.end === second.start && second.end === spelling.length,
    )
    .filter(([first, second]) =>
      soundsOf(first).some((lead) =>
        soundsOf(second).some((rest) => lead + rest === soundOf(word.reading)),
      ),
    )
  if (new Set(pairs.map(([first]) => first.end)).size !== 1) return undefined

  return pairs[0].map(({ start, end, form }, half) => ({
    start: word.start + start,
    end: word.start + end,
    maxEnd: half === 1 ? word.maxEnd : undefined,
    entryId: form.wordId,
    otherIds: pairs.map((pair) => pair[half].form.wordId),
    headword: spelling.slice(start, end),
    reading: "",
    content: true,
  }))
}

/**
 * The sentence as if the dictionary lacked its compounds: 加盟国 becomes 加盟 and 国 (こく). The
 * training sentences have few compounds that JMdict lacks, and newspapers have many.
 */
export async function withCompoundsSplit(
  dictionary: Dictionary,
  sentence: Sentence,
): Promise<Lesson | undefined> {
  const hidden: Span[] = []
  const words: Word[] = []
  for (const word of sentence.words) {
    const span = { start: word.start, end: word.minEnd ?? word.end }
    const spelling = sentence.text.slice(span.start, span.end)
    const halves = COMPOUND.test(spelling) ? await halvesOf(dictionary, spelling, word) : undefined
    if (halves) hidden.push(span)
    words.push(
      ...(halves ? [halves[0], { ...halves[1], minEnd: span.end, end: word.end }] : [word]),
    )
  }
  return hidden.length > 0 ? { ...sentence, words, hidden } : undefined
}

/**
 * The sentence as if the dictionary lacked one of two katakana words that touch, so that the other
 * is still found beside a name.
 */
export function withKatakanaUnknown(lesson: Lesson, random: Random): Lesson | undefined {
  const { text, words, hidden = [] } = lesson
  const loanwords = words.filter(({ start, end, minEnd = end }) =>
    KATAKANA.test(text.slice(start, minEnd)),
  )
  const touching = loanwords.filter((word) =>
    loanwords.some((other) => other.start === word.end || other.end === word.start),
  )
  if (touching.length === 0) return undefined
  const lost = random.pick(touching)
  const span = { start: lost.start, end: lost.minEnd ?? lost.end }
  return {
    text,
    words: words.filter((word) => word !== lost),
    expressions: [],
    hidden: [...hidden, span],
  }
}
