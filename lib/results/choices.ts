import type { WordMatch, WordRow } from "@/lib/lookup/core/types"
import { follow, type Place } from "./alignment"
import { covers, identityOf } from "./findings"

/** The user's choice among the ways to read a spot. */
export type WordChoice = { place: Place; identity: string }

/** Gives the words of a text from an offset up to another. */
type FindBetween = (start: number, end: number) => Promise<WordRow[]>

export function choiceOf(word: WordMatch, text: string): WordChoice {
  return { place: { text, start: word.start, end: word.start + 1 }, identity: identityOf(word) }
}

/** The choices whose print is still there, at their places in `text`. */
export function choicesIn(choices: WordChoice[], text: string): WordChoice[] {
  return choices.flatMap((choice) => {
    const place = follow(choice.place, text)
    return place ? [{ ...choice, place }] : []
  })
}

async function withChoice(words: WordRow[], choice: WordChoice, findBetween: FindBetween) {
  const row = words.find((word) => covers(word, choice.place.start))
  if (!row) return words
  const { alternatives, confidence, closeCall, ...first } = row
  const all = [first, ...alternatives]
  const chosen = all.find((word) => identityOf(word) === choice.identity)
  if (!chosen) return words

  // A shorter word leaves characters over, and a longer one may end inside the next: 東京|都.
  const { end } = words.findLast(({ start }) => start < chosen.end) ?? row
  const others = all.filter((word) => word !== chosen)
  return [
    ...words.filter(({ start }) => start < row.start),
    { ...chosen, alternatives: others, confidence: 1, closeCall: false },
    ...(chosen.end < end ? await findBetween(chosen.end, end) : []),
    ...words.filter(({ start }) => start >= end),
  ]
}

export async function withChoices(
  found: WordRow[],
  choices: WordChoice[],
  text: string,
  findWords: (text: string) => Promise<WordRow[]>,
): Promise<WordRow[]> {
  // Blanks keep the offsets as they are in the whole text.
  const findBetween: FindBetween = (start, end) => findWords(text.slice(start, end).padStart(end))
  let words = found
  for (const choice of choices) words = await withChoice(words, choice, findBetween)
  return words
}
