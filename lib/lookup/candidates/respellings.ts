import { toRomaji } from "wanakana"
import { type Category, categoryOf } from "@/lib/dictionary/form-features"
import {
  changesOnlyInside,
  isInOldKana,
  MODERN_KANA,
  OLD_KANA_PATTERNS,
} from "@/lib/japanese/old-kana"
import { SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "@/lib/lookup/core/types"
import type { Match } from "./match"

/** A run of the text in the dictionary's spelling. */
export type Respelling = {
  key: string
  /** The text's index for each of the key's, and for its end. */
  places: number[]
  /** Whether a match is one that only this spelling finds, and that it may stand for. */
  explains: (match: Match) => boolean
}

type Rewrite = {
  pattern: RegExp
  /** What to put for the characters at this index, or undefined to leave them. */
  spell: (text: SearchText, at: number, printed: string) => string | undefined
  allows?: (match: Match, change: Change) => boolean
}
type Change = Span & { printed: string }

const DRAWN_OUT = /[ーぁぃぅぇぉ]/g
/** How each vowel is lengthened in ordinary spelling: おはよー is おはよう. */
const LENGTHENED: Record<string, string> = { a: "あ", i: "い", u: "う", e: "え", o: "う" }
/** Before た, て, ち and と, っ is nearly always grammar. */
const STRESS = /っ(?=[か-ぞだでどは-ぽま-も])/g
const STRESSED: Category[] = ["adjective", "naAdjective", "adverb"]
const SHORTEST_STRESSED = 3

/** In katakana, ー is ordinary spelling, unless it draws out an adjective: スゴーイ. */
function isDrawnOut({ key, scripts }: SearchText, at: number): boolean {
  return scripts[at - 1] === SCRIPT.hiragana || (at > 0 && key.startsWith("ーい", at))
}

const IN_SPEECH: Rewrite[] = [
  // すごーい
  { pattern: DRAWN_OUT, spell: (text, at) => (isDrawnOut(text, at) ? "" : undefined) },
  // ありがとー
  {
    pattern: DRAWN_OUT,
    spell: (text, at) =>
      isDrawnOut(text, at) ? (LENGTHENED[toRomaji(text.key[at - 1]).slice(-1)] ?? "") : undefined,
  },
  // すっごい
  {
    pattern: STRESS,
    spell: ({ scripts }, at) => (scripts[at] === SCRIPT.hiragana ? "" : undefined),
    allows: ({ key, end, form }, change) =>
      change.end < end &&
      key.length >= SHORTEST_STRESSED &&
      STRESSED.includes(categoryOf(form.features)),
  },
  // うっま is うまっ.
  {
    pattern: /っ[か-ぞだでどは-ぽま-も]$/g,
    spell: (_text, _at, printed) => `${printed[1]}っ`,
    allows: ({ end, form }, change) =>
      end === change.end && categoryOf(form.features) === "adjective",
  },
  // ヤダッ
  {
    pattern: /っ$/g,
    spell: ({ scripts }, at) => (scripts[at] === SCRIPT.katakana ? "" : undefined),
  },
]

const IN_OLD_KANA: Rewrite[] = [
  ...IN_SPEECH,
  ...OLD_KANA_PATTERNS.map(
    (pattern): Rewrite => ({
      pattern,
      spell: (_text, _at, printed) => MODERN_KANA.get(printed),
      allows: ({ start, end }, change) =>
        change.end <= end &&
        change.start >= (changesOnlyInside(change.printed) ? start + 1 : start),
    }),
  ),
]

function respell(text: SearchText, run: Span, { pattern, spell, allows }: Rewrite): Respelling[] {
  const changes: Change[] = []
  const places: number[] = []
  let next = run.start
  const keepUpTo = (end: number) => {
    while (next < end) places.push(next++)
  }
  const key = text.key.slice(run.start, run.end).replace(pattern, (printed, index: number) => {
    const start = run.start + index
    const spelt = spell(text, start, printed)
    if (spelt === undefined) return printed
    keepUpTo(start)
    for (let at = 0; at < spelt.length; at++) places.push(start + Math.min(at, printed.length - 1))
    next = start + printed.length
    changes.push({ start, end: next, printed })
    return spelt
  })
  if (changes.length === 0) return []
  keepUpTo(run.end + 1)

  const explains = (match: Match) => {
    const inside = changes.filter(({ start, end }) => start < match.end && end > match.start)
    return inside.length > 0 && inside.every((change) => allows?.(match, change) ?? true)
  }
  return [{ key, places, explains }]
}

/** For each run, the other ways to spell it: without the marks of speech, and in modern kana. */
export function respellingsOf(text: SearchText, runs: Span[]): Respelling[] {
  const rewrites = isInOldKana(text.normalised) ? IN_OLD_KANA : IN_SPEECH
  return runs.flatMap((run) => rewrites.flatMap((rewrite) => respell(text, run, rewrite)))
}
