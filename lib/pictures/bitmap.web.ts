import { type Rect, type Size, toPixelRect } from "@/lib/geometry/rect"
import { readBlob } from "./files.web"
import type { Picture, PictureTraits } from "./picture"
import { type Pixels, sizeForRecognition } from "./pixels"
import { flattenTransparency } from "./transparency"

type Drawable = HTMLVideoElement | HTMLCanvasElement | ImageBitmap

function sizeOf(source: Drawable): Size {
  return "videoWidth" in source
    ? { width: source.videoWidth, height: source.videoHeight }
    : { width: source.width, height: source.height }
}

/** Crops first, and scales down only what is left. */
export function cropToPixels(source: Drawable, rect: Rect): Pixels {
  const { x, y, w, h } = toPixelRect(rect, sizeOf(source))
  const { width, height } = sizeForRecognition({ width: w, height: h })
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext("2d", { willReadFrequently: true })
  if (!context) throw new Error("The browser has no memory left for the picture.")
  context.imageSmoothingQuality = "high"
  context.drawImage(source, x, y, w, h, 0, 0, width, height)
  const { data } = context.getImageData(0, 0, width, height)
  // Frees the canvas now rather than at the next garbage collection.
  canvas.width = 0
  return { width, height, data: new Uint8Array(data.buffer) }
}

export async function decodePicture(uri: string, { opaque }: PictureTraits): Promise<Picture> {
  const bitmap = await createImageBitmap(await readBlob(uri))
  return {
    size: sizeOf(bitmap),
    previewUri: uri,
    async crop(rect) {
      const pixels = cropToPixels(bitmap, rect)
      return opaque ? pixels : flattenTransparency(pixels)
    },
    release: () => bitmap.close(),
  }
}
