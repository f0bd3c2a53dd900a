import { readFileSync } from "node:fs"
import path from "node:path"
import sharp from "sharp"
import { oppositeOf, turnedRect } from "@/lib/geometry/turn"
import { photograph, printPage } from "@/tests/browser/pages/printed-frames"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { lineOf } from "@/tests/support/text-lines"
import { checkModels } from "@/tools/build/models/check"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { FIXTURES } from "@/tools/node/paths"
import { cropPicture, decodePicture } from "@/tools/node/pictures"
import { refuseIfTooMuchText, TooMuchText } from "./core/too-much-text"
import { turnedPixels } from "./core/turn"
import { createPipeline } from "./pipeline"

const ACCEPTANCE = path.join(FIXTURES, "acceptance")
const CASES = readFileSync(path.join(ACCEPTANCE, "cases.jsonl"), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line))
const PARAGRAPH = ["図書館で本を借りて", "公園の池のそばまで", "ゆっくり歩きました"]

const opening = createPipeline(nodeRuntime())
const recognise = async (pixels, direction = "auto", options) =>
  (await opening)(pixels, direction, options)
const textIn = async (pixels, direction) => (await recognise(pixels, direction)).text

async function picture(prints, width, height, alter = (image) => image) {
  const page = await photograph(await printPage(prints, { width, height }))
  const image = alter(sharp(page.data, { raw: { width, height, channels: 1 } }))
  return decodePixels(await image.png({ compressionLevel: 0 }).toBuffer())
}

async function decodePixels(png) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

test.each(CASES)("reads the acceptance picture $id", async ({ image, rect, text, direction }) => {
  const result = await recognise(
    await cropPicture(await decodePicture(path.join(ACCEPTANCE, image)), rect),
  )
  expect(result.text).toBe(text)
  for (const block of result.blocks) expect(block.vertical).toBe(direction === "vertical")
})

describe("direction", () => {
  test("a heading across columns keeps its own, and each character knows its place", async () => {
    const prints = [
      { lines: ["今日の日記"], size: 44, at: { x: 160, y: 50 } },
      { lines: PARAGRAPH, size: 26, vertical: true, at: { x: 160, y: 240 } },
    ]
    const { text, blocks } = await recognise(await picture(prints, 320, 400))
    expect(text).toBe(`今日の日記\n${PARAGRAPH.join("")}`)
    expect(blocks.map(({ vertical }) => vertical)).toEqual([false, true, true, true])
    for (const { text: character, offset } of blocks.flatMap((block) => block.characters)) {
      expect(text[offset]).toBe(character)
    }
    const { box } = blocks[0].characters[2]
    expect(box.x + box.w / 2).toBeCloseTo(0.5, 1)
    expect(box.y + box.h / 2).toBeCloseTo(0.125, 1)
  })

  test.each([
    ["rows", { lines: ["東西南", "春夏秋", "朝昼夜"] }],
    ["columns", { lines: ["南秋夜", "西夏昼", "東春朝"], vertical: true }],
  ])("a grid set in %s is read whichever way is chosen", async (_, print) => {
    const grid = await picture([{ ...print, size: 40 }], 220, 220)
    expect(await textIn(grid, "horizontal")).toMatch(/^東西南\s?春夏秋\s?朝昼夜$/)
    expect(await textIn(grid, "vertical")).toMatch(/^南秋夜\s?西夏昼\s?東春朝$/)
  })
})

describe.each([
  ["horizontal", { lines: PARAGRAPH.slice(0, 2) }, 280, 110],
  ["vertical", { lines: PARAGRAPH.slice(0, 2), vertical: true }, 110, 280],
])("%s print that is not upright", (direction, print, width, height) => {
  const upright = () => picture([{ ...print, size: 26 }], width, height)

  test.each([90, 180, 270])(
    "needs a turn of %d°, and keeps the picture's coordinates",
    async (turn) => {
      const expected = await recognise(await upright())
      const given = await turnedPixels(await upright(), oppositeOf(turn))
      for (const chosen of ["auto", direction]) {
        const result = await recognise(given, chosen)
        expect(result).toMatchObject({ text: print.lines.join(""), turn })
        const { box } = result.blocks[1].characters[0]
        const place = expected.blocks[1].characters[0].box
        expect(turnedRect(box, turn).x).toBeCloseTo(place.x)
        expect(turnedRect(box, turn).y).toBeCloseTo(place.y)
        expect(result.blocks[0].vertical).toBe(direction === "vertical")
      }
    },
  )

  test("a wrong likely turn is overruled by the print", async () => {
    const result = await recognise(await upright(), "auto", { likelyTurn: 90 })
    expect(result).toMatchObject({ text: print.lines.join(""), turn: 0 })
  })
})

test("Latin on its side beside a column does not turn the picture", async () => {
  const rows = [
    { lines: ["Traditional"], size: 30, at: { x: 190, y: 35 } },
    { lines: ["Restaurant"], size: 30, at: { x: 190, y: 175 } },
  ]
  const sign = await turnedPixels(await picture(rows, 380, 210), 90)
  const column = await picture([{ lines: ["料理店"], size: 56, vertical: true }], 210, 380)
  const data = sign.data.map((byte, at) => Math.min(byte, column.data[at]))
  expect(await recognise({ ...sign, data })).toMatchObject({
    text: expect.stringContaining("料理店"),
    turn: 0,
  })
})

describe("one or two characters", () => {
  test.each([..."一二三十口力入静かつ", "川口"])("%s alone in the box", async (text) => {
    expect(await textIn(await picture([{ lines: [text], size: 56 }], 160, 110))).toBe(text)
  })

  test("the likely turn decides between 三 and 川 on its side", async () => {
    const given = await turnedPixels(await picture([{ lines: ["三"], size: 56 }], 110, 110), 270)
    expect(await recognise(given, "auto", { likelyTurn: 90 })).toMatchObject({
      text: "三",
      turn: 90,
    })
  })
})

describe("rival readings", () => {
  test.each([
    ["column-leading-ichi", "一部"],
    ["arc-ends-lost", "足元にご注意ください"],
    ["manga-repeat-silent", "ドドド"],
    ["korean-on-sign", "改札口"],
    ["windows-as-text", ""],
  ])("%s gives “%s”", async (name, text) => {
    expect(await textIn(await decodePicture(path.join(FIXTURES, "faults", `${name}.jpg`)))).toBe(
      text,
    )
  })

  test("soft rows that the first look merges are found again", async () => {
    const lines = [...FIRST_PAGE, ...SECOND_PAGE]
    const soft = (image) => image.blur(1.15)
    const { blocks } = await recognise(await picture([{ lines, size: 14 }], 210, 266, soft))
    expect(blocks).toHaveLength(lines.length)
  })

  test("a blank wall is never shown to the recogniser", async () => {
    const runtime = nodeRuntime()
    const read = jest.fn()
    const openSession = async (file) =>
      file === "recogniser.onnx" ? { run: read } : runtime.openSession(file)
    const pipeline = await createPipeline({ ...runtime, openSession })
    const wall = await decodePicture(path.join(ACCEPTANCE, "images", "blank-wall.jpg"))
    expect((await pipeline(wall, "auto")).text).toBe("")
    expect(read).not.toHaveBeenCalled()
  })
})

describe("scale and light", () => {
  test("one kanji that fills a large box", async () => {
    expect(await textIn(await picture([{ lines: ["森"], size: 1000 }], 1100, 1100))).toBe("森")
  })

  test("one line of 14-pixel print in a large picture", async () => {
    const print = { lines: [PARAGRAPH[0]], size: 14, at: { x: 1500, y: 400 } }
    expect(await textIn(await picture([print], 2000, 1500))).toBe(PARAGRAPH[0])
  })

  test("small print under a headline", async () => {
    const prints = [
      { lines: ["本日休業"], size: 240, at: { x: 800, y: 400 } },
      { lines: PARAGRAPH, size: 16, at: { x: 800, y: 620 } },
    ]
    expect(await textIn(await picture(prints, 1600, 1200))).toBe(`本日休業\n${PARAGRAPH.join("")}`)
  })

  test("columns in dim light", async () => {
    const dim = (image) => image.linear(0.1, 12)
    const pixels = await picture([{ lines: PARAGRAPH, size: 28, vertical: true }], 180, 300, dim)
    expect(await textIn(pixels)).toBe(PARAGRAPH.join(""))
  })

  test.each([-15, 15])("light columns on dark, tilted %d°", async (degrees) => {
    const alter = (image) => image.rotate(degrees, { background: "#d7d7d7" }).negate()
    const pixels = await picture([{ lines: PARAGRAPH, size: 28, vertical: true }], 180, 300, alter)
    expect(await textIn(pixels)).toBe(PARAGRAPH.join(""))
  })
})

describe("what is left out", () => {
  test("furigana over a row, unless it is all that the box holds", async () => {
    const prints = [
      { lines: ["図書館"], size: 60, at: { x: 120, y: 90 } },
      { lines: ["としょかん"], size: 30, at: { x: 120, y: 43 } },
    ]
    const pixels = await picture(prints, 240, 140)
    expect(await textIn(pixels)).toBe("図書館")
    expect(await textIn(await cropPicture(pixels, { x: 0, y: 0.15, w: 1, h: 0.28 }))).toBe(
      "としょかん",
    )
  })

  test("slivers of the lines and characters around the box", async () => {
    const pixels = await picture([{ lines: PARAGRAPH, size: 40 }], 400, 200)
    const aroundMiddle = { x: 0.025, y: 0.21, w: 0.55, h: 0.58 }
    expect(await textIn(await cropPicture(pixels, aroundMiddle))).toBe("公園の池の")
  })

  test("print with no Japanese in it", async () => {
    expect(await recognise(await picture([{ lines: ["OPEN24"], size: 30 }], 240, 80))).toEqual({
      text: "",
      blocks: [],
      turn: 0,
      furigana: [],
    })
  })

  test.each([
    [1, 1],
    [1, 900],
    [4096, 2],
  ])("a box of %d by %d pixels", async (width, height) => {
    const data = new Uint8Array(width * height * 4).map((_, at) => (at * 97) % 251)
    expect(await textIn({ width, height, data })).toBe("")
  })
})

describe("long jobs", () => {
  const page = () => picture([{ lines: PARAGRAPH, size: 24 }], 260, 140)

  test("progress rises line by line to 1", async () => {
    const steps = []
    await recognise(await page(), "auto", { onProgress: (share) => steps.push(share) })
    expect(steps.map((share) => Math.round(share * 3))).toEqual([0, 1, 2, 3])
  })

  test("cancelling stops before the next line", async () => {
    const cancel = new AbortController()
    const onProgress = jest.fn((share) => share > 0 && cancel.abort())
    await expect(
      recognise(await page(), "auto", { signal: cancel.signal, onProgress }),
    ).rejects.toThrow("cancelled")
    expect(onProgress).toHaveBeenCalledTimes(2)
  })

  test("a newspaper page is within the limit, and three are refused with advice", () => {
    const columns = (count) => Array(count).fill(lineOf("一行は十一字で組まれる", 0, 0))
    expect(() => refuseIfTooMuchText(columns(900))).not.toThrow()
    expect(() => refuseIfTooMuchText(columns(2700))).toThrow(TooMuchText)
    expect(new TooMuchText().message).toMatch(/Crop/)
  })
})

test("set-up's check passes these models, and names the fault of ones that misread", async () => {
  await checkModels(await opening)
  await expect(checkModels(async () => ({ text: "飠へ", blocks: [] }))).rejects.toThrow(
    /do not fit.*飠へ/,
  )
})
