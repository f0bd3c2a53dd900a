import { parseArgs } from "node:util"
import { z } from "zod"
import { MODES } from "@/lib/lookup/core/types"
import { describeEntries, findEntries, openDictionary } from "@/tools/cli/entries"
import { predictWords } from "@/tools/cli/predictions"
import { command } from "@/tools/node/command"
import { readJsonLines } from "@/tools/node/json-lines"
import { userPath } from "@/tools/node/paths"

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
