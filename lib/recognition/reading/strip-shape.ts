// What the app and the edit of the recogniser's graph have to agree on.

/** The recogniser takes a strip this high, and answers once for every `STEP` of its columns. */
export const STRIP_HEIGHT = 48
export const STEP = 8
/** How many of the likeliest classes it gives for each step. */
export const CANDIDATES = 8
