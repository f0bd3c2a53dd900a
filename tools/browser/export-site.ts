import { copyFile, mkdir, readdir } from "node:fs/promises"
import path from "node:path"
import { PROJECT } from "@/tools/node/paths"
import { runProgram } from "@/tools/node/run-program"
import { METRO_WORKERS } from "@/tools/node/workers"

/** Exports the web build to `folder`, given from the project's root. */
export async function exportSite(folder: string): Promise<void> {
  runProgram(`npx expo export --platform web ${METRO_WORKERS} --output-dir ${folder}`)

  // A plain file server has no fallback page, so reloading /saved needs a file of its own.
  const site = path.join(PROJECT, folder)
  for (const file of await readdir(path.join(PROJECT, "app"))) {
    const { name } = path.parse(file)
    if (name === "index" || /^[_+]/.test(name)) continue
    await mkdir(path.join(site, name))
    await copyFile(path.join(site, "index.html"), path.join(site, name, "index.html"))
  }
}
