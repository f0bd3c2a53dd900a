import { categoryOf, isCommon, ROLE, USAGE } from "@/lib/dictionary/form-features"
import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/search"
import { AFFIX_POSITION } from "@/lib/lookup/core/affix-position"
import { PRIOR } from "@/lib/lookup/core/tuning"
import type { Span } from "@/lib/lookup/core/types"

const OBJECT_IN_KANA = /^[ぁ-ゖ]{3,}を/
const MOST_FAMILIAR = 5

export function hasScript(scripts: number, script: number): boolean {
  return (scripts & (1 << script)) !== 0
}

/** Printed in katakana but listed in hiragana, or the other way about. */
export function isInOtherScript({ form }: Match, scripts: number): boolean {
  return hasScript(scripts, SCRIPT.katakana) !== (form.features.katakana === 1)
}

function gapCost({ gaps }: SearchText, { start, end }: Span): number {
  let cost = 0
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
function familiarityOf({ form: { features } }: Match, position: number, seen: number): number {
  if (position === AFFIX_POSITION.suffix) return features.endsCompounds
  if (position === AFFIX_POSITION.prefix) return features.startsCompounds
  return position === AFFIX_POSITION.counter && features.roles & ROLE.counter ? MOST_FAMILIAR : seen
}

/** A match's score before any trained weight. The last three are those of its candidate. */
export function priorOf(
  text: SearchText,
  match: Match,
  scripts: number,
  position: number,
  seen: number,
): number {
  const { features } = match.form
  const isFunctionWord = features.roles & ROLE.helper && features.usage >= USAGE.usuallyKana
  return (
    PRIOR.word +
    gapCost(text, match) +
    (match.form.name ? 0.5 * match.form.name.commonness - match.form.name.rank - 1 : 0) +
    PRIOR.perFamiliarity * familiarityOf(match, position, seen) +
    PRIOR.perCharacter * (match.end - match.start) +
    PRIOR.readingRank[features.readingRank] +
    PRIOR.usage[features.usage] +
    PRIOR.commonEntry * features.commonEntry +
    PRIOR.perNewsBand * features.newsBand +
    PRIOR.irregular * features.irregular +
    PRIOR.obscure * features.obscure +
    (isCommon(features) ? PRIOR.commonForm : 0) +
    (isFunctionWord ? PRIOR.functionWordInKana : 0) +
    (isInOtherScript(match, scripts) ? PRIOR.otherScript : 0) +
    (match.inflection ? PRIOR.perStep : 0) +
    (buriesNoun(match) ? PRIOR.buriedNoun : 0) +
    (match.respelt ? PRIOR.respelt : 0)
  )
}
