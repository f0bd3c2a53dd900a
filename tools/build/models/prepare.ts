import path from "node:path"
import { buildIfChanged } from "@/tools/build/downloads/files"
import { findModelSources } from "@/tools/build/downloads/model-sources"
import { report } from "@/tools/node/command"
import { MODELS, PROJECT } from "@/tools/node/paths"
import { CORRECTION, LANGUAGE_MODEL } from "./classes"
import { copyHypothesisFiles, HYPOTHESIS_INPUTS } from "./hypothesis-files"
import { writeModels } from "./write-models"

/** Everything besides the published files that decides what lands in `generated/models`. */
const BUILT_WITH = [
  path.join(PROJECT, "tools", "build", "models"),
  ...HYPOTHESIS_INPUTS,
  path.join(PROJECT, "lib", "ocr", "detect", "detector-shape.ts"),
  path.join(PROJECT, "lib", "ocr", "recognise", "input-shape.ts"),
  CORRECTION.file,
  LANGUAGE_MODEL.file,
]

/** Every command that runs the models calls this first, so none runs a copy it did not ask for. */
export async function prepareModels({ forPhone = false } = {}): Promise<void> {
  const sources = await findModelSources({ forPhone })
  const inputs = [...Object.values(sources).filter(Boolean), ...BUILT_WITH]
  await buildIfChanged(MODELS, inputs, async (folder) => {
    report(`Preparing the models from ${path.dirname(sources.recogniser)}`)
    await writeModels(sources, folder)
    await copyHypothesisFiles(folder)
  })
}
