import { isSpelling } from "@/lib/dictionary/form-features"
import type { StoredSense } from "@/lib/dictionary/stored-word"
import { classBitsOf } from "@/lib/dictionary/word-classes"
import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/search"
import { AFFIX_POSITION, affixPositionOf } from "@/lib/lookup/core/affix-position"

export type SenseTest = (sense: StoredSense) => boolean

const WEEKDAY = /^[月火水木金土日]$/
const AMONG_WEEKDAYS = /\(.\)|[月火水木金土日][・〜、/][月火水木金土日祝]/
const WEEKDAY_GLOSS = /^(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day$/
const WEEKDAY_REACH = 2

function isWeekday({ normalised }: SearchText, { key, start, end }: Match): boolean {
  const around = normalised.slice(Math.max(0, start - WEEKDAY_REACH), end + WEEKDAY_REACH)
  return WEEKDAY.test(key) && AMONG_WEEKDAYS.test(around)
}

function hasPartOfSpeech(...codes: string[]): SenseTest {
  return ({ pos }) => pos.some((code) => codes.includes(code))
}

/** Which senses to put first: 本 counts after a number, くれる helps after て, and (金) is Friday. */
export function senseTestFor(
  text: SearchText,
  match: Match,
  previous: Match | undefined,
  isCounting: boolean,
): SenseTest {
  if (isCounting) return hasPartOfSpeech("ctr")
  if (match.inflection === undefined) {
    if (isWeekday(text, match)) return ({ gloss }) => WEEKDAY_GLOSS.test(gloss[0])
    const position = affixPositionOf(text, match)
    if (position === AFFIX_POSITION.suffix) return hasPartOfSpeech("suf", "n-suf")
    if (position === AFFIX_POSITION.prefix) return hasPartOfSpeech("pref", "n-pref")
  }
  const followsTe = previous?.inflection?.steps.slice(-1)[0] === "te"
  if (followsTe && !isSpelling(match.form.features)) {
    return hasPartOfSpeech("aux-v")
  }
  return ({ pos }) => match.classes !== 0 && (classBitsOf(match.key, pos) & match.classes) !== 0
}
