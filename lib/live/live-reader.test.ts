import { delay } from "es-toolkit/promise"
import { createLiveReader } from "./live-reader"

/** Stripes, so that two scenes are different pictures unless they have the same `look`. */
function pictureOf(look) {
  const data = new Uint8Array(40 * 40 * 4).map((_, at) => (Math.floor(at / 4 / look) % 2) * 255)
  return { width: 40, height: 40, data }
}

/** A camera and models that the test steers through `scene`, and a log of what they did. */
function startReading({ read = createLiveReader(), intervalMs = 500, ...start } = {}) {
  const scene = { look: 4, text: "東京", takesMs: 100, ...start }
  const log = { grabs: [], reads: [], changed: [], slides: [], shown: [], failures: [] }
  const run = new AbortController()
  const began = performance.now()
  read({
    intervalMs,
    signal: run.signal,
    async grab() {
      log.grabs.push(performance.now() - began)
      if (scene.refused) throw new Error("The camera is not ready.")
      return pictureOf(scene.look)
    },
    async recognise(_, changed) {
      log.changed.push(changed)
      log.reads.push(performance.now() - began)
      const { text } = scene
      await delay(scene.takesMs)
      if (text instanceof Error) throw text
      return { text, blocks: [], furigana: [] }
    },
    onSlide: (slide) => log.slides.push(slide),
    onRead: ({ settled, verdict }) => verdict === "new" && log.shown.push(settled.text),
    onFailure: (error) => log.failures.push(error),
  })
  return { scene, log, read, stop: () => run.abort() }
}

const after = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test.each([
  [500, 9],
  [1000, 5],
])("at a frame every %d ms, a still picture is read every 2 s", async (intervalMs, frames) => {
  const { log } = startReading({ intervalMs })
  await after(4200)
  expect(log.grabs).toHaveLength(frames)
  expect(log.reads).toEqual([0, 2000, 4000])
  expect(log.changed).toEqual([true, false, false])
  expect(log.slides).toHaveLength(frames - 1)
  expect(log.shown).toEqual(["東京"])
})

test("a slow recognition is followed by a pause", async () => {
  const { log, scene } = startReading({ takesMs: 800 })
  await after(10)
  scene.look = 320
  await after(2100)
  expect(log.grabs).toEqual([0, 1000, 2000])
})

test("models that take longer than 2 s still rest between readings of a still picture", async () => {
  const { log } = startReading({ takesMs: 3000 })
  await after(8200)
  expect(log.reads).toEqual([0, 4000, 8000])
})

test("a new text is read a second time though its picture stays the same", async () => {
  const { log, scene } = startReading()
  await after(200)
  Object.assign(scene, { look: 320, text: "京都" })
  await after(500)
  expect(log.shown).toEqual(["東京"])
  await after(1000)
  expect(log.reads).toEqual([0, 500, 1000])
  expect(log.shown).toEqual(["東京", "京都"])
})

test("a result from an ended run is dropped, and the next run waits for it", async () => {
  const first = startReading({ takesMs: 300 })
  await after(100)
  first.stop()
  const second = startReading({ read: first.read, text: "京都" })
  await after(1000)
  expect(first.log).toMatchObject({ grabs: [0], shown: [] })
  expect(second.log).toMatchObject({ reads: [200], shown: ["京都"] })
})

test("a failure is reported, and the same picture is tried again", async () => {
  const failure = new Error("Out of memory")
  const { log, scene } = startReading({ text: failure })
  await after(200)
  scene.text = "東京"
  await after(500)
  expect(log).toMatchObject({ failures: [failure], shown: ["東京"] })
})

test("a frame that the camera refuses is passed over", async () => {
  const { log, scene } = startReading({ refused: true })
  await after(200)
  scene.refused = false
  await after(500)
  expect(log).toMatchObject({ reads: [500], failures: [], shown: ["東京"] })
})
