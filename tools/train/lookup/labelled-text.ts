import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import { type SearchText, toSearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { searchDictionary } from "@/lib/lookup/candidates/search"
import type { Span } from "@/lib/lookup/core/types"
import type { Candidate } from "@/lib/lookup/lattice/lattice"

export type SearchedText = { text: SearchText; matches: Match[]; words: Map<number, StoredWord> }

/** A searched text with its answer: the right paths are those whose losses add up to the least. */
export type LabelledText = SearchedText & { lossesOf: (candidates: Candidate[]) => number[] }

/** From the gravest. Each outweighs any number of the next that a sentence can hold. */
export const LOSS = { wrong: 1_000_000, nameSplit: 1000, unlikelyWord: 3, split: 1 }

export async function searchText(dictionary: Dictionary, given: string): Promise<SearchedText> {
  const text = toSearchText(given)
  const matches = await searchDictionary(dictionary, text)
  const words = await dictionary.findWords(
    matches.flatMap(({ form }) => (form.name ? [] : form.wordId)),
  )
  return { text, matches, words }
}

/** From the search text's indices to those of the text as it was given. */
export function givenSpanOf(text: SearchText, { start, end }: Span): Span {
  return { start: text.starts[start], end: text.ends[end - 1] }
}
