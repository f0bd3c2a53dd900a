import { uniq } from "es-toolkit/array"
import { yieldIfDue } from "@/lib/async/time-slices"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import type { Furigana } from "@/lib/japanese/furigana"
import { type SearchText, toSearchText } from "@/lib/japanese/search-text"
import { type Match, searchEach } from "./candidates/search"
import { overlap } from "./core/spans"
import { LONGEST_TEXT } from "./core/tuning"
import type { LookupOptions, WordRow } from "./core/types"
import { rubiesIn, weighFurigana } from "./furigana/furigana"
import { chooseWords } from "./lattice/viterbi"
import { type Spot, spotOf } from "./present/alternatives"
import { withoutCountedNumbers } from "./present/numbers"
import { toWordMatch } from "./present/word-match"
import { unpackSenseModel } from "./senses/model"
import { orderSenses } from "./senses/order"
import { sentenceBatchesOf } from "./sentences"

function rowsOf(given: string, text: SearchText, spots: Spot[], words: Map<number, StoredWord>) {
  return spots.map(({ matches, ...doubt }, at): WordRow => {
    const last = spots[at - 1]?.matches[0]
    const setting = { given, text, previous: last?.end === matches[0].start ? last : undefined }
    const [first, ...alternatives] = matches.flatMap(
      (match) => toWordMatch(setting, match, words.get(match.form.wordId)) ?? [],
    )
    return { ...first, alternatives, ...doubt }
  })
}

function wordsOf(dictionary: Dictionary, matches: Match[]): Promise<Map<number, StoredWord>> {
  return dictionary.findWords(uniq(matches.flatMap(({ form }) => (form.name ? [] : form.wordId))))
}

/** Only a sentence with furigana needs its entries before it is read, to compare their readings. */
async function spotsIn(
  dictionary: Dictionary,
  text: SearchText,
  found: Match[],
  furigana: Furigana[],
): Promise<Spot[]> {
  await yieldIfDue()
  const rubies = rubiesIn(text, furigana)
  const under = found.filter((match) => rubies.some((ruby) => overlap(ruby, match)))
  const { matches, bonuses } =
    under.length > 0
      ? weighFurigana(text, found, rubies, await wordsOf(dictionary, under))
      : { matches: found }
  return chooseWords(text, matches, await dictionary.readWeights(), bonuses).flatMap(
    ({ chosen, rivals }) => (chosen.match ? [spotOf(chosen.match, rivals)] : []),
  )
}

async function lookUpBatch(
  dictionary: Dictionary,
  given: string,
  texts: SearchText[],
  furigana: Furigana[],
): Promise<WordRow[]> {
  const matches = await searchEach(dictionary, texts)
  if (matches.every(({ length }) => length === 0)) return []

  const spots: Spot[][] = []
  for (const [at, text] of texts.entries())
    spots.push(await spotsIn(dictionary, text, matches[at], furigana))
  const words = await wordsOf(
    dictionary,
    spots.flat().flatMap((spot) => spot.matches),
  )
  const rows = texts.flatMap((text, at) => rowsOf(given, text, spots[at], words))
  return orderSenses(unpackSenseModel(await dictionary.readSenseModel()), given, rows)
}

/** Word mode: a row for each word of the text, in order. Unmatched characters get none. */
export async function lookUpWords(
  dictionary: Dictionary,
  given: string,
  { furigana = [] }: LookupOptions = {},
): Promise<WordRow[]> {
  if (given.length > LONGEST_TEXT) {
    throw new Error(`The text is too long to look up: the limit is ${LONGEST_TEXT} characters.`)
  }
  const rows: WordRow[][] = []
  for (const batch of sentenceBatchesOf(toSearchText(given))) {
    rows.push(await lookUpBatch(dictionary, given, batch, furigana))
  }
  return withoutCountedNumbers(rows.flat())
}
