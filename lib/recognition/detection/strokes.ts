import { percentile } from "@/lib/numbers"
import { coloursOf, lightnessOf, type Pixels } from "@/lib/pictures/pixels"
import { type Line, pointIn } from "../line"

/** Where the line is crossed, in thicknesses from its middle. */
const TRACKS = [-0.3, -0.15, 0, 0.15, 0.3]
const MOST_SAMPLES = 160

/**
 * The pixels from one stroke to the next along a line. A paragraph of print that is too small for
 * the detector comes back as one thick line, and its crowded strokes give it away.
 */
export function strokePitch(pixels: Pixels, line: Line, step: number): number {
  const colours = coloursOf(pixels)
  const count = Math.min(MOST_SAMPLES, Math.ceil(line.length / step))
  const tracks = TRACKS.map((track) => {
    const from = pointIn(line, (-count * step) / 2, track * line.thickness)
    const to = pointIn(line, (count * step) / 2, track * line.thickness)
    const lightness: number[] = []
    for (let sample = 0; sample < count; sample++) {
      const x = from.x + ((to.x - from.x) * sample) / count
      const y = from.y + ((to.y - from.y) * sample) / count
      if (x < 0 || y < 0 || x >= pixels.width || y >= pixels.height) continue
      lightness.push(lightnessOf(colours[(y | 0) * pixels.width + (x | 0)]))
    }
    return lightness
  })
  const swing = Math.max(...tracks.map((track) => Math.max(...track) - Math.min(...track))) / 3
  const turns = tracks.map((track) => countTurns(track, swing))
  return (2 * count * step) / percentile(turns, 0.75)
}

/** How often the values turn from falling to rising or back, by more than `swing`. */
function countTurns(values: number[], swing: number): number {
  let [turns, heading, extreme] = [0, 1, values[0]]
  for (const value of values) {
    const gain = (value - extreme) * heading
    if (gain < -swing) {
      turns++
      heading = -heading
    }
    if (gain > 0 || gain < -swing) extreme = value
  }
  return turns
}
