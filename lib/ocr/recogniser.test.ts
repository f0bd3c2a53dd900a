import { recognisePixels } from "./recogniser"

jest.mock("./runtime/platform", () => ({}), { virtual: true })
jest.mock("@/lib/ids", () => ({ newId: () => "id" }))
jest.mock("@/lib/pictures/open-picture", () => ({}))
jest.mock("./pipeline", () => ({
  createPipeline: async () => async (pixels) => ({ text: pixels.data.join() }),
}))

test("a live frame from iOS reaches the pipeline with red first", async () => {
  const frame = { width: 1, height: 1, data: Uint8Array.of(3, 2, 1, 255), blueFirst: true }
  expect((await recognisePixels(frame, "auto")).text).toBe("1,2,3,255")
})
