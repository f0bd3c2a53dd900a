import { toKatakana } from "wanakana"
import type { OcrCharacter, OcrResult } from "@/lib/ocr/core/types"
import { DOUBTFUL_BELOW } from "./tuning"

/** Kana that differ only by a voicing mark or by size, which are the first things that blur hides. */
const HIRAGANA_FAMILIES =
  "あぁ いぃ うぅ えぇ おぉ かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ ちぢ つづっ てで とど " +
  "はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ やゃ ゆゅ よょ わゎ ゝゞ"
const KATAKANA_ONLY = "ウヴゥ カガヵ ケゲヶ ヽヾ"
const FAMILIES = [HIRAGANA_FAMILIES, KATAKANA_ONLY, toKatakana(HIRAGANA_FAMILIES)]
  .join(" ")
  .split(" ")

const KANA_OR_KANJI = /[\u3041-\u30fa\u30fc\u3400-\u9fff]/

function charactersOf(result: OcrResult): OcrCharacter[] {
  return result.blocks.flatMap((block) => block.characters)
}

export function characterAt(result: OcrResult, offset: number): OcrCharacter | undefined {
  return charactersOf(result).find((character) => character.offset === offset)
}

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

export function doubtfulOffsets(result: OcrResult): Set<number> {
  const doubtful = charactersOf(result).filter(isDoubtful)
  return new Set(doubtful.map(({ offset }) => offset))
}

function replaceAt(text: string, at: number, old: string, choice: string): string {
  return text.slice(0, at) + choice + text.slice(at + old.length)
}

/** Replaces one character. What it was read as stays among its runners-up, as the way back. */
export function withCorrection(result: OcrResult, offset: number, choice: string): OcrResult {
  const misread = characterAt(result, offset)
  if (!misread) return result
  const runnersUp = [misread.text, ...misread.runnersUp].filter((other) => other !== choice)
  const corrected = { ...misread, text: choice, confidence: 1, runnersUp }
  // 𠮟 takes two UTF-16 units where 叱 takes one.
  const growth = choice.length - misread.text.length

  const blocks = result.blocks.map((block) => ({
    ...block,
    text: block.characters.includes(misread)
      ? replaceAt(block.text, offset - block.characters[0].offset, misread.text, choice)
      : block.text,
    characters: block.characters.map((character) => {
      if (character === misread) return corrected
      if (character.offset < offset) return character
      return { ...character, offset: character.offset + growth }
    }),
  }))
  return { ...result, text: replaceAt(result.text, offset, misread.text, choice), blocks }
}
