import { writeFile } from "node:fs/promises"
import { readNamesTable } from "@/tools/build/dictionary/names"
import { sha256Of } from "@/tools/build/downloads/files"
import { recordTrained } from "@/tools/build/manifest"
import { LANGUAGE_MODEL } from "@/tools/build/models/classes"
import { command, report } from "@/tools/node/command"
import { NAMES_TABLE } from "@/tools/node/paths"
import { loadCorpus } from "@/tools/train/ocr/corpus"
import { languageTexts } from "@/tools/train/ocr/language-texts"
import { buildLanguageModel } from "@/tools/train/ocr/ngrams"
import { LEAST_GAIN } from "@/tools/train/ocr/tuning"

command(async () => {
  const corpus = await loadCorpus("training")
  const model = buildLanguageModel(languageTexts(corpus, readNamesTable()), LEAST_GAIN)
  const { file, madeFor } = LANGUAGE_MODEL
  await writeFile(file, model)
  const names = {
    name: "Names",
    source: "assets/trained/names.tsv.gz",
    sha256: await sha256Of(NAMES_TABLE),
  }
  const inputs = [...corpus.inputs, names]
  recordTrained(file, { command: "npm run train:language", madeFor, inputs })
  report(`Wrote a language model of ${model.length} bytes.`)
})
