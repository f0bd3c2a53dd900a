import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { Candidate } from "@/lib/lookup/lattice/lattice"
import { toWeightSlots } from "@/lib/lookup/lattice/weights"
import type { Sentence } from "@/tools/cli/lookup-scorer"
import { report } from "@/tools/node/command"
import { Random } from "@/tools/train/random"
import { Crf } from "./crf"
import { type Example, toExample } from "./example"
import { FeatureIndex } from "./feature-index"
import { lessonsFrom, searchLesson } from "./lessons"
import { phraseExercise } from "./phrase-faults"
import { drawPhrases } from "./phrase-templates"
import { sentenceFaults } from "./sentence-faults"
import { TRAINING } from "./tuning"
import { memoryOf, seenLevelOf, type Vocabulary, vocabularyOf } from "./vocabulary"

function heaviest(index: FeatureIndex, weights: Float32Array): [number, number][] {
  const weighted: [number, number][] = []
  weights.forEach((weight, at) => {
    if (weight !== 0) weighted.push([index.features[at], weight])
  })
  return weighted.sort((a, b) => Math.abs(b[1]) - Math.abs(a[1])).slice(0, TRAINING.mostWeights)
}

async function examplesFrom(dictionary: Dictionary, sentences: Sentence[], vocabulary: Vocabulary) {
  const random = new Random(1)
  const index = new FeatureIndex()
  const examples: Example[] = []
  for (const whole of sentences) {
    for (const sentence of await lessonsFrom(dictionary, whole, random)) {
      const { text, matches } = await searchLesson(dictionary, sentence)
      const faultsOf = (candidates: Candidate[]) =>
        sentenceFaults({ sentence, text, vocabulary }, candidates)
      const memory = memoryOf(vocabulary, [whole], random.pick(TRAINING.forgottenCounts))
      examples.push(toExample({ text, matches, faultsOf }, memory, index))
    }
  }
  const memory = memoryOf(vocabulary, [], 0)
  for (const phrase of drawPhrases(sentences, new Random(3))) {
    examples.push(toExample(await phraseExercise(dictionary, phrase), memory, index))
  }
  return { examples, index }
}

/** The same sentences, phrases and dictionary always give the same weights. */
export async function trainWeights(
  dictionary: Dictionary,
  sentences: Sentence[],
): Promise<Int32Array> {
  const vocabulary = vocabularyOf(sentences)
  const { examples, index } = await examplesFrom(dictionary, sentences, vocabulary)
  report(`${examples.length} examples, ${index.count} features`)

  const random = new Random(2)
  const field = new Crf(index.count)
  for (let pass = 1; pass <= TRAINING.passes; pass++) {
    report(`Pass ${pass} of ${TRAINING.passes}`)
    for (const example of random.shuffled(examples)) field.learnFrom(example)
  }
  const seen = [...vocabulary.counts].map(([feature, count]): [number, number] => [
    feature,
    seenLevelOf(count),
  ])
  return toWeightSlots([...seen, ...heaviest(index, field.averagedWeights())], TRAINING.weightSlots)
}
