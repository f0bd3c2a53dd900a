import type { Dictionary, Form } from "@/lib/dictionary/dictionary"
import type { Name } from "@/lib/dictionary/names"
import { classBit } from "@/lib/dictionary/word-classes"
import { KANJI } from "@/lib/japanese/characters"
import { LONGEST_WORD, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "@/lib/lookup/core/types"
import {
  type Inflection,
  type InflectionGroup,
  inflectionsAt,
} from "@/lib/lookup/deinflect/inflections"
import { formOfName, nameFits } from "./names"
import { isDrawnOut, respellingsOf } from "./respellings"

/** A dictionary form that fits some characters of the search text. */
export type Match = Span & {
  form: Form
  /** The key that the form was found under: 食べる. */
  key: string
  /** How much of the key is printed as it stands: 2 for 食べました. */
  stemLength: number
  inflection: Inflection | undefined
  /** The word classes that the inflection belongs to, as bits. */
  classes: number
  /** Found only by undoing a drawn-out sound. */
  respelt: boolean
}

/** A key to ask for. With a group, its stem is followed by one of the group's inflections. */
type Probe = { key: string; start: number; stemEnd: number; group: InflectionGroup | undefined }

/** Probes into one spelling of a run, and the text's index for each index of that spelling. */
type ProbedRun = { probes: Probe[]; placeOf: (index: number) => number; respelt: boolean }

/** Only these can end the stem of an ichidan verb, whose bare stem would otherwise fit anywhere. */
const ICHIDAN_STEM_END = new RegExp(`[いきぎしじちにひびみりえけげせぜてでねへべめれ${KANJI}]`, "u")
const ICHIDAN = classBit("v1")
const DIGITS = /^\d+$/
const NEVER_FIRST = "ゃゅょぁぃぅぇぉー"

function probesOf(run: string): Probe[] {
  const probes: Probe[] = []
  for (let stemEnd = 0; stemEnd <= run.length; stemEnd++) {
    const groups = inflectionsAt(run, stemEnd).filter(
      (group) => !(group.classes & ICHIDAN) || ICHIDAN_STEM_END.test(run.charAt(stemEnd - 1)),
    )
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

function hasDrawnOutSound(text: SearchText, { start, end }: Span): boolean {
  for (let at = start; at < end; at++) if (isDrawnOut(text, at)) return true
  return false
}

function probeRun(text: SearchText, run: Span): ProbedRun[] {
  const asPrinted = {
    probes: probesOf(text.key.slice(run.start, run.end)),
    placeOf: (index: number) => run.start + index,
    respelt: false,
  }
  if (!hasDrawnOutSound(text, run)) return [asPrinted]
  const others = respellingsOf(text, run).map(({ key, places }) => ({
    probes: probesOf(key),
    placeOf: (index: number) => places[index],
    respelt: true,
  }))
  return [asPrinted, ...others]
}

const UNINFLECTED = [undefined]

function addMatches(run: ProbedRun, probe: Probe, forms: Form[], matches: Match[]): void {
  const { key, group } = probe
  const start = run.placeOf(probe.start)
  const stemLength = probe.stemEnd - probe.start
  const classes = group?.classes ?? 0
  for (const inflection of group?.inflections ?? UNINFLECTED) {
    const end = run.placeOf(inflection?.end ?? probe.stemEnd)
    for (const form of forms) {
      if (group && !(form.classes & classes)) continue
      matches.push({ start, end, form, key, stemLength, inflection, classes, respelt: run.respelt })
    }
  }
}

function matchesIn(text: SearchText, runs: ProbedRun[], found: Map<string, Form[]>): Match[] {
  const matches: Match[] = []
  for (const run of runs) {
    for (const probe of run.probes) {
      const forms = found.get(probe.key)
      if (forms) addMatches(run, probe, forms, matches)
    }
  }
  return matches.filter(
    (match) => match.end > match.start && (!match.respelt || hasDrawnOutSound(text, match)),
  )
}

/** Names neither conjugate nor are drawn out. */
function nameProbesOf(runs: ProbedRun[]): [ProbedRun, Probe[]][] {
  return runs.map((run) => [run, run.respelt ? [] : run.probes.filter(({ group }) => !group)])
}

function namesIn(text: SearchText, runs: ProbedRun[], found: Map<string, Name[]>): Match[] {
  const matches: Match[] = []
  for (const [run, probes] of nameProbesOf(runs)) {
    for (const probe of probes) {
      const forms = found.get(probe.key)?.map((name) => formOfName(probe.key, name))
      if (forms) addMatches(run, probe, forms, matches)
    }
  }
  return matches.filter((match) => match.form.name && nameFits(text, match, match.form.name))
}

function keysOf(probes: Probe[]): string[] {
  return Array.from(new Set(probes.map(({ key }) => key)))
}

/**
 * From each position of each text, every substring of up to 12 characters and every dictionary
 * form that the rules lead to, against spellings, readings and names. One query for each table.
 */
export async function searchEach(dictionary: Dictionary, texts: SearchText[]): Promise<Match[][]> {
  const runs = texts.map((text) => runsOf(text).flatMap((run) => probeRun(text, run)))
  const [forms, names] = await Promise.all([
    dictionary.findForms(keysOf(runs.flat().flatMap(({ probes }) => probes))),
    dictionary.findNames(keysOf(nameProbesOf(runs.flat()).flatMap(([, probes]) => probes))),
  ])
  return texts.map((text, at) =>
    matchesIn(text, runs[at], forms).concat(namesIn(text, runs[at], names)),
  )
}

export async function searchDictionary(dictionary: Dictionary, text: SearchText): Promise<Match[]> {
  return (await searchEach(dictionary, [text]))[0]
}
