import { CATEGORIES, ROLE, USAGE } from "@/lib/dictionary/form-features"
import { SCRIPT } from "@/lib/japanese/search-text"
import { hashOf, mix } from "./weights"

/**
 * The feature templates. Weights go by a template's name, so a new or renamed one needs them to be
 * trained again (`npm run train:lookup`), as does a change to the values that it is given.
 */
const TEMPLATE_NAMES = [
  // What the dictionary and the conjugation say, wherever the word stands.
  "shapeAndCategory",
  "usageInScript",
  "priority",
  "frequency",
  "frequencyByCategory",
  "frequencyBehind",
  "shapeAndUsage",
  "oddness",
  "breadth",
  "seen",
  "seenInOtherScript",
  "rankByPrior",
  "readingRank",
  "derived",
  "derivedBetweenScripts",
  "otherScriptByFrequency",
  "lastStep",
  "ending",
  "stepAndRoles",
  "stepPair",
  "spacing",
  "spacingOfPair",
  // How a word of its kind fits the characters around it.
  "scriptBefore",
  "scriptAfter",
  "scriptsAround",
  "suffixRole",
  "prefixRole",
  "endsCompounds",
  "startsCompounds",
  "characterAfter",
  "twoCharactersAfter",
  "characterBefore",
  "characterBeforeGap",
  "firstKana",
  "lastKana",
  "firstScript",
  "placeInRun",
  "caseParticle",
  "seenInRun",
  "priorityInRegister",
  "usageInRegister",
  "onyomiBetweenScripts",
  "formInRegister",
  // The entry itself.
  "entry",
  "entrySpelling",
  "entryStep",
  "entryBefore",
  "entryAfter",
  "entryScriptBefore",
  "entryScriptAfter",
  "entryTwoBefore",
  "entryTwoAfter",
  "entryBeforeAndScript",
  "entryRunBefore",
  "entryParticle",
  "entryGoverned",
  "entryRegister",
  "entrySpacing",
  "entryTopic",
  "joint",
  // What speaks for an entry's later reading against its first.
  "reading",
  "readingBefore",
  "readingAfter",
  "readingTwoAfter",
  "readingScripts",
  "readingRegister",
  "readingTopic",
  // Names.
  "nameStanding",
  "nameShape",
  "nameCommonness",
  "nameRival",
  "nameRivalFrequency",
  "nameRivalByKind",
  "nameAgreement",
  "nameScriptsAround",
  "namePlaceInRun",
  "nameBefore",
  "nameTwoBefore",
  "nameAfter",
  "nameTwoAfter",
  "nameRivalAndAfter",
  "nameLastCharacter",
  "nameRegister",
  "nameSpacing",
  "nameTopic",
  "nameReading",
  "nameEntry",
  // Characters that are left without an entry.
  "unknown",
  "unknownLength",
  "unknownScriptsAround",
  "unknownAfter",
  "unknownFirst",
  "unknownLast",
  // The two sides of a candidate, and the link between two neighbours.
  "side",
  "kindThenKind",
  "kindThenWord",
  "wordThenKind",
  "wordThenWord",
  "kindThenShape",
  "shapeThenKind",
  "soundThenSound",
  "soundThenWord",
] as const

/** What the weights' hashes go by. Set-up refuses weights that were trained with anything else. */
export const WEIGHTS_MADE_FOR = { TEMPLATE_NAMES, CATEGORIES, ROLE, USAGE, SCRIPT }

export const TEMPLATE = Object.fromEntries(
  TEMPLATE_NAMES.map((name) => [name, hashOf(name)]),
) as Record<(typeof TEMPLATE_NAMES)[number], number>

/** A feature: its template, a hash, a character's code at most, and two small values. */
export function feature(template: number, a: number, b = 0, c = 0, d = 0): number {
  return mix(mix(template, a), b | (c << 16) | (d << 24))
}

/**
 * What the weights know about a candidate, as hashes. `general` features carry over to words that
 * training never met, and `lexical` ones name the entry. Two neighbours have one feature for each
 * index: the first one's `tail` mixed with the second one's `head`.
 */
export type CandidateFeatures = {
  general: number[]
  lexical: number[]
  head: number[]
  tail: number[]
}

/** One side of a candidate, as its neighbour sees it. */
type Side = { identity: number; kind: number; shape: number; sound: number }

export function headOf({ identity, kind, shape, sound }: Side): number[] {
  return [
    mix(TEMPLATE.kindThenKind, kind),
    mix(TEMPLATE.kindThenWord, identity),
    mix(TEMPLATE.wordThenKind, kind),
    mix(TEMPLATE.wordThenWord, identity),
    mix(TEMPLATE.kindThenShape, shape),
    mix(TEMPLATE.shapeThenKind, kind),
    mix(TEMPLATE.soundThenSound, sound),
    mix(TEMPLATE.soundThenWord, identity),
  ]
}

export function tailOf({ identity, kind, shape, sound }: Side): number[] {
  return [kind, kind, identity, identity, kind, shape, sound, sound]
}

const EDGE: Side = { identity: -1, kind: -1, shape: -1, sound: -1 }

/** How the text's ends, and the breaks in it, look to their neighbours. */
export const EDGE_FEATURES: CandidateFeatures = {
  general: [],
  lexical: [],
  head: headOf(EDGE),
  tail: tailOf(EDGE),
}
