import { toHiragana, toKatakana } from "wanakana"
import { hasKanji, isKanji } from "@/lib/japanese/characters"
import type { Random } from "@/tools/train/random"
import type { Run } from "./typeset"
import { type Vocabulary, type Word, withFurigana } from "./vocabulary"

const list = (items: string) => items.split(" ")

/** In a template, * stands for a word and # for a number. */
const LABELS = list(
  "* * * * * * * ** ** *の* *の* *・* *と* お* ご* *中 *用 *付き *入り *風* *店 *屋 *駅 *口 *禁止 *注意 *専用 *限定 *無料 *セット 特製* 元祖* 新* 生* *(*) 【*】 「*」 *！ *です *あります *はこちら *をどうぞ *#% #種の* 第#* *#号 #階* *#時まで",
)
const SLOGANS = list(
  "いらっしゃいませ ありがとう おすすめ おかえりなさい あったか〜い つめた〜い できたて やきたて しっとり もちもち さくさく たっぷり おいしい やさしい ふんわり まろやか こだわりの むかしながらの みんなの はじめての ここから ただいま あぶない! とまれ きけん おねがい おしらせ ごあんない ほんのり じっくり まるごと いつでも",
)
const SOUNDS = list(
  "ダダダ ゴゴゴゴ えーっ おーーい わあああ ザワザワ ドキドキ あっ! うーん… はぁ… バーン!! なっ!? ふふっ ぎゃー",
)
const ENDINGS = list("! !! !? ？ … …… ー 〜 っ ッ! ね よ")
const UNITS = list("g mg kcal ml % 個 本 枚 人前 分 cm kg")
const SYLLABLES = [
  ..."출구입화장실역개찰매표소안내전철버스타는곳주의금지연비상계단엘리베이터관광센여남자용사시오세요합니다국제선공항호텔식당물품보함정산기승차권환방면동서북신칸도쿄교토카나라후미야마",
]

const HALF_WIDTH = new Map(
  Array.from({ length: 0x3b }, (_, index) => String.fromCharCode(0xff65 + index)).map((half) => [
    half.normalize("NFKC"),
    half,
  ]),
)

/** レジ as a till prints it: ﾚｼﾞ. */
export function toHalfWidth(katakana: string): string {
  return [...katakana.normalize("NFD")].map((each) => HALF_WIDTH.get(each) ?? each).join("")
}

/** Makes up the texts of signs, menus, packets and pages. */
export class Writer {
  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly random: Random,
  ) {}

  word(fits: (word: Word) => boolean = () => true): Word {
    for (;;) {
      const word = this.random.pick(this.vocabulary[this.random.chance(0.8) ? "common" : "rare"])
      if (fits(word)) return word
    }
  }

  kanjiWord(): Word {
    return this.word(({ text }) => text.length <= 5 && hasKanji(text))
  }

  /** A name, a dish or a heading. Kanji carry their furigana, which `plain` takes off. */
  label(): Run[] {
    return this.random
      .pick(LABELS)
      .split(/([*#])/)
      .filter(Boolean)
      .flatMap((part) => {
        if (part === "*") return withFurigana(this.word(({ text }) => text.length <= 7))
        return { text: part === "#" ? `${this.random.whole(1, 24)}` : part }
      })
  }

  /** Kana that are text in their own right, though they may stand where furigana would. */
  kana(): string {
    if (this.random.chance(0.35)) return this.random.pick(SLOGANS)
    const { text, reading } = this.word((word) => word.reading.length > 1)
    if (!hasKanji(text)) return text
    return this.random.chance(0.8) ? toHiragana(reading) : toKatakana(reading)
  }

  english(): string {
    const { english } = this.word()
    return this.random.chance(0.3)
      ? english.toUpperCase()
      : english.replace(/\b\w/g, (first) => first.toUpperCase())
  }

  hangul(): string {
    const syllable = () =>
      this.random.chance(0.85)
        ? this.random.pick(SYLLABLES)
        : String.fromCharCode(0xac00 + 28 * this.random.whole(0, 398))
    const word = () => Array.from({ length: this.random.whole(2, 4) }, syllable).join("")
    return this.random.chance(0.7) ? word() : `${word()} ${word()}`
  }

  /** As often as words have it, so mostly a common kanji. */
  character(): string {
    const characters = [...this.word().text].filter(
      (each) => isKanji(each) || /[あ-んア-ン]/.test(each),
    )
    const character = this.random.pick(characters)
    return character && !/[ぃぅぇぉっゃゅょィゥェォッャュョ]/.test(character)
      ? character
      : this.character()
  }

  /** `form` chooses among 980円, ¥980 and their like, so that a menu can keep to one. */
  price(form = this.random.next()): string {
    const yen =
      this.random.whole(5, this.random.pick([99, 99, 400])) * this.random.pick([10, 10, 11])
    const digits = yen.toLocaleString("en")
    const forms = [
      `${digits}円`,
      `${yen}円`,
      `${digits}円`,
      `¥${digits}`,
      `¥${yen}`,
      digits,
      `${digits}円(税込)`,
    ]
    return forms[Math.floor(form * forms.length)]
  }

  amount(): string {
    return (
      this.random.between(0, this.random.pick([10, 99, 600])).toFixed(this.random.whole(0, 1)) +
      this.random.pick(UNITS)
    )
  }

  sentence(): Run[] {
    return this.random.pick(this.vocabulary.sentences)
  }

  sound(): string {
    return this.random.pick(SOUNDS)
  }

  /** A sentence as a comic has it: no full stop, and often a cry at the end. */
  speech(): Run[] {
    const runs = this.sentence().map((run) => ({ ...run, text: run.text.replace(/[。、]/g, "") }))
    const ending = { text: this.random.chance(0.5) ? this.random.pick(ENDINGS) : "" }
    return [...runs, ending].filter(({ text }) => text)
  }
}

export function plain(runs: Run[]): Run[] {
  return runs.map(({ text, scale }) => ({ text, scale }))
}

/** Breaks running text into lines of about `cells` characters, never inside a word with furigana. */
export function wrapped(runs: Run[], cells: () => number): Run[][] {
  const lines: Run[][] = []
  let room = 0
  for (const run of runs.flatMap((each) =>
    each.furigana ? each : [...each.text].map((text) => ({ text })),
  )) {
    if (lines.length === 0 || (run.text.length > room && !/^[、。」ーっッ!?？…]/.test(run.text))) {
      lines.push([])
      room = cells()
    }
    lines[lines.length - 1].push(run)
    room -= run.text.length
  }
  return lines
}
