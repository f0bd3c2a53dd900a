import { uniq } from "es-toolkit/array"
import { yieldIfDue } from "@/lib/async/time-slices"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import type { Furigana } from "@/lib/japanese/furigana"
import { type SearchText, toSearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { searchEach } from "@/lib/lookup/candidates/search"
import { overlap } from "@/lib/lookup/core/spans"
import { BATCH_LENGTH, LONGEST_TEXT } from "@/lib/lookup/core/tuning"
import type { LookupOptions, WordRow } from "@/lib/lookup/core/types"
import { rubiesIn, weighFurigana } from "@/lib/lookup/furigana/furigana"
import { chooseWords } from "@/lib/lookup/lattice/viterbi"
import { rowOfSpot, type Spot, spotOf } from "@/lib/lookup/present/alternatives"
import { withoutCountedNumbers } from "@/lib/lookup/present/numbers"
import { toWordMatch } from "@/lib/lookup/present/word-match"
import { unpackSenseModel } from "@/lib/lookup/senses/model"
import { orderSenses } from "@/lib/lookup/senses/order"

/** Up to a full stop or a hard break, unless a quotation or a bracket closes there. */
const SENTENCE = /[\s\S]+?(?:[。!?\n](?![。!?\n」』)])|$)/g

function sliceOf(text: SearchText, start: number, end: number): SearchText {
  return {
    normalised: text.normalised.slice(start, end),
    key: text.key.slice(start, end),
    scripts: text.scripts.slice(start, end),
    gaps: text.gaps.slice(start, end),
    starts: text.starts.slice(start, end),
    ends: text.ends.slice(start, end),
  }
}

/**
 * The text's sentences, in batches that share their queries. Each sentence is read on its own, as
 * in training, and the app gets to draw while a batch waits for the database.
 */
function sentenceBatchesOf(text: SearchText): SearchText[][] {
  const batches: SearchText[][] = []
  let batchStart = Number.NEGATIVE_INFINITY
  for (const { 0: sentence, index: start } of text.normalised.matchAll(SENTENCE)) {
    if (start - batchStart >= BATCH_LENGTH) {
      batches.push([])
      batchStart = start
    }
    batches[batches.length - 1].push(sliceOf(text, start, start + sentence.length))
  }
  return batches
}

function rowsOf(given: string, text: SearchText, spots: Spot[], words: Map<number, StoredWord>) {
  return spots.map((spot, at) => {
    const last = spots[at - 1]?.matches[0]
    const setting = {
      given,
      text,
      previous: last?.end === spot.matches[0].start ? last : undefined,
    }
    return rowOfSpot(spot, (match) => toWordMatch(setting, match, words.get(match.form.wordId)))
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
    spots
      .flat()
      .flatMap(({ matches, contenders }) => [...matches, ...contenders.map(({ match }) => match)]),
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
