import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { crc32 } from "node:zlib"
import sharp from "sharp"
import { WHOLE } from "@/lib/geometry/rect"
import { createPipeline } from "@/lib/ocr/pipeline"
import { predict, readCases } from "@/tools/cli/read-cases"
import { nodeRuntime } from "./model-runtime"
import { FIXTURES } from "./paths"
import { cropPicture, decodePicture } from "./pictures"

const CASES_FILE = path.join(FIXTURES, "files", "cases.jsonl")
const ANSWERS = readFileSync(CASES_FILE, "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line))
const opening = createPipeline(nodeRuntime())
const folder = mkdtempSync(path.join(tmpdir(), "pictures-"))
afterAll(() => rmSync(folder, { recursive: true }))

async function predictionFor(id) {
  const cases = await readCases(CASES_FILE)
  return predict(
    await opening,
    cases.find((each) => each.id === id),
  )
}

test.each(ANSWERS.filter(({ id, error }) => !error && id !== "heic"))(
  "reads $id",
  async ({ id, text }) => {
    expect(await predictionFor(id)).toMatchObject({ text })
  },
)

test.each(ANSWERS.filter(({ error }) => error))("refuses $id", async ({ id }) => {
  expect((await predictionFor(id)).error).toMatch(/^This image could not be opened\. .*damaged/)
})

test("says that HEIC is the cause, and that a file is missing", async () => {
  expect((await predictionFor("heic")).error).toMatch(/HEIC/)
  await expect(decodePicture(path.join(folder, "lost.jpg"))).rejects.toThrow(
    "lost.jpg does not exist",
  )
})

test("names a format that it cannot decode, and a lack of memory", async () => {
  const file = path.join(folder, "scan.bmp")
  writeFileSync(file, Buffer.concat([Buffer.from("BM"), Buffer.alloc(60, 0)]))
  await expect(decodePicture(file)).rejects.toThrow("BMP cannot be decoded")

  jest
    .spyOn(sharp.prototype, "toBuffer")
    .mockRejectedValueOnce(new Error("vips_tracked: out of memory -- size == 900MB"))
  await expect(decodePicture(path.join(FIXTURES, "setup", "column.png"))).rejects.toThrow(
    "not enough memory",
  )
})

test("refuses a picture over the limit by its header alone", async () => {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } })
    .png()
    .toBuffer()
  png.writeUInt32BE(20_000, 16)
  png.writeUInt32BE(20_000, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  const file = path.join(folder, "huge.png")
  writeFileSync(file, png)
  await expect(decodePicture(file)).rejects.toThrow("250 megapixels")
})

test("crops before it scales down", async () => {
  const wide = { width: 8192, height: 10, data: new Uint8Array(8192 * 10 * 4).fill(255) }
  expect(await cropPicture(wide, WHOLE)).toMatchObject({ width: 4096, height: 5 })
  expect(await cropPicture(wide, { ...WHOLE, w: 0.25 })).toMatchObject({ width: 2048, height: 10 })
})
