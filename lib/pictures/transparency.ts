import type { Pixels } from "./pixels"

const OPAQUE = 255

function hasTransparency(data: Uint8Array): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] !== OPAQUE) return true
  return false
}

/** Judged by green, which carries most of a colour's brightness. */
function isMostlyLight(data: Uint8Array): boolean {
  let light = 0
  let cover = 0
  for (let at = 0; at < data.length; at += 4) {
    light += Math.min(data[at + 1], data[at + 3])
    cover += data[at + 3]
  }
  return light > cover / 2
}

/**
 * Lays a picture, in place, on the backdrop that shows it best: white under dark print, black
 * under light print such as subtitles.
 *
 * Android premultiplies colours by alpha, browsers do not, and iOS does either without saying
 * which. The lesser of colour and alpha is right for the first, and close for the second.
 */
export function flattenTransparency(pixels: Pixels): Pixels {
  const { data } = pixels
  if (!hasTransparency(data)) return pixels
  const onWhite = !isMostlyLight(data)
  for (let at = 0; at < data.length; at += 4) {
    const alpha = data[at + 3]
    const backdrop = onWhite ? OPAQUE - alpha : 0
    data[at] = Math.min(data[at], alpha) + backdrop
    data[at + 1] = Math.min(data[at + 1], alpha) + backdrop
    data[at + 2] = Math.min(data[at + 2], alpha) + backdrop
    data[at + 3] = OPAQUE
  }
  return pixels
}
