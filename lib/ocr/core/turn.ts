import { forEachRow } from "@/lib/async/time-slices"
import type { Rect } from "@/lib/geometry/rect"
import { oppositeOf, type Turn, turnedRect } from "@/lib/geometry/turn"
import { coloursOf, type Pixels } from "@/lib/pictures/pixels"
import type { RecognisedText } from "./types"

export async function turnedPixels(pixels: Pixels, turn: Turn): Promise<Pixels> {
  if (turn === 0) return pixels
  const colours = coloursOf(pixels)
  const turned = new Int32Array(colours.length)
  const [width, height] =
    turn === 180 ? [pixels.width, pixels.height] : [pixels.height, pixels.width]
  // Where the first row starts in the given picture, and the steps along a row and to the next.
  const [start, along, down] = {
    90: [colours.length - height, -height, 1],
    180: [colours.length - 1, -1, -width],
    270: [height - 1, height, -1],
  }[turn]
  await forEachRow(height, width, (y) => {
    let from = start + y * down
    for (let to = y * width, end = to + width; to < end; to++, from += along)
      turned[to] = colours[from]
  })
  return { data: new Uint8Array(turned.buffer), width, height }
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
