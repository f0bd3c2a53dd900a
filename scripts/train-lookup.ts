import { writeFile } from "node:fs/promises"
import path from "node:path"
import { parseArgs } from "node:util"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { chooseWords } from "@/lib/lookup/lattice/viterbi"
import { openDictionary } from "@/tools/cli/entries"
import { loadScorer, readSentences, type Sentence } from "@/tools/cli/lookup-scorer"
import { command, report } from "@/tools/node/command"
import { DEFAULT_CASES, LOOKUP_WEIGHTS, userPath } from "@/tools/node/paths"
import { spanIn } from "@/tools/train/lookup/exercise"
import { searchLesson } from "@/tools/train/lookup/lessons"
import { trainWeights } from "@/tools/train/lookup/train-weights"

const HELD_OUT_EVERY = 10
const isHeldOut = (_: unknown, at: number) => at % HELD_OUT_EVERY === 0
const isKept = (_: unknown, at: number) => at % HELD_OUT_EVERY !== 0

async function predictionFor(dictionary: Dictionary, weights: Int32Array, sentence: Sentence) {
  const { text, matches } = await searchLesson(dictionary, sentence)
  const words = chooseWords(text, matches, weights).map(({ chosen }) => ({
    ...spanIn(text, chosen),
    entries: chosen.match ? [{ id: chosen.match.form.wordId }] : [],
  }))
  return { text: sentence.text, words }
}

/** Trains without every tenth sentence, scores those, and writes nothing. */
async function tryOut(dictionary: Dictionary, all: Sentence[], folder: string): Promise<void> {
  const weights = await trainWeights(dictionary, all.filter(isKept))
  const sentences = all.filter(isHeldOut)
  const predictions = []
  for (const sentence of sentences)
    predictions.push(await predictionFor(dictionary, weights, sentence))
  const { first, firstContent, errorRate } = (await loadScorer(folder))({ predictions, sentences })
  console.log(`Held out: first ${first}, content words ${firstContent}, wrong rows ${errorRate}`)
}

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "held-out": { type: "boolean" } },
  })
  const folder = path.join(positionals[0] ? userPath(positionals[0]) : DEFAULT_CASES, "lookup")
  const sentences = await readSentences(path.join(folder, "training.jsonl.gz"))
  const dictionary = await openDictionary()
  if (values["held-out"]) return tryOut(dictionary, sentences, folder)

  await writeFile(LOOKUP_WEIGHTS, await trainWeights(dictionary, sentences))
  report(`Wrote ${LOOKUP_WEIGHTS}. \`npm run setup\` puts them into the dictionary.`)
})
