import { WHOLE } from "@/lib/geometry/rect"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import { plainKana } from "@/lib/ocr/filter/kanji-readings"
import { createPipeline } from "@/lib/ocr/pipeline"
import { printed, set } from "@/tests/support/scenes"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { asPicture } from "@/tools/node/pictures"
import { asNeighbour, extentOf, stacked } from "@/tools/train/scenes/artwork"
import { readInParts } from "./parts"

const opening = createPipeline(nodeRuntime())
const read = async (pixels) => readInParts(await opening, asPicture(pixels), WHOLE, "auto")
// Voicing marks are too small to count on.
const furiganaIn = ({ text, furigana }) =>
  furigana.map(({ start, end, kana }) => `${text.slice(start, end)} ${plainKana(kana)}`)

const GLOSSED = [
  { text: "市場", furigana: "いちば" },
  { text: "で" },
  { text: "魚", furigana: "さかな" },
  { text: "を買った" },
]

test.each([false, true])(
  "furigana is handed on with its kanji (vertical: %s)",
  async (vertical) => {
    const line = set(GLOSSED, { vertical })
    const result = await read(printed(line, { em: 44, aim: extentOf(line) }))
    expect(result.text).toBe("市場で魚を買った")
    expect(furiganaIn(result)).toEqual(["市場 いちは", "魚 さかな"])
  },
)

test("kana over a headline is text, and no furigana", async () => {
  const lines = [set("おかえり", { size: 0.55 }), set("商店街")]
  const result = await read(printed(stacked(lines, { vertical: false, gap: 0.2 }), { em: 48 }))
  expect(result).toMatchObject({ text: "おかえり\n商店街", furigana: [] })
})

test("the next line's furigana is left out", async () => {
  const lines = [set("きのうは雨が降りました"), asNeighbour(set(GLOSSED))]
  const page = stacked(lines, { vertical: false, gap: 0.15 })
  const result = await read(printed(page, { aim: { x: 0, y: 0, w: 11, h: 1.7 }, margin: 0.1 }))
  expect(result).toMatchObject({ text: "きのうは雨が降りました", furigana: [] })
})

/** The tile, repeated across and down. */
function tiled({ data, width, height }, across, down) {
  const rows = Array.from({ length: height }, (_, y) =>
    Buffer.concat(Array(across).fill(data.subarray(y * width * 4, (y + 1) * width * 4))),
  )
  const band = Buffer.concat(rows)
  return {
    width: width * across,
    height: height * down,
    data: Buffer.concat(Array(down).fill(band)),
  }
}

test("small print in a long picture is read in parts", async () => {
  const tile = printed(set("会議は三時からです"), { em: 16, aim: { x: -1, y: -25, w: 11, h: 50 } })
  const { text } = await read(tiled(tile, 1, 14))
  expect(text.replace(/\n/g, "")).toBe("会議は三時からです".repeat(14))
})

test("a page that is full of small print is refused, and not taken for empty", async () => {
  const lines = ["春の海ひねもす波が寄せて返す", "駅前の古い書店で地図を探した"].map((text) =>
    set(text),
  )
  const aim = { x: 0, y: -0.2, w: 14, h: 2.8 }
  const tile = printed(stacked(lines, { vertical: false, gap: 0.4 }), { em: 13, aim, margin: 0 })
  await expect(read(tiled(tile, 20, 90))).rejects.toThrow(TooMuchText)
})
