import type { Rect } from "@/lib/geometry/rect"
import type { Turn } from "@/lib/geometry/turn"
import type { Furigana } from "@/lib/japanese/furigana"
import type { Pixels } from "@/lib/pictures/pixels"

export const DIRECTIONS = ["auto", "horizontal", "vertical"] as const
export type Direction = (typeof DIRECTIONS)[number]

export type OcrCharacter = {
  /** One code point. */
  text: string
  /** Where it stands in `OcrResult.text`, as a UTF-16 index. */
  offset: number
  /** In fractions of the recognised crop. */
  box: Rect
  /** 0–1. */
  confidence: number
  /** What else the model thought it might be, likeliest first. */
  runnersUp: string[]
}

/** One line or column of print. Its box is in fractions of the recognised crop. */
export type OcrBlock = { text: string; box: Rect; vertical: boolean; characters: OcrCharacter[] }

export type { Turn }

export type RecognisedText = {
  /** The blocks joined, with a line break between separate groups. */
  text: string
  /** In reading order. Their boxes are in the picture as it was given, whatever its turn. */
  blocks: OcrBlock[]
  /** How far the picture must be turned clockwise for its print to stand upright. */
  turn: Turn
  /** The printed furigana, which is no part of `text`. */
  furigana: Furigana[]
}

export type OcrResult = RecognisedText & { captureId: string; recognisedAt: number }

export type RecogniseOptions = {
  /** Checked between lines; once it is aborted, the recognition rejects. */
  signal?: AbortSignal
  /** Tried first: in Live, the last frame's. */
  likelyTurn?: Turn
  /** The share of the work done so far, 0–1. */
  onProgress?: (fraction: number) => void
}

export type Pipeline = (
  pixels: Pixels,
  direction: Direction,
  options?: RecogniseOptions,
) => Promise<RecognisedText>
