import path from "node:path"
import { databaseOver } from "@/db/database"
import { dictionaryOver } from "@/db/dictionary-queries"
import { lookUpWords } from "@/lib/lookup/words"
import { median, percentile } from "@/lib/numbers"
import { readSentences } from "@/tools/cli/lookup-scorer"
import { millisecondsOf } from "@/tools/eval/suite"
import { command } from "@/tools/node/command"
import { connectTo } from "@/tools/node/database"

const SENTENCE_LENGTH = { least: 28, most: 32 }
/** How many other sentences are looked up before each timing. */
const WARM_UPS = { "soon after launch": 100, "once warm": 900 }
const LENGTHS = [100, 1000, 10_000]
const ODD_CHARACTERS = "'\"%_😀\ud800"

/** Run by `bench.ts` in a process of its own, so that it can be without a JIT. */
command(async () => {
  const [file, cases] = process.argv.slice(2)
  const run = connectTo(file)
  let queries = 0
  const db = databaseOver((sql, params) => {
    queries++
    return run(sql, params)
  })
  const dictionary = dictionaryOver(db)
  const timeOf = (text: string) => millisecondsOf(() => lookUpWords(dictionary, text))
  const print = (label: string, figure: string) => console.log(`  ${label.padEnd(36)}${figure}`)

  const texts = (await readSentences(path.join(cases, "lookup", "sentences.jsonl"))).map(
    ({ text }) => text,
  )
  const sentences = texts.filter(
    ({ length }) => length >= SENTENCE_LENGTH.least && length <= SENTENCE_LENGTH.most,
  )
  print("first lookup", `${(await timeOf(sentences[0])).toFixed(1)} ms`)

  // Compiling goes on for a few hundred lookups, and on a single core it takes its time from them.
  const others = texts.filter((text) => !sentences.includes(text))
  for (const [when, count] of Object.entries(WARM_UPS)) {
    for (const text of others.splice(0, count)) await timeOf(text)
    queries = 0
    const times = []
    for (const text of sentences) times.push(await timeOf(text))
    print(
      `30 characters, ${when}`,
      `median ${median(times).toFixed(1)} ms, p95 ${percentile(times, 0.95).toFixed(1)} ms`,
    )
  }
  print("queries a sentence", (queries / sentences.length).toFixed(1))

  const material = { prose: texts.join(""), "one kana": "し", "odd characters": ODD_CHARACTERS }
  for (const [name, filler] of Object.entries(material)) {
    const perCharacter = []
    for (const length of LENGTHS)
      perCharacter.push((await timeOf("".padEnd(length, filler))) / length)
    print(
      `${name}, ms a character`,
      perCharacter.map((ms, at) => `${ms.toFixed(3)} at ${LENGTHS[at]}`).join(", "),
    )
  }
})
