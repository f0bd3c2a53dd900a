import { ROLE } from "@/lib/dictionary/form-traits"
import { BOND, type Candidate } from "./lattice"
import { SUFFIX_READING } from "./tuning"

/**
 * Added after training, which leaves a kanji's readings nearly tied where it follows a noun. Print
 * wants the suffix there: 試合後 ends in ご, not あと. A noun that is also an adverb stands apart
 * from what follows it: 今日家に帰る.
 */
export function suffixBonus(
  previous: Candidate | undefined,
  candidate: Candidate | undefined,
): number {
  if (!candidate?.match || candidate.bond !== BOND.toWordBefore) return 0
  if (previous?.match && previous.match.form.traits.roles & ROLE.adverb) return 0
  const { onyomi, roles, endsCompounds } = candidate.match.form.traits
  const isSuffix = onyomi && roles & (ROLE.suffix | ROLE.counter)
  return isSuffix && endsCompounds >= SUFFIX_READING.leastCompounds ? SUFFIX_READING.bonus : 0
}
