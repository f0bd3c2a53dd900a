import { clamp } from "@/lib/numbers"
import { coloursOf, lightnessOf, type Pixels } from "@/lib/pictures/pixels"
import { elongationOf, type Line, pointIn } from "./line"
import { VARIATION } from "./tuning"

/**
 * How much the lightness varies along a track `across` thicknesses from the line's middle: much
 * through glyphs, and little over paper or along a rule. Outside the crop, it follows the edge.
 */
export function variationAlong(line: Line, across: number, pixels: Pixels): number {
  const { width, height } = pixels
  const colours = coloursOf(pixels)
  const samples = Math.ceil(Math.min(elongationOf(line), VARIATION.mostGlyphs) * VARIATION.samples)
  let [total, last] = [0, 0]
  for (let sample = 0; sample <= samples; sample++) {
    const { x, y } = pointIn(line, (sample / samples - 0.5) * line.length, across * line.thickness)
    const at = (clamp(y, 0, height - 1) | 0) * width + (clamp(x, 0, width - 1) | 0)
    const lightness = lightnessOf(colours[at])
    if (sample > 0) total += (lightness - last) ** 2
    last = lightness
  }
  return Math.sqrt(total)
}

/** The same through the line's own glyphs, as a yardstick. It is never 0. */
export function variationWithin(line: Line, pixels: Pixels): number {
  return Math.max(...VARIATION.ownTracks.map((track) => variationAlong(line, track, pixels))) + 1
}
