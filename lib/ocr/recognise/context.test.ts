import { readFileSync } from "node:fs"
import fc from "fast-check"
import { textOf } from "@/lib/ocr/core/text-line"
import { lineOf } from "@/tests/support/text-lines"
import { LANGUAGE_MODEL } from "@/tools/build/models/classes"
import { combined } from "./combine"
import { withConfusables } from "./confusables"
import { readInContext, withConventions } from "./in-context"
import { openLanguageModel } from "./language-model"

const language = openLanguageModel(readFileSync(LANGUAGE_MODEL.file))

/** A line of clear print, but for the `doubts`: rivals with their chances, by place. */
function seenLine(text, doubts = {}) {
  const line = lineOf(text, 0, 0)
  const characters = line.characters.map((each, index) => {
    const probabilities = doubts[index] ?? { [each.text]: 1 }
    const posteriors = withConfusables(new Map(Object.entries(probabilities)))
    return { ...each, posteriors, confidence: probabilities[each.text] }
  })
  return { ...line, characters }
}

test.each([
  [["自然のカ"], "自然の力"],
  [["私のカ", "メラ"], "私のカメラ"],
  [["努", "カする"], "努力する"],
  [["コーヒ", "一を飲む"], "コーヒーを飲む"],
  [["アメリカ"], "アメリカ"],
])("look-alikes at the ends of the lines %j are settled as %s", async (lines, meant) => {
  const group = lines.map((text) => seenLine(text))
  expect((await readInContext(group, language)).map(textOf).join("")).toBe(meant)
})

test.each([
  ["それは一一初めて", "それは――初めて"],
  ["一一月三日", "一一月三日"],
  ["二〇一一", "二〇一一"],
  ["𠮟八00円", "𠮟八〇〇円"],
  ["800円", "800円"],
  ["1.200円と¥3.450", "1,200円と¥3,450"],
  ["1.250g", "1.250g"],
])("by the conventions of print, %s is %s", (posteriors, meant) => {
  expect(textOf({ characters: withConventions(seenLine(posteriors).characters) })).toBe(meant)
})

describe("two passes of a line", () => {
  const together = (one, other) => combined(one.characters, other.characters, language)
  const textIn = (characters) => textOf({ characters })

  test("each mends the other's fault", () => {
    const one = seenLine("鳥の猫と犬", { 0: { 鳥: 0.55, 島: 0.45 } })
    const other = seenLine("島の描と犬", { 2: { 描: 0.55, 猫: 0.45 } })
    expect(textIn(together(one, other))).toBe("島の猫と犬")
  })

  test("a character that one missed is kept if the other is sure of it", () => {
    const without = ({ characters }) => ({ characters: characters.filter((_, at) => at !== 1) })
    const [sure, unsure] = [1, 0.3].map((probability) =>
      seenLine("海の家", { 1: { の: probability } }),
    )
    expect(textIn(together(without(sure), sure))).toBe("海の家")
    expect(textIn(together(unsure, without(unsure)))).toBe("海家")
  })

  test("a character on which they differ is doubtful, however sure each is", () => {
    expect(together(seenLine("女"), seenLine("文"))[0].confidence).toBeLessThan(0.75)
  })

  test("passes that agree change nothing", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."鬱語のん7、ザ𠮟") })
    const holds = (text) => textIn(together(seenLine(text), seenLine(text))) === text
    fc.assert(fc.property(texts, holds), { seed: 1 })
  })
})
