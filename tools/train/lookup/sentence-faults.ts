import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import { UNKNOWN } from "@/lib/lookup/candidates/unknown-words"
import { AFFIX_POSITION } from "@/lib/lookup/core/affix-position"
import type { Span } from "@/lib/lookup/core/types"
import type { Candidate } from "@/lib/lookup/lattice/lattice"
import { isInOtherScript } from "@/lib/lookup/lattice/priors"
import type { Sentence, Target } from "@/tools/cli/lookup-scorer"
import { covers, overlap, spanIn } from "./exercise"
import type { Vocabulary } from "./vocabulary"

/** Faults, from the gravest. */
const WRONG = 1_000_000
const NAME_SPLIT = 1000
const UNLIKELY_WORD = 3
const ENDING_SPLIT = 1

const KANJI_AFTER_NOUN = /^[一-鿿ァ-ー\d０-９][一-鿿]$/

type Labelled = { sentence: Sentence; text: SearchText; vocabulary: Vocabulary }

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
  if (!candidate.match || candidate.match.inflection) return false
  const { text, words } = sentence
  const startsWord = (at: number) => words.some(({ start }) => start === at)
  const last = words.find(
    ({ start, end, minEnd = end }) => start === span.end - 1 && minEnd === span.end,
  )
  if (!last || !KANJI_AFTER_NOUN.test(text.slice(last.start - 1, span.end))) return false
  if (span.start < last.start) return startsWord(span.start) || /[\d０-９]/.test(text[span.start])
  const isBound =
    candidate.position === AFFIX_POSITION.suffix || candidate.position === AFFIX_POSITION.counter
  return isBound && candidate.match.form.features.onyomi === 1
}

/**
 * Unlabelled stretches are numbers, punctuation, names, and phrases that have left JMdict. A name
 * is to be left in one piece, and になって is に and なる, not 担う.
 */
function faultOutsideWords({ text, vocabulary }: Labelled, candidate: Candidate): number {
  const script = text.scripts[candidate.start]
  if (script === SCRIPT.hiragana) {
    if (!candidate.match) return NAME_SPLIT
    return vocabulary.frequentIds.has(candidate.match.form.wordId) ? ENDING_SPLIT : UNLIKELY_WORD
  }
  if (script !== SCRIPT.katakana && script !== SCRIPT.kanji) return 0
  const isPassedOff = candidate.match
    ? isInOtherScript(candidate.match, candidate.scripts)
    : candidate.kind === UNKNOWN.character
  return isPassedOff ? 2 * NAME_SPLIT : NAME_SPLIT
}

/** The words that some candidate gets right, and the expressions, with how far each can reach. */
function reachableTargets(sentence: Sentence, spans: Span[], ids: (number | undefined)[]) {
  const withReach = (target: Target) => {
    const ends = spans.filter((span, at) => fits(target, span, ids[at])).map(({ end }) => end)
    return { ...target, reach: Math.max(-1, ...ends) }
  }
  const words = sentence.words.map(withReach).filter(({ reach }) => reach >= 0)
  // One that covers a single word, such as 行ける for the potential of 行く, explains less.
  const expressions = sentence.expressions.filter(
    (expression) =>
      !words.some((word) => word.start === expression.start && covers(word, expression)),
  )
  return { words, targets: [...words, ...expressions.map(withReach)] }
}

/** How gravely each candidate goes against the sentence's labels. */
export function sentenceFaults(labelled: Labelled, candidates: Candidate[]): number[] {
  const { sentence, text, vocabulary } = labelled
  const spans = candidates.map((candidate) => spanIn(text, candidate))
  const ids = candidates.map(({ match }) => match?.form.wordId)
  const { words, targets } = reachableTargets(sentence, spans, ids)

  return candidates.map((candidate, at) => {
    const span = spans[at]
    const target = targets.find((each) => fits(each, span, ids[at]))
    if (target) return span.end < target.reach ? ENDING_SPLIT : 0
    if (mendsSuffix(labelled, candidate, span)) return 0
    if (words.some((word) => overlap(word, span))) {
      const isEnding = targets.some(({ end, minEnd = end }) => covers({ start: minEnd, end }, span))
      return isEnding && vocabulary.helperIds.has(ids[at] ?? 0) ? ENDING_SPLIT : WRONG
    }
    // Over a word that no candidate gets right, any entry will do.
    if (sentence.words.some((word) => overlap(word, span))) return candidate.match ? 0 : NAME_SPLIT
    return faultOutsideWords(labelled, candidate)
  })
}
