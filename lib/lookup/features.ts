import { isCommon, ROLE } from "@/lib/dictionary/form-traits"
import { SCRIPT, type SearchText } from "@/lib/dictionary/search-text"
import { STEPS } from "./conjugation/steps"
import {
  type Candidate,
  hasScript,
  isInOtherScript,
  type SeenLevel,
  type UnknownCandidate,
  type WordCandidate,
} from "./lattice"
import { hashOf, mix } from "./weights"

// Any change here needs the weights to be trained again: `npm run train:lookup`.

/**
 * What the weights know about a candidate, as hashes. `general` features carry over to words that
 * training never met, and `lexical` ones name the entry. Two neighbours have one feature for each
 * index: the first one's `tail` mixed with the second one's `head`.
 */
export type Features = { general: number[]; lexical: number[]; head: number[]; tail: number[] }

const STEP_HASHES = Object.fromEntries(Object.keys(STEPS).map((step) => [step, hashOf(step)]))
const NUMERALS = "〇一二三四五六七八九十百千万億兆何数"
const LONGEST_LENGTH = 6
/** Kinds of neighbouring character, beyond the scripts. */
const NUMERAL = 6
const EDGE = 7

/** A feature: its template's number, then up to four values. */
function feature(template: number, a: number, b = 0, c = 0, d = 0): number {
  return mix(mix(template * 0x10001, a), b + c * 0x10000 + d * 0x1000000)
}

function kindAt({ scripts, key }: SearchText, at: number): number {
  if (scripts[at] === SCRIPT.kanji && NUMERALS.includes(key[at])) return NUMERAL
  return scripts[at] ?? EDGE
}

function codeAt({ tidy, scripts }: SearchText, at: number): number {
  return scripts[at] === SCRIPT.digit ? 0x30 : tidy.charCodeAt(at) || 0
}

function linkOf(identity: number, kind: number, shape: number) {
  return {
    head: [kind, identity, kind, identity, shape, kind].map((value, at) =>
      mix(at + 0x100000, value),
    ),
    tail: [kind, kind, identity, identity, kind, shape],
  }
}

function wordFeatures(text: SearchText, candidate: WordCandidate, seenLevel: SeenLevel): Features {
  const { start, end, match, scripts, seen, rank } = candidate
  const { wordId: id, traits } = match.form
  const { category, roles, usage, endsCompounds, startsCompounds } = traits
  const steps = match.inflection?.steps ?? []
  const lastStep = STEP_HASHES[steps[steps.length - 1]] ?? 0
  const inKanji = hasScript(scripts, SCRIPT.kanji)
  const length = Math.min(match.key.length, LONGEST_LENGTH)
  const common = isCommon(traits) ? 2 : traits.commonEntry
  const priority = traits.newsBand * 2 + traits.everyday
  const shape = scripts * 8 + length
  const inflected = Number(steps.length > 0)
  const [kindBefore, kindAfter] = [kindAt(text, start - 1), kindAt(text, end)]
  const [before, after] = [codeAt(text, start - 1), codeAt(text, end)]
  const [first, last] = [codeAt(text, start), codeAt(text, end - 1)]
  const form = lastStep || category
  const word = mix(id, Number(inKanji))

  const general = [
    feature(1, shape, category, inflected),
    feature(2, scripts, usage, Number(isInOtherScript(match, scripts)), common),
    feature(3, scripts, priority, traits.commonEntry),
    feature(4, shape, common, usage),
    feature(5, scripts, traits.irregular, traits.obscure, traits.laterReading),
    feature(6, scripts, traits.breadth, Math.min(length, 3)),
    feature(7, shape, seen),
    feature(8, usage, seenLevel(id, !inKanji), Number(seen > 0)),
    feature(9, shape, category, kindBefore),
    feature(10, shape, category, kindAfter, inflected),
    feature(11, shape, kindBefore, kindAfter, common),
    feature(12, shape, roles & (ROLE.suffix | ROLE.counter | ROLE.noun), kindBefore),
    feature(13, shape, roles & (ROLE.prefix | ROLE.noun), kindAfter),
    feature(14, shape, endsCompounds, kindBefore),
    feature(15, shape, startsCompounds, kindAfter),
    feature(16, scripts, rank, Math.min(length, 3)),
    feature(17, form, after),
    feature(18, category, before, Number(inKanji)),
    feature(19, category, inKanji ? 0 : first, kindBefore, common),
    feature(
      20,
      category,
      kindAt(text, end - 1) === SCRIPT.hiragana ? last : 0,
      inflected,
      Number(inKanji),
    ),
    feature(21, lastStep, scripts, Math.min(match.stemLength, 3), common),
    feature(22, kindAt(text, start), kindBefore, Number(match.respelt)),
    ...steps.map((step, at) =>
      feature(23, mix(STEP_HASHES[step], STEP_HASHES[steps[at - 1]] ?? 0)),
    ),
  ]
  const lexical = [
    feature(40, id),
    feature(41, mix(id, hashOf(match.key)), scripts),
    feature(42, mix(word, lastStep)),
    feature(43, word, before),
    feature(44, word, after),
    feature(45, word, kindBefore),
    feature(46, word, kindAfter),
    feature(47, mix(word, codeAt(text, start - 2)), before),
    feature(48, mix(word, codeAt(text, end + 1)), after),
    feature(49, before, first),
  ]
  const { head } = linkOf(
    word,
    category,
    mix(shape, endsCompounds + 4 * (roles & (ROLE.suffix | ROLE.counter))),
  )
  const { tail } = linkOf(
    mix(word, lastStep),
    form,
    mix(shape, startsCompounds + 4 * (roles & (ROLE.prefix | ROLE.adverb | ROLE.suru))),
  )
  return { general, lexical, head, tail }
}

function unknownFeatures(text: SearchText, { start, end, kind }: UnknownCandidate): Features {
  const script = kindAt(text, start)
  const length = Math.min(end - start, 2 * LONGEST_LENGTH)
  const type = mix(0x200000 + kind, script)
  const general = [
    feature(60, type),
    feature(61, type, length),
    feature(62, type, kindAt(text, start - 1), kindAt(text, end)),
    feature(63, type, codeAt(text, end)),
  ]
  const lexical = [feature(64, type, codeAt(text, start)), feature(65, type, codeAt(text, end - 1))]
  const identity = script === SCRIPT.none ? mix(type, codeAt(text, start)) : type
  return { general, lexical, ...linkOf(identity, type, type) }
}

export function featuresOf(text: SearchText, candidate: Candidate, seenLevel: SeenLevel): Features {
  return candidate.match
    ? wordFeatures(text, candidate, seenLevel)
    : unknownFeatures(text, candidate)
}

/** The links of the text's two ends. */
export const TEXT_EDGE = linkOf(0x300000, 0x300000, 0x300000)
