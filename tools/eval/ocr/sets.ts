import path from "node:path"
import { pathToFileURL } from "node:url"
import { z } from "zod"
import type { Prediction } from "@/tools/cli/read-cases"
import { readJsonLines } from "@/tools/node/json-lines"

/** The scorer's figures that are used here. Rates are fractions. */
export type Score = {
  cer: number
  exact: number
  falseText: number
  noTextCases: number
  refused: number
  medianMs: number
}

export function casesFile(cases: string, set: string): string {
  return path.join(cases, "ocr", set, "cases.jsonl")
}

/** Scores with the scorer that comes with the cases. */
export async function scoreSet(
  cases: string,
  set: string,
  predictions: Prediction[],
): Promise<Score> {
  const { score } = await import(pathToFileURL(path.join(cases, "ocr", "score.mjs")).href)
  const answers = await readJsonLines(casesFile(cases, set), z.unknown(), "a case")
  return score(answers, predictions).overall
}
