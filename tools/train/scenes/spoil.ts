import sharp from "sharp"
import { clamp } from "@/lib/numbers"
import type { Pixels } from "@/lib/pictures/pixels"
import type { Random } from "@/tools/train/random"

/**
 * Gives the JPEG that a hand-held phone would make of the picture. `em` is the size in pixels of
 * the smallest print that must stay legible.
 */
export async function spoil(pixels: Pixels, em: number, random: Random): Promise<Buffer> {
  const { width, height } = pixels
  const raw = { width, height, channels: 4 } as const
  const sigma = random.chance(0.2) ? 0 : em * random.between(0.01, 0.048)
  const lens = sharp(pixels.data, { raw })
  if (sigma > 0.5 && random.chance(0.2)) lens.convolve(shakeKernel(sigma * 3.5, random))
  else if (sigma > 0.3) lens.blur({ sigma, minAmplitude: 0.03, precision: "float" })
  const data = new Uint8ClampedArray(await lens.raw().toBuffer())
  expose(data, width, random)

  const camera = sharp(data, { raw }).removeAlpha()
  // Phones sharpen, which leaves a halo around strokes.
  if (random.chance(0.15)) camera.sharpen()
  return camera.jpeg({ quality: random.whole(40, 92), optimiseCoding: false }).toBuffer()
}

/** A streak of this length in pixels. */
function shakeKernel(length: number, random: Random) {
  const reach = Math.ceil(length / 2)
  const side = 2 * reach + 1
  const kernel = Array<number>(side * side).fill(0)
  const angle = random.between(0, Math.PI)
  for (let along = -length / 2; along <= length / 2; along += 0.25) {
    const [x, y] = [Math.cos(angle), Math.sin(angle)].map((part) =>
      Math.round(reach + along * part),
    )
    kernel[y * side + x]++
  }
  return { width: side, height: side, kernel }
}

/** Dim and tinted light, a shadow's edge, glare and sensor noise. */
function expose(data: Uint8ClampedArray, width: number, random: Random): void {
  const height = data.length / 4 / width
  const span = Math.max(width, height)
  const exposure = random.chance(0.15) ? random.between(0.4, 0.7) : random.between(0.8, 1.05)
  const tint = [0, 1, 2].map(() => exposure * (1 + random.spread(0.035)))
  const haze = random.chance(0.3) ? random.between(0, 0.3) : 0
  const shadow = random.chance(0.4) ? random.between(0, 0.4) : 0
  const sharpness = random.pick([1.5, 1.5, 10]) / span
  const edge = { x: random.spread(sharpness), y: random.spread(sharpness) }
  const glare = random.chance(0.15) ? random.between(0.2, 0.65) : 0
  const spot = { x: random.next() * width, y: random.next() * height }
  const [reachX, reachY] = [0, 1].map(() => span * random.between(0.06, 0.4))
  const noise = random.chance(0.25) ? 0 : random.between(0, 7)

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const [right, down] = [x - spot.x, y - spot.y]
      const light = 1 - shadow * clamp(0.5 + right * edge.x + down * edge.y, 0, 1)
      const shine = glare / (1 + (right / reachX) ** 2 + (down / reachY) ** 2) ** 2
      const grain = random.spread(noise)
      for (let channel = 0; channel < 3; channel++) {
        const level = (data[at + channel] * (1 - haze) + 150 * haze) * tint[channel] * light
        data[at + channel] = level + (255 - level) * shine + grain
      }
    }
  }
}
