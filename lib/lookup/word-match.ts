import { type Category, categoryOf } from "@/lib/dictionary/form-traits"
import type { SearchText } from "@/lib/dictionary/search-text"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import { romaniseWord } from "@/lib/romaji/particles"
import { STEPS } from "./conjugation/steps"
import { narrowEntry } from "./narrow-entry"
import type { Match } from "./search"
import type { WordMatch } from "./types"

/** The text as it was given, and as it was searched. */
export type Passage = { given: string; text: SearchText }

const GRAMMATICAL: Category[] = ["particle", "auxiliary", "copula"]

function readingAsPrinted(reading: string, { key, stemLength, inflection }: Match): string {
  if (!inflection) return reading
  const endingLength = key.length - stemLength
  const stem = reading.slice(0, reading.length - endingLength)
  // いい conjugates as よい, also where it is written 良い.
  const saysYoi = key.endsWith("良い") && reading.endsWith("いい")
  return (saysYoi ? `${stem.slice(0, -1)}よ` : stem) + inflection.said
}

export function toWordMatch({ given, text }: Passage, match: Match, word: StoredWord): WordMatch {
  const entry = narrowEntry(word, match, () => true)
  const start = text.starts[match.start]
  const end = text.ends[match.end - 1]
  const surface = given.slice(start, end).replace(/\s/g, "")
  const [reading] = entry.readings
  const surfaceReading = readingAsPrinted(reading, match)
  const { pos } = entry.senses[0]
  const romaji = romaniseWord(reading, entry.headword, pos)
  return {
    start,
    end,
    surface,
    entry,
    romaji,
    surfaceReading,
    surfaceRomaji: match.inflection ? romaniseWord(surfaceReading, surface, pos) : romaji,
    steps: match.inflection?.steps.map((step) => STEPS[step]) ?? [],
    grammatical: GRAMMATICAL.includes(categoryOf(match.form.traits)),
  }
}
