import { setStringAsync } from "expo-clipboard"
import { startActivityAsync } from "expo-intent-launcher"
import { Platform, Share } from "react-native"
import { showToast } from "@/lib/toast"
import { copyText } from "./copy"
import { sendText } from "./send"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))
jest.mock("@/lib/toast", () => ({ showToast: jest.fn() }))

const TEXT = '「東京」へ\n100% <b>"𠮟"'
const SHEETS = {
  android: {
    open: startActivityAsync,
    given: [
      "android.intent.action.SEND",
      { type: "text/plain", extra: { "android.intent.extra.TEXT": TEXT } },
    ],
    dismissed: { resultCode: 0 },
  },
  ios: {
    open: jest.spyOn(Share, "share"),
    given: [{ message: TEXT }],
    dismissed: { action: "dismissedAction", activityType: null },
  },
}
const sheet = SHEETS[Platform.OS]

beforeEach(() => jest.clearAllMocks())

test("Copy puts the exact text on the clipboard and says so", async () => {
  setStringAsync.mockResolvedValue(true)
  await copyText(TEXT)
  expect(setStringAsync).toHaveBeenCalledWith(TEXT)
  expect(showToast).toHaveBeenCalledWith("Copied")
})

test.each([
  ["answers false", async () => false],
  ["rejects", () => Promise.reject(new Error("denied"))],
])("Copy does not claim success when the clipboard %s", async (_, answer) => {
  setStringAsync.mockImplementation(answer)
  await copyText(TEXT)
  expect(showToast.mock.calls).toEqual([["The text could not be copied."]])
})

test("Send hands the exact text to the system, and dismissing the sheet is no error", async () => {
  sheet.open.mockResolvedValue(sheet.dismissed)
  await sendText(TEXT)
  expect(sheet.open.mock.calls).toEqual([sheet.given])
  expect(showToast).not.toHaveBeenCalled()
})

test("a second tap is ignored until the first sheet closes", async () => {
  let close = () => {}
  sheet.open.mockResolvedValue(sheet.dismissed)
  sheet.open.mockReturnValueOnce(new Promise((resolve) => (close = resolve)))
  const first = sendText(TEXT)
  await sendText(TEXT)
  expect(sheet.open).toHaveBeenCalledTimes(1)

  close(sheet.dismissed)
  await first
  await sendText(TEXT)
  expect(sheet.open).toHaveBeenCalledTimes(2)
  expect(showToast).not.toHaveBeenCalled()
})

test("a sheet that fails to open is reported, and can be tried again", async () => {
  sheet.open.mockRejectedValue(new Error("No Activity found to handle Intent"))
  await sendText(TEXT)
  await sendText(TEXT)
  expect(sheet.open).toHaveBeenCalledTimes(2)
  expect(showToast).toHaveBeenCalledWith("The text could not be sent.")
})
