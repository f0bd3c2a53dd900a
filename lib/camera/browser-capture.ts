import { boxInPhoto } from "@/lib/geometry/preview"
import type { Size } from "@/lib/geometry/rect"
import { cropToPixels } from "@/lib/pictures/bitmap.web"
import type { CameraDevice, CameraFault, CameraZoom } from "./camera-device"
import { BROWSER_WIDTH, SHUTTER_QUALITY } from "./tuning"

/** What phones' browsers offer beyond TypeScript's types. */
type Controls = { torch?: boolean; zoom?: number }
type ZoomCapability = { zoom?: { min: number; max: number } }

export async function openBrowserCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: BROWSER_WIDTH },
  })
}

export function closeBrowserCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

export function faultOf(error: unknown): CameraFault {
  return error instanceof DOMException && error.name === "NotFoundError" ? "missing" : "busy"
}

export type TrackControls = ReturnType<typeof controlsOf>

/** The torch and the zoom of a track, where it has them. */
export function controlsOf(track: MediaStreamTrack) {
  const wanted: Controls = {}
  function apply(change: Controls): void {
    // Each call replaces the last one's constraints, so all are given again.
    const advanced = [Object.assign(wanted, change) as MediaTrackConstraintSet]
    // A control that will not move is plain to see, and no reason to stop reading.
    track.applyConstraints({ advanced }).catch(() => {})
  }

  const hasTorch = "torch" in track.getSettings()
  const range = (track.getCapabilities() as ZoomCapability).zoom
  // A phone's range is in factors. A webcam's is in units of its own, such as 0–10 or 100–400.
  const inFactors = range && range.min > 0 && range.min <= 1 && range.max > 1
  const zoom: CameraZoom | null = inFactors
    ? { max: range.max, set: (factor) => apply({ zoom: factor }) }
    : null
  return { hasTorch, zoom, setTorch: (torch: boolean) => hasTorch && apply({ torch }) }
}

/** Resolves with the size of the next frame. A frozen camera has none, and so is noticed. */
function nextFrame(video: HTMLVideoElement): Promise<Size> {
  return new Promise((resolve) =>
    video.requestVideoFrameCallback(() =>
      resolve({ width: video.videoWidth, height: video.videoHeight }),
    ),
  )
}

/** Takes pictures from a video element that plays the camera. */
export function browserCapture(
  video: HTMLVideoElement,
  { hasTorch, zoom }: TrackControls,
): CameraDevice {
  return {
    hasTorch,
    zoom,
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
