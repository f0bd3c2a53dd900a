import NativeNetInfo from "@react-native-community/netinfo/lib/commonjs/internal/nativeInterface"
import { isOffline } from "./connection"

// Only the native side is replaced, so the library's own probe would run if it were left on.
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeInterface", () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: "wifi", isConnected: true })),
    eventEmitter: { addListener: () => ({ remove() {} }) },
  },
}))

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
