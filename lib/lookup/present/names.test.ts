import fc from "fast-check"
import { NAME_KINDS, packNames, unpackNames } from "@/lib/dictionary/names"
import { toSearchText } from "@/lib/japanese/search-text"
import { searchDictionary } from "@/lib/lookup/candidates/search"
import { lookUpWords } from "@/lib/lookup/words"
import { openNodeDictionary } from "@/tools/node/database"
import { entryOfName } from "./names"

const dictionary = openNodeDictionary()

async function namesIn(text) {
  const matches = await searchDictionary(dictionary, toSearchText(text))
  return matches.flatMap(({ start, end, form }) =>
    form.name ? [`${text.slice(start, end)} ${form.reading}`] : [],
  )
}

test.each([
  ["大手町", "station", "おおてまち", "Otemachi Station"],
  ["広尾", "district", "ひろお", "Hiroo (district)"],
  ["井上", "surname", "いのうえ", "Inoue (surname)"],
  ["松浦", "surname", "まつうら", "Matsuura (surname)"],
  ["大月市", "town", "おおつきし", "Otsuki City"],
  ["東横線", "line", "とうよこせん", "Toyoko Line"],
  ["中央本線", "line", "ちゅうおうほんせん", "Chuo Main Line"],
  ["仙台空港", "station", "せんだいくうこう", "Sendai Airport Station"],
  ["高尾山", "place", "たかおさん", "Mount Takao (place)"],
  ["金山", "place", "きんざん", "Kinzan (place)"],
  ["森鷗外", "person", "もり おうがい", "Mori Ogai (person)"],
])("%s as a %s", (spelling, kind, reading, gloss) => {
  const name = { kind, reading, rank: 0, commonness: 0, english: "", katakana: false }
  expect(entryOfName(1, spelling, [name]).senses[0].gloss).toEqual([gloss])
})

test("a name's row has its printed spelling, reading, romaji and kind", async () => {
  const [row] = await lookUpWords(dictionary, "佐々木さんが来た")
  expect(row).toMatchObject({ nameKind: "surname", romaji: "sasaki" })
  expect(row.entry).toMatchObject({ headword: "佐々木", readings: ["ささき"] })
})

test.each([
  ["宇治駅で降りる", "station"],
  ["次は宇治です", "station"],
  ["宇治へ行く", "place"],
  ["宇治さんの話", "surname"],
])("the kind of 宇治 in %s", async (text, kind) => {
  const rows = await lookUpWords(dictionary, text)
  expect(rows.find(({ surface }) => surface === "宇治").nameKind).toBe(kind)
})

test("a name after a surname is a given name", async () => {
  const rows = await lookUpWords(dictionary, "鈴木太郎")
  expect(rows.map(({ nameKind }) => nameKind)).toEqual(["surname", "given name"])
})

test("the usual reading comes first, and the others are on offer", async () => {
  const [row] = await lookUpWords(dictionary, "中島さんが来た")
  expect(row.surfaceReading).toBe("なかじま")
  expect(row.alternatives.map(({ surfaceReading }) => surfaceReading)).toContain("なかしま")
})

test.each(["阿佐ヶ谷", "阿佐ケ谷", "阿佐が谷"])("finds %s", async (text) => {
  expect(await namesIn(text)).toContain(`${text} あさがや`)
})

test("holds a name in kana to its script, its title and the whole word", async () => {
  expect(await namesIn("ジョンと")).toContain("ジョン じょん")
  expect(await namesIn("じょんと")).not.toContain("じょん じょん")
  expect(await namesIn("ダンジョン")).not.toContain("ジョン じょん")
  expect(await namesIn("かおりさん")).toContain("かおり かおり")
  expect(await namesIn("かおりがいい")).not.toContain("かおり かおり")
})

test("a compound that JMdict lacks is read whole, and glossed by its kanji", async () => {
  const [{ entry }] = await lookUpWords(dictionary, "防草シート")
  expect([entry.readings, entry.senses[0].gloss]).toEqual([
    ["ぼうそう"],
    ["ward off + grass, by its kanji"],
  ])
})

test("names come back from the database's packing unchanged", () => {
  const kana = Array.from({ length: 86 }, (_, at) => String.fromCharCode(0x3041 + at))
  const name = fc.record({
    kind: fc.constantFrom(...NAME_KINDS),
    rank: fc.nat(2),
    commonness: fc.nat(5),
    katakana: fc.boolean(),
    reading: fc.string({ unit: fc.constantFrom(...kana, "ー", " "), minLength: 1 }),
    english: fc.string(),
  })
  const holds = (names) => void expect(unpackNames(packNames(names))).toEqual(names)
  fc.assert(fc.property(fc.array(name, { minLength: 1 }), holds), { seed: 1 })
})
