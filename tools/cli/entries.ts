import type { Dictionary } from "@/lib/dictionary/dictionary"
import type { Furigana } from "@/lib/japanese/furigana"
import type { KanjiRow, Mode, WordRow } from "@/lib/lookup/core/types"
import { lookUpKanji } from "@/lib/lookup/kanji"
import { lookUpWords } from "@/lib/lookup/words"
import { ensureDictionary } from "@/tools/build/dictionary/prepare"
import { openNodeDictionary } from "@/tools/node/database"

const SENSES_SHOWN = 2
const NOTHING_FOUND: Record<Mode, string> = {
  word: "No words found.",
  kanji: "No kanji found in the selection.",
}

export async function openDictionary(): Promise<Dictionary> {
  await ensureDictionary()
  return openNodeDictionary()
}

export function findEntries(
  dictionary: Dictionary,
  text: string,
  mode: Mode,
  furigana?: Furigana[],
): Promise<(WordRow | KanjiRow)[]> {
  return mode === "word"
    ? lookUpWords(dictionary, text, { furigana })
    : lookUpKanji(dictionary, text)
}

function describeWord({ entry, romaji, surface, surfaceReading, steps, alternatives }: WordRow) {
  const [reading] = entry.readings
  const said = reading === entry.headword ? romaji : `${reading}, ${romaji}`
  const meanings = entry.senses.slice(0, SENSES_SHOWN).map(({ gloss }) => gloss.join(", "))
  const lines = [`${entry.headword} (${said})  ${meanings.join("; ")}`]
  if (surfaceReading !== reading) {
    const explained = steps.length > 0 ? `: ${steps.map(({ name }) => name).join(", ")}` : ""
    lines.push(`    ${surface} (${surfaceReading})${explained}`)
  }
  const others = alternatives.map((other) => `${other.entry.headword} (${other.entry.readings[0]})`)
  if (others.length > 0) lines.push(`    or ${others.join(", ")}`)
  return lines.join("\n")
}

function describeKanji({ literal, entry }: KanjiRow): string {
  if (!entry) return `${literal}  (no entry)`
  return `${literal} (${[...entry.onyomi, ...entry.kunyomi].join(", ")})  ${entry.meanings.join(", ")}`
}

/** The rows as the commands print them. */
export function describeEntries(rows: (WordRow | KanjiRow)[], mode: Mode): string {
  if (rows.length === 0) return NOTHING_FOUND[mode]
  return rows.map((row) => ("literal" in row ? describeKanji(row) : describeWord(row))).join("\n")
}
