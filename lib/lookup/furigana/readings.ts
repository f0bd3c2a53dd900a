import { isSpelling } from "@/lib/dictionary/form-features"
import { readingFits, type StoredWord } from "@/lib/dictionary/stored-word"
import { isKana, type SearchText, toSearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import type { Span } from "@/lib/lookup/core/types"
import { conjugatedReading } from "@/lib/lookup/present/spoken-form"

/** How some characters of a search text are read, by their furigana or by a label. */
export type ReadSpan = Span & { kana: string }

/** What it costs to take one kana for another. Any other edit costs 1. */
const EDIT = { size: 0.1, voicing: 0.25, doubling: 0.25 }
const SMALL_KANA = "ぁぃぅぇぉっゃゅょゎ"
const DOUBLED = "つちくき"
/** Stands for the reading of a character that no ruby covers. */
const ANY = "*"

/** In hiragana, with the kana that sound alike written alike. */
export function soundOf(kana: string): string {
  return toSearchText(kana).key.replace(/ぢ/g, "じ").replace(/づ/g, "ず")
}

/** The reading of the match's dictionary form. A name has no `word`. */
export function dictionaryReadingOf({ key, form }: Match, word: StoredWord | undefined): string {
  if (form.reading) return soundOf(form.reading)
  if (!word || !isSpelling(form.features)) return soundOf(key)
  const { spellings, readings } = word
  const spelling =
    readings.length > 1 ? spellings.find(({ text }) => toSearchText(text).key === key) : undefined
  const reading = spelling && readings.find((each) => readingFits(each, spelling.text))
  return soundOf((reading ?? readings[0]).text)
}

export function printedReadingOf(match: Match, word: StoredWord | undefined): string {
  const reading = dictionaryReadingOf(match, word)
  return match.inflection ? soundOf(conjugatedReading(reading, match)) : reading
}

function enlarged(kana: string): string {
  return SMALL_KANA.includes(kana) ? String.fromCharCode(kana.charCodeAt(0) + 1) : kana
}

function costOfSwap(a: string, b: string): number {
  if (a === b) return 0
  if (enlarged(a) === enlarged(b)) return EDIT.size
  if (a.normalize("NFD")[0] === b.normalize("NFD")[0]) return EDIT.voicing
  const doubles = (a === "っ" && DOUBLED.includes(b)) || (b === "っ" && DOUBLED.includes(a))
  return doubles ? EDIT.doubling : 1
}

/** The kana that a span should be said as, and how many at each end may belong to a neighbour. */
function expectedOf(text: SearchText, { start, end }: Span, rubies: ReadSpan[]) {
  let kana = ""
  let [spareHead, spareTail] = [0, 0]
  for (let at = start; at < end; ) {
    const ruby = rubies.find((each) => each.start <= at && at < each.end)
    if (ruby && ruby.start < start) spareHead = ruby.kana.length - 1
    if (ruby && ruby.end > end) spareTail = ruby.kana.length - 1
    kana += ruby?.kana ?? (isKana(text.scripts[at]) ? soundOf(text.key[at]) : ANY)
    at = ruby?.end ?? at + 1
  }
  return { kana, spareHead, spareTail }
}

/**
 * The edit distance from `said` to what the rubies say of the span. Where a ruby reaches past the
 * span, only a part of it counts: とうきょう agrees with とうきょうえき over 東京駅.
 */
export function readingDistance(
  text: SearchText,
  span: Span,
  said: string,
  rubies: ReadSpan[],
): number {
  const { kana, spareHead, spareTail } = expectedOf(text, span, rubies)
  // The neighbour is said too, so at least one kana is left to it.
  const [leastHead, leastTail] = [Math.min(1, spareHead), Math.min(1, spareTail)]
  let row = Array.from({ length: kana.length + 1 }, (_, at) =>
    at < leastHead ? 1 : Math.max(0, at - spareHead),
  )
  for (const sound of said) {
    const next = [row[0] + 1]
    for (let at = 0; at < kana.length; at++) {
      const isAny = kana[at] === ANY
      const swapped = row[at] + (isAny ? 0 : costOfSwap(sound, kana[at]))
      next.push(Math.min(swapped, row[at + 1] + (isAny ? 0 : 1), next[at] + (isAny ? 0 : 1)))
    }
    row = next
  }
  return Math.min(...row.slice(kana.length - spareTail, kana.length + 1 - leastTail))
}

/** The search text's indices for a span of the text as it was given, if it holds any of it. */
export function searchSpanOf({ starts, ends }: SearchText, given: Span): Span | undefined {
  const start = ends.findIndex((end) => end > given.start)
  let end = start
  while (start >= 0 && starts[end] < given.end) end++
  return end > start ? { start, end } : undefined
}
