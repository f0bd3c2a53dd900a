import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library"
import EntryScreen from "@/app/entry"
import { lookUpWords } from "@/lib/lookup/words"
import { copyText } from "@/lib/sharing/copy"
import { openEntry, openKanjiAt } from "@/stores/entries"
import { saveEntry } from "@/stores/saved"
import { getDictionary } from "@/tests/support/bundled-database"

jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))
jest.mock("@/hooks/useIsSaved", () => ({ useIsSaved: () => false }))
jest.mock("@/lib/sharing/copy", () => ({ copyText: jest.fn() }))
jest.mock("@/stores/saved", () => ({ saveEntry: jest.fn() }))

const ROUTES = { index: () => null, entry: EntryScreen }
const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })))
const expectTexts = (...texts) => {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen()
}

async function openLastWordOf(text) {
  renderRouter(ROUTES)
  const word = (await lookUpWords(await getDictionary(), text)).at(-1)
  await act(async () => openEntry(word, text))
  return word
}

test("a word shows its reading, romaji, senses, part of speech and conjugation", async () => {
  const word = await openLastWordOf("寿司を食べました")
  expect(screen.getByRole("heading", { name: "食べる" })).toBeOnTheScreen()
  expectTexts("たべる", "taberu", "to eat", /transitive/i)
  expectTexts("食べました", "たべました", "tabemashita", "polite", "past")

  await press("Copy")
  expect(copyText).toHaveBeenCalledWith("食べる")
  await press("Save")
  expect(saveEntry).toHaveBeenLastCalledWith(word, "寿司を食べました")
})

test("a kanji in a word opens its own detail, and Back returns to the word", async () => {
  await openLastWordOf("私は学生")
  await press(/life, genuine/)
  expectTexts("5 strokes", "School grade 1", "セイ", "ショウ", "い.きる", /life/)
  await press("Save")
  expect(saveEntry).toHaveBeenLastCalledWith(
    expect.objectContaining({ literal: "生", start: 2, end: 4 }),
    "私は学生",
  )

  await press("Back")
  expectTexts("がくせい")
  expect(screen.queryByText("5 strokes")).toBeNull()
})

test("a kanji of the large headword opens too, and its kana do not", async () => {
  await openLastWordOf("寿司を食べました")
  expect(screen.getAllByRole("button", { name: /^Look up/ })).toHaveLength(1)
  await press("Look up 食")
  expectTexts("9 strokes")
})

test("a name says what it names, and the sense meant is marked", async () => {
  const word = await openLastWordOf("寿司を食べました")
  expect(screen.getAllByText("Likeliest here")).toHaveLength(1)
  await act(async () => openEntry({ ...word, nameKind: "station" }, ""))
  expectTexts("Station")
})

test("another reading of the same spot is one tap away", async () => {
  await openLastWordOf("私は学生")
  await press(/がくしょう/)
  expect(screen.getByRole("heading", { name: "学生" })).toBeOnTheScreen()
  expectTexts("Heian-period student of government administration")
})

test("a kanji with no entry still has a page", async () => {
  renderRouter(ROUTES)
  await act(() => openKanjiAt(0, "鿕"))
  expect(screen.getByRole("heading", { name: "鿕" })).toBeOnTheScreen()
  expectTexts("The dictionary has no entry for this kanji.")
})

test("opened with nothing to show, it goes to the camera", () => {
  renderRouter(ROUTES, { initialUrl: "/entry?visit=gone" })
  expect(screen).toHavePathname("/")
})
