// Lengths are in thicknesses of the line at hand, which is about one character.

/** A longer line has a direction of its own. */
export const ELONGATED = 1.5

/** A line that strays less is straight. */
export const LEAST_CURVE = 0.12

export const FURIGANA = {
  /** Its greatest thickness against its base: read as hiragana, read as anything else, or unread. */
  size: { hiragana: 0.74, other: 0.68, unread: 0.62 },
  /** Against the base's thickness: the paper between them, and how far it rises and overhangs. */
  gap: 0.4,
  leastRise: 0.1,
  overhang: 0.3,
  reach: 2,
  /** A base of which less than this would be inside the box has been dropped as a sliver. */
  baseDepth: 0.7,
  /** Small print with this share of sure kanji, or with two, is text. */
  sureKanji: 0.9,
  kanjiShare: 0.2,
  longestWord: 4,
  /** The greatest elongation of one character together with its furigana. */
  glyphWithFurigana: 2.5,
  /** After this many, the rest of a picture's furigana is dropped unread. */
  enoughSeen: 3,
}
