import { isSpelling } from "@/lib/dictionary/form-features"
import type { Match } from "@/lib/lookup/candidates/search"
import { HOMOGRAPH_MARGIN, MOST_ALTERNATIVES } from "@/lib/lookup/core/tuning"
import type { Choice } from "@/lib/lookup/lattice/viterbi"

/**
 * The other ways to read a word's spot. The longest match comes first if it was passed over, then
 * entries for the same characters, then the best entry of each other length.
 */
export function alternativesTo(chosen: Match, rivals: Choice["rivals"]): Match[] {
  // Two rivals that were never weighed differ by NaN, which leaves them to their priors.
  const ranked = rivals
    .flatMap(({ candidate, score }) =>
      candidate.match ? [{ match: candidate.match, prior: candidate.prior, score }] : [],
    )
    .sort((a, b) => b.match.end - a.match.end || b.score - a.score || b.prior - a.prior)
  const bestOfEachLength = ranked.filter(
    ({ match }, at) => match.end !== chosen.end && match.end !== ranked[at - 1]?.match.end,
  )
  const sameLength = ranked.filter(({ match }) => match.end === chosen.end)
  const homographs = sameLength.filter(
    ({ match, score }) =>
      isSpelling(match.form.features) || score > sameLength[0].score - HOMOGRAPH_MARGIN,
  )
  const longest = ranked[0].match.end > chosen.end ? [ranked[0]] : []

  const offered = new Set([chosen.form.wordId])
  return [...longest, ...homographs, ...bestOfEachLength]
    .map(({ match }) => match)
    .filter(({ form, end }, at) => {
      const isNew = !offered.has(form.wordId) || (at === 0 && end > chosen.end)
      offered.add(form.wordId)
      return isNew
    })
    .slice(0, MOST_ALTERNATIVES)
}
