/** The detector takes sides in multiples of this. */
export const DETECTOR_STEP = 32
/** The detector's input holds this many samples a side for each pixel, and averages them. */
export const SAMPLES_PER_PIXEL = 2
