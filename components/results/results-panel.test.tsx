import { act, fireEvent, render, screen, within } from "@testing-library/react-native"
import { router } from "expo-router"
import { copyText } from "@/lib/sharing/copy"
import { sendText } from "@/lib/sharing/send"
import { useVisits } from "@/stores/entries"
import { useEditorLookup } from "@/stores/lookup"
import { useModes } from "@/stores/modes"
import { useSettings } from "@/stores/settings"
import { getDictionary } from "@/tests/support/bundled-database"
import { translate, translator } from "@/tests/support/test-translator"
import { ResultsPanel } from "./results-panel"

jest.mock("expo-router", () => ({ router: { push: jest.fn() } }))
jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))
jest.mock("@/lib/sharing/copy", () => ({ copyText: jest.fn() }))
jest.mock("@/lib/sharing/send", () => ({ sendText: jest.fn() }))
jest.mock("@/lib/translation/connection", () => ({ isOffline: async () => false }))
jest.mock("@/lib/translation/translate", () => require("@/tests/support/test-translator"))

const lookup = useEditorLookup.getState
const show = (text) => act(() => lookup().show(text))
const rows = () => screen.queryAllByTestId("result-row")
const button = (name) => screen.getByRole("button", { name })
const press = (element) => act(async () => void fireEvent.press(element))
const inText = (text) => within(screen.getByTestId("recognised-text")).getAllByText(text)
const furigana = () => screen.getAllByTestId("furigana").map(({ props }) => props.children)
const opened = () => useVisits.getState().visits.at(-1)

async function panelWith(text, props = {}) {
  render(<ResultsPanel lookup={useEditorLookup} idleMessage="Point at print." {...props} />)
  await show(text)
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  lookup().reset()
  useVisits.setState({ visits: [] })
  useSettings.setState(useSettings.getInitialState())
  useModes.setState({ mode: "word" })
})

describe("Word mode", () => {
  test("gives each word its reading, romaji and meaning, in the text's order", async () => {
    await panelWith("日本語を話す")
    expect(rows()).toHaveLength(2)
    expect(rows()[0]).toHaveTextContent(/^日本語にほんごnihongoJapanese \(language\)/)
    expect(rows()[1]).toHaveTextContent(/^話すはなすhanasuto (talk|speak)/)

    act(() => useSettings.setState({ showRomaji: false }))
    expect(screen.queryByText(/nihongo/)).toBeNull()
  })

  test("explains a conjugated form", async () => {
    await panelWith("食べさせられなかった")
    expect(rows()[0]).toHaveTextContent(
      /^食べる.*たべさせられなかった · causative, passive.*, negative, past$/,
    )
  })

  test("opens a row's detail once for a double tap, with no text in the route", async () => {
    await panelWith("日本語を話す")
    await press(rows()[1])
    await press(rows()[1])
    expect(opened()).toMatchObject({ result: { surface: "話す" }, sourceText: "日本語を話す" })
    expect(router.push.mock.calls).toEqual([
      [{ pathname: "/entry", params: { visit: opened().id } }],
    ])
  })

  test("looks up a kanji that is in no word on its own", async () => {
    await panelWith("猫と龘")
    await press(button("Look up 龘"))
    expect(opened().result).toMatchObject({ literal: "龘", start: 2, end: 3 })
  })

  test("draws only the rows in view of a whole page", async () => {
    const kanji = Array.from({ length: 900 }, (_, at) => String.fromCharCode(0x4e00 + 7 * at))
    await panelWith(kanji.join("、"))
    expect(lookup().findings.rows.length).toBeGreaterThan(100)
    expect(rows().length).toBeLessThan(40)
  })

  test("sets furigana over the kanji only, and copies none", async () => {
    await panelWith("お茶とパンを食べました")
    expect(furigana()).toEqual(["ちゃ", "た"])
    await press(button("Copy"))
    expect(copyText).toHaveBeenCalledWith("お茶とパンを食べました")
  })

  test("a tap in the text picks a word and lists its senses, and a second opens it", async () => {
    await panelWith("日本語を話す")
    await press(inText("話")[0])
    expect(rows()[1]).toBeSelected()
    expect(rows()[1]).toHaveTextContent(/1to (talk|speak).*2to (talk|speak|tell)/)
    expect(router.push).not.toHaveBeenCalled()
    await press(inText("す")[0])
    expect(opened().result.surface).toBe("話す")
  })

  test("a particle has a row only while it is picked, or when it is all there is", async () => {
    await panelWith("日本語を話す")
    await press(button("Look up を"))
    expect(rows()).toHaveLength(3)
    expect(screen.getByRole("button", { selected: true })).toHaveTextContent(/^を.*direct object/)
    await press(inText("話")[0])
    expect(rows()).toHaveLength(2)
    await show("です")
    expect(rows()).toHaveLength(1)
  })

  test("a repeated word has one row, which tells of the place that is picked", async () => {
    await panelWith("肉を食べた。魚も食べます。")
    expect(rows()).toHaveLength(3)
    await press(inText("べます")[0])
    expect(rows()[1]).toBeSelected()
    expect(rows()[1]).toHaveTextContent(/たべます/)
  })

  test("a close call shows both words before its row is picked", async () => {
    await panelWith("私は学生")
    expect(screen.queryByRole("button", { name: /^Or 学生/ })).toBeNull()
    const { findings } = lookup()
    const words = findings.words.map((word) => ({ ...word, closeCall: word.surface === "学生" }))
    act(() => useEditorLookup.setState({ findings: { ...findings, words, rows: words } }))
    expect(button(/^Or 学生 がくしょう/)).toBeVisible()
    expect(furigana()).toEqual(["わたし", "がくせい?"])
  })

  test("a chosen alternative takes the row, the furigana and the pick, and outlasts drift", async () => {
    await panelWith("私は学生です")
    await press(inText("学生")[0])
    await press(button(/^Or 学生 がくしょう, Heian/))
    expect(rows()[1]).toHaveTextContent(/がくしょう.*Heian/)
    await show("は学生ですが")
    expect(furigana()).toEqual(["がくしょう"])
    expect(lookup().picked.entry.readings[0]).toBe("がくしょう")
    await press(button(/^Or 学生 がくせい/))
    expect(furigana()).toEqual(["がくせい"])
  })

  test("what a shorter alternative leaves over is looked up", async () => {
    await panelWith("日本語を話す")
    await press(inText("日本語")[0])
    await press(button(/^Or 日本 /))
    const spans = lookup().findings.rows.map(({ start, end }) => [start, end])
    expect(spans).toEqual([
      [0, 2],
      [2, 3],
      [3, 4],
      [4, 6],
    ])
  })
})

describe("Kanji mode", () => {
  const chooseKanji = () => act(async () => useModes.setState({ mode: "kanji" }))

  test("looks the text up again, with one row for each distinct kanji", async () => {
    await panelWith("生きて生まれた鿕")
    await chooseKanji()
    expect(rows()).toHaveLength(2)
    expect(furigana()).toEqual(["い", "う"])
    expect(rows()[0]).toHaveTextContent(/^生life.*Onセイ、ショウKunい\.きる/)
    expect(rows()[1]).toHaveTextContent("鿕The dictionary has no entry for this kanji.")
  })

  test("says when there is no kanji", async () => {
    await panelWith("ありがとう")
    await chooseKanji()
    expect(screen.getByText("No kanji found in the selection.")).toBeVisible()
    expect(button("Copy")).toBeEnabled()
  })
})

describe("states", () => {
  test("Copy and Send take the exact text, and are disabled without one", async () => {
    await panelWith("「東京」\n大阪")
    await press(button("Copy"))
    await press(button("Send"))
    expect([copyText.mock.calls, sendText.mock.calls]).toEqual([
      [["「東京」\n大阪"]],
      [["「東京」\n大阪"]],
    ])

    await show("")
    act(() => lookup().beginRecognising())
    expect(
      screen.getByText("No Japanese text detected — try enlarging the box or zooming in."),
    ).toBeVisible()
    expect(button("Copy")).toBeDisabled()
    expect(button("Send")).toBeDisabled()
  })

  test("a failed recognition keeps the rows and offers the screen's Retry", async () => {
    const onRetry = jest.fn()
    await panelWith("東京", { onRetry })
    act(() => lookup().fail())
    expect(screen.getByText("The text could not be recognised.")).toBeVisible()
    expect(rows()[0]).toHaveTextContent(/Tokyo/)
    await press(button("Retry"))
    expect(onRetry).toHaveBeenCalledTimes(1)
  })

  test("after a failed lookup, Retry asks the dictionary again", async () => {
    getDictionary.mockRejectedValueOnce(new Error("disk I/O error"))
    await panelWith("東京")
    expect(screen.getByText("The dictionary could not be read.")).toBeVisible()
    await press(button("Retry"))
    expect(rows()[0]).toHaveTextContent(/Tokyo/)
    expect(screen.queryByText("Retry")).toBeNull()
  })
})

describe("in the editor", () => {
  test("a tap picks a row and offers its detail", async () => {
    await panelWith("私は学生", { pickable: true })
    await press(rows()[1])
    expect(lookup().picked.surface).toBe("学生")
    expect(rows()[1]).toBeSelected()
    expect(router.push).not.toHaveBeenCalled()

    await press(button("Details"))
    expect(opened().result.surfaceReading).toBe("がくせい")
  })

  test("a doubtful character reports its place, and the rest of its word picks", async () => {
    const onCorrect = jest.fn()
    await panelWith("😀日本語を話す", { pickable: true, doubtful: new Set([4]), onCorrect })
    await press(button("Correct 語"))
    expect(onCorrect.mock.calls).toEqual([[4]])
    await press(inText("日本")[0])
    expect(lookup().picked.surface).toBe("日本語")
  })
})

describe("Translate phrase", () => {
  const optIn = () => act(() => useSettings.setState({ onlineTranslation: true }))

  test("is opt-in, runs only when tapped, and is not shown beside another text", async () => {
    translator.resolves("I speak Japanese.")
    await panelWith("日本語を話す")
    expect(screen.queryByText("Translate phrase")).toBeNull()
    optIn()
    expect(translate).not.toHaveBeenCalled()
    await press(button("Translate phrase"))
    expect(screen.getByText("I speak Japanese.")).toBeVisible()
    await show("東京")
    expect(screen.queryByText("I speak Japanese.")).toBeNull()
  })

  test("a timeout leaves the dictionary's rows as they were", async () => {
    translator.delays(9000, "Too late")
    await panelWith("東京")
    optIn()
    await press(button("Translate phrase"))
    await act(async () => jest.advanceTimersByTime(9000))
    expect(screen.getByText("Translation timed out — try again.")).toBeVisible()
    expect(screen.queryByText("Too late")).toBeNull()
    expect(lookup().status).toBe("shown")
    expect(rows()[0]).toHaveTextContent(/Tokyo/)
  })
})
