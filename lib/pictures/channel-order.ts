import type { RawPixelData } from "react-native-nitro-image"
import { inPieces } from "@/lib/async/time-slices"
import type { Pixels } from "./pixels"

/** Takes a phone's pixels, whose format names the bytes of a pixel: BGRA, XRGB, RGB. */
export async function pixelsFromRaw(raw: RawPixelData): Promise<Pixels> {
  const { buffer, width, height, pixelFormat } = raw
  const source = new Uint8Array(buffer)
  if (pixelFormat === "RGBA") return { width, height, data: source }
  if (pixelFormat === "BGRA") return { width, height, data: source, blueFirst: true }
  if (pixelFormat === "unknown") throw new Error("The picture's pixel format is unknown.")

  const [red, green, blue, alpha] = [..."RGBA"].map((channel) => pixelFormat.indexOf(channel))
  // Not the length of the name: iOS also says RGB for four bytes with no alpha.
  const bytesPerPixel = source.length / (width * height)
  const data = new Uint8Array(width * height * 4)
  await inPieces(data, (piece, start) => {
    let from = (start / 4) * bytesPerPixel
    for (let to = 0, end = piece.length; to < end; from += bytesPerPixel, to += 4) {
      piece[to] = source[from + red]
      piece[to + 1] = source[from + green]
      piece[to + 2] = source[from + blue]
      piece[to + 3] = alpha < 0 ? 255 : source[from + alpha]
    }
  })
  return { width, height, data }
}

function swapRedAndBlue(bytes: Uint8Array): void {
  for (let at = 0, end = bytes.length; at < end; at += 4) {
    const blue = bytes[at]
    bytes[at] = bytes[at + 2]
    bytes[at + 2] = blue
  }
}

/** Works in place. */
export async function toRgba(pixels: Pixels): Promise<Pixels> {
  if (pixels.blueFirst) await inPieces(pixels.data, swapRedAndBlue)
  delete pixels.blueFirst
  return pixels
}
