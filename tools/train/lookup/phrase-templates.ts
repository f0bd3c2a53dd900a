import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import type { NameKind } from "@/lib/dictionary/names"
import { hasKanji } from "@/lib/japanese/characters"
import type { Span } from "@/lib/lookup/core/types"
import { type ListedName, readNamesTable } from "@/tools/build/dictionary/names"
import type { Sentence } from "@/tools/cli/lookup-scorer"
import { PROJECT } from "@/tools/node/paths"
import type { Random } from "@/tools/train/random"
import type { ReadingLabel } from "./reading-loss"
import { LOOKUP_TRAINING } from "./tuning"

/** A word with another of its writings, which tells its entry or its reading. */
export type Mark = Span & { writing: string }
export type Phrase = { text: string; marks: Mark[]; names: ReadingLabel[] }

export type Slots = Record<string, string[]>

export const PHRASES = path.join(PROJECT, "tools", "train", "lookup", "phrases")
const SLOTS_FILE = "slots.txt"
const CHOICE = /\{([^{}]*)\}/
const SLOT = /<(\w+)>/g
const MARK = /\[([^:@\]]+)(?::([^\]]+)|@([^@\]]+)(?:@(\w+))?)\]/
/** `300 ` before a template asks for that many phrases of it. */
const DRAWS = /^(\d+) (?=.)/

/** The slots that the names table fills: the kind that is drawn, then others that would do. */
const NAME_SLOTS: Record<string, NameKind[]> = {
  station: ["station"],
  town: ["town"],
  district: ["district", "station", "place", "town"],
  place: ["place", "district", "station"],
  line: ["line"],
  surname: ["surname"],
  given: ["given name"],
  company: ["company", "organisation"],
}

function linesOf(file: string): string[] {
  const lines = readFileSync(path.join(PHRASES, file), "utf8").split("\n")
  return lines.filter((line) => line !== "" && !line.startsWith("#"))
}

/** Each name with its usual reading, the more often the commoner it is. */
function nameFillers(names: ListedName[], slot: string): string[] {
  const [kind] = NAME_SLOTS[slot]
  const weights =
    kind === "station" || kind === "town" ? undefined : LOOKUP_TRAINING.drawsByCommonness
  return names
    .filter(
      (name) => name.kind === kind && name.rank === 0 && (hasKanji(name.spelling) || !weights),
    )
    .flatMap(({ spelling, reading, commonness }) =>
      Array(weights?.[commonness] ?? 1).fill(`[${spelling}@${reading}@${slot}]`),
    )
}

export function slotsFrom(sentences: Sentence[]): Slots {
  const printed = sentences.flatMap(({ text, words }) =>
    words.map(({ start, end, minEnd = end }) => text.slice(start, minEnd)),
  )
  const wordsLike = (pattern: RegExp) => [...new Set(printed.filter((text) => pattern.test(text)))]
  const listed = linesOf(SLOTS_FILE).map((line) => line.split(" "))
  const names = readNamesTable()
  return {
    ...Object.fromEntries(listed.map(([name, fillers]) => [name, fillers.split("|")])),
    ...Object.fromEntries(Object.keys(NAME_SLOTS).map((slot) => [slot, nameFillers(names, slot)])),
    noun: wordsLike(/^\p{Script=Han}{2}$/u),
    loanword: wordsLike(/^[ァ-ー]{3,}$/),
  }
}

function variantsOf(template: string): string[] {
  const choice = CHOICE.exec(template)
  if (!choice) return [template]
  return choice[1].split("|").flatMap((option) => variantsOf(template.replace(CHOICE, option)))
}

function parsed(marked: string): Phrase {
  const phrase: Phrase = { text: marked, marks: [], names: [] }
  for (let mark = MARK.exec(phrase.text); mark; mark = MARK.exec(phrase.text)) {
    const [, printed, writing, reading, slot] = mark
    const span = { start: mark.index, end: mark.index + printed.length }
    if (writing) phrase.marks.push({ ...span, writing })
    else phrase.names.push({ ...span, readings: [reading], isName: true, kinds: NAME_SLOTS[slot] })
    phrase.text = phrase.text.replace(MARK, printed)
  }
  return phrase
}

/** The variants of a template, each as often as it is to be drawn. */
function drawsOf(line: string, random: Random): string[] {
  const asked = DRAWS.exec(line)
  const variants = variantsOf(line.replace(DRAWS, ""))
  if (asked) return Array.from({ length: Number(asked[1]) }, () => random.pick(variants))
  const share = Math.ceil(LOOKUP_TRAINING.drawsPerTemplate / variants.length)
  const draws =
    line.search(SLOT) < 0
      ? LOOKUP_TRAINING.drawsWithoutSlots
      : Math.max(share, LOOKUP_TRAINING.drawsPerVariant)
  return variants.flatMap((variant) => Array(draws).fill(variant))
}

/** The phrases of the model-labelled templates in `phrases/`. `docs/lookup.md` has their notation. */
export function drawPhrases(slots: Slots, random: Random): Phrase[] {
  return readdirSync(PHRASES)
    .filter((file) => file !== SLOTS_FILE)
    .sort()
    .flatMap(linesOf)
    .flatMap((line) => drawsOf(line, random))
    .map((variant) => parsed(variant.replace(SLOT, (_, name) => random.pick(slots[name]))))
}
