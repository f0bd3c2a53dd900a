import type { Size } from "@/lib/geometry/rect"

/** An upright, opaque picture: four bytes a pixel in RGBA order, row by row with no padding. */
export type Pixels = Size & { data: Uint8Array }

/** A crop longer than this on either side is scaled down before recognition. */
export const LONGEST_CROP_SIDE = 4096

export function sizeForRecognition({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_CROP_SIDE / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}
