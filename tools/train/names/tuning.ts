import type { NameKind } from "@/lib/dictionary/names"

// Costs are Mozc's: 500 more is e times rarer.

/** The cost of a name that Mozc lacks. */
export const UNLISTED_COST = 8000

/** Taken off for each source that agrees with Mozc, and for each e-fold of bearers. */
export const BONUS = { confirmed: 400, perBearers: 450 }

/** Mozc's counts confuse a name with a word of the same spelling: 今日 is not a common surname. */
export const ALSO_A_WORD = { below: 6500, penalty: 1500 }

/** A name is kept below this cost. Official lists are kept whole. */
export const KEPT_BELOW: Record<NameKind, number> = {
  station: Number.POSITIVE_INFINITY,
  town: Number.POSITIVE_INFINITY,
  district: Number.POSITIVE_INFINITY,
  place: 7300,
  line: 7500,
  surname: 7000,
  "given name": 6800,
  person: 7200,
  company: 7700,
  organisation: 6500,
  name: 6800,
}

/** Names in kana alone are kept only below these, since they fit ordinary text by chance. */
export const IN_KANA_BELOW = { katakana: 5800, hiragana: 4800 }

/** A further reading is kept within this of the usual one. */
export const OTHER_READINGS = { most: 3, within: 1800 }

/** A name's commonness is the number of these that its cost is below. */
export const COMMONNESS_STEPS = [6500, 5500, 4500, 3600, 2700]

/** Longer districts are a town and a quarter run together, and are found in two parts. */
export const LONGEST_DISTRICT = 6

/** A compound that JMdict lacks is kept below this cost. */
export const UNLISTED_WORD_BELOW = 8200

/** What the project's own list of companies counts as. */
export const LISTED_COMPANY = { cost: 4500, bearers: 3 }

/** A place is at least this much rarer than the town or station that is spelt alike: 下関, 小倉. */
export const OVERSHADOWED = { by: 900, ifBelow: 5500 }
