import { hasKanji } from "@/lib/japanese/characters"

/** The shares of a text's characters that are of each script. For one character, each is 0 or 1. */
export function scriptSharesOf(text: string) {
  const characters = [...text.replace(/\s/g, "")]
  const shareOf = (fits: (character: string) => boolean) =>
    characters.filter(fits).length / Math.max(1, characters.length)
  return {
    kanji: shareOf(hasKanji),
    hiragana: shareOf((each) => /[ぁ-ゖ]/.test(each)),
    katakana: shareOf((each) => /[ァ-ヺー]/.test(each)),
    latin: shareOf((each) => /[A-Za-z]/.test(each)),
    digit: shareOf((each) => /\d/.test(each)),
    stop: shareOf((each) => /[、。!?！？]/.test(each)),
  }
}
