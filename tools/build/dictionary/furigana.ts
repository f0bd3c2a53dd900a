import { toHiragana } from "wanakana"
import type { KanjiEntry } from "@/lib/dictionary/types"
import { hasKanji } from "@/lib/japanese/characters"
import { voiced } from "@/lib/japanese/voicing"

/** A kanji's school grade, first meaning and sounds, in hiragana without okurigana. */
export type KanjiFacts = {
  grade: number | null
  meaning: string
  onyomi: string[]
  kunyomi: string[]
}

export function factsOf({ grade, meanings, onyomi, kunyomi }: KanjiEntry): KanjiFacts {
  return {
    grade,
    meaning: meanings[0] ?? "?",
    onyomi: onyomi.map((sound) => toHiragana(sound)),
    kunyomi: kunyomi.map((sound) => sound.replace(/-|\..*/g, "")),
  }
}

/** One character of a spelling, and its share of the reading. */
export type AlignedCharacter = { character: string; kana: string }

/** In a compound a sound may be voiced, or lose its end to a doubling: はつ + ひょう, はっぴょう. */
function variantsOf(sound: string): string[] {
  const starts = [sound, voiced(sound), voiced(sound, "half")]
  return starts.flatMap((start) => [start, start.replace(/(.)[つちくき]$/, "$1っ")])
}

/** Shares a reading out among a spelling's characters. Nothing for a word like 今日, read as a whole. */
export function alignReading(
  characters: string[],
  reading: string,
  kanji: Map<string, KanjiFacts>,
): AlignedCharacter[] | undefined {
  if (characters.length === 0) return reading === "" ? [] : undefined
  const [character, ...rest] = characters
  const { onyomi = [], kunyomi = [] } = kanji.get(character) ?? {}
  const sounds = hasKanji(character) ? [...onyomi, ...kunyomi].flatMap(variantsOf) : [character]
  for (const kana of new Set(sounds)) {
    const tail = reading.startsWith(kana) && alignReading(rest, reading.slice(kana.length), kanji)
    if (tail) return [{ character, kana }, ...tail]
  }
  return undefined
}
