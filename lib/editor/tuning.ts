/** Distances are in points on screen. */

/** Keeps the crop's handles clear of the screen's edges, the top buttons and the panel's lip. */
export const STAGE_MARGINS = { top: 60, side: 20, bottom: 40 }
/** The smallest crop, in fractions of the stage: the same as the live box's. */
export const SMALLEST_CROP = { w: 0.08, h: 0.05 }
/** The share of a view taken by the crop or character that it is zoomed to. The rest is context. */
export const FRAMED_SHARE = 0.8

/** A character read with less confidence than this is marked. */
export const DOUBTFUL_BELOW = 0.8

/** A recognition shows its progress once it has run this long. One line is done sooner. */
export const PROGRESS_AFTER_MS = 600
