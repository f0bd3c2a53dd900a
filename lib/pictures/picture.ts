import type { Rect, Size } from "@/lib/geometry/rect"
import type { Pixels } from "./pixels"

/** A decoded file, turned upright as its EXIF orientation asks. */
export type Picture = {
  size: Size
  /** What an `Image` shows. It may be smaller than the picture, and is never what is read. */
  previewUri: string
  /** Cuts `rect` from the picture's own pixels, then scales down what is still too large. */
  crop(rect: Rect): Promise<Pixels>
  release(): void
}

/** What a file's header says of its content. */
export type PictureTraits = { opaque: boolean }
