import path from "node:path"
import { z } from "zod"
import { openDictionary } from "@/tools/cli/entries"
import { loadScorer, readSentences } from "@/tools/cli/lookup-scorer"
import { predictWords } from "@/tools/cli/predictions"
import type { AccuracySuite } from "@/tools/eval/suite"
import { readJsonLines } from "@/tools/node/json-lines"
import { flaggedShares, judgeEntries } from "./doubt"

const conjugation = z.looseObject({ surface: z.string() })
const pitfall = z.object({ text: z.string(), start: z.number(), entryIds: z.array(z.number()) })

export const lookupAccuracy: AccuracySuite = async (cases) => {
  const file = (name: string) => path.join(cases, "lookup", name)
  const sentences = await readSentences(file("sentences.jsonl"))
  const conjugations = await readJsonLines(file("conjugations.jsonl"), conjugation, "a surface")
  const pitfalls = await readJsonLines(
    file("pitfalls.jsonl"),
    pitfall,
    "a text, a start and entryIds",
  )
  const db = await openDictionary()

  const predictions = []
  for (const text of [
    ...sentences.map(({ text }) => text),
    ...conjugations.map(({ surface }) => surface),
  ]) {
    predictions.push(await predictWords(db, text))
  }
  const scores = (await loadScorer(file("")))({ predictions, sentences, conjugations })

  const flagged = flaggedShares(await judgeEntries(db, sentences))

  let missed = 0
  for (const { text, start, entryIds } of pitfalls) {
    const word = (await predictWords(db, text)).words.find((each) => each.start === start)
    if (!word || !entryIds.includes(word.entries[0].id)) missed++
  }
  return [
    { name: "lookup: first entry right %", value: scores.first, atLeast: 98.2 },
    { name: "lookup: content words right %", value: scores.firstContent, atLeast: 97.6 },
    { name: "lookup: wrong rows %", value: scores.errorRate, atMost: 1.85 },
    { name: "lookup: reading right %", value: scores.reading, atLeast: 97.85 },
    { name: "lookup: conjugated forms right %", value: scores.conjugation.accuracy, atLeast: 99.4 },
    { name: "lookup: pitfalls missed", value: missed, atMost: 0 },
    { name: "lookup: wrong rows that are close calls %", value: flagged.wrong, atLeast: 64.5 },
    { name: "lookup: right rows that are close calls %", value: flagged.right, atMost: 7.4 },
  ]
}
