import type { Dictionary } from "@/lib/dictionary/dictionary"
import { encloses } from "@/lib/lookup/core/spans"
import { toWeightSlots } from "@/lib/lookup/lattice/weights"
import { report } from "@/tools/node/command"
import { Random } from "@/tools/train/random"
import { augmented } from "./augment"
import type { Corpora } from "./corpora"
import { Crf } from "./crf"
import { FeatureIndex, type LatticeExample, toExample } from "./example"
import { givenSpanOf, type LabelledText, searchText } from "./labelled-text"
import { phraseLosses } from "./phrase-loss"
import { drawPhrases, type Phrase, slotsFrom } from "./phrase-templates"
import { type ReadText, readingLosses } from "./reading-loss"
import { sentenceLosses, type TrainingSentence } from "./sentence-loss"
import { LOOKUP_TRAINING } from "./tuning"
import { type Memory, memoryOf, seenLevelOf, vocabularyOf, type WordCounts } from "./vocabulary"

type TrainingSet = { examples: LatticeExample[]; index: FeatureIndex; vocabulary: WordCounts }

async function labelSentence(
  dictionary: Dictionary,
  sentence: TrainingSentence,
  vocabulary: WordCounts,
): Promise<LabelledText> {
  const searched = await searchText(dictionary, sentence.text)
  const { hidden = [] } = sentence
  return {
    ...searched,
    matches: searched.matches.filter(
      (match) => !hidden.some((span) => encloses(givenSpanOf(searched.text, match), span)),
    ),
    lossesOf: (candidates) => sentenceLosses({ ...searched, sentence, vocabulary }, candidates),
  }
}

async function labelReadings(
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
  const examples: LatticeExample[] = []
  // Each source draws on its own, so that a change to one leaves the others' variations as they were.
  for (const [seed, source] of (["tanaka", "everyday"] as const).entries()) {
    report(`Building the lattices: ${source}`)
    const random = new Random(seed + 1)
    const { rounds, ...shares } = LOOKUP_TRAINING.augmentation[source]
    for (const whole of corpora[source].flatMap((sentence) => Array(rounds).fill(sentence))) {
      for (const sentence of await augmented(dictionary, whole, shares, random)) {
        const memory = memoryOf(vocabulary, [whole], random.pick(LOOKUP_TRAINING.forgottenCounts))
        examples.push(
          toExample(await labelSentence(dictionary, sentence, vocabulary), memory, index),
        )
      }
    }
  }
  report("Building the lattices: prose, compounds and phrases")
  const memory = memoryOf(vocabulary, [], 0)
  for (const text of [...corpora.prose, ...corpora.compounds]) {
    examples.push(toExample(await labelReadings(dictionary, text), memory, index))
  }
  // A drawn name stands for all the others, so it is not learnt by heart.
  const withoutNames: Memory = { ...memory, isForgotten: ({ name }) => name !== undefined }
  for (const phrase of drawPhrases(slotsFrom(corpora.tanaka), new Random(3))) {
    examples.push(toExample(await labelPhrase(dictionary, phrase), withoutNames, index))
  }
  return { examples, index, vocabulary }
}

function heaviest(index: FeatureIndex, weights: Float32Array): [number, number][] {
  const sizes = weights.map(Math.abs).sort().reverse()
  const weighted: [number, number][] = []
  weights.forEach((weight, at) => {
    if (Math.abs(weight) > sizes[LOOKUP_TRAINING.mostWeights])
      weighted.push([index.features[at], weight])
  })
  // The heaviest go in first, and so are found at the first try.
  return weighted.sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]))
}

/** The same texts, templates and dictionary always give the same weights. */
export function fitWeights({ examples, index, vocabulary }: TrainingSet): Int32Array {
  report(`Fitting ${index.count} features to ${examples.length} examples`)
  const random = new Random(4)
  const crf = new Crf(index.count)
  for (let pass = 0; pass < LOOKUP_TRAINING.passes; pass++) {
    for (const example of random.shuffled(examples)) crf.learnFrom(example)
  }
  const seen = [...vocabulary.counts].map(([feature, count]): [number, number] => [
    feature,
    seenLevelOf(count),
  ])
  return toWeightSlots(
    [...seen, ...heaviest(index, crf.averagedWeights())],
    LOOKUP_TRAINING.weightSlots,
  )
}
