import { toKatakana } from "wanakana"
import { ADDED_CHARACTERS } from "@/tools/build/models/classes"
import type { Random } from "@/tools/train/random"
import type { Corpus } from "./corpus"

/** The cells of a line: one character each, or two that share a cell in a column, as 12 does. */
export type Cells = string[]

const KANA = [
  "あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん",
  "がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽばびぶぱぴぷぁぃぅぇぉっっゃゅょつやゆよー",
].join("")
const ENDINGS = "。 。 。 。 、 ！ ？ … …… ……。 ー ー！ 〜 っ っ！ ッ ぁ ぇ ―― ‼ ⁉ ‼ …？ ♪".split(
  " ",
)
const BRACKETS = "「」 「」 「」 「」 『』 『』 （） （） 【】 〈〉 《》 〝〟".split(" ")
const JOINS = ["", "", "", "、", "・", "の", "と", "　", "。", "：", "／", "〜", "＆", "※", "〇"]
const UNITS = [..."円円年月日時分人個本歳％階号回名万"]
const LATIN = "NHK JR OK AI DVD Tシャツ kg ml cm Wi-Fi ATM SALE No.1 PC iPhone TEL Lv HP web".split(
  " ",
)
const PAIRED_MARKS: Record<string, string> = { "‼": "!!", "⁉": "!?" }

const toFullWidth = (ascii: string) =>
  ascii.replace(/[!-~]/g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0))

/** Makes up lines as books, comics, menus and signs have them, rich in what the recogniser misses. */
export function lineWriter({ sentences, spellings }: Corpus, random: Random) {
  const words = spellings.map(({ text }) => text)
  const common = spellings.filter((each) => each.common).map(({ text }) => text)
  const withAdded = [...ADDED_CHARACTERS].map((added) => [
    added,
    ...words.filter((word) => word.includes(added)),
  ])
  const kanji = [...new Set(words.join(""))].filter((each) => /\p{Script=Han}/u.test(each))

  const bracketed = (text: string, share: number) => {
    const [open, close] = random.pick(BRACKETS)
    return random.chance(share) ? open + text + close : text
  }
  const word = (from: string[]) => [...(bracketed(random.pick(from), 0.12) + random.pick(JOINS))]
  const sentence = () => {
    const whole = random.pick(sentences).replace(/。$/, "")
    const text = whole.slice(random.chance(0.5) ? 0 : random.whole(0, whole.length - 2))
    const ending = random.chance(0.15) ? "" : random.pick(ENDINGS)
    return [...bracketed(text + ending, 0.35)].map((cell) => PAIRED_MARKS[cell] ?? cell)
  }
  const babble = () => {
    const kana = Array.from({ length: random.whole(2, 5) }, () => random.pick(KANA)).join("")
    return [...(random.chance(0.5) ? kana : toKatakana(kana))]
  }
  const number = (vertical: boolean) => {
    const value = random.whole(0, 10 ** random.pick([1, 2, 2, 2, 3, 4]) - 1)
    const digits = random.chance(0.5) ? `${value}` : value.toLocaleString("en")
    const unit = random.pick(UNITS)
    if (vertical && digits.length === 2 && random.chance(0.85)) return [digits, unit]
    if (random.chance(0.2))
      return [...`${value}`].map((digit) => "〇一二三四五六七八九"[+digit]).concat(unit)
    return [...(random.chance(vertical ? 0.8 : 0.2) ? toFullWidth(`${value}`) : digits), unit]
  }
  const latin = (vertical: boolean) => {
    const capitals = () => String.fromCharCode(random.whole(65, 90), random.whole(65, 90))
    const text = random.chance(0.6) ? random.pick(LATIN) : capitals()
    return [...(random.chance(vertical ? 0.6 : 0.15) ? toFullWidth(text) : text)]
  }
  const kinds: [share: number, make: (vertical: boolean) => Cells][] = [
    [30, sentence],
    [16, () => word(common)],
    [12, () => word(words)],
    [7, () => word(random.pick(withAdded))],
    [6, () => [random.pick(kanji), random.pick(kanji)]],
    [10, babble],
    [15, number],
    [4, latin],
  ]
  const makers = kinds.flatMap(([share, make]) => Array<typeof make>(share).fill(make))

  return (vertical: boolean): Cells => {
    const length = random.chance(0.2) ? random.whole(1, 4) : random.whole(5, 16)
    const cells: Cells = []
    while (cells.length < length) cells.push(...random.pick(makers)(vertical))
    // Ends are kept as often as beginnings, since a line's last mark is the easiest to lose.
    const kept = random.chance(0.5) ? cells.slice(0, length) : cells.slice(-length)
    return kept.filter((cell, index) => cell !== "　" || (index > 0 && index < length - 1))
  }
}
