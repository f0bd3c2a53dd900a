import type { RawPixelData } from "react-native-nitro-image"
import type { Pixels } from "./pixels"

/** The order of most live frames on iOS. Hermes does this three times as fast as a copy. */
function swapRedAndBlue(bytes: Uint8Array): Uint8Array {
  for (let at = 0, end = bytes.length; at < end; at += 4) {
    const blue = bytes[at]
    bytes[at] = bytes[at + 2]
    bytes[at + 2] = blue
  }
  return bytes
}

/** Puts a phone's pixels in RGBA order. The format names the bytes of a pixel: BGRA, XRGB, RGB. */
export function toRgba({ buffer, width, height, pixelFormat }: RawPixelData): Pixels {
  const source = new Uint8Array(buffer)
  if (pixelFormat === "RGBA") return { width, height, data: source }
  if (pixelFormat === "BGRA") return { width, height, data: swapRedAndBlue(source) }
  if (pixelFormat === "unknown") throw new Error("The picture's pixel format is unknown.")

  const [red, green, blue, alpha] = [..."RGBA"].map((channel) => pixelFormat.indexOf(channel))
  // Not the length of the name: iOS also says RGB for four bytes with no alpha.
  const bytesPerPixel = source.length / (width * height)
  const data = new Uint8Array(width * height * 4)
  for (let from = 0, to = 0; to < data.length; from += bytesPerPixel, to += 4) {
    data[to] = source[from + red]
    data[to + 1] = source[from + green]
    data[to + 2] = source[from + blue]
    data[to + 3] = alpha < 0 ? 255 : source[from + alpha]
  }
  return { width, height, data }
}
