import { toRomaji } from "wanakana"
import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "@/lib/lookup/core/types"

/** A way to spell a run of the text. `places` has the text's index for each of its indices. */
type Respelling = { key: string; places: number[] }

const MARKS = "ーぁぃぅぇぉ"
/** How each vowel is lengthened in ordinary spelling: おはよー is おはよう. */
const LENGTHENED: Record<string, string> = { a: "あ", i: "い", u: "う", e: "え", o: "う" }

/** In katakana, ー is ordinary spelling, unless it draws out an adjective: スゴーイ. */
export function isDrawnOut({ key, scripts }: SearchText, at: number): boolean {
  if (at === 0 || !MARKS.includes(key[at])) return false
  return scripts[at - 1] === SCRIPT.hiragana || (key[at] === "ー" && key[at + 1] === "い")
}

/** Spells a run with each drawn-out mark replaced by what `spell` makes of the sound before it. */
function respelt(text: SearchText, run: Span, spell: (before: string) => string): Respelling {
  let key = ""
  const places: number[] = []
  for (let at = run.start; at < run.end; at++) {
    const character = isDrawnOut(text, at) ? spell(text.key[at - 1]) : text.key[at]
    key += character
    if (character) places.push(at)
  }
  return { key, places: [...places, run.end] }
}

/** The run without its drawn-out sounds (すごーい), and with them spelt out (ありがとー). */
export function respellingsOf(text: SearchText, run: Span): Respelling[] {
  return [
    respelt(text, run, () => ""),
    respelt(text, run, (before) => LENGTHENED[toRomaji(before).slice(-1)] ?? ""),
  ]
}
