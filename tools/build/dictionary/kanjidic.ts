import type { KanjiEntry } from "@/lib/dictionary/types"
import { childrenNamed, readRecords, textsOf, type XmlElement } from "./xml-records"

function entryOf(character: XmlElement): KanjiEntry {
  const [misc] = childrenNamed(character, "misc")
  const [grade] = textsOf(misc, "grade")
  const groups = childrenNamed(character, "reading_meaning").flatMap((element) =>
    childrenNamed(element, "rmgroup"),
  )
  const inGroups = (name: string, attribute: string, value: string | undefined) =>
    groups
      .flatMap((group) => childrenNamed(group, name))
      .filter(({ attributes }) => attributes[attribute] === value)
      .map(({ text }) => text)
  return {
    literal: textsOf(character, "literal")[0],
    meanings: inGroups("meaning", "m_lang", undefined),
    onyomi: inGroups("reading", "r_type", "ja_on"),
    kunyomi: inGroups("reading", "r_type", "ja_kun"),
    // Any further counts are common miscounts.
    strokes: Number(textsOf(misc, "stroke_count")[0]),
    grade: grade ? Number(grade) : null,
  }
}

export function readKanjidic(file: string, onKanji: (entry: KanjiEntry) => void): Promise<void> {
  return readRecords(file, (record) => {
    if (record.name === "character") onKanji(entryOf(record))
  })
}
