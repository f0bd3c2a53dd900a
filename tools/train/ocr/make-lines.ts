import { appendFile, mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import { pathToFileURL } from "node:url"
import { parseArgs } from "node:util"
import { chromium } from "@playwright/test"
import { findChromium } from "@/tools/browser/chromium"
import { filesIn } from "@/tools/build/downloads/files"
import { command, report } from "@/tools/node/command"
import { userPath } from "@/tools/node/paths"
import { Random } from "@/tools/train/random"
import { loadCorpus } from "./corpus"
import { lineWriter } from "./line-texts"
import { type MadeSheet, SHEETS_INDEX } from "./made-sheets"
import { photograph } from "./photograph"
import { pageWithFonts, typeset } from "./typeset"

const LINES_A_SHEET = 10
const SHARE_OF_COLUMNS = 0.7

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheets: { type: "string", default: "3600" },
      seed: { type: "string", default: "1" },
    },
  })
  if (positionals.length !== 2)
    throw new Error("Usage: make-lines.ts FONTS FOLDER [--sheets N] [--seed N]")
  const [fontFolder, folder] = positionals.map(userPath)
  const fonts = (await filesIn(fontFolder)).filter((file) => /\.[ot]t[fc]$/.test(file))
  const random = new Random(Number(values.seed))
  const writeLine = lineWriter(await loadCorpus(), random)

  const [blankPage, index] = ["fonts.html", SHEETS_INDEX].map((name) => path.join(folder, name))
  await mkdir(folder, { recursive: true })
  await writeFile(blankPage, pageWithFonts(fonts))
  await writeFile(index, "")
  const browser = await chromium.launch({ executablePath: findChromium() })
  try {
    const page = await browser.newPage({ viewport: { width: 1000, height: 1000 } })
    await page.goto(pathToFileURL(blankPage).href)
    for (let count = 0; count < Number(values.sheets); count++) {
      const vertical = random.chance(SHARE_OF_COLUMNS)
      const texts = Array.from({ length: LINES_A_SHEET }, () => writeLine(vertical))
      const sheet = await typeset(page, texts, { font: count % fonts.length, vertical, random })
      const { jpeg, em, inks } = await photograph(sheet, vertical, random)
      const lines = texts
        .map((cells, line) => cells.map((text, cell) => ({ text, ink: inks[line][cell] })))
        // Some fonts draw nothing for a rare kanji.
        .filter((cells) => cells.every(({ text, ink }) => ink || !text.trim()))
      const made: MadeSheet = { image: `${count}.jpg`, vertical, em, lines }
      await writeFile(path.join(folder, made.image), jpeg)
      await appendFile(index, `${JSON.stringify(made)}\n`)
      if (count % 100 === 99) report(`${count + 1} sheets`)
    }
  } finally {
    await browser.close()
  }
})
