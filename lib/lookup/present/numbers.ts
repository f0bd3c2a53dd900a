import { ROLE } from "@/lib/dictionary/form-features"
import type { WordEntry } from "@/lib/dictionary/types"
import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { NUMERALS, type Numeral, numeralsOf } from "@/lib/lookup/core/numerals"
import type { WordMatch } from "@/lib/lookup/core/types"

/** Counters that JMdict marks only as nouns. */
const UNMARKED_COUNTER =
  /^(丁目|番地|番線|種類|世帯|段階|時間|週間|[年日分][後前間]|[年月日]頃|世紀|人前)$/
/** Words that take a counter as a number does, with what they amount to. */
const VAGUE_NUMBERS = new Map([
  ["何", ["なん", "how many"]],
  ["何十", ["なんじゅう", "dozens"]],
  ["何百", ["なんびゃく", "hundreds"]],
  ["何千", ["なんぜん", "thousands"]],
  ["何万", ["なんまん", "tens of thousands"]],
  ["数十", ["すうじゅう", "dozens"]],
  ["数百", ["すうひゃく", "hundreds"]],
  ["数千", ["すうせん", "thousands"]],
  ["数万", ["すうまん", "tens of thousands"]],
])

function canCount({ scripts }: SearchText, { start, end, key, form, inflection }: Match): boolean {
  if (inflection || NUMERALS.includes(key[0])) return false
  if (form.features.roles & ROLE.counter) return true
  const isUnit =
    (end - start === 1 && scripts[start] === SCRIPT.kanji) ||
    scripts[start] === SCRIPT.katakana ||
    UNMARKED_COUNTER.test(key)
  return (form.features.roles & (ROLE.suffix | (isUnit ? ROLE.noun : 0))) !== 0
}

/** The number that a word counts, if it does. The 一 of 唯一 is a part of another word. */
export function numberBefore(
  text: SearchText,
  match: Match,
  previous: Match | undefined,
): Numeral | undefined {
  const [said, figures] = VAGUE_NUMBERS.get(previous?.key ?? "") ?? []
  if (previous && said) {
    const isCounter = match.form.features.roles & ROLE.counter && canCount(text, match)
    const isCounted = isCounter && text.scripts[match.start] !== SCRIPT.hiragana
    return isCounted
      ? { start: previous.start, end: previous.end, value: Number.NaN, said, figures }
      : undefined
  }
  const numeral = numeralsOf(text).get(match.start)
  if (!numeral || !canCount(text, match)) return undefined
  const isOwnWord = !previous || (previous.start >= numeral.start && !previous.form.name)
  return isOwnWord ? numeral : undefined
}

/** The entry of a number that JMdict lacks: 三百五十. */
export function entryOfNumber(text: SearchText, { start, end, form }: Match): WordEntry {
  const numeral = numeralsOf(text).get(end)
  return {
    id: form.wordId,
    headword: text.normalised.slice(start, end),
    readings: [form.reading],
    senses: [{ gloss: [numeral?.figures ?? ""], pos: ["num"] }],
    common: false,
  }
}

/** A counter's row says its number too, so 五点 needs no row for 五. */
export function withoutCountedNumbers<Row extends WordMatch>(rows: Row[]): Row[] {
  return rows.filter((row, at) => {
    const next = rows[at + 1]
    return !(next?.quantity && next.start - row.end <= 1 && next.surface.startsWith(row.surface))
  })
}
