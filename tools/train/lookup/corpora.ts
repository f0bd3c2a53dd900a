import path from "node:path"
import { z } from "zod"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { Span } from "@/lib/lookup/core/types"
import { readSentences } from "@/tools/cli/lookup-scorer"
import { readJsonLines } from "@/tools/node/json-lines"
import { loadEverydayTexts } from "@/tools/train/everyday/load"
import { readCompounds } from "./compounds"
import type { ReadText } from "./reading-loss"
import type { TrainingSentence } from "./sentence-loss"

const READ_TEXT = z.object({
  set: z.string(),
  text: z.string(),
  words: z.array(
    z.object({
      start: z.number(),
      end: z.number(),
      readings: z.array(z.string()),
      kind: z.string(),
    }),
  ),
})

export type Corpora = {
  tanaka: TrainingSentence[]
  prose: ReadText[]
  compounds: ReadText[]
  everyday: TrainingSentence[]
}

export const CORPUS_FILES = {
  tanaka: path.join("lookup", "training.jsonl.gz"),
  prose: path.join("readings", "training.jsonl.gz"),
}
const HELD_OUT_EVERY = 10
/** Neighbouring sentences of an article share their names, so prose is held out in runs. */
const PROSE_RUN = 30
const NAN = { reading: "なん", entryId: 2846738, otherIds: [] }

/** The corpus has 何 as なに even before the copula, where it is always なん. */
function withNanMended(sentence: TrainingSentence): TrainingSentence {
  const isNan = ({ start }: Span) => /^何(だ|です|でし|な)/.test(sentence.text.slice(start))
  const words = sentence.words.map((word) =>
    word.headword === "何" && isNan(word) ? { ...word, ...NAN } : word,
  )
  return { ...sentence, words }
}

/** All the labelled texts, and the same again as nine tenths to train on and a tenth to score. */
export async function readCorpora(
  dictionary: Dictionary,
  folder: string,
): Promise<Record<"all" | "kept" | "heldOut", Corpora>> {
  const tanaka = (await readSentences(path.join(folder, CORPUS_FILES.tanaka))).map(withNanMended)
  const prose = await readJsonLines(
    path.join(folder, CORPUS_FILES.prose),
    READ_TEXT,
    "a text and its readings",
  )
  const everyday = await loadEverydayTexts(dictionary)
  const compounds = await readCompounds(dictionary)
  const part = (isHeldOut: boolean) => ({
    tanaka: tanaka.filter((_, at) => (at % HELD_OUT_EVERY === 0) === isHeldOut),
    prose: prose.filter(
      (_, at) => (Math.floor(at / PROSE_RUN) % HELD_OUT_EVERY === 0) === isHeldOut,
    ),
    compounds: compounds.filter((_, at) => (at % HELD_OUT_EVERY === 0) === isHeldOut),
    everyday: everyday.filter(({ heldOut }) => heldOut === isHeldOut),
  })
  return { all: { tanaka, prose, compounds, everyday }, kept: part(false), heldOut: part(true) }
}
