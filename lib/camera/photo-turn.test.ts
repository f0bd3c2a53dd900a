import { createTiltTracker } from "./photo-turn"

const PORTRAIT = { width: 1080, height: 1440 }
const LANDSCAPE = { width: 1440, height: 1080 }
const FLAT = { x: 0.02, y: 0.05, z: 1 }
const UPRIGHT = { x: 0, y: 0.7, z: 0.7 }

function turnAfter(readings, photo) {
  const tilt = createTiltTracker()
  readings.forEach(tilt.feel)
  return tilt.turnOf(photo)
}

test.each([
  ["upright", UPRIGHT, PORTRAIT, 0],
  ["with its right side up", { x: 0.7, y: 0, z: 0.7 }, LANDSCAPE, 90],
  ["upside down", { x: 0, y: -0.7, z: 0.7 }, PORTRAIT, 180],
  ["with its left side up", { x: -0.7, y: 0, z: 0.7 }, LANDSCAPE, 270],
])("a phone held %s keeps that turn when laid flat", (_, gravity, photo, turn) => {
  expect(turnAfter([gravity], photo)).toBe(turn)
  expect(turnAfter([gravity, FLAT, { x: -gravity.x / 3, y: -gravity.y / 3, z: 1 }], photo)).toBe(
    turn,
  )
})

test("a sideways photo after a tilt too brief to be sampled goes by the last lean", () => {
  expect(turnAfter([UPRIGHT, { x: -0.35, y: 0, z: 0.93 }, FLAT], LANDSCAPE)).toBe(270)
})

test("a camera restarted while flat no longer takes its photos upside down", () => {
  const tilt = createTiltTracker()
  tilt.feel({ x: 0, y: -0.7, z: 0.7 })
  tilt.forget()
  tilt.feel(FLAT)
  expect(tilt.turnOf(PORTRAIT)).toBe(0)
})

test("a portrait photo is never turned sideways", () => {
  expect(turnAfter([{ x: 0.7, y: 0, z: 0.7 }], PORTRAIT)).toBe(0)
})
