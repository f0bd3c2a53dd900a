import { readInParts } from "@/lib/ocr/layout/parts"
import { createPipeline } from "@/lib/ocr/pipeline"
import { checkModels } from "@/tools/build/models/check"
import { prepareModels } from "@/tools/build/models/prepare"
import { describeEntries, findEntries, openDictionary } from "@/tools/cli/entries"
import { parseReadArguments, READ_USAGE } from "@/tools/cli/read-arguments"
import { predict, readCases } from "@/tools/cli/read-cases"
import { command, print } from "@/tools/node/command"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { asPicture, decodePicture } from "@/tools/node/pictures"

const NO_TEXT = "No Japanese text detected."

async function openPipeline(threads: number) {
  await prepareModels()
  return createPipeline(nodeRuntime({ threads }))
}

command(async () => {
  const { threads, job } = parseReadArguments(process.argv.slice(2))
  if (!job) return print(READ_USAGE)
  if ("image" in job) {
    const picture = asPicture(await decodePicture(job.image))
    const pipeline = await openPipeline(threads)
    const recognised = await readInParts(pipeline, picture, job.box, job.direction)
    const entries = await findEntries(
      await openDictionary(),
      recognised.text,
      job.mode,
      recognised.furigana,
    )
    if (job.json) console.log(JSON.stringify({ ...recognised, entries }))
    else if (!recognised.text) console.log(NO_TEXT)
    else console.log(`${recognised.text}\n\n${describeEntries(entries, job.mode)}`)
    return
  }
  const cases = await readCases(job.cases)
  const pipeline = await openPipeline(threads)
  // Also warms the models, so that the first case's time is like the others'.
  await checkModels(pipeline)
  for (const each of cases) await print(JSON.stringify(await predict(pipeline, each)))
})
