import { readFile } from "node:fs/promises"
import path from "node:path"
import { promisify } from "node:util"
import { deflateRaw } from "node:zlib"
import type { BundledAsset } from "./exported"

/** A file smaller than this, in megabytes, has no row of its own. */
const LISTED_FROM = 0.2

export type Size = { part: string; megabytes: number; compressed: number }

async function sizeOf({ source, file }: BundledAsset): Promise<Size> {
  const bytes = await readFile(file)
  // APK and IPA files are zip archives.
  const { length } = await promisify(deflateRaw)(bytes)
  return { part: path.basename(source), megabytes: bytes.length / 1e6, compressed: length / 1e6 }
}

export function sumOf(part: string, sizes: Size[]): Size {
  return {
    part,
    megabytes: sizes.reduce((sum, { megabytes }) => sum + megabytes, 0),
    compressed: sizes.reduce((sum, { compressed }) => sum + compressed, 0),
  }
}

/** What takes the room, largest first. */
export async function sizesOf(files: BundledAsset[]): Promise<Size[]> {
  const sizes = await Promise.all(files.map(sizeOf))
  const listed = sizes.filter(({ megabytes }) => megabytes >= LISTED_FROM)
  const others = sizes.filter((size) => !listed.includes(size))
  return [...listed.sort((a, b) => b.compressed - a.compressed), sumOf("the rest", others)]
}

export function tableOf(sizes: Size[]): string {
  const row = (part: string, ...cells: string[]) =>
    part.padEnd(34) + cells.map((cell) => cell.padStart(12)).join("")
  const rows = sizes.map(({ part, megabytes, compressed }) =>
    row(part, megabytes.toFixed(1), compressed.toFixed(1)),
  )
  return [row("", "MB", "compressed"), ...rows].join("\n")
}
