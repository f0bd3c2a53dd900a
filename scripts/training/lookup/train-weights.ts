import type { Database } from "@/db/database"
import { buildLattice, type SeenLevel } from "@/lib/lookup/lattice"
import { seenFeature, toWeightSlots } from "@/lib/lookup/weights"
import { report } from "../../command"
import type { Sentence } from "../../lookup/scorer"
import { seededRandom } from "../../random"
import { type Example, toExample } from "./example"
import { FeatureIndex } from "./feature-index"
import { lessonsFrom, searchLesson } from "./lessons"
import { RandomField } from "./random-field"
import { onRightPaths } from "./right-paths"
import { TRAINING } from "./tuning"
import { countWords, helperIdsIn, seenLevelOf } from "./vocabulary"

/** What an example knows of the words: never its own sentence's counts, and not the rarer words. */
function memoryFor(sentence: Sentence, counts: Map<number, number>, forgottenCount: number) {
  const own = countWords([sentence])
  const countOf = (wordId: number, inKanji: boolean) => {
    const feature = seenFeature(wordId, inKanji)
    return (counts.get(feature) ?? 0) - (own.get(feature) ?? 0)
  }
  const isForgotten = (wordId: number) =>
    countOf(wordId, true) + countOf(wordId, false) < forgottenCount
  const seenLevel: SeenLevel = (wordId, inKanji) =>
    isForgotten(wordId) ? 0 : seenLevelOf(countOf(wordId, inKanji))
  return { isForgotten, seenLevel }
}

function shuffled<Item>(items: Item[], random: () => number): Item[] {
  const keyed = items.map((item) => ({ item, key: random() }))
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item)
}

function heaviest(index: FeatureIndex, weights: Float32Array): [number, number][] {
  const weighted: [number, number][] = []
  weights.forEach((weight, at) => {
    if (weight !== 0) weighted.push([index.features[at], weight])
  })
  return weighted.sort((a, b) => Math.abs(b[1]) - Math.abs(a[1])).slice(0, TRAINING.mostWeights)
}

async function examplesFrom(db: Database, sentences: Sentence[], counts: Map<number, number>) {
  const random = seededRandom(1)
  const helperIds = helperIdsIn(sentences)
  const index = new FeatureIndex()
  const examples: Example[] = []
  for (const whole of sentences) {
    for (const sentence of await lessonsFrom(db, whole, random)) {
      const draw = Math.floor(random() * TRAINING.forgottenCounts.length)
      const { seenLevel, isForgotten } = memoryFor(whole, counts, TRAINING.forgottenCounts[draw])
      const { text, matches } = await searchLesson(db, sentence)
      const candidates = buildLattice(text, matches, seenLevel).flat()
      const isRight = onRightPaths({ sentence, text, helperIds }, candidates)
      examples.push(toExample({ text, candidates, isRight, isForgotten }, index))
    }
  }
  return { examples, index }
}

/** The same sentences and dictionary always give the same weights. */
export async function trainWeights(db: Database, sentences: Sentence[]): Promise<Int32Array> {
  const counts = countWords(sentences)
  const { examples, index } = await examplesFrom(db, sentences, counts)
  report(`${examples.length} examples, ${index.count} features`)

  const random = seededRandom(2)
  const field = new RandomField(index.count)
  for (let pass = 1; pass <= TRAINING.passes; pass++) {
    report(`Pass ${pass} of ${TRAINING.passes}`)
    for (const example of shuffled(examples, random)) field.learnFrom(example)
  }
  const seen = [...counts].map(([feature, count]): [number, number] => [
    feature,
    seenLevelOf(count),
  ])
  return toWeightSlots([...seen, ...heaviest(index, field.averagedWeights())], TRAINING.weightSlots)
}
