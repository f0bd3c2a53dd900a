import { NativeModules } from "react-native"
import "./native/phone"

// Hermes has none.
Object.defineProperty(globalThis, "crypto", { value: undefined })

jest.mock("expo-asset", () => require("./native/expo-asset"))
jest.mock("expo-camera", () => require("./native/expo-camera"))
jest.mock("expo-device", () => require("./native/expo-device"))
jest.mock("expo-file-system", () => require("./native/expo-file-system"))
jest.mock("expo-image-manipulator", () => require("./native/expo-image-manipulator"))
jest.mock("expo-image-picker", () => require("./native/expo-image-picker"))
jest.mock("expo-intent-launcher", () => require("./native/expo-intent-launcher"))
jest.mock("expo-sensors", () => require("./native/expo-sensors"))
jest.mock("expo-sharing", () => require("./native/expo-sharing"))
jest.mock("react-native-nitro-image", () => require("./native/react-native-nitro-image"))
jest.mock("@/node_modules/expo-sqlite/build/ExpoSQLite", () => require("./native/expo-sqlite"))
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeInterface", () =>
  require("./native/netinfo"),
)
jest.mock("react-native-nitro-modules", () => ({
  NitroModules: { hasHybridObject: jest.fn(() => true) },
}))
NativeModules.Onnxruntime = { install: () => require("./native/onnxruntime").install() }

// Work never waits for a timer, so what a screen shows after `act` does not go by the machine's speed.
jest.mock("@/lib/async/tuning", () => ({
  ...jest.requireActual("@/lib/async/tuning"),
  SLICE_MS: Number.POSITIVE_INFINITY,
}))

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}))
// Nothing is laid out under Jest, and a list of no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}))
