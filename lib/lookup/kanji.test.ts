import { openNodeDictionary } from "@/tools/node/database"
import { lookUpKanji } from "./kanji"

const dictionary = openNodeDictionary()

test("Kanji mode gives each kanji once, with or without an entry", async () => {
  const rows = await lookUpKanji(dictionary, "生きる生A髙鿕")
  expect(rows.map(({ literal, start }) => [literal, start])).toEqual([
    ["生", 0],
    ["髙", 5],
    ["鿕", 6],
  ])
  expect(rows[0].entry).toMatchObject({ onyomi: ["セイ", "ショウ"], strokes: 5 })
  expect(rows[0].entry.kunyomi).toContain("い.きる")
  expect(rows[1].entry.meanings).toContain("tall")
  expect(rows[2].entry).toBeNull()
  expect(await lookUpKanji(dictionary, "かなだけ")).toEqual([])
})
