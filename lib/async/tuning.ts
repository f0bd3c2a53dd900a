/** JavaScript has one thread, and taps wait for as long as it works. */
export const SLICE_MS = 10

/** A few milliseconds of a simple loop on Hermes. */
export const PIXELS_A_PIECE = 2 ** 15
