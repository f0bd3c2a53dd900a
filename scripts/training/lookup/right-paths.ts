import { SCRIPT, type SearchText } from "@/lib/dictionary/search-text"
import { type Candidate, isInOtherScript } from "@/lib/lookup/lattice"
import type { Span } from "@/lib/lookup/types"
import { UNKNOWN } from "@/lib/lookup/unknown-words"
import type { Sentence, Target } from "../../lookup/scorer"

/** Faults, from the gravest. The right paths are those whose faults add up to the least. */
const WRONG = 1_000_000
/** Over a word that no candidate gets right, such as one that has left JMdict, anything goes. */
const NAME_SPLIT = 1000
const ENDING_SPLIT = 1

type Labelled = { sentence: Sentence; text: SearchText; helperIds: Set<number> }

function spanIn(text: SearchText, { start, end }: Span): Span {
  return { start: text.starts[start], end: text.ends[end - 1] }
}

function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end
}

function fits(target: Target, span: Span, wordId: number | undefined): boolean {
  const { start, end, minEnd = end, maxEnd = end, entryId, otherIds = [] } = target
  const isEntry = wordId === entryId || otherIds.some((id) => id === wordId)
  return isEntry && span.start === start && span.end >= minEnd && span.end <= maxEnd
}

/** Unlabelled stretches are numbers, punctuation and names. A name is to be left in one piece. */
function faultOutsideWords({ text, helperIds }: Labelled, candidate: Candidate): number {
  const script = text.scripts[candidate.start]
  if (script === SCRIPT.hiragana) {
    if (!candidate.match) return NAME_SPLIT
    return helperIds.has(candidate.match.form.wordId) ? ENDING_SPLIT : 2 * ENDING_SPLIT
  }
  if (script !== SCRIPT.katakana && script !== SCRIPT.kanji) return 0
  const isPassedOff = candidate.match
    ? isInOtherScript(candidate.match, candidate.scripts)
    : candidate.kind === UNKNOWN.character
  return isPassedOff ? 2 * NAME_SPLIT : NAME_SPLIT
}

/** Whether each candidate lies on a reading of the sentence that the labels accept. */
export function onRightPaths(labelled: Labelled, candidates: Candidate[]): boolean[] {
  const { sentence, text, helperIds } = labelled
  const spans = candidates.map((candidate) => spanIn(text, candidate))
  const ids = candidates.map(({ match }) => match?.form.wordId)
  const reach = (target: Target) =>
    Math.max(-1, ...spans.filter((span, at) => fits(target, span, ids[at])).map(({ end }) => end))
  const words = sentence.words.filter((word) => reach(word) >= 0)
  // One that covers a single word, such as 行ける for the potential of 行く, explains less.
  const expressions = sentence.expressions.filter(
    (expression) =>
      !words.some((word) => word.start === expression.start && word.end >= expression.end),
  )
  const targets = [...words, ...expressions].map((target) => ({ ...target, reach: reach(target) }))

  const faults = candidates.map((candidate, at) => {
    const span = spans[at]
    const target = targets.find((each) => fits(each, span, ids[at]))
    if (target) return span.end < target.reach ? ENDING_SPLIT : 0
    if (!words.some((word) => overlap(word, span))) {
      const isUnreachable = sentence.words.some((word) => overlap(word, span))
      return isUnreachable
        ? candidate.match
          ? 0
          : NAME_SPLIT
        : faultOutsideWords(labelled, candidate)
    }
    const isEnding = targets.some(
      ({ end, minEnd = end }) => span.start >= minEnd && span.end <= end,
    )
    return isEnding && helperIds.has(ids[at] ?? 0) ? ENDING_SPLIT : WRONG
  })
  return onCheapestPaths(candidates, faults, text.key.length)
}

/** `spans` are in the order of their starts. */
function onCheapestPaths(spans: Span[], costs: number[], length: number): boolean[] {
  const upTo = [0, ...Array(length).fill(Number.POSITIVE_INFINITY)]
  const onFrom = [...upTo].reverse()
  spans.forEach(({ start, end }, at) => {
    upTo[end] = Math.min(upTo[end], upTo[start] + costs[at])
  })
  for (let at = spans.length - 1; at >= 0; at--) {
    const { start, end } = spans[at]
    onFrom[start] = Math.min(onFrom[start], onFrom[end] + costs[at])
  }
  return spans.map(({ start, end }, at) => upTo[start] + costs[at] + onFrom[end] === upTo[length])
}
