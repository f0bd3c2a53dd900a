import {
  buttonNamed,
  importPicture,
  recognisedText,
  restingPlaceOf,
} from "@/tests/browser/pages/editor"
import { liveResults, placeOf } from "@/tests/browser/pages/live-screen"
import { printPage, toJpeg } from "@/tests/browser/pages/printed-frames"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { acceptanceFrame, acceptancePath, expect, test } from "./app"

const rows = (page) => page.getByTestId("result-row").filter({ visible: true })
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true })
const heading = (page, name) => page.getByRole("heading", { name, exact: true })

async function recognise(page, picture) {
  await importPicture(page, picture)
  await buttonNamed(page, "Recognise").tap()
  await expect(rows(page).first()).toBeVisible()
}

/** Pastes into a field of another page, as a user would into another app. */
async function pastedElsewhere(page) {
  const other = await page.context().newPage()
  await other.setContent("<textarea></textarea>")
  await other.locator("textarea").press("ControlOrMeta+V")
  const pasted = await other.locator("textarea").inputValue()
  await other.close()
  return pasted
}

test("acceptance check 7: Copy", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("tabemashita")] })
  await expect(recognisedText(page)).toHaveAccessibleName("食べました")
  await buttonNamed(page, "Copy").tap()
  await expect(shown(page, "Copied")).toBeVisible()
  const [toast, panel] = [
    await restingPlaceOf(shown(page, "Copied")),
    await placeOf(liveResults(page)),
  ]
  expect(toast.y + toast.h).toBeLessThan(panel.y)
  expect(await pastedElsewhere(page)).toBe("食べました")

  await test.step("Send copies and says so where there is no share sheet", async () => {
    await page.evaluate(async () => {
      navigator.share = undefined
      await navigator.clipboard.writeText("")
    })
    await buttonNamed(page, "Send").tap()
    await expect(shown(page, "Copied instead — this browser has no share sheet.")).toBeVisible()
    expect(await pastedElsewhere(page)).toBe("食べました")
  })

  await test.step("Send uses a share sheet, and dismissing it is no error", async () => {
    const shared = await page.evaluateHandle(() => {
      const calls = []
      navigator.share = async (data) => {
        calls.push(data)
        throw new DOMException("Share canceled", "AbortError")
      }
      return calls
    })
    await buttonNamed(page, "Send").tap()
    await expect.poll(() => shared.jsonValue()).toEqual([{ text: "食べました" }])
    await expect(shown(page, "The text could not be sent.")).toHaveCount(0, { timeout: 500 })
  })
})

test("acceptance check 10: Offline", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("blank-wall")] })
  // A browser fetches from the site what a phone has installed. A first reading shows it is done.
  await expect(page.getByText("No Japanese text detected")).toBeVisible()
  await page.context().setOffline(true)
  await buttonNamed(page, "Settings").tap()
  await page.getByRole("switch", { name: "Online phrase translation" }).tap()
  await buttonNamed(page, "Turn on").tap()
  await buttonNamed(page, "Back").tap()

  await recognise(page, acceptancePath("nihongo"))
  await expect(rows(page)).toContainText([/にほんご.*Japanese \(language\)/])
  await buttonNamed(page, "Translate phrase").tap()
  await expect(shown(page, "Translation needs a connection.")).toBeInViewport()
  await expect(rows(page)).toContainText([/にほんご/])

  await test.step("online, it says that there is no service, and sends nothing", async () => {
    const requests = []
    page.context().on("request", (request) => requests.push(request.url()))
    await page.context().setOffline(false)
    await buttonNamed(page, "Translate phrase").tap()
    await expect(shown(page, "This version has no translation service.")).toBeVisible()
    expect(requests).toEqual([])
  })
})

test("a row opens its word, and a kanji in the word opens that kanji", async ({ openApp }) => {
  const viewport = { width: 320, height: 568 }
  const page = await openApp({ cameraFrames: [acceptanceFrame("tabemashita")], viewport })
  await rows(page).first().waitFor()
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width)
  await rows(page).first().tap()
  await expect(heading(page, "食べる")).toBeVisible()
  for (const text of ["たべる", "taberu", "to eat", "たべました", "polite", "past"]) {
    await expect(shown(page, text)).toBeVisible()
  }
  expect(page.url()).toMatch(/\/entry\?visit=[\w-]+$/)

  await buttonNamed(page, "Look up 食").tap()
  await expect(heading(page, "食")).toBeVisible()
  for (const text of ["9 strokes", "ショク", "た.べる"])
    await expect(shown(page, text)).toBeVisible()
  await buttonNamed(page, "Copy").tap()
  await expect(shown(page, "Copied")).toBeVisible()
  expect(await pastedElsewhere(page)).toBe("食")

  await buttonNamed(page, "Back").tap()
  await expect(heading(page, "食べる")).toBeVisible()
  await page.reload()
  await expect(buttonNamed(page, "Gallery")).toBeVisible()
})

test("a page of text draws few rows, and keeps its place under a detail", async ({ openApp }) => {
  const page = await openApp()
  const print = await printPage([{ lines: [...FIRST_PAGE, ...SECOND_PAGE], size: 36 }])
  await recognise(page, { name: "page.jpg", mimeType: "image/jpeg", buffer: await toJpeg(print) })
  const festival = rows(page).filter({ hasText: "festival" })
  await expect(festival).toHaveCount(0)
  expect(await rows(page).count()).toBeLessThan(25)

  const word = recognisedText(page).getByTestId("text-word").filter({ hasText: "祭" })
  await expect(async () => {
    await recognisedText(page).hover()
    await page.mouse.wheel(0, 60)
    await expect(word).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
  await word.tap()
  await expect(festival).toBeInViewport({ ratio: 1 })

  await buttonNamed(page, "Details").tap()
  await expect(heading(page, "祭り")).toBeVisible()
  await buttonNamed(page, "Back").tap()
  await expect(festival).toBeInViewport({ ratio: 1, timeout: 5000 })
  await expect(word).toBeInViewport()
})
