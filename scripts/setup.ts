import { parseArgs } from "node:util"
import { command, report } from "./command"
import { prepareModels } from "./setup/models"
import { prepareWebRuntime } from "./setup/web-runtime"

command(async () => {
  const { values } = parseArgs({ options: { "for-phone": { type: "boolean" } } })
  await prepareModels({ forPhone: values["for-phone"] })
  await prepareWebRuntime()
  report("Set-up is complete.")
})
