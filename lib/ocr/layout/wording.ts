// What the words themselves say about whether one stretch of print runs on into another.
import { mapKeys } from "es-toolkit/object"
import type { Features } from "@/lib/ocr/core/boosted-trees"
import { scriptSharesOf } from "@/lib/ocr/core/scripts"
import { type LanguageModel, symbolOf } from "@/lib/ocr/recognise/language-model"

export function wordingFeaturesOf(
  before: string,
  after: string,
  language: LanguageModel,
): Features {
  const [tail, head] = [[...before].slice(-2), [...after].slice(0, 2)]
  const shares = (name: string, text: string) =>
    mapKeys(scriptSharesOf(text), (_, script) => `${name}.${script}`)
  const [context, first, second] = [tail, head.slice(0, 1), head.slice(1)].map((each) =>
    each.map(symbolOf).join(""),
  )
  return {
    ...shares("before", before),
    ...shares("last", tail.at(-1) ?? ""),
    ...shares("first", head[0] ?? ""),
    ...shares("after", after),
    charactersBefore: before.length,
    charactersAfter: after.length,
    // In nats, how much likelier what follows has become: much for 図書 and 館.
    firstExpected: language("", first) - language(context, first),
    secondExpected: second ? language(first, second) - language(context + first, second) : 0,
  }
}
