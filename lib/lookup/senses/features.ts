import type { Sense } from "@/lib/dictionary/types"
import type { WordMatch } from "@/lib/lookup/core/types"
import { hashOf, mix } from "@/lib/lookup/lattice/weights"
import { type Context, type Neighbour, scriptOf } from "./context"
import { dot, type GlossProfile, profileOf } from "./glosses"
import { DIMENSIONS, type GlossVectors } from "./model"
import { SENSES } from "./tuning"

const TEMPLATE_NAMES = [
  "rank",
  "rankInForm",
  "rankAmong",
  "tag",
  "tagInScript",
  "partOfSpeechInSetting",
  "crossReference",
  "similarity",
  "glossOverlap",
  "sense",
  "senseInSetting",
  "senseAfterWord",
  "senseBeforeWord",
  "senseInBox",
  "gloss",
] as const
const TEMPLATE = Object.fromEntries(TEMPLATE_NAMES.map((name) => [name, hashOf(name)])) as Record<
  (typeof TEMPLATE_NAMES)[number],
  number
>

/** Set-up refuses a model that was trained for anything else. */
export const MODEL_MADE_FOR = { templates: TEMPLATE_NAMES, dimensions: DIMENSIONS }

/** Later ranks and longer lists of senses count as these. */
const LAST_RANK = 6
const LAST_EARLY_RANK = 2

const REFERENCE = { toItself: 0, toPrintedPhrase: 1, toNeighbour: 2, toCompound: 3, other: 4 }

export type AddFeature = (feature: number, value: number) => void

/** One sense of one entry. Its weight is above zero if training has seen the sense meant. */
export function senseFeature(word: WordMatch, { key }: GlossProfile): number {
  return mix(mix(TEMPLATE.sense, word.entry.id), key)
}

/** One gloss of one sense. Its weight grows with how often the training texts' labels name it. */
export function glossFeature(entryId: number, sense: Sense, gloss: string): number {
  return mix(mix(mix(TEMPLATE.gloss, entryId), hashOf(sense.gloss[0])), hashOf(gloss))
}

/** What a sense's note or cross-reference has to do with the text: "see 生ビール", beside ビール. */
function referenceOf(related: string, { entry, surface }: WordMatch, context: Context): number {
  if (related === entry.headword) return REFERENCE.toItself
  if (related.includes(surface) && context.text.includes(related)) return REFERENCE.toPrintedPhrase
  const isNamed = ({ word }: Neighbour) =>
    related.includes(word.entry.headword) &&
    (word.surface.length > 1 || scriptOf(word.surface) === "kanji")
  if (context.box.some(isNamed)) return REFERENCE.toNeighbour
  return related.includes(entry.headword) ? REFERENCE.toCompound : REFERENCE.other
}

/** How near the sense's English is to its neighbours'. This holds for words that training lacks. */
function addGlossFeatures({ vector, stems }: GlossProfile, context: Context, add: AddFeature) {
  const similarity = (neighbour?: Neighbour) => (neighbour ? dot(vector, neighbour.vector) : 0)
  const overlaps = (neighbour?: Neighbour) => neighbour?.stems.some((stem) => stems.includes(stem))
  const { before, after, box, topic } = context
  const similarities = [
    similarity(before),
    similarity(after),
    dot(vector, topic),
    Math.max(0, ...box.map(similarity)),
  ]
  similarities.forEach((value, which) => {
    add(mix(TEMPLATE.similarity, which), value * SENSES.similarityScale)
  })
  if (overlaps(before)) add(mix(TEMPLATE.glossOverlap, 0), 1)
  if (overlaps(after)) add(mix(TEMPLATE.glossOverlap, 1), 1)
  if (box.some(overlaps)) add(mix(TEMPLATE.glossOverlap, 2), 1)
}

/** Gives a function that lists the features of each of the word's senses in its context. */
export function senseFeaturesOf(vectors: GlossVectors, word: WordMatch, context: Context) {
  const { entry, steps, quantity, surface } = word
  const { before, after, box } = context
  const script = hashOf(scriptOf(surface.slice(word.start - word.end)))
  const form = hashOf(quantity ? "counted" : steps.length > 0 ? "conjugated" : "plain")
  const [left, right] = [`${context.left}_`, `_${context.right}`].map(hashOf)
  const setting = [script, form, left, right]
  const grammar = [...setting, mix(left, right), hashOf(steps[steps.length - 1]?.name ?? "")]
  const lexical = [...setting, hashOf(entry.headword)]
  const among = mix(Math.min(entry.senses.length, LAST_RANK), Number(entry.common))

  return (sense: Sense, rank: number, add: AddFeature): void => {
    const earlyRank = Math.min(rank, LAST_EARLY_RANK)
    add(mix(TEMPLATE.rank, Math.min(rank, LAST_RANK)), 1)
    add(mix(mix(mix(TEMPLATE.rankInForm, earlyRank), form), script), 1)
    add(mix(mix(TEMPLATE.rankAmong, earlyRank), among), 1)
    for (const tag of sense.tags ?? []) {
      add(mix(TEMPLATE.tag, hashOf(tag)), 1)
      add(mix(mix(TEMPLATE.tagInScript, hashOf(tag)), script), 1)
    }
    for (const code of sense.pos) {
      const part = mix(TEMPLATE.partOfSpeechInSetting, hashOf(code))
      for (const cue of grammar) add(mix(part, cue), 1 / Math.sqrt(sense.pos.length))
    }
    for (const related of sense.related ?? []) {
      add(mix(mix(TEMPLATE.crossReference, referenceOf(related, word, context)), script), 1)
    }
    const profile = profileOf(vectors, sense)
    addGlossFeatures(profile, context, add)

    const own = senseFeature(word, profile)
    const addOwn = (template: number, cue: number, value = 1) =>
      add(mix(mix(own, template), cue), value)
    add(own, 1)
    for (const cue of lexical) addOwn(TEMPLATE.senseInSetting, cue)
    if (before) addOwn(TEMPLATE.senseAfterWord, before.word.entry.id)
    if (after) addOwn(TEMPLATE.senseBeforeWord, after.word.entry.id)
    for (const { word } of box)
      addOwn(TEMPLATE.senseInBox, word.entry.id, 1 / Math.sqrt(box.length))
  }
}
