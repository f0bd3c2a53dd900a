import { writeFile } from "node:fs/promises"
import path from "node:path"
import { parseArgs } from "node:util"
import type { Database } from "@/db/database"
import { chooseWords } from "@/lib/lookup/best-path"
import { command, report } from "../../command"
import { openDictionary } from "../../lookup/entries"
import { loadScorer, readSentences, type Sentence } from "../../lookup/scorer"
import { DEFAULT_CASES, LOOKUP_WEIGHTS, userPath } from "../../paths"
import { searchLesson } from "./lessons"
import { trainWeights } from "./train-weights"

const HELD_OUT_EVERY = 10

/** Trains without every tenth sentence, scores those, and writes nothing. */
async function tryOut(db: Database, all: Sentence[], folder: string): Promise<void> {
  const sentences = all.filter((_, at) => at % HELD_OUT_EVERY === 0)
  const weights = await trainWeights(
    db,
    all.filter((_, at) => at % HELD_OUT_EVERY !== 0),
  )
  const predictions = []
  for (const sentence of sentences) {
    const { text, matches } = await searchLesson(db, sentence)
    const words = chooseWords(text, matches, weights).map(({ chosen: { start, end, match } }) => ({
      start: text.starts[start],
      end: text.ends[end - 1],
      entries: match ? [{ id: match.form.wordId }] : [],
    }))
    predictions.push({ text: sentence.text, words })
  }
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
  const db = await openDictionary()
  if (values["held-out"]) return tryOut(db, sentences, folder)

  await writeFile(LOOKUP_WEIGHTS, await trainWeights(db, sentences))
  report(`Wrote ${LOOKUP_WEIGHTS}. \`npm run setup\` puts them into the dictionary.`)
})
