import { DERIVED, isCommon, ROLE } from "@/lib/dictionary/form-features"
import { SCRIPT } from "@/lib/japanese/search-text"
import { STEPS } from "@/lib/lookup/deinflect/steps"
import { flanksOf, OUTSIDE, SPACING, spacingOf, type TextContext, topicsAround } from "./context"
import type { Candidate, UnknownCandidate, WordCandidate } from "./lattice"
import { nameFeatures } from "./name-features"
import { hasScript, isInOtherScript } from "./priors"
import {
  type CandidateFeatures,
  EDGE_FEATURES,
  feature,
  headOf,
  TEMPLATE as T,
  tailOf,
} from "./templates"
import { hashOf, mix } from "./weights"

const STEP_HASHES = Object.fromEntries(Object.keys(STEPS).map((step) => [step, hashOf(step)]))
const LONGEST_LENGTH = 6
const SHORT = 3
const SCRIPT_SETS = 64
const NO_ROLE = 0xff
/** From this seen level on, a word's neighbours know it by name. */
const FAMILIAR = 2

/** The few values that the templates below combine. */
function describe(around: TextContext, candidate: WordCandidate) {
  const { match, position } = candidate
  const { wordId, features: form } = match.form
  const steps = match.inflection?.steps ?? []
  const lastStep = STEP_HASHES[steps[steps.length - 1]] ?? 0
  const inKanji = Number(hasScript(candidate.scripts, SCRIPT.kanji))
  const print = candidate.scripts + SCRIPT_SETS * position
  const length = Math.min(match.key.length, LONGEST_LENGTH)
  return {
    candidate,
    form,
    steps,
    lastStep,
    inKanji,
    print,
    shape: print * 8 + length,
    shortLength: Math.min(length, SHORT),
    common: isCommon(form) ? 2 : form.commonEntry,
    inflected: Number(steps.length > 0),
    kind: lastStep || form.category + 1,
    word: mix(wordId, inKanji + position),
    asSuffix: form.roles & (ROLE.suffix | ROLE.counter | ROLE.noun),
    flanks: flanksOf(around, candidate),
    spacing: spacingOf(around, candidate),
    register: around.register[candidate.start],
    topics: candidate.isAmbiguous ? topicsAround(around, candidate) : [],
  }
}

type Description = ReturnType<typeof describe>

function ownFeatures(description: Description): number[] {
  const { candidate, form, steps, lastStep, print, shape, shortLength, common, spacing } =
    description
  const { match, seen, seenOtherwise } = candidate
  const inOtherScript = Number(isInOtherScript(match, candidate.scripts))
  const features = [
    feature(T.shapeAndCategory, shape, form.category, description.inflected, form.proper),
    feature(T.usageInScript, print, form.usage, inOtherScript, common),
    feature(T.priority, print, form.newsBand, form.everyday, form.commonEntry),
    feature(T.frequency, print, form.frequency, shortLength, Number(seen + seenOtherwise > 0)),
    feature(T.frequencyByCategory, form.category, form.frequency, description.inKanji),
    feature(T.frequencyBehind, print, candidate.frequencyBehind, shortLength),
    feature(T.shapeAndUsage, shape, common, form.usage),
    feature(T.oddness, print, form.irregular, form.obscure, form.laterReading),
    feature(T.breadth, print, form.breadth, shortLength),
    feature(T.seen, shape, seen),
    feature(T.seenInOtherScript, form.usage, seenOtherwise, Number(seen > 0)),
    feature(T.rankByPrior, print, candidate.rank, shortLength),
    feature(T.lastStep, lastStep, print, Math.min(match.stemLength, SHORT), common),
    feature(T.ending, hashOf(match.inflection?.said ?? ""), description.inKanji),
    feature(T.stepAndRoles, lastStep, form.roles, form.category),
  ]
  if (form.readingRank > 0)
    features.push(feature(T.readingRank, print, form.readingRank, shortLength))
  if (form.derived !== DERIVED.no) {
    const { kindBefore, kindAfter } = description.flanks
    features.push(
      feature(T.derived, form.derived, shortLength, form.category),
      feature(T.derivedBetweenScripts, form.derived, kindBefore, kindAfter),
    )
  }
  if (inOtherScript) features.push(feature(T.otherScriptByFrequency, shape, form.frequency))
  if (spacing !== SPACING.none)
    features.push(
      feature(T.spacing, spacing, shortLength, common),
      feature(T.spacingOfPair, form.pair),
    )
  for (let at = 0; at < steps.length; at++) {
    features.push(feature(T.stepPair, mix(STEP_HASHES[steps[at]], STEP_HASHES[steps[at - 1]] ?? 0)))
  }
  return features
}

function contextFeatures(around: TextContext, description: Description): number[] {
  const { form, inKanji, shape, common, inflected, kind, register } = description
  const { kindBefore, kindAfter, before, after } = description.flanks
  const { start, end, match, position, seen, seenOtherwise } = description.candidate
  const { category, roles } = form
  const { kinds, codes } = around
  const lastKana = kinds[end - 1] === SCRIPT.hiragana ? codes[end - 1] : 0
  const runsOn = Number(kindAfter === kinds[end - 1])
  const features = [
    feature(T.scriptBefore, shape, category, kindBefore),
    feature(T.scriptAfter, shape, category, kindAfter, inflected),
    feature(T.scriptsAround, shape, kindBefore, kindAfter, common),
    feature(T.suffixRole, shape, description.asSuffix, kindBefore),
    feature(T.prefixRole, shape, roles & (ROLE.prefix | ROLE.noun), kindAfter),
    feature(T.endsCompounds, shape, form.endsCompounds, kindBefore),
    feature(T.startsCompounds, shape, form.startsCompounds, kindAfter),
    feature(T.characterAfter, kind, after),
    feature(T.twoCharactersAfter, mix(kind, codes[end + 1] ?? 0), after),
    feature(T.characterBefore, category, before, inKanji, inflected),
    feature(T.firstKana, category, inKanji ? 0 : codes[start], kindBefore, common),
    feature(T.lastKana, category, lastKana, inflected, inKanji),
    feature(T.firstScript, kinds[start], kindBefore, Number(match.respelt)),
    feature(T.placeInRun, shape, around.intoRun[start], around.leftInRun[end - 1]),
    feature(T.caseParticle, category, around.particles[start], roles & ROLE.transitive, inflected),
    feature(T.seenInRun, shape, seen, Number(kindBefore === kinds[start]), runsOn),
    feature(T.priorityInRegister, inKanji + position, form.newsBand, form.everyday, register),
    feature(T.usageInRegister, form.usage, seenOtherwise, common, register),
    feature(T.onyomiBetweenScripts, shape, form.onyomi, kindBefore, kindAfter),
    feature(T.formInRegister, kind, inKanji, register, form.onyomi),
  ]
  if (kindBefore === OUTSIDE && start > 1) {
    features.push(feature(T.characterBeforeGap, category, codes[start - 2], inflected))
  }
  return features
}

function lexicalFeatures(around: TextContext, description: Description): number[] {
  const { word, register, spacing, topics } = description
  const { kindBefore, kindAfter, before, after } = description.flanks
  const { start, end, match, position } = description.candidate
  const { wordId, reading } = match.form
  const { codes } = around
  const kindTwoBack = around.kinds[start - 2] ?? OUTSIDE
  const features = [
    feature(T.entry, wordId, position),
    feature(T.entrySpelling, mix(wordId, hashOf(match.key)), description.print),
    feature(T.entryStep, mix(word, description.lastStep)),
    feature(T.entryBefore, word, before),
    feature(T.entryAfter, word, after),
    feature(T.entryScriptBefore, word, kindBefore),
    feature(T.entryScriptAfter, word, kindAfter),
    feature(T.entryTwoBefore, mix(word, codes[start - 2] ?? 0), before),
    feature(T.entryTwoAfter, mix(word, codes[end + 1] ?? 0), after),
    feature(T.entryBeforeAndScript, word, before, kindTwoBack),
    feature(T.entryRunBefore, word, around.intoRun[start - 2] ?? 0, kindTwoBack),
    feature(T.entryParticle, word, around.particles[start]),
    feature(T.entryGoverned, word, around.governed[start]),
    feature(T.entryRegister, word, register),
    feature(T.joint, before, codes[start]),
  ]
  if (spacing > SPACING.wrapped) features.push(feature(T.entrySpacing, word))
  for (const topic of topics) features.push(feature(T.entryTopic, mix(wordId, topic)))
  if (!reading) return features

  const said = mix(wordId, hashOf(reading))
  return features.concat(
    feature(T.reading, mix(said, hashOf(match.key)), position),
    feature(T.readingBefore, said, before),
    feature(T.readingAfter, said, after),
    feature(T.readingTwoAfter, mix(said, codes[end + 1] ?? 0), after),
    feature(T.readingScripts, said, kindBefore, kindAfter),
    feature(T.readingRegister, said, register),
    topics.map((topic) => feature(T.readingTopic, mix(said, topic))),
  )
}

function wordFeatures(around: TextContext, candidate: WordCandidate): CandidateFeatures {
  const description = describe(around, candidate)
  const { form, shape, inflected, word, inKanji } = description
  const identity = candidate.seen >= FAMILIAR ? word : mix(form.category, inKanji)
  const sound = feature(T.side, shape, form.onyomi, inflected)
  const leads = inflected ? NO_ROLE : form.roles & (ROLE.prefix | ROLE.adverb | ROLE.suru)
  return {
    general: ownFeatures(description).concat(contextFeatures(around, description)),
    lexical: lexicalFeatures(around, description),
    head: headOf({
      identity,
      kind: form.category + 1,
      shape: feature(T.side, shape, form.endsCompounds, description.asSuffix),
      sound,
    }),
    tail: tailOf({
      identity: mix(identity, description.lastStep),
      kind: description.kind,
      shape: feature(T.side, shape, form.startsCompounds, leads),
      sound,
    }),
  }
}

function unknownFeatures(around: TextContext, candidate: UnknownCandidate): CandidateFeatures {
  const { kinds, codes } = around
  const { start, end, kind } = candidate
  if (kinds[start] === OUTSIDE) return EDGE_FEATURES

  const { kindBefore, kindAfter, after } = flanksOf(around, candidate)
  const type = feature(T.unknown, kind, kinds[start])
  const general = [
    type,
    feature(T.unknownLength, type, Math.min(end - start, 2 * LONGEST_LENGTH)),
    feature(T.unknownScriptsAround, type, kindBefore, kindAfter),
    feature(T.unknownAfter, type, after),
  ]
  const lexical = [
    feature(T.unknownFirst, type, codes[start]),
    feature(T.unknownLast, type, codes[end - 1]),
  ]
  const identity = kinds[start] === SCRIPT.none ? mix(type, codes[start]) : type
  const side = { identity, kind: type, shape: type, sound: type }
  return { general, lexical, head: headOf(side), tail: tailOf(side) }
}

export function candidateFeaturesOf(around: TextContext, candidate: Candidate): CandidateFeatures {
  if (!candidate.match) return unknownFeatures(around, candidate)
  const { name } = candidate.match.form
  return name ? nameFeatures(around, candidate, name) : wordFeatures(around, candidate)
}
