import { orderBy, uniqWith } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { DERIVED, isSpelling } from "@/lib/dictionary/form-features"
import { hasKanji } from "@/lib/japanese/characters"
import type { Match } from "@/lib/lookup/candidates/match"
import { DOUBT, HOMOPHONE_SHARE, MOST_ALTERNATIVES } from "@/lib/lookup/core/tuning"
import type { WordMatch, WordRow } from "@/lib/lookup/core/types"
import type { Rival } from "@/lib/lookup/lattice/viterbi"

export type Spot = {
  /** A word's match and then its alternatives. */
  matches: Match[]
  probability: number
  /** The other answers that come close to it, the likeliest first. */
  contenders: { match: Match; probability: number }[]
}

type Ranked = { match: Match; prior: number; probability: number }

/** 食べ and 食べました are one entry, and so are the station and the district うえの. */
function isSameEntry(a: Match, b: Match): boolean {
  if (!a.form.name || !b.form.name) return a.form.wordId === b.form.wordId
  return a.end === b.end && a.form.reading === b.form.reading
}

function isSameAnswer(a: Match, b: Match): boolean {
  return isSameEntry(a, b) && a.form.reading === b.form.reading
}

/** The longest match if it was passed over, then the same characters, then the best of each other length. */
function alternativesTo(chosen: Match, ranked: Ranked[]): Match[] {
  const bestOfEachLength = ranked.filter(
    ({ match }, at) => match.end !== chosen.end && match.end !== ranked[at - 1]?.match.end,
  )
  const sameLength = ranked.filter(({ match }) => match.end === chosen.end)
  const homographs = sameLength.filter(
    ({ match, probability }) =>
      isSpelling(match.form.features) || probability > sameLength[0].probability * HOMOPHONE_SHARE,
  )
  const longest = ranked[0].match.end > chosen.end ? [ranked[0]] : []
  return [...longest, ...homographs, ...bestOfEachLength].map(({ match }) => match)
}

/**
 * Nearly every kanji is some name, or some word without its okurigana. Those are offered only if
 * they have a chance, or as another reading of a name.
 */
function isWorthOffering(chosen: Match, { match, probability }: Ranked): boolean {
  const isListed = !match.form.name && match.form.features.derived === DERIVED.no
  if (isListed || match === chosen) return true
  return (
    probability >= DOUBT.leastForUnlisted ||
    (chosen.form.name !== undefined && match.end === chosen.end)
  )
}

export function spotOf(chosen: Match, rivals: Rival[]): Spot {
  const ranked = rivals
    .flatMap(({ candidate: { match, prior }, probability }) =>
      match ? [{ match, prior, probability }] : [],
    )
    .filter((rival) => isWorthOffering(chosen, rival))
    .sort((a, b) => b.match.end - a.match.end || b.probability - a.probability || b.prior - a.prior)
  const matches = [chosen]
  for (const match of alternativesTo(chosen, ranked)) {
    const isLongest = match === ranked[0].match && match.end > chosen.end
    if (isLongest || !matches.some((offered) => isSameEntry(match, offered))) matches.push(match)
  }

  const probabilityOf = (answer: Match) =>
    sumBy(ranked, ({ match, probability }) => (isSameAnswer(match, answer) ? probability : 0))
  const own = probabilityOf(chosen)
  const contenders = uniqWith(
    ranked.filter(({ probability }) => probability > 0).map(({ match }) => match),
    isSameAnswer,
  )
    .filter((match) => !isSameAnswer(match, chosen))
    .map((match) => ({ match, probability: probabilityOf(match) }))
    .filter(
      ({ match, probability }) =>
        probability >= own * DOUBT[isSameEntry(match, chosen) ? "closeShareInEntry" : "closeShare"],
    )
  return {
    matches: matches.slice(0, MOST_ALTERNATIVES + 1),
    probability: own,
    contenders: orderBy(contenders, ["probability"], ["desc"]),
  }
}

/** 雨 is no rival to 雨が降る: with the rows after it, it would say the same. */
function isPieceOf(piece: WordMatch, whole: WordMatch): boolean {
  return (
    piece.end < whole.end &&
    !piece.nameKind === !whole.nameKind &&
    hasKanji(piece.surface) &&
    whole.surfaceReading.startsWith(piece.surfaceReading)
  )
}

/** The spot's row. A runner-up that is close comes before the other alternatives. */
export function rowOfSpot(spot: Spot, present: (match: Match) => WordMatch | undefined): WordRow {
  const [word, ...others] = spot.matches.flatMap((match) => present(match) ?? [])
  let confidence = spot.probability
  let runnerUp: WordMatch | undefined
  for (const { match, probability } of spot.contenders) {
    const other = present(match)
    if (other && (isPieceOf(other, word) || isPieceOf(word, other))) confidence += probability
    else runnerUp ??= other
  }
  const rest = others.filter(
    ({ entry, end }) => entry.id !== runnerUp?.entry.id || end !== runnerUp.end,
  )
  return {
    ...word,
    alternatives: (runnerUp ? [runnerUp, ...rest] : rest).slice(0, MOST_ALTERNATIVES),
    confidence: Math.min(1, confidence),
    closeCall: runnerUp !== undefined,
  }
}
