import path from "node:path"
import { WEIGHTS_MADE_FOR } from "@/lib/lookup/lattice/templates"
import { dictionaryInput } from "@/tools/build/dictionary/prepare"
import { sha256Of } from "@/tools/build/downloads/files"
import { projectInput, recordTrained, type TrainingInput } from "@/tools/build/manifest"
import { FREQUENCY_TABLE, LOOKUP_WEIGHTS, NAMES_TABLE } from "@/tools/node/paths"
import { EVERYDAY_TEXTS } from "@/tools/train/everyday/notation"
import { asTrainingInput, MOZC } from "@/tools/train/names/packages"
import { CORPUS_FILES } from "./corpora"
import { PHRASES } from "./phrase-templates"

export async function inputsOf(folder: string): Promise<TrainingInput[]> {
  return [
    {
      name: "Tanaka Corpus, 26,030 indexed sentences (Yasuhito Tanaka, Tatoeba, EDRDG)",
      source: `${CORPUS_FILES.tanaka} in the folder of cases, from the EDRDG's examples.utf`,
      sha256: await sha256Of(path.join(folder, CORPUS_FILES.tanaka)),
      format: "JSON lines: a text, and its words with their spans and JMdict ids",
      licence: "CC BY 2.0 FR",
    },
    {
      name: "Wikipedia Annotated Corpus, 8,404 sentences (Language Media Lab, Kyoto University)",
      source: `${CORPUS_FILES.prose} in the folder of cases, from github.com/ku-nlp/WikipediaAnnotatedCorpus`,
      sha256: await sha256Of(path.join(folder, CORPUS_FILES.prose)),
      format: "JSON lines: a text, and its kanji words with their spans, readings and kinds",
      licence: "CC BY-SA 4.0",
    },
    asTrainingInput(MOZC),
    await projectInput("Everyday texts, model-labelled", EVERYDAY_TEXTS),
    await projectInput("Phrase templates, model-labelled", PHRASES),
    await projectInput("The names table", NAMES_TABLE),
    await projectInput("Word frequencies", FREQUENCY_TABLE),
    await dictionaryInput(),
  ]
}

export function recordWeights(inputs: TrainingInput[]): void {
  recordTrained(LOOKUP_WEIGHTS, {
    command: "npm run train:lookup",
    madeFor: WEIGHTS_MADE_FOR,
    inputs,
  })
}
