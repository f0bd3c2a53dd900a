import { TimeoutError } from "es-toolkit/error"
import { withTimeout } from "es-toolkit/promise"
import { oneAtATime } from "@/lib/async/one-at-a-time"
import type { CameraDevice, Resolution } from "./camera-device"
import {
  CAMERA_PATIENCE_MS,
  FAILURES_BEFORE_FAULT,
  FULL_RESOLUTION_ZOOM,
  HIGH_RESOLUTION_ZOOM,
} from "./tuning"

export type FrameSource = Omit<CameraDevice, "setResolution">

/** Zooming crops the frame, so only a larger frame adds detail. */
function resolutionAt(zoom: number): Resolution {
  if (zoom >= FULL_RESOLUTION_ZOOM) return "full"
  return zoom >= HIGH_RESOLUTION_ZOOM ? "high" : "standard"
}

/**
 * Puts live frames and the shutter through one queue, each at the resolution it needs: iOS
 * rejects a capture that overlaps another, and one on Android may never settle.
 */
export function createFrameSource(device: CameraDevice, onSilent: () => void): FrameSource {
  const inTurn = oneAtATime()
  let resolution: Resolution = "standard"
  let failures = 0

  async function captureAt<T>(wanted: Resolution, capture: () => Promise<T>): Promise<T> {
    if (wanted !== resolution) await device.setResolution(wanted)
    resolution = wanted
    return capture()
  }

  function queue<T>(wanted: Resolution, capture: () => Promise<T>): Promise<T> {
    return inTurn(async () => {
      try {
        const captured = await withTimeout(() => captureAt(wanted, capture), CAMERA_PATIENCE_MS)
        failures = 0
        return captured
      } catch (error) {
        failures++
        if (error instanceof TimeoutError || failures >= FAILURES_BEFORE_FAULT) onSilent()
        throw error
      }
    })
  }

  return {
    hasTorch: device.hasTorch,
    grabBox: (framing) => queue(resolutionAt(framing.zoom), () => device.grabBox(framing)),
    takePhoto: (framing) => queue("full", () => device.takePhoto(framing)),
  }
}
