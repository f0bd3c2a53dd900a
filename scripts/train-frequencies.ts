import { countBy } from "es-toolkit/array"
import { words } from "@/db/dictionary-schema"
import { FREQUENCY_LEVELS } from "@/lib/dictionary/form-features"
import { unpackWritings } from "@/lib/dictionary/stored-word"
import {
  type Frequencies,
  frequencyKey,
  writeFrequencies,
} from "@/tools/build/dictionary/frequencies"
import { dictionaryInput } from "@/tools/build/dictionary/prepare"
import { recordTrained } from "@/tools/build/manifest"
import { command, report } from "@/tools/node/command"
import { openNodeDatabase } from "@/tools/node/database"
import { FREQUENCY_TABLE } from "@/tools/node/paths"
import { isProper, readMozc } from "@/tools/train/names/mozc"
import { asTrainingInput, fetchPackage, MOZC } from "@/tools/train/names/packages"

/**
 * Mozc's costs are -500 ln p within a word class, so each level is five times as frequent as the
 * one below. A class is taken to be the rarer the fewer words it has.
 */
const COST = { rarest: 8500, perLevel: 800, perClassShare: 300 }

function levelOf(cost: number): number {
  return Math.min(FREQUENCY_LEVELS - 1, Math.ceil((COST.rarest - cost) / COST.perLevel))
}

command(async () => {
  const listed = new Set<string>()
  const entries = await openNodeDatabase()
    .select({ spellings: words.spellings, readings: words.readings })
    .from(words)
  for (const { spellings, readings } of entries) {
    for (const reading of unpackWritings(readings)) {
      for (const { text } of [...unpackWritings(spellings), reading])
        listed.add(frequencyKey(text, reading.text))
    }
  }
  const mozc = readMozc(await fetchPackage(MOZC)).filter((word) => !isProper(word))
  const classSizes = countBy(mozc, ({ first }) => first)
  const largest = Math.max(...Object.values(classSizes))
  const frequencies: Frequencies = new Map()
  const raise = (key: string, level: number) => {
    if (listed.has(key) && level > (frequencies.get(key) ?? 0)) frequencies.set(key, level)
  }
  for (const { spelling, reading, cost, first } of mozc) {
    const level = levelOf(cost + COST.perClassShare * Math.log(largest / classSizes[first]))
    raise(`${spelling}\t${reading}`, level)
    // Mozc counts お皿 as a prefix and 皿.
    for (const prefix of "おご") raise(`${prefix}${spelling}\t${prefix}${reading}`, level - 1)
  }
  writeFrequencies(frequencies)
  recordTrained(FREQUENCY_TABLE, {
    command: "npm run train:frequencies",
    madeFor: FREQUENCY_LEVELS,
    inputs: [asTrainingInput(MOZC), await dictionaryInput()],
  })
  report(`Wrote ${frequencies.size} words to ${FREQUENCY_TABLE}.`)
})
