import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import { type SearchText, toSearchText } from "@/lib/japanese/search-text"
import { type Match, searchEach } from "./candidates/search"
import { LONGEST_TEXT } from "./core/tuning"
import type { LookupOptions, WordRow } from "./core/types"
import { chooseWords } from "./lattice/viterbi"
import { alternativesTo } from "./present/alternatives"
import { withoutCountedNumbers } from "./present/numbers"
import { toWordMatch } from "./present/word-match"
import { sentenceBatchesOf } from "./sentences"

/** For each word of a sentence, its match and then the alternatives. */
function spotsIn(text: SearchText, matches: Match[], weights: Int32Array): Match[][] {
  return chooseWords(text, matches, weights).flatMap(({ chosen, rivals }) =>
    chosen.match ? [[chosen.match, ...alternativesTo(chosen.match, rivals)]] : [],
  )
}

function rowsOf(given: string, text: SearchText, spots: Match[][], words: Map<number, StoredWord>) {
  return spots.map((spot, at): WordRow => {
    const last = spots[at - 1]?.[0]
    const setting = { given, text, previous: last?.end === spot[0].start ? last : undefined }
    const [first, ...alternatives] = spot.flatMap(
      (match) => toWordMatch(setting, match, words.get(match.form.wordId)) ?? [],
    )
    return { ...first, alternatives, confidence: 1, closeCall: false }
  })
}

async function lookUpBatch(
  dictionary: Dictionary,
  given: string,
  texts: SearchText[],
): Promise<WordRow[]> {
  const matches = await searchEach(dictionary, texts)
  if (matches.every(({ length }) => length === 0)) return []

  const weights = await dictionary.readWeights()
  const spots = texts.map((text, at) => spotsIn(text, matches[at], weights))
  const ids = new Set(spots.flat(2).map(({ form }) => form.wordId))
  const words = await dictionary.findWords(Array.from(ids))
  return texts.flatMap((text, at) => rowsOf(given, text, spots[at], words))
}

/** Word mode: a row for each word of the text, in order. Unmatched characters get none. */
export async function lookUpWords(
  dictionary: Dictionary,
  given: string,
  _options: LookupOptions = {},
): Promise<WordRow[]> {
  if (given.length > LONGEST_TEXT) {
    throw new Error(`The text is too long to look up: the limit is ${LONGEST_TEXT} characters.`)
  }
  const rows: WordRow[][] = []
  for (const batch of sentenceBatchesOf(toSearchText(given))) {
    rows.push(await lookUpBatch(dictionary, given, batch))
  }
  return withoutCountedNumbers(rows.flat())
}
