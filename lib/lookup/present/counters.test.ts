import fc from "fast-check"
import { toSearchText } from "@/lib/japanese/search-text"
import { numeralsOf } from "@/lib/lookup/core/numerals"
import { sayCount } from "./counters"

const numeralsIn = (text) => [...numeralsOf(toSearchText(text)).values()]

test.each([
  ["1", "階", "かい", "いっかい"],
  ["3", "階", "かい", "さんがい"],
  ["4", "分", "ふん", "よんぷん"],
  ["4", "本", "ほん", "よんほん"],
  ["八", "冊", "さつ", "はっさつ"],
  ["6", "冊", "さつ", "ろくさつ"],
  ["9", "時", "じ", "くじ"],
  ["0", "点", "てん", "れいてん"],
  ["3", "羽", "わ", "さんば"],
  ["1", "個", "コ", "いっこ"],
  ["3", "平方メートル", "へいほうメートル", "さんへいほうメートル"],
  ["6", "キロ", "キロ", "ろっキロ"],
  ["十一", "人", "にん", "じゅういちにん"],
  ["2", "人", "にん", "ふたり"],
  ["十四", "日間", "にちかん", "じゅうよっかかん"],
  ["一九八五", "年", "ねん", "せんきゅうひゃくはちじゅうごねん"],
  ["3万8千", "円", "えん", "さんまんはっせんえん"],
  ["1000万", "円", "えん", "いっせんまんえん"],
  ["1.5万", "人", "にん", "いってんごまんにん"],
  ["3.5", "本", "ほん", "さんてんごほん"],
  ["0.05", "秒", "びょう", "れいてんぜろごびょう"],
  ["1/4", "個", "こ", "よんぶんのいっこ"],
])("%s%s", (numeral, counter, reading, said) => {
  expect(sayCount(numeralsIn(`約${numeral}`)[0], counter, reading)).toBe(said)
})

test.each([
  ["均一百円", ["100"]],
  ["No.3 500円", ["3", "500"]],
  ["1,200千円", ["1,200,000"]],
  ["千万", ["10,000,000"]],
  ["万歳", []],
  ["9".repeat(40), []],
])("the numbers of %s", (text, figures) => {
  expect(numeralsIn(text).map((numeral) => numeral.figures)).toEqual(figures)
})

test("any run of numerals is either said in kana or left alone", () => {
  const unit = fc.constantFrom(..."019.,/〇一三十百千万億兆")
  const holds = (text) => numeralsIn(text).every(({ said }) => /^[ぁ-ん]+$/.test(said))
  fc.assert(fc.property(fc.string({ unit, maxLength: 24 }), holds), { seed: 1, numRuns: 2000 })
})
