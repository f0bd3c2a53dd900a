import { toSearchText } from "@/lib/japanese/search-text"
import { lookUpWords } from "@/lib/lookup/words"
import { openNodeDictionary } from "@/tools/node/database"
import { searchDictionary } from "./search"

const dictionary = openNodeDictionary()
const rowsOf = (text) => lookUpWords(dictionary, text)

/** The first spellings or readings of the entries that match `word` where it stands in `text`. */
async function entriesFor(word, text = word) {
  const start = text.indexOf(word)
  const matches = (await searchDictionary(dictionary, toSearchText(text))).filter(
    (match) => match.start === start && match.end === start + word.length,
  )
  const ids = matches.map(({ form }) => form.wordId)
  const words = await dictionary.findWords(ids)
  return [...words.values()].map(({ spellings, readings }) => (spellings[0] ?? readings[0]).text)
}

test.each([
  ["かき直す", "書き直す"],
  ["ひき返した", "引き返す"],
  ["思いだして", "思い出す"],
  ["かん電池", "乾電池"],
  ["行", "行き"],
  ["くだらねー", "下らない"],
  ["あぶねぇ", "危ない"],
  ["重てえ", "重い"],
  ["長ぇ", "長い"],
  ["来ねー", "来る"],
  ["さっむ", "寒い"],
  ["行かんといて", "行く"],
  ["たっかい", "高い"],
  ["食べへんかった", "食べる"],
  ["言うた", "言う"],
  ["走つてゐる", "走る"],
  ["笑ふ", "笑う"],
])("%s may be %s", async (word, entry) => {
  expect(await entriesFor(word)).toContain(entry)
})

test.each([
  ["で来る", "車で来る", "出来る"],
  ["かは", "何かはある", "川"],
  ["安全な", "安全なし", "安全"],
  ["とセム", "ハムとセム", "とする"],
  ["千円", "8千円", "千円"],
])("%s in %s is not %s", async (word, text, entry) => {
  expect(await entriesFor(word, text)).not.toContain(entry)
})

test("voices a word only after another", async () => {
  const readingsIn = async (text) =>
    (await searchDictionary(dictionary, toSearchText(text))).map(({ form }) => form.reading)
  expect(await readingsIn("広告会社")).toContain("がいしゃ")
  expect(await readingsIn("その会社")).not.toContain("がいしゃ")
})

test.each([
  ["8千円", "円", "はっせんえん", "8000"],
  ["七点", "点", "ななてん", "7"],
  ["2.5g", "グラム", "にてんごグラム", "2.5"],
  ["30％", "パーセント", "さんじゅっパーセント", "30"],
  ["25㎡", "平方メートル", "にじゅうごへいほうメートル", "25"],
  ["3ケ", "個", "さんこ", "3"],
  ["何千本", "本", "なんぜんぼん", "thousands"],
  ["七五三", "七五三", "しちごさん", undefined],
  ["何匹", "匹", "なんびき", "how many"],
  ["三百五十八", "三百五十八", "さんびゃくごじゅうはち", undefined],
])("%s is one row", async (text, headword, said, quantity) => {
  const rows = await rowsOf(text)
  expect(rows.map((row) => [row.entry.headword, row.surfaceReading, row.quantity])).toEqual([
    [headword, said, quantity],
  ])
})

test("a percentage may run into letters", async () => {
  expect((await rowsOf("20%OFF"))[0].surfaceReading).toBe("にじゅっパーセント")
})

test("gives old kana as it is printed, with today's sound", async () => {
  const [row] = await rowsOf("歌はなかつた")
  expect([row.surfaceReading, row.surfaceRomaji]).toEqual(["うたはなかつた", "utawanakatta"])
})

test("keeps 々 in the headword", async () => {
  const rows = await rowsOf("様々な国々")
  expect(rows.map(({ entry }) => entry.headword)).toEqual(["様々", "国々"])
})
