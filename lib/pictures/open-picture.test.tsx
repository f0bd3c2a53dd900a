import { rmSync, writeFileSync } from "node:fs"
import sharp from "sharp"
import { WHOLE } from "@/lib/geometry/rect"
import * as imageManipulator from "@/tests/support/native/expo-image-manipulator"
import { leftBehind, newCacheFile, uriOf } from "@/tests/support/native/phone"
import * as nitroImage from "@/tests/support/native/react-native-nitro-image"
import { FILE_CASES, pictureFile, pngClaiming } from "@/tests/support/picture-files"
import { cropPicture, decodePicture } from "@/tools/node/pictures"
import { openPicture } from "./open-picture"

const { manipulate } = imageManipulator.ImageManipulator

beforeEach(() => manipulate.mockClear())
afterEach(() => expect(leftBehind()).toEqual([]))

async function cropOf(file, rect) {
  const picture = await openPicture(uriOf(file))
  return picture.crop(rect).finally(picture.release)
}

async function cropOfBytes(bytes) {
  const file = newCacheFile()
  writeFileSync(file, bytes)
  return cropOf(file, WHOLE).finally(() => rmSync(file))
}

function meanDifference(one, other) {
  let sum = 0
  for (let at = 0; at < one.length; at++) sum += Math.abs(one[at] - other[at])
  return sum / one.length
}

// The stand-in has no HEIC decoder, and takes seconds over 48 megapixels.
const LEFT_OUT = ["heic", "photo-8000x6000"]
const readable = FILE_CASES.filter(({ error, id }) => !error && !LEFT_OUT.includes(id))

test.each(readable)("$id gives the same crop as it does to `read`", async ({ file, rect }) => {
  const pixels = await cropOf(file, rect)
  const wanted = await cropPicture(await decodePicture(file), rect)
  expect([pixels.width, pixels.height]).toEqual([wanted.width, wanted.height])
  expect(meanDifference(pixels.data, wanted.data)).toBeLessThan(2)
})

test.each(FILE_CASES.filter(({ error }) => error))("$id is refused", async ({ file }) => {
  await expect(openPicture(uriOf(file))).rejects.toThrow(/^This image could not be opened\.$/)
})

test("a file whose header is sound and whose pixels are not is refused", async () => {
  await expect(cropOfBytes(pngClaiming(900, 900))).rejects.toThrow(/could not be opened\.$/)
})

test("a picture past the limit is refused without being decoded", async () => {
  await expect(cropOfBytes(pngClaiming(20_000, 12_501))).rejects.toThrow("250 megapixels")
  expect(manipulate).not.toHaveBeenCalled()
})

test("red stays red", async () => {
  const red = sharp({ create: { width: 1, height: 1, channels: 3, background: "#c81e0a" } })
  expect([...(await cropOfBytes(await red.png().toBuffer())).data]).toEqual([200, 30, 10, 255])
})

test("a long crop is scaled down to 4096 pixels without losing thin strokes", async () => {
  const raw = { width: 8, height: 4 * 4096, channels: 1 }
  const everyFourthRow = Buffer.alloc(8 * raw.height).map((_, at) => ((at >> 3) % 4 ? 255 : 0))
  const { width, height, data } = await cropOfBytes(
    await sharp(everyFourthRow, { raw }).png().toBuffer(),
  )
  expect([width, height]).toEqual([2, 4096])
  expect(Math.abs(data[data.length / 2] - 0.75 * 255)).toBeLessThan(20)
})

test("a picture on screen is decoded once, and outlives the editor until it has been read", async () => {
  const uri = uriOf(pictureFile("exif-1.jpg"))
  const onScreen = await openPicture(uri)
  const beingRead = await openPicture(uri)
  onScreen.release()
  expect((await beingRead.crop(WHOLE)).width).toBe(800)
  beingRead.release()
  expect(manipulate.mock.calls.filter(([source]) => source === uri)).toHaveLength(1)
})

test("a crop that fails half way leaves nothing behind", async () => {
  nitroImage.Images.loadFromFileAsync.mockRejectedValueOnce(new Error("Out of memory"))
  await expect(cropOf(pictureFile("exif-1.jpg"), WHOLE)).rejects.toThrow("Out of memory")
})
