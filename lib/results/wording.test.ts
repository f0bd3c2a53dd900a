import { meaningsOf } from "./wording"

const rowOf = (reading, ...senses) =>
  meaningsOf({
    readings: [reading],
    senses: senses.map((sense) => (Array.isArray(sense) ? { gloss: sense } : sense)),
  })

test("a row gives the first gloss of each of its first senses, once", () => {
  expect(rowOf("きる", ["to cut", "to sever"], ["to cut"], ["to turn off"], ["to start"])).toBe(
    "to cut; to turn off",
  )
})

test.each([
  ["dog (Canis (lupus) familiaris)", "dog"],
  ["pig (Sus scrofa)", "pig"],
  ["to turn off (e.g. the light or a tap)", "to turn off"],
  ["to play (music)", "to play (music)"],
  ["(nothing but a long explanation)", "(nothing but a long explanation)"],
])("%s is shown as %s", (gloss, shown) => {
  expect(rowOf("あ", [gloss])).toBe(shown)
})

test("a gloss that only spells the word out is followed by one that explains it", () => {
  expect(rowOf("とうふ", ["tofu", "bean curd", "beancurd"])).toBe("tofu, bean curd")
})

test("a vulgar sense is in the row only if it leads", () => {
  const vulgar = { gloss: ["rude"], tags: ["vulg"] }
  expect(rowOf("あ", ["plain"], vulgar)).toBe("plain")
  expect(rowOf("あ", ["raw"], { gloss: ["unprotected (sex)"], tags: ["col"] })).toBe("raw")
  expect(rowOf("あ", vulgar, ["plain"])).toBe("rude; plain")
})
