import type { Framing } from "@/lib/geometry/preview"
import type { Rect } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"

export type CameraFault = "missing" | "busy" | "silent"

/** An upright file, and where the box lies on it. Whoever receives it deletes it. */
export type Photo = { imageUri: string; cropRect: Rect }

/** A camera's own zoom, in factors of its usual view. */
export type CameraZoom = { max: number; set(factor: number): void }

/** A running camera, as each platform provides it. It keeps one picture size. */
export type CameraDevice = {
  hasTorch: boolean
  /** Without one, the preview is enlarged and pictures are cropped to match. */
  zoom: CameraZoom | null
  grabBox(framing: Framing): Promise<Pixels>
  takePhoto(framing: Framing): Promise<Photo>
}

/** What each platform's `CameraFeed` takes. The camera runs for as long as that is mounted. */
export type CameraFeedProps = {
  torch: boolean
  onReady: (device: CameraDevice) => void
  onFault: (fault: CameraFault) => void
}
