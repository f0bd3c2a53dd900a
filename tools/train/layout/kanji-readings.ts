import { plainKana } from "@/lib/ocr/filter/kanji-readings"
import { readJmdict } from "@/tools/build/dictionary/jmdict"
import { readKanjidic } from "@/tools/build/dictionary/kanjidic"
import type { DictionarySources } from "@/tools/build/downloads/dictionary-sources"

/** For each kanji that JMdict spells a word with, what furigana may say for it, in `plainKana`. */
export async function gatherKanjiReadings({ jmdict, kanjidic }: DictionarySources) {
  const used = new Set<string>()
  await readJmdict(jmdict, ({ spellings }) => {
    for (const { text, irregular } of spellings)
      for (const each of irregular ? "" : text) used.add(each)
  })
  const table: Record<string, string> = {}
  await readKanjidic(kanjidic, ({ literal, grade, onyomi, kunyomi }) => {
    if (!grade && !used.has(literal)) return
    const readings = [...onyomi.flatMap(formsOfOnyomi), ...kunyomi.flatMap(formsOfKunyomi)]
    table[literal] = [...new Set(readings.map((each) => plainKana(each.replace(/-/g, ""))))].join(
      " ",
    )
  })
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
