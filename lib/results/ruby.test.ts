import { furiganaOf, rubyOf } from "./ruby"

const written = (text, furigana) =>
  furigana.map(({ start, end, kana }) => `${text.slice(start, end)}:${kana}`).join(" ")

test.each([
  ["食べました", "たべました", "食:た"],
  ["お茶", "おちゃ", "茶:ちゃ"],
  ["聞き取り", "ききとり", "聞:き 取:と"],
  ["消しゴム", "けしごむ", "消:け"],
  ["ビール瓶", "ビールびん", "瓶:びん"],
  ["ｶﾞｽ代", "がすだい", "代:だい"],
  ["時々", "ときどき", "時々:ときどき"],
  ["一ヶ月", "いっかげつ", "一ヶ月:いっかげつ"],
  ["𠮟る", "しかる", "𠮟:しか"],
  ["食\nべる", "たべる", "食\n:た"],
  ["物の怪だ", "もののけだ", "物の怪:もののけ"],
  ["霞ケ関", "かすみがせき", "霞ケ関:かすみがせき"],
  ["です", "です", ""],
])("%j read as %s", (printed, reading, ruby) => {
  expect(written(printed, rubyOf(printed, reading))).toBe(ruby)
})

test.each([
  ["500円", "ごひゃくえん", "えん", "円:えん"],
  ["6匹", "ろっぴき", "ひき", "6匹:ろっぴき"],
  ["一回", "いっかい", "かい", "一回:いっかい"],
])("a counter after its number: %s", (surface, surfaceReading, reading, ruby) => {
  const text = `あと${surface}`
  const span = { start: text.length - 1, end: text.length }
  const word = { ...span, surface, surfaceReading, entry: { readings: [reading] } }
  expect(written(text, furiganaOf(word, text))).toBe(ruby)
})
