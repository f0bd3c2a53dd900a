import { uniqBy } from "es-toolkit/array"
import type { forms } from "@/db/dictionary-schema"
import {
  CATEGORIES,
  type Category,
  DERIVED,
  type FormFeatures,
  packFeatures,
  ROLE,
  USAGE,
} from "@/lib/dictionary/form-features"
import { readingFits, sensesFor } from "@/lib/dictionary/stored-word"
import { classBitsOf } from "@/lib/dictionary/word-classes"
import { hasKanji } from "@/lib/japanese/characters"
import { LONGEST_WORD, SCRIPT, toSearchText } from "@/lib/japanese/search-text"
import { voiced } from "@/lib/japanese/voicing"
import type { CompoundCounts } from "./compounds"
import { derivedSpellingsOf } from "./derived-spellings"
import { type Frequencies, frequencyKey } from "./frequencies"
import type { KanjiFacts } from "./furigana"
import type { SourceSense, SourceWord, SourceWriting } from "./jmdict"

type FormRow = typeof forms.$inferInsert

/** What the rest of the dictionary says about a form. */
export type Lexicon = {
  compounds: CompoundCounts
  kanji: Map<string, KanjiFacts>
  /** Every spelling, alone and with each of its readings: "江戸" and "江戸 えど". */
  writings: Set<string>
  frequencies: Frequencies
}

/** The first pattern that fits the first sense's codes decides. */
const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ["copula", / cop /],
  ["particle", / prt /],
  ["verbPhrase", / exp .*(v[1245kz]|vs-)/],
  ["adjectivePhrase", / exp .*adj-i/],
  ["auxiliary", /^ aux/],
  ["verb", / (v[1245kznr]|vs-)/],
  ["adjective", / adj-(i|ku|shiku)/],
  ["conjunction", / conj /],
  ["interjection", /^ int /],
  ["expression", /^ exp /],
  ["pronoun", / pn /],
  ["number", / num /],
  ["counter", /^ ctr /],
  ["suffix", /^ (n-)?suf /],
  ["prefix", /^ (n-)?pref /],
  ["prenominal", /^ adj-(pn|f) /],
  ["adverb", /^ (adv|adj-t)/],
  ["naAdjective", / adj-na /],
  ["suruNoun", / vs /],
]
const ROLE_PATTERNS: [number, RegExp][] = [
  [ROLE.noun, / (n|pn) /],
  [ROLE.suffix, /suf /],
  [ROLE.prefix, /pref /],
  [ROLE.counter, / ctr /],
  [ROLE.adverb, /adv/],
  [ROLE.helper, / (aux|prt|cop)/],
  [ROLE.suru, / vs /],
  [ROLE.transitive, / vt /],
]
const NAME_MARKS = /^(organization|company|product|work|serv|char|surname|given|person|place|ev)$/
const OBSCURE_MARKS = /^(arch|obs|obsc|rare|dated|hist|sl|net-sl|m-sl|poet)$/
const EVERYDAY_PRIORITIES = ["ichi1", "spec1", "gai1"]

/** A count's place on a feature's scale is the number of these steps that it reaches. */
const BREADTH_STEPS = [2, 3, 5]
const COMPOUND_STEPS = [1, 3, 10, 30, 100]
/** JMdict ranks the newspaper's words in 48 groups of 500. */
const NEWS_GROUP_STEPS = [48, 24, 10, 3]
/** A word is offered voiced if this many compounds have it so, and this share of all of its. */
const RENDAKU = { compounds: 3, share: 0.3 }

function stepsReached(count: number, steps: number[]): number {
  return steps.filter((step) => count >= step).length
}

function categoryFor({ pos, misc }: SourceSense): Category {
  if (misc.some((mark) => NAME_MARKS.test(mark))) return "name"
  const codes = ` ${pos.join(" ")} `
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(codes))?.[0] ?? "noun"
}

function usageOf(word: SourceWord, writing: SourceWriting, senses: SourceSense[]): number {
  if (word.spellings.includes(writing)) {
    if (senses[0].usuallyKana) return USAGE.spellingOfKanaWord
    return writing === word.spellings[0] ? USAGE.mainSpelling : USAGE.otherSpelling
  }
  if (word.spellings.every((spelling) => spelling.irregular)) return USAGE.onlyKana
  if (senses[0].usuallyKana) return USAGE.usuallyKana
  return senses.some((sense) => sense.usuallyKana) ? USAGE.sometimesKana : USAGE.readingOfKanjiWord
}

function priorityFeatures({ priorities }: SourceWriting) {
  const group = Number(priorities.find((priority) => priority.startsWith("nf"))?.slice(2))
  const listed = priorities.length > 0 ? 1 : 0
  return {
    everyday: Number(priorities.some((priority) => EVERYDAY_PRIORITIES.includes(priority))),
    newsBand: group ? NEWS_GROUP_STEPS.filter((step) => group <= step).length : listed,
  }
}

function senseFeatures(senses: SourceSense[]) {
  const codes = ` ${senses.flatMap((sense) => sense.pos).join(" ")} `
  return {
    category: CATEGORIES.indexOf(categoryFor(senses[0])),
    roles: ROLE_PATTERNS.reduce(
      (bits, [bit, pattern]) => bits | (pattern.test(codes) ? bit : 0),
      0,
    ),
    breadth: stepsReached(senses.length, BREADTH_STEPS),
    obscure: Number(senses.every(({ misc }) => misc.some((mark) => OBSCURE_MARKS.test(mark)))),
  }
}

/** Judged by the first kanji, whose last sound may double: 学 (ガク) in がっこう. */
function isReadByOnyomi(spelling: string, reading: string, { kanji }: Lexicon): boolean {
  const sounds = kanji.get(spelling[0])?.onyomi ?? []
  if (spelling.length === 1) return sounds.includes(reading)
  const startsWith = (sound: string) =>
    reading.startsWith(sound) || reading.startsWith(`${sound.slice(0, -1)}っ`)
  return kanji.has(spelling[1]) && sounds.some(startsWith)
}

/** How a writing may be read, the usual way first. */
function readingsOf(word: SourceWord, writing: SourceWriting): SourceWriting[] {
  if (!word.spellings.includes(writing)) return [writing]
  const fitting = word.readings.filter((each) => readingFits(each, writing.text))
  if (fitting.length === 1) return fitting
  return fitting.length > 0
    ? uniqBy(fitting, ({ text }) => toSearchText(text).key)
    : [word.readings[0]]
}

function rankOfLater({ irregular, priorities }: SourceWriting): number {
  if (irregular) return 3
  return priorities.length > 0 ? 1 : 2
}

/** Homophones share their kana, so its frequency is only that of a word that is written so. */
function frequencyOf(
  word: SourceWord,
  writing: SourceWriting,
  reading: SourceWriting,
  usage: number,
  { frequencies }: Lexicon,
): number {
  const inKanji = writing === reading ? word.spellings.filter(({ irregular }) => !irregular) : []
  const own = usage === USAGE.readingOfKanjiWord || usage === USAGE.sometimesKana ? [] : [writing]
  return Math.max(
    0,
    ...[...inKanji, ...own].map(
      ({ text }) => frequencies.get(frequencyKey(text, reading.text)) ?? 0,
    ),
  )
}

function formOf(
  word: SourceWord,
  writing: SourceWriting,
  reading: SourceWriting,
  isFirst: boolean,
  lexicon: Lexicon,
) {
  const { key, scripts } = toSearchText(writing.text)
  if (key.length > LONGEST_WORD || scripts.includes(SCRIPT.none)) return undefined

  const spelling = word.spellings.includes(writing) ? writing.text : undefined
  const senses = sensesFor(word, spelling, reading.text)
  const { starts, ends } = lexicon.compounds.of(writing.text, reading.text)
  const usage = usageOf(word, writing, senses)
  // Spreading these two into the object would take a third of the whole build's time.
  const { everyday, newsBand } = priorityFeatures(writing)
  const { category, roles, breadth, obscure } = senseFeatures(senses)
  const features: FormFeatures = {
    everyday,
    newsBand,
    category,
    roles,
    breadth,
    obscure,
    usage,
    frequency: frequencyOf(word, writing, reading, usage, lexicon),
    katakana: Number(scripts.includes(SCRIPT.katakana)),
    onyomi: Number(isReadByOnyomi(writing.text, reading.text, lexicon)),
    irregular: Number(writing.irregular),
    laterReading: Number(reading !== word.readings[0]),
    readingRank: isFirst ? 0 : rankOfLater(reading),
    proper: Number(/^[A-Z][a-z]/.test(senses[0].gloss[0] ?? "")),
    pair: Number(key.length === 2 && /^\w+ (and|or) \w+/.test(senses[0].gloss[0] ?? "")),
    commonEntry: Number(word.common),
    startsCompounds: stepsReached(starts, COMPOUND_STEPS),
    endsCompounds: stepsReached(ends, COMPOUND_STEPS),
    derived: DERIVED.no,
  }
  const pos = senses.flatMap((sense) => sense.pos)
  return { key, features, classes: classBitsOf(key, pos), reading: isFirst ? "" : reading.text }
}

type Form = NonNullable<ReturnType<typeof formOf>>

function formsOf(word: SourceWord, writing: SourceWriting, lexicon: Lexicon): Form[] {
  return readingsOf(word, writing).flatMap(
    (reading, at) => formOf(word, writing, reading, at === 0, lexicon) ?? [],
  )
}

/** A spelling as it is said after another word, if JMdict's compounds often voice it. */
function voicedForms(word: SourceWord, at: number, form: Form, lexicon: Lexicon): Form[] {
  const { compounds, writings } = lexicon
  const { text } = word.spellings[at]
  const [plain] = readingsOf(word, word.spellings[at])
  const reading = voiced(plain.text)
  const [count, plainCount] = [reading, plain.text].map((each) => compounds.of(text, each).ends)
  // A verb's stem is voiced by what it means in the compound, so one example will do.
  const isUsual = hasKanji(text.slice(-1))
    ? count >= Math.max(RENDAKU.compounds, RENDAKU.share * (count + plainCount))
    : count > 0
  if (!isUsual || writings.has(`${text} ${reading}`)) return []
  const features = {
    ...form.features,
    derived: DERIVED.rendaku,
    roles: form.features.roles | ROLE.suffix,
    laterReading: 1,
    readingRank: 1,
    startsCompounds: 0,
    endsCompounds: stepsReached(count, COMPOUND_STEPS),
  }
  return [{ ...form, reading, features }]
}

/** Forms that JMdict does not list, which take after those of the entry's first spelling. */
function derivedForms(word: SourceWord, listed: Form[][], lexicon: Lexicon): Form[] {
  const [models] = listed
  if (word.spellings.length === 0 || models.length === 0) return []
  const respelt = derivedSpellingsOf(word, lexicon.kanji)
    .filter(({ text }) => text.length === 1 || !lexicon.writings.has(text))
    .flatMap(({ text, derived }) =>
      models.slice(0, derived === DERIVED.halfKana ? 1 : undefined).map((model) => ({
        ...model,
        key: toSearchText(text).key,
        features: { ...model.features, derived, irregular: 1, usage: USAGE.otherSpelling },
      })),
    )
  const voicedOnes = word.spellings.map(({ irregular }, at) =>
    irregular || !listed[at][0] ? [] : voicedForms(word, at, listed[at][0], lexicon),
  )
  // A bare stem is voiced as the full one is: 通行止.
  const stem = respelt.find(({ key }) => key.length === 1)
  const voicedStems = stem ? voicedOnes[0].map((form) => ({ ...form, key: stem.key })) : []
  return [...respelt, ...voicedOnes.flat(), ...voicedStems]
}

/** A row for each writing with each of its readings. 学 and 學 share theirs. */
export function formRowsOf(word: SourceWord, lexicon: Lexicon): FormRow[] {
  const listed = [...word.spellings, ...word.readings].map((each) => formsOf(word, each, lexicon))
  return uniqBy(
    [...listed.flat(), ...derivedForms(word, listed, lexicon)],
    ({ key, features, reading }) => `${key} ${features.katakana} ${reading}`,
  ).map(({ key, features, classes, reading }) => ({
    key,
    wordId: word.id,
    features: packFeatures(features),
    classes,
    reading,
  }))
}
