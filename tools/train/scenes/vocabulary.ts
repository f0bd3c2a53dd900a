import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { z } from "zod"
import { hasKanji, KANJI } from "@/lib/japanese/characters"
import { readJmdict } from "@/tools/build/dictionary/jmdict"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { buildIfChanged, sha256Of } from "@/tools/build/downloads/files"
import type { TrainingInput } from "@/tools/build/manifest"
import { readJsonLines } from "@/tools/node/json-lines"
import { DEFAULT_CASES, PROJECT } from "@/tools/node/paths"
import type { Split } from "./fonts"
import type { Run } from "./typeset"

export type Word = { text: string; reading: string; english: string }
export type Vocabulary = { common: Word[]; rare: Word[]; sentences: Run[][] }

const SENTENCES = path.join(DEFAULT_CASES, "lookup", "training.jsonl.gz")
const CACHE = path.join(PROJECT, ".cache", "scene-vocabulary")
const HELD_OUT_EVERY = 8
const STEM = new RegExp(`^([おご]?)([${KANJI}々]+)([ぁ-ゖ]*)$`, "u")

const SENTENCE = z.object({
  text: z.string(),
  words: z.array(
    z.object({ start: z.number(), headword: z.string().nullish(), reading: z.string().nullish() }),
  ),
})

/** JMdict's words and the training sentences. The splits share none of them. */
export async function loadVocabulary(split: Split): Promise<Vocabulary> {
  const { jmdict } = await findDictionarySources()
  await buildIfChanged(CACHE, [jmdict, SENTENCES, __filename], async (folder) => {
    await writeFile(path.join(folder, "all.json"), JSON.stringify(await gather(jmdict)))
  })
  const all: Vocabulary = JSON.parse(await readFile(path.join(CACHE, "all.json"), "utf8"))
  const inSplit = (_: unknown, index: number) =>
    (index % HELD_OUT_EVERY === 0) === (split === "held-out")
  return {
    common: all.common.filter(inSplit),
    rare: all.rare.filter(inSplit),
    sentences: all.sentences.filter(inSplit),
  }
}

/** What a trained file's manifest says of the texts. */
export async function vocabularyInputs(): Promise<TrainingInput[]> {
  return [
    {
      name: "JMdict",
      source: "https://www.edrdg.org/pub/Nihongo/JMdict_e.gz",
      sha256: await sha256Of((await findDictionarySources()).jmdict),
      format: "XML",
      licence: "CC BY-SA 4.0",
    },
    {
      name: "Tanaka Corpus sentences",
      source: "Tatoeba's Japanese indices, as lookup/training.jsonl.gz beside the scored cases",
      sha256: await sha256Of(SENTENCES),
      format: "JSON lines: text, and words with start, headword and reading",
      licence: "CC BY 2.0 FR",
    },
  ]
}

/** The word with furigana over its kanji: 食(た)べる. Kanji in two places get none. */
export function withFurigana({ text, reading }: Omit<Word, "english">): Run[] {
  const [, prefix, stem, okurigana] = STEM.exec(text) ?? []
  if (!stem || !reading.startsWith(prefix) || !reading.endsWith(okurigana)) return [{ text }]
  const furigana = reading.slice(prefix.length, reading.length - okurigana.length)
  return [{ text: prefix }, { text: stem, furigana }, { text: okurigana }].filter((run) => run.text)
}

async function gather(jmdict: string): Promise<Vocabulary> {
  const vocabulary: Vocabulary = { common: [], rare: [], sentences: [] }
  await readJmdict(jmdict, ({ spellings, readings, senses, common }) => {
    const reading = readings[0].text
    const spelling = spellings.find(({ irregular }) => !irregular)?.text ?? reading
    const text = senses[0].usuallyKana ? reading : spelling
    const english = senses[0].gloss[0].replace(/\(.*?\)|^to /g, "").trim()
    if (text.length > 9 || !/^[a-z -]{2,28}$/i.test(english)) return
    vocabulary[common ? "common" : "rare"].push({ text, reading, english })
  })
  const sentences = await readJsonLines(SENTENCES, SENTENCE, "text and words")
  return { ...vocabulary, sentences: sentences.map(runsOf) }
}

function runsOf({ text, words }: z.infer<typeof SENTENCE>): Run[] {
  const runs: Run[] = []
  let reached = 0
  for (const { start, headword, reading } of words) {
    if (!headword || !reading || !hasKanji(headword) || start < reached) continue
    const [stem] = withFurigana({ text: headword, reading })
    if (!stem.furigana || !text.startsWith(stem.text, start)) continue
    runs.push({ text: text.slice(reached, start) }, stem)
    reached = start + stem.text.length
  }
  return [...runs, { text: text.slice(reached) }].filter((run) => run.text)
}
