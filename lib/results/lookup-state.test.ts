import fc from "fast-check"
import { createStore } from "zustand"
import { lookupState } from "./lookup-state"

/** A store whose dictionary answers only when told to. Each character of a text is a row. */
function setUp() {
  const choices = { mode: "word" }
  const asked = []
  const rowsOf = (text) =>
    [...text].map((id, start) => ({ start, end: start + 1, entry: { id, readings: [] } }))
  const findWords = (text) =>
    new Promise((resolve, reject) => {
      asked.push({ answer: () => resolve(rowsOf(text)), refuse: reject })
    })
  const findKanji = async (text) =>
    [...text.matchAll(/\p{sc=Han}/gu)].map(({ 0: literal, index }) => ({
      literal,
      start: index,
      end: index + 1,
    }))
  const store = createStore(lookupState({ findWords, findKanji, currentMode: () => choices.mode }))
  const answered = (lookup) => {
    asked.at(-1).answer()
    return lookup
  }
  const now = store.getState
  return { store, now, asked, choices, answered, shown: (text) => answered(now().show(text)) }
}

test("goes from idle through recognising and lookingUp to shown", async () => {
  const { store, now, shown } = setUp()
  const states = new Set([now().status])
  store.subscribe(({ status }) => states.add(status))
  now().beginRecognising()
  await shown("東京")
  expect([...states]).toEqual(["idle", "recognising", "lookingUp", "shown"])
})

test.each(["", " \n"])("%j is no text, and the dictionary is not asked", async (text) => {
  const { now, asked } = setUp()
  await now().show(text)
  expect(now()).toMatchObject({ status: "noText", findings: { text: "", rows: [] } })
  expect(asked).toEqual([])
})

test("recognising and looking up leave the results on screen", async () => {
  const { now, shown } = setUp()
  await shown("東京")
  const { findings } = now()
  now().beginRecognising()
  expect(now()).toMatchObject({ status: "recognising", findings })
  now().settle()
  expect(now().status).toBe("shown")
  now().show("大阪")
  now().settle()
  expect(now()).toMatchObject({ status: "lookingUp", findings })
})

test("a failed recognition keeps the results, and its message lasts until one works", async () => {
  const { now, shown } = setUp()
  await shown("東京")
  now().fail()
  expect(now()).toMatchObject({ status: "error", findings: { text: "東京" } })
  now().beginRecognising()
  expect(now().failure).toBe("The text could not be recognised.")
  now().dismissFailure()
  expect(now()).toMatchObject({ status: "shown", failure: null })
})

test("a failed lookup keeps the results, and only another lookup clears it", async () => {
  const { now, asked, shown, answered } = setUp()
  await shown("東京")
  const lookup = now().show("大阪")
  asked[1].refuse(new Error("disk I/O error"))
  await lookup
  now().dismissFailure()
  expect(now()).toMatchObject({ status: "error", findings: { text: "東京" } })
  await answered(now().lookUpAgain())
  expect(now()).toMatchObject({ status: "shown", failure: null, findings: { text: "大阪" } })
})

test("the last text asked for wins, in whatever order the answers come", () =>
  fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), async (order) => {
      const { now, asked } = setUp()
      const lookups = ["一", "二", "三", "四"].map((text) => now().show(text))
      for (const index of order) {
        asked[index].answer()
        await lookups[index]
        expect([undefined, "四"]).toContain(now().findings?.text)
      }
      expect(now()).toMatchObject({ status: "shown", findings: { text: "四" } })
    }),
    { seed: 1, numRuns: 30 },
  ))

test("an answer does not end or mend a recognition that began after it was asked for", async () => {
  const { now, answered } = setUp()
  const first = now().show("東京")
  now().beginRecognising()
  await answered(first)
  expect(now().status).toBe("recognising")

  const second = now().show("大阪")
  now().fail("The models could not be loaded.")
  await answered(second)
  expect(now()).toMatchObject({ status: "error", failure: "The models could not be loaded." })
})

test("a change of mode looks up the newest text, even one that is not shown yet", async () => {
  const { now, choices, shown, answered } = setUp()
  await shown("東京")
  now().show("大阪")
  choices.mode = "kanji"
  await answered(now().lookUpAgain())
  expect(now().findings).toMatchObject({ text: "大阪", mode: "kanji" })
})

test("reset drops a lookup that is still running", async () => {
  const { now, answered } = setUp()
  const lookup = now().show("東京")
  now().reset()
  await answered(lookup)
  expect(now()).toMatchObject({ status: "idle", findings: null })
})

test("a pick follows its print as the text drifts, and waits for it to come back", async () => {
  const { now, shown } = setUp()
  await shown("東京へ行く電車")
  now().pickAt(3)
  const { tapped } = now()
  await shown("へ往く電車に乗る")
  expect(now().picked).toBe(now().findings.rows[1])
  await shown("大阪で会う")
  expect(now().picked).toBeNull()
  await shown("京へ往く電車に")
  expect(now().picked).toBe(now().findings.rows[2])
  expect(now().tapped).toBe(tapped)
})

test("a pick outlasts a mode that has no row for it", async () => {
  const { now, choices, shown, asked } = setUp()
  await shown("東京へ行く")
  now().pickAt(2)
  for (const [mode, picked] of [
    ["kanji", null],
    ["word", now().picked],
  ]) {
    choices.mode = mode
    await now().lookUpAgain()
    expect(now().picked).toBe(picked)
  }
  expect(asked).toHaveLength(1)
})

test("a second tap on the picked word asks for it to be shown again", async () => {
  const { now, shown } = setUp()
  await shown("東京へ行く")
  now().pickAt(3)
  const { tapped } = now()
  now().pickAt(3)
  expect(now().tapped).not.toBe(tapped)
})

test("a lone row is picked by itself", async () => {
  const { now, shown } = setUp()
  await shown("生")
  expect(now().picked).toMatchObject({ start: 0, end: 1 })
})
