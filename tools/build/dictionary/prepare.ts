import { existsSync } from "node:fs"
import { readFile, stat, writeFile } from "node:fs/promises"
import path from "node:path"
import { WEIGHTS_MADE_FOR } from "@/lib/lookup/lattice/templates"
import { MODEL_MADE_FOR } from "@/lib/lookup/senses/features"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { buildIfChanged, sha256Of } from "@/tools/build/downloads/files"
import { checkTrained, type TrainingInput } from "@/tools/build/manifest"
import { report } from "@/tools/node/command"
import {
  DICTIONARY,
  DICTIONARY_FILE,
  FREQUENCY_TABLE,
  LOOKUP_WEIGHTS,
  NAMES_TABLE,
  PROJECT,
  SENSE_MODEL,
  UNLISTED_WORDS,
} from "@/tools/node/paths"
import { writeDictionary } from "./write-dictionary"

/** Everything besides the EDRDG's files that decides what lands in `generated/dictionary`. */
const BUILT_WITH = [
  FREQUENCY_TABLE,
  LOOKUP_WEIGHTS,
  NAMES_TABLE,
  SENSE_MODEL,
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

async function readEdition(): Promise<{ source: string; date: string }> {
  return JSON.parse(await readFile(path.join(DICTIONARY, EDITION), "utf8"))
}

/** The built dictionary, as an input of what is trained against it. */
export async function dictionaryInput(): Promise<TrainingInput> {
  const { date } = await readEdition()
  return { name: "JMdict (EDRDG)", source: "npm run setup", version: date, licence: "CC BY-SA 4.0" }
}

export async function prepareDictionary({ forPhone = false } = {}): Promise<void> {
  checkTrained(LOOKUP_WEIGHTS, WEIGHTS_MADE_FOR)
  checkTrained(SENSE_MODEL, MODEL_MADE_FOR)
  await buildIfNeeded(forPhone)
  const { source, date } = await readEdition()
  report(`The dictionary is JMdict of ${date}, from ${source}.`)
}

/** For commands that use the dictionary: the one that is there will do, unless another is named. */
export async function ensureDictionary(): Promise<void> {
  if (process.env.DICTIONARY_SOURCES || !existsSync(DICTIONARY_FILE)) await buildIfNeeded()
}
