import { createPipeline } from "@/lib/recognition/pipeline"
import { command } from "./command"
import { nodeRuntime } from "./node/model-runtime"
import { cropPicture, decodePicture } from "./node/pictures"
import { parseReadArguments } from "./read/arguments"
import { predict, readCases } from "./read/cases"
import { checkModels } from "./setup/check-models"
import { prepareModels } from "./setup/models"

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
    console.log(job.json ? JSON.stringify(recognised) : recognised.text)
    return
  }
  const cases = await readCases(job.cases)
  const pipeline = await openPipeline(threads)
  // Also warms the models, so that the first case's time is like the others'.
  await checkModels(pipeline)
  for (const each of cases) console.log(JSON.stringify(await predict(pipeline, each)))
})
