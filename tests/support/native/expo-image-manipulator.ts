import { fileURLToPath } from "node:url"
import sharp from "sharp"
import { bitmapOf, editing } from "./bitmaps"
import { alive, nativeObject, newCacheFile, uriOf } from "./phone"

/** A picture in native memory, as the manipulator and the camera give them. */
export function imageRef(bitmap) {
  const image = nativeObject("image", {
    ...bitmap,
    async saveAsync({ format, compress = 1 }) {
      const file = newCacheFile(`.${format}`)
      const options = format === "jpeg" ? { quality: compress * 100 } : { compressionLevel: 1 }
      // As on Android, JPEG turns what is transparent black.
      await editing(alive(image)).toFormat(format, options).toFile(file)
      return { uri: uriOf(file), width: bitmap.width, height: bitmap.height }
    },
  })
  return image
}

/** Android's scaling takes no more samples for a large reduction than for a small one. */
function resized(bitmap, size) {
  const skipsPixels = bitmap.width > 2 * size.width || bitmap.height > 2 * size.height
  return editing(bitmap).resize({
    ...size,
    fit: "fill",
    kernel: skipsPixels ? "nearest" : "linear",
  })
}

function manipulate(source) {
  let task =
    typeof source === "string"
      ? bitmapOf(sharp(fileURLToPath(source), { autoOrient: true }))
      : Promise.resolve(alive(source))
  function edit(change) {
    task = task.then((bitmap) => bitmapOf(change(bitmap)))
    return context
  }
  const context = nativeObject("manipulator context", {
    // A rectangle that is not whole pixels inside the picture is an error.
    crop: ({ originX: left, originY: top, ...size }) =>
      edit((bitmap) => editing(bitmap).extract({ left, top, ...size })),
    resize: (size) => edit((bitmap) => resized(bitmap, size)),
    rotate: (degrees) => edit((bitmap) => editing(bitmap).rotate(degrees)),
    async renderAsync() {
      const { data, width, height } = await task
      // Releasing a context cancels its work.
      alive(context)
      return imageRef({ data, width, height })
    },
  })
  return context
}

export const ImageManipulator = { manipulate: jest.fn(manipulate) }
export const SaveFormat = { JPEG: "jpeg", PNG: "png" }
