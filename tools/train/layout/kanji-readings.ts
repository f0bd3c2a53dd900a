import {
  LONGEST_ENTRY,
  plainKana,
  type ReadingTable,
  spellingOf,
} from "@/lib/ocr/filter/kanji-readings"
import { readJmdict } from "@/tools/build/dictionary/jmdict"
import { readKanjidic } from "@/tools/build/dictionary/kanjidic"
import type { DictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { withFurigana } from "@/tools/train/scenes/vocabulary"

/** What furigana may say for each kanji that JMdict spells a word with, in `plainKana`. */
export async function gatherKanjiReadings({ jmdict, kanjidic }: DictionarySources) {
  const used = new Set<string>()
  const stems: { text: string; furigana?: string }[] = []
  await readJmdict(jmdict, ({ spellings, readings }) => {
    for (const { text, irregular } of spellings) {
      for (const each of irregular ? "" : text) used.add(each)
      stems.push(...withFurigana({ text, reading: readings[0].text }))
    }
  })

  const table: ReadingTable = {}
  const add = (key: string, readings: string[]) => {
    const plain = readings.map((each) => plainKana(each.replace(/-/g, "")))
    table[key] = [...new Set([table[key], ...plain].filter(Boolean))].join(" ")
  }
  await readKanjidic(kanjidic, ({ literal, grade, onyomi, kunyomi }) => {
    const readings = [...onyomi.flatMap(formsOfOnyomi), ...kunyomi.flatMap(formsOfKunyomi)]
    if ((grade || used.has(literal)) && readings.length > 0) add(literal, readings)
  })
  // Words that their kanji do not spell (jukujikun), shortest first: 大人 then serves 大人気.
  for (const { text, furigana } of stems.sort((a, b) => a.text.length - b.text.length)) {
    if (!furigana || text.length > LONGEST_ENTRY || text.includes("々")) continue
    const { kana, kanji } = spellingOf([...text], furigana, table)
    if (kana < 1 || kanji < 1) add(text, [furigana])
  }
  return table
}

/** 学 is がく, but がっ in 学校. */
function formsOfOnyomi(reading: string): string[] {
  return [reading, reading.replace(/(?<=.)[キクチ]$/, "ッ")]
}

const U_ROW = "うくぐすつぬぶむる"
const I_ROW = "いきぎしちにびみり"

/** Its stem, and the noun that a compound writes without okurigana: 受付 has うけ, 取引 とり. */
function formsOfKunyomi(reading: string): string[] {
  const [stem, okurigana = ""] = reading.split(".")
  if (okurigana.length === 2 && okurigana.endsWith("る")) return [stem, stem + okurigana[0]]
  return okurigana.length === 1 ? [stem, stem + (I_ROW[U_ROW.indexOf(okurigana)] ?? "")] : [stem]
}
