import path from "node:path"
import { openDictionary } from "@/tools/cli/entries"
import { readSentences } from "@/tools/cli/lookup-scorer"
import { readReadingCases } from "@/tools/eval/lookup/readings"
import { command } from "@/tools/node/command"
import { DEFAULT_CASES, userPath } from "@/tools/node/paths"
import { loadEverydayTexts } from "@/tools/train/everyday/load"
import { overlapTest } from "@/tools/train/everyday/overlap"

command(async () => {
  const cases = process.argv[2] ? userPath(process.argv[2]) : DEFAULT_CASES
  const scored = [
    ...(await readReadingCases(cases)),
    ...(await readSentences(path.join(cases, "lookup", "sentences.jsonl"))),
  ]
  const repeatsScored = overlapTest(scored.map(({ text }) => text))
  const texts = await loadEverydayTexts(await openDictionary())

  const seen = new Set<string>()
  const faults = texts.flatMap(({ id, text, faults }) => {
    const all = [...faults]
    if (repeatsScored(text)) all.push("repeats a scored text")
    if (seen.has(text)) all.push("repeats an earlier line")
    seen.add(text)
    return all.map((fault) => `${id} ${fault}`)
  })
  for (const fault of faults) console.log(fault)

  const words = texts.flatMap(({ words }) => words)
  const senses = words.filter(({ keywords }) => keywords.length > 0)
  console.log(`${texts.length} texts, ${words.length} words, ${senses.length} with their sense.`)
  if (faults.length > 0) throw new Error(`${faults.length} faults.`)
})
