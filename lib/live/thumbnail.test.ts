import fc from "fast-check"
import sharp from "sharp"
import { photograph, printPage } from "@/tests/browser/pages/printed-frames"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { slideOf, thumbnailOf } from "./thumbnail"

const BOX = { width: 520, height: 340 }
const PHONE_BOX = { width: 864, height: 336 }
const TALL_BOX = { width: 340, height: 520 }

const page = (lines, { vertical = false, size = 34, box = vertical ? TALL_BOX : BOX } = {}) =>
  printPage(lines.length ? [{ lines, size, vertical }] : [], box)

async function thumbnail(printed, flaws) {
  const { data, ...size } = await photograph(printed, flaws)
  const rgba = await sharp(data, { raw: { ...size, channels: 1 } })
    .ensureAlpha()
    .raw()
    .toBuffer()
  return thumbnailOf({ ...size, data: rgba })
}

const showsTheSame = (before, after) => slideOf(before, after) !== null

const shake = fc.integer({ min: -5, max: 5 })
const handHeld = fc.record({
  shift: fc.record({ x: shake, y: shake }),
  gain: fc.integer({ min: 95, max: 105 }).map((percent) => percent / 100),
  seed: fc.nat(),
})

function expectAlways(same, before, after) {
  return fc.assert(
    fc.asyncProperty(handHeld, handHeld, async (first, second) => {
      expect(showsTheSame(await thumbnail(before, first), await thumbnail(after, second))).toBe(
        same,
      )
    }),
    { seed: 6, numRuns: 6 },
  )
}

test.each([
  ["a passage", FIRST_PAGE, {}],
  ["columns", FIRST_PAGE, { vertical: true }],
  ["small print", FIRST_PAGE, { size: 16 }],
  ["a passage in a phone's box", FIRST_PAGE, { size: 40, box: PHONE_BOX }],
  ["one large word", ["日本語"], { size: 110 }],
  ["a blank wall", [], {}],
])("shake, noise and exposure do not change %s", async (_, lines, setting) => {
  const printed = await page(lines, setting)
  await expectAlways(true, printed, printed)
})

test.each([
  ["another page with the same layout", FIRST_PAGE, SECOND_PAGE, {}],
  ["other columns", FIRST_PAGE, SECOND_PAGE, { vertical: true }],
  ["another page of small print", FIRST_PAGE, SECOND_PAGE, { size: 16 }],
  ["one different character", ["日本語"], ["日本人"], {}],
  ["the same in a phone's box", ["日本語"], ["日本人"], { size: 50, box: PHONE_BOX }],
  ["a small word on a blank wall", [], ["生"], { size: 20 }],
  ["the print going away", ["日本語"], [], {}],
])("%s is a change", async (_, before, after, setting) => {
  await expectAlways(false, await page(before, setting), await page(after, setting))
})

test("coming into focus is a change, but going a little out of it is not", async () => {
  const printed = await page(FIRST_PAGE)
  const [crisp, soft] = [await thumbnail(printed, {}), await thumbnail(printed, { blur: 2 })]
  expect(showsTheSame(soft, crisp)).toBe(false)
  expect(showsTheSame(crisp, soft)).toBe(true)
})

test("moving further than a hand shakes is a change", async () => {
  const printed = await page(FIRST_PAGE)
  const moved = await thumbnail(printed, { shift: { x: 40, y: 0 } })
  expect(showsTheSame(await thumbnail(printed, {}), moved)).toBe(false)
})

test("pictures of any size can be compared", () => {
  const side = fc.integer({ min: 1, max: 60 })
  const blank = (width, height) =>
    thumbnailOf({ width, height, data: new Uint8Array(width * height * 4) })
  fc.assert(
    fc.property(side, side, (width, height) => {
      expect(showsTheSame(blank(width, height), blank(width + 1, height))).toBe(false)
      if (Math.min(width, height) >= 8) {
        expect(showsTheSame(blank(width, height), blank(width, height))).toBe(true)
      }
    }),
    { seed: 6 },
  )
})

test("the slide of the same print is measured, in fractions of the box", async () => {
  const printed = await page(FIRST_PAGE)
  const moved = await thumbnail(printed, { shift: { x: 8, y: -6 } })
  const { x, y } = slideOf(await thumbnail(printed, {}), moved)
  expect([x * BOX.width, y * BOX.height]).toEqual([
    expect.closeTo(8, -0.5),
    expect.closeTo(-6, -0.5),
  ])
})
