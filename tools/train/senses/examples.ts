import { partition } from "es-toolkit/array"
import { z } from "zod"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { isObscure } from "@/lib/dictionary/stored-word"
import type { Sense } from "@/lib/dictionary/types"
import type { WordMatch } from "@/lib/lookup/core/types"
import { type Context, contextsOf } from "@/lib/lookup/senses/context"
import { glossFeature, senseFeaturesOf } from "@/lib/lookup/senses/features"
import { withoutBrackets } from "@/lib/lookup/senses/glosses"
import { type GlossVectors, packSenseModel } from "@/lib/lookup/senses/model"
import { lookUpWords } from "@/lib/lookup/words"
import { withoutLongBrackets } from "@/lib/results/wording"
import { readJsonLines } from "@/tools/node/json-lines"
import { type EverydayWord, loadEverydayTexts } from "@/tools/train/everyday/load"
import { hasKeyword } from "@/tools/train/everyday/resolve"
import { SENSE_TRAINING } from "./tuning"

export type SenseOption = { features: number[]; values: number[]; isRight: boolean }

/** A choice among a word's senses or a sense's glosses. The labels may allow several. */
export type SenseExample = {
  among: "senses" | "glosses"
  candidates: SenseOption[]
  importance: number
  heldOut: boolean
}

type Label = {
  start: number
  entryIds: number[]
  /** Those of an entry's senses that the label allows. */
  allowed: (senses: Sense[]) => Sense[]
  /** What the labeller calls the sense. */
  keywords: string[]
}
type LabelledText = Pick<SenseExample, "importance" | "heldOut"> & { text: string; labels: Label[] }

const INDEXED_SENTENCE = z.object({
  text: z.string(),
  words: z.array(
    z.object({ start: z.number(), entryId: z.number(), meaning: z.array(z.string()) }),
  ),
})

/** A keyword in brackets counts only if no sense has it outside them. */
function sensesNamedBy(keywords: string[], senses: Sense[]): Sense[] {
  const named = senses.filter((sense) => hasKeyword(sense, keywords))
  const outright = named.filter(({ gloss }) =>
    hasKeyword({ gloss: gloss.map(withoutBrackets) }, keywords),
  )
  return outright.length > 0 ? outright : named
}

function labelOf({ start, entryId, otherIds = [], keywords }: EverydayWord): Label {
  return {
    start,
    entryIds: [entryId, ...otherIds],
    allowed: (senses) =>
      keywords.length > 0 ? sensesNamedBy(keywords, senses) : senses.slice(0, 1),
    keywords,
  }
}

/**
 * A word is mostly left unmarked when its first sense is meant. Without those uses, ある would be
 * learnt as "to happen". They are guesses, so they count for less and are never scored.
 */
async function everydayTexts(dictionary: Dictionary): Promise<LabelledText[]> {
  return (await loadEverydayTexts(dictionary)).flatMap(({ text, heldOut, words }) => {
    const [marked, unmarked] = partition(words.map(labelOf), ({ keywords }) => keywords.length > 0)
    return [
      { text, heldOut, importance: 1, labels: marked },
      { text, heldOut: false, importance: SENSE_TRAINING.unmarkedImportance, labels: unmarked },
    ]
  })
}

/** Their sense numbers are of an older JMdict, so they count for less and attest no obscure sense. */
async function indexedSentences(file: string): Promise<LabelledText[]> {
  const uses = new Map<number, number>()
  const isWanted = ({ entryId }: { entryId: number }) => {
    uses.set(entryId, (uses.get(entryId) ?? 0) + 1)
    return (uses.get(entryId) ?? 0) <= SENSE_TRAINING.indexedUsesOfEntry
  }
  const sentences = await readJsonLines(file, INDEXED_SENTENCE, "a text and its senses")
  return sentences.map(({ text, words }) => ({
    text,
    heldOut: false,
    importance: SENSE_TRAINING.indexedImportance,
    labels: words.filter(isWanted).map(({ start, entryId, meaning }) => ({
      start,
      entryIds: [entryId],
      keywords: [],
      allowed: (senses: Sense[]) =>
        senses.filter(
          (sense) => !isObscure(sense) && sense.gloss[0].toLowerCase().includes(meaning[0]),
        ),
    })),
  }))
}

function senseCandidates(
  vectors: GlossVectors,
  word: WordMatch,
  context: Context,
  { allowed }: Label,
) {
  const right = allowed(word.entry.senses)
  const addFeatures = senseFeaturesOf(vectors, word, context)
  return word.entry.senses.map((sense, rank): SenseOption => {
    const features: number[] = []
    const values: number[] = []
    addFeatures(sense, rank, (feature, value) => {
      features.push(feature)
      values.push(value)
    })
    return { features, values, isRight: right.includes(sense) }
  })
}

function glossCandidates({ entry }: WordMatch, { allowed, keywords }: Label): SenseOption[] {
  const [sense, other] = allowed(entry.senses)
  if (!sense || other) return []
  return sense.gloss.map((gloss) => ({
    features: [glossFeature(entry.id, sense, gloss)],
    values: [1],
    isRight: hasKeyword({ gloss: [withoutLongBrackets(gloss)] }, keywords),
  }))
}

function teaches({ candidates }: SenseExample): boolean {
  return candidates.some(({ isRight }) => isRight) && candidates.some(({ isRight }) => !isRight)
}

/** The contexts are the lookup's own rows, faults and all, as they will be in use. */
async function examplesIn(dictionary: Dictionary, vectors: GlossVectors, labelled: LabelledText) {
  const { text, labels, ...rest } = labelled
  const rows = await lookUpWords(dictionary, text)
  const contextAt = contextsOf(vectors, text, rows)
  return labels.flatMap((label): SenseExample[] => {
    const at = rows.findIndex(({ start }) => start === label.start)
    const offered: WordMatch[] = at < 0 ? [] : [rows[at], ...rows[at].alternatives]
    const word = offered.find(({ entry }) => label.entryIds.includes(entry.id))
    if (!word || word.grammatical) return []
    return [
      {
        ...rest,
        among: "senses",
        candidates: senseCandidates(vectors, word, contextAt(at), label),
      },
      { ...rest, among: "glosses", candidates: glossCandidates(word, label) },
    ]
  })
}

export async function gatherExamples(
  dictionary: Dictionary,
  vectors: GlossVectors,
  indexedFile: string,
): Promise<SenseExample[]> {
  // With no weights, the senses stay in the dictionary's order.
  const blank = packSenseModel({ vectors, slots: new Int32Array(1) })
  const untrained = { ...dictionary, readSenseModel: async () => blank }
  const texts = [...(await everydayTexts(dictionary)), ...(await indexedSentences(indexedFile))]
  const examples = []
  for (const text of texts.filter(({ labels }) => labels.length > 0)) {
    examples.push(...(await examplesIn(untrained, vectors, text)))
  }
  return examples.filter(teaches)
}
