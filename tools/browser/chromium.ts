import { existsSync } from "node:fs"
import path from "node:path"
import { chromium } from "@playwright/test"

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** The browser that `CHROMIUM` names, else one on the PATH, else Playwright's own. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? "").split(path.delimiter)
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)))
  return process.env.CHROMIUM ?? [...onPath, chromium.executablePath()].find(existsSync)
}
