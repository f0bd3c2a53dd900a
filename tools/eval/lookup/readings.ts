import path from "node:path"
import { z } from "zod"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { openDictionary } from "@/tools/cli/entries"
import { loadReadingScorer, type ReadingScores } from "@/tools/cli/lookup-scorer"
import { predictShown } from "@/tools/cli/predictions"
import type { AccuracySuite } from "@/tools/eval/suite"
import { readJsonLines } from "@/tools/node/json-lines"
import { flaggedShares, judgeReadings } from "./doubt"

const READING_CASE = z.looseObject({
  set: z.string(),
  text: z.string(),
  words: z.array(z.looseObject({ start: z.number(), end: z.number() })),
})
type ReadingCase = z.infer<typeof READING_CASE>

/** The scored cases of the readings benchmark, whose folder is in `cases`. */
export async function readReadingCases(cases: string): Promise<ReadingCase[]> {
  const read = (file: string) =>
    readJsonLines(path.join(cases, "readings", file), READING_CASE, "a set and a text")
  return [...(await read("everyday.jsonl")), ...(await read("cases.jsonl"))]
}

/** What the rows show for `labelled`, as judged by the scorer that comes with the cases. */
export async function scoreShown(
  dictionary: Dictionary,
  cases: string,
  labelled: ReadingCase[],
): Promise<ReadingScores> {
  const predictions = []
  for (const { text } of labelled) predictions.push(await predictShown(dictionary, text))
  return (await loadReadingScorer(cases))(labelled, predictions)
}

export const readingsAccuracy: AccuracySuite = async (cases) => {
  const dictionary = await openDictionary()
  const labelled = await readReadingCases(cases)
  const { sets } = await scoreShown(dictionary, cases, labelled)
  const flagged = flaggedShares(await judgeReadings(dictionary, cases, labelled))
  const { everyday, prose, stations, towns, surnames } = sets
  return [
    { name: "readings: everyday reading right %", value: everyday.reading, atLeast: 98.1 },
    { name: "readings: everyday meaning shown %", value: everyday.meaning, atLeast: 96.1 },
    { name: "readings: everyday texts with no fault %", value: everyday.texts, atLeast: 84.7 },
    { name: "readings: prose reading right %", value: prose.reading, atLeast: 98.5 },
    { name: "readings: stations right %", value: stations.reading, atLeast: 98.8 },
    { name: "readings: towns right %", value: towns.reading, atLeast: 99.6 },
    { name: "readings: surnames right %", value: surnames.reading, atLeast: 95.6 },
    { name: "readings: misread rows that are close calls %", value: flagged.wrong, atLeast: 61 },
    { name: "readings: right rows that are close calls %", value: flagged.right, atMost: 10 },
  ]
}
