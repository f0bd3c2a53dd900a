import fc from "fast-check"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { createStabiliser } from "./stabiliser"

/** The texts that reach the panel, for a run of frames. */
function shownFor(frames) {
  const stabiliser = createStabiliser()
  return frames.filter((text) => stabiliser.judge(text) === "new")
}

const [first, second] = [FIRST_PAGE.join(""), SECOND_PAGE.join("")]
const misread = (text, at) => `${text.slice(0, at)}〓${text.slice(at + 1)}`

test.each([
  ["the first result shows at once", ["東京"], ["東京"]],
  ["a different text needs two frames", ["東京", "京都", "京都"], ["東京", "京都"]],
  ["those frames must be in a row", ["東京", "京都", "東京", "京都"], ["東京"]],
  ["one empty frame changes nothing", ["東京", "", "東京"], ["東京"]],
  ["two empty frames clear the panel", ["東京", "", ""], ["東京", ""]],
  ["short words must agree exactly", ["東京", "日本語", "日本人"], ["東京"]],
  ["one stray reading of a wall changes nothing", ["", "一", ""], [""]],
])("%s", (_, frames, shown) => {
  expect(shownFor(frames)).toEqual(shown)
})

test("a new passage counts though it never reads the same twice", () => {
  const frames = [first, misread(second, 3), misread(second, 40)]
  expect(shownFor(frames)).toEqual([first, frames[2]])
})

test("differing readings of the passage that is shown change nothing", () => {
  expect(shownFor([first, ...[3, 9, 20, 41].map((at) => misread(first, at))])).toEqual([first])
})

test("a passage that never reads the same does not keep a second frame due for ever", () => {
  const stabiliser = createStabiliser()
  const awaits = [first, misread(first, 3), misread(first, 9), second, "", "東京"].map((text) => {
    stabiliser.judge(text)
    return stabiliser.awaitsSecondFrame()
  })
  expect(awaits).toEqual([false, true, false, true, true, true])
})

test("a misread character is mended once two frames agree", () => {
  expect(shownFor([misread(first, 3), first, first])).toEqual([misread(first, 3), first])
})

test("a frame that has just blurred does not help to replace the passage with a misreading", () => {
  const stabiliser = createStabiliser()
  stabiliser.judge(first)
  expect(stabiliser.judge(misread(first, 3), { blurred: true })).toBe("same")
  expect(stabiliser.judge(misread(first, 3))).toBe("same")
})

test("another text counts though its frame is blurred", () => {
  const stabiliser = createStabiliser()
  stabiliser.judge(first)
  stabiliser.judge(second, { blurred: true })
  expect(stabiliser.judge(second)).toBe("new")
})

test("frames on either side of a break are not in a row", () => {
  const stabiliser = createStabiliser()
  stabiliser.judge("東京")
  stabiliser.judge("京都")
  expect(stabiliser.awaitsSecondFrame()).toBe(true)
  stabiliser.breakRun()
  expect(stabiliser.judge("京都")).toBe("other")
})

test("whatever came before, a text held for two frames is the one shown", () => {
  const text = fc.constantFrom("", "東京", "京都", first, misread(first, 5), second)
  fc.assert(
    fc.property(fc.array(text), text, (before, held) => {
      expect(shownFor([...before, held, held]).at(-1)).toBe(held)
    }),
    { seed: 6 },
  )
})
