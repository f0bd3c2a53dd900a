import { type Category, categoryOf, ROLE, USAGE } from "@/lib/dictionary/form-features"
import type { Name } from "@/lib/dictionary/names"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import { toHepburn } from "@/lib/japanese/hepburn"
import { romaniseWord } from "@/lib/japanese/particles"
import { GAP, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/search"
import { NUMERAL_AT_END } from "@/lib/lookup/core/numerals"
import type { WordMatch } from "@/lib/lookup/core/types"
import { STEPS } from "@/lib/lookup/deinflect/steps"
import { countWith } from "./counters"
import { entryOfName } from "./names"
import { narrowEntry } from "./narrow-entry"
import { senseTestFor } from "./senses"

/** The text as it was given and as it was searched, and the word that ends where this one starts. */
type Setting = { given: string; text: SearchText; previous: Match | undefined }

const GRAMMATICAL: Category[] = ["particle", "auxiliary", "copula"]
const PHRASES: Category[] = ["expression", "verbPhrase", "adjectivePhrase", "conjunction"]
/** Phrases that lean on the word before them: について, のです, なければならない. */
const LEANING_PHRASE = /^(に|と|の|で|だ|ん|かも|かどうか|なければ|なくて|よう|こと[がに])/
const HONORIFIC = /^[おご]$/
/** Counters that JMdict marks only as nouns. */
const UNMARKED_COUNTER = /^(丁目|番地|番線|種類|世帯|段階|[年日][後前])$/
const LONGEST_NUMERAL = 20

function isGrammatical({ form: { features }, key }: Match, previous: Match | undefined): boolean {
  const category = categoryOf(features)
  if (GRAMMATICAL.includes(category) || (category === "prefix" && HONORIFIC.test(key))) return true
  const leans =
    previous !== undefined && features.usage >= USAGE.usuallyKana && LEANING_PHRASE.test(key)
  return leans && PHRASES.includes(category)
}

function canCount({ scripts }: SearchText, { start, end, key, form, inflection }: Match): boolean {
  // The g of 100g is found as a letter of the alphabet, and is not said as one.
  if (inflection || scripts[start] === SCRIPT.latin || NUMERAL_AT_END.test(key)) return false
  const isUnit =
    end - start === 1 || scripts[start] === SCRIPT.katakana || UNMARKED_COUNTER.test(key)
  return (form.features.roles & (ROLE.counter | ROLE.suffix | (isUnit ? ROLE.noun : 0))) !== 0
}

/** What comes before a counter, or "" if that is no number: 一 of 唯一 is part of another word. */
function numberBefore({ text, previous }: Setting, match: Match): string {
  const last = text.normalised.charAt(match.start - 1)
  if (!NUMERAL_AT_END.test(last) || !canCount(text, match)) return ""
  if (previous && !/^第?[\d〇一二三四五六七八九十百千万億]+$/.test(previous.key)) return ""
  // A space parts two numbers: No.3 500円.
  const limit = Math.max(0, match.start - LONGEST_NUMERAL)
  let from = match.start - 1
  while (from > limit && text.gaps[from] === GAP.none) from--
  return text.normalised.slice(from, match.start)
}

function readingAsPrinted(reading: string, { key, stemLength, inflection }: Match): string {
  if (!inflection) return reading
  const stem = reading.slice(0, reading.length - (key.length - stemLength))
  // いい conjugates as よい, also where it is written 良い.
  const saysYoi = key.endsWith("良い") && reading.endsWith("いい")
  return (saysYoi ? `${stem.slice(0, -1)}よ` : stem) + inflection.said
}

export function toWordMatch(setting: Setting, match: Match, word: StoredWord): WordMatch {
  const { given, text, previous } = setting
  const number = numberBefore(setting, match)
  const entry = narrowEntry(word, match, senseTestFor(text, match, previous, number !== ""))
  const [reading] = entry.readings
  const { pos } = entry.senses[0]
  const romaji = romaniseWord(reading, entry.headword, pos)

  const count = countWith(number, entry.headword, reading)
  const end = text.ends[match.end - 1]
  const surface = given
    .slice(text.starts[match.start - (count?.numeral.length ?? 0)], end)
    .replace(/\s/g, "")
  const surfaceReading = count?.said ?? readingAsPrinted(reading, match)
  return {
    start: text.starts[match.start],
    end,
    surface,
    entry,
    romaji,
    surfaceReading,
    surfaceRomaji: surfaceReading === reading ? romaji : romaniseWord(surfaceReading, surface, pos),
    steps: match.inflection?.steps.map((step) => STEPS[step]) ?? [],
    grammatical: isGrammatical(match, previous),
  }
}

export function toNameMatch({ given, text }: Setting, match: Match, name: Name): WordMatch {
  const [start, end] = [text.starts[match.start], text.ends[match.end - 1]]
  const surface = given.slice(start, end).replace(/\s/g, "")
  const entry = entryOfName(match.form.wordId, surface.normalize("NFKC"), name)
  const romaji = toHepburn(name.reading)
  return {
    start,
    end,
    surface,
    entry,
    romaji,
    surfaceReading: entry.readings[0],
    surfaceRomaji: romaji,
    steps: [],
    grammatical: false,
    nameKind: name.kind,
  }
}
