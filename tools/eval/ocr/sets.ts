import path from "node:path"
import { pathToFileURL } from "node:url"
import { z } from "zod"
import { type Case, type Prediction, readCases } from "@/tools/cli/read-cases"
import { casesFile } from "@/tools/eval/suite"
import { readJsonLines } from "@/tools/node/json-lines"
import { MADE_SETS, madeCasesFile } from "./made-sets"

/** The scorer's figures that are used here. Rates are fractions. */
export type Score = {
  cer: number
  exact: number
  falseText: number
  noTextCases: number
  refused: number
  medianMs: number
  p95Ms: number
}

export type CaseSet = { cases: Case[]; score(predictions: Prediction[]): Promise<Score> }

/** Takes one case in `oneIn`, and scores with the scorer that comes with the shared cases. */
export async function openSet(folder: string, name: string, oneIn = 1): Promise<CaseSet> {
  const file = MADE_SETS.includes(name)
    ? await madeCasesFile(name, casesFile(folder, "simulated"))
    : casesFile(folder, name)
  const isTaken = (_: unknown, index: number) => index % oneIn === 0
  return {
    cases: (await readCases(file)).filter(isTaken),
    async score(predictions) {
      const { score } = await import(pathToFileURL(path.join(folder, "ocr", "score.mjs")).href)
      const answers = await readJsonLines(file, z.unknown(), "a case")
      return score(answers.filter(isTaken), predictions).overall
    },
  }
}
