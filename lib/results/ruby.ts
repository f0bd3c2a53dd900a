/** Furigana for the recognised text: which part of a word's reading goes over which kanji. */

import { escapeRegExp } from "es-toolkit/string"
import { toHiragana } from "wanakana"
import { hasKanji } from "@/lib/japanese/characters"
import type { Furigana } from "@/lib/japanese/furigana"
import type { WordMatch } from "@/lib/lookup/core/types"

/** ヶ is left out: in 一ヶ月 it is read like a kanji. */
const KANA_RUN = /([ぁ-ゔゝゞァ-ヴー-ヾｦ-ﾟ]+)/
const DIGITS = /^[\d０-９,，.．\s]*/

function asHiragana(kana: string): string {
  return toHiragana(kana.normalize("NFKC"), { passRomaji: true, convertLongVowelMark: false })
}

/** `parts` are runs of kanji and of kana by turns. Null where the kana are not in the reading. */
function share(parts: string[], reading: string, kanjiPattern: string): string[] | null {
  const patterns = parts.map((part, at) => {
    if (at % 2) return `(${escapeRegExp(asHiragana(part))})`
    return part.trim() ? kanjiPattern : "()"
  })
  return new RegExp(`^${patterns.join("")}$`).exec(asHiragana(reading))?.slice(1) ?? null
}

/** 食べました and たべました give た for 食. Offsets are into `printed`. */
export function rubyOf(printed: string, reading: string): Furigana[] {
  const parts = printed.split(KANA_RUN)
  const [shortest, longest] = ["(.+?)", "(.+)"].map((kanji) => share(parts, reading, kanji))
  if (shortest && shortest.join(" ") === longest?.join(" ")) {
    let end = 0
    return parts.flatMap((part, at) => {
      end += part.length
      return hasKanji(part) ? [{ start: end - part.length, end, kana: shortest[at] }] : []
    })
  }
  // もののけ can be shared out over 物の怪 in two ways, so it stays whole.
  const before = parts[0] ? "" : parts[1]
  const after = parts.at(-1) ? "" : parts[parts.length - 2]
  const inner = printed.slice(before.length, printed.length - after.length)
  if (!hasKanji(inner)) return []
  const kana = share(["", before, inner, after, ""], reading, "(.+)")?.[2]
  if (!kana) return [{ start: 0, end: printed.length, kana: reading }]
  return [{ start: before.length, end: before.length + inner.length, kana }]
}

/** Offsets are into `text`. A count that changes its sound is read as one: ふつか over 2日. */
export function furiganaOf(word: WordMatch, text: string): Furigana[] {
  const { surface, surfaceReading, entry, end } = word
  if (!hasKanji(surface)) return []
  const counted = Math.min(word.start, end - surface.length)
  const digits = DIGITS.exec(text.slice(counted, end))?.[0].length ?? 0
  const isRegular = digits > 0 && surfaceReading.endsWith(entry.readings[0])
  const start = isRegular ? counted + digits : counted
  return rubyOf(text.slice(start, end), isRegular ? entry.readings[0] : surfaceReading).map(
    (ruby) => ({ ...ruby, start: start + ruby.start, end: start + ruby.end }),
  )
}
