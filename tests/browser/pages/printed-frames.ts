import path from "node:path"
import sharp from "sharp"
import type { Point, Rect, Size } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"
import { PROJECT } from "@/tools/node/paths"

const FONT = path.join(
  PROJECT,
  "node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf",
)
const PAPER = 215
const INK = 30
const LINE_PITCH = 1.6
/** Marks that sit in a corner of their square: lower left in a line, upper right in a column. */
const CORNER_MARKS = "、。"

export const HD: Size = { width: 1280, height: 720 }

/** Lines or columns of print, centred on a point of the frame (by default its middle). */
export type Print = { lines: string[]; size: number; vertical?: boolean; at?: Point }

/** One byte a pixel. */
export type Grey = Size & { data: Uint8Array }

async function inkOf(character: string, size: number): Promise<Grey> {
  const text = { text: character, font: `Noto Sans JP ${size}`, fontfile: FONT, dpi: 72 }
  const glyph = sharp({ text }).extractChannel(0).raw()
  const { data, info } = await glyph.toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

function stamp(page: Grey, ink: Grey, centre: Point): void {
  const left = Math.round(centre.x - ink.width / 2)
  const top = Math.round(centre.y - ink.height / 2)
  ink.data.forEach((cover, index) => {
    const at = (top + Math.floor(index / ink.width)) * page.width + left + (index % ink.width)
    page.data[at] = Math.min(page.data[at], PAPER - ((PAPER - INK) * cover) / 255)
  })
}

/** Each character of the print in reading order, and where it stands in the frame. */
export function glyphsOf({ lines, size, vertical, at }: Print, frame = HD) {
  const { x, y } = at ?? { x: frame.width / 2, y: frame.height / 2 }
  return lines.flatMap((line, row) =>
    [...line].map((character, place) => {
      const corner = CORNER_MARKS.includes(character) ? 0.28 : 0
      const along = (place - (lines[0].length - 1) / 2 - corner) * size
      const across = (row - (lines.length - 1) / 2) * size * LINE_PITCH
      const centre = vertical
        ? { x: x - across + corner * size, y: y + along }
        : { x: x + along, y: y + across + corner * size }
      return { character, centre }
    }),
  )
}

/** Sets print on blank paper in the app's own font, so that no system font is needed. */
export async function printPage(prints: Print[], frame = HD): Promise<Grey> {
  const page = { ...frame, data: new Uint8Array(frame.width * frame.height).fill(PAPER) }
  for (const print of prints) {
    for (const { character, centre } of glyphsOf(print, frame)) {
      stamp(page, await inkOf(character, print.size), centre)
    }
  }
  return page
}

const sharpOf = ({ data, width, height }: Grey) =>
  sharp(data, { raw: { width, height, channels: 1 } })

export function toJpeg(picture: Grey): Promise<Buffer> {
  return sharpOf(picture).toColourspace("srgb").jpeg({ quality: 85 }).toBuffer()
}

/** What a box, given in pixels, takes from a frame. */
export async function windowOn(picture: Grey, box: Rect): Promise<Pixels> {
  const [left, top, width, height] = [box.x, box.y, box.w, box.h].map(Math.round)
  const crop = sharpOf(picture).extract({ left, top, width, height }).toColourspace("srgb")
  return { width, height, data: await crop.ensureAlpha().raw().toBuffer() }
}

/** How a frame is spoilt: moved in pixels, blurred by a sigma, and brightened by a factor. */
export type Flaws = { shift?: Point; blur?: number; gain?: number; seed?: number }

/** The sensor's noise spans this many grey levels, which is a deviation of 5. */
const NOISE = 17

/** A page as a camera sees it, with sensor noise that the seed decides. */
export async function photograph(page: Grey, flaws: Flaws = {}): Promise<Grey> {
  const { shift = { x: 0, y: 0 }, blur = 0.6, gain = 1, seed = 1 } = flaws
  const soft = await sharpOf(page).blur(blur).extractChannel(0).raw().toBuffer()
  const offset = Math.round(shift.y) * page.width + Math.round(shift.x)
  const data = new Uint8ClampedArray(soft.length)
  let state = seed
  for (let at = 0; at < data.length; at++) {
    state = (state * 1664525 + 1013904223) >>> 0
    const noise = (state / 2 ** 32 - 0.5) * NOISE
    data[at] = (soft[at - offset] ?? PAPER) * gain + noise
  }
  return { ...page, data: new Uint8Array(data.buffer) }
}

/** Chromium's fake camera plays this many frames a second. */
const CLIP_FPS = 30
/** A prime, so that a reader that takes every fifteenth frame still meets them all. */
const HAND_HELD_FRAMES = 37
const SHAKE = 5
/** Unevenly spaced, or a reader at a steady pace could meet nothing but these. */
const BLURRED_FRAMES = [4, 9, 19, 31]

/** A loop of JPEG frames with 5 pixels of shake each way, and one frame in nine blurred. */
export async function handHeldClip(page: Grey): Promise<Buffer[]> {
  const frames = []
  for (let frame = 1; frame <= HAND_HELD_FRAMES; frame++) {
    const shift = { x: SHAKE * Math.sin(frame * 2.4), y: SHAKE * Math.cos(frame * 1.7) }
    const blur = BLURRED_FRAMES.includes(frame) ? 4 : undefined
    frames.push(await toJpeg(await photograph(page, { shift, blur, seed: frame })))
  }
  return frames
}

/** Repeats a clip's frames to last the given time. */
export function lasting(seconds: number, clip: Buffer[]): Buffer[] {
  return Array.from({ length: seconds * CLIP_FPS }, (_, frame) => clip[frame % clip.length])
}
