import { sumBy } from "es-toolkit/math"
import { overlapOf } from "@/lib/geometry/rect"
import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import type { LanguageModel } from "./language-model"
import { rescored } from "./rescore"
import { SECOND_PASS } from "./tuning"

/**
 * Makes one line of two passes. Where they have as many characters, each is chosen anew from what both
 * saw. Where they do not, the surer stretch is kept.
 */
export function combined(
  first: ReadCharacter[],
  second: ReadCharacter[],
  language: LanguageModel,
): ReadCharacter[] {
  const characters = alongside(first, second).flatMap(([one, other]) => {
    if (one.length === other.length) return one.map((each, index) => pooled(each, other[index]))
    return surenessOf(other) >= surenessOf(one) ? other : one
  })
  return rescored(characters, language)
}

/** Cuts both passes at the characters on which they agree. */
function alongside(
  first: ReadCharacter[],
  second: ReadCharacter[],
): [ReadCharacter[], ReadCharacter[]][] {
  const pairs: [ReadCharacter[], ReadCharacter[]][] = []
  let [from, otherFrom] = [0, 0]
  first.forEach((character, at) => {
    const otherAt = second.findIndex(
      (other, index) => index >= otherFrom && agree(character, other),
    )
    if (otherAt < 0) return
    pairs.push([first.slice(from, at), second.slice(otherFrom, otherAt)])
    pairs.push([[character], [second[otherAt]]])
    from = at + 1
    otherFrom = otherAt + 1
  })
  return [...pairs, [first.slice(from), second.slice(otherFrom)]]
}

function agree(one: ReadCharacter, other: ReadCharacter): boolean {
  const shared = one.text === other.text && overlapOf(one.box, other.box)
  return !!shared && shared.w * shared.h > SECOND_PASS.leastShared * one.box.w * one.box.h
}

/** Each character counts by how much likelier it is right than wrong. */
function surenessOf(characters: ReadCharacter[]): number {
  return sumBy(characters, ({ confidence }) => confidence - 0.5)
}

function pooled(first: ReadCharacter, second: ReadCharacter): ReadCharacter {
  const { weight } = SECOND_PASS
  const texts = new Set([...first.posteriors.keys(), ...second.posteriors.keys()])
  const probabilityOf = (text: string) =>
    (1 - weight) * (first.posteriors.get(text) ?? 0) + weight * (second.posteriors.get(text) ?? 0)
  return { ...second, posteriors: new Map([...texts].map((text) => [text, probabilityOf(text)])) }
}
