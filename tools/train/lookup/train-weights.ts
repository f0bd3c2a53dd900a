import type { Dictionary } from "@/lib/dictionary/dictionary"
import { covers } from "@/lib/lookup/core/spans"
import { toWeightSlots } from "@/lib/lookup/lattice/weights"
import { report } from "@/tools/node/command"
import { Random } from "@/tools/train/random"
import { augmented } from "./augment"
import type { Corpora, ReadText } from "./corpora"
import { Crf } from "./crf"
import { type Example, FeatureIndex, toExample } from "./example"
import { givenSpanOf, type LabelledText, searchText } from "./labelled-text"
import { phraseLosses } from "./phrase-loss"
import { drawPhrases, type Phrase, slotsFrom } from "./phrase-templates"
import { readingLosses } from "./reading-loss"
import { sentenceLosses, type TrainingSentence } from "./sentence-loss"
import { TRAINING } from "./tuning"
import { type Memory, memoryOf, seenLevelOf, type Vocabulary, vocabularyOf } from "./vocabulary"

const SOURCES = ["tanaka", "everyday", "prose", "phrases"] as const

type TrainingSet = {
  examples: Record<(typeof SOURCES)[number], Example[]>
  index: FeatureIndex
  vocabulary: Vocabulary
}

async function labelSentence(
  dictionary: Dictionary,
  sentence: TrainingSentence,
  vocabulary: Vocabulary,
): Promise<LabelledText> {
  const searched = await searchText(dictionary, sentence.text)
  const { hidden = [] } = sentence
  return {
    ...searched,
    matches: searched.matches.filter(
      (match) => !hidden.some((span) => covers(givenSpanOf(searched.text, match), span)),
    ),
    lossesOf: (candidates) => sentenceLosses({ ...searched, sentence, vocabulary }, candidates),
  }
}

async function labelProse(
  dictionary: Dictionary,
  { text, words }: ReadText,
): Promise<LabelledText> {
  const searched = await searchText(dictionary, text)
  const labels = words.map((word) => ({ ...word, isName: word.kind === "name" }))
  return { ...searched, lossesOf: (candidates) => readingLosses(searched, labels, candidates) }
}

async function labelPhrase(dictionary: Dictionary, phrase: Phrase): Promise<LabelledText> {
  const searched = await searchText(dictionary, phrase.text)
  return { ...searched, lossesOf: (candidates) => phraseLosses(searched, phrase, candidates) }
}

/** Every text's lattice with its features. Building them takes far longer than fitting does. */
export async function trainingSetOf(
  dictionary: Dictionary,
  corpora: Corpora,
): Promise<TrainingSet> {
  const vocabulary = vocabularyOf([...corpora.tanaka, ...corpora.everyday])
  const index = new FeatureIndex()
  const examples: TrainingSet["examples"] = { tanaka: [], everyday: [], prose: [], phrases: [] }
  // Each source draws on its own, so that a change to one leaves the others' variations as they were.
  for (const [seed, source] of (["tanaka", "everyday"] as const).entries()) {
    report(`Building the lattices: ${source}`)
    const random = new Random(seed + 1)
    const { rounds, ...shares } = TRAINING.augmentation[source]
    for (const whole of corpora[source].flatMap((sentence) => Array(rounds).fill(sentence))) {
      for (const sentence of await augmented(dictionary, whole, shares, random)) {
        const memory = memoryOf(vocabulary, [whole], random.pick(TRAINING.forgottenCounts))
        examples[source].push(
          toExample(await labelSentence(dictionary, sentence, vocabulary), memory, index),
        )
      }
    }
  }
  report("Building the lattices: prose and phrases")
  const memory = memoryOf(vocabulary, [], 0)
  for (const text of corpora.prose)
    examples.prose.push(toExample(await labelProse(dictionary, text), memory, index))
  // A drawn name stands for all the others, so it is not learnt by heart.
  const withoutNames: Memory = { ...memory, isForgotten: ({ name }) => name !== undefined }
  for (const phrase of drawPhrases(slotsFrom(corpora.tanaka), new Random(3))) {
    examples.phrases.push(toExample(await labelPhrase(dictionary, phrase), withoutNames, index))
  }
  return { examples, index, vocabulary }
}

function heaviest(index: FeatureIndex, weights: Float32Array): [number, number][] {
  const sizes = weights.map(Math.abs).sort().reverse()
  const weighted: [number, number][] = []
  weights.forEach((weight, at) => {
    if (Math.abs(weight) > sizes[TRAINING.mostWeights]) weighted.push([index.features[at], weight])
  })
  // The heaviest go in first, and so are found at the first try.
  return weighted.sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]))
}

/** The same texts, templates and dictionary always give the same weights. */
export function fitWeights({ examples, index, vocabulary }: TrainingSet): Int32Array {
  const perPass = SOURCES.flatMap((source) =>
    Array(TRAINING.repeats[source]).fill(examples[source]).flat(),
  )
  report(`Fitting ${index.count} features to ${perPass.length} examples`)
  const random = new Random(4)
  const crf = new Crf(index.count)
  for (let pass = 0; pass < TRAINING.passes; pass++) {
    for (const example of random.shuffled(perPass)) crf.learnFrom(example)
  }
  const seen = [...vocabulary.counts].map(([feature, count]): [number, number] => [
    feature,
    seenLevelOf(count),
  ])
  return toWeightSlots([...seen, ...heaviest(index, crf.averagedWeights())], TRAINING.weightSlots)
}
