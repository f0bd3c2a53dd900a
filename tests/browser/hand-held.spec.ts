import { distance } from "fastest-levenshtein"
import { buttonNamed } from "@/tests/browser/pages/editor"
import {
  centreOf,
  fitBoxTo,
  liveResults,
  liveText,
  placeOf,
  watchActivity,
  whereShown,
} from "@/tests/browser/pages/live-screen"
import { HD, handHeldClip, lasting, printPage } from "@/tests/browser/pages/printed-frames"
import { moveFingers } from "@/tests/browser/pages/touch"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { acceptanceFrame, expect, test } from "./app"

const clipOf = async (lines, vertical) =>
  handHeldClip(await printPage([{ lines, size: 34, vertical }]))

/** Puts the box round the passage with a finger. */
async function framePassage(page, vertical) {
  await expect(buttonNamed(page, "Shutter")).toBeEnabled()
  const [w, h] = vertical ? [320, 470] : [470, 320]
  await fitBoxTo(page, await whereShown(page, { x: 640 - w / 2, y: 360 - h / 2, w, h }, HD))
}

async function expectPassage(page, lines) {
  const shown = async () => (await liveText(page).getAttribute("aria-label")).replaceAll("\n", "")
  await expect.poll(async () => distance(await shown(), lines.join(""))).toBeLessThanOrEqual(2)
}

for (const vertical of [false, true]) {
  test(`a hand-held ${vertical ? "vertical" : "horizontal"} passage holds steady`, async ({
    openApp,
  }) => {
    const page = await openApp({ cameraFrames: await clipOf(FIRST_PAGE, vertical) })
    await framePassage(page, vertical)
    // A fresh start, so that the first result is of the whole passage.
    await page.reload()
    await liveText(page).waitFor()
    const activity = await watchActivity(page)
    await page.waitForTimeout(10_000)

    const { panelChanges } = await activity()
    expect(panelChanges.length, panelChanges.join("\n")).toBeLessThanOrEqual(1)

    // A busy machine takes fewer frames in that time than a share can be judged by.
    await expect
      .poll(async () => (await activity()).frames, { timeout: 120_000 })
      .toBeGreaterThan(12)
    const { frames, framesRead } = await activity()
    expect(framesRead).toBeGreaterThan(0)
    expect(framesRead).toBeLessThanOrEqual(frames / 2)
    await expectPassage(page, FIRST_PAGE)
  })
}

test("the panel follows a turn of the page", async ({ openApp }) => {
  const pages = [await clipOf(FIRST_PAGE), await clipOf(SECOND_PAGE)]
  const page = await openApp({ cameraFrames: pages.flatMap((clip) => lasting(6, clip)) })
  await framePassage(page)
  await expectPassage(page, FIRST_PAGE)
  await expectPassage(page, SECOND_PAGE)
})

test("the results hold still while they are in use", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("nihongo")] })
  await liveText(page).waitFor()
  const activity = await watchActivity(page)
  const resting = await placeOf(liveResults(page))

  await test.step("a finger on the panel holds it", async () => {
    const devtools = await page.context().newCDPSession(page)
    const touch = (type, ...touchPoints) =>
      devtools.send("Input.dispatchTouchEvent", { type, touchPoints })
    await touch("touchStart", centreOf(resting))
    await touch("touchMove", { x: resting.w / 2, y: resting.y + 60 })
    const before = await activity()
    await page.waitForTimeout(1500)
    expect(await activity()).toEqual(before)
    await touch("touchEnd")
    await expect.poll(async () => (await activity()).frames).toBeGreaterThan(before.frames)
  })

  await test.step("pulling it up pauses the reading, until the preview is tapped", async () => {
    const from = centreOf(await placeOf(buttonNamed(page, "Raise the results")))
    await moveFingers(page, { from, to: { ...from, y: 150 } })
    await expect
      .poll(async () => (await placeOf(liveResults(page))).h)
      .toBeGreaterThan(2 * resting.h)
    const before = await activity()
    await page.waitForTimeout(1500)
    expect(await activity()).toEqual(before)
    await page.getByText("Paused").tap()
    await expect.poll(() => placeOf(liveResults(page))).toEqual(resting)
    await expect.poll(async () => (await activity()).frames).toBeGreaterThan(before.frames)
  })
})
