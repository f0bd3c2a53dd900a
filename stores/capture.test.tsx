import { getLinkingURL } from "expo-linking"
import { router, Stack } from "expo-router"
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library"
import { Button, Linking, Text } from "react-native"
import * as nativeIntent from "@/app/+native-intent"
import EditorScreen from "@/app/editor"
import ShareScreen from "@/app/share"
import {
  pickNext,
  requestMediaLibraryPermissionsAsync,
} from "@/tests/support/native/expo-image-picker"
import { getResolvedSharedPayloadsAsync, share } from "@/tests/support/native/expo-sharing"
import { leftBehind } from "@/tests/support/native/phone"
import { pictureFile } from "@/tests/support/picture-files"
import { importFromGallery, useCapture } from "./capture"

jest.mock("@/lib/ocr/recogniser", () => require("@/tests/support/canned-recogniser"))
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
}))
jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))

const SHARE_LINK = "kanjicamera://expo-sharing"
const LANDSCAPE = { file: pictureFile("exif-6.jpg"), size: { width: 800, height: 600 } }
const PORTRAIT = { file: pictureFile("本の ページ (1).jpg"), size: { width: 600, height: 800 } }

const ROUTES = {
  _layout: { default: () => <Stack />, unstable_settings: { anchor: "index" } },
  "+native-intent": nativeIntent,
  index: () => <Button title="Gallery" accessibilityLabel="Gallery" onPress={importFromGallery} />,
  entry: () => <Text>Entry detail</Text>,
  editor: EditorScreen,
  share: ShareScreen,
}

const listen = jest.spyOn(Linking, "addEventListener")
const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })))
const PATIENTLY = { timeout: 20_000 }

/** Starts the app by a link, which iOS and Android each hand over in their own way. */
async function launch(link = "kanjicamera://") {
  getLinkingURL.mockReturnValue(link)
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link)
  renderRouter(ROUTES, { initialUrl: null })
  // The router's test kit freezes time, and decoding takes some.
  jest.useRealTimers()
  await act(async () => {})
}

const openLinkWhileRunning = (url) => act(async () => listen.mock.lastCall[1]({ url }))

async function expectEditorWith({ size }) {
  await waitFor(() => expect(useCapture.getState().still?.picture?.size).toEqual(size), PATIENTLY)
  expect(screen).toHavePathname("/editor")
  expect(screen.getByRole("button", { name: "Recognise" })).toBeOnTheScreen()
}

async function expectCleanReturnToCamera() {
  await press("Back")
  expect(screen).toHavePathname("/")
  expect(router.canGoBack()).toBe(false)
  await waitFor(() => expect(leftBehind()).toEqual([]), PATIENTLY)
}

test("a shared picture opens in the editor on a cold start", async () => {
  share(LANDSCAPE.file)
  await launch(SHARE_LINK)
  await expectEditorWith(LANDSCAPE)
  await expectCleanReturnToCamera()
})

test("a picture shared to the running app takes the place of the one being edited", async () => {
  await launch()
  share(LANDSCAPE.file)
  await openLinkWhileRunning(SHARE_LINK)
  await expectEditorWith(LANDSCAPE)
  act(() => router.push("/entry"))
  share(PORTRAIT.file)
  await openLinkWhileRunning(SHARE_LINK)
  await expectEditorWith(PORTRAIT)
  await expectCleanReturnToCamera()
})

test.each([
  ["that is broken", pictureFile("truncated.jpg")],
  ["that the system failed to copy", pictureFile("missing.jpg")],
])("a shared file %s is refused", async (_, file) => {
  share(file)
  await launch(SHARE_LINK)
  await screen.findByText("This image could not be opened.", {}, PATIENTLY)
  await expectCleanReturnToCamera()
})

test("a shared link is refused without being fetched", async () => {
  getResolvedSharedPayloadsAsync.mockClear()
  share("https://example.com/page.jpg", "url")
  await launch(SHARE_LINK)
  await screen.findByText("This image could not be opened.", {}, PATIENTLY)
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled()
})

test.each([SHARE_LINK, "kanjicamera://editor"])(
  "%s with nothing to show goes to the camera",
  async (link) => {
    await launch(link)
    await waitFor(() => expect(screen).toHavePathname("/"), PATIENTLY)
  },
)

test("with limited photo access, Gallery opens the chosen photo and asks for nothing", async () => {
  await launch()
  pickNext(PORTRAIT.file)
  await press("Gallery")
  await expectEditorWith(PORTRAIT)
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
  await expectCleanReturnToCamera()
})

test("cancelling the picker changes nothing", async () => {
  await launch()
  pickNext(null)
  await press("Gallery")
  expect(screen).toHavePathname("/")
  expect(useCapture.getState().still).toBeNull()
})

test("leaving while a picture is still being decoded leaves nothing behind", async () => {
  await launch()
  pickNext(LANDSCAPE.file)
  await press("Gallery")
  expect(useCapture.getState().still.status).toBe("opening")
  act(() => router.back())
  await waitFor(() => expect(leftBehind()).toEqual([]), PATIENTLY)
  expect(useCapture.getState().still).toBeNull()
})
