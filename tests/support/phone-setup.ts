jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-nitro-modules", () => ({}))
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}))
