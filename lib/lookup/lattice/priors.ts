import { categoryOf, isCommon, ROLE, USAGE } from "@/lib/dictionary/form-features"
import type { Name } from "@/lib/dictionary/names"
import { GAP, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { AFFIX_POSITION } from "@/lib/lookup/core/affix-position"
import { PRIOR } from "@/lib/lookup/core/tuning"

/** The parts of a candidate that its prior goes by. */
type Placed = {
  match: Match
  scripts: number
  position: number
  seen: number
  seenOtherwise: number
}

const OBJECT_IN_KANA = /^[ぁ-ゖ]{3,}を/
const MOST_FAMILIAR = 5

export function hasScript(scripts: number, script: number): boolean {
  return (scripts & (1 << script)) !== 0
}

/** Printed in katakana but listed in hiragana, or the other way about. */
export function isInOtherScript({ form }: Match, scripts: number): boolean {
  return hasScript(scripts, SCRIPT.katakana) !== (form.features.katakana === 1)
}

function gapCost({ gaps }: SearchText, { start, end, form }: Match): number {
  let cost = form.features.pair && gaps[start + 1] === GAP.space ? PRIOR.spreadPair : 0
  for (let at = start + 1; at < end; at++) cost += PRIOR.acrossGap[gaps[at]]
  return cost
}

/** An uncommon phrase should not hide a noun in kana, which is hard to spot. */
function buriesNoun({ key, form: { features } }: Match): boolean {
  const isVariant =
    features.usage === USAGE.otherSpelling && !features.commonEntry && !features.katakana
  return isVariant && categoryOf(features) === "verbPhrase" && OBJECT_IN_KANA.test(key)
}

/** How used the word is to this position, from 0 to 5: on its own, or against a neighbour. */
function familiarityOf({ match, position, seen, seenOtherwise, scripts }: Placed): number {
  const { features } = match.form
  if (position === AFFIX_POSITION.suffix) return features.endsCompounds
  if (position === AFFIX_POSITION.prefix) return features.startsCompounds
  if (position === AFFIX_POSITION.counter && features.roles & ROLE.counter) return MOST_FAMILIAR
  // いぬ is likelier for how often 犬 was met.
  const isInKana = match.stemLength > 1 && !hasScript(scripts, SCRIPT.kanji)
  return isInKana ? Math.max(seen, Math.ceil(seenOtherwise / 2)) : seen
}

function wordPrior(placed: Placed): number {
  const { match, scripts } = placed
  const { features } = match.form
  const isFunctionWord = features.roles & ROLE.helper && features.usage >= USAGE.usuallyKana
  const isRareLoanword =
    features.katakana && features.usage === USAGE.onlyKana && !features.commonEntry
  return (
    PRIOR.word +
    PRIOR.perFamiliarity * familiarityOf(placed) +
    PRIOR.readingRank[features.readingRank] +
    PRIOR.usage[features.usage] +
    PRIOR.commonEntry * features.commonEntry +
    PRIOR.perNewsBand * features.newsBand +
    PRIOR.perFrequency * features.frequency +
    PRIOR.irregular * features.irregular +
    PRIOR.obscure * features.obscure +
    (isCommon(features) ? PRIOR.commonForm : 0) +
    (isFunctionWord ? PRIOR.functionWordInKana : 0) +
    (isInOtherScript(match, scripts) ? PRIOR.otherScript : 0) +
    (isRareLoanword && !hasScript(scripts, SCRIPT.katakana) ? PRIOR.rareLoanwordInHiragana : 0) +
    (match.inflection ? PRIOR.perStep : 0) +
    (buriesNoun(match) ? PRIOR.buriedNoun : 0) +
    (match.respelt ? PRIOR.respelt : 0)
  )
}

function namePrior({ commonness, rank }: Name): number {
  return PRIOR.name + PRIOR.perCommonness * commonness + PRIOR.perNameRank * rank
}

/** A match's score before any trained weight. */
export function priorOf(text: SearchText, placed: Placed): number {
  const { match } = placed
  return (
    (match.form.name ? namePrior(match.form.name) : wordPrior(placed)) +
    gapCost(text, match) +
    PRIOR.perCharacter * (match.end - match.start)
  )
}
