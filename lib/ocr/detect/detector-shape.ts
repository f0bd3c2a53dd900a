/** The detector takes sides in multiples of this. */
export const DETECTOR_STEP = 32
/** Its input holds this many samples a side for each point of the map. */
export const SAMPLES_PER_POINT = 2
/** It also tells how much fine detail each square of this many points a side holds. */
export const DETAIL_CELL = 4
