import { setTimeout as realPause } from "node:timers/promises"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { openSettings } from "expo-linking"
import { useIsFocused } from "expo-router"
import { AppState, Platform } from "react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { setUpTests } from "react-native-reanimated"
import sharp from "sharp"
import CameraScreen from "@/app/index"
import { CAMERA_PATIENCE_MS } from "@/lib/camera/tuning"
import ExpoKeepAwake from "@/node_modules/expo-keep-awake/src/ExpoKeepAwake"
import { importFromGallery, openInEditor } from "@/stores/capture"
import { useStoredBox } from "@/stores/detection-box"
import { useLivePrint } from "@/stores/live-print"
import { useLiveLookup } from "@/stores/lookup"
import { useModes } from "@/stores/modes"
import {
  answerWith,
  FAILURE,
  lineOf,
  loadModels,
  recognisePixels,
} from "@/tests/support/canned-recogniser"
import { PREVIEW, phoneCamera, resetPhoneCamera } from "@/tests/support/native/expo-camera"

jest.mock("expo-router", () => ({ router: {}, useIsFocused: jest.fn() }))
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }))
jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))
jest.mock("@/lib/ocr/recogniser", () => require("@/tests/support/canned-recogniser"))
jest.mock("@/lib/sharing/send", () => ({}))
jest.mock("@/lib/translation/connection", () => ({}))
jest.mock("@/stores/capture", () => ({ importFromGallery: jest.fn(), openInEditor: jest.fn() }))

setUpTests()

const button = (name) => screen.getByRole("button", { name })
const press = (name) => act(async () => void fireEvent.press(button(name)))
const preview = () => screen.queryByTestId("camera-view")
const shownText = () => screen.queryByTestId("recognised-text")?.props["aria-label"]
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

/** Moves the clock on in small steps, between which real files are read and written. */
async function until(happened) {
  for (let step = 0; step < 900 && !happened(); step++)
    await act(() => jest.advanceTimersByTimeAsync(10).then(() => realPause(3)))
  expect(happened()).toBeTruthy()
}

const moveBoxUp = () =>
  fireEvent(screen.getByLabelText("Detection box"), "accessibilityAction", {
    nativeEvent: { actionName: "up" },
  })

async function layOut() {
  await pass(0)
  const viewfinder = screen.queryByTestId("viewfinder")
  if (viewfinder) fireEvent(viewfinder, "layout", { nativeEvent: { layout: PREVIEW } })
  await pass(0)
}

async function openCamera(setUp = {}) {
  Object.assign(phoneCamera, setUp)
  render(<CameraScreen />)
  await layOut()
}

async function moveApp(state) {
  AppState.currentState = state
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state)
  })
  await layOut()
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  resetPhoneCamera()
  const paper = { width: 90, height: 160, channels: 3, background: "white" }
  phoneCamera.scene = await sharp({ create: paper }).png().toBuffer()
  AppState.currentState = "active"
  useIsFocused.mockReturnValue(true)
  useLiveLookup.getState().reset()
  useModes.setState({ mode: "word", direction: "auto" })
  useLivePrint.setState(useLivePrint.getInitialState())
  useStoredBox.setState(useStoredBox.getInitialState())
  answerWith(lineOf("日本語"))
})

describe("permission", () => {
  const permission = { granted: false, canAskAgain: true }
  const refusal = { granted: false, canAskAgain: false }

  test("is explained before it is asked for, and reading starts once it is given", async () => {
    await openCamera({ permission })
    expect(preview()).toBeNull()
    await press("Allow camera")
    await layOut()
    await until(() => screen.queryByText("nihongo"))
  })

  test("refused for good, it leads to the settings, and a change there is noticed", async () => {
    await openCamera({ permission, answer: refusal })
    await press("Allow camera")
    await press("Gallery")
    expect(importFromGallery).toHaveBeenCalled()
    await press("Open settings")
    expect(openSettings).toHaveBeenCalled()

    await moveApp("background")
    phoneCamera.permission = { granted: true }
    await moveApp("active")
    expect(preview()).not.toBeNull()
  })
})

describe("the camera", () => {
  test.each([
    ["busy", "The camera could not start"],
    ["dead", "The camera is not answering"],
    ["hung", "The camera is not answering"],
  ])("when %s, gives a message with Retry, and Gallery works", async (trouble, message) => {
    await openCamera({ trouble })
    await pass(CAMERA_PATIENCE_MS)
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(button("Shutter")).toBeDisabled()
    await press("Gallery")
    expect(importFromGallery).toHaveBeenCalled()

    phoneCamera.trouble = null
    await press("Retry")
    await layOut()
    await until(() => shownText() === "日本語")
  })

  test("is released in the background and under other screens, and resumes", async () => {
    await openCamera()
    await until(shownText)
    await moveApp("background")
    expect(preview()).toBeNull()
    await moveApp("active")
    expect(preview()).not.toBeNull()

    useIsFocused.mockReturnValue(false)
    screen.rerender(<CameraScreen />)
    const { frames } = phoneCamera
    await pass(2 * CAMERA_PATIENCE_MS)
    expect(preview()).toBeNull()
    expect(phoneCamera.frames).toBe(frames)
    expect(shownText()).toBe("日本語")
  })

  test("keeps the screen awake for as long as it runs", async () => {
    const { activate, deactivate } = ExpoKeepAwake
    await openCamera()
    expect([activate, deactivate].map(({ mock }) => mock.calls.length)).toEqual([1, 0])
    await moveApp("background")
    expect(deactivate).toHaveBeenCalledWith(activate.mock.lastCall[0])
  })

  test("reads the preview's frames, and Shutter takes the only photo, at once", async () => {
    await openCamera({ framesLate: 10 })
    await until(shownText)
    await press("Shutter")
    expect(phoneCamera.shots).toEqual([expect.objectContaining({ pictureSize: undefined })])
    await until(() => openInEditor.mock.lastCall)
    expect(openInEditor.mock.lastCall[0]).toMatchObject({ source: "photo", zoom: 1 })
  })

  test("zooms by itself up to its maximum, and again after a restart", async () => {
    await openCamera({ maxZoom: 3 })
    for (const factor of [2, 3, 1, 2]) {
      await press(/^Zoom/)
      await pass(1000)
      expect(preview().props.zoom).toBe(factor)
    }
    expect(screen.getByTestId("preview")).toHaveAnimatedStyle({ transform: [{ scale: 1 }] })
    await moveApp("background")
    await moveApp("active")
    expect(preview().props.zoom).toBe(2)

    await moveApp("background")
    await press(/^Zoom/)
    await pass(1000)
    await moveApp("active")
    await pass(1000)
    expect(button("Zoom, 3×")).toBeOnTheScreen()
  })

  test("without the patch, reads silent photos of one size and enlarges the preview", async () => {
    await openCamera({ patched: false })
    await until(shownText)
    await press(/^Zoom/)
    await pass(200)
    expect(screen.getByTestId("preview")).toHaveAnimatedStyle({ transform: [{ scale: 2 }] })
    expect(preview().props).toMatchObject({ zoom: 0, animateShutter: false })
    await press("Shutter")
    await until(() => openInEditor.mock.lastCall)
    for (const shot of phoneCamera.shots) {
      expect(shot).toMatchObject({ shutterSound: false, pictureSize: "3840x2160" })
    }
  })

  test("has a torch button only where there is a torch", async () => {
    await openCamera()
    await press("Turn the torch on")
    expect(preview().props.enableTorch).toBe(true)

    screen.unmount()
    const tablet =
      Platform.OS === "ios" && jest.spyOn(Platform, "isPad", "get").mockReturnValue(true)
    await openCamera({ hasTorch: false })
    expect(button("Shutter")).toBeEnabled()
    expect(screen.queryByLabelText(/torch/)).toBeNull()
    if (tablet) tablet.mockRestore()
  })
})

describe("reading", () => {
  test("the preview shows while the models load, and Retry follows if they fail", async () => {
    let refuse = (_error) => {}
    loadModels.mockReturnValueOnce(
      new Promise((_, reject) => {
        refuse = reject
      }),
    )
    await openCamera()
    expect(preview()).not.toBeNull()
    expect(screen.getByText("Getting ready to read…")).toBeOnTheScreen()

    await act(async () => refuse(new Error("The text reader could not be loaded.")))
    expect(screen.getByText("The text reader could not be loaded.")).toBeOnTheScreen()
    await press("Retry")
    await until(() => shownText() === "日本語")
    expect(screen.queryByText("The text reader could not be loaded.")).toBeNull()
  })

  test("a failed recognition keeps the results, and the next good frame clears it", async () => {
    await openCamera()
    await until(shownText)
    answerWith(FAILURE)
    await until(() => useLiveLookup.getState().status === "error")
    expect(screen.getByText("The text could not be recognised.")).toBeOnTheScreen()
    expect(screen.getByText("nihongo")).toBeOnTheScreen()
    answerWith(lineOf("日本語"))
    await until(() => useLiveLookup.getState().status === "shown")
  })

  test("a tap on the print picks its word, and one beside the print lets it go", async () => {
    answerWith(lineOf("日本語を話す"))
    await openCamera()
    await until(shownText)
    const tapAt = (x, y) =>
      act(() =>
        fireGestureHandler(getByGestureTestId("preview-tap"), [
          { x: x * PREVIEW.width, y: y * PREVIEW.height },
        ]),
      )
    tapAt(0.8, 0.5)
    expect(screen.getByRole("button", { selected: true })).toHaveTextContent(/^話す/)
    expect(screen.getByTestId("lit-word", { includeHiddenElements: true })).toBeTruthy()
    tapAt(0.8, 0.2)
    expect(screen.queryByRole("button", { selected: true })).toBeNull()
  })

  test("the next frame is tried at the last one's turn", async () => {
    answerWith({ ...lineOf("日本語"), turn: 90 })
    await openCamera()
    await until(() => recognisePixels.mock.calls.length > 1)
    expect(recognisePixels.mock.calls.map((call) => call[2].likelyTurn)).toEqual([undefined, 90])
  })

  test("a slow recognition after the box has moved says so, until it is done", async () => {
    await openCamera()
    await until(shownText)
    expect(screen.queryByText("Reading")).toBeNull()
    let answer = (_result) => {}
    answerWith(
      new Promise((resolve) => {
        answer = resolve
      }),
    )
    moveBoxUp()
    await until(() => screen.queryByText("Reading"))
    expect(screen.queryByTestId("found-line")).toBeNull()
    answer(lineOf("東京"))
    await until(() => shownText() === "東京")
    expect(screen.queryByText("Reading")).toBeNull()
  })

  test("a launch with Vertical as the default leaves the box as it was left", async () => {
    useModes.setState({ direction: "vertical" })
    await openCamera()
    await until(shownText)
    expect(useStoredBox.getState().box).toEqual(useStoredBox.getInitialState().box)
  })

  test.each([
    ["mode", () => fireEvent.press(screen.getByRole("radio", { name: "Kanji" }))],
    ["direction", () => fireEvent.press(screen.getByRole("radio", { name: "Horizontal" }))],
    ["box", moveBoxUp],
  ])("a result that arrives after the %s changed is dropped", async (_, change) => {
    let answer = (_result) => {}
    answerWith(
      new Promise((resolve) => {
        answer = resolve
      }),
    )
    await openCamera()
    await until(() => recognisePixels.mock.lastCall)
    expect(useLiveLookup.getState().status).toBe("recognising")
    change()
    answerWith(lineOf("京都"))
    answer(lineOf("東京"))
    await until(shownText)
    expect(shownText()).toBe("京都")
  })
})
