// What the app and the classifier's training have to agree on.

/** The classifier answers once for every `step` columns of its strip. */
export const CLASSIFIER_STRIP = { height: 24, fill: 0.8, margin: 0.6, pitch: 19, step: 8 }

/** What can lie at one step along a line. Digits count as Latin. */
export const SCRIPTS = ["ground", "japanese", "latin", "hangul"] as const
export type Script = (typeof SCRIPTS)[number]
