import { NAME_KINDS, type Name } from "@/lib/dictionary/names"
import { flanksOf, OUTSIDE, spacingOf, type TextContext, topicsAround } from "./context"
import type { WordCandidate } from "./lattice"
import { type CandidateFeatures, feature, headOf, TEMPLATE as T, tailOf } from "./templates"
import { hashOf, mix } from "./weights"

const KIND_HASHES = Object.fromEntries(NAME_KINDS.map((kind) => [kind, hashOf(kind)]))
const ANY_NAME = hashOf("any name")
const LONGEST_LENGTH = 5
const LAST_RANK = 2

/** A name is judged by its kind and standing, the word that it would displace, and cues such as さん. */
export function nameFeatures(
  around: TextContext,
  candidate: WordCandidate,
  name: Name,
): CandidateFeatures {
  const { start, end, match, scripts, displaces, agreement } = candidate
  const { commonness } = name
  const { codes, kinds } = around
  const kind = KIND_HASHES[name.kind]
  const rank = Math.min(name.rank, LAST_RANK)
  const length = Math.min(end - start, LONGEST_LENGTH)
  const shape = scripts * 8 + length
  const { kindBefore, kindAfter, before, after } = flanksOf(around, candidate)
  // A title may follow a space: 山田 様.
  const cueAt = kinds[end] === OUTSIDE ? end + 1 : end
  const cue = codes[cueAt] ?? 0
  const general = [
    feature(T.nameStanding, kind, commonness, rank),
    feature(T.nameShape, kind, shape),
    feature(T.nameCommonness, shape, commonness),
    feature(T.nameRival, shape, displaces, commonness),
    feature(T.nameRivalFrequency, candidate.displacedFrequency, commonness, Math.min(length, 2)),
    feature(T.nameRivalByKind, kind, displaces, length),
    feature(T.nameAgreement, agreement, rank),
    feature(T.nameScriptsAround, kind, kindBefore, kindAfter),
    feature(T.nameScriptsAround, shape, kindBefore, kindAfter),
    feature(T.namePlaceInRun, shape, around.intoRun[start], around.leftInRun[end - 1]),
    feature(T.nameBefore, kind, before),
    feature(T.nameTwoBefore, mix(kind, codes[start - 2] ?? 0), before),
    feature(T.nameAfter, kind, cue),
    feature(T.nameTwoAfter, mix(kind, codes[cueAt + 1] ?? 0), cue),
    feature(T.nameRivalAndAfter, displaces, after),
    feature(T.nameLastCharacter, kind, codes[end - 1], Number(length > 2)),
    feature(T.nameRegister, kind, around.register[start]),
    feature(T.nameSpacing, spacingOf(around, candidate), length),
    ...topicsAround(around, candidate).map((topic) => feature(T.nameTopic, mix(kind, topic))),
  ]
  const lexical = [
    feature(T.nameReading, mix(hashOf(match.key), hashOf(name.reading))),
    feature(T.nameEntry, match.form.wordId),
  ]
  const side = {
    identity: kind,
    kind: ANY_NAME,
    shape: mix(kind, length),
    sound: mix(ANY_NAME, shape),
  }
  return { general, lexical, head: headOf(side), tail: tailOf(side) }
}
