import type { Framing } from "@/lib/geometry/preview"
import type { Rect } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"

/** 1080p, 4K, and the most that the camera gives. */
export type Resolution = "standard" | "high" | "full"

export type CameraFault = "missing" | "busy" | "silent"

/** An upright file, and where the box lies on it. Whoever receives it deletes it. */
export type Photo = { imageUri: string; cropRect: Rect }

/** A running camera, as each platform provides it. It starts at the standard resolution. */
export type CameraDevice = {
  hasTorch: boolean
  setResolution(resolution: Resolution): Promise<void>
  grabBox(framing: Framing): Promise<Pixels>
  takePhoto(framing: Framing): Promise<Photo>
}

/** What each platform's `CameraFeed` takes. The camera runs for as long as that is mounted. */
export type CameraFeedProps = {
  torch: boolean
  onReady: (device: CameraDevice) => void
  onFault: (fault: CameraFault) => void
}
