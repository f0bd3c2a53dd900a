import { cpSync, readdirSync } from "node:fs"
import path from "node:path"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { NativeModules, Platform } from "react-native"
import { FRAME_INTERVAL_MS } from "@/lib/live/tuning"
import { useStoredBox } from "@/stores/detection-box"
import { useLiveLookup } from "@/stores/lookup"
import {
  holdPhone,
  layPhoneFlat,
  phoneCamera,
  resetPhoneCamera,
} from "@/tests/support/native/expo-camera"
import { SHARE_LINK, share } from "@/tests/support/native/expo-sharing"
import { phoneRuntime } from "@/tests/support/native/onnxruntime"
import { CACHE, DOCUMENTS } from "@/tests/support/native/phone"
import {
  acceptancePicture,
  expectNothingLeftBehind,
  expectText,
  goBack,
  launch,
  layOut,
  moveApp,
  openCamera,
  openLink,
  press,
  sceneOf,
} from "./whole-app"
import { callsOffTheUiThread, expectSoundWorklets } from "./worklets"

jest.mock("react-native-reanimated", () => require("./worklets").recordingReanimated())
jest.setTimeout(120_000)

const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")]
// One frame follows another at once.
FRAME_INTERVAL_MS.normal = 0

/** Holds a word whichever way the phone is turned. */
const ROOMY_BOX = { x: 0.1, y: 0.15, w: 0.8, h: 0.7 }

beforeEach(async () => {
  resetPhoneCamera()
  phoneCamera.scene = await sceneOf("nihongo")
  useLiveLookup.getState().reset()
  useStoredBox.setState(useStoredBox.getInitialState())
})

afterEach(async () => {
  await expectNothingLeftBehind()
  expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([])
})

// The models and the dictionary stay loaded for the tests after it, so this one comes first.
test("the first launch installs the dictionary, and shows the preview before the models load", async () => {
  // A picture from when the system last ended the app, which must not be left behind.
  cpSync(acceptancePicture("sei"), path.join(CACHE, "ImagePicker", "old.jpg"))
  const linked = jest.spyOn(NativeModules.Onnxruntime, "install").mockReturnValue(false)
  await openCamera()
  await screen.findByText("The text reader could not be loaded.")
  expect(readdirSync(path.join(DOCUMENTS, "SQLite"))).toContain("reader-a.db")

  let finishLoading
  phoneRuntime.loading = new Promise((resolve) => {
    finishLoading = resolve
  })
  linked.mockRestore()
  await press("Retry")
  expect(screen.getByText("Getting ready to read…")).toBeOnTheScreen()
  expect(screen.getByTestId("camera-view")).toBeOnTheScreen()

  finishLoading()
  await expectText("日本語")
  expect(new Set(phoneRuntime.sessionOptions.map((one) => one.intraOpNumThreads))).toEqual(
    new Set([2]),
  )
})

test("a camera frame comes out as 日本語 and にほんご, and no photo is taken", async () => {
  await openCamera()
  await expectText("日本語")
  expect(await screen.findByRole("button", { name: /にほんご/ })).toBeOnTheScreen()
  expect(screen.getByText(/Japanese \(language\)/)).toBeOnTheScreen()
  expect(phoneCamera.shots).toEqual([])
})

test.each(["landscapeLeft", "landscapeRight"])("held %s, a sign is read", async (orientation) => {
  useStoredBox.setState({ box: ROOMY_BOX })
  launch()
  await screen.findByTestId("camera-view")
  holdPhone(orientation)
  await layOut("viewfinder")
  await expectText("日本語")
})

test("without the camera's patch, Live reads photos, and Shutter works", async () => {
  phoneCamera.patched = false
  launch()
  await screen.findByTestId("camera-view")
  holdPhone("landscapeRight")
  layPhoneFlat()
  await layOut("viewfinder")
  await expectText("日本語")
  await press("Shutter")
  await layOut("stage")
  await goBack()
})

test("200 frames leave no file or native object behind", async () => {
  const scenes = [
    ["生", await sceneOf("sei")],
    ["日本語", phoneCamera.scene],
  ]
  await openCamera()
  for (let frames = 20; frames <= 200; frames += 20) {
    const [text, scene] = scenes[(frames / 20) % 2]
    phoneCamera.scene = scene
    await expectText(text)
    await waitFor(() => expect(phoneCamera.frames).toBeGreaterThanOrEqual(frames))
  }
  moveApp("background")
  await expectNothingLeftBehind()
})

test("a run that rejects with a bare string keeps the results, and reading goes on", async () => {
  await openCamera()
  await expectText("日本語")
  phoneRuntime.failure = "Non-zero status code returned while running Conv node"
  phoneCamera.scene = await sceneOf("sei")
  await waitFor(() => expect(useLiveLookup.getState().status).toBe("error"))
  await expectText("日本語")
  phoneRuntime.failure = null
  await expectText("生")
})

test("a capture that hangs is reported, and Retry reads again", async () => {
  phoneCamera.trouble = "hung"
  await openCamera()
  await screen.findByText("The camera is not answering")
  phoneCamera.trouble = null
  await press("Retry")
  await layOut("viewfinder")
  await expectText("日本語")
})

test("a word is photographed sideways, read in the editor, saved and given a note", async () => {
  useStoredBox.setState({ box: ROOMY_BOX })
  await openCamera()
  holdPhone("landscapeLeft")
  await press("Shutter")
  await layOut("stage")
  await press("Recognise")
  await expectText("日本語")
  await press("Save entry")
  expectSoundWorklets()
  await goBack()

  await press("Saved")
  await press(/にほんご/)
  fireEvent.changeText(await screen.findByLabelText("Note"), "JLPT N5")
  await goBack()
  await press("Keep editing")
  await press("Save")
  expect(await screen.findByText(/JLPT N5/)).toBeOnTheScreen()
  expectSoundWorklets()
})

test("a live result opens its detail, and Settings opens over the camera", async () => {
  await openCamera()
  await expectText("日本語")
  await press("Raise the results")
  await press(/にほんご/)
  await screen.findByRole("button", { name: /^Save/ })
  await goBack()
  await screen.findByRole("button", { name: "Lower the results" })
  await (Platform.OS === "android" ? goBack() : press("Lower the results"))
  await screen.findByRole("button", { name: "Raise the results" })
  await press("Settings")
  expect(await screen.findByText("Default mode")).toBeOnTheScreen()
  expect(screen.queryByTestId("camera-view", { includeHiddenElements: true })).toBeNull()
  expectSoundWorklets()
})

test("a picture shared on a cold start opens in the editor, and reads", async () => {
  share(acceptancePicture("tokyo-vertical"))
  // A busy Android phone gives the link too late for the router.
  launch(Platform.OS === "android" ? new Promise(() => {}) : SHARE_LINK)
  await press("Recognise")
  await expectText("東京")
})

test("a picture shared while the camera is reading opens in the editor", async () => {
  await openCamera()
  await expectText("日本語")
  share(acceptancePicture("tabemashita"))
  await openLink(SHARE_LINK)
  await press("Recognise")
  await expectText("食べました")
  expect(await screen.findByText("食べる")).toBeOnTheScreen()
})

test("a worklet that calls an ordinary function is caught", () => {
  const ordinary = (zoom) => 2 * zoom
  const planted = () => {
    "worklet"
    return ordinary(1)
  }
  expect(callsOffTheUiThread(planted)).toEqual([expect.stringContaining("calls ordinary")])
})
