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
beforeAll(async () => {
  const runtime = nodeRuntime()
  const lineModel = await openLineModel(runtime)
  const language = openLanguageModel(await runtime.readBytes("language.bin"))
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
