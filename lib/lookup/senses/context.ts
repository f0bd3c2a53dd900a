import { hasKanji } from "@/lib/japanese/characters"
import type { WordMatch } from "@/lib/lookup/core/types"
import { type GlossProfile, normalise, profileOf } from "./glosses"
import { DIMENSIONS, type GlossVectors, zeroVector } from "./model"
import { SENSES } from "./tuning"

/** A content word of the text, as evidence for another's sense. */
export type Neighbour = Omit<GlossProfile, "key"> & { word: WordMatch }

/** What stands around a word. */
export type Context = {
  text: string
  /** What touches it on each side: a particle's or an ending's spelling, or a kind of thing. */
  left: string
  right: string
  /** The nearest content words, which a particle may part from it: 油 and 切る in 油を切る. */
  before: Neighbour | undefined
  after: Neighbour | undefined
  /** The content words within reach, and the mean of their vectors. */
  box: Neighbour[]
  topic: number[]
}

const STOPS = /[。！？!?\n]/

export function scriptOf(printed: string): string {
  if (hasKanji(printed)) return "kanji"
  if (/[ァ-ヺ]/.test(printed)) return "katakana"
  if (/[ぁ-ゖ]/.test(printed)) return "hiragana"
  if (/[\d０-９]/.test(printed)) return "digit"
  return /[(（)）・〜～/、]/.test(printed) ? printed.normalize("NFKC") : "edge"
}

function sideOf(word: WordMatch | undefined, character: string): string {
  if (!word) return scriptOf(character)
  if (word.grammatical) return word.entry.headword
  if (word.nameKind) return "name"
  const ending = word.steps[word.steps.length - 1]
  return ending?.name ?? `${scriptOf(character)} ${word.entry.senses[0].pos[0]?.[0]}`
}

function meanOf(items: { vector: number[] }[], shares: number[] = []): number[] {
  const sum = zeroVector()
  items.forEach(({ vector }, which) => {
    const share = shares[which] ?? 1
    for (let at = 0; at < DIMENSIONS; at++) sum[at] += share * vector[at]
  })
  return normalise(sum)
}

/** A neighbour's own sense is not known yet, so its first few speak for it. */
function neighbourOf(vectors: GlossVectors, word: WordMatch): Neighbour {
  const profiles = word.entry.senses
    .slice(0, SENSES.neighbourShares.length)
    .map((sense) => profileOf(vectors, sense))
  return { word, stems: profiles[0].stems, vector: meanOf(profiles, SENSES.neighbourShares) }
}

/** Gives the context of each row by its index. The row's alternatives share it. */
export function contextsOf(vectors: GlossVectors, given: string, rows: WordMatch[]) {
  const neighbours = rows.map((row) => (row.grammatical ? undefined : neighbourOf(vectors, row)))
  const nearest = (at: number, step: number) => {
    const found = neighbours[at + step] ?? neighbours[at + 2 * step]
    if (!found) return undefined
    const [first, last] = step < 0 ? [found.word, rows[at]] : [rows[at], found.word]
    return STOPS.test(given.slice(first.end, last.start)) ? undefined : found
  }
  return (at: number): Context => {
    const { start, end, entry } = rows[at]
    const box = neighbours
      .slice(Math.max(0, at - SENSES.reach), at + SENSES.reach + 1)
      .filter((each): each is Neighbour => each !== undefined && each.word.entry.id !== entry.id)
    // Books for children put a space after a particle.
    const touches =
      rows[at - 1]?.end === start ||
      (rows[at - 1]?.end === start - 1 &&
        rows[at - 1].grammatical &&
        given[start - 1].trim() === "")
    return {
      text: given,
      left: sideOf(touches ? rows[at - 1] : undefined, given.charAt(start - 1)),
      right: sideOf(rows[at + 1]?.start === end ? rows[at + 1] : undefined, given.charAt(end)),
      before: nearest(at, -1),
      after: nearest(at, 1),
      box,
      topic: meanOf(box),
    }
  }
}
