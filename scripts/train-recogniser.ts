import { writeFile } from "node:fs/promises"
import { parseArgs } from "node:util"
import { sha256Of } from "@/tools/build/downloads/files"
import { findModelSources } from "@/tools/build/downloads/model-sources"
import { recordTrained } from "@/tools/build/manifest"
import { CORRECTION, publishedClasses } from "@/tools/build/models/classes"
import { encodeCorrection } from "@/tools/build/models/correction"
import { command } from "@/tools/node/command"
import { chooseClasses } from "@/tools/train/ocr/alphabet"
import { loadCorpus } from "@/tools/train/ocr/corpus"
import { fineTune } from "@/tools/train/ocr/fine-tune"
import { writtenFontInputs } from "@/tools/train/ocr/written-fonts"
import { pythonInputs } from "@/tools/train/python"
import { fontInputs } from "@/tools/train/scenes/fonts"
import { vocabularyInputs } from "@/tools/train/scenes/vocabulary"

command(async () => {
  const { values } = parseArgs({ options: { "from-stage": { type: "string", default: "1" } } })
  const sources = await findModelSources()
  const published = await publishedClasses(sources)
  const { spellings } = await loadCorpus("training")
  const classes = chooseClasses(published, spellings)
  const inputs = [
    {
      name: "PP-OCRv6 small, recogniser",
      source:
        process.env.OCR_MODELS === "test" ? "PyPI: rapidocr 3.10.0" : "huggingface.co/PaddlePaddle",
      sha256: await sha256Of(sources.recogniser),
      licence: "Apache-2.0",
    },
    ...(await vocabularyInputs()),
    ...fontInputs("training"),
    ...writtenFontInputs("training"),
    ...pythonInputs(),
  ]

  const task = { recogniser: sources.recogniser, published, classes }
  const correction = await fineTune(task, { spellings, fromStage: Number(values["from-stage"]) })

  const { file, madeFor } = CORRECTION
  await writeFile(file, encodeCorrection(correction))
  recordTrained(file, { command: "npm run train:recogniser", madeFor, inputs })
})
