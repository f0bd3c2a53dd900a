import { createPipeline } from "@/lib/recognition/pipeline"
import { command } from "./command"
import { describeEntries, findEntries, openDictionary } from "./lookup/entries"
import { nodeRuntime } from "./node/model-runtime"
import { cropPicture, decodePicture } from "./node/pictures"
import { parseReadArguments } from "./read/arguments"
import { predict, readCases } from "./read/cases"
import { checkModels } from "./setup/check-models"
import { prepareModels } from "./setup/models"

const NO_TEXT = "No Japanese text detected."

async function openPipeline(threads: number) {
  await prepareModels()
  return createPipeline(nodeRuntime({ threads }))
}

command(async () => {
  const { threads, job } = parseReadArguments(process.argv.slice(2))
  if ("image" in job) {
    const pixels = await cropPicture(await decodePicture(job.image), job.box)
    const pipeline = await openPipeline(threads)
    const recognised = await pipeline(pixels, job.direction)
    const entries = await findEntries(await openDictionary(), recognised.text, job.mode)
    if (job.json) console.log(JSON.stringify({ ...recognised, entries }))
    else if (!recognised.text) console.log(NO_TEXT)
    else console.log(`${recognised.text}\n\n${describeEntries(entries, job.mode)}`)
    return
  }
  const cases = await readCases(job.cases)
  const pipeline = await openPipeline(threads)
  // Also warms the models, so that the first case's time is like the others'.
  await checkModels(pipeline)
  for (const each of cases) console.log(JSON.stringify(await predict(pipeline, each)))
})
