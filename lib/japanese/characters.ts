/**
 * The spec's range, with the rarer blocks that print also draws on: 𠮟 and 﨑 are kanji too.
 * For a character class in a pattern with the `u` flag.
 */
export const KANJI = "\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}"

const ANY_KANJI = new RegExp(`[${KANJI}]`, "u")

export function hasKanji(text: string): boolean {
  return ANY_KANJI.test(text)
}

export function isKanji(character: string): boolean {
  return character.search(ANY_KANJI) === 0
}

/** Each kanji that print cannot tell from a kana, with that kana. */
export const KANA_TWIN_OF: Record<string, string> = {
  一: "ー",
  二: "ニ",
  力: "カ",
  口: "ロ",
  工: "エ",
  夕: "タ",
  卜: "ト",
  八: "ハ",
}
