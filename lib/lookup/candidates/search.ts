import type { Dictionary, Form } from "@/lib/dictionary/dictionary"
import { DERIVED } from "@/lib/dictionary/form-features"
import type { Name } from "@/lib/dictionary/names"
import { LONGEST_WORD, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "@/lib/lookup/core/types"
import { type InflectionGroup, inflectionsAt } from "@/lib/lookup/deinflect/inflections"
import type { Match } from "./match"
import { formOfName, nameFits } from "./names"
import { withWholeNumbers } from "./numbers"
import { type Respelling, respellingsOf } from "./respellings"

/** A key to ask for. With a group, its stem is followed by one of the group's inflections. */
type Probe = { key: string; start: number; stemEnd: number; group: InflectionGroup | undefined }

/** Probes into one spelling of a run. A run as it is printed has no respelling. */
type ProbedRun = { probes: Probe[]; start: number; respelling?: Respelling }

const DIGITS = /^\d+$/
const HOSTS: number[] = [SCRIPT.kanji, SCRIPT.katakana, SCRIPT.latin]
const STEM_END = /[いきぎしちびみりえけげせべめれんらごろこ]/
const NEVER_FIRST = "ゃゅょぁぃぅぇぉー"

function probesOf(run: string): Probe[] {
  const probes: Probe[] = []
  for (let stemEnd = 0; stemEnd <= run.length; stemEnd++) {
    const groups = inflectionsAt(run, stemEnd)
    for (let start = Math.max(0, stemEnd - LONGEST_WORD); start <= stemEnd; start++) {
      if (NEVER_FIRST.includes(run[start])) continue
      const stem = run.slice(start, stemEnd)
      // JMdict has some numbers in digits and lacks others. They are read with their counters.
      if (stem && !DIGITS.test(stem)) probes.push({ key: stem, start, stemEnd, group: undefined })
      for (const group of groups) {
        const key = stem + group.ending
        if (key && key.length <= LONGEST_WORD) probes.push({ key, start, stemEnd, group })
      }
    }
  }
  return probes
}

/** The stretches between punctuation and symbols. */
function runsOf({ scripts }: SearchText): Span[] {
  const runs: Span[] = []
  scripts.forEach((script, at) => {
    if (script === SCRIPT.none) return
    const last = runs[runs.length - 1]
    if (last?.end === at) last.end++
    else runs.push({ start: at, end: at + 1 })
  })
  return runs
}

function probeText(text: SearchText): ProbedRun[] {
  const runs = runsOf(text)
  return [
    ...runs.map(({ start, end }) => ({ probes: probesOf(text.key.slice(start, end)), start })),
    ...respellingsOf(text, runs).map((respelling) => ({
      probes: probesOf(respelling.key),
      start: respelling.places[0],
      respelling,
    })),
  ]
}

const UNINFLECTED = [undefined]

function addMatches(run: ProbedRun, probe: Probe, forms: Form[], matches: Match[]): void {
  const { respelling } = run
  const { key, group } = probe
  const placeOf = (index: number) => respelling?.places[index] ?? run.start + index
  const start = placeOf(probe.start)
  const stemLength = probe.stemEnd - probe.start
  const classes = group?.classes ?? 0
  const respelt = respelling !== undefined
  for (const inflection of group?.inflections ?? UNINFLECTED) {
    const end = placeOf(inflection?.end ?? probe.stemEnd)
    for (const form of forms) {
      if (end <= start || (group && !(form.classes & classes))) continue
      const match = { start, end, form, key, stemLength, inflection, classes, respelt }
      if (!respelling || respelling.explains(match)) matches.push(match)
    }
  }
}

/** Names neither conjugate nor are respelt. */
function mayBeName({ respelling }: ProbedRun, { group }: Probe): boolean {
  return !respelling && !group
}

/** A voiced form needs a word to lean on: a noun, or a verb's stem as in 買い上げ日. */
function followsWord({ key, scripts }: SearchText, at: number): boolean {
  if (scripts[at - 1] !== SCRIPT.hiragana) return HOSTS.includes(scripts[at - 1])
  return STEM_END.test(key[at - 1])
}

/** Only a drawn-out sound is put in katakana after hiragana: とセム is no form of とする. */
function endsInKatakana({ normalised, scripts }: SearchText, { start, end, inflection }: Match) {
  return (
    inflection && scripts[start] === SCRIPT.hiragana && /[カ-チツ-ン]/.test(normalised[end - 1])
  )
}

function fits(text: SearchText, match: Match): boolean {
  const { name, features } = match.form
  if (name) return nameFits(text, match, name)
  if (endsInKatakana(text, match)) return false
  return features.derived !== DERIVED.rendaku || followsWord(text, match.start)
}

type Found = { forms: Map<string, Form[]>; names: Map<string, Name[]> }

function matchesIn(text: SearchText, runs: ProbedRun[], found: Found): Match[] {
  const matches: Match[] = []
  for (const run of runs) {
    for (const probe of run.probes) {
      const forms = found.forms.get(probe.key)
      if (forms) addMatches(run, probe, forms, matches)
      const names = mayBeName(run, probe) ? found.names.get(probe.key) : undefined
      const nameForms = names?.map((name) => formOfName(probe.key, name, names))
      if (nameForms) addMatches(run, probe, nameForms, matches)
    }
  }
  return withWholeNumbers(
    text,
    matches.filter((match) => fits(text, match)),
  )
}

/**
 * From each position of each text, every substring of up to 12 characters and every dictionary
 * form that the rules lead to, against spellings, readings and names. One query for each table.
 */
export async function searchEach(dictionary: Dictionary, texts: SearchText[]): Promise<Match[][]> {
  const runs = texts.map(probeText)
  const [formKeys, nameKeys] = [new Set<string>(), new Set<string>()]
  for (const run of runs.flat()) {
    for (const probe of run.probes) {
      formKeys.add(probe.key)
      if (mayBeName(run, probe)) nameKeys.add(probe.key)
    }
  }
  const [forms, names] = await Promise.all([
    dictionary.findForms(Array.from(formKeys)),
    dictionary.findNames(Array.from(nameKeys)),
  ])
  return texts.map((text, at) => matchesIn(text, runs[at], { forms, names }))
}

export async function searchDictionary(dictionary: Dictionary, text: SearchText): Promise<Match[]> {
  return (await searchEach(dictionary, [text]))[0]
}
