import { spawn } from "node:child_process"
import { buttonNamed } from "@/tests/browser/pages/editor"
import { liveText } from "@/tests/browser/pages/live-screen"
import { launchPhoneBrowser } from "@/tests/browser/pages/phone-browser"
import { serveSite } from "@/tools/browser/site"
import { PROJECT } from "@/tools/node/paths"
import { METRO_WORKERS } from "@/tools/node/run-program"
import { acceptanceFrame, expect, test } from "./app"

const FIRST_BUNDLE_MS = 420_000

async function freeAddress() {
  const { address, close } = await serveSite()
  close()
  return new URL(address)
}

test("the page that `npm start` serves reads a word, and reports no error", async () => {
  test.setTimeout(FIRST_BUNDLE_MS + 120_000)
  const { href, port } = await freeAddress()
  const server = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--port", port, ...METRO_WORKERS.split(" ")],
    {
      cwd: PROJECT,
      env: { ...process.env, CI: "1", EXPO_UNSTABLE_HEADLESS: "1" },
      stdio: "ignore",
    },
  )
  const { page, close } = await launchPhoneBrowser({ cameraFrames: [acceptanceFrame("nihongo")] })
  try {
    const errors = []
    page.on("pageerror", ({ message }) => errors.push(message))
    page.on("console", (line) => line.type() === "error" && errors.push(line.text()))
    await expect(() => fetch(`${href}status`)).toPass({ timeout: 60_000 })
    await page.goto(href, { timeout: FIRST_BUNDLE_MS })
    await expect(liveText(page)).toHaveAccessibleName("日本語")
    expect(errors).toEqual([])
    await page.getByTestId("result-row").tap()
    await expect(buttonNamed(page, "Save")).toBeVisible()
  } finally {
    server.kill()
    await close()
  }
})
