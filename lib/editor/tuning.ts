/** Distances are in points on screen. */

/** Keeps the crop's handles clear of the screen's edges, the top buttons and the panel's lip. */
export const STAGE_MARGINS = { top: 60, side: 20, bottom: 40 }
/** The least that a crop can be dragged to: a paperback's column at 1×. */
export const SMALLEST_CROP = 8
/** A crop that takes less than this share of the view, across or down, leaves room to pan beside it. */
export const SLIM_CROP = 0.5
/** The share of a view taken by the crop or character that it is zoomed to. The rest is context. */
export const FRAMED_SHARE = 0.8

/** A character read with less confidence than this is marked. */
export const DOUBTFUL_BELOW = 0.8

/** How far two boxes must overlap (intersection over union) to be the same printed character. */
export const SAME_PRINT = { recognisedAlike: 0.25, recognisedOtherwise: 0.5 }

/** A recognition shows its progress once it has run this long. One line is done sooner. */
export const PROGRESS_AFTER_MS = 600
