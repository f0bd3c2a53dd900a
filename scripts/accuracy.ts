import { existsSync } from "node:fs"
import path from "node:path"
import { chosenSuites } from "@/tools/eval/arguments"
import { lookupAccuracy } from "@/tools/eval/lookup/accuracy"
import { readingsAccuracy } from "@/tools/eval/lookup/readings"
import { ocrAccuracy } from "@/tools/eval/ocr/accuracy"
import type { AccuracySuite, GuardedFigure } from "@/tools/eval/suite"
import { command } from "@/tools/node/command"

/** Each is named after its folder of cases. */
const SUITES: Record<string, AccuracySuite> = {
  ocr: ocrAccuracy,
  lookup: lookupAccuracy,
  readings: readingsAccuracy,
}

function holds(figure: GuardedFigure): boolean {
  return "atLeast" in figure ? figure.value >= figure.atLeast : figure.value <= figure.atMost
}

function describe(figure: GuardedFigure): string {
  const bound = "atLeast" in figure ? `at least ${figure.atLeast}` : `at most ${figure.atMost}`
  const value = figure.value.toFixed(2).padStart(7)
  return `${holds(figure) ? "ok  " : "FELL"} ${figure.name.padEnd(44)} ${value}  (${bound})`
}

command(async () => {
  const { cases, chosen } = chosenSuites(SUITES)
  const missing = chosen.find(({ name }) => !existsSync(path.join(cases, name)))
  if (missing) {
    throw new Error(
      `There are no cases in ${path.join(cases, missing.name)}. Name their folder: npm run accuracy -- FOLDER`,
    )
  }

  let fallen = 0
  for (const { suite } of chosen) {
    for (const figure of await suite(cases)) {
      console.log(describe(figure))
      if (!holds(figure)) fallen++
    }
  }
  if (fallen > 0) throw new Error(`${fallen} of the figures fell back.`)
})
