import { sumBy } from "es-toolkit/math"
import type { NameKind } from "@/lib/dictionary/names"
import { coincide, encloses, overlap, overlapLength } from "@/lib/lookup/core/spans"
import type { Span } from "@/lib/lookup/core/types"
import {
  printedReadingOf,
  type ReadSpan,
  readingDistance,
  searchSpanOf,
  soundOf,
} from "@/lib/lookup/furigana/readings"
import type { Candidate } from "@/lib/lookup/lattice/lattice"
import { LOSS, type SearchedText } from "./labelled-text"

/** How a word is read, in the text as it was given. A name may have the kinds that it could be. */
export type ReadingLabel = Span & { readings: string[]; isName: boolean; kinds?: NameKind[] }

/** A text in the readings benchmark's format: readings, and no entries. */
export type ReadText = {
  set: string
  text: string
  words: (Span & { readings: string[]; kind: string })[]
}

type Label = ReadingLabel & ReadSpan

const PEOPLE: NameKind[] = ["surname", "given name", "person"]
/** A name that the table cannot read is better left in one piece than read as words. */
const UNREAD_NAME_SHARE = 0.3
/** For each unit of an edit distance that is only voicing or doubling: かいしゃ for がいしゃ. */
const PER_SOUND_CHANGE = 40

/** Which of several candidates that read the labels rightly says best what they are. */
function lossOfKind(candidate: Candidate, labels: Label[], rivals: Candidate[]): number {
  const name = candidate.match?.form.name
  const label = labels.find(({ isName }) => isName)
  if (!label) return name ? LOSS.unlikelyWord : 0
  const isPerson = label.kinds?.every((kind) => PEOPLE.includes(kind))
  if (!name) {
    const isProper = candidate.match?.form.features.proper && !isPerson
    return isProper || !encloses(label, candidate) ? 0 : LOSS.unlikelyWord
  }
  if (label.kinds && encloses(label, candidate) && !label.kinds.includes(name.kind))
    return 2 * LOSS.split
  // JMdict says more of a place than the names table does.
  const hasEntry = rivals.some(
    ({ match }) =>
      match && coincide(match, candidate) && !match.form.name && match.form.features.proper,
  )
  return hasEntry && !isPerson ? LOSS.split : 0
}

/**
 * Readings as partial labels: any chain of candidates that is said as they are is right, and what
 * they leave out is free. A candidate that touches none of them has no loss.
 */
export function readingLosses(
  { text, words }: SearchedText,
  given: ReadingLabel[],
  candidates: Candidate[],
): number[] {
  const all = given.flatMap((label): Label[] => {
    const span = searchSpanOf(text, label)
    return span ? [{ ...label, ...span, kana: soundOf(label.readings[0]) }] : []
  })
  const judged = candidates.map((candidate) => {
    const labels = all.filter((label) => overlap(label, candidate))
    if (labels.length === 0) return { candidate, labels, distance: 0 }
    const { start, end, match } = candidate
    const said = match
      ? printedReadingOf(match, words.get(match.form.wordId))
      : soundOf(text.key.slice(start, end))
    const seconds = labels.map((label) => ({ ...label, kana: label.readings[1] ?? label.kana }))
    const ways = labels.some(({ readings }) => readings.length > 1) ? [labels, seconds] : [labels]
    return {
      candidate,
      labels,
      distance: Math.min(...ways.map((way) => readingDistance(text, candidate, said, way))),
    }
  })
  const rightlyRead = judged
    .filter(({ distance }) => distance === 0)
    .map(({ candidate }) => candidate)

  return judged.map(({ candidate, labels, distance }) => {
    if (labels.length === 0) return 0
    if (distance < 1) {
      const isCut = labels.some(({ end }) => candidate.end < end)
      return (
        distance * PER_SOUND_CHANGE +
        (isCut ? LOSS.unlikelyWord : 0) +
        lossOfKind(candidate, labels, rightlyRead)
      )
    }
    const keepsName =
      labels[0].isName &&
      coincide(labels[0], candidate) &&
      (!candidate.match || candidate.match.form.name)
    const characters = sumBy(labels, (label) => overlapLength(label, candidate))
    return characters * LOSS.wrong * (keepsName ? UNREAD_NAME_SHARE : 1)
  })
}
