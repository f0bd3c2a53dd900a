import { lookUpWords } from "@/lib/lookup/words"
import { openNodeDictionary } from "@/tools/node/database"

// No text here is in the training material: each shows that its kind was learnt.

const dictionary = openNodeDictionary()
const surfacesOf = async (text) => (await lookUpWords(dictionary, text)).map((row) => row.surface)

async function rowFor(text, printed) {
  const rows = await lookUpWords(dictionary, text)
  return rows.find(({ start }) => start === text.indexOf(printed))
}

test.each([
  ["a suffix", "閉会後に", "後", "ご"],
  ["a suffix", "規制下での営業", "下", "か"],
  ["a suffix in kun-yomi", "保存袋に入れる", "袋", "ぶくろ"],
  ["a noun alone", "机の下に", "下", "した"],
  ["a noun after a time", "今日家を掃除する", "家", "いえ"],
  ["a noun after a time", "毎晩水で顔を洗う", "水", "みず"],
  ["a noun after a time", "昨日店が閉まった", "店", "みせ"],
  ["a verb after を", "打ち合わせを行った", "行", "おこなった"],
  ["a verb after へ", "奈良へ行った", "行", "いった"],
  ["a verb after に", "遅刻になっちゃう", "なっ", "なっちゃう"],
  ["a person", "目のご不自由な方へ", "方", "かた"],
  ["a direction", "川の方へ逃げた", "方", "ほう"],
  ["a weekday", "10/2（月）開業", "月）", "げつ"],
  ["a weekday", "燃えるごみは火・金", "金", "きん"],
  ["a request", "柵の手前でお並びください", "並", "ならび"],
  ["a request", "落とし物のないようお確かめください", "ない", "ない"],
  ["a request that a noun spells too", "柵の手前までお下がりください", "下", "さがり"],
  ["an entry's later reading", "その後、会社は倒産した。", "その", "そのご"],
  ["何 before です", "ご用件は何ですか", "何", "なん"],
  ["何 before a particle", "何が見えるの", "何", "なに"],
  ["何 before the copula", "あの音は何だろう", "何", "なん"],
  ["a destination", "快速 小田原行", "行", "ゆき"],
  ["the better known of two names", "山手線", "山", "やまのてせん"],
  ["a slurred る", "何食べんの", "食", "たべん"],
])("reads %s: %s", async (_, text, printed, said) => {
  expect((await rowFor(text, printed))?.surfaceReading).toBe(said)
})

test.each([
  ["3月15日(金)", "金", /Friday/],
  ["ぶり たこ さんま", "たこ", /octopus/],
  ["規制下での営業", "下", /under/],
  ["おおきな ふねに のりました", "のり", /get on/],
  ["ゆきが たくさん ふって きた", "ふって", /fall/],
  ["ハラが減った", "ハラ", /belly|abdomen|stomach/],
])("in %s, the first meaning of %s fits", async (text, printed, meaning) => {
  expect((await rowFor(text, printed)).entry.senses[0].gloss.join()).toMatch(meaning)
})

test.each([
  ["森さんに電話した", "森", "surname"],
  ["森で道に迷った", "森", undefined],
  ["まもなく御徒町に着きます", "御徒町", "station"],
])("in %s, the kind of name of %s is %s", async (text, printed, kind) => {
  const row = await rowFor(text, printed)
  expect([row.surface, row.nameKind]).toEqual([printed, kind])
})

test("does not pass a place's name off as its kanji", async () => {
  expect(await surfacesOf("墨田区押上2丁目")).toEqual(["墨田区", "押上", "2丁目"])
})

test("takes a noun before a verb's stem where it stands alone", async () => {
  const { steps, entry } = await rowFor("鮎の開き 700円", "開き")
  expect([entry.headword, steps]).toEqual(["開き", []])
})

test("ends a word at a gap, unless the letters are spread out", async () => {
  expect(await surfacesOf("ねこの めが ひかる")).toEqual(["ねこ", "の", "め", "が", "ひかる"])
  expect(await surfacesOf("今日 本屋へ")).toEqual(["今日", "本屋", "へ"])
  expect(await surfacesOf("準 備 中")).toEqual(["準備中"])
  expect(await surfacesOf("水流 強 弱")).toEqual(["水流", "強", "弱"])
})

test.each(["今日は晴れです", "明日は雨が降る"])("has no doubt about %s", async (text) => {
  const rows = await lookUpWords(dictionary, text)
  expect(rows.filter(({ closeCall }) => closeCall)).toEqual([])
})

test("knows a close call from a sure word, and then offers the runner-up first", async () => {
  const [sure] = await lookUpWords(dictionary, "図書館")
  expect(sure.closeCall).toBe(false)
  expect(sure.confidence).toBeGreaterThan(0.95)

  const [unsure] = await lookUpWords(dictionary, "あめ")
  expect(unsure.closeCall).toBe(true)
  expect(unsure.confidence).toBeLessThan(0.95)
  expect([unsure, unsure.alternatives[0]].map(({ entry }) => entry.headword).sort()).toEqual([
    "雨",
    "飴",
  ])
})
