import type { Rect } from "@/lib/geometry/rect"
import { oppositeOf, type Turn, turnedRect } from "@/lib/geometry/turn"
import { coloursOf, type Pixels } from "@/lib/pictures/pixels"
import type { RecognisedText } from "./types"

export function turnedPixels(pixels: Pixels, turn: Turn): Pixels {
  if (turn === 0) return pixels
  const colours = coloursOf(pixels)
  const turned = new Int32Array(colours.length)
  const data = new Uint8Array(turned.buffer)
  if (turn === 180) {
    turned.set(colours)
    turned.reverse()
    return { ...pixels, data }
  }
  const [width, height] = [pixels.height, pixels.width]
  const step = turn === 90 ? -height : height
  for (let y = 0, to = 0; y < height; y++) {
    let from = turn === 90 ? (width - 1) * height + y : height - 1 - y
    for (const end = to + width; to < end; to++, from += step) turned[to] = colours[from]
  }
  return { data, width, height }
}

/** Takes what was read in the turned picture back into the picture as it was given. */
export function turnedBack(upright: RecognisedText, turn: Turn): RecognisedText {
  const back = <Boxed extends { box: Rect }>(each: Boxed): Boxed => ({
    ...each,
    box: turnedRect(each.box, oppositeOf(turn)),
  })
  const blocks = upright.blocks.map((block) => ({
    ...back(block),
    characters: block.characters.map(back),
  }))
  return { ...upright, blocks, turn }
}
