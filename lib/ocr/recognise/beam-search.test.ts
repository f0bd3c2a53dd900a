import { readFileSync } from "node:fs"
import fc from "fast-check"
import { LANGUAGE_MODEL } from "@/tools/build/models/classes"
import { beamSearch } from "./beam-search"
import { withConfusables } from "./confusables"
import { openLanguageModel } from "./language-model"
import { BLANK } from "./line-model"
import { posteriorsFor, scoreCharacter } from "./rescore"

const language = openLanguageModel(readFileSync(LANGUAGE_MODEL.file))

/** Each glyph is a text that is seen clearly, or rivals with their chances. A blank follows each. */
function stepsOf(glyphs) {
  return glyphs
    .flatMap((glyph) => [typeof glyph === "string" ? { [glyph]: 1 } : glyph, { [BLANK]: 1 }])
    .map((step) => withConfusables(new Map(Object.entries(step))))
}

const textOf = (steps) =>
  beamSearch(steps, language)
    .map(({ text }) => text)
    .join("")

test.each([
  ["力メラを買う", "カメラを買う"],
  ["努カする", "努力する"],
  ["入りロ", "入り口"],
  ["コ一ヒ一", "コーヒー"],
  ["学校ヘ行く", "学校へ行く"],
  ["みそら一めん", "みそらーめん"],
  ["ケーキー個", "ケーキ一個"],
  ["コミュカがある", "コミュ力がある"],
])("context settles the look-alikes in %s", (posteriors, meant) => {
  expect(textOf(stepsOf([...posteriors]))).toBe(meant)
})

test("context settles a small kana that the picture leaves in doubt", () => {
  expect(textOf(stepsOf(["待", { つ: 0.8, っ: 0.2 }, "て"]))).toBe("待って")
})

test.each([
  [["ス", { バ: 0.7, パ: 0.3 }, "イ", "ス"], "スパイス"],
  [[{ プ: 0.8, ブ: 0.2 }, "ロ", "ン", "ズ"], "ブロンズ"],
  [["と", "ん", "か", { っ: 0.7, つ: 0.3 }], "とんかつ"],
  [["ス", "マ", "ホ", { ー: 0.5, 一: 0.5 }, "台", "で"], "スマホ一台で"],
  [[{ 顏: 0.7, 顔: 0.3 }], "顔"],
])("the dictionary settles the doubt in %j", (glyphs, meant) => {
  expect(textOf(stepsOf(glyphs))).toBe(meant)
})

test("context does not overrule clear print", () => {
  expect(textOf(stepsOf(["日", "本", { 悟: 0.999, 語: 0.001 }]))).toBe("日本悟")
  expect(textOf(stepsOf(["1", "9", { 8: 0.55, 9: 0.45 }, "5", "年"]))).toBe("1985年")
})

test("context does not drop a rare character that the picture shows", () => {
  expect(textOf(stepsOf(["と", { 呟: 0.98, [BLANK]: 0.02 }, "い", "た"]))).toBe("と呟いた")
})

test("a character counts twice only with a blank between", () => {
  const steps = ["こ", "こ", BLANK, "こ"].map((text) => new Map([[text, 1]]))
  expect(beamSearch(steps, language)).toEqual([
    { text: "こ", firstStep: 0, lastStep: 1 },
    { text: "こ", firstStep: 3, lastStep: 3 },
  ])
})

test("any clear text without look-alikes comes out as printed, however long", () => {
  const glyphs = fc.array(fc.constantFrom(..."鬱語の ん7、ザ𠮟x"), { maxLength: 400, size: "max" })
  fc.assert(
    fc.property(glyphs, (posteriors) => textOf(stepsOf(posteriors)) === posteriors.join("")),
    { seed: 1, numRuns: 20 },
  )
})

test("whatever the probabilities, characters come in order, with a confidence from 0 to 1", () => {
  const step = fc.dictionary(
    fc.constantFrom(BLANK, ..."力カつの語"),
    fc.double({ min: 1e-9, max: 1, noNaN: true }),
    { minKeys: 1 },
  )
  const holds = (probabilities) => {
    const steps = probabilities.map((each) => withConfusables(new Map(Object.entries(each))))
    const emissions = beamSearch(steps, language)
    const texts = emissions.map(({ text }) => text)
    emissions.forEach((each, index) => {
      expect(each.firstStep).toBeGreaterThan(emissions[index - 1]?.lastStep ?? -1)
      const { confidence, runnersUp } = scoreCharacter(
        texts,
        index,
        posteriorsFor(each, steps),
        language,
      )
      expect(confidence).toBeGreaterThan(0)
      expect(confidence).toBeLessThanOrEqual(1)
      expect(runnersUp).not.toContain(each.text)
    })
  }
  fc.assert(fc.property(fc.array(step), holds), { seed: 1 })
})

test("probability that is spread over unlisted classes lowers the confidence", () => {
  const { confidence } = scoreCharacter(["鬱"], 0, new Map([["鬱", 0.3]]), language)
  expect(confidence).toBeLessThan(0.5)
})

test("runners-up are ranked by the text around them, and a close call is marked", () => {
  const posteriors = new Map([
    ["悟", 0.9],
    ["梧", 0.06],
    ["語", 0.03],
    [BLANK, 0.01],
  ])
  const { confidence, runnersUp } = scoreCharacter([..."日本悟を"], 2, posteriors, language)
  expect(runnersUp).toEqual(["語", "梧"])
  expect(confidence).toBeLessThan(0.8)
})
