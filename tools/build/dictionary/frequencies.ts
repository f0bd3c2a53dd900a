import { readFileSync, writeFileSync } from "node:fs"
import { gunzipSync, gzipSync, strFromU8, strToU8 } from "fflate"
import { FREQUENCY_LEVELS } from "@/lib/dictionary/form-features"
import { toSearchText } from "@/lib/japanese/search-text"
import { checkTrained } from "@/tools/build/manifest"
import { FREQUENCY_TABLE } from "@/tools/node/paths"

/** How frequent each spelling is with each reading, from 1 up, under its `frequencyKey`. */
export type Frequencies = Map<string, number>

export function frequencyKey(spelling: string, reading: string): string {
  return `${spelling}\t${toSearchText(reading).key}`
}

export function writeFrequencies(frequencies: Frequencies): void {
  const lines = Array.from(frequencies, ([key, level]) => `${key}\t${level}`).sort()
  writeFileSync(FREQUENCY_TABLE, gzipSync(strToU8(lines.join("\n")), { level: 9, mtime: 0 }))
}

export function readFrequencies(): Frequencies {
  checkTrained(FREQUENCY_TABLE, FREQUENCY_LEVELS)
  const lines = strFromU8(gunzipSync(readFileSync(FREQUENCY_TABLE))).split("\n")
  return new Map(lines.map((line) => [line.slice(0, -2), Number(line.slice(-1))]))
}
