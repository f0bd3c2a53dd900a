/** A camera that has not started, or not answered, in this time is reported. */
export const CAMERA_PATIENCE_MS = 10_000
/** Single captures fail now and then, as when a phone is still starting its camera. */
export const FAILURES_BEFORE_FAULT = 4
/** A phone's camera is ready before its first frame, which is asked for again after each delay. */
export const FIRST_FRAME = { retries: 20, delay: 100 }

/** Where every live frame is a photograph, the largest size would be too slow. */
export const UNPATCHED_PICTURE_SIZE = "3840x2160"
/** A browser's live frames and its photos come from one stream, as near to this wide as it gets. */
export const BROWSER_WIDTH = 3840

export const LIVE_QUALITY = 0.85
export const SHUTTER_QUALITY = 0.95

export const TILT_SAMPLE_MS = 100
/** Gravity along the screen, in g, from which the phone is not flat: 37° from level. */
export const HELD_UP = 0.6
/** A lean to one side that is more than a shaking hand, in g. */
export const CLEAR_LEAN = 0.2
