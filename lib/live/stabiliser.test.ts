import fc from "fast-check"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { createSteadier } from "./stabiliser"

/** The texts that reach the panel, for a run of frames. */
function shownFor(frames) {
  const steadier = createSteadier()
  return frames.filter((text) => steadier.judge(text) === "new")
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
  const steadier = createSteadier()
  const awaits = [first, misread(first, 3), misread(first, 9), second, "", "東京"].map((text) => {
    steadier.judge(text)
    return steadier.awaitsSecondFrame()
  })
  expect(awaits).toEqual([false, true, false, true, true, true])
})

test("a misread character is mended once two frames agree", () => {
  expect(shownFor([misread(first, 3), first, first])).toEqual([misread(first, 3), first])
})

test("a frame that has just blurred does not help to replace the passage with a misreading", () => {
  const steadier = createSteadier()
  steadier.judge(first)
  expect(steadier.judge(misread(first, 3), { blurred: true })).toBe("same")
  expect(steadier.judge(misread(first, 3))).toBe("same")
})

test("another text counts though its frame is blurred", () => {
  const steadier = createSteadier()
  steadier.judge(first)
  steadier.judge(second, { blurred: true })
  expect(steadier.judge(second)).toBe("new")
})

test("frames on either side of a break are not in a row", () => {
  const steadier = createSteadier()
  steadier.judge("東京")
  steadier.judge("京都")
  expect(steadier.awaitsSecondFrame()).toBe(true)
  steadier.breakRun()
  expect(steadier.judge("京都")).toBe("other")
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
