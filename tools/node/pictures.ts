import { readFile } from "node:fs/promises"
import { attempt } from "es-toolkit/util"
import { imageSize } from "image-size"
import sharp, { type Sharp } from "sharp"
import { messageOf } from "@/lib/errors"
import { type Rect, toPixelRect } from "@/lib/geometry/rect"
import type { Picture } from "@/lib/pictures/picture"
import { type Pixels, sizeForRecognition } from "@/lib/pictures/pixels"
import { PictureRefused, refuseIfTooLarge } from "@/lib/pictures/refusal"
import { flattenTransparency } from "@/lib/pictures/transparency"

// Each picture is opened once, so cached work would only hold memory.
sharp.cache(false)

const DECODED_FORMATS = ["jpg", "png", "webp", "gif", "avif", "tiff", "svg"]
const OUT_OF_MEMORY = /memory|alloc/i

/** The whole picture, upright and opaque, whatever its format and colour space. */
export async function decodePicture(file: string): Promise<Pixels> {
  const bytes = await readFile(file).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === "ENOENT" ? "does not exist" : "cannot be read as a file"
    throw new PictureRefused(`${file} ${reason}.`, { cause })
  })
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: "error" })
    const header = await image.metadata()
    refuseIfTooLarge(header)
    const pixels = await toPixels(image)
    return header.hasAlpha ? flattenTransparency(pixels) : pixels
  } catch (cause) {
    throw cause instanceof PictureRefused
      ? cause
      : new PictureRefused(reasonFor(cause, bytes), { cause })
  }
}

function reasonFor(failure: unknown, bytes: Uint8Array): string {
  if (OUT_OF_MEMORY.test(messageOf(failure))) return "There is not enough memory for it."
  const format = attempt(() => imageSize(bytes))[1]?.type
  return !format || DECODED_FORMATS.includes(format)
    ? "The file is damaged, or is not a picture."
    : `${format.toUpperCase()} cannot be decoded here: save it as JPEG.`
}

/** As the app holds an opened file. */
export function asPicture(pixels: Pixels): Pick<Picture, "size" | "crop"> {
  return { size: pixels, crop: (rect) => cropPicture(pixels, rect) }
}

/** Crops before scaling down, so that a small box on a large photo keeps all its detail. */
export async function cropPicture(picture: Pixels, rect: Rect): Promise<Pixels> {
  const crop = cutOut(picture, toPixelRect(rect, picture))
  const { width, height } = sizeForRecognition(crop)
  if (width === crop.width && height === crop.height) return crop
  const raw = { width: crop.width, height: crop.height, channels: 4 } as const
  return toPixels(
    sharp(crop.data, { raw, limitInputPixels: false }).resize(width, height, { fit: "fill" }),
  )
}

function cutOut(picture: Pixels, { x, y, w, h }: Rect): Pixels {
  if (w === picture.width && h === picture.height) return picture
  const data = new Uint8Array(w * h * 4)
  for (let row = 0; row < h; row++) {
    const from = ((y + row) * picture.width + x) * 4
    data.set(picture.data.subarray(from, from + w * 4), row * w * 4)
  }
  return { width: w, height: h, data }
}

async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image
    .toColourspace("srgb")
    .ensureAlpha()
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, data }
}
