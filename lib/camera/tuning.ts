/** A camera that has not started, or not answered, in this time is reported. */
export const CAMERA_PATIENCE_MS = 10_000
/** Single captures fail now and then, as when a phone is still changing its picture size. */
export const FAILURES_BEFORE_FAULT = 4
/** A phone restarts its camera for a new picture size, and must find its focus again. */
export const REFOCUS_MS = 700

/** The zoom from which live frames are taken in 4K, and from which at the camera's largest size. */
export const HIGH_RESOLUTION_ZOOM = 2
export const FULL_RESOLUTION_ZOOM = 4

export const LIVE_QUALITY = 0.85
export const SHUTTER_QUALITY = 0.95
