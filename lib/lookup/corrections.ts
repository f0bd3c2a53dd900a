import { categoryOf, ROLE, USAGE } from "@/lib/dictionary/form-traits"
import { BOND, type Candidate } from "./lattice"
import { CORRECTIONS } from "./tuning"

// These are added after training, where it leaves a choice open that a learner cares about.

/**
 * Print wants a kanji's suffix reading after a noun: 試合後 ends in ご, not あと. A noun that is also
 * an adverb stands apart from what follows it: 今日家に帰る.
 */
export function suffixBonus(previous?: Candidate, candidate?: Candidate): number {
  if (!candidate?.match || candidate.bond !== BOND.toWordBefore) return 0
  if (previous?.match && previous.match.form.traits.roles & ROLE.adverb) return 0
  const { onyomi, roles, endsCompounds } = candidate.match.form.traits
  const isSuffix = onyomi && roles & (ROLE.suffix | ROLE.counter)
  return isSuffix && endsCompounds >= CORRECTIONS.leastCompounds ? CORRECTIONS.suffixReading : 0
}

const OBJECT_IN_KANA = /^[ぁ-ゖ]{3,}を/

/** The labels accept a phrase or its words. An uncommon one should not bury a noun in kana. */
export function phrasePenalty({ match }: Candidate): number {
  if (!match || categoryOf(match.form.traits) !== "verbPhrase") return 0
  const { usage, commonEntry, katakana } = match.form.traits
  const isVariant = usage === USAGE.otherSpelling && !commonEntry && !katakana
  return isVariant && OBJECT_IN_KANA.test(match.key) ? CORRECTIONS.buriedNoun : 0
}
