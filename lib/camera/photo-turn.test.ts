import { guessTurnToPreview, NO_TILT, nextTilt, turnToUpright } from "./photo-turn"

const PORTRAIT = { width: 1080, height: 1440 }
const LANDSCAPE = { width: 1440, height: 1080 }
const FLAT = { x: 0.02, y: 0.05, z: 1 }
const UPRIGHT = { x: 0, y: 0.7, z: 0.7 }

function turnAfter(samples, photo) {
  return guessTurnToPreview(photo, { width: 390, height: 844 }, samples.reduce(nextTilt, NO_TILT))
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

test("a wrist that rolls by 30° over a book does not turn the photo", () => {
  expect(turnToUpright({ x: 0.5, y: 0.1, z: 0.86 })).toBe(0)
})

test("a portrait photo is never turned sideways", () => {
  expect(turnAfter([{ x: 0.7, y: 0, z: 0.7 }], PORTRAIT)).toBe(0)
})
