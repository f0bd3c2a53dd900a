import { romaniseWord, toHepburn } from "./hepburn"

test.each([
  ["しゃしん", "shashin"],
  ["がっこう", "gakkou"],
  ["まっちゃ", "matcha"],
  ["あっ", "a"],
  ["れんあい", "ren'ai"],
  ["こんや", "kon'ya"],
  ["こんにゃく", "konnyaku"],
  ["コーヒー", "kōhī"],
  ["パーティー", "pātī"],
  ["ウェブ", "webu"],
  ["を", "o"],
  ["こんにちは", "konnichiwa"],
  ["い.きる", "i.kiru"],
])("%s is %s", (kana, romaji) => expect(toHepburn(kana)).toBe(romaji))

test.each([
  ["は", "は", "prt", "wa"],
  ["へ", "へ", "prt", "e"],
  ["は", "葉", "n", "ha"],
  ["じつは", "実は", "adv", "jitsuwa"],
  ["ではない", "ではない", "exp", "dewanai"],
  ["ははのひ", "母の日", "exp", "hahanohi"],
  ["おはよう", "おはよう", "int", "ohayou"],
  ["やはり", "やはり", "adv", "yahari"],
  ["はい", "はい", "int", "hai"],
])("%s, written %s as %s, is %s", (reading, spelling, pos, romaji) => {
  expect(romaniseWord(reading, spelling, [pos])).toBe(romaji)
})
