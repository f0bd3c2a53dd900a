import { toKatakana } from "wanakana"
import { KANJI } from "@/lib/japanese/characters"
import type { OcrCharacter, RecognisedText } from "@/lib/ocr/core/types"
import { DOUBTFUL_BELOW } from "./tuning"

/** Kana that differ only by a voicing mark or by size, which are the first things that blur hides. */
const HIRAGANA_FAMILIES =
  "あぁ いぃ うぅ えぇ おぉ かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ ちぢ つづっ てで とど " +
  "はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ やゃ ゆゅ よょ わゎ ゝゞ"
const KATAKANA_ONLY = "ウヴゥ カガヵ ケゲヶ ヽヾ"
const FAMILIES = [HIRAGANA_FAMILIES, KATAKANA_ONLY, toKatakana(HIRAGANA_FAMILIES)]
  .join(" ")
  .split(" ")

const KANA_OR_KANJI = new RegExp(`[ぁ-ヺー${KANJI}]`, "u")

/** The character as it is, then the model's runners-up, then its voiced and small forms. */
export function choicesFor({ text, runnersUp }: OcrCharacter): string[] {
  const family = FAMILIES.find((kana) => kana.includes(text)) ?? ""
  return [...new Set([text, ...runnersUp.filter((other) => other.trim()), ...family])]
}

/** Doubt between two brackets changes no word, so it is not worth a mark. */
function isDoubtful(character: OcrCharacter): boolean {
  if (character.confidence >= DOUBTFUL_BELOW) return false
  const choices = choicesFor(character)
  return choices.length > 1 && choices.slice(0, 2).some((choice) => KANA_OR_KANJI.test(choice))
}

export function doubtfulOffsets({ blocks }: RecognisedText): Set<number> {
  const doubtful = blocks.flatMap(({ characters }) => characters).filter(isDoubtful)
  return new Set(doubtful.map(({ offset }) => offset))
}
