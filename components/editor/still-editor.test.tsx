import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { WHOLE } from "@/lib/geometry/rect"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import { useEditor } from "@/stores/editor"
import { useModes } from "@/stores/modes"
import { saveEntry } from "@/stores/saved"
import {
  answerWith,
  EMPTY,
  FAILURE,
  lineOf,
  ModelsUnavailable,
  recognise,
  VERTICAL_TOKYO,
} from "@/tests/support/canned-recogniser"
import { StillEditor } from "./still-editor"

jest.mock("@/lib/ocr/recogniser", () => require("@/tests/support/canned-recogniser"))
jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))
jest.mock("@/stores/saved", () => ({ saveEntry: jest.fn() }))
jest.mock("expo-router", () => ({ useIsFocused: () => true }))

/** A picture of 300 by 100 points, whose top left corner stands at (20, 60). */
const PICTURE = { size: { width: 900, height: 300 }, previewUri: "file:///preview.jpg" }
const LAYOUT = { width: 340, height: 200 }
const CAPTURE = { id: "capture", source: "import", imageUri: "file:///page.jpg", cropRect: WHOLE }

const button = (name) => screen.getByRole("button", { name })
const press = (name) => act(async () => fireEvent.press(button(name)))
const choose = (name) => act(async () => fireEvent.press(screen.getByRole("radio", { name })))
const shownText = () => screen.queryByTestId("recognised-text")?.props["aria-label"]
const touch = (gesture, x) =>
  act(async () => fireGestureHandler(getByGestureTestId(gesture), Array(2).fill({ x, y: 110 })))

async function recogniseAs(answer) {
  answerWith(answer)
  await press("Recognise")
}

beforeEach(async () => {
  jest.clearAllMocks()
  useModes.setState({ mode: "word", direction: "auto" })
  render(<StillEditor capture={CAPTURE} picture={PICTURE} />)
  fireEvent(screen.getByTestId("stage"), "layout", { nativeEvent: { layout: LAYOUT } })
  // The picture takes its place in the frames that follow.
  for (const _ of [1, 2]) await act(() => new Promise(requestAnimationFrame))
})

test("nothing is read before Recognise; after it, a new direction reads again", async () => {
  await choose("Horizontal")
  expect(recognise).not.toHaveBeenCalled()
  await recogniseAs(lineOf("京東"))
  answerWith(VERTICAL_TOKYO)
  await choose("Vertical")
  expect(recognise).toHaveBeenLastCalledWith(CAPTURE.imageUri, WHOLE, "vertical", expect.anything())
  expect(shownText()).toBe("東京")
})

test("an empty crop says so, and there is nothing to copy, send or save", async () => {
  await recogniseAs(EMPTY)
  expect(screen.getByText(/^No Japanese text detected/)).toBeOnTheScreen()
  for (const name of ["Copy", "Send", "Save entry"]) expect(button(name)).toBeDisabled()
})

test.each([
  [FAILURE, "The text could not be recognised."],
  [new ModelsUnavailable("The text reader could not be loaded."), /could not be loaded/],
  [new TooMuchText(), /Crop to the part/],
])("a failure keeps the results, and Retry reads again: %s", async (failure, message) => {
  await recogniseAs(VERTICAL_TOKYO)
  await recogniseAs(failure)
  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(shownText()).toBe("東京")
  answerWith(lineOf("日本語"))
  await press("Retry")
  expect(screen.queryByText(message)).toBeNull()
  expect(shownText()).toBe("日本語")
})

test("Cancel stops a slow recognition, keeps the results and drops its late answer; the crop still leads", async () => {
  await recogniseAs(VERTICAL_TOKYO)
  const slow = {}
  await recogniseAs(new Promise((resolve) => Object.assign(slow, { resolve })))
  await waitFor(() => button("Cancel"), { timeout: 20_000 })
  await press("Cancel")
  expect(recognise.mock.lastCall[3].signal.aborted).toBe(true)
  await act(async () => slow.resolve(lineOf("日本語")))
  expect(shownText()).toBe("東京")

  answerWith(lineOf("京都"))
  await press("Crop to view")
  expect(shownText()).toBe("京都")
})

test("a photo is read at once", async () => {
  answerWith(lineOf("日本語"))
  screen.rerender(<StillEditor capture={{ ...CAPTURE, source: "photo" }} picture={PICTURE} />)
  await waitFor(() => expect(shownText()).toBe("日本語"))
})

test("a sideways picture is turned upright, unless the user has turned it", async () => {
  await recogniseAs({ ...lineOf("日本語"), turn: 90 })
  expect(useEditor.getState().turn).toBe(90)
  await press("Rotate")
  await press("Recognise")
  expect(recognise.mock.lastCall[3].likelyTurn).toBe(180)
  expect(useEditor.getState().turn).toBe(180)
})

test("Save entry saves the word that was tapped on the picture", async () => {
  await recogniseAs(lineOf("本を読む"))
  expect(button("Save entry")).toBeDisabled()
  await touch("picture-tap", 290)
  await press("Save entry")
  expect(saveEntry).toHaveBeenCalledWith(expect.objectContaining({ surface: "読む" }), "本を読む")
})

test("a doubtful character offers its runners-up, and the lookup follows the choice", async () => {
  const misread = lineOf("週未")
  Object.assign(misread.blocks[0].characters[1], { confidence: 0.5, runnersUp: ["末"] })
  await recogniseAs(misread)
  await press("Correct 未")
  await choose("末")
  expect(shownText()).toBe("週末")
  expect(screen.getByText(/weekend/)).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /^Correct/ })).toBeNull()
})

test("holding a character that the model was sure of offers its voiced forms too", async () => {
  await recogniseAs(lineOf("ビザ"))
  await touch("picture-hold", 90)
  await choose("ピ")
  expect(screen.getByText(/pizza/)).toBeOnTheScreen()
})

test("a character can be typed, added and deleted, and Recognise keeps all three", async () => {
  async function type(text) {
    await press("Type or add")
    fireEvent.changeText(screen.getByLabelText("Printed characters"), text)
    await press("Correct")
  }
  await recogniseAs(lineOf("木買た一"))
  await touch("picture-hold", 290)
  await press("Delete")
  await touch("picture-hold", 130)
  await type("買っ")
  await touch("picture-hold", 50)
  await type("本")
  expect(shownText()).toBe("本買った")
  await recogniseAs(lineOf("木買た一"))
  expect(shownText()).toBe("本買った")
})
