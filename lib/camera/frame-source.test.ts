import { TimeoutError } from "es-toolkit/error"
import { delay } from "es-toolkit/promise"
import { createFrameSource } from "./frame-source"
import { CAMERA_PATIENCE_MS, FAILURES_BEFORE_FAULT } from "./tuning"

function sourceOver(capture) {
  const calls = []
  const onSilent = jest.fn()
  const logged = (name) => async () => {
    calls.push(name)
    await capture()
    calls.push("done")
  }
  const device = {
    setResolution: async (resolution) => calls.push(resolution),
    grabBox: logged("frame"),
    takePhoto: logged("photo"),
  }
  return { source: createFrameSource(device, onSilent), calls, onSilent }
}

beforeEach(() => jest.useFakeTimers())

test("the resolution rises with the zoom, and is only set when it changes", async () => {
  const { source, calls } = sourceOver(async () => {})
  for (const zoom of [1, 1.9, 2, 3, 4, 8, 1]) await source.grabBox({ zoom })
  expect(calls.filter((call) => call !== "done").join(" ")).toBe(
    "frame frame high frame frame full frame frame standard frame",
  )
})

test("the shutter waits for a live frame, then takes the full resolution", async () => {
  const { source, calls } = sourceOver(() => delay(100))
  source.grabBox({ zoom: 1 })
  source.takePhoto({ zoom: 1 })
  await jest.advanceTimersByTimeAsync(200)
  expect(calls).toEqual(["frame", "done", "full", "photo", "done"])
})

test("a capture that never settles is reported", async () => {
  const { source, onSilent } = sourceOver(() => new Promise(() => {}))
  const outcome = source.grabBox({ zoom: 1 }).catch((error) => error)
  await jest.advanceTimersByTimeAsync(CAMERA_PATIENCE_MS)
  expect(await outcome).toBeInstanceOf(TimeoutError)
  expect(onSilent).toHaveBeenCalledTimes(1)
})

test("failed captures are reported only when several come in a row", async () => {
  const capture = jest.fn().mockRejectedValue("Image could not be captured")
  const { source, onSilent } = sourceOver(capture)
  const grab = async (times) => {
    for (let count = 0; count < times; count++) await source.grabBox({ zoom: 1 }).catch(() => {})
  }
  await grab(FAILURES_BEFORE_FAULT - 1)
  capture.mockResolvedValueOnce(undefined)
  await grab(FAILURES_BEFORE_FAULT)
  expect(onSilent).not.toHaveBeenCalled()
  await grab(1)
  expect(onSilent).toHaveBeenCalledTimes(1)
})
