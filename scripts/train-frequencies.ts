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
import { isProper, MOZC_CLASS, readMozc } from "@/tools/train/names/mozc"
import { asTrainingInput, fetchPackage, MOZC } from "@/tools/train/names/packages"

/**
 * Mozc's costs are -500 ln p within a word class, so each level is five times as frequent as the
 * one below. A class is taken to be the rarer the fewer words it has.
 */
const COST = { rarest: 8500, perLevel: 800, perClassShare: 300 }

/** JMdict takes some thousands of names from JMnedict, and keeps their numbers. */
const FIRST_NAME_ID = 5_000_000

function levelOf(cost: number): number {
  return Math.min(FREQUENCY_LEVELS - 1, Math.ceil((COST.rarest - cost) / COST.perLevel))
}

command(async () => {
  const [listed, ofWords] = [new Set<string>(), new Set<string>()]
  const entries = await openNodeDatabase()
    .select({ id: words.id, spellings: words.spellings, readings: words.readings })
    .from(words)
  for (const { id, spellings, readings } of entries) {
    for (const reading of unpackWritings(readings)) {
      for (const { text } of [...unpackWritings(spellings), reading]) {
        const key = frequencyKey(text, reading.text)
        listed.add(key)
        if (id < FIRST_NAME_ID) ofWords.add(key)
      }
    }
  }
  const mozc = readMozc(await fetchPackage(MOZC))
  const classSizes = countBy(mozc, ({ first }) => first)
  const nouns = classSizes[MOZC_CLASS.noun]
  const frequencies: Frequencies = new Map()
  const raise = (key: string, level: number) => {
    if (listed.has(key) && level > (frequencies.get(key) ?? 0)) frequencies.set(key, level)
  }
  for (const word of mozc) {
    const { spelling, reading, cost, first } = word
    const level = levelOf(cost + COST.perClassShare * Math.log(nouns / classSizes[first]))
    const key = `${spelling}\t${reading}`
    // A name's frequency tells two names of one spelling apart, and says nothing of a word.
    if (isProper(word)) {
      if (!ofWords.has(key)) raise(key, level)
      continue
    }
    raise(key, level)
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
