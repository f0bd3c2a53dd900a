import path from "node:path"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { FIXTURES } from "@/tools/node/paths"
import { decodePicture } from "@/tools/node/pictures"
import { openLanguageModel } from "./language-model"
import { openLineModel } from "./line-model"
import { readLine } from "./line-recogniser"

// The picture has sixteen cells of 32 pixels, in a typeface that training did not use.
const CELL = 32
const TOP = 16
const COLUMN = { centre: { x: 32, y: 272 }, length: 480, thickness: 30, angle: 0, vertical: true }

let read
let language
beforeAll(async () => {
  const runtime = nodeRuntime()
  const lineModel = await openLineModel(runtime)
  language = openLanguageModel(await runtime.readBytes("language.bin"))
  const pixels = await decodePicture(path.join(FIXTURES, "lines", "column.png"))
  read = (line) => readLine({ lineModel, language, pixels }, line)
})

test("a column keeps its marks, small kana and upright pairs, and a kanji that was added", async () => {
  const characters = await read(COLUMN)
  expect(characters.map(({ text }) => text).join("")).toBe("「あっ、もう12時だ！！」と呟いた。")
})

test("each box lies on its glyph, and a pair's boxes lie side by side", async () => {
  const boxes = Object.fromEntries((await read(COLUMN)).map(({ text, box }) => [text, box]))
  for (const [text, cell] of Object.entries({ あ: 1, も: 4, 時: 7, 呟: 12 })) {
    const { y, h } = boxes[text]
    expect(Math.abs(y + h / 2 - (TOP + (cell + 0.5) * CELL))).toBeLessThan(CELL / 4)
  }
  expect(boxes[2].x).toBeGreaterThan(boxes[1].x + CELL / 4)
  expect(boxes[2].y).toBeCloseTo(boxes[1].y)
})

test("bare paper gives no characters", async () => {
  expect(await read({ ...COLUMN, centre: { x: 6, y: 272 }, length: 100, thickness: 8 })).toEqual([])
})

describe("a row is read again, wider", () => {
  const ROW = { centre: { x: 50, y: 10 }, length: 80, thickness: 20, angle: 0, vertical: false }

  /** The strips that are asked for, of a model that always sees these steps. */
  async function cropsFor(seen) {
    const crops = []
    const steps = seen.flatMap((step) => [
      typeof step === "string" ? { [step]: 1 } : step,
      { "": 1 },
    ])
    const lineModel = async (_, crop) => {
      crops.push(crop)
      const ink = new Float32Array(crop.width)
      return { steps: steps.map((step) => new Map(Object.entries(step))), ink }
    }
    await readLine({ lineModel, language }, ROW)
    return crops
  }

  test.each([
    ["not if it is clear", [..."580円"], 1],
    ["if a digit repeats", [..."500円"], 2],
    ["if a character may be missing", ["5", "8", { "": 0.85, 鬱: 0.15 }, "0", "円"], 2],
  ])("%s", async (_, seen, passes) => {
    expect(await cropsFor(seen)).toHaveLength(passes)
  })

  test("and wider still if its glyphs are narrow", async () => {
    const [[, square], [, narrow]] = [await cropsFor([..."500円"]), await cropsFor([..."50000円"])]
    expect(narrow.width).toBeGreaterThan(1.3 * square.width)
  })
})
