import { DERIVED } from "@/lib/dictionary/form-features"
import { hasKanji, KANJI } from "@/lib/japanese/characters"
import { type AlignedCharacter, alignReading, type KanjiFacts } from "./furigana"
import type { SourceWord } from "./jmdict"

export type DerivedSpelling = { text: string; derived: number }

/** Kana that beside a kanji are grammar far more often than part of a word: で来る, 店ない. */
const GRAMMAR =
  /^([はがをにでとのもへやかしてただなねよさうくいるんず]|から|まで|より|など|ない|たい|いる|する|した|さん|さま|くん|たち|よう|そう|こと|もの|かい|だけ|なら|とも|でも)$/
/** What KANJIDIC gives the kanji of secondary school. Those outside school count as one more. */
const SECONDARY_SCHOOL = 8
const OKURIGANA = new RegExp(
  `(?<=[${KANJI}])[いきぎしちびみりえけげせてべめれ](?=[${KANJI}]|$)`,
  "gu",
)

/** Stems that signs and menus print as a bare kanji after another word: 東京行, 空有, 天ぷら盛. */
const BARE_STEMS = new Set(
  `行き:いき 空き:あき 有り:あり 無し:なし 込み:こみ 付き:つき 入り:いり 焼き:やき 揚げ:あげ 盛り:もり
  漬け:づけ 巻き:まき 割り:わり 和え:あえ 炒め:いため 蒸し:むし 干し:ほし 止め:どめ 止まり:とまり 引き:ひき
  向け:むけ 向き:むき 済み:すみ 済み:ずみ 切れ:きれ 抜き:ぬき 建て:だて 払い:はらい 売り:うり 生まれ:うまれ
  預かり:あずかり 釣り:つり 貸し:かし 控え:ひかえ 届け:とどけ 残り:のこり 回り:まわり 締め:しめ 増し:まし
  通り:とおり 造り:つくり 織り:おり 塗り:ぬり`.split(/\s+/),
)

/**
 * A kanji is spelt out when none is harder (充てん, 皮ふ), and in a compound of verbs
 * at the writer's whim (もち帰る, 申しこみ).
 */
function halfKanaSpellings(ruby: AlignedCharacter[], kanji: Map<string, KanjiFacts>): string[] {
  const places = ruby.flatMap(({ character }, at) => (hasKanji(character) ? [at] : []))
  const gradeAt = (at: number) =>
    Math.min(kanji.get(ruby[at].character)?.grade ?? Number.POSITIVE_INFINITY, SECONDARY_SCHOOL + 1)
  const hasOkurigana = places.length < ruby.length
  if (places.length < 2 || places.length > 3) return []

  return places.flatMap((place) => {
    const isHardest = places.every((other) => other === place || gradeAt(other) <= gradeAt(place))
    const text = ruby.map(({ character, kana }, at) => (at === place ? kana : character)).join("")
    const edges = [/^[ぁ-ゖ]+/, /[ぁ-ゖ]+$/].map((edge) => edge.exec(text)?.[0] ?? "")
    const spelt = place === places[0] ? edges[0] : place === places.at(-1) ? edges[1] : ""
    const isLone = spelt.length === 1 && gradeAt(place) < SECONDARY_SCHOOL
    return (isHardest || hasOkurigana) && !isLone && !GRAMMAR.test(spelt) ? [text] : []
  })
}

/** Forms and signs leave the okurigana out of compounds, but for a verb's last: 乗場, 取替える. */
function bareSpellings(text: string, isCommon: boolean, isVerb: boolean): string[] {
  const bare = text.replace(OKURIGANA, "")
  const isCompound = bare.length > 1 && (isVerb || !/[ぁ-ゖ]/.test(bare))
  return isCommon && isCompound && bare !== text ? [bare] : []
}

/** Spellings that print has and JMdict may lack, made from an entry's first. */
export function derivedSpellingsOf(
  { spellings, readings, senses, common }: SourceWord,
  kanji: Map<string, KanjiFacts>,
): DerivedSpelling[] {
  const [spelling] = spellings
  if (!spelling || spelling.irregular) return []
  const { text } = spelling
  const { pos } = senses[0]
  const isVerb = pos.some((code) => /^v[15]/.test(code)) && !pos.includes("exp")
  const isNoun = pos.some((code) => /^(n|suf)/.test(code))

  const ruby = (common || isVerb) && alignReading(Array.from(text), readings[0].text, kanji)
  const halfKana = ruby ? halfKanaSpellings(ruby, kanji) : []
  const bare = readings.some((reading) => BARE_STEMS.has(`${text}:${reading.text}`))
    ? [text[0]]
    : bareSpellings(text, common && (isNoun || isVerb), isVerb)
  return [
    ...halfKana.map((each) => ({ text: each, derived: DERIVED.halfKana })),
    ...bare.map((each) => ({
      text: each,
      derived: DERIVED.noOkurigana,
    })),
  ]
}
