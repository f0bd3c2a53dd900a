import fc from "fast-check"
import { lineOf } from "@/tests/support/canned-recogniser"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { createStabiliser } from "./stabiliser"

/** Frames are texts, or what `lineOf` gives. */
function judged(frames) {
  const stabiliser = createStabiliser()
  return frames.map((frame) => {
    const recognised = typeof frame === "string" ? lineOf(frame) : frame
    const judgement = stabiliser.judge(recognised, { blurred: frame.blurred })
    return { ...judgement, awaits: stabiliser.awaitsSecondFrame() }
  })
}

/** The texts that reach the panel. */
const shownFor = (frames) =>
  judged(frames).flatMap(({ verdict, settled }) => (verdict === "new" ? settled.text : []))

const [first, second] = [FIRST_PAGE.join(""), SECOND_PAGE.join("")]
const misread = (text, at) => `${text.slice(0, at)}〓${text.slice(at + 1)}`

/** With a doubtful misreading at each of the places. */
function doubting(text, ...places) {
  const frame = lineOf(places.reduce(misread, text))
  for (const at of places) frame.blocks[0].characters[at].confidence = 0.6
  return frame
}

const PAGE = [...FIRST_PAGE, ...SECOND_PAGE]

/** What a box sees of the page: `count` lines from `line`, and nine characters of each from `from`. */
function view({ line, count = 6, from = 0, vertical }) {
  let text = ""
  const blocks = PAGE.slice(line, line + count).map((printed, row) => {
    const [block] = lineOf(printed.slice(from, from + 9), { vertical }).blocks
    const across = vertical
      ? { x: 1 - (row + 1) / count, w: 1 / count }
      : { y: row / count, h: 1 / count }
    const characters = block.characters.map((character) => ({
      ...character,
      offset: character.offset + text.length,
      box: { ...character.box, ...across },
    }))
    text += block.text
    return { ...block, characters }
  })
  return { ...lineOf(""), text, blocks }
}

test.each([
  ["the first result shows at once", ["東京"], ["東京"]],
  ["a different text needs two frames", ["東京", "京都", "京都"], ["東京", "京都"]],
  ["those frames must be in a row", ["東京", "京都", "東京", "京都"], ["東京"]],
  ["one empty frame changes nothing", ["東京", "", "東京"], ["東京"]],
  ["two empty frames clear the panel", ["東京", "", ""], ["東京", ""]],
  ["short words must agree exactly", ["東京", "日本語", "日本人"], ["東京"]],
  ["one stray frame of a wall changes nothing", ["", "一", ""], [""]],
  ["scraps of a passage do not wear it away", [first, "朝早く", "書いた。"], [first]],
])("%s", (_, frames, shown) => {
  expect(shownFor(frames)).toEqual(shown)
})

test("a new passage counts though it never reads the same twice, and takes the surer characters", () => {
  expect(shownFor([first, doubting(second, 3), doubting(second, 40)])).toEqual([first, second])
})

test("differing misreadings of the passage that is shown change nothing", () => {
  expect(shownFor([first, ...[3, 9, 20, 41].map((at) => misread(first, at))])).toEqual([first])
})

test("a passage that never reads the same does not keep a second frame due for ever", () => {
  const frames = [first, misread(first, 3), misread(first, 9), second, "", "東京"]
  expect(judged(frames).map(({ awaits }) => awaits)).toEqual([false, true, false, true, true, true])
})

test("holding still mends the text, though no frame is right", () => {
  const frames = [doubting(first, 3, 20), doubting(first, 9), doubting(first, 41)]
  expect(shownFor(frames).at(-1)).toBe(first)
})

test("two doubtful frames are outvoted, and two sure ones mean that the print has changed", () => {
  const steady = [first, first, first]
  expect(shownFor([...steady, doubting(first, 3), doubting(first, 3)])).toEqual([first])
  const changed = misread(first, 3)
  expect(shownFor([...steady, changed, changed])).toEqual([first, changed])
})

test("a frame that has just blurred is not sure, but another text counts all the same", () => {
  const blurred = (text) => ({ ...lineOf(text), blurred: true })
  expect(shownFor([first, first, blurred(misread(first, 3)), misread(first, 3)])).toEqual([first])
  expect(shownFor([first, blurred(second), second])).toEqual([first, second])
})

test("frames on either side of a break are not in a row", () => {
  const stabiliser = createStabiliser()
  stabiliser.judge(lineOf("東京"))
  stabiliser.judge(lineOf("京都"))
  stabiliser.breakRun()
  expect(stabiliser.judge(lineOf("京都")).verdict).toBe("other")
})

test("printed furigana that comes late is taken once two frames have it", () => {
  const withRuby = { ...lineOf("明日の朝"), furigana: [{ start: 0, end: 2, kana: "あす" }] }
  const results = judged(["明日の朝", withRuby, withRuby, "明日の朝"])
  expect(results.map(({ verdict }) => verdict)).toEqual(["new", "same", "new", "same"])
  expect(results[3].settled.furigana).toEqual(withRuby.furigana)
})

describe.each([false, true])("a box that cuts the page (columns: %s)", (vertical) => {
  const at = (line, more) => view({ line, vertical, ...more })

  test("takes a line in and lets one go within two frames, however long it was held", () => {
    const frames = [...Array(20).fill(at(0, { count: 9 })), ...Array(2).fill(at(1, { count: 9 }))]
    expect(shownFor(frames)).toEqual([frames[0].text, frames.at(-1).text])
    expect(judged(frames).slice(-2)).toMatchObject([
      { awaits: true, behind: true },
      { behind: false },
    ])
  })

  test("keeps up with a drift in which no two frames are alike", () => {
    const { settled } = judged([at(0), at(1), at(2), at(3), at(4)]).at(-1)
    expect(settled.text).toBe(at(3).text)
  })

  test("does not flicker as a sway takes the ends of the lines in and out", () => {
    expect(shownFor([0, 1, 0, 1, 0].map((from) => at(2, { from })))).toEqual([at(2).text])
  })

  test("gives each settled character its box in the last frame", () => {
    const last = at(1, { from: 1 })
    const { text, blocks } = judged([at(0), last]).at(-1).settled
    const characters = blocks.flatMap((block) => block.characters)
    expect(characters).toHaveLength(5 * 8)
    for (const character of characters) expect(text[character.offset]).toBe(character.text)
    expect(characters[0].box).toEqual(last.blocks[0].characters[0].box)
  })
})

test("whatever came before, a sure text held for two frames is the one shown", () => {
  const views = fc.record({
    line: fc.nat(4),
    from: fc.nat(3),
    count: fc.integer({ min: 1, max: 6 }),
  })
  const texts = [
    "",
    "東京",
    "京都",
    "𠮷田\n東京",
    "東京\n大阪",
    "ののの",
    first,
    misread(first, 5),
    second,
  ]
  const frame = fc.oneof(fc.constantFrom(...texts).map(lineOf), views.map(view))
  fc.assert(
    fc.property(fc.array(frame), frame, (before, held) => {
      expect(shownFor([...before, held, held]).at(-1)).toBe(held.text)
    }),
    { seed: 6, numRuns: 500 },
  )
})
