import { type Category, categoryOf, DERIVED, USAGE } from "@/lib/dictionary/form-features"
import type { Name } from "@/lib/dictionary/names"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import type { WordEntry } from "@/lib/dictionary/types"
import { romaniseWord, toHepburn } from "@/lib/japanese/hepburn"
import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { NUMBER_ID } from "@/lib/lookup/candidates/numbers"
import type { WordMatch } from "@/lib/lookup/core/types"
import { STEPS } from "@/lib/lookup/deinflect/steps"
import { sayCount } from "./counters"
import { entryOfName, likelyNames } from "./names"
import { narrowEntry } from "./narrow-entry"
import { entryOfNumber, numberBefore } from "./numbers"
import { conjugatedReading, withPrintedKana } from "./spoken-form"

/** The text as it was given and as it was searched, and the word that ends where this one starts. */
type Setting = { given: string; text: SearchText; previous: Match | undefined }

const GRAMMATICAL: Category[] = ["particle", "auxiliary", "copula"]
const PHRASES: Category[] = ["expression", "verbPhrase", "adjectivePhrase", "conjunction"]
/** Phrases that lean on the word before them: について, のです, なければならない. */
const LEANING_PHRASE = /^(に|と|の|で|だ|ん|かも|かどうか|なければ|なくて|よう|こと[がに])/
const HONORIFIC = /^[おご]$/

function isGrammatical({ form: { features }, key }: Match, previous: Match | undefined): boolean {
  const category = categoryOf(features)
  if (GRAMMATICAL.includes(category) || (category === "prefix" && HONORIFIC.test(key))) return true
  const leans =
    previous !== undefined && features.usage >= USAGE.usuallyKana && LEANING_PHRASE.test(key)
  return leans && PHRASES.includes(category)
}

/** What a row has whatever its entry. Its printed form may start before it, with a number. */
function rowOf({ given, text }: Setting, match: Match, entry: WordEntry, from = match.start) {
  const end = text.ends[match.end - 1]
  const [reading] = entry.readings
  const romaji = romaniseWord(reading, entry.headword, entry.senses[0].pos)
  return {
    start: text.starts[match.start],
    end,
    surface: given.slice(text.starts[from], end).replace(/\s/g, ""),
    entry,
    romaji,
    surfaceReading: reading,
    surfaceRomaji: romaji,
    steps: [],
    grammatical: false,
  }
}

function nameRow(setting: Setting, match: Match, name: Name): WordMatch {
  const { given, text } = setting
  const printed = given.slice(text.starts[match.start], text.ends[match.end - 1])
  const names = likelyNames(text, match, name, setting.previous)
  const entry = entryOfName(match.form.wordId, printed.replace(/\s/g, "").normalize("NFKC"), names)
  const romaji = toHepburn(name.reading)
  return { ...rowOf(setting, match, entry), romaji, surfaceRomaji: romaji, nameKind: names[0].kind }
}

function wordRow(setting: Setting, match: Match, word: StoredWord): WordMatch {
  const { text, previous } = setting
  const number = numberBefore(text, match, previous)
  const entry = narrowEntry(word, match)
  const row = rowOf(setting, match, entry, number?.start)
  const [reading] = entry.readings
  const isVoiced = match.form.features.derived === DERIVED.rendaku
  const said = number
    ? sayCount(number, entry.headword, reading)
    : conjugatedReading(isVoiced ? match.form.reading : reading, match)
  return {
    ...row,
    surfaceReading: withPrintedKana(text, match, reading, said),
    surfaceRomaji:
      said === reading ? row.romaji : romaniseWord(said, row.surface, entry.senses[0].pos),
    steps: match.inflection?.steps.map((step) => STEPS[step]) ?? [],
    grammatical: isGrammatical(match, previous),
    quantity: number?.figures,
  }
}

/** Nothing for a unit whose entry this edition of JMdict lacks. */
export function toWordMatch(
  setting: Setting,
  match: Match,
  word: StoredWord | undefined,
): WordMatch | undefined {
  const { name, wordId } = match.form
  if (name) return nameRow(setting, match, name)
  if (wordId === NUMBER_ID) return rowOf(setting, match, entryOfNumber(setting.text, match))
  return word && wordRow(setting, match, word)
}
