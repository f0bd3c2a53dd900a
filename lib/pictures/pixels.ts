import type { Size } from "@/lib/geometry/rect"

/** An upright, opaque picture: four bytes a pixel in RGBA order, row by row with no padding. */
export type Pixels = Size & {
  data: Uint8Array
  /** iOS's order, BGRA. It is put right only for recognition, which most live frames skip. */
  blueFirst?: true
}

/** A crop longer than this on either side is scaled down before recognition. */
export const LONGEST_CROP_SIDE = 4096

export function sizeForRecognition({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_CROP_SIDE / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}

/** A view with one number a pixel, red in its lowest byte. */
export function coloursOf({ data, width, height }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height)
}

/** 0–255, for one of `coloursOf`. */
export function lightnessOf(colour: number): number {
  return ((colour & 0xff) + ((colour >> 7) & 0x1fe) + ((colour >> 16) & 0xff)) >> 2
}
