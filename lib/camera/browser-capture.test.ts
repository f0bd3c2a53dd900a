import { controlsOf } from "./browser-capture"

function trackWith(zoom) {
  return {
    getSettings: () => ({ torch: false }),
    getCapabilities: () => ({ zoom }),
    applyConstraints: jest.fn(async () => {}),
  }
}

test("a phone's track zooms by itself, and keeps its torch on meanwhile", () => {
  const track = trackWith({ min: 0.5, max: 6 })
  const { zoom, setTorch } = controlsOf(track)
  setTorch(true)
  zoom.set(3)
  expect(zoom.max).toBe(6)
  expect(track.applyConstraints).toHaveBeenLastCalledWith({ advanced: [{ torch: true, zoom: 3 }] })
})

test.each([undefined, { min: 1, max: 1 }, { min: 0, max: 10 }, { min: 100, max: 400 }])(
  "a range of %j is no zoom factor",
  (range) => expect(controlsOf(trackWith(range)).zoom).toBeNull(),
)
