import { inPieces } from "@/lib/async/time-slices"
import type { Pixels } from "./pixels"

const OPAQUE = 255

function hasTransparency(bytes: Uint8Array): boolean {
  for (let alpha = 3, end = bytes.length; alpha < end; alpha += 4) {
    if (bytes[alpha] !== OPAQUE) return true
  }
  return false
}

/** Positive if what shows is mostly light. Green carries most of a colour's brightness. */
function lightOverDark(bytes: Uint8Array): number {
  let balance = 0
  for (let at = 0, end = bytes.length; at < end; at += 4) {
    balance += 2 * Math.min(bytes[at + 1], bytes[at + 3]) - bytes[at + 3]
  }
  return balance
}

function layOn(bytes: Uint8Array, white: boolean): void {
  for (let at = 0, end = bytes.length; at < end; at += 4) {
    const alpha = bytes[at + 3]
    if (alpha === OPAQUE) continue
    const backdrop = white ? OPAQUE - alpha : 0
    bytes[at] = Math.min(bytes[at], alpha) + backdrop
    bytes[at + 1] = Math.min(bytes[at + 1], alpha) + backdrop
    bytes[at + 2] = Math.min(bytes[at + 2], alpha) + backdrop
    bytes[at + 3] = OPAQUE
  }
}

/**
 * Lays a picture, in place, on the backdrop that shows it best: white under dark print, black
 * under light print such as subtitles.
 *
 * Android premultiplies colours by alpha, browsers do not, and iOS does either without saying
 * which. The lesser of colour and alpha is right for the first, and close for the second.
 */
export async function flattenTransparency(pixels: Pixels): Promise<Pixels> {
  let transparent = false
  await inPieces(pixels.data, (piece) => {
    transparent ||= hasTransparency(piece)
  })
  if (!transparent) return pixels
  let balance = 0
  await inPieces(pixels.data, (piece) => {
    balance += lightOverDark(piece)
  })
  await inPieces(pixels.data, (piece) => layOn(piece, balance <= 0))
  return pixels
}
