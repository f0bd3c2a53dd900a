import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from "expo-image-manipulator"
import { NitroModules } from "react-native-nitro-modules"
import { type Rect, type Size, toPixelRect, WHOLE } from "@/lib/geometry/rect"
import { pixelsFromRaw, toRgba } from "./channel-order"
import { discardFile } from "./files"
import type { Picture, PictureTraits } from "./picture"
import { type Pixels, sizeForRecognition } from "./pixels"
import { flattenTransparency } from "./transparency"

type Source = Parameters<typeof ImageManipulator.manipulate>[0]
/** A picture in native memory, from the camera or the manipulator. */
type NativeImage = Exclude<Source, string> & Size

const PHOTO_FILE: SaveOptions = { format: SaveFormat.JPEG, compress: 0.95 }
/** Slower to write, but JPEG would turn what is transparent black, and black print with it. */
const GRAPHIC_FILE: SaveOptions = { format: SaveFormat.PNG }

/** Applies `edit` to a file or a native image. The caller releases the result. */
export async function renderImage(
  source: Source,
  edit?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    edit?.(context)
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

/** Android samples four pixels however far it shrinks, so more than a halving would skip strokes. */
function shrinkInSteps(context: ImageManipulatorContext, from: Size, to: Size): void {
  let { width, height } = from
  while (width > to.width || height > to.height) {
    width = Math.max(to.width, Math.ceil(width / 2))
    height = Math.max(to.height, Math.ceil(height / 2))
    context.resize({ width, height })
  }
}

async function saveCrop(image: NativeImage, rect: Rect, file: SaveOptions): Promise<string> {
  const { x, y, w, h } = toPixelRect(rect, image)
  const size = { width: w, height: h }
  const cropped = await renderImage(image, (context) => {
    context.crop({ originX: x, originY: y, ...size })
    shrinkInSteps(context, size, sizeForRecognition(size))
  })
  try {
    return (await cropped.saveAsync(file)).uri
  } finally {
    cropped.release()
  }
}

async function readPixels(uri: string): Promise<Pixels> {
  // Metro makes a crash of a package that throws as it loads, as this one does if it is not linked.
  if (!NitroModules.hasHybridObject("ImageFactory")) throw new Error("Nitro Image is not linked.")
  const { Images }: typeof import("react-native-nitro-image") = require("react-native-nitro-image")
  const image = await Images.loadFromFileAsync(uri)
  try {
    return await pixelsFromRaw(await image.toRawPixelDataAsync())
  } finally {
    image.dispose()
  }
}

/**
 * Crops first, and scales down only what is left. The manipulator gives no pixels and Nitro
 * cannot take its images, so the crop passes between them as a file.
 */
export async function cropToPixels(
  image: NativeImage,
  rect: Rect,
  file = PHOTO_FILE,
): Promise<Pixels> {
  const uri = await saveCrop(image, rect, file)
  try {
    return await readPixels(uri)
  } finally {
    discardFile(uri)
  }
}

export async function decodePicture(uri: string, { opaque }: PictureTraits): Promise<Picture> {
  const file = opaque ? PHOTO_FILE : GRAPHIC_FILE
  const image = await renderImage(uri)
  try {
    // A copy of our own is upright, fits a texture, and is in a format that `Image` can show.
    const previewUri = await saveCrop(image, WHOLE, file)
    return {
      size: { width: image.width, height: image.height },
      previewUri,
      async crop(rect) {
        const pixels = await toRgba(await cropToPixels(image, rect, file))
        return opaque ? pixels : flattenTransparency(pixels)
      },
      release() {
        image.release()
        discardFile(previewUri)
      },
    }
  } catch (error) {
    image.release()
    throw error
  }
}
