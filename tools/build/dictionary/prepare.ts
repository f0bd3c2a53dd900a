import { existsSync } from "node:fs"
import { readFile, stat, writeFile } from "node:fs/promises"
import path from "node:path"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { buildIfChanged, sha256Of } from "@/tools/build/downloads/files"
import { report } from "@/tools/node/command"
import {
  DICTIONARY,
  DICTIONARY_FILE,
  LOOKUP_WEIGHTS,
  NAMES_TABLE,
  PROJECT,
  UNLISTED_WORDS,
} from "@/tools/node/paths"
import { writeDictionary } from "./write-dictionary"

/** Everything besides the EDRDG's files that decides what lands in `generated/dictionary`. */
const BUILT_WITH = [
  LOOKUP_WEIGHTS,
  NAMES_TABLE,
  UNLISTED_WORDS,
  path.join(PROJECT, "tools", "build", "dictionary"),
  path.join(PROJECT, "lib", "japanese"),
  path.join(PROJECT, "lib", "dictionary"),
  path.join(PROJECT, "db", "dictionary-schema.ts"),
]
const EDITION = "edition.json"
const VERSION_LENGTH = 12

async function buildIfNeeded(forPhone = false): Promise<void> {
  const { source, jmdict, kanjidic } = await findDictionarySources({ forPhone })
  await buildIfChanged(DICTIONARY, [jmdict, kanjidic, ...BUILT_WITH], async (folder) => {
    report(`Building the dictionary from ${source}`)
    const file = path.join(folder, path.basename(DICTIONARY_FILE))
    const date = await writeDictionary({ jmdict, kanjidic, weights: LOOKUP_WEIGHTS }, file)
    const edition = {
      version: (await sha256Of(file)).slice(0, VERSION_LENGTH),
      source,
      date: date ?? "unknown date",
      bytes: (await stat(file)).size,
    }
    await writeFile(path.join(folder, EDITION), `${JSON.stringify(edition, null, 2)}\n`)
  })
}

export async function prepareDictionary({ forPhone = false } = {}): Promise<void> {
  await buildIfNeeded(forPhone)
  const { source, date } = JSON.parse(await readFile(path.join(DICTIONARY, EDITION), "utf8"))
  report(`The dictionary is JMdict of ${date}, from ${source}.`)
}

/** For commands that use the dictionary: the one that is there will do, unless another is named. */
export async function ensureDictionary(): Promise<void> {
  if (process.env.DICTIONARY_SOURCES || !existsSync(DICTIONARY_FILE)) await buildIfNeeded()
}
