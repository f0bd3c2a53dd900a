import sharp from "sharp"
import type { Rect, Size } from "@/lib/geometry/rect"
import { clamp } from "@/lib/numbers"
import type { Random } from "@/tools/train/random"
import { EM, type Sheet } from "./typeset"

type Plane = Size & { data: Buffer }

/** Spoils a sheet as a hand-held phone would, and says where each cell's ink is afterwards. */
export async function photograph({ png, boxes }: Sheet, vertical: boolean, random: Random) {
  const print = await toPlane(sharp(png))
  const em = 13 * 4 ** random.next()
  // Narrow and flat typefaces, and pages seen at a slant.
  const stretch = random.chance(0.3) ? random.between(0.75, 1.3) : 1
  const width = Math.round((print.width * em * stretch) / EM)
  const height = Math.round((print.height * em) / EM)
  const [scaleX, scaleY] = [width / print.width, height / print.height]
  const blur = random.chance(0.3) ? 0 : random.between(0, 0.052) * em
  const shrunk = async (image: ReturnType<typeof sharp>) => {
    const small = await toPlane(image.resize(width, height, { fit: "fill" }))
    return blur < 0.3 ? small : toPlane(fromPlane(small).blur({ sigma: blur, minAmplitude: 0.02 }))
  }
  const ink = await shrunk(fromPlane(print))
  const outline = random.chance(0.1)
    ? await shrunk(fromPlane(await toPlane(fromPlane(print).blur(2))).linear(5, -4 * 255))
    : undefined
  const raw = { width, height, channels: 3 } as const
  const jpeg = await sharp(expose(ink, outline, random), { raw })
    .jpeg({ quality: random.whole(40, 95) })
    .toBuffer()

  const inkOf = (box: Rect) => {
    const ink = inkWithin(print, box, vertical)
    return ink && { x: ink.x * scaleX, y: ink.y * scaleY, w: ink.w * scaleX, h: ink.h * scaleY }
  }
  return { jpeg, em, inks: boxes.map((cells) => cells.map(inkOf)) }
}

/** Colours the paper and the ink, and adds uneven light, show-through and sensor noise. */
function expose(ink: Plane, outline: Plane | undefined, random: Random): Uint8Array {
  const tint = random.pick([6, 6, 40])
  const colour = (level: number) => [0, 1, 2].map(() => clamp(level + random.spread(tint), 0, 255))
  const light = random.between(140, 255)
  const shades = [colour(light), colour(light * random.between(0, 0.6))]
  const [paper, print] = random.chance(0.25) ? shades.reverse() : shades
  const rim = outline
    ? paper.map((level, channel) => level + (level - print[channel]) * 0.6)
    : paper
  const noise = random.chance(0.25) ? 0 : random.between(0, light * 0.04)
  const showThrough = random.chance(0.15) ? random.between(0.04, 0.16) : 0
  const shadow = random.chance(0.4) ? random.between(0, 0.3) : 0
  const [waveX, waveY] = [random.spread(8 / ink.width), random.spread(8 / ink.height)]

  // Scans and sharpening harden the edges of strokes.
  const hardness = random.chance(0.15) ? random.between(1.2, 2.2) : 1

  const colours = new Uint8ClampedArray(ink.data.length * 3)
  for (let at = 0; at < ink.data.length; at++) {
    const behind = (1 - ink.data[ink.data.length - 1 - at] / 255) * showThrough
    const cover = clamp((1 - ink.data[at] / 255 - 0.25) * hardness + 0.25, behind, 1)
    const rimCover = outline ? 1 - outline.data[at] / 255 : 0
    const wave = Math.sin((at % ink.width) * waveX + (at / ink.width) * waveY)
    const lighting = 1 - shadow * (1 + clamp(wave * 3, -1, 1))
    const grain = random.spread(noise)
    for (let channel = 0; channel < 3; channel++) {
      const ground = paper[channel] + (rim[channel] - paper[channel]) * rimCover
      colours[at * 3 + channel] = (ground + (print[channel] - ground) * cover) * lighting + grain
    }
  }
  return new Uint8Array(colours.buffer)
}

/** The bounds of a cell's ink, if it has any. Furigana and rules lie beyond its reach. */
function inkWithin({ data, width }: Plane, box: Rect, vertical: boolean): Rect | undefined {
  const middle = { x: box.x + box.w / 2, y: box.y + box.h / 2 }
  const [reachX, reachY] = vertical ? [EM * 0.54, box.h / 2] : [box.w / 2, EM * 0.54]
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0]
  for (let y = Math.round(middle.y - reachY); y < middle.y + reachY - 0.5; y++) {
    for (let x = Math.round(middle.x - reachX); x < middle.x + reachX - 0.5; x++) {
      if (data[y * width + x] > 190) continue
      left = Math.min(left, x)
      right = Math.max(right, x + 1)
      top = Math.min(top, y)
      bottom = Math.max(bottom, y + 1)
    }
  }
  return right > 0 ? { x: left, y: top, w: right - left, h: bottom - top } : undefined
}

function fromPlane({ data, width, height }: Plane) {
  return sharp(data, { raw: { width, height, channels: 1 } })
}

async function toPlane(image: ReturnType<typeof sharp>): Promise<Plane> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}
