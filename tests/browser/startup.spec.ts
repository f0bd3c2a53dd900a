import { buttonNamed } from "@/tests/browser/pages/editor"
import { tapAfresh } from "@/tests/browser/pages/touch"
import { expect, test } from "./app"
import { storageLimiter } from "./storage-limit"

const DICTIONARY = "**/dictionary*.db"
const CUT_OFF = "The download stopped before it was complete."

const camera = (page) => buttonNamed(page, "Saved")
const retry = (page) => page.getByRole("button", { name: "Retry" })

/** The app's first page opens before a test can step in, so this starts it over with no data. */
async function reinstall(page, prepare) {
  const { origin } = new URL(page.url())
  const devtools = await page.context().newCDPSession(page)
  await page.goto("about:blank")
  await devtools.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" })
  await prepare()
  await page.goto(origin)
}

test("only the first launch shows progress, however hastily it is reloaded", async ({
  launchApp,
}) => {
  const page = await launchApp()
  await expect(page.getByRole("progressbar", { name: "Setting up the dictionary" })).toBeVisible()
  for (let reloads = 0; reloads < 3; reloads++) await page.reload()
  await expect(camera(page)).toBeVisible()

  await page.addInitScript(() => {
    new MutationObserver(() => {
      globalThis.sawProgress ||= document.body?.textContent.includes("Setting up")
    }).observe(document, { childList: true, subtree: true })
  })
  await page.reload()
  await expect(camera(page)).toBeVisible()
  expect(await page.evaluate(() => globalThis.sawProgress)).toBe(false)
})

test("a second tab gets a clear message, and takes over once the first closes", async ({
  launchApp,
}) => {
  const first = await launchApp()
  await expect(camera(first)).toBeVisible()
  const second = await first.context().newPage()
  await second.goto(first.url())
  await expect(second.getByRole("alert")).toContainText("open in another tab")
  await first.close()
  await retry(second).click()
  await expect(camera(second)).toBeVisible()
})

test("each way that installing can fail is named, and Retry recovers", async ({ launchApp }) => {
  const page = await launchApp()
  const failure = page.getByRole("alert")
  const limitStorage = await storageLimiter(page)
  await reinstall(page, async () => {
    await limitStorage(10_000_000)
    await page.route("**/worker-*.js", (route) => route.abort(), { times: 1 })
    await page.route(DICTIONARY, (route) => route.fulfill({ body: "x".repeat(9000) }), { times: 1 })
    await page.route(DICTIONARY, (route) => route.fulfill({ status: 503 }), { times: 1 })
    await page.route(DICTIONARY, (route) => route.abort(), { times: 1 })
    // Emscripten makes a second attempt of its own.
    await page.route("**/wa-sqlite*.wasm", (route) => route.abort(), { times: 2 })
  })

  for (const cause of [CUT_OFF, CUT_OFF, CUT_OFF, "HTTP 503", "damaged", "free storage"]) {
    await expect(failure).toContainText(cause)
    if (cause === "free storage") await limitStorage()
    await tapAfresh(retry(page))
  }
  await expect(camera(page)).toBeVisible()
})

test("a stalled download offers Retry, for the dictionary and for the models", async ({
  launchApp,
}) => {
  const page = await launchApp()
  await reinstall(page, async () => {
    await page.route(DICTIONARY, () => {}, { times: 1 })
    await page.route("**/ort/*.wasm", () => {}, { times: 1 })
  })
  await expect(page.getByRole("alert")).toContainText(CUT_OFF)
  const modelRuntime = page.waitForResponse("**/ort/*.wasm")
  await retry(page).click()
  await expect(camera(page)).toBeVisible()
  await modelRuntime
})
