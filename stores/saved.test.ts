import Toast from "react-native-toast-message"
import { getDatabase } from "@/db/connection"
import { listItems } from "@/db/saved-queries"
import { showToast } from "@/lib/toast"
import { savedDatabase } from "@/tests/support/database-files"
import { wordMatch } from "@/tests/support/saved-items"
import { annotateSaved, clearSaved, deleteSaved, saveEntry } from "./saved"

jest.mock("expo-router", () => ({}))
jest.mock("@paralleldrive/cuid2", () => ({}))
jest.mock("@/lib/haptics", () => ({ tapFeedback() {} }))
jest.mock("@/db/connection", () => ({ getDatabase: jest.fn() }))
jest.mock("react-native-toast-message", () => ({ show: jest.fn() }))

const CAT = wordMatch("猫", "ねこ", "cat")
let diskIsFull = false

const items = async () => (await listItems(await getDatabase(), "", 100)).items
const shown = () => Toast.show.mock.lastCall[0]
const lastToast = () => shown().text1 ?? shown().props.offer.message

function tapToastAction() {
  const { props, onHide } = shown()
  onHide()
  return props.offer.onPress()
}

beforeEach(async () => {
  jest.useFakeTimers()
  diskIsFull = false
  const database = savedDatabase((run) => async (sql, params) => {
    if (diskIsFull && !sql.startsWith("select")) throw new Error("database or disk is full")
    return run(sql, params)
  })
  getDatabase.mockResolvedValue(database)
  await clearSaved()
})

async function saveThree() {
  for (const key of ["一", "二", "三"]) {
    jest.advanceTimersByTime(1000)
    await saveEntry(wordMatch(key, "かず", "number"), key)
    await annotateSaved((await items())[0].id, { note: `about ${key}`, tag: "numbers" })
  }
  return items()
}

test("a saved entry gets a UUID and the text that it came from", async () => {
  await saveEntry(CAT, "猫がいる")
  expect(lastToast()).toBe("Saved")
  const id = expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  expect(await items()).toMatchObject([{ id, key: "猫", sourceText: "猫がいる", note: "" }])
})

test("trimming the source text gives a warning", async () => {
  await saveEntry(CAT, "猫".repeat(301))
  expect(lastToast()).toBe("Saved. The source text was trimmed to 300 characters.")
})

test("a save that fails says so, and the next one works", async () => {
  diskIsFull = true
  await saveEntry(CAT, "猫")
  expect(lastToast()).toBe("Could not save — free some storage and try again.")
  diskIsFull = false
  await saveEntry(CAT, "猫")
  expect(await items()).toHaveLength(1)
})

test("one Undo brings back every row of several quick deletes, whole and in order", async () => {
  const before = await saveThree()
  await Promise.all([...before, before[0]].map(({ id }) => deleteSaved(id)))
  expect(await items()).toEqual([])
  expect(lastToast()).toBe("Deleted 3 items")
  await tapToastAction()
  expect(await items()).toEqual(before)
})

test("Undo leaves alone a delete whose toast has gone", async () => {
  const [first, ...others] = await saveThree()
  await deleteSaved(first.id)
  shown().onHide()
  await deleteSaved(others[0].id)
  expect(lastToast()).toBe("Deleted 二")
  await tapToastAction()
  expect(await items()).toEqual(others)
})

test("an Undo that fails can be tried again", async () => {
  const before = await saveThree()
  await deleteSaved(before[1].id)
  diskIsFull = true
  await tapToastAction()
  expect(lastToast()).toMatch(/^Could not undo/)
  diskIsFull = false
  await tapToastAction()
  expect(await items()).toEqual(before)
})

test("Undo outlasts another message", async () => {
  const before = await saveThree()
  await deleteSaved(before[0].id)
  showToast("Saved")
  expect(shown()).toMatchObject({ text1: "Saved", props: { offer: { message: "Deleted 三" } } })
  await tapToastAction()
  expect(await items()).toEqual(before)
})

test("clearing the list takes its Undo away", async () => {
  await deleteSaved((await saveThree())[0].id)
  await clearSaved()
  expect(shown().props.offer).toBeUndefined()
})

test("a meaning that does not fit gives a warning", async () => {
  await saveEntry(wordMatch("方", "ほう", "direction ".repeat(19).trim()), "方")
  expect(lastToast()).toBe("Saved")
  await saveEntry(wordMatch("方", "がた", "honorific plural"), "方")
  expect(lastToast()).toBe("Saved. The meanings were trimmed to 200 characters.")
})
