import { fileURLToPath } from "node:url"
import { Platform } from "react-native"
import sharp from "sharp"
import { bitmapOf } from "./bitmaps"
import { nativeObject } from "./phone"

/** Premultiplied, and blue first on iOS. */
function rawPixelsOf({ data, width, height }) {
  const pixelFormat = Platform.OS === "ios" ? "BGRA" : "RGBA"
  const [red, blue] = pixelFormat === "BGRA" ? [2, 0] : [0, 2]
  const bytes = new Uint8Array(data.length)
  for (let at = 0; at < data.length; at += 4) {
    const cover = data[at + 3] / 255
    bytes[at + red] = data[at] * cover
    bytes[at + 1] = data[at + 1] * cover
    bytes[at + blue] = data[at + 2] * cover
    bytes[at + 3] = data[at + 3]
  }
  return { buffer: bytes.buffer, width, height, pixelFormat }
}

export const Images = {
  loadFromFileAsync: jest.fn(async (uri) => {
    const bitmap = await bitmapOf(sharp(fileURLToPath(uri)))
    const toRawPixelDataAsync = async () => rawPixelsOf(bitmap)
    return nativeObject("Nitro image", { toRawPixelDataAsync }, "dispose")
  }),
}
