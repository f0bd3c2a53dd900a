export const FRAME_INTERVAL_MS = { normal: 500, saver: 1000 }
/** However long a frame takes, a pause of this share of that time follows, up to one interval. */
export const PAUSE_SHARE = 0.25

/** An unchanged picture is read again at least this often. */
export const REREAD_MS = 2000
/** Where one reading takes most of that time, the models would otherwise never rest. */
export const LEAST_REST_MS = 1000
/** Timers are a little off, which must not move a re-reading by a whole frame. */
export const TIMER_SLACK_MS = 50

/** The screen says that it is reading once the panel has been this far behind the picture. */
export const SLOW_AFTER_MS = 1000

/** Two frames of a new text agree if they are the same, or share most of it and this many characters. */
export const LEAST_AGREEMENT = 6
/** This many characters coming or going are a line at the box's edge, and not a misreading. */
export const LINE_OF_CHANGES = 4

/** A frame's vote for a character weighs its confidence, 0–1. */
export const VOTE = {
  /** The share of their weight that earlier votes keep at each frame. */
  memory: 0.9,
  /** Two frames in a row that are this sure overrule all before them: the print has changed. */
  sure: 0.9,
  /** What is left of a vote from a frame that has just gone out of focus. */
  blurred: 0.3,
}

/** A frame is thinned to about this many grey samples before it is compared. */
export const THUMBNAIL_SAMPLES = 48_000
/** How far a hand may shake the picture, in pixels, and as a share of the box's longer side. */
export const SHAKE_PIXELS = 12
export const SHAKE_SHARE = 0.03
/** Frames are compared in patches about the size of a character, of at least so many samples. */
export const PATCH_PIXELS = 40
export const PATCH_SAMPLES = 12
/** Contrast below this many grey levels is sensor noise or the grain of the paper. */
export const NOISE_LEVEL = 6
/** So is this share of the whole picture's contrast: the edge of a stroke in the next patch. */
export const FAINT_SHARE = 0.08
/** A patch has changed above this: 0 is the same, and 1 unrelated. */
export const PATCH_CHANGE = 0.22
/** A blurred frame is forgiven more, since it would not read better. */
export const BLURRED_PATCH_CHANGE = 0.55
/** A picture is blurred when it has lost this share of its fine contrast. */
export const BLURRED = 0.5
/** A picture with this much more fine contrast has come into focus, and may read better. */
export const SHARPER = 1.4
