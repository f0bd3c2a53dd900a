import path from "node:path"
import { pathToFileURL } from "node:url"
import { z } from "zod"
import { readJsonLines } from "@/tools/node/json-lines"

const target = z.looseObject({
  start: z.number(),
  end: z.number(),
  entryId: z.number(),
  otherIds: z.array(z.number()).optional(),
  /** Where the word's stem ends, and how far its conjugation may run. */
  minEnd: z.number().optional(),
  maxEnd: z.number().optional(),
})
const sentence = z.looseObject({
  text: z.string(),
  words: z.array(
    target.extend({ headword: z.string(), reading: z.string(), content: z.boolean() }),
  ),
  /** Longer entries that several of the words spell. They are as right as the words. */
  expressions: z.array(target),
})

export type Target = z.infer<typeof target>
export type Sentence = z.infer<typeof sentence>

type Figures = { first: number; firstContent: number; reading: number; errorRate: number }
export type Scores = Figures & {
  misses: object[]
  conjugation: { accuracy: number; first: number }
}
type Scorer = (run: {
  predictions: object[]
  sentences: Sentence[]
  conjugations?: object[]
}) => Scores

export function readSentences(file: string): Promise<Sentence[]> {
  return readJsonLines(file, sentence, "a text and its words")
}

/** The scorer that comes with the cases in `folder`. */
export async function loadScorer(folder: string): Promise<Scorer> {
  return (await import(pathToFileURL(path.join(folder, "score.mjs")).href)).score
}

export type ReadingScores = {
  sets: Record<string, { reading: number; meaning: number; texts: number }>
  misses: object[]
}

/** The scorer of the readings benchmark, whose folder is in `cases`. */
export async function loadReadingScorer(
  cases: string,
): Promise<(labelled: object[], predictions: object[]) => ReadingScores> {
  return (await import(pathToFileURL(path.join(cases, "readings", "score.mjs")).href)).score
}
