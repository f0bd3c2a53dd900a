import { TimeoutError } from "es-toolkit/error"
import { createFrameSource } from "./frame-source"
import { CAMERA_PATIENCE_MS, FAILURES_BEFORE_FAULT } from "./tuning"

function sourceOver(capture, zoom = null) {
  const onSilent = jest.fn()
  const device = { zoom, grabBox: capture, takePhoto: capture }
  return { source: createFrameSource(device, onSilent), onSilent }
}

beforeEach(() => jest.useFakeTimers())

test("a picture is cropped for the zoom only where the camera has none", async () => {
  const cropZoom = async ({ zoom }) => zoom
  expect(await sourceOver(cropZoom).source.grabBox({ zoom: 4 })).toBe(4)
  expect(await sourceOver(cropZoom, { max: 10 }).source.takePhoto({ zoom: 4 })).toBe(1)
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
