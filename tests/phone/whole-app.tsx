import path from "node:path"
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { getLinkingURL } from "expo-linking"
import { ExpoRoot } from "expo-router"
import requireContext from "expo-router/build/testing-library/require-context-ponyfill"
import { AppState, DeviceEventEmitter, Linking, Platform } from "react-native"
import sharp from "sharp"
import { PREVIEW } from "@/tests/support/native/expo-camera"
import { leftBehind } from "@/tests/support/native/phone"
import { FIXTURES, PROJECT } from "@/tools/node/paths"

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (route) => `kanjicamera://${route}`,
  getLinkingURL: jest.fn(),
}))

configure({ asyncUtilTimeout: 30_000 })

export const acceptancePicture = (name) => path.join(FIXTURES, "acceptance/images", `${name}.jpg`)

/** A square from the middle of an acceptance picture, which fills the view at any turn. */
export function sceneOf(name) {
  const square = { left: 280, top: 0, width: 720, height: 720 }
  return sharp(acceptancePicture(name)).extract(square).png().toBuffer()
}

/** Starts the app from its own `app` folder, on real time, as the system would for `link`. */
export function launch(link = null) {
  Linking.getInitialURL.mockResolvedValue(link)
  getLinkingURL.mockReturnValue(link)
  AppState.currentState = "active"
  render(<ExpoRoot context={requireContext(path.join(PROJECT, "app"))} />)
  // The live loop changes the screen by itself, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
}

/** Jest lays nothing out, so a view that needs its size is told it. */
export async function layOut(testID, layout = PREVIEW) {
  fireEvent(await screen.findByTestId(testID), "layout", { nativeEvent: { layout } })
}

export async function openCamera() {
  launch()
  await layOut("viewfinder")
}

export async function press(name) {
  const button = await screen.findByRole("button", { name, disabled: false })
  act(() => {
    fireEvent.press(button)
  })
}

export function expectText(text) {
  return waitFor(() => expect(screen.getByTestId("recognised-text")).toHaveProp("aria-label", text))
}

export function moveApp(state) {
  AppState.currentState = state
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change")
  act(() => {
    for (const [, listener] of listeners) listener(state)
  })
}

/** Android's back button, or on iOS the screen's own. */
export async function goBack() {
  if (Platform.OS === "ios") return press(/^(Back|Retake)$/)
  act(() => DeviceEventEmitter.emit("hardwareBackPress"))
}

export function openLink(url) {
  return act(async () => Linking.addEventListener.mock.lastCall[1]({ url }))
}

/** Android keeps its unpacked models in the cache, where the system may clear them. */
export function expectNothingLeftBehind() {
  const isModel = (name) => /^ExponentAsset-.*\.(onnx|bin)$/.test(name)
  return waitFor(() => expect(leftBehind().filter((name) => !isModel(name))).toEqual([]))
}
