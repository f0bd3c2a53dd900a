import { mkdir, rm } from "node:fs/promises"
import path from "node:path"
import { recordTrained } from "@/tools/build/manifest"
import { CLASSIFIER } from "@/tools/build/models/hypothesis-files"
import { command, report } from "@/tools/node/command"
import { PROJECT } from "@/tools/node/paths"
import { pythonInputs, runPython } from "@/tools/train/python"
import { fontInputs } from "@/tools/train/scenes/fonts"
import type { SceneSet } from "@/tools/train/scenes/scene-set"
import { vocabularyInputs } from "@/tools/train/scenes/vocabulary"
import { writeClassifierExamples } from "@/tools/train/scorer/classifier-examples"

const SCENES: SceneSet[] = [
  { split: "training", count: 12_000, seed: 11 },
  {
    split: "training",
    count: 8000,
    seed: 12,
    kinds: ["lone", "wayfinding", "empty", "lone", "wayfinding", "empty", "banner"],
  },
]

command(async () => {
  const folder = path.join(PROJECT, ".cache", "classifier")
  await rm(folder, { recursive: true, force: true })
  await mkdir(folder, { recursive: true })
  report("Cutting strips from generated scenes")
  await writeClassifierExamples(folder, SCENES)
  runPython(path.join(PROJECT, "tools/train/scorer/fit_classifier.py"), folder, CLASSIFIER.file)
  recordTrained(CLASSIFIER.file, {
    command: "npm run train:classifier",
    madeFor: CLASSIFIER.madeFor,
    inputs: [...fontInputs("training"), ...(await vocabularyInputs()), ...pythonInputs()],
  })
})
