import { isCommon, ROLE } from "@/lib/dictionary/form-features"
import { SCRIPT } from "@/lib/japanese/search-text"
import { STEPS } from "@/lib/lookup/deinflect/steps"
import { OUTSIDE, type Surroundings } from "./context"
import type { Candidate, UnknownCandidate, WordCandidate } from "./lattice"
import { hasScript, isInOtherScript } from "./priors"
import { hashOf, mix } from "./weights"

// Any change here needs the weights to be trained again: `npm run train:lookup`.

/**
 * What the weights know about a candidate, as hashes. `general` features carry over to words that
 * training never met, and `lexical` ones name the entry. Two neighbours have one feature for each
 * index: the first one's `tail` mixed with the second one's `head`.
 */
type Features = { general: number[]; lexical: number[]; head: number[]; tail: number[] }

/** One side of a candidate, as its neighbour sees it. */
type Side = { identity: number; kind: number; shape: number; sound: number }

const EDGE: Side = { identity: -1, kind: -1, shape: -1, sound: -1 }
const STEP_HASHES = Object.fromEntries(Object.keys(STEPS).map((step) => [step, hashOf(step)]))
const LONGEST_LENGTH = 6
const SHORT = 3
const SCRIPT_SETS = 64
const NO_ROLE = 0xff
/** From this seen level on, a word's neighbours know it by name. */
const FAMILIAR = 2

/** A feature: its template's number, a hash, a character's code at most, and two small values. */
function feature(template: number, a: number, b = 0, c = 0, d = 0): number {
  return mix(mix(template * 0x10001, a), b | (c << 16) | (d << 24))
}

function headOf({ identity, kind, shape, sound }: Side): number[] {
  return [
    mix(1, kind),
    mix(2, identity),
    mix(3, kind),
    mix(4, identity),
    mix(5, shape),
    mix(6, kind),
    mix(7, sound),
    mix(8, identity),
  ]
}

function tailOf({ identity, kind, shape, sound }: Side): number[] {
  return [kind, kind, identity, identity, kind, shape, sound, sound]
}

/** The few values that the templates below combine. */
function describe({ kinds, codes }: Surroundings, candidate: WordCandidate) {
  const { start, end, match, position } = candidate
  const { wordId, features } = match.form
  const steps = match.inflection?.steps ?? []
  const lastStep = STEP_HASHES[steps[steps.length - 1]] ?? 0
  const inKanji = Number(hasScript(candidate.scripts, SCRIPT.kanji))
  const print = candidate.scripts + SCRIPT_SETS * position
  const length = Math.min(match.key.length, LONGEST_LENGTH)
  return {
    candidate,
    features,
    steps,
    lastStep,
    inKanji,
    print,
    shape: print * 8 + length,
    shortLength: Math.min(length, SHORT),
    common: isCommon(features) ? 2 : features.commonEntry,
    inflected: Number(steps.length > 0),
    form: lastStep || features.category + 1,
    word: mix(wordId, inKanji + position),
    asSuffix: features.roles & (ROLE.suffix | ROLE.counter | ROLE.noun),
    kindBefore: kinds[start - 1] ?? OUTSIDE,
    kindAfter: kinds[end] ?? OUTSIDE,
    before: codes[start - 1] ?? 0,
    after: codes[end] ?? 0,
  }
}

type Description = ReturnType<typeof describe>

/** What the dictionary and the conjugation say, wherever the word stands. */
function ownFeatures(description: Description): number[] {
  const { candidate, features, steps, lastStep, print, shape, shortLength, common } = description
  const { match, seen } = candidate
  return [
    feature(1, shape, features.category, description.inflected),
    feature(2, print, features.usage, Number(isInOtherScript(match, candidate.scripts)), common),
    feature(3, print, features.newsBand, features.everyday, features.commonEntry),
    feature(4, shape, common, features.usage),
    feature(5, print, features.irregular, features.obscure, features.laterReading),
    feature(6, print, features.breadth, shortLength),
    feature(7, shape, seen),
    feature(8, features.usage, candidate.seenOtherwise, Number(seen > 0)),
    feature(16, print, candidate.rank, shortLength),
    feature(21, lastStep, print, Math.min(match.stemLength, SHORT), common),
    feature(31, hashOf(match.inflection?.said ?? ""), description.inKanji),
    feature(32, lastStep, features.roles, features.category),
    ...steps.map((step, at) =>
      feature(23, mix(STEP_HASHES[step], STEP_HASHES[steps[at - 1]] ?? 0)),
    ),
  ]
}

/** How a word of this kind fits the characters around it. */
function contextFeatures(around: Surroundings, description: Description): number[] {
  const { features, inKanji, shape, common, inflected, form } = description
  const { kindBefore, kindAfter, before, after } = description
  const { start, end, match, position, seen } = description.candidate
  const { category, roles } = features
  const { kinds, codes } = around
  const lastKana = kinds[end - 1] === SCRIPT.hiragana ? codes[end - 1] : 0
  const runsOn = Number(kindAfter === kinds[end - 1])
  return [
    feature(9, shape, category, kindBefore),
    feature(10, shape, category, kindAfter, inflected),
    feature(11, shape, kindBefore, kindAfter, common),
    feature(12, shape, description.asSuffix, kindBefore),
    feature(13, shape, roles & (ROLE.prefix | ROLE.noun), kindAfter),
    feature(14, shape, features.endsCompounds, kindBefore),
    feature(15, shape, features.startsCompounds, kindAfter),
    feature(17, form, after),
    feature(18, category, before, inKanji, inflected),
    feature(19, category, inKanji ? 0 : codes[start], kindBefore, common),
    feature(20, category, lastKana, inflected, inKanji),
    feature(22, kinds[start], kindBefore, Number(match.respelt)),
    feature(24, shape, around.intoRun[start], around.leftInRun[end - 1]),
    feature(25, category, around.particles[start], roles & ROLE.transitive, inflected),
    feature(26, mix(form, codes[end + 1] ?? 0), after),
    feature(27, shape, seen, Number(kindBefore === kinds[start]), runsOn),
    feature(28, inKanji + position, features.newsBand, features.everyday, around.formality[start]),
    feature(29, shape, features.onyomi, kindBefore, kindAfter),
    feature(30, form, inKanji, around.formality[start], features.onyomi),
  ]
}

function lexicalFeatures(around: Surroundings, description: Description): number[] {
  const { word, before, after } = description
  const { start, end, match, position } = description.candidate
  const { codes } = around
  const kindTwoBack = around.kinds[start - 2] ?? OUTSIDE
  return [
    feature(40, match.form.wordId, position),
    feature(41, mix(match.form.wordId, hashOf(match.key)), description.print),
    feature(42, mix(word, description.lastStep)),
    feature(43, word, before),
    feature(44, word, after),
    feature(45, word, description.kindBefore),
    feature(46, word, description.kindAfter),
    feature(47, mix(word, codes[start - 2] ?? 0), before),
    feature(48, mix(word, codes[end + 1] ?? 0), after),
    feature(49, before, codes[start]),
    feature(50, word, around.particles[start]),
    feature(51, word, around.formality[start]),
    feature(52, word, before, kindTwoBack),
    feature(53, word, around.intoRun[start - 2] ?? 0, kindTwoBack),
    feature(54, word, around.governed[start]),
  ]
}

function wordFeatures(around: Surroundings, candidate: WordCandidate): Features {
  const description = describe(around, candidate)
  const { features, shape, inflected, word, inKanji } = description
  const identity = candidate.seen >= FAMILIAR ? word : mix(features.category, inKanji)
  const sound = feature(0, shape, features.onyomi, inflected)
  const leads = inflected ? NO_ROLE : features.roles & (ROLE.prefix | ROLE.adverb | ROLE.suru)
  return {
    general: ownFeatures(description).concat(contextFeatures(around, description)),
    lexical: lexicalFeatures(around, description),
    head: headOf({
      identity,
      kind: features.category + 1,
      shape: feature(0, shape, features.endsCompounds, description.asSuffix),
      sound,
    }),
    tail: tailOf({
      identity: mix(identity, description.lastStep),
      kind: description.form,
      shape: feature(0, shape, features.startsCompounds, leads),
      sound,
    }),
  }
}

function unknownFeatures(
  { kinds, codes }: Surroundings,
  { start, end, kind }: UnknownCandidate,
): Features {
  const type = feature(60, kind, kinds[start])
  const general = [
    type,
    feature(61, type, Math.min(end - start, 2 * LONGEST_LENGTH)),
    feature(62, type, kinds[start - 1] ?? OUTSIDE, kinds[end] ?? OUTSIDE),
    feature(63, type, codes[end] ?? 0),
  ]
  const lexical = [feature(64, type, codes[start]), feature(65, type, codes[end - 1])]
  const identity = kinds[start] === SCRIPT.none ? mix(type, codes[start]) : type
  const side = kinds[start] === OUTSIDE ? EDGE : { identity, kind: type, shape: type, sound: type }
  return { general, lexical, head: headOf(side), tail: tailOf(side) }
}

export function featuresOf(around: Surroundings, candidate: Candidate): Features {
  return candidate.match ? wordFeatures(around, candidate) : unknownFeatures(around, candidate)
}

/** How the text's two ends look to their neighbours. */
export const TEXT_EDGE = { head: headOf(EDGE), tail: tailOf(EDGE) }
