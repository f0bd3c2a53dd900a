import type { StoredSense, StoredWord, Writing } from "@/lib/dictionary/stored-word"
import { KANJI } from "@/lib/japanese/characters"
import { childrenNamed, readRecords, textsOf, type XmlElement } from "./xml-records"

export type SourceWriting = Writing & { priorities: string[] }
export type SourceSense = StoredSense & { misc: string[] }

/** An entry, with the marks that decide its forms' features. */
export type SourceWord = Pick<StoredWord, "id" | "common"> & {
  spellings: SourceWriting[]
  readings: SourceWriting[]
  senses: SourceSense[]
}

const IRREGULAR_MARKS = ["iK", "ik", "io", "oK", "ok", "rK", "rk", "sK", "sk"]
const JAPANESE_RUN = new RegExp(`[ぁ-ヺー々${KANJI}]+`, "gu")
const COMMON_PRIORITIES = ["news1", "ichi1", "spec1", "spec2", "gai1"]

function writingOf(element: XmlElement, prefix: "ke" | "re"): SourceWriting {
  const [text] = textsOf(element, `${prefix}b`)
  // A reading that goes with no spelling is stored as going with itself alone.
  const standsAlone = childrenNamed(element, "re_nokanji").length > 0
  return {
    text,
    irregular: textsOf(element, `${prefix}_inf`).some((mark) => IRREGULAR_MARKS.includes(mark)),
    only: standsAlone ? [text] : textsOf(element, "re_restr"),
    priorities: textsOf(element, `${prefix}_pri`),
  }
}

function sensesOf(entry: XmlElement): SourceSense[] {
  let pos: string[] = []
  return childrenNamed(entry, "sense").flatMap((sense) => {
    // Older editions give a part of speech only where it changes.
    const own = textsOf(sense, "pos")
    if (own.length > 0) pos = own
    const gloss = childrenNamed(sense, "gloss")
      .filter(({ attributes }) => (attributes["xml:lang"] ?? "eng") === "eng")
      .map(({ text }) => text.replace(/\s+/g, " "))
    const misc = textsOf(sense, "misc")
    const only = [...textsOf(sense, "stagk"), ...textsOf(sense, "stagr")]
    const tags = [...misc, ...textsOf(sense, "field"), ...textsOf(sense, "dial")]
    const related = [
      ...textsOf(sense, "xref").map((reference) => reference.split("・")[0]),
      ...textsOf(sense, "s_inf").flatMap((note) => note.match(JAPANESE_RUN) ?? []),
    ]
    const usuallyKana = misc.includes("uk")
    return gloss.length > 0 ? [{ gloss, pos, misc, only, usuallyKana, tags, related }] : []
  })
}

function wordOf(entry: XmlElement): SourceWord {
  const spellings = childrenNamed(entry, "k_ele").map((element) => writingOf(element, "ke"))
  const readings = childrenNamed(entry, "r_ele").map((element) => writingOf(element, "re"))
  const priorities = [...spellings, ...readings].flatMap((writing) => writing.priorities)
  return {
    id: Number(textsOf(entry, "ent_seq")[0]),
    common: priorities.some((priority) => COMMON_PRIORITIES.includes(priority)),
    spellings,
    readings,
    senses: sensesOf(entry),
  }
}

/** Gives each entry that has an English sense, and returns the edition's date if it states one. */
export async function readJmdict(
  file: string,
  onWord: (word: SourceWord) => void,
): Promise<string | undefined> {
  let date: string | undefined
  await readRecords(
    file,
    (entry) => {
      const word = wordOf(entry)
      if (word.senses.length > 0) onWord(word)
    },
    (comment) => {
      date ??= /JMdict.*?(\d{4}-\d\d-\d\d)/.exec(comment)?.[1]
    },
  )
  return date
}
