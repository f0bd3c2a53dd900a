import { DERIVED } from "@/lib/dictionary/form-features"
import { hasKanji, KANJI } from "@/lib/japanese/characters"
import { alignReading, type KanjiFacts, type Ruby } from "./furigana"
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
  "行き 空き 有り 無し 込み 付き 入り 焼き 揚げ 盛り 漬け 巻き 割り 和え 炒め 蒸し 干し 止め 止まり 引き 向け 向き 済み 切れ 抜き 建て 払い 売り 生まれ 預かり 釣り 貸し 控え 届け 残り 回り 締め 増し 通り 造り 織り 塗り".split(
    " ",
  ),
)

/**
 * A kanji is spelt out when none is harder (充てん, 皮ふ), and in a compound of verbs
 * at the writer's whim (もち帰る, 申しこみ).
 */
function halfKanaSpellings(ruby: Ruby[], kanji: Map<string, KanjiFacts>): string[] {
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
  if (BARE_STEMS.has(text)) return [text[0]]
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
  return [
    ...halfKana.map((each) => ({ text: each, derived: DERIVED.halfKana })),
    ...bareSpellings(text, common && (isNoun || isVerb), isVerb).map((each) => ({
      text: each,
      derived: DERIVED.noOkurigana,
    })),
  ]
}
