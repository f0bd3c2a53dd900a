import { sumBy } from "es-toolkit/math"
import { openLanguageModel } from "@/lib/ocr/recognise/language-model"
import { buildLanguageModel } from "./ngrams"

const TEXTS = ["本を読む", "本を買う", "日本を出る", "本を読んだ", "手紙を読む"]
const ALPHABET = [...new Set(TEXTS.join(""))]

test.each([0, 0.5])("pruned at %d, the chances after any context add up to 1", (leastGain) => {
  const texts = TEXTS.map((text) => ({ text, weight: 1 }))
  const costOf = openLanguageModel(buildLanguageModel(texts, leastGain))
  const seenAfter = (context) => sumBy(ALPHABET, (next) => Math.exp(-costOf(context, next)))
  // All characters that were never seen share the rest, and fall back as 猫 does.
  const unseenAfter = (context) =>
    (1 - seenAfter("")) * Math.exp(costOf("", "猫") - costOf(context, "猫"))
  for (const context of ["", "本", "本を", "を読", "猫を", "を猫"]) {
    expect(seenAfter(context) + unseenAfter(context)).toBeCloseTo(1, 1)
  }
  expect(costOf("本を", "読")).toBeLessThan(costOf("本を", "出"))
  expect(costOf("本を", "出")).toBeLessThan(costOf("本を", "猫"))
})
