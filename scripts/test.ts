import { installChromium } from "@/tools/browser/chromium"
import { findModelSources, HubOutOfReach } from "@/tools/build/downloads/model-sources"
import { command, report } from "@/tools/node/command"
import { runProgram } from "@/tools/node/run-program"

/** The tests alone may take the third party's copy of the models without being asked to. */
async function chooseModels(): Promise<void> {
  try {
    await findModelSources()
  } catch (error) {
    if (!(error instanceof HubOutOfReach)) throw error
    report("The official models are out of reach, so the tests take the test copy.")
    process.env.OCR_MODELS = "test"
  }
}

command(async () => {
  Object.assign(process.env, { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" })
  installChromium()
  await chooseModels()
  runProgram("npm run -s setup")

  runProgram("npm run -s lint")
  runProgram("npm run -s types")
  runProgram("npm run -s test:unit")
  runProgram("npm run -s test:phone")
  runProgram("npm run -s test:browser")
})
