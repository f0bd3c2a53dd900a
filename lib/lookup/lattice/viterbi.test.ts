import { lookUpWords } from "@/lib/lookup/words"
import { openNodeDictionary } from "@/tools/node/database"

const dictionary = openNodeDictionary()

async function rowFor(text, printed) {
  const rows = await lookUpWords(dictionary, text)
  return rows.find(({ start }) => start === text.indexOf(printed))
}

test.each([
  ["a suffix", "試合後に", "後", "ご"],
  ["a suffix", "体制下で", "下", "か"],
  ["a suffix", "規制下での営業", "下", "か"],
  ["a suffix in kun-yomi", "保存袋に入れる", "袋", "ぶくろ"],
  ["a noun alone", "机の下に", "下", "した"],
  ["a noun after a time", "今日家に帰る", "家", "いえ"],
  ["a noun after a time", "毎日水を飲む", "水", "みず"],
  ["a noun after a time", "昨日店で買った", "店", "みせ"],
  ["a verb after を", "会議を行った", "行", "おこなった"],
  ["a verb after を", "聞き取りを行った", "行", "おこなった"],
  ["a verb after へ", "京都へ行った", "行", "いった"],
  ["a verb after に", "遅刻になっちゃう", "なっ", "なっちゃう"],
  ["a person", "お体の不自由な方", "方", "かた"],
  ["a direction", "右の方へ", "方", "ほう"],
  ["a weekday", "7月23日（月）開業", "月）", "げつ"],
  ["a weekday", "燃えるごみは火・金", "金", "きん"],
  ["a request", "白線の内側までお下がりください", "下", "さがり"],
  ["a request", "お忘れ物のないようご注意ください", "ない", "ない"],
])("reads %s: %s", async (_, text, printed, said) => {
  expect((await rowFor(text, printed))?.surfaceReading).toBe(said)
})

test.each([
  ["3月15日(金)", "金", /Friday/],
  ["いか たこ えび", "たこ", /octopus/],
  ["体制下で", "下", /under/],
])("in %s, the first meaning of %s fits", async (text, printed, meaning) => {
  expect((await rowFor(text, printed)).entry.senses[0].gloss[0]).toMatch(meaning)
})

test("does not pass a place's name off as its kanji", async () => {
  const rows = await lookUpWords(dictionary, "墨田区押上2丁目")
  expect(rows.map(({ surface }) => surface)).toEqual(["墨田区", "押上", "2丁目"])
})
