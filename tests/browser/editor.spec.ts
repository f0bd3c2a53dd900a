import sharp from "sharp"
import { WHOLE } from "@/lib/geometry/rect"
import { turnedRect } from "@/lib/geometry/turn"
import {
  buttonNamed,
  cropBox,
  cropTo,
  importPicture,
  onScreen,
  pinch,
  recognisedText,
  restingPlaceOf,
} from "@/tests/browser/pages/editor"
import { centreOf } from "@/tests/browser/pages/live-screen"
import { photograph, printPage, toJpeg } from "@/tests/browser/pages/printed-frames"
import { moveFingers } from "@/tests/browser/pages/touch"
import { acceptancePath, expect, test } from "./app"

/** Places on the acceptance pictures, in fractions. */
const SECOND_LINE = { x: 0.38, y: 0.503, w: 0.24, h: 0.1 }
const TOMORROW = { x: 0.397, y: 0.53, w: 0.057, h: 0.05 }
const FALLING = { x: 0.546, y: 0.53, w: 0.027, h: 0.05 }
const FINE_WEATHER = { x: 0.487, y: 0.425, w: 0.056, h: 0.05 }
const SEA = { x: 0.485, y: 0.445, w: 0.03, h: 0.055 }

const rows = (page) => page.getByTestId("result-row").filter({ visible: true })
const pickedRow = (page) => rows(page).and(page.locator('[aria-selected="true"]'))
const zoomButton = (page) => buttonNamed(page, /^Zoom, /)
const expectText = (page, text) => expect(recognisedText(page)).toHaveAccessibleName(text)
const asFile = (buffer) => ({ name: "page.jpg", mimeType: "image/jpeg", buffer })

async function recognise(page, text) {
  await buttonNamed(page, "Recognise").tap()
  await expectText(page, text)
}

async function tapPicture(page, part) {
  const { x, y } = centreOf(await onScreen(page, part))
  await page.touchscreen.tap(x, y)
}

async function expectLit(page, part) {
  await expect(async () => {
    const lit = await restingPlaceOf(page.getByTestId("lit-word"))
    const word = await onScreen(page, part)
    const [drawn, printed] = [centreOf(lit), centreOf(word)]
    const character = Math.min(word.w, word.h)
    expect(Math.hypot(drawn.x - printed.x, drawn.y - printed.y)).toBeLessThan(character / 2)
    expect(lit.w).toBeLessThan(word.w + character + 10)
  }).toPass({ timeout: 10_000 })
}

test("acceptance check 4: Vertical text", async ({ openApp }) => {
  const page = await openApp()
  await importPicture(page, acceptancePath("tokyo-vertical"))
  await expect(buttonNamed(page, "Copy")).toBeDisabled()
  await expect(buttonNamed(page, "Save entry")).toBeDisabled()
  await page.getByRole("radio", { name: "Vertical" }).tap()
  await recognise(page, "東京")

  await test.step("a word in a column can be tapped too", async () => {
    await buttonNamed(page, "Back").tap()
    await importPicture(page, acceptancePath("three-columns"))
    await recognise(page, /春は桜が咲く\s*夏は海で泳ぐ\s*秋は月を見る/)
    await pinch(page, centreOf(await onScreen(page, SEA)), 3)
    await tapPicture(page, SEA)
    await expect(pickedRow(page)).toContainText("sea")
  })
})

test("acceptance check 5: Conjugated verb", async ({ openApp }) => {
  const page = await openApp()
  await importPicture(page, acceptancePath("tabemashita"))
  await cropTo(page, { x: 0.37, y: 0.42, w: 0.26, h: 0.16 })
  await recognise(page, "食べました")
  await expect(rows(page)).toHaveCount(1)
  await expect(rows(page)).toContainText("食べる")
  await expect(rows(page)).toContainText("to eat")

  await buttonNamed(page, "Save entry").tap()
  await buttonNamed(page, "Back").tap()
  await buttonNamed(page, "Saved").tap()
  await expect(page.getByText("to eat").filter({ visible: true })).toBeVisible()
})

test("acceptance check 6: Crop limits recognition", async ({ openApp }) => {
  const page = await openApp()
  await importPicture(page, acceptancePath("two-lines-second"))
  await cropTo(page, SECOND_LINE)
  await recognise(page, "明日は雨が降る")

  await test.step("the crop stays on its line under a pinch, and results follow it", async () => {
    await pinch(page, centreOf(await onScreen(page, SECOND_LINE)), 3)
    const [box, line] = [await restingPlaceOf(cropBox(page)), await onScreen(page, SECOND_LINE)]
    for (const side of "xywh") expect(Math.abs(box[side] - line[side])).toBeLessThan(4)
    const from = centreOf(box)
    await moveFingers(page, { from, to: { x: from.x, y: from.y - box.h } })
    await expectText(page, "今日は晴れです")
  })
})

test("words are picked on the picture and in the list, at any zoom", async ({ openApp }) => {
  const page = await openApp()
  await importPicture(page, acceptancePath("two-lines-second"))
  await recognise(page, /今日は晴れです\s*明日は雨が降る/)
  await tapPicture(page, TOMORROW)
  await expect(pickedRow(page)).toContainText("明日")
  await expect(pickedRow(page)).toBeInViewport()
  await expectLit(page, TOMORROW)
  for (const role of ["button", "radio"]) {
    await expect(page.getByRole(role, { name: /^\s*$/ })).toHaveCount(0)
  }

  await test.step("a pinch stops at 8×, and one finger pans, even from the edge", async () => {
    for (const _ of [1, 2, 3]) await pinch(page, centreOf(await onScreen(page, TOMORROW)), 6)
    await expect(zoomButton(page)).toHaveText("8×")
    const before = await onScreen(page, WHOLE)
    const from = { x: 368, y: 250 }
    await moveFingers(page, { from, to: { x: from.x - 60, y: from.y + 40 } })
    expect(before.x - (await onScreen(page, WHOLE)).x).toBeGreaterThan(45)
    await expectLit(page, TOMORROW)
    await tapPicture(page, FINE_WEATHER)
    await expect(pickedRow(page)).toContainText("晴れ")
  })

  await test.step("picking a row brings its word into sight and lights it", async () => {
    await page.getByRole("radio", { name: "Kanji" }).tap()
    await rows(page).filter({ hasText: "降" }).tap()
    await expectLit(page, FALLING)
    await expect(page.getByTestId("lit-word")).toBeInViewport({ ratio: 1 })
  })

  await test.step("the view is as it was left after a visit to the entry", async () => {
    await buttonNamed(page, "Details").tap()
    await expect(cropBox(page)).toBeHidden()
    await buttonNamed(page, "Back").tap()
    await expect(zoomButton(page)).toHaveText("8×")
    await expectLit(page, FALLING)
  })

  await test.step("a wheel zooms out, no further than 1×", async () => {
    const { x, y } = centreOf(await restingPlaceOf(page.getByTestId("stage")))
    await page.mouse.move(x, y)
    await page.mouse.wheel(0, 5000)
    await expect(zoomButton(page)).toHaveText("1×")
  })
})

test("a sideways picture stands upright once it is read, and can be turned by hand", async ({
  openApp,
}) => {
  const page = await openApp()
  const sideways = await sharp(acceptancePath("two-lines-second")).rotate(270).toBuffer()
  await importPicture(page, asFile(sideways))
  await recognise(page, /今日は晴れです\s*明日は雨が降る/)
  await tapPicture(page, TOMORROW)
  await expect(pickedRow(page)).toContainText("明日")
  await expectLit(page, TOMORROW)

  await buttonNamed(page, "Rotate").tap()
  await expectLit(page, turnedRect(TOMORROW, 90))
})

test("one column is cropped at 1×, and read whole with its ends out of view", async ({
  openApp,
}) => {
  const page = await openApp()
  await importPicture(page, acceptancePath("three-columns"))
  await cropTo(page, { x: 0.48, y: 0.3, w: 0.04, h: 0.4 })
  for (const stop of ["2×", "4×", "8×"]) {
    await zoomButton(page).tap()
    await expect(zoomButton(page)).toHaveText(stop)
  }
  await recognise(page, "夏は海で泳ぐ")
})

test("a long page can be cancelled, and a blurred part of it read and corrected", async ({
  openApp,
}) => {
  const page = await openApp()
  const lines = Array(30).fill("パンとビールを買って、プールのそばでポスターを眺めた。")
  const sheet = await printPage([{ lines, size: 20 }], { width: 720, height: 1200 })
  await importPicture(page, asFile(await toJpeg(await photograph(sheet, { blur: 1.7 }))))
  await buttonNamed(page, "Recognise").tap()
  const progress = page.getByRole("progressbar", { name: "Recognition" })
  await expect(progress).toHaveAttribute("aria-valuenow", /^[1-9]/)
  await buttonNamed(page, "Cancel").tap()
  await expect(progress).toBeHidden()
  await expect(page.getByText("then tap Recognise")).toBeVisible()

  await test.step("choosing for a doubtful character changes the text that is copied", async () => {
    await cropTo(page, { x: 0.05, y: 0.5, w: 0.9, h: 0.08 })
    await recognise(page, /を買/)
    const before = await recognisedText(page).getAttribute("aria-label")
    await buttonNamed(page, /^Correct /)
      .first()
      .tap()
    const choices = page.getByRole("radiogroup", { name: "Which character" }).getByRole("radio")
    const [misread, chosen] = await choices.allTextContents()
    await choices.nth(1).tap()
    await expect(recognisedText(page)).not.toHaveAccessibleName(before)
    await buttonNamed(page, "Done").tap()
    await buttonNamed(page, "Copy").tap()
    const copied = await page.evaluate(() => navigator.clipboard.readText())
    const at = [...copied].findIndex((character, index) => character !== before[index])
    expect([before[at], copied[at]]).toEqual([misread, chosen])
    expect(copied.slice(at + 1)).toBe(before.slice(at + 1))
  })
})
