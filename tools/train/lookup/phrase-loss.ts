import { sumBy } from "es-toolkit/math"
import { isKatakana } from "wanakana"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import type { Match } from "@/lib/lookup/candidates/match"
import { encloses, overlap } from "@/lib/lookup/core/spans"
import type { Span } from "@/lib/lookup/core/types"
import { dictionaryReadingOf, soundOf } from "@/lib/lookup/furigana/readings"
import type { Candidate } from "@/lib/lookup/lattice/lattice"
import { givenSpanOf, LOSS, type SearchedText } from "./labelled-text"
import type { Mark, Phrase } from "./phrase-templates"
import { readingLosses } from "./reading-loss"

/** 支配下 is as good as 下 read か, since its reading holds that. 下火 is not. */
function lossOverMark(
  mark: Mark,
  span: Span,
  match: Match | undefined,
  word: StoredWord | undefined,
): number {
  const isLonger = span.end - span.start > mark.end - mark.start
  if (!match || !encloses(span, mark) || (!word && !isLonger)) return LOSS.wrong
  const fits = (writing: string, wanted: string) =>
    isLonger ? writing.includes(wanted) : writing === wanted
  // A reading in katakana tells its entry from those in hiragana: ハツ.
  const writings = word
    ? [...word.spellings, ...word.readings.filter(({ text }) => isKatakana(text))]
    : []
  if (writings.some(({ text }) => fits(text, mark.writing))) return 0

  const said = dictionaryReadingOf(match, word)
  const wanted = isKatakana(mark.writing) ? mark.writing : soundOf(mark.writing)
  if (fits(said, wanted)) return 0
  if (!fits(unvoiced(said), unvoiced(wanted))) return LOSS.wrong
  return isLonger ? 0 : LOSS.unlikelyWord
}

function unvoiced(kana: string): string {
  return kana.normalize("NFD").replace(/[\u3099\u309a]/g, "")
}

/** Only a phrase's marks are labelled: a candidate has a loss for each one that it goes against. */
export function phraseLosses(
  searched: SearchedText,
  { marks, names }: Phrase,
  candidates: Candidate[],
): number[] {
  const overNames = readingLosses(searched, names, candidates)
  return candidates.map((candidate, at) => {
    const { match } = candidate
    const span = givenSpanOf(searched.text, candidate)
    const word = match && searched.words.get(match.form.wordId)
    const under = marks.filter((mark) => overlap(mark, span))
    const isStrayName = match?.form.name && !names.some((name) => overlap(name, span))
    return (
      sumBy(under, (mark) => lossOverMark(mark, span, match, word)) +
      overNames[at] +
      (isStrayName ? LOSS.unlikelyWord : 0)
    )
  })
}
