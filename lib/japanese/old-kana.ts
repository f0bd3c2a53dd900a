import { KANJI } from "./characters"

/** Spellings that modern text seldom has. Without one, は and つ are taken to be what they seem. */
const TELLTALES = [
  "[ゐゑヰヱ]",
  "[あかだなやもらまい]つ[たて](?![えわ])", // あつた
  `(?![一二三四五六七八九幾])[${KANJI}]つ[たて](?![えわ])`, // 立つて
  `[${KANJI}いもらま]ふ(?![ぁ-ゖ])`, // 思ふ
  `[${KANJI}](ひ(ま[すしせ]|ながら|[、。])|へ[るば]|は(れ[るたて]|ず))`, // 思ひます, 考へる, 言はれた
  `[さか]う[${KANJI}いしでだ]|やう[なにだでや]`, // さういふ
  "[でま]せう|[だあ]らう(?![ぁ-ゖ])|^けふ",
]
const TELLTALE = new RegExp(TELLTALES.join("|"), "u")

export function isInOldKana(text: string): boolean {
  return TELLTALE.test(text)
}

function pairs(list: string): [string, string][] {
  return list.split(" ").map((pair) => pair.split(":") as [string, string])
}

/** Sounds that merged wherever they stand. Before them, ふ is as good as う: けふ is きょう. */
const LONG_VOWELS = pairs(
  "きや:きょ しや:しょ ちや:ちょ ぢや:じょ じや:じょ ぎや:ぎょ りや:りょ びや:びょ みや:みょ くわ:こ " +
    "あ:お か:こ が:ご さ:そ ざ:ぞ た:と だ:ど な:の は:ほ ば:ぼ ま:も や:よ ら:ろ わ:お " +
    "け:きょ げ:ぎょ せ:しょ ぜ:じょ て:ちょ で:じょ へ:ひょ め:みょ れ:りょ",
).flatMap(([old, now]) => [[`${old}う`, `${now}う`] as const, [`${old}ふ`, `${now}う`] as const])

const ANYWHERE = [...LONG_VOWELS, ...pairs("くわ:か ぐわ:が ぢや:じゃ ぢ:じ づ:ず")]

/** Sounds that changed only inside a word: かは is かわ, but はな is as it was. */
const INSIDE_A_WORD = pairs("は:わ ひ:い ふ:う へ:え ほ:お つた:った つて:って つと:っと つち:っち")

export const MODERN_KANA = new Map([...ANYWHERE, ...INSIDE_A_WORD])

/** Two ways to modernise, since ふ ends a verb as it is (しまふ) but merges in a noun (けふ). */
export const OLD_KANA_PATTERNS = [[...ANYWHERE, ...INSIDE_A_WORD], INSIDE_A_WORD].map(
  (changes) => new RegExp(changes.map(([old]) => old).join("|"), "g"),
)

export function changesOnlyInside(old: string): boolean {
  return INSIDE_A_WORD.some(([each]) => each === old)
}
