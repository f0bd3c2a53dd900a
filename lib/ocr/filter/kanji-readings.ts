import KANJI_READINGS from "@/assets/trained/kanji-readings.json"

const READINGS: Record<string, string | undefined> = KANJI_READINGS
const SMALL_KANA = "ぁぃぅぇぉっゃゅょゎ"
const KATAKANA_OFFSET = 0x60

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
export type Spelling = { kana: number; kanji: number }

/** がっこう spells all of 学校, and ようこそ nothing of 京都駅. */
export function spellingOf(kanji: string[], printed: string): Spelling {
  const kana = plainKana(printed)
  if (kanji.length === 0 || kana.length === 0) return { kana: 0, kanji: 0 }
  // For each length of the kana's start, the best match with the kanji so far.
  let best: Spelling[] = Array(kana.length + 1).fill({ kana: 0, kanji: 0 })
  kanji.forEach((character, index) => {
    const readings = READINGS[character === "々" ? kanji[index - 1] : character]?.split(" ") ?? []
    const next = [...best]
    for (let end = 1; end <= kana.length; end++) {
      if (next[end - 1].kana > next[end].kana) next[end] = next[end - 1]
      for (const { length } of readings.filter((reading) => kana.endsWith(reading, end))) {
        const before = best[end - length]
        if (before.kana + length < next[end].kana) continue
        next[end] = { kana: before.kana + length, kanji: before.kanji + 1 }
      }
    }
    best = next
  })
  const found = best[kana.length]
  return { kana: found.kana / kana.length, kanji: found.kanji / kanji.length }
}
