import path from "node:path"
import { z } from "zod"
import { readJmdict } from "@/tools/build/dictionary/jmdict"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { sha256Of } from "@/tools/build/downloads/files"
import type { TrainingInput } from "@/tools/build/manifest"
import { readJsonLines } from "@/tools/node/json-lines"
import { DEFAULT_CASES } from "@/tools/node/paths"
import { isHeldOut, readTokenisedTexts } from "@/tools/train/everyday/notation"
import type { Split } from "@/tools/train/scenes/fonts"

export type PrintedWord = { text: string; common: boolean }
export type CorpusSentence = z.infer<typeof SENTENCE>

export type Corpus = {
  sentences: CorpusSentence[]
  /** Menus, signs, labels and the like. */
  everyday: CorpusSentence[]
  /** The dictionary's words as they are usually printed. */
  spellings: PrintedWord[]
  /** The readings of its common words. */
  readings: string[]
  inputs: TrainingInput[]
}

const SENTENCE = z.object({
  text: z.string(),
  words: z.array(z.object({ start: z.number(), end: z.number() })),
})

const SENTENCE_FILES = [
  {
    name: "Tanaka Corpus (tatoeba.org)",
    file: "lookup/training.jsonl.gz",
    licence: "CC BY 2.0 FR",
  },
  {
    name: "Wikipedia Annotated Corpus (github.com/ku-nlp/WikipediaAnnotatedCorpus)",
    file: "readings/training.jsonl.gz",
    licence: "CC BY-SA 4.0",
  },
]

/** One split's running text, and the whole dictionary. */
export async function loadCorpus(split: Split): Promise<Corpus> {
  const isInSplit = (sentence: CorpusSentence) => isHeldOut(sentence) === (split === "held-out")
  const inputs: TrainingInput[] = []
  const sentences: CorpusSentence[][] = []
  for (const { file, ...credit } of SENTENCE_FILES) {
    const place = path.join(DEFAULT_CASES, file)
    sentences.push(await readJsonLines(place, SENTENCE, "a text and its words"))
    const format = "Gzipped JSON lines of {text, words: [{start, end}]}"
    inputs.push({ ...credit, source: `../shared/${file}`, sha256: await sha256Of(place), format })
  }
  const everyday = readTokenisedTexts().map(({ text, tokens }) => ({ text, words: tokens }))
  inputs.push({ name: `${everyday.length} everyday texts`, source: "tools/train/everyday/texts" })

  const { jmdict } = await findDictionarySources()
  const spellings: PrintedWord[] = []
  const readings: string[] = []
  const version = await readJmdict(jmdict, (word) => {
    const inKana = word.spellings.length === 0 || word.senses.some(({ usuallyKana }) => usuallyKana)
    for (const { text, irregular, priorities } of [
      ...word.spellings,
      ...(inKana ? word.readings : []),
    ]) {
      if (!irregular) spellings.push({ text, common: priorities.length > 0 })
    }
    if (word.common) readings.push(word.readings[0].text)
  })
  inputs.push({
    name: "JMdict",
    source: "https://www.edrdg.org/pub/Nihongo/JMdict_e.gz",
    version,
    sha256: await sha256Of(jmdict),
    licence: "CC BY-SA 4.0",
  })
  return {
    sentences: sentences.flat().filter(isInSplit),
    everyday: everyday.filter(isInSplit),
    spellings,
    readings,
    inputs,
  }
}
