import { readFileSync, writeFileSync } from "node:fs"
import { checkTrained } from "@/tools/build/manifest"
import { UNLISTED_WORDS } from "@/tools/node/paths"
import type { Lexicon } from "./forms"
import { alignReading } from "./furigana"
import type { SourceWord } from "./jmdict"

/** A compound of two kanji that people write and JMdict has no entry for: 防草, 券種. */
export type UnlistedWord = { spelling: string; reading: string }

export const UNLISTED_COLUMNS = ["spelling", "reading"]
/** Above JMdict's sequence numbers, and below the ids of names. */
const FIRST_ID = 10_000_000

export function writeUnlistedWords(words: UnlistedWord[]): void {
  const lines = words.map(({ spelling, reading }) => `${spelling}\t${reading}\n`)
  writeFileSync(UNLISTED_WORDS, lines.join(""))
}

/** As entries whose gloss is their kanji's meanings. A reading must be one that the kanji have. */
export function unlistedEntries({ kanji, writings }: Lexicon): SourceWord[] {
  checkTrained(UNLISTED_WORDS, UNLISTED_COLUMNS)
  const lines = readFileSync(UNLISTED_WORDS, "utf8").trim().split("\n")
  const writingOf = (text: string) => [{ text, irregular: false, only: [], priorities: [] }]
  return lines.flatMap((line, at) => {
    const [spelling, reading] = line.split("\t")
    const characters = Array.from(spelling)
    if (writings.has(spelling) || !alignReading(characters, reading, kanji)) return []
    const meanings = characters.map((character) => kanji.get(character)?.meaning)
    const gloss = [`${meanings.join(" + ")}, by its kanji`]
    return {
      id: FIRST_ID + at,
      common: false,
      spellings: writingOf(spelling),
      readings: writingOf(reading),
      senses: [
        { gloss, pos: ["n"], misc: [], tags: [], related: [], only: [], usuallyKana: false },
      ],
    }
  })
}
