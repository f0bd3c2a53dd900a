import fc from "fast-check"
import { lookUpWords } from "@/lib/lookup/words"
import { openNodeDictionary } from "@/tools/node/database"

const dictionary = openNodeDictionary()

/** `額[ひたい]` puts furigana over the kanji before it, or over what follows a bar. */
function rowsOf(marked) {
  const furigana = []
  let text = ""
  for (const [whole, barred, kanji, kana] of marked.matchAll(
    /(?:\|(.+?)|(\p{Script=Han}+))\[(.*?)\]|./gsu,
  )) {
    const printed = barred ?? kanji ?? whole
    if (kana !== undefined)
      furigana.push({ start: text.length, end: text.length + printed.length, kana })
    text += printed
  }
  return lookUpWords(dictionary, text, { furigana })
}

const readingsOf = async (marked) => (await rowsOf(marked)).map((row) => row.surfaceReading)

test.each([
  ["picks the entry", "額[ひたい]に入れて飾る", "ひたい"],
  ["picks the other entry", "額[がく]に汗をかく", "がく"],
  ["picks an entry's later reading", "明日[みょうにち]は晴れ", "みょうにち"],
  ["picks a verb by its stem", "学校へ行[おこな]った", "おこなった"],
  ["stands over each kanji", "上[うわ]手[て]だね", "うわて"],
  ["stands over two words", "生物市場[なまものいちば]へ", "なまもの"],
  ["lacks small kana", "今日[こんにち]の市場[しじよう]", "しじょう"],
  ["has a kana misread", "額[ひたり]に入れて飾る", "ひたい"],
  ["has lost a voicing mark", "額[かく]に汗をかく", "がく"],
  ["is in katakana", "額[ヒタイ]に入れて飾る", "ひたい"],
  ["overhangs the kana beside it", "その|額に[ひたい]入れて飾る", "ひたい"],
  ["is in a later sentence", "雨だ。\n額[ひたい]に入れて飾る", "ひたい"],
  ["picks a name's reading", "河野[かわの]さん", "かわの"],
  ["picks the name's other reading", "河野[こうの]さん", "こうの"],
])("furigana that %s", async (_, marked, said) => {
  expect(await readingsOf(marked)).toContain(said)
})

test("gives a name a reading that the table lacks", async () => {
  const [row] = await rowsOf("山本[やまぽんた]さん")
  expect(row).toMatchObject({ surface: "山本", surfaceReading: "やまぽんた", nameKind: "surname" })
})

test("is sure of a word that has furigana", async () => {
  const [row] = await rowsOf("辛[つら]い")
  expect(row.closeCall).toBe(false)
  expect(row.confidence).toBeGreaterThan(0.99)
})

test("unreadable furigana changes nothing, wherever it stands", async () => {
  const text = "田中さんは額に汗して学校へ行った。"
  const plain = await lookUpWords(dictionary, text)
  const furigana = fc.record({
    start: fc.integer({ min: -2, max: 20 }),
    end: fc.integer({ min: -2, max: 20 }),
    kana: fc.string({ unit: fc.constantFrom(..."ぬぷゑ?l。"), maxLength: 5 }),
  })
  const holds = async (each) => {
    expect(await lookUpWords(dictionary, text, { furigana: [each] })).toEqual(plain)
  }
  await fc.assert(fc.asyncProperty(furigana, holds), { seed: 1, numRuns: 60 })
})
