import { isSpelling } from "@/lib/dictionary/form-features"
import { SCRIPT } from "@/lib/japanese/search-text"
import { NUMBER_ID } from "@/lib/lookup/candidates/numbers"
import { UNKNOWN } from "@/lib/lookup/candidates/unknown-words"
import { AFFIX_POSITION } from "@/lib/lookup/core/affix-position"
import { NUMERALS } from "@/lib/lookup/core/numerals"
import { encloses, overlap } from "@/lib/lookup/core/spans"
import type { Span } from "@/lib/lookup/core/types"
import { dictionaryReadingOf, soundOf } from "@/lib/lookup/furigana/readings"
import type { Candidate } from "@/lib/lookup/lattice/lattice"
import { isInOtherScript } from "@/lib/lookup/lattice/priors"
import type { Sentence, Target } from "@/tools/cli/lookup-scorer"
import { givenSpanOf, LOSS, type SearchedText } from "./labelled-text"
import { readingLosses } from "./reading-loss"
import type { WordCounts } from "./vocabulary"

/** Unless its reading is given, any common reading of a word's entry is right. */
export type TrainingWord = Sentence["words"][number] & {
  isReadingGiven?: boolean
  isGuessed?: boolean
}

export type TrainingSentence = Pick<Sentence, "text" | "expressions"> & {
  words: TrainingWord[]
  names?: (Span & { reading: string })[]
  /** Stretches whose own entries are kept out of the lattice. */
  hidden?: Span[]
}

const UNCOMMON_READING = 2
const KANJI_AFTER_NOUN = /^[\p{Script=Han}ァ-ー\d０-９]\p{Script=Han}$/u

type Labelled = SearchedText & { sentence: TrainingSentence; vocabulary: WordCounts }

function fits(target: Target, span: Span, wordId: number | undefined): boolean {
  const { start, end, minEnd = end, maxEnd = end, entryId, otherIds = [] } = target
  const isEntry = wordId === entryId || otherIds.some((id) => id === wordId)
  return isEntry && span.start === start && span.end >= minEnd && span.end <= maxEnd
}

/**
 * The corpus often gives a kanji after a noun the reading that it has alone: 活動 and 家 (いえ).
 * Its on-yomi, or an entry for the whole compound, is not held against the weights.
 */
function mendsSuffix({ sentence }: Labelled, candidate: Candidate, span: Span): boolean {
  const { match } = candidate
  if (!match || match.inflection || match.form.name) return false
  const { text, words } = sentence
  const startsWord = (at: number) => words.some(({ start }) => start === at)
  const last = words.find(
    ({ start, end, minEnd = end }) => start === span.end - 1 && minEnd === span.end,
  )
  if (
    !last ||
    last.isReadingGiven !== undefined ||
    !KANJI_AFTER_NOUN.test(text.slice(last.start - 1, span.end))
  )
    return false
  if (span.start < last.start) return startsWord(span.start) || /[\d０-９]/.test(text[span.start])
  const isBound =
    candidate.position === AFFIX_POSITION.suffix || candidate.position === AFFIX_POSITION.counter
  return isBound && match.form.features.onyomi === 1
}

/**
 * Unlabelled stretches are numbers, punctuation, names, and phrases that have left JMdict. A name
 * is to be left in one piece, and になって is に and なる, not 担う.
 */
function lossOutsideWords({ text, vocabulary }: Labelled, candidate: Candidate): number {
  const script = text.scripts[candidate.start]
  if (script === SCRIPT.hiragana) {
    if (!candidate.match) return LOSS.nameSplit
    return vocabulary.frequentIds.has(candidate.match.form.wordId) ? LOSS.split : LOSS.unlikelyWord
  }
  if (script !== SCRIPT.katakana && script !== SCRIPT.kanji) return 0
  if (candidate.match?.form.name) {
    if (NUMERALS.includes(text.key[candidate.start])) return 2 * LOSS.nameSplit
    return LOSS.nameSplit - (candidate.end - candidate.start > 1 ? LOSS.split : 0)
  }
  const isPassedOff = candidate.match
    ? isInOtherScript(candidate.match, candidate.scripts)
    : candidate.kind === UNKNOWN.character
  return isPassedOff ? 2 * LOSS.nameSplit : LOSS.nameSplit
}

/** The words that some candidate gets right, and the expressions, with how far each can reach. */
function reachableTargets(sentence: TrainingSentence, spans: Span[], ids: (number | undefined)[]) {
  const withReach = <Each extends Target>(target: Each) => {
    const ends = spans.filter((span, at) => fits(target, span, ids[at])).map(({ end }) => end)
    return { ...target, reach: Math.max(-1, ...ends) }
  }
  const words = sentence.words.map(withReach).filter(({ reach }) => reach >= 0)
  // One that covers a single word, such as 行ける for the potential of 行く, explains less.
  const expressions = sentence.expressions.filter(
    (expression) =>
      !words.some((word) => word.start === expression.start && encloses(word, expression)),
  )
  return { words, targets: [...words, ...expressions.map(withReach)] }
}

/**
 * The everyday texts leave plain words unlabelled. Where an entry is a guess, the likeliest one for
 * the same kana is as good, and so is an entry for a compound that was written as its parts.
 */
function standsForGuess({ words }: TrainingSentence, candidate: Candidate, span: Span): boolean {
  if (!candidate.match || candidate.match.form.name || candidate.rank > 0) return false
  const under = words.filter((word) => overlap(word, span))
  if (under[0]?.start !== span.start || under[under.length - 1].end !== span.end) return false
  if (under.length === 1) return under[0].isGuessed === true
  return (
    !candidate.match.inflection &&
    under.every(({ content, isReadingGiven }) => content && isReadingGiven === false)
  )
}

function isMisread(
  { words }: Labelled,
  candidate: Candidate,
  { isReadingGiven, reading }: Partial<TrainingWord>,
): boolean {
  if (!candidate.match || !reading || !isSpelling(candidate.match.form.features)) return false
  const { match, frequencyBehind } = candidate
  const isUncommon = match.form.features.readingRank >= UNCOMMON_READING && frequencyBehind > 0
  if (!isReadingGiven && !isUncommon) return false
  return dictionaryReadingOf(match, words.get(match.form.wordId)) !== soundOf(reading)
}

/** How gravely each candidate goes against the sentence's labels. */
export function sentenceLosses(labelled: Labelled, candidates: Candidate[]): number[] {
  const { sentence, text, vocabulary } = labelled
  const spans = candidates.map((candidate) => givenSpanOf(text, candidate))
  const ids = candidates.map(({ match }) => match?.form.wordId)
  const { words, targets } = reachableTargets(sentence, spans, ids)
  const names = (sentence.names ?? []).map((name) => ({
    ...name,
    readings: [name.reading],
    isName: true,
  }))
  const overNames = readingLosses(labelled, names, candidates)

  return candidates.map((candidate, at) => {
    const span = spans[at]
    if (names.some((name) => overlap(name, span))) {
      // A longer name or entry may take in whole words: 那覇 and 市.
      const cutsWord = words.some(
        (word) => overlap(word, span) && !(encloses(span, word) && word.content),
      )
      return overNames[at] + (cutsWord ? LOSS.wrong : 0)
    }
    if (ids[at] === NUMBER_ID) return 0
    const target = targets.find((each) => fits(each, span, ids[at]))
    if (target && isMisread(labelled, candidate, target)) return LOSS.nameSplit
    if (target) return span.end < target.reach ? LOSS.split : 0
    if (standsForGuess(sentence, candidate, span) || mendsSuffix(labelled, candidate, span))
      return 0
    if (words.some((word) => overlap(word, span))) {
      const isEnding = targets.some(({ end, minEnd = end }) =>
        encloses({ start: minEnd, end }, span),
      )
      return isEnding && vocabulary.helperIds.has(ids[at] ?? 0) ? LOSS.split : LOSS.wrong
    }
    // Over a word that no candidate gets right, any entry will do.
    if (sentence.words.some((word) => overlap(word, span)))
      return candidate.match && !candidate.match.form.name ? 0 : LOSS.nameSplit
    return lossOutsideWords(labelled, candidate)
  })
}
