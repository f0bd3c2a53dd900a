import { execFileSync } from "node:child_process"
import type { Page } from "@playwright/test"
import { median } from "@/lib/numbers"
import { liveResults, liveText, placeOf, slideBoxTo } from "@/tests/browser/pages/live-screen"
import { handHeldClip, lasting, printPage } from "@/tests/browser/pages/printed-frames"
import { inBrowser } from "./in-browser"
import { type Benchmark, millisecondsOf } from "./suite"

const WORDS = ["日本語", "図書館", "電車", "新聞"]
const WORD_SECONDS = 3.1
const TAG_ROWS = 60
const WORD_CHANGES = 15
const LAUNCHES = 5
const DRAGS = 10
const MEMORY_MINUTES = 10

/** A hand-held camera that moves to the next word every few seconds. */
async function wordClip(): Promise<Buffer[]> {
  const frames = []
  for (const [index, word] of WORDS.entries()) {
    const page = await printPage([{ lines: [word], size: 60 }])
    page.data.fill(((index + 0.5) * 256) / WORDS.length, 0, TAG_ROWS * page.width)
    frames.push(...lasting(WORD_SECONDS, await handHeldClip(page)))
  }
  return frames
}

async function onLiveScreen(measure: (page: Page) => Promise<void>): Promise<void> {
  await inBrowser({ cameraFrames: await wordClip() }, async (page, address) => {
    await page.goto(address)
    await liveText(page).waitFor()
    await measure(page)
  })
}

/**
 * Runs in the page: times each word from its first frame in the preview to its row. A frame says
 * which word it holds by the shade of its top edge, which lies outside the box.
 */
async function timeWords([words, changes]: [string[], number]): Promise<number[]> {
  const video = document.querySelector("video")
  const tag = new OffscreenCanvas(1, 1).getContext("2d", { willReadFrequently: true })
  if (!video || !tag) throw new Error("There is no preview.")
  const times: number[] = []
  let inBox = { word: "", since: 0 }
  while (times.length < changes) {
    const now = await new Promise<number>((resolve) => video.requestVideoFrameCallback(resolve))
    tag.drawImage(video, 20, 20, 16, 16, 0, 0, 1, 1)
    const word = words[Math.floor((tag.getImageData(0, 0, 1, 1).data[0] * words.length) / 256)]
    // A word that never showed counts for as long as it was there.
    if (word !== inBox.word && inBox.since) times.push(now - inBox.since)
    if (word !== inBox.word) inBox = { word, since: inBox.word ? now : 0 }
    const row = document.querySelector("[data-testid=result-row]")
    if (inBox.since && row?.textContent?.startsWith(word)) {
      times.push(now - inBox.since)
      inBox.since = 0
    }
  }
  return times
}

/** The length of every main-thread task over 50 ms that overlaps a drag. */
async function longTasksWhileDragging(page: Page): Promise<number[]> {
  const seen = await page.evaluateHandle(() => {
    const log = { tasks: [] as PerformanceEntry[], downs: [] as number[], ups: [] as number[] }
    const observer = new PerformanceObserver((list) => log.tasks.push(...list.getEntries()))
    observer.observe({ type: "longtask" })
    addEventListener("pointerdown", ({ timeStamp }) => log.downs.push(timeStamp), true)
    addEventListener("pointerup", ({ timeStamp }) => log.ups.push(timeStamp), true)
    return log
  })
  const panel = await placeOf(liveResults(page))
  for (let drag = 0; drag < DRAGS; drag++) {
    await slideBoxTo(page, { x: panel.w / 2, y: panel.y * (drag % 2 ? 0.5 : 0.2) })
    await page.waitForTimeout(700 + 70 * drag)
  }
  return seen.evaluate(({ tasks, downs, ups }) =>
    tasks
      .filter(({ startTime, duration }) =>
        downs.some((down, drag) => startTime < ups[drag] && startTime + duration > down),
      )
      .map(({ duration }) => duration),
  )
}

async function timeLaunches(page: Page): Promise<number[]> {
  const address = page.url()
  const times = []
  for (let launch = 0; launch < LAUNCHES; launch++) {
    await page.goto("about:blank")
    times.push(
      await millisecondsOf(async () => {
        await page.goto(address, { waitUntil: "commit" })
        await page.waitForFunction(() => document.querySelector("[data-testid=result-row]"))
      }),
    )
  }
  return times
}

function row(measure: string, times: number[], target: string) {
  const [middle, worst] = [median(times) ?? 0, Math.max(0, ...times)].map(Math.round)
  return { measure, count: times.length, "median, ms": middle, "worst, ms": worst, target }
}

export const live: Benchmark = () =>
  onLiveScreen(async (page) => {
    const words = await page.evaluate(timeWords, [WORDS, WORD_CHANGES] as [string[], number])
    console.table([
      row("word in the box to its entry", words, "median 1200"),
      row("tasks over 50 ms during drags", await longTasksWhileDragging(page), "none"),
      row("launch to first live result", await timeLaunches(page), "3000"),
    ])
  })

/** The memory of the page's process, with the models' worker, after collecting garbage. */
async function memoryOf(page: Page) {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send("HeapProfiler.collectGarbage")
  const { usedSize, backingStorageSize } = await devtools.send("Runtime.getHeapUsage")
  const { nodes } = await devtools.send("Memory.getDOMCounters")
  await devtools.detach()
  const browser = await page.context().browser()?.newBrowserCDPSession()
  const { processInfo = [] } = (await browser?.send("SystemInfo.getProcessInfo")) ?? {}
  const pages = processInfo.filter(({ type }) => type === "renderer").map(({ id }) => id)
  const kilobytes = execFileSync("ps", ["-o", "rss=", "-p", pages.join()], { encoding: "utf8" })
  return {
    "heap, MB": Number((usedSize / 2 ** 20).toFixed(1)),
    "buffers, MB": Number((backingStorageSize / 2 ** 20).toFixed(1)),
    "DOM nodes": nodes,
    "process, MB": Math.round(Math.max(...kilobytes.split("\n").map(Number)) / 2 ** 10),
  }
}

export const liveMemory: Benchmark = () =>
  onLiveScreen(async (page) => {
    const table = []
    for (let minute = 1; minute <= MEMORY_MINUTES; minute++) {
      await page.waitForTimeout(60_000)
      table.push({ minute, ...(await memoryOf(page)) })
    }
    console.table(table)
  })
