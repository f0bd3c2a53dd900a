import { maxBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { isSpelling } from "@/lib/dictionary/form-features"
import type { Match } from "@/lib/lookup/candidates/search"
import { DOUBT, HOMOPHONE_SHARE, MOST_ALTERNATIVES } from "@/lib/lookup/core/tuning"
import type { Rival } from "@/lib/lookup/lattice/viterbi"

/** A word's match and then its alternatives, with how sure the choice between them is. */
export type Spot = { matches: Match[]; confidence: number; closeCall: boolean }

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

/** Nearly every kanji is some name, so one is offered only with some chance, or beside a name. */
function isWorthOffering(chosen: Match, { match, probability }: Ranked): boolean {
  if (!match.form.name) return true
  return (
    probability >= DOUBT.leastForName ||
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
  const probabilityOf = (answer: Match) =>
    sumBy(ranked, ({ match, probability }) => (isSameAnswer(match, answer) ? probability : 0))
  const confidence = Math.min(1, probabilityOf(chosen))

  const others = ranked.filter(({ match }) => !isSameAnswer(match, chosen))
  const runnerUp = maxBy(others, ({ probability }) => probability)?.match
  const closeCall =
    runnerUp !== undefined && probabilityOf(runnerUp) >= DOUBT.closeShare * confidence
  const matches = [chosen]
  if (closeCall) matches.push(runnerUp)
  for (const match of alternativesTo(chosen, ranked)) {
    const isLongest =
      match === ranked[0].match && match.end > chosen.end && !matches.includes(match)
    if (isLongest || !matches.some((offered) => isSameEntry(match, offered))) matches.push(match)
  }
  return { matches: matches.slice(0, MOST_ALTERNATIVES + 1), confidence, closeCall }
}
