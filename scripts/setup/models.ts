import path from "node:path"
import { report } from "../command"
import { TRAINED_FILES } from "../models/classes"
import { writeModels } from "../models/write-models"
import { MODELS, PROJECT } from "../paths"
import { buildIfChanged } from "./files"
import { findModelSources } from "./model-sources"

/** Everything besides the published files that decides what lands in `generated/models`. */
const BUILT_WITH = [
  path.join(PROJECT, "scripts", "models"),
  path.join(PROJECT, "lib", "recognition", "detection", "detector-shape.ts"),
  path.join(PROJECT, "lib", "recognition", "reading", "strip-shape.ts"),
  ...Object.values(TRAINED_FILES),
]

/** Every command that runs the models calls this first, so none runs a copy it did not ask for. */
export async function prepareModels({ forPhone = false } = {}): Promise<void> {
  const sources = await findModelSources({ forPhone })
  const inputs = [...Object.values(sources).filter(Boolean), ...BUILT_WITH]
  await buildIfChanged(MODELS, inputs, async (folder) => {
    report(`Preparing the models from ${path.dirname(sources.recogniser)}`)
    await writeModels(sources, folder)
  })
}
