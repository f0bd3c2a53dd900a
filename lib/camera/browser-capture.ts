import { boxInPhoto } from "@/lib/geometry/preview"
import type { Size } from "@/lib/geometry/rect"
import { cropToPixels } from "@/lib/pictures/bitmap.web"
import type { CameraDevice, CameraFault, Resolution } from "./camera-device"
import { SHUTTER_QUALITY } from "./tuning"

const IDEAL_WIDTHS: Record<Resolution, number> = { standard: 1920, high: 3840, full: 8192 }
const FRAMES_IN_FLIGHT = 10

export async function openBrowserCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: IDEAL_WIDTHS.standard },
  })
}

export function closeBrowserCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

export function faultOf(error: unknown): CameraFault {
  return error instanceof DOMException && error.name === "NotFoundError" ? "missing" : "busy"
}

export function hasTorch(track: MediaStreamTrack): boolean {
  return "torch" in track.getSettings()
}

export function setTorch(track: MediaStreamTrack, torch: boolean): Promise<void> {
  return track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
}

/** Resolves with the size of the next frame. A frozen camera has none, and so is noticed. */
function nextFrame(video: HTMLVideoElement): Promise<Size> {
  return new Promise((resolve) =>
    video.requestVideoFrameCallback(() =>
      resolve({ width: video.videoWidth, height: video.videoHeight }),
    ),
  )
}

/** Takes pictures from a video element that plays `track`. */
export function browserCapture(video: HTMLVideoElement, track: MediaStreamTrack): CameraDevice {
  return {
    hasTorch: hasTorch(track),
    async setResolution(resolution) {
      // Another shape would take in another view, and move the crop.
      const { aspectRatio } = track.getSettings()
      await track.applyConstraints({ width: IDEAL_WIDTHS[resolution], aspectRatio })
      const { width = 0, height = 0 } = track.getSettings()
      // Frames of the old size are still on their way.
      for (let waited = 0; waited < FRAMES_IN_FLIGHT; waited++) {
        const frame = await nextFrame(video)
        if (frame.width * frame.height === width * height) return
      }
    },
    grabBox: async (framing) => cropToPixels(video, boxInPhoto(framing, await nextFrame(video))),
    async takePhoto(framing) {
      const size = await nextFrame(video)
      const canvas = new OffscreenCanvas(size.width, size.height)
      canvas.getContext("2d")?.drawImage(video, 0, 0)
      const file = await canvas.convertToBlob({ type: "image/jpeg", quality: SHUTTER_QUALITY })
      return { imageUri: URL.createObjectURL(file), cropRect: boxInPhoto(framing, size) }
    },
  }
}
