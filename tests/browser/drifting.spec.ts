import { buttonNamed } from "@/tests/browser/pages/editor"
import {
  centreOf,
  detectionBox,
  fitBoxTo,
  liveResults,
  liveText,
  placeOf,
  whereShown,
} from "@/tests/browser/pages/live-screen"
import { glyphsOf, HD, photograph, printPage, toJpeg } from "@/tests/browser/pages/printed-frames"
import { steerCamera } from "@/tests/browser/pages/steered-camera"
import { moveFingers } from "@/tests/browser/pages/touch"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { expect, test } from "./app"

const SIZE = 30
const PITCH = 1.6 * SIZE

const rows = (page) => liveResults(page).getByTestId("result-row")
const pickedRow = (page) => rows(page).and(page.locator("[aria-selected=true]"))
const list = (page) => liveResults(page).getByTestId("result-list")
const expectText = (page, pattern) => expect(liveText(page)).toHaveAttribute("aria-label", pattern)

/** Ten lines, with a box on the middle six that cuts a character off each of their ends. */
async function openOnPage(launchApp, vertical) {
  const print = { lines: [...FIRST_PAGE, ...SECOND_PAGE], size: SIZE, vertical }
  const scene = await toJpeg(await photograph(await printPage([print])))
  const page = await launchApp({ cameraFrames: [scene] })
  await expect(buttonNamed(page, "Shutter")).toBeEnabled()
  const moveCamera = await steerCamera(page, scene)
  await expect(buttonNamed(page, "Shutter")).toBeEnabled()
  const [w, h] = vertical ? [6 * PITCH, 10 * SIZE] : [10 * SIZE, 6 * PITCH]
  await fitBoxTo(page, await whereShown(page, { x: 640 - w / 2, y: 360 - h / 2, w, h }, HD))
  await expectText(page, /温かいお茶.*教えて/s)

  let shift = { x: 0, y: 0 }
  return {
    page,
    /** On through the text by some lines, and along them by some pixels. */
    drift(lines, along = 0) {
      shift = vertical ? { x: lines * PITCH, y: along } : { x: along, y: -lines * PITCH }
      return moveCamera(shift)
    },
    async whereIs(wanted) {
      const { centre } = glyphsOf(print).find(({ character }) => character === wanted)
      const place = { x: centre.x + shift.x, y: centre.y + shift.y, w: 0, h: 0 }
      return centreOf(await whereShown(page, place, HD))
    },
  }
}

/** The rows that are wholly in view, from the top, each with where it stands. */
function rowsInView(page) {
  return list(page).evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect()
    return [...list.querySelectorAll("[data-testid=result-row]")]
      .map((row) => ({ text: row.textContent, place: row.getBoundingClientRect() }))
      .filter(({ place }) => place.top >= top - 1 && place.bottom <= bottom + 1)
      .map(({ text, place }) => ({ text, y: Math.round(place.top / 2) }))
      .sort((one, other) => one.y - other.y)
  })
}

for (const vertical of [false, true]) {
  test(`a word tapped in ${vertical ? "columns" : "rows"} stays picked as the hand drifts`, async ({
    launchApp,
  }) => {
    const { page, drift, whereIs } = await openOnPage(launchApp, vertical)
    async function expectPicked() {
      await expect(pickedRow(page)).toContainText(/ちず.*map/)
      await expect(pickedRow(page)).toBeInViewport({ ratio: 1 })
      await expect(liveText(page).getByText("ちず")).toBeInViewport()
      await expect(async () => {
        const [one, other] = [await whereIs("地"), await whereIs("調")]
        const lit = centreOf(await placeOf(page.getByTestId("lit-word")))
        // The middle of 地図 is half a character past 地, on the way to 調.
        const middle = { x: one.x + (other.x - one.x) / 6, y: one.y + (other.y - one.y) / 6 }
        expect(Math.hypot(lit.x - middle.x, lit.y - middle.y)).toBeLessThan(4)
      }).toPass()
    }

    const box = await placeOf(detectionBox(page))
    const { x, y } = await whereIs("地")
    await page.touchscreen.tap(x, y)
    await expectPicked()
    expect(await placeOf(detectionBox(page))).toEqual(box)
    const row = await placeOf(pickedRow(page))

    await drift(1, 10)
    await expectText(page, /^(?!.*お茶).*大きな橋/s)
    await expectPicked()
    expect((await placeOf(pickedRow(page))).y).toBeCloseTo(row.y, -0.5)

    await drift(-1, -10)
    await expectText(page, /^(?!.*教えて).*青く風/s)
    await expectPicked()
    expect((await placeOf(pickedRow(page))).y).toBeCloseTo(row.y, -0.5)
  })
}

test("the rows keep their place", async ({ launchApp }) => {
  const { page, drift, whereIs } = await openOnPage(launchApp, false)
  const from = centreOf(await placeOf(list(page)))
  await moveFingers(page, { from, to: { ...from, y: from.y - 560 } })
  await expect(page.getByTestId("live-status")).toBeHidden()
  const scrolled = await rowsInView(page)
  expect(await list(page).evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(400)
  const expectSameRows = () => expect.poll(() => rowsInView(page)).toEqual(scrolled)

  await test.step("Live goes on after a long swipe, and a line that leaves moves no row", async () => {
    await drift(1)
    await expectText(page, /^(?!.*お茶).*大きな橋/s)
    await expectSameRows()
  })

  await test.step("under an entry", async () => {
    await rows(page).filter({ hasText: scrolled[0].text }).tap()
    await drift(0, 5)
    await buttonNamed(page, "Back").tap()
    await expectText(page, /お茶/)
    await expectSameRows()
  })

  await test.step("through Kanji mode and back", async () => {
    await page.getByRole("radio", { name: "Kanji" }).tap()
    await expect(rows(page).first()).toContainText("Kun")
    await page.getByRole("radio", { name: "Word" }).tap()
    await expectSameRows()
  })

  await test.step("a second tap on the picked word brings its row back", async () => {
    const { x, y } = await whereIs("茶")
    await page.touchscreen.tap(x, y)
    await expect(pickedRow(page)).toBeInViewport()
    await moveFingers(page, { from, to: { ...from, y: from.y - 300 } })
    await expect(pickedRow(page)).not.toBeInViewport()
    await page.touchscreen.tap(x, y)
    await expect(pickedRow(page)).toBeInViewport()
  })
})

test("every reading of a 40-character sentence is in view, on a word a thumb can hit", async ({
  openApp,
}) => {
  const lines = [
    "祖母は縁側に腰を下ろし、ゆっ",
    "くりと豆の筋を取りながら、昔",
    "の町の話を聞かせてくれた。",
  ]
  const page = await openApp({
    cameraFrames: [await toJpeg(await photograph(await printPage([{ lines, size: 32 }])))],
  })
  await expectText(page, lines.join(""))
  const furigana = liveText(page).getByTestId("furigana")
  await expect(furigana).toHaveCount(11)
  for (const kana of await furigana.all()) await expect(kana).toBeInViewport({ ratio: 0.8 })
  const words = liveText(page).getByTestId("text-word")
  for (const word of await words.filter({ has: page.getByTestId("furigana") }).all()) {
    await expect(word).toBeInViewport({ ratio: 1 })
    const { w, h } = await placeOf(word)
    expect(Math.min(w, h)).toBeGreaterThanOrEqual(44)
  }
})
