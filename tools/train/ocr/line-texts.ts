import { toKatakana } from "wanakana"
import { isKanji } from "@/lib/japanese/characters"
import { clamp } from "@/lib/numbers"
import type { Random } from "@/tools/train/random"
import type { Run } from "@/tools/train/scenes/typeset"
import { toHalfWidth, type Writer } from "@/tools/train/scenes/writer"
import { ADDED_CHARACTERS, HIRAGANA, KATAKANA, SIGNS } from "./alphabet"
import type { PrintedWord } from "./corpus"
import type { Setting } from "./sheets"
import { PRACTICE } from "./tuning"

/** For each class in order, the norm of its published weights. Those that were never trained have shrunk. */
export type Strengths = Map<string, number>

const list = (items: string) => items.split(" ")

/** What is most often misread comes twice. */
const KANA = `${HIRAGANA}ばびぶべぼぱぴぷぺぽばびぶぱぴぷっっっゃゅょつやゆよしそんりーーーー`
/** Alone, a small kana looks like a large one. */
const FULL_SIZE_KANA = (HIRAGANA + KATAKANA).replace(
  /[ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ]/g,
  "",
)
const ENDINGS = list("。 。 。 。 、 ！ ？ ! … …… ……。 ー ー！ 〜 っ っ！ ッ ―― !! !? …？ ♪")
const DRAWN_OUT = list("―― ―― ー ー！ ーー 〜 なぁ たぁ ねぇ よぉ いぃ なあ ねえ ッ っ ヶ …")
const BRACKETS = list("「」 「」 「」 「」 『』 『』 （） （） () 【】 〈〉 《》 〝〟 []")
const JOINS = "、、・・ののと　　　　。：／〜＆"
const UNITS = [..."円円円年月日時分人個本歳%階号回名万"]
const NUMERALS = "〇一二三四五六七八九"
/** They pass for frames, dashes and kana. */
const PLAIN_KANJI = "一一二二三三十日口力夕工八川人入小"
const OFTEN_SMALL = /^[のとやはが円]$/
const SMALL_SCALE = 0.6

const isUnknown = (text: string, strength: number) =>
  strength < PRACTICE.unknownBelow && /\p{L}/u.test(text)

/** Makes up lines that are rich in what the published recogniser misses. */
export class LineTexts {
  /** Some words for each kanji, and the kanji alone. */
  private readonly wordsWith: Map<string, string[]>
  /** Those of common words. */
  private readonly commonKanji: string[]
  /** Each as often as it deserves practice: more if it spells many words, or is weak. */
  private readonly practisedKanji: string[]
  /** Characters that are worth reading, and that the published model knows nothing of. */
  readonly unknown: string[]
  private kanjiToCome: string[] = []
  private loneToCome: string[] = []

  constructor(
    strengths: Strengths,
    spellings: PrintedWord[],
    private readonly writer: Writer,
    private readonly random: Random,
  ) {
    const all = [...strengths].filter(
      ([text, strength]) => isKanji(text) || isUnknown(text, strength),
    )
    this.wordsWith = new Map(all.map(([text]) => [text, [text]]))
    const common = new Set<string>()
    for (const spelling of spellings.filter(({ text }) => text.length <= 5)) {
      for (const each of spelling.text) {
        this.wordsWith.get(each)?.push(spelling.text)
        if (spelling.common && this.wordsWith.has(each)) common.add(each)
      }
    }
    const usesOf = (text: string) =>
      Math.min(PRACTICE.mostWords, (this.wordsWith.get(text)?.length ?? 0) - 1) +
      (ADDED_CHARACTERS.includes(text) ? PRACTICE.leastWords : 0)
    this.commonKanji = [...common]
    this.practisedKanji = all.flatMap(([text, strength]) => {
      const need = clamp((PRACTICE.strong - strength) * PRACTICE.perStrength, 1, PRACTICE.most)
      return Array(Math.ceil(need * Math.sqrt(usesOf(text)))).fill(text)
    })
    this.unknown = all
      .filter(
        ([text, strength]) => isUnknown(text, strength) && usesOf(text) >= PRACTICE.leastWords,
      )
      .map(([text]) => text)
  }

  /** Signs seldom have rare kanji, and their typefaces lack most. */
  private kanji({ isSign }: Setting): string {
    const { random } = this
    return random.pick(random.chance(isSign ? 0.4 : 0.9) ? this.practisedKanji : this.commonKanji)
  }

  /** Goes through the practised kanji in turn, so that none is left out by chance. */
  kanjiRun(length: number): string {
    if (this.kanjiToCome.length < length)
      this.kanjiToCome = this.random.shuffled(this.practisedKanji)
    return this.kanjiToCome.splice(-length).join("")
  }

  /** Goes through the common kanji and the kana in turn, with some rare kanji between. */
  nextLone(): string {
    if (this.random.chance(0.15)) return this.random.pick(this.practisedKanji)
    if (this.loneToCome.length === 0) {
      const plain = (FULL_SIZE_KANA + PLAIN_KANJI).repeat(3)
      this.loneToCome = this.random.shuffled([...this.commonKanji, ...plain])
    }
    return this.loneToCome.pop() ?? ""
  }

  /** What a column sets in one cell. */
  pair(): string {
    const { random } = this
    return random.chance(0.25)
      ? random.pick(["!!", "!!", "!?", "?!"])
      : `${random.whole(1, 9)}${random.pick("0112345678901")}`
  }

  withColumnMarks(): string {
    const { random, writer } = this
    const marks = () => (random.chance(0.5) ? this.pair() : random.pick(DRAWN_OUT))
    return writer.kana().slice(0, 3) + marks() + writer.kanjiWord().text.slice(0, 3) + marks()
  }

  lone(setting: Setting): string {
    const { random } = this
    if (random.chance(0.1)) return random.pick(PLAIN_KANJI)
    if (random.chance(0.12)) return random.pick(FULL_SIZE_KANA)
    return this.kanji(setting)
  }

  /** About `length` characters. Ends are kept as often as beginnings, since a line's last mark is the easiest to lose. */
  line(length: number, setting: Setting): Run[] {
    const { random } = this
    const runs: Run[] = []
    while (runs.length < length) runs.push(...this.piece(setting))
    const kept = random.chance(0.5) ? runs.slice(0, length) : runs.slice(-length)
    const last = kept.length - 1
    // Between two lone characters, a gap is wide print and no space: 出　口.
    return kept.filter(({ text }, at) => text.trim() || (at > 0 && at < last && last > 2))
  }

  /** One run for each character, but for Latin, which a column sets as a whole. */
  private piece(setting: Setting): Run[] {
    const { random, writer } = this
    const { vertical, isSign } = setting
    const plain = (runs: Run[]) => runs.map(({ text }) => text).join("")
    const kinds: [share: number, make: () => string][] = [
      [9, () => this.bracketed(this.ending(plain(writer.sentence())), 0.35)],
      [14, () => plain(writer.label())],
      [30, () => random.pick(this.wordsWith.get(this.kanji(setting)) ?? [])],
      [isSign ? 6 : 22, () => this.kanji(setting) + this.kanji(setting)],
      [3, () => random.pick(PLAIN_KANJI) + random.pick([...UNITS, ...PLAIN_KANJI])],
      [isSign ? 18 : 5, () => writer.kana()],
      [9, () => this.babble()],
      [vertical ? 0 : 5, () => toHalfWidth(toKatakana(writer.kana()))],
      [vertical ? 6 : 8, () => this.number(vertical)],
      [vertical ? 0 : 5, () => (random.chance(0.5) ? writer.price() : writer.amount())],
      [vertical ? 1 : 3, () => writer.english().slice(0, 14).trim()],
      [3, () => random.pick(SIGNS)],
    ]
    const make = random.pick(kinds.flatMap(([share, each]) => Array(share).fill(each)))
    const text =
      this.bracketed(make(), 0.07) + (random.chance(isSign ? 0.3 : 0.5) ? random.pick(JOINS) : "")
    const mixesSizes = random.chance(0.15)
    return (text.match(vertical ? /[!-~]+|./gu : /.[ﾞﾟ]?/gu) ?? []).map((cell) => ({
      text: cell,
      scale: mixesSizes && OFTEN_SMALL.test(cell) ? SMALL_SCALE : 1,
    }))
  }

  private bracketed(text: string, share: number): string {
    const [open, close] = this.random.pick(BRACKETS)
    return this.random.chance(share) ? open + text + close : text
  }

  private ending(sentence: string): string {
    return sentence.slice(-this.random.whole(4, 16)).replace(/。$/, this.random.pick(ENDINGS))
  }

  /** Kana that no language model expects, often repeated as comics' sounds are. */
  private babble(): string {
    const { random } = this
    const sound = () => random.pick(KANA).repeat(random.chance(0.2) ? random.whole(2, 4) : 1)
    const kana = Array.from({ length: random.whole(2, 4) }, sound).join("")
    return random.chance(0.45) ? kana : toKatakana(kana)
  }

  private number(vertical: boolean): string {
    const { random } = this
    const digits = (count: number) => {
      const first = random.whole(0, 9)
      return Array.from({ length: count }, () => random.pick([0, first, random.whole(0, 9)])).join(
        "",
      )
    }
    if (!vertical && random.chance(0.3)) {
      return [digits(2), digits(random.whole(2, 4))].join(random.pick("--:./"))
    }
    const number = random.whole(1, 9) + digits(random.pick([0, 1, 1, 1, 2, 3, vertical ? 1 : 5]))
    const unit = random.pick(UNITS)
    const spelt = (forms: string) => number.replace(/\d/g, (digit) => forms[+digit]) + unit
    if (random.chance(vertical ? 0.3 : 0.1)) return spelt(NUMERALS)
    const isWide = random.chance(vertical && number.length > 2 ? 0.8 : 0.15)
    return isWide ? spelt("０１２３４５６７８９") : number + unit
  }
}
