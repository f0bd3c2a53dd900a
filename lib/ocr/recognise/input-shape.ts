// What the app and the edit of the recogniser's graph have to agree on.

/** The recogniser takes a strip of either height, and a low one costs two thirds as much. */
export const LOW = 32
export const HIGH = 48
/** It answers once for every `STEP` of the strip's columns. */
export const STEP = 8
/** How many of the likeliest classes it gives for each step. */
export const CANDIDATES = 8
