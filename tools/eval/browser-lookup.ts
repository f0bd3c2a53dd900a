import path from "node:path"
import { z } from "zod"
import type { getDictionary } from "@/db/connection"
import type { lookUpWords } from "@/lib/lookup/words"
import { median, percentile } from "@/lib/numbers"
import { exposeAppExports } from "@/tests/browser/pages/app-exports"
import { readJsonLines } from "@/tools/node/json-lines"
import { inBrowser } from "./in-browser"
import type { Benchmark } from "./suite"

const JOBS = [
  { characters: 30, runs: 100, target: "40" },
  { characters: 1000, runs: 10, target: "" },
]

/** Runs in the page, on the app's own lookup and database. */
async function timeLookups(texts: string[]): Promise<number[]> {
  const dictionary = await appExport<typeof getDictionary>("getDictionary")()
  const lookUp = appExport<typeof lookUpWords>("lookUpWords")
  const times = []
  for (const text of texts) {
    const start = performance.now()
    const rows = await lookUp(dictionary, text)
    times.push(performance.now() - start)
    if (rows.length === 0) throw new Error(`No words were found in ${text}`)
  }
  return times
}

export const browserLookup: Benchmark = async (cases) => {
  const file = path.join(cases, "lookup", "sentences.jsonl")
  const sentences = await readJsonLines(file, z.object({ text: z.string() }), "a text")
  const prose = sentences.flatMap(({ text }) => [...text])
  await inBrowser({}, async (page, address) => {
    await exposeAppExports(page)
    await page.goto(address)
    const table = []
    for (const { characters, runs, target } of JOBS) {
      // No text is looked up twice, so that no run is served by the one before it.
      const texts = Array.from({ length: runs }, () => prose.splice(0, characters).join(""))
      const times = await page.evaluate(timeLookups, texts)
      table.push({
        characters,
        "first, ms": Math.round(times[0]),
        "median, ms": Math.round(median(times)),
        "95th, ms": Math.round(percentile(times, 0.95)),
        "target, ms": target,
      })
    }
    console.table(table)
  })
}
