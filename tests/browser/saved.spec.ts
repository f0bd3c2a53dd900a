import { buttonNamed as button } from "@/tests/browser/pages/editor"
import {
  FIRST_FORMAT_DATABASE,
  relaunchWithDatabase,
} from "@/tests/browser/pages/installed-database"
import { doubleTap, moveFingers } from "@/tests/browser/pages/touch"
import { acceptanceFrame, expect, test } from "./app"
import { storageLimiter } from "./storage-limit"

const EMPTY = "Nothing saved yet — tap Save on any result."

const rows = (page) => page.getByTestId("saved-row")
const row = (page, text) => rows(page).filter({ hasText: text })
const field = (page, name) => page.getByRole("textbox", { name })

async function restartIntoSaved(page) {
  await page.goto(new URL("/", page.url()).href)
  await button(page, "Saved").click()
}

async function openWithThreeItems(openApp) {
  const page = await openApp()
  await button(page, "Saved").waitFor()
  await relaunchWithDatabase(page, FIRST_FORMAT_DATABASE)
  await button(page, "Saved").click()
  await expect(rows(page)).toHaveCount(3)
  return page
}

async function swipeAway(page, text) {
  const box = await row(page, text).boundingBox()
  const y = box.y + box.height / 2
  await moveFingers(page, { from: { x: 320, y }, to: { x: 80, y } })
  await expect(row(page, text)).toHaveCount(0)
}

test("acceptance check 1: Empty saved list", async ({ openApp }) => {
  const page = await openApp()
  await button(page, "Saved").click()
  await expect(page.getByText(EMPTY)).toBeVisible()
  await expect(rows(page)).toHaveCount(0)
})

test("acceptance check 9: Save, edit, delete", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("nihongo")] })
  await page.getByTestId("result-row").filter({ hasText: "にほんご" }).click()
  await button(page, "Save").click()
  await expect(page.getByRole("alert").filter({ hasText: "Saved" })).toBeVisible()
  await button(page, "Back").click()

  await button(page, "Saved").click()
  await row(page, "日本語").click()
  await field(page, "Note").fill("JLPT N5")
  await button(page, "Save").click()
  await expect(row(page, "JLPT N5")).toBeVisible()

  await swipeAway(page, "日本語")
  await expect(page.getByText(EMPTY)).toBeVisible()
  await button(page, "Undo").click()
  await expect(row(page, "JLPT N5")).toBeInViewport({ ratio: 1 })

  await restartIntoSaved(page)
  await expect(rows(page)).toHaveText([/日本語.*にほんご.*Japanese \(language\).*JLPT N5/])

  // Clearing the list leaves the dictionary: the camera still finds the word after a restart.
  await button(page, "Back").click()
  await button(page, "Settings").click()
  await button(page, "Clear all saved items").click()
  await button(page, "Clear all").tap()
  await expect(page.getByText("All saved items cleared")).toBeVisible()
  await restartIntoSaved(page)
  await expect(page.getByText(EMPTY)).toBeVisible()
  await button(page, "Back").click()
  await expect(page.getByTestId("result-row")).toContainText("にほんご")
})

test("items outlast a new dictionary, and can be searched, swiped and brought back", async ({
  openApp,
}) => {
  const page = await openWithThreeItems(openApp)
  await page.getByRole("searchbox").fill("%")
  await expect(rows(page)).toHaveText([/It's "100%" <b>polite<\/b>_/])
  await button(page, "Clear search").click()
  await expect(rows(page)).toHaveCount(3)

  await swipeAway(page, "方")
  await swipeAway(page, "生")
  await button(page, "Undo").click()
  for (const text of ["敬語", "い.きる", "JLPT N5"]) {
    await expect(row(page, text)).toBeInViewport({ ratio: 1 })
  }
})

test("typed text is not lost by going back, nor by a save that fails", async ({ openApp }) => {
  const page = await openWithThreeItems(openApp)
  const limitStorage = await storageLimiter(page)
  await limitStorage(1)
  // Open files keep the room that they were promised until the app restarts.
  await restartIntoSaved(page)
  await row(page, "生").click()
  await field(page, "Note").fill("as in 生ビール")

  // What a small phone has left above its keyboard.
  await field(page, "Tag").focus()
  await page.setViewportSize({ width: 360, height: 340 })
  await expect(field(page, "Tag")).toBeInViewport({ ratio: 1 })
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 })

  await button(page, "Back").click()
  await button(page, "Keep editing").click()
  await page.goBack()
  await button(page, "Keep editing").click()
  await expect(field(page, "Note")).toHaveValue("as in 生ビール")

  await button(page, "Save").click()
  await expect(page.getByText("Could not save — free some storage and try again.")).toBeVisible()

  await limitStorage()
  await button(page, "Save").click()
  await expect(row(page, "as in 生ビール")).toBeVisible()
})

test("the second tap of a double tap does nothing", async ({ openApp }) => {
  const page = await openWithThreeItems(openApp)
  await row(page, "生").click()
  await doubleTap(button(page, "Back"))
  await expect(rows(page).first()).toBeVisible()

  await button(page, "Back").click()
  await button(page, "Settings").click()
  await doubleTap(button(page, "Clear all saved items"), 0.75)
  await button(page, "Cancel").click()
  await restartIntoSaved(page)
  await expect(rows(page)).toHaveCount(3)
})
