import type { Rect } from "@/lib/geometry/rect"
import type { Direction } from "./types"

/** One picture to be read. It lives in memory only. */
export type Capture = {
  id: string
  source: "live" | "photo" | "import"
  /** A live frame has no file. */
  imageUri: string | null
  /** In fractions of the upright picture. */
  cropRect: Rect
  direction: Direction
  /** 1–8. */
  zoom: number
}
