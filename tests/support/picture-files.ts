import { readFileSync } from "node:fs"
import path from "node:path"
import { crc32 } from "node:zlib"
import { FIXTURES } from "@/tools/node/paths"

export const pictureFile = (name) => path.join(FIXTURES, "files", "images", name)

/** Pictures as users have them, each with a box and its text, or with `error` if it is broken. */
export const FILE_CASES = readFileSync(path.join(FIXTURES, "files", "cases.jsonl"), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line))
  .map((one) => ({ ...one, file: pictureFile(path.basename(one.image)) }))

/** A small PNG whose header claims this size, so that only a check of the header can name it. */
export function pngClaiming(width, height) {
  const bytes = readFileSync(pictureFile("palette.png"))
  bytes.writeUInt32BE(width, 16)
  bytes.writeUInt32BE(height, 20)
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29)
  return bytes
}
