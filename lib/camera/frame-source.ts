import { TimeoutError } from "es-toolkit/error"
import { withTimeout } from "es-toolkit/promise"
import type { Framing } from "@/lib/geometry/preview"
import type { CameraDevice } from "./camera-device"
import { CAMERA_PATIENCE_MS, FAILURES_BEFORE_FAULT } from "./tuning"

/** A camera whose silence is noticed, and whose framings give the zoom as the user sees it. */
export type FrameSource = CameraDevice

/** Calls `onSilent` when captures keep failing, or one never settles, as on Android it may not. */
export function createFrameSource(device: CameraDevice, onSilent: () => void): FrameSource {
  let failures = 0

  function watched<T>(capture: (framing: Framing) => Promise<T>) {
    return async (framing: Framing): Promise<T> => {
      // What the camera has zoomed is not to be cropped again.
      const toCrop = device.zoom ? { ...framing, zoom: 1 } : framing
      try {
        const captured = await withTimeout(() => capture(toCrop), CAMERA_PATIENCE_MS)
        failures = 0
        return captured
      } catch (error) {
        failures++
        if (error instanceof TimeoutError || failures >= FAILURES_BEFORE_FAULT) onSilent()
        throw error
      }
    }
  }

  return { ...device, grabBox: watched(device.grabBox), takePhoto: watched(device.takePhoto) }
}
