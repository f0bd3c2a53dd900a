import { copyFile } from "node:fs/promises"
import path from "node:path"
import type { Page } from "@playwright/test"
import { sql } from "drizzle-orm"
import { savedItems } from "@/db/user-schema"
import { median } from "@/lib/numbers"
import { buttonNamed } from "@/tests/browser/pages/editor"
import {
  FIRST_FORMAT_DATABASE,
  relaunchWithDatabase,
} from "@/tests/browser/pages/installed-database"
import { noCameraNotice } from "@/tests/browser/pages/live-screen"
import { openNodeDatabase } from "@/tools/node/database"
import { PROJECT } from "@/tools/node/paths"
import { inBrowser } from "./in-browser"
import { type Benchmark, millisecondsOf } from "./suite"

const ITEMS = 10_000
const ITEMS_FILE = path.join(PROJECT, ".cache", "saved-items.db")
const TARGET_MS = 200
const ROUNDS = 7
const ALL_SAVED = "10,000 saved"

/** A search, and the line that shows it has been answered. */
const SEARCHES = {
  語9999: "1 found",
  タンゴ: "10,000 found",
  lesson: "10,000 found",
  "unit-7 meaning": "1,000 found",
  elephant: "Nothing matches",
}

/** Every item has a meaning, a note and a tag, all of which a search must go through. */
async function writeItems(file: string): Promise<void> {
  await copyFile(FIRST_FORMAT_DATABASE, file)
  const database = openNodeDatabase(file)
  await database.delete(savedItems)
  await database.run(sql`
    WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i + 1 < ${ITEMS})
    INSERT INTO ${savedItems} SELECT 'id-' || i, 'word', '語' || i, 'たんご',
      'word, vocabulary, term; the meaning of an expression in a language', ${"文".repeat(60)},
      'Met in the third chapter, and again in a lesson. 例文も読んでおくこと。', 'unit-' || (i % 10), i, i
    FROM n`)
}

/** From the user's input, by the page's own clock, to the first frame that holds the answer. */
async function timeToShow(page: Page, line: string, act: () => Promise<void>): Promise<number> {
  const timing = await page.evaluateHandle((line) => {
    let start = 0
    for (const type of ["click", "input"]) {
      addEventListener(type, (event) => (start ||= event.timeStamp), { capture: true, once: true })
    }
    const milliseconds = (async () => {
      for (;;) {
        await new Promise(requestAnimationFrame)
        const hasRows = document.querySelector("[data-testid=saved-row]") !== null
        const shown = document.body.textContent?.includes(line) && hasRows === /^\d/.test(line)
        if (start && shown) return performance.now() - start
      }
    })()
    return { milliseconds }
  }, line)
  await act()
  return timing.evaluate(({ milliseconds }) => milliseconds)
}

async function timeList(page: Page): Promise<Map<string, number[]>> {
  const times = new Map<string, number[]>()
  const note = (name: string, ms: number) => times.set(name, [...(times.get(name) ?? []), ms])
  const field = page.getByRole("searchbox")
  for (let round = 0; round < ROUNDS; round++) {
    note(
      "open the list",
      await timeToShow(page, ALL_SAVED, () => buttonNamed(page, "Saved").click()),
    )
    for (const [search, line] of Object.entries(SEARCHES)) {
      note(`search ${search}`, await timeToShow(page, line, () => field.fill(search)))
      await field.clear()
      await page.getByText(ALL_SAVED).waitFor()
    }
    await page.getByRole("button", { name: "Back" }).click()
  }
  return times
}

async function timeLaunch(page: Page, name: string, launch: () => Promise<unknown>) {
  const ms = await millisecondsOf(() => launch().then(() => noCameraNotice(page).waitFor()))
  console.log(`${name}: ${Math.round(ms)} ms`)
}

export const benchmarkSaved: Benchmark = () =>
  inBrowser({}, async (page, address) => {
    await writeItems(ITEMS_FILE)
    await timeLaunch(page, "First launch", () => page.goto(address))
    await timeLaunch(page, `Update with ${ITEMS} items`, () =>
      relaunchWithDatabase(page, ITEMS_FILE),
    )
    await timeLaunch(page, "Later launch", () => page.reload())

    const rows = [...(await timeList(page))].map(([step, times]) => ({
      step,
      "median ms": Math.round(median(times)),
      "slowest ms": Math.round(Math.max(...times)),
      [`within ${TARGET_MS} ms`]: median(times) <= TARGET_MS,
    }))
    console.table(rows)
  })
