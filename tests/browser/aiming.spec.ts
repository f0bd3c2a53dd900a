import { buttonNamed, pinch, recognisedText } from "@/tests/browser/pages/editor"
import {
  centreOf,
  detectionBox,
  fitBoxTo,
  liveResults,
  liveText,
  placeOf,
  slideBoxTo,
  whereShown,
} from "@/tests/browser/pages/live-screen"
import { HD, photograph, printPage, toJpeg } from "@/tests/browser/pages/printed-frames"
import { moveFingers } from "@/tests/browser/pages/touch"
import { expect, test } from "./app"

const UHD = { width: 3840, height: 2160 }
/** Pixels to a character in 4K, and half that in 1080p. */
const SMALL_PRINT = 10

const frameOf = async (prints, size) => toJpeg(await photograph(await printPage(prints, size)))
const around = ({ x, y }, w, h) => ({ x: x - w / 2, y: y - h / 2, w, h })
const expectText = (page, text) => expect(liveText(page)).toHaveAttribute("aria-label", text)
const boxOf = (page) => placeOf(detectionBox(page))
const zoomButton = (page) => buttonNamed(page, /^Zoom/)

const [TOKYO, LIBRARY] = [
  { x: 500, y: 220 },
  { x: 760, y: 540 },
]
const twoWords = () =>
  frameOf([
    { lines: ["東京"], size: 44, at: TOKYO },
    { lines: ["図書館"], size: 44, at: LIBRARY },
  ])

test("a finger moves and resizes the box, and what is in it is what is read", async ({
  openApp,
}) => {
  const page = await openApp({ cameraFrames: [await twoWords()] })
  await expect(page.getByText(/^No Japanese text/)).toBeVisible()
  const library = await whereShown(page, around(LIBRARY, 180, 90), HD)

  await fitBoxTo(page, await whereShown(page, around(TOKYO, 180, 90), HD))
  await expectText(page, "東京")
  await slideBoxTo(page, centreOf(library))
  await expectText(page, "図書館")

  await test.step("the box is remembered", async () => {
    const before = await boxOf(page)
    await page.reload()
    await expectText(page, "図書館")
    expect(await boxOf(page)).toEqual(before)
  })

  await test.step("Vertical turns it tall", async () => {
    const { w } = await boxOf(page)
    await page.getByRole("radio", { name: "Vertical" }).tap()
    await expect.poll(async () => (await boxOf(page)).h).toBeCloseTo(w, 0)
  })

  await test.step("it stops at the preview's edge and at the panel", async () => {
    await slideBoxTo(page, { x: 389, y: 840 })
    const { x, y, w, h } = await boxOf(page)
    const panel = await placeOf(liveResults(page))
    expect(390 - (x + w)).toBeCloseTo(6, 0)
    expect(panel.y - (y + h)).toBeCloseTo(46, 0)
  })

  await test.step("its top corners stay clear of the buttons", async () => {
    await slideBoxTo(page, { x: 389, y: 1 })
    const settings = await placeOf(buttonNamed(page, "Settings"))
    expect((await boxOf(page)).y).toBeGreaterThan(settings.y + settings.h)
  })

  await test.step("it shrinks to the smallest size and no further", async () => {
    const preview = await placeOf(page.locator("video"))
    await moveFingers(page, { from: await boxOf(page), to: { x: 389, y: 840 } })
    const { w, h } = await boxOf(page)
    expect([w / preview.w, h / preview.h]).toEqual([expect.closeTo(0.08), expect.closeTo(0.05)])
  })
})

test("on a laptop, a mouse drags the box and its wheel zooms", async ({ openApp }) => {
  const laptop = { viewport: { width: 1280, height: 720 }, hasTouch: false, isMobile: false }
  const page = await openApp({ cameraFrames: [await twoWords()], ...laptop })
  await expect(page.getByText(/^No Japanese text/)).toBeVisible()
  const from = centreOf(await boxOf(page))
  const to = centreOf(await whereShown(page, around(TOKYO, 0, 0), HD))
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.mouse.move(to.x, to.y, { steps: 8 })
  await page.mouse.up()
  await expectText(page, "東京")

  await page.mouse.wheel(0, -400)
  await expect(zoomButton(page)).toHaveText("2×")
  await page.mouse.wheel(0, -4000)
  await expect(zoomButton(page)).toHaveText("8×")
  await page.mouse.wheel(0, 4000)
  await expect(zoomButton(page)).toHaveText("1×")
})

test("at 4×, print too small for 1080p is read, and Shutter keeps it", async ({ openApp }) => {
  const at = { x: 1940, y: 980 }
  const frame = await frameOf(
    [
      { lines: ["駅の南口で鍵を拾った"], size: SMALL_PRINT, at },
      { lines: ["東京"], size: 40, at: { x: 1920, y: 1160 } },
    ],
    UHD,
  )
  const page = await openApp({ cameraFrames: [frame] })
  await expect(liveText(page)).toHaveAttribute("aria-label", /東京/)
  expect(await page.locator("video").evaluate((video) => video.videoHeight)).toBe(UHD.height)

  const before = await boxOf(page)
  await pinch(page, centreOf(before), 3.6)
  const pinched = Number.parseFloat(await zoomButton(page).textContent())
  expect(pinched).toBeGreaterThan(2)
  expect(pinched).toBeLessThan(4)
  expect(await boxOf(page)).toEqual(before)
  await zoomButton(page).tap()
  await expect(zoomButton(page)).toHaveText("4×")

  await fitBoxTo(page, await whereShown(page, around(at, 180, 70), UHD))
  await expectText(page, "駅の南口で鍵を拾った")

  await buttonNamed(page, "Shutter").tap()
  await buttonNamed(page, "Recognise").tap()
  await expect(recognisedText(page)).toHaveAttribute("aria-label", "駅の南口で鍵を拾った")
})

test("where the track has a zoom, it is used up to its maximum", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [await twoWords()] })
  // The fake camera has none, so this one only notes what it is asked for.
  await page.addInitScript(() => {
    Object.assign(MediaStreamTrack.prototype, {
      getCapabilities: () => ({ zoom: { min: 1, max: 3 } }),
      async applyConstraints({ advanced }) {
        window.trackZoom = advanced[0].zoom
      },
    })
  })
  await page.reload()
  await expect(buttonNamed(page, "Shutter")).toBeEnabled()
  const preview = await placeOf(page.locator("video"))
  for (const factor of [3, 3]) await pinch(page, centreOf(await boxOf(page)), factor)
  await expect(zoomButton(page)).toHaveText("3×")
  await expect.poll(() => page.evaluate(() => window.trackZoom)).toBe(3)
  expect(await placeOf(page.locator("video"))).toEqual(preview)
})
