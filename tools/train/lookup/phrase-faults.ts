import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import { toSearchText } from "@/lib/japanese/search-text"
import { searchDictionary } from "@/lib/lookup/candidates/search"
import type { Span } from "@/lib/lookup/core/types"
import type { Candidate } from "@/lib/lookup/lattice/lattice"
import { covers, type Exercise, overlap, spanIn } from "./exercise"
import type { Mark, Phrase } from "./phrase-templates"

/** 支配下 is as good as 下 read か, since its reading holds that. 下火 is not. */
function hasWriting({ spellings, readings }: StoredWord, writing: string, isLonger: boolean) {
  return [...spellings, ...readings].some(({ text }) =>
    isLonger ? text.includes(writing) : text === writing,
  )
}

function agrees(mark: Mark, span: Span, word: StoredWord | undefined): boolean {
  if (!covers(span, mark)) return false
  const isLonger = span.end - span.start > mark.end - mark.start
  // A name that the dictionary has is as right as one that is left unmatched.
  if (mark.writing === undefined) return word !== undefined || !isLonger
  return word !== undefined && hasWriting(word, mark.writing, isLonger)
}

/** Only a phrase's marks are labelled: a candidate is at fault for each one that it goes against. */
export async function phraseExercise(dictionary: Dictionary, phrase: Phrase): Promise<Exercise> {
  const text = toSearchText(phrase.text)
  const matches = await searchDictionary(dictionary, text)
  const marksUnder = (span: Span) => phrase.marks.filter((mark) => overlap(mark, span))
  const marked = matches.filter((match) => marksUnder(spanIn(text, match)).length > 0)
  const words = await dictionary.findWords(marked.map(({ form }) => form.wordId))
  const faultOf = (candidate: Candidate) => {
    const span = spanIn(text, candidate)
    const word = candidate.match && words.get(candidate.match.form.wordId)
    return marksUnder(span).filter((mark) => !agrees(mark, span, word)).length
  }
  return { text, matches, faultsOf: (candidates) => candidates.map(faultOf) }
}
