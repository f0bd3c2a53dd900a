import NativeNetInfo from "@/tests/support/native/netinfo"
import { isOffline } from "./connection"

test.each([
  [true, false],
  [false, true],
  [null, false],
])("isConnected %s gives offline %s, with no request", async (isConnected, offline) => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}))
  NativeNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected })
  expect(await isOffline()).toBe(offline)
  expect(fetch).not.toHaveBeenCalled()
})
