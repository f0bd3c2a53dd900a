import { copyFile, mkdir, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { openReaders } from "@/lib/ocr/pipeline"
import { sha256Of } from "@/tools/build/downloads/files"
import { findModelSources } from "@/tools/build/downloads/model-sources"
import { recordTrained } from "@/tools/build/manifest"
import { CLASSIFIER, SCORER } from "@/tools/build/models/hypothesis-files"
import { writeModels } from "@/tools/build/models/write-models"
import { command } from "@/tools/node/command"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { PROJECT } from "@/tools/node/paths"
import { fontInputs } from "@/tools/train/scenes/fonts"
import type { SceneSet } from "@/tools/train/scenes/scene-set"
import { vocabularyInputs } from "@/tools/train/scenes/vocabulary"
import { fitScorer } from "@/tools/train/scorer/fit-scorer"
import { scorerExamplesOf } from "@/tools/train/scorer/scorer-examples"

/** The classifier has seen none of these. */
const SCENES: SceneSet[] = [
  { split: "training", count: 3500, seed: 21 },
  {
    split: "training",
    count: 4500,
    seed: 22,
    kinds: ["lone", "empty", "banner", "lone", "empty", "banner", "wayfinding", "empty", "bubble"],
  },
]

command(async () => {
  // The models are made apart from the app's, which set-up refuses while the scorer is out of date.
  const folder = path.join(PROJECT, ".cache", "scorer")
  await rm(folder, { recursive: true, force: true })
  await mkdir(folder, { recursive: true })
  await writeModels(await findModelSources({ forPhone: false }), folder)
  await copyFile(CLASSIFIER.file, path.join(folder, "classifier.onnx"))
  const readers = await openReaders(nodeRuntime({ folder }))

  const examples = await scorerExamplesOf(readers, SCENES)
  await writeFile(path.join(folder, "examples.json"), JSON.stringify(examples))
  await writeFile(SCORER.file, `${JSON.stringify(fitScorer(examples))}\n`)

  const models = ["detector.onnx", "classifier.onnx", "recogniser.onnx", "language.bin"].map(
    async (name) => ({
      name,
      source: `npm run setup: generated/models/${name}`,
      sha256: await sha256Of(path.join(folder, name)),
    }),
  )
  recordTrained(SCORER.file, {
    command: "npm run train:scorer",
    madeFor: SCORER.madeFor,
    inputs: [
      ...(await Promise.all(models)),
      ...fontInputs("training"),
      ...(await vocabularyInputs()),
    ],
  })
})
