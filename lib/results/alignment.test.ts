import fc from "fast-check"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { commonRuns, follow } from "./alignment"

const [first, second] = [FIRST_PAGE.join(""), SECOND_PAGE.join("")]

/** Brackets mark the place. */
function followed(marked, text) {
  const start = marked.indexOf("[")
  const place = { text: marked.replace(/[[\]]/g, ""), start, end: marked.indexOf("]") - 1 }
  return follow(place, text)?.start ?? null
}

test.each([
  [
    "past lines that have left",
    "朝早く起きて駅まで歩く。空は[青く]風が",
    "駅まで歩く。空は青く風がとても",
    8,
  ],
  ["to its own one of two alike", "うどん500円そば600[円]です", "ん500円そば600円ですよ", 10],
  ["through a misreading", "東京へ[行]く", "東京へ往く", 3],
  ["by what is left of it", "[図書館]で古い地図を", "書館で古い地図を調", 0],
  ["nowhere once it has left", "[朝早く]起きて駅まで歩く", "起きて駅まで歩く。空は", null],
  [
    "nowhere in another text that has the same ending",
    "本を読み[ました]。",
    "駅で友達に会ってから走りだしました",
    null,
  ],
])("a place is followed %s", (_, marked, text, start) => {
  expect(followed(marked, text)).toBe(start)
})

test("any character that two windows on a page share is found again", () => {
  const page = first + second
  fc.assert(
    fc.property(fc.nat(30), fc.nat(30), fc.nat(29), (one, other, place) => {
      const start = 30 + place - one
      const moved = follow(
        { text: page.slice(one, one + 60), start, end: start + 1 },
        page.slice(other, other + 60),
      )
      expect(moved.start).toBe(30 + place - other)
    }),
    { seed: 2 },
  )
})

test("common runs are equal in both texts, in order, and apart", () => {
  const text = fc.string({ unit: fc.constantFrom(..."のは東京円"), maxLength: 40 })
  fc.assert(
    fc.property(text, text, (one, other) => {
      let ends = [0, 0]
      for (const { before, after, length } of commonRuns(one, other)) {
        expect(one.substr(before, length)).toBe(other.substr(after, length))
        expect([before >= ends[0], after >= ends[1]]).toEqual([true, true])
        ends = [before + length, after + length]
      }
    }),
    { seed: 2, numRuns: 300 },
  )
})
