import { buttonNamed, importPicture } from "@/tests/browser/pages/editor"
import { detectionBox, liveResults, liveText, placeOf } from "@/tests/browser/pages/live-screen"
import { acceptanceFrame, acceptancePath, expect, test } from "./app"

const NO_TEXT = "No Japanese text detected — try enlarging the box or zooming in."

const firstRow = (page) => liveResults(page).getByTestId("result-row").first()

/** Notes each camera stream that the page opens, and gives the number that are still running. */
async function watchStreams(page) {
  const streams = await page.locator("video").evaluateHandle((video) => {
    const opened = [video.srcObject]
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = async (wanted) =>
      opened[opened.push(await open(wanted)) - 1]
    return opened
  })
  return () => streams.evaluate((opened) => opened.filter(({ active }) => active).length)
}

function setVisibility(page, value) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true })
    document.dispatchEvent(new Event("visibilitychange"))
  }, value)
}

test("acceptance check 2: Live word lookup", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("nihongo")] })
  await expect(liveText(page)).toHaveAttribute("aria-label", "日本語")
  await expect(firstRow(page)).toContainText(/日本語.*にほんご.*Japanese \(language\)/)

  await test.step("the line is marked inside the box", async () => {
    const [box, line] = [
      await placeOf(detectionBox(page)),
      await placeOf(page.getByTestId("found-line")),
    ]
    expect(Math.abs(line.x + line.w / 2 - (box.x + box.w / 2))).toBeLessThan(15)
    expect(line.w / line.h).toBeGreaterThan(2)
    expect(line.h).toBeLessThan(box.h)
  })

  await test.step("every control has a name and a 44-point target", async () => {
    for (const control of await page.getByRole("button").or(page.getByRole("radio")).all()) {
      await expect(control).toHaveAccessibleName(/\S/)
      const { w, h } = await placeOf(control)
      expect(Math.min(w, h), await control.ariaSnapshot()).toBeGreaterThanOrEqual(44)
    }
  })

  const running = await watchStreams(page)
  await test.step("the camera is released under an entry's detail, and resumes", async () => {
    await firstRow(page).tap()
    await expect.poll(running).toBe(0)
    await buttonNamed(page, "Back").tap()
    await expect.poll(running).toBe(1)
  })

  await test.step("the camera is released in the background, and resumes", async () => {
    await setVisibility(page, "hidden")
    await expect.poll(running).toBe(0)
    await setVisibility(page, "visible")
    await expect.poll(running).toBe(1)
  })

  await test.step("a camera that is unplugged gives a message, and Retry starts it", async () => {
    await expect(buttonNamed(page, "Shutter")).toBeEnabled()
    await page.locator("video").evaluate(({ srcObject }) => {
      srcObject.getTracks()[0].dispatchEvent(new Event("ended"))
    })
    await expect(page.getByText("The camera is not answering")).toBeVisible()
    await buttonNamed(page, "Retry").tap()
    await expect(page.getByTestId("found-line")).toBeVisible()
  })
})

test("acceptance check 3: Kanji readings", async ({ openApp }) => {
  const viewport = { width: 360, height: 640 }
  const page = await openApp({ cameraFrames: [acceptanceFrame("sei")], viewport })
  await page.getByRole("radio", { name: "Kanji" }).tap()
  for (const part of ["生", "セイ", "ショウ", "い.きる", "life"]) {
    await expect(firstRow(page)).toContainText(part)
  }
})

test("acceptance check 8: Camera denied", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("nihongo")], permissions: [] })
  await expect(page.getByText("Camera access is off")).toBeVisible()
  await buttonNamed(page, "Open settings").tap()
  await expect(page.getByText(/allow the camera there/)).toBeVisible()
  await expect(buttonNamed(page, "Shutter")).toBeDisabled()

  await importPicture(page, acceptancePath("tabemashita"))
  await buttonNamed(page, "Recognise").tap()
  await expect(page.getByTestId("result-row").first()).toContainText("食べる")

  await test.step("permission that is granted in the browser's settings is noticed", async () => {
    await buttonNamed(page, "Back").tap()
    await expect(buttonNamed(page, "Open settings")).toBeVisible()
    await page.context().grantPermissions(["camera"])
    await expect(liveText(page)).toHaveAttribute("aria-label", "日本語")
  })
})

test("acceptance check 11: No text", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("blank-wall")] })
  await expect(page.getByText(NO_TEXT)).toBeVisible()
  await expect(buttonNamed(page, "Copy")).toBeDisabled()
  await expect(buttonNamed(page, "Send")).toBeDisabled()
})
