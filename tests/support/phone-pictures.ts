/**
 * The phones' picture modules, behaving as their Kotlin and Swift sources do, over real files and
 * sharp. Each export stands in for one package:
 *
 *     jest.mock("expo-file-system", () => require("@/tests/support/phone-pictures").fileSystem)
 *     jest.mock("expo-image-manipulator", () => require("…").imageManipulator)
 *     jest.mock("react-native-nitro-image", () => require("…").nitroImage)
 */
import { randomUUID } from "node:crypto"
import fs from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { Platform } from "react-native"
import sharp from "sharp"

export const CACHE = fs.mkdtempSync(path.join(tmpdir(), "kanji-camera-"))
afterAll(() => fs.rmSync(CACHE, { recursive: true }))

export const uriOf = (file) => pathToFileURL(file).href
export const newCacheFile = (ending = "") => path.join(CACHE, randomUUID() + ending)

const unreleased = new Set()

/** The files in the cache, and the native objects that nobody has released. */
export function leftBehind() {
  return [...fs.readdirSync(CACHE), ...[...unreleased].map(({ kind }) => kind)]
}

function nativeObject(kind, members, freeing = "release") {
  const object = { kind, ...members, [freeing]: () => unreleased.delete(object) }
  unreleased.add(object)
  return object
}

function alive(object) {
  if (!unreleased.has(object)) throw new Error(`This ${object.kind} was already released.`)
  return object
}

class File {
  constructor(uri, name) {
    this.uri = name ? `${uri.uri}/${name}` : uri
    this.path = fileURLToPath(this.uri)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  open() {
    const bytes = fs.readFileSync(this.path)
    const readBytes = (length) => new Uint8Array(bytes.subarray(0, length))
    return nativeObject("file handle", { size: bytes.length, readBytes }, "close")
  }
  copy(destination) {
    return fs.promises.copyFile(this.path, destination.path)
  }
  delete() {
    fs.unlinkSync(this.path)
  }
}

export const fileSystem = {
  File,
  FileMode: { ReadOnly: "r" },
  Paths: { cache: { uri: uriOf(CACHE) } },
}

const editing = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 4 } })

async function bitmapOf(image) {
  const raw = image.toColourspace("srgb").ensureAlpha().raw({ depth: "uchar" })
  const { data, info } = await raw.toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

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

export const imageManipulator = {
  ImageManipulator: { manipulate: jest.fn(manipulate) },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}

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

export const nitroImage = {
  Images: {
    loadFromFileAsync: jest.fn(async (uri) => {
      const bitmap = await bitmapOf(sharp(fileURLToPath(uri)))
      const toRawPixelDataAsync = async () => rawPixelsOf(bitmap)
      return nativeObject("Nitro image", { toRawPixelDataAsync }, "dispose")
    }),
  },
}
