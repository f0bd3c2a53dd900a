import { sumBy } from "es-toolkit/math"
import { openLanguageModel, WORD_EDGE } from "@/lib/ocr/recognise/language-model"
import { buildLanguageModel } from "./ngrams"

const TEXTS = ["本を読む", "本を買う", "日本を出る", "本を読んだ", "手紙を読む"]
const ALPHABET = [...new Set(TEXTS.join(""))]

test.each([0, 0.5])(
  "pruned at %d, the probabilities after any context add up to 1",
  (leastGain) => {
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
  },
)

test("where a word ends, any other may begin", () => {
  const words = ["スマホ", "ホーム", "ホール", "一台"]
  const texts = words.map((word) => ({ text: WORD_EDGE + word + WORD_EDGE, weight: 5 }))
  const costOf = openLanguageModel(buildLanguageModel(texts, 0))
  expect(costOf("スマホ", "一")).toBeLessThan(costOf("スマホ", "ー"))
  expect(costOf(`${WORD_EDGE}ホ`, "ー")).toBeLessThan(costOf(`${WORD_EDGE}ホ`, "一"))
})
