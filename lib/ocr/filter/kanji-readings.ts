import KANJI_READINGS from "@/assets/trained/kanji-readings.json"
import { hasKanji } from "@/lib/japanese/characters"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"

/** For each kanji, and each word such as 大人 that is read as a whole, readings with spaces between. */
export type ReadingTable = Record<string, string | undefined>

export const LONGEST_ENTRY = 3
const SMALL_KANA = "ぁぃぅぇぉっゃゅょゎ"
const KATAKANA_OFFSET = 0x60

export function takesFurigana({ text }: ReadCharacter): boolean {
  return hasKanji(text) || text === "々"
}

/** Hiragana without what furigana is too small to show, or compounds change: ギョ is きよ. */
export function plainKana(kana: string): string {
  return kana
    .normalize("NFD")
    .replace(/[\u3099\u309a]/g, "")
    .replace(/[ァ-ヶ]/g, (each) => String.fromCharCode(each.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/./g, (each) =>
      SMALL_KANA.includes(each) ? String.fromCharCode(each.charCodeAt(0) + 1) : each,
    )
}

/** The shares of the kana and of the kanji that the kanji's readings, taken in order, account for. */
export type SpeltShares = { kana: number; kanji: number }

/** がっこう spells all of 学校, and ようこそ nothing of 京都駅. */
export function spellingOf(
  kanji: string[],
  printed: string,
  table: ReadingTable = KANJI_READINGS,
): SpeltShares {
  const kana = plainKana(printed)
  if (kanji.length === 0 || kana.length === 0) return { kana: 0, kanji: 0 }
  const written = kanji.map((each, index) => (each === "々" ? kanji[index - 1] : each))
  // The best match, in counts, between so many of the kanji and so many of the kana.
  const best: SpeltShares[][] = [Array(kana.length + 1).fill({ kana: 0, kanji: 0 })]
  for (let count = 1; count <= kanji.length; count++) {
    const row = [...best[count - 1]]
    for (let end = 1; end <= kana.length; end++) {
      if (row[end - 1].kana > row[end].kana) row[end] = row[end - 1]
      for (let taken = 1; taken <= Math.min(count, LONGEST_ENTRY); taken++) {
        for (const reading of table[written.slice(count - taken, count).join("")]?.split(" ") ??
          []) {
          if (!kana.endsWith(reading, end)) continue
          const before = best[count - taken][end - reading.length]
          const match = { kana: before.kana + reading.length, kanji: before.kanji + taken }
          if (match.kana >= row[end].kana) row[end] = match
        }
      }
    }
    best.push(row)
  }
  const found = best[kanji.length][kana.length]
  return { kana: found.kana / kana.length, kanji: found.kanji / kanji.length }
}
