import type { Page } from "@playwright/test"
import type { Rect, Size } from "@/lib/geometry/rect"
import { median } from "@/lib/numbers"
import { buttonNamed, cropTo, importPicture, recognisedText } from "@/tests/browser/pages/editor"
import { noCameraNotice } from "@/tests/browser/pages/live-screen"
import { HD, photograph, printPage, toJpeg } from "@/tests/browser/pages/printed-frames"
import { inBrowser } from "./in-browser"
import { type Benchmark, millisecondsOf } from "./suite"

const RUNS = 5
const TWELVE_MEGAPIXELS: Size = { width: 4000, height: 3000 }
const SENTENCE = "図書館で本を借りました。"
const PAGE_LINE = "週末は図書館で本を借りて、駅の近くの静かな公園でゆっくり読みました。"
const LINE_CROP: Rect = { x: 0.2, y: 0.44, w: 0.6, h: 0.12 }

type Scene = { name: string; frame: Size; lines: string[]; size: number; crop?: Rect }

const SCENES: Scene[] = [
  { name: "one line, 720p", frame: HD, lines: [SENTENCE], size: 52, crop: LINE_CROP },
  {
    name: "one line, 12 MP",
    frame: TWELVE_MEGAPIXELS,
    lines: [SENTENCE],
    size: 160,
    crop: LINE_CROP,
  },
  {
    name: "page of 510 characters, 12 MP",
    frame: TWELVE_MEGAPIXELS,
    lines: Array(15).fill(PAGE_LINE),
    size: 100,
  },
]

/** Times in the page, from the next finger to lift until the frame that shows a row of results. */
const STOPWATCH = `void (globalThis.untilResults = new Promise((resolve) => {
  addEventListener("pointerup", ({ timeStamp }) => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="result-row"]')) return
      observer.disconnect()
      requestAnimationFrame(() => resolve(performance.now() - timeStamp))
    }).observe(document.body, { childList: true, subtree: true })
  }, { once: true, capture: true })
}))`

async function readOnce(page: Page, buffer: Buffer, crop?: Rect) {
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer }
  const opening = await millisecondsOf(() => importPicture(page, file))
  if (crop) await cropTo(page, crop)
  await page.evaluate(STOPWATCH)
  await buttonNamed(page, "Recognise").tap()
  const reading = await page.evaluate<number>("untilResults")
  const text = (await recognisedText(page).getAttribute("aria-label")) ?? ""
  await buttonNamed(page, "Back").tap()
  return { opening, reading, text: text.replaceAll("\n", "") }
}

async function measure(page: Page, { name, frame, lines, size, crop }: Scene) {
  const photo = await toJpeg(await photograph(await printPage([{ lines, size }], frame)))
  const runs = []
  for (let run = 0; run < RUNS; run++) runs.push(await readOnce(page, photo, crop))
  return {
    picture: name,
    "Gallery to editor, ms": Math.round(median(runs.map(({ opening }) => opening))),
    "Recognise to results, ms": Math.round(median(runs.map(({ reading }) => reading))),
    "read exactly": runs.every(({ text }) => text === lines.join("")),
  }
}

export const editorBenchmark: Benchmark = () =>
  inBrowser({}, async (page, address) => {
    await page.goto(address)
    await noCameraNotice(page).waitFor()
    const rows = []
    for (const scene of SCENES) rows.push(await measure(page, scene))
    console.log(`Chromium, medians of ${RUNS}. The target for one line is 500 ms to results.`)
    console.table(rows)
  })
