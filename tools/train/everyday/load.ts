import { uniq } from "es-toolkit/array"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { categoryOf, isSpelling } from "@/lib/dictionary/form-features"
import { hasKanji, KANJI } from "@/lib/japanese/characters"
import { toSearchText } from "@/lib/japanese/search-text"
import { searchDictionary } from "@/lib/lookup/candidates/search"
import type { Span } from "@/lib/lookup/core/types"
import type { Sentence, Target } from "@/tools/cli/lookup-scorer"
import { isHeldOut, readTokenisedTexts, type Token, type TokenisedText } from "./notation"
import { type Found, isSaidAs, isVoiced, readingsOf, resolveToken, saidAs } from "./resolve"

export type EverydayWord = Sentence["words"][number] & {
  minEnd: number
  maxEnd: number
  /** How it is said as printed, where `reading` is its dictionary form's: たべました. */
  said: string
  /** Of the sense that is meant. None where the sense is not labelled. */
  keywords: string[]
  /** The reading is labelled, and not merely the entry's first. */
  isReadingGiven: boolean
  /** It is in kana and has no label, so its entry is only a guess. */
  isGuessed: boolean
}

/** A labelled sentence as the lookup benchmark has them, with its names and senses too. */
export type EverydayText = Pick<TokenisedText, "id" | "genre" | "text"> & {
  heldOut: boolean
  words: EverydayWord[]
  expressions: Target[]
  names: (Span & { reading: string })[]
  /** Labels that the dictionary does not bear out. Their words are left unlabelled. */
  faults: string[]
}

const PHRASES = ["expression", "verbPhrase", "adjectivePhrase", "particle", "conjunction"]
const FUNCTION_WORDS = ["particle", "auxiliary", "copula"]
const JAPANESE = new RegExp(`[ぁ-ヺ${KANJI}]`, "u")

export async function findAll(dictionary: Dictionary, given: string): Promise<Found[]> {
  const text = toSearchText(given)
  const matches = await searchDictionary(dictionary, text)
  const words = await dictionary.findWords(uniq(matches.map(({ form }) => form.wordId)))
  return matches.flatMap((match) => {
    const word = words.get(match.form.wordId)
    const span = { start: text.starts[match.start], end: text.ends[match.end - 1] }
    return word ? [{ ...span, match, word }] : []
  })
}

function wordOf(token: Token, meant: Found[], longer: Found[]): EverydayWord {
  const [first] = meant
  const { start, end, hint, keywords } = token
  const [entryId, ...otherIds] = uniq(meant.map(({ word }) => word.id))
  const readings = readingsOf(first)
  const given = readings.find((reading) => hint && isSaidAs(first, reading, hint))
  const conjugated = longer.filter(
    (found) => found.start === start && meant.some(({ word }) => word === found.word),
  )
  return {
    start,
    end,
    entryId,
    otherIds,
    minEnd: first.match.inflection ? start + Math.max(1, first.match.stemLength) : end,
    maxEnd: Math.max(end, ...conjugated.map((found) => found.end)),
    headword: (first.word.spellings[0] ?? first.word.readings[0]).text,
    reading: given ?? readings[0],
    said: given && hint && isVoiced(given, hint) ? hint : saidAs(first, given ?? readings[0]),
    content: !FUNCTION_WORDS.includes(categoryOf(first.match.form.features)),
    keywords,
    isGuessed: !hint && keywords.length === 0 && !hasKanji(token.written),
    isReadingGiven: given !== undefined,
  }
}

/** Voicing and doubling change where words join: 本 in 三本, 一 in 一個. */
function skeletonOf(kana: string): string {
  return kana.normalize("NFD").replace(/[\u3099\u309a]|[っちつくき]/g, "")
}

/** A longer entry is as right as its words if it is said as they are: not 今日は as こんにちは. */
function spellsWords(found: Found, text: string, words: EverydayWord[]): boolean {
  const inside = words.filter(({ start, end }) => start >= found.start && end <= found.end)
  if (inside[0]?.start !== found.start || found.end <= inside[0].maxEnd) return false
  const { features } = found.match.form
  const isPhrase = PHRASES.includes(categoryOf(features))
  if (!isSpelling(features)) return isPhrase && inside[0].keywords.length === 0
  // 塩 and から do not make 塩辛.
  if (categoryOf(features) === "noun" && inside.some(({ content }) => !content)) return false
  const sounds = inside
    .filter(({ start, end }) => hasKanji(text.slice(start, end)))
    .map(({ reading, end, minEnd }) => skeletonOf(minEnd === end ? reading : reading.slice(0, 1)))
  return readingsOf(found).some((said) => sounds.every((sound) => skeletonOf(said).includes(sound)))
}

export async function labelText(
  dictionary: Dictionary,
  source: TokenisedText,
): Promise<EverydayText> {
  const { id, genre, text, tokens } = source
  const all = await findAll(dictionary, text)
  const aligned = all.filter(({ end }) => tokens.some((token) => token.end === end))
  const words: EverydayWord[] = []
  const faults: string[] = []
  for (const token of tokens) {
    if (token.isName || !JAPANESE.test(text.slice(token.start, token.end))) continue
    const meant = resolveToken(text, token, all)
    if (typeof meant === "string") faults.push(`${token.written} ${meant}`)
    else words.push(wordOf(token, meant, aligned))
  }
  const expressions = aligned
    .filter((found) => spellsWords(found, text, words))
    .map(({ start, end, word }) => ({ start, end, entryId: word.id }))
  const names = tokens
    .filter(({ isName }) => isName)
    .map(({ start, end, hint }) => ({ start, end, reading: hint ?? text.slice(start, end) }))
  return { id, genre, text, heldOut: isHeldOut(source), words, expressions, names, faults }
}

/** The everyday texts with their entries. Train on those that are not `heldOut`, and choose by the rest. */
export async function loadEverydayTexts(dictionary: Dictionary): Promise<EverydayText[]> {
  const texts = []
  for (const source of readTokenisedTexts()) texts.push(await labelText(dictionary, source))
  return texts
}
