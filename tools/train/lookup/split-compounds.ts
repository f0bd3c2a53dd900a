import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { Match } from "@/lib/lookup/candidates/match"
import { isTrusted } from "@/lib/lookup/candidates/unknown-words"
import type { Span } from "@/lib/lookup/core/types"
import { dictionaryReadingOf, soundOf } from "@/lib/lookup/furigana/readings"
import type { Random } from "@/tools/train/random"
import { searchText } from "./labelled-text"
import type { TrainingSentence, TrainingWord } from "./sentence-loss"

const COMPOUND = /^(?:\p{Script=Han}{3,}|[\p{Script=Han}ァ-ー]{5,})$/u
const KATAKANA = /^[ァ-ー]+$/

/** The two words that a compound is made of, if only one cut gives its reading. */
async function halvesOf(
  dictionary: Dictionary,
  spelling: string,
  word: TrainingWord,
): Promise<TrainingWord[] | undefined> {
  const searched = await searchText(dictionary, spelling)
  const matches = searched.matches.filter(
    (match) =>
      !match.inflection &&
      !match.form.name &&
      (!KATAKANA.test(spelling.slice(match.start, match.end)) || isTrusted(match)),
  )
  const saidAs = (match: Match) => dictionaryReadingOf(match, searched.words.get(match.form.wordId))
  const pairs = matches
    .filter(({ start }) => start === 0)
    .flatMap((first) =>
      matches
        .filter(({ start, end }) => start === first.end && end === spelling.length)
        .map((second) => [first, second]),
    )
    .filter(([first, second]) => saidAs(first) + saidAs(second) === soundOf(word.reading))
  if (new Set(pairs.map(([first]) => first.end)).size !== 1) return undefined

  return pairs[0].map(({ start, end, form }, half) => ({
    start: word.start + start,
    end: word.start + end,
    maxEnd: half === 1 ? word.maxEnd : undefined,
    entryId: form.wordId,
    otherIds: pairs.map((pair) => pair[half].form.wordId),
    headword: spelling.slice(start, end),
    reading: saidAs(pairs[0][half]),
    isReadingGiven: true,
    content: true,
  }))
}

/**
 * The sentence as if the dictionary lacked its compounds: 加盟国 becomes 加盟 and 国 (こく). The
 * training sentences have few compounds that JMdict lacks, and newspapers have many.
 */
export async function withCompoundsSplit(
  dictionary: Dictionary,
  sentence: TrainingSentence,
): Promise<TrainingSentence | undefined> {
  const hidden: Span[] = []
  const words: TrainingWord[] = []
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
export function withKatakanaUnknown(
  sentence: TrainingSentence,
  random: Random,
): TrainingSentence | undefined {
  const { text, words, hidden = [] } = sentence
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
    ...sentence,
    words: words.filter((word) => word !== lost),
    expressions: [],
    hidden: [...hidden, span],
  }
}
