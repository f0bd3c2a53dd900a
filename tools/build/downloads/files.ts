import { createHash } from "node:crypto"
import { createReadStream, existsSync } from "node:fs"
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises"
import path from "node:path"
import { pipeline } from "node:stream/promises"

const STAMP = ".built-from"

export async function sha256Of(file: string): Promise<string> {
  const hash = createHash("sha256")
  await pipeline(createReadStream(file), hash)
  return hash.digest("hex")
}

/** The file itself, or every file below the folder, in a fixed order. */
export async function filesIn(place: string): Promise<string[]> {
  if (!(await stat(place)).isDirectory()) return [place]
  const names = (await readdir(place)).sort()
  return (await Promise.all(names.map((name) => filesIn(path.join(place, name))))).flat()
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0)
  } catch {
    return false
  }
}

/** Removes the drafts of `target` that are this process's own, or a killed one's. */
async function clearDrafts(target: string): Promise<void> {
  const folder = path.dirname(target)
  for (const name of await readdir(folder)) {
    const [, of, pid] = name.match(/^(.*)\.(\d+)\.(partial|replaced)$/) ?? []
    if (of !== path.basename(target) || (+pid !== process.pid && isRunning(+pid))) continue
    await rm(path.join(folder, name), { recursive: true, force: true })
  }
}

/**
 * Lets `write` make a file or folder under another name, and gives it its own only when whole.
 * Each process has its own draft, since two commands may set up at once.
 */
export async function writeWhole(
  target: string,
  write: (partial: string) => Promise<void>,
): Promise<void> {
  const partial = `${target}.${process.pid}.partial`
  const replaced = `${target}.${process.pid}.replaced`
  await mkdir(path.dirname(target), { recursive: true })
  await clearDrafts(target)
  try {
    await write(partial)
    if (existsSync(target)) await rename(target, replaced)
    await rename(partial, target)
  } finally {
    await clearDrafts(target)
  }
}

/**
 * Fills `folder` through `build`, unless it was last built from the same inputs. List the builder's
 * own source among them, so that a change to the code builds again.
 */
export async function buildIfChanged(
  folder: string,
  inputs: string[],
  build: (emptyFolder: string) => Promise<void>,
): Promise<void> {
  const files = (await Promise.all(inputs.map(filesIn))).flat()
  const hashes = await Promise.all(files.filter((file) => !file.endsWith(".test.ts")).map(sha256Of))
  const wanted = hashes.join("\n")
  const stamp = path.join(folder, STAMP)
  if (existsSync(stamp) && (await readFile(stamp, "utf8")) === wanted) return

  await writeWhole(folder, async (partial) => {
    await mkdir(partial)
    await build(partial)
    await writeFile(path.join(partial, STAMP), wanted)
  })
}
