import { parseArgs } from "node:util"
import { z } from "zod"
import { LONGEST_TEXT } from "@/lib/lookup/core/tuning"
import { MODES } from "@/lib/lookup/core/types"
import { describeEntries, findEntries, openDictionary } from "@/tools/cli/entries"
import { predictShown, predictWords } from "@/tools/cli/predictions"
import { command, print } from "@/tools/node/command"
import { readJsonLines } from "@/tools/node/json-lines"
import { userPath } from "@/tools/node/paths"

const USAGE = `Usage:
  npm run -s lookup -- TEXT [--mode word|kanji] [--json]
  npm run -s lookup -- --texts FILE [--shown]`

async function printPredictions(file: string, shown: boolean): Promise<void> {
  const line = z.object({ text: z.string().max(LONGEST_TEXT) })
  const lines = await readJsonLines(file, line, `a text of at most ${LONGEST_TEXT} characters`)
  const db = await openDictionary()
  const predict = shown ? predictShown : predictWords
  for (const { text } of lines) await print(JSON.stringify(await predict(db, text)))
}

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      texts: { type: "string" },
      mode: { type: "string" },
      json: { type: "boolean" },
      help: { type: "boolean", short: "h" },
      shown: { type: "boolean" },
    },
  })
  if (values.help) return print(USAGE)
  if (values.texts && positionals.length === 0 && !values.mode) {
    return printPredictions(userPath(values.texts), values.shown ?? false)
  }
  const mode = MODES.find((each) => each === (values.mode ?? "word"))
  if (values.texts || values.shown || positionals.length === 0 || !mode) throw new Error(USAGE)

  const text = positionals.join(" ")
  const entries = await findEntries(await openDictionary(), text, mode)
  console.log(values.json ? JSON.stringify({ text, entries }) : describeEntries(entries, mode))
})
