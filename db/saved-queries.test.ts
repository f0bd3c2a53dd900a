import fc from "fast-check"
import { savedDatabase } from "@/tests/support/database-files"
import { savedItem } from "@/tests/support/saved-items"
import { annotateItem, listItems, putItem, removeAllItems, removeItem } from "./saved-queries"

async function databaseWith(...items) {
  const database = savedDatabase()
  await Promise.all(items.map((item) => putItem(database, item)))
  return database
}

const itemsOf = async (database, search = "") => (await listItems(database, search, 100)).items

describe("saving the same headword again", () => {
  const kata = savedItem(1, { key: "方", reading: "かた", glossSummary: "person", tag: "polite" })
  const again = { key: "方", note: "", sourceText: "elsewhere" }
  const hou = savedItem(2, { ...again, reading: "ほう", glossSummary: "direction" })

  test("keeps the one row with its note and tag, and takes the new time and sentence", async () => {
    const repeat = savedItem(2, { ...again, reading: "かた", glossSummary: "person" })
    const items = await itemsOf(await databaseWith(kata, repeat))
    expect(items).toEqual([{ ...kata, sourceText: "elsewhere", updatedAt: repeat.updatedAt }])
  })

  test("adds a second reading once, however quickly it is tapped", async () => {
    expect(await itemsOf(await databaseWith(kata, hou, hou, hou))).toMatchObject([
      { id: kata.id, reading: "かた、ほう", glossSummary: "person / direction", note: "note 1" },
    ])
  })

  test("puts the sense that was meant this time first", async () => {
    const [first, second] = ["person; way of", "way of; person"].map((glossSummary, at) =>
      savedItem(at + 1, { key: "方", reading: "かた", glossSummary }),
    )
    const [item] = await itemsOf(await databaseWith(first, second))
    expect(item.glossSummary).toBe("way of; person")
  })

  test("never cuts into a first summary that fills the limit", async () => {
    const full = { ...kata, glossSummary: "x".repeat(200) }
    const [item] = await itemsOf(await databaseWith(full, hou))
    expect(item).toMatchObject({ reading: "かた、ほう", glossSummary: full.glossSummary })
  })

  test("between a delete and its Undo loses neither", async () => {
    const database = await databaseWith(kata)
    const [removed] = await removeItem(database, kata.id)
    await putItem(database, hou)
    await putItem(database, removed)
    expect(await itemsOf(database)).toMatchObject([
      { id: kata.id, reading: "かた、ほう", note: "note 1", tag: "polite" },
    ])
  })

  test("keeps the note after the clock was set back", async () => {
    const [item] = await itemsOf(await databaseWith(kata, { ...hou, createdAt: 5, updatedAt: 5 }))
    expect(item).toMatchObject({ note: "note 1", tag: "polite" })
  })

  test("as a kanji makes a row of its own", async () => {
    expect(await itemsOf(await databaseWith(kata, { ...hou, kind: "kanji" }))).toHaveLength(2)
  })
})

test("the list gives the newest first, and counts what it leaves out", async () => {
  const database = await databaseWith(savedItem(2), savedItem(3), savedItem(1))
  expect(await listItems(database, "", 2)).toEqual({
    items: [savedItem(3), savedItem(2)],
    total: 3,
  })
})

test("a note leaves its row in place", async () => {
  const database = await databaseWith(savedItem(1), savedItem(2))
  await annotateItem(database, "id-1", { note: "new", tag: "" })
  expect(await itemsOf(database)).toMatchObject([{ id: "id-2" }, { id: "id-1", note: "new" }])
})

test("a search gives the newest matches first, and counts what it leaves out", async () => {
  const database = await databaseWith(savedItem(2), savedItem(3), savedItem(1))
  expect(await listItems(database, "note", 2)).toEqual({
    items: [savedItem(3), savedItem(2)],
    total: 3,
  })
})

test("a note for an item that has gone is refused, not dropped in silence", async () => {
  const database = await databaseWith(savedItem(1))
  await removeAllItems(database)
  await expect(annotateItem(database, "id-1", { note: "a", tag: "" })).rejects.toThrow(/no longer/)
})

describe("search", () => {
  const ITEMS = [
    savedItem(1, {
      key: "猫",
      reading: "ねこ",
      glossSummary: "cat",
      note: "JLPT N5",
      tag: "École",
    }),
    savedItem(2, { key: "生", reading: "セイ、い.きる", glossSummary: "life", note: "100% a_b" }),
    savedItem(3, { key: "ガス代", reading: "ガスだい", note: `it's "<b>" [*?] \\ 👨‍👩‍👧` }),
    savedItem(4, { key: "天気", glossSummary: "weather", note: "ｶﾞｲﾄﾞ ＡＢＣ" }),
    savedItem(5, { key: "食べる", glossSummary: "to eat" }),
  ]

  test.each([
    ["eat", "食べる"],
    ["weath", "天気"],
    ["がいど", "天気"],
    ["abc", "天気"],
    ["ｶﾞｽ", "ガス代"],
    ["ecole", "猫"],
    ["猫", "猫"],
    ["ネコ", "猫"],
    ["CAT", "猫"],
    [" n5\u3000cat ", "猫"],
    ["Ｎ５", "猫"],
    ["école", "猫"],
    ["いきる", "生"],
    ["い.きる", "生"],
    ["せい", "生"],
    ["がすだい", "ガス代"],
    ["%", "生"],
    ["_", "生"],
    ...["'", '"', "<b>", "*", "?", "[", "]", "\\", "👨‍👩‍👧"].map((text) => [text, "ガス代"]),
  ])("%s finds only %s", async (search, key) => {
    expect(await itemsOf(await databaseWith(...ITEMS), search)).toMatchObject([{ key }])
  })

  test.each(["c_t", "c?t", "[a-z]", "' OR 1=1 --", "cat life", "猫".repeat(30_000)])(
    "finds nothing for what no item holds (%#)",
    async (search) => {
      expect(await itemsOf(await databaseWith(...ITEMS), search)).toEqual([])
    },
  )

  test("any note comes back unchanged, and is found by its own text", async () => {
    const database = await databaseWith(savedItem(1))
    const unit = fc.oneof(fc.constantFrom(..."*?[]^-%_'\"\\ßİｶﾞ"), fc.string({ unit: "grapheme" }))
    const property = fc.asyncProperty(fc.array(unit), async (parts) => {
      const note = parts.join("")
      await annotateItem(database, "id-1", { note, tag: "" })
      expect(await itemsOf(database, note)).toMatchObject([{ note }])
    })
    await fc.assert(property, { seed: 1, numRuns: 200 })
  })
})
