import { readFile } from "node:fs/promises"
import path from "node:path"
import { gunzipSync } from "node:zlib"
import { readJmdict } from "@/tools/build/dictionary/jmdict"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { DEFAULT_CASES } from "@/tools/node/paths"

export type Spelling = { text: string; common: boolean }
export type Corpus = { sentences: string[]; spellings: Spelling[] }

const SENTENCES = path.join(DEFAULT_CASES, "lookup", "training.jsonl.gz")

/** The training sentences, and the dictionary's words as they are printed. */
export async function loadCorpus(): Promise<Corpus> {
  const rows = gunzipSync(await readFile(SENTENCES))
    .toString()
    .trim()
    .split("\n")
  const spellings: Spelling[] = []
  await readJmdict((await findDictionarySources()).jmdict, (word) => {
    const inKana = word.spellings.length === 0 || word.senses.some(({ usuallyKana }) => usuallyKana)
    for (const { text, irregular, priorities } of [
      ...word.spellings,
      ...(inKana ? word.readings : []),
    ]) {
      if (!irregular) spellings.push({ text, common: priorities.length > 0 })
    }
  })
  return { sentences: rows.map((row) => JSON.parse(row).text), spellings }
}
