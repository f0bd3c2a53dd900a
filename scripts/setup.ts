import { parseArgs } from "node:util"
import { createPipeline } from "@/lib/recognition/pipeline"
import { command, report } from "./command"
import { nodeRuntime } from "./node/model-runtime"
import { checkModels } from "./setup/check-models"
import { prepareDictionary } from "./setup/dictionary"
import { prepareModels } from "./setup/models"
import { prepareWebRuntime } from "./setup/web-runtime"

command(async () => {
  const { values } = parseArgs({ options: { "for-phone": { type: "boolean" } } })
  await prepareModels({ forPhone: values["for-phone"] })
  await prepareDictionary()
  await prepareWebRuntime()
  await checkModels(await createPipeline(nodeRuntime()))
  report("Set-up is complete.")
})
