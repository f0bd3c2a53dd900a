import { DERIVED, isCommon } from "@/lib/dictionary/form-features"
import { GAP, HARD_BREAK, LONGEST_WORD, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "@/lib/lookup/core/types"
import type { Match } from "./match"
import { hasTitle } from "./names"

export const UNKNOWN = {
  character: 0,
  katakana: 1,
  katakanaPart: 2,
  titledName: 3,
  cutEnding: 4,
  place: 5,
  number: 6,
} as const

/** Characters that may be left without an entry, and which UNKNOWN kind they are. */
export type UnknownSpan = Span & { kind: number }

/** Shorter katakana words than these fit inside names by chance: ジョン + ソン. */
const TRUSTED_LENGTH = { common: 3, other: 5 }
const LONGEST_NAME = 5
const LONGEST_CUE = 4

/** What follows a place's name, by the name's length. Three kanji need a surer sign than two. */
const AFTER_PLACE: Record<number, RegExp | undefined> = {
  2: /^([市区町村郡駅港線行発着店]|方面|支店|公園|\d+(丁目|-))/,
  3: /^([市区町村郡駅]|方面|\d+(丁目|-))/,
}

/** What is left of a verb whose stem lies outside the box. Alone, ました would be 増す. */
const CUT_ENDING = /^(ました|ませんでした|ません|ましょう|ます|かった|った)(?![ぁ-ゖ])/
const LONGEST_CUT_ENDING = 7

function nameKind(text: SearchText, span: Span): number | undefined {
  if (hasTitle(text, span)) return UNKNOWN.titledName
  const after = text.key.slice(span.end, span.end + LONGEST_CUE)
  return AFTER_PLACE[span.end - span.start]?.test(after) ? UNKNOWN.place : undefined
}

/** A surname and a given name count too. */
function isListed({ start, end }: Span, matchesFrom: Match[][]): boolean {
  return matchesFrom[start].some(
    (match) =>
      match.form.name &&
      (match.end === end || (match.end < end && isListed({ start: match.end, end }, matchesFrom))),
  )
}

/** Kanji that stand where a name would, though the names table lacks them. */
function namesFrom(text: SearchText, start: number, matchesFrom: Match[][]): UnknownSpan[] {
  const names: UnknownSpan[] = []
  for (let end = start + 2; end <= start + LONGEST_NAME; end++) {
    if (text.scripts[end - 1] !== SCRIPT.kanji) break
    const kind = nameKind(text, { start, end })
    if (kind === undefined || isListed({ start, end }, matchesFrom)) continue
    // Any noun may stand before 発 or 店.
    if (kind === UNKNOWN.place && matchesFrom[start].some((match) => match.end === end)) continue
    names.push({ start, end, kind })
  }
  return names
}

function katakanaRunFrom({ scripts, gaps }: SearchText, start: number): Span {
  let end = start + 1
  while (scripts[end] === SCRIPT.katakana && gaps[end] !== GAP.space) end++
  return { start, end }
}

export function isTrusted({ start, end, form: { features } }: Match): boolean {
  return (
    features.katakana === 1 &&
    end - start >= TRUSTED_LENGTH[isCommon(features) ? "common" : "other"]
  )
}

/** The whole run, and whatever lies between the known words in it: ミュンヘン + オリンピック. */
function katakanaSpans(run: Span, matchesFrom: Match[][]): UnknownSpan[] {
  const trusted = matchesFrom.slice(run.start, run.end).flat().filter(isTrusted)
  const starts = new Set([run.start, ...trusted.map(({ end }) => end)])
  const ends = new Set([run.end, ...trusted.map(({ start }) => start)])
  const spans: UnknownSpan[] = run.end - run.start > 1 ? [{ ...run, kind: UNKNOWN.katakana }] : []
  for (const start of starts) {
    for (let end = start + 2; end <= Math.min(run.end, start + LONGEST_WORD); end++) {
      const isWholeRun = start === run.start && end === run.end
      if (ends.has(end) && !isWholeRun) spans.push({ start, end, kind: UNKNOWN.katakanaPart })
    }
  }
  return spans
}

function cutEndingsFrom({ normalised }: SearchText, start: number): UnknownSpan[] {
  if (start > 0 && normalised[start - 1] !== HARD_BREAK) return []
  const ending = CUT_ENDING.exec(normalised.slice(start, start + LONGEST_CUT_ENDING))
  return ending ? [{ start, end: start + ending[0].length, kind: UNKNOWN.cutEnding }] : []
}

function isUnit({ form }: Match): boolean {
  return form.features.derived === DERIVED.unitSymbol
}

/** Every single character, so that a path always exists, and whatever looks like a name. */
export function unknownSpansOf(
  text: SearchText,
  boundaries: boolean[],
  matchesFrom: Match[][],
): UnknownSpan[] {
  const spans: UnknownSpan[] = []
  let katakana = { start: 0, end: 0 }
  text.scripts.forEach((script, start) => {
    if (!boundaries[start] || matchesFrom[start].some(isUnit)) return
    const kind = script === SCRIPT.digit ? UNKNOWN.number : UNKNOWN.character
    spans.push({ start, end: boundaries.indexOf(true, start + 1), kind })
    if (script === SCRIPT.kanji && text.scripts[start - 1] !== SCRIPT.digit)
      spans.push(...namesFrom(text, start, matchesFrom))
    if (script === SCRIPT.hiragana) spans.push(...cutEndingsFrom(text, start))
    if (script === SCRIPT.katakana && start >= katakana.end) {
      katakana = katakanaRunFrom(text, start)
      for (const span of katakanaSpans(katakana, matchesFrom)) spans.push(span)
    }
  })
  return spans.filter(({ start, end }) => boundaries[start] && boundaries[end])
}
