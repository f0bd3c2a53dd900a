import { z } from "zod"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { isObscure } from "@/lib/dictionary/stored-word"
import type { Sense } from "@/lib/dictionary/types"
import type { WordMatch } from "@/lib/lookup/core/types"
import { contextsOf } from "@/lib/lookup/senses/context"
import { senseFeaturesOf } from "@/lib/lookup/senses/features"
import { type GlossVectors, packSenseModel } from "@/lib/lookup/senses/model"
import { lookUpWords } from "@/lib/lookup/words"
import { readJsonLines } from "@/tools/node/json-lines"
import { loadEverydayTexts } from "@/tools/train/everyday/load"
import { hasKeyword } from "@/tools/train/everyday/resolve"
import { TRAINING } from "./tuning"

/** A word in its text, with each of its senses' features, and whether the labels allow that sense. */
export type Example = {
  senses: { features: number[]; values: number[]; isRight: boolean }[]
  importance: number
  heldOut: boolean
}

type Label = { start: number; entryIds: number[]; fits: (sense: Sense) => boolean }
type LabelledText = Omit<Example, "senses"> & { text: string; labels: Label[] }

const INDEXED_SENTENCE = z.object({
  text: z.string(),
  words: z.array(
    z.object({ start: z.number(), entryId: z.number(), meaning: z.array(z.string()) }),
  ),
})

async function everydayTexts(dictionary: Dictionary): Promise<LabelledText[]> {
  return (await loadEverydayTexts(dictionary)).map(({ text, heldOut, words }) => ({
    text,
    heldOut,
    importance: 1,
    labels: words
      .filter(({ keywords }) => keywords.length > 0)
      .map(({ start, entryId, otherIds = [], keywords }) => ({
        start,
        entryIds: [entryId, ...otherIds],
        fits: (sense: Sense) => hasKeyword(sense, keywords),
      })),
  }))
}

/** Their sense numbers are of an older JMdict, so they count for less and attest no obscure sense. */
async function indexedSentences(file: string): Promise<LabelledText[]> {
  const uses = new Map<number, number>()
  const isWanted = ({ entryId }: { entryId: number }) => {
    uses.set(entryId, (uses.get(entryId) ?? 0) + 1)
    return (uses.get(entryId) ?? 0) <= TRAINING.indexedUsesOfEntry
  }
  const sentences = await readJsonLines(file, INDEXED_SENTENCE, "a text and its senses")
  return sentences.map(({ text, words }) => ({
    text,
    heldOut: false,
    importance: TRAINING.indexedImportance,
    labels: words.filter(isWanted).map(({ start, entryId, meaning }) => ({
      start,
      entryIds: [entryId],
      fits: (sense: Sense) =>
        !isObscure(sense) && sense.gloss[0].toLowerCase().includes(meaning[0]),
    })),
  }))
}

/** The contexts are the lookup's own rows, faults and all, as they will be in use. */
async function examplesIn(dictionary: Dictionary, vectors: GlossVectors, labelled: LabelledText) {
  const { text, labels, ...rest } = labelled
  const rows = await lookUpWords(dictionary, text)
  const contextAt = contextsOf(vectors, text, rows)
  return labels.flatMap(({ start, entryIds, fits }): Example[] => {
    const at = rows.findIndex((row) => row.start === start)
    const offered: WordMatch[] = at < 0 ? [] : [rows[at], ...rows[at].alternatives]
    const word = offered.find(({ entry }) => entryIds.includes(entry.id))
    if (!word || word.grammatical) return []
    const { senses } = word.entry
    if (senses.every(fits) || !senses.some(fits)) return []

    const addFeatures = senseFeaturesOf(vectors, word, contextAt(at))
    const described = senses.map((sense, rank) => {
      const features: number[] = []
      const values: number[] = []
      addFeatures(sense, rank, (feature, value) => {
        features.push(feature)
        values.push(value)
      })
      return { features, values, isRight: fits(sense) }
    })
    return [{ ...rest, senses: described }]
  })
}

export async function gatherExamples(
  dictionary: Dictionary,
  vectors: GlossVectors,
  indexedFile: string,
): Promise<Example[]> {
  // With no weights, the senses stay in the dictionary's order.
  const blank = packSenseModel({ vectors, slots: new Int32Array(1) })
  const untrained = { ...dictionary, readSenseModel: async () => blank }
  const texts = [...(await everydayTexts(dictionary)), ...(await indexedSentences(indexedFile))]
  const examples = []
  for (const text of texts.filter(({ labels }) => labels.length > 0)) {
    examples.push(...(await examplesIn(untrained, vectors, text)))
  }
  return examples
}
