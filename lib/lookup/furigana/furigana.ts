import { maxBy } from "es-toolkit/array"
import type { Name } from "@/lib/dictionary/names"
import type { StoredWord } from "@/lib/dictionary/stored-word"
import type { Furigana } from "@/lib/japanese/furigana"
import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { formOfName, hasTitle } from "@/lib/lookup/candidates/names"
import { coincide, encloses, overlap, overlapLength } from "@/lib/lookup/core/spans"
import { FURIGANA_MATCH } from "@/lib/lookup/core/tuning"
import type { Bonuses } from "@/lib/lookup/lattice/lattice"
import { printedReadingOf, type ReadSpan, readingDistance, searchSpanOf, soundOf } from "./readings"

type Agreeing = { match: Match; distance: number }

const KANA_OF_A_WORD = /^[^んっゃゅょぁぃぅぇぉー][ぁ-ゖー]*$/
const UNLISTED_NAME = { kind: "name", commonness: 0 } as const

/** The furigana that stand over this text's kanji. They may overhang the kana on either side. */
export function rubiesIn(text: SearchText, furigana: Furigana[]): ReadSpan[] {
  const whole = { start: text.starts[0], end: text.ends[text.ends.length - 1] }
  return furigana.flatMap((each) => {
    const span = overlap(each, whole) ? searchSpanOf(text, each) : undefined
    if (!span) return []
    const scripts = text.scripts.slice(span.start, span.end)
    const [first, last] = [scripts.indexOf(SCRIPT.kanji), scripts.lastIndexOf(SCRIPT.kanji)]
    const kana = soundOf(each.kana).replace(/\s/g, "")
    const fits =
      first >= 0 && kana !== "" && kana.length <= (last - first + 1) * FURIGANA_MATCH.mostPerKanji
    return fits ? [{ start: span.start + first, end: span.start + last + 1, kana }] : []
  })
}

/** One kana may be misread where the ruby is long enough, and is all that the match is judged by. */
function toleranceOf({ scripts }: SearchText, match: Match, ruby: ReadSpan): number {
  const hasOtherKanji = [match.start, match.end - 1].some(
    (at) => scripts[at] === SCRIPT.kanji && (at < ruby.start || at >= ruby.end),
  )
  const isWhole = encloses(match, ruby) && !hasOtherKanji
  return isWhole && ruby.kana.length >= FURIGANA_MATCH.leastToMisread
    ? FURIGANA_MATCH.misread
    : FURIGANA_MATCH.blurred
}

/** Whether a chain of the matches reads the ruby from end to end. */
function isExplained(ruby: ReadSpan, agreeing: Agreeing[]): boolean {
  const reached = new Set<number>()
  for (const { match } of [...agreeing].sort((a, b) => a.match.start - b.match.start)) {
    if (match.start > ruby.start && !reached.has(match.start)) continue
    if (match.end >= ruby.end) return true
    reached.add(match.end)
  }
  return false
}

/** The name that the ruby spells out, where the characters could be a name that is read otherwise. */
function nameUnder(text: SearchText, ruby: ReadSpan, matches: Match[]): Match | undefined {
  const listed = matches.flatMap((match) => (coincide(match, ruby) && match.form.name) || [])
  const like =
    maxBy(listed, ({ commonness }) => commonness) ?? (hasTitle(text, ruby) && UNLISTED_NAME)
  if (!like || !KANA_OF_A_WORD.test(ruby.kana)) return undefined
  const { start, end, kana } = ruby
  const key = text.key.slice(start, end)
  const name: Name = { ...like, rank: 0, reading: kana, english: "", katakana: false }
  const form = formOfName(key, name)
  return {
    start,
    end,
    form,
    key,
    stemLength: key.length,
    inflection: undefined,
    classes: 0,
    respelt: false,
  }
}

/**
 * Bonuses that let each ruby decide between the matches under it, and the matches with any names
 * that only a ruby reads. A ruby that fits none of its kanji is taken for misread, and does nothing.
 */
export function weighFurigana(
  text: SearchText,
  matches: Match[],
  rubies: ReadSpan[],
  words: Map<number, StoredWord>,
): { matches: Match[]; bonuses?: Bonuses } {
  const bonuses: Bonuses = new Map()
  const names: Match[] = []
  for (const ruby of rubies) {
    const under = matches.filter((match) => overlap(match, ruby))
    const agreeing = under.flatMap((match) => {
      const said = printedReadingOf(match, words.get(match.form.wordId))
      const distance = readingDistance(text, match, said, [ruby])
      return distance <= toleranceOf(text, match, ruby) ? [{ match, distance }] : []
    })
    const isListed = agreeing.some(({ match }) => encloses(match, ruby))
    const name = agreeing.length > 0 && !isListed ? nameUnder(text, ruby, under) : undefined
    if (name) names.push(name)
    if (!isExplained(ruby, agreeing)) {
      if (name) bonuses.set(name, FURIGANA_MATCH.unlistedName)
      continue
    }
    for (const { match, distance } of name
      ? [...agreeing, { match: name, distance: 0 }]
      : agreeing) {
      const bonus =
        FURIGANA_MATCH.perKanji * overlapLength(match, ruby) + FURIGANA_MATCH.perEdit * distance
      bonuses.set(match, (bonuses.get(match) ?? 0) + bonus)
    }
  }
  return { matches: matches.concat(names), bonuses }
}
