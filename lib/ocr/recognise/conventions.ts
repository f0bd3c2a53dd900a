import type { ReadCharacter } from "@/lib/ocr/core/text-line"
import { unitsOf } from "@/lib/ocr/core/text-line"

const NUMERALS = "〇一二三四五六七八九十百千万"
const COUNTERS = "円年月日時分秒番回号人名個階条度周歳代丁"

/** Habits of print that the language model has seen too little of: what to find, and what each of its characters is. */
const CONVENTIONS: [RegExp, string][] = [
  // A long dash is two strokes, as is the 11 of 一一月 and 一一〇番.
  [new RegExp(`(?<![${NUMERALS}第])(一一|[一ー]―|―[一ー])(?![${NUMERALS}${COUNTERS}])`, "g"), "―"],
  // A small comma loses its tail, but no price has three decimals.
  [/(?<=\d)\.(?=\d{3}円)|(?<=¥\d+)\.(?=\d{3})/g, ","],
  // The zeros of 八〇〇円.
  [new RegExp(`(?<=[${NUMERALS}])[0Oo○〇]+(?=[${NUMERALS}${COUNTERS}])`, "g"), "〇"],
]

export function withConventions(characters: ReadCharacter[]): ReadCharacter[] {
  const text = unitsOf(characters)
  const meant = CONVENTIONS.reduce(
    (mended, [pattern, mark]) => mended.replace(pattern, (found) => mark.repeat(found.length)),
    text,
  )
  return characters.map((character, at) => {
    if (meant[at] === text[at]) return character
    const others = character.runnersUp.filter((each) => each !== meant[at])
    return { ...character, text: meant[at], runnersUp: [text[at], ...others.slice(0, -1)] }
  })
}
