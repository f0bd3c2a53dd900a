import { parseArgs } from "node:util"
import { createPipeline } from "@/lib/ocr/pipeline"
import { prepareDictionary } from "@/tools/build/dictionary/prepare"
import { checkModels } from "@/tools/build/models/check"
import { checkLayoutTrees } from "@/tools/build/models/layout-trees"
import { prepareModels } from "@/tools/build/models/prepare"
import { prepareWebRuntime } from "@/tools/build/web-runtime"
import { command, report } from "@/tools/node/command"
import { nodeRuntime } from "@/tools/node/model-runtime"

command(async () => {
  const { values } = parseArgs({ options: { "for-phone": { type: "boolean" } } })
  checkLayoutTrees()
  await prepareModels({ forPhone: values["for-phone"] })
  await prepareDictionary({ forPhone: values["for-phone"] })
  await prepareWebRuntime()
  await checkModels(await createPipeline(nodeRuntime()))
  report("Set-up is complete.")
})
