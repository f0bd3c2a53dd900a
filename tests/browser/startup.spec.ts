import { buttonNamed } from "@/tests/browser/pages/editor"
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
  const cutOff = (route) => route.abort()
  const faults = [
    ["**/worker-*.js", cutOff, CUT_OFF],
    ["**/wa-sqlite*.wasm", cutOff, CUT_OFF],
    [DICTIONARY, cutOff, CUT_OFF],
    [DICTIONARY, (route) => route.fulfill({ status: 503 }), "HTTP 503"],
    [DICTIONARY, (route) => route.fulfill({ body: "x".repeat(9000) }), "damaged"],
  ]
  for (const [at, [address, answer, cause]] of faults.entries()) {
    await page.route(address, answer)
    const requested = page.waitForRequest(address)
    if (at === 0) await reinstall(page, () => limitStorage(10_000_000))
    else await retry(page).tap()
    await requested
    await expect(failure).toContainText(cause)
    await page.unroute(address)
  }
  await retry(page).tap()
  await expect(failure).toContainText("free storage")
  await limitStorage()
  await retry(page).tap()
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
