import { parseArgs } from "node:util"
import { z } from "zod"
import { MODES } from "@/lib/lookup/types"
import { command } from "./command"
import { readJsonLines } from "./json-lines"
import { describeEntries, findEntries, openDictionary } from "./lookup/entries"
import { predictWords } from "./lookup/predictions"
import { userPath } from "./paths"

const USAGE = `Usage:
  npm run -s lookup -- TEXT [--mode word|kanji] [--json]
  npm run -s lookup -- --texts FILE`

async function printPredictions(file: string): Promise<void> {
  const lines = await readJsonLines(file, z.object({ text: z.string() }), "a text")
  const db = await openDictionary()
  for (const { text } of lines) console.log(JSON.stringify(await predictWords(db, text)))
}

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { texts: { type: "string" }, mode: { type: "string" }, json: { type: "boolean" } },
  })
  if (values.texts && positionals.length === 0 && !values.mode) {
    return printPredictions(userPath(values.texts))
  }
  const mode = MODES.find((each) => each === (values.mode ?? "word"))
  if (values.texts || positionals.length === 0 || !mode) throw new Error(USAGE)

  const text = positionals.join(" ")
  const entries = await findEntries(await openDictionary(), text, mode)
  console.log(values.json ? JSON.stringify({ text, entries }) : describeEntries(entries, mode))
})
