import { toRomaji } from "wanakana"

const SYLLABLE = /[ぁ-ゖァ-ヺ][ぁぃぅぇぉゃゅょゎァィゥェォャュョヮ]?|[\s\S]/gu
const LONG_VOWELS: Record<string, string> = { a: "ā", i: "ī", u: "ū", e: "ē", o: "ō" }
/** Greetings that end with what was once a particle. */
const GREETING = /^(こんにち|こんばん)は$/

/** Starts with the sounds that WanaKana spells as they are typed, not as they are said. */
const sounds = new Map(
  Object.entries({ を: "o", ヲ: "o", っ: "っ", ッ: "っ", ー: "ー", "・": " " }),
)

/** A small vowel replaces the one before it: ファ is fa, ティ is ti and ウィ is wi. */
function withSmallVowel(syllable: string): string {
  const [first, vowel] = Array.from(syllable, (kana) => toRomaji(kana))
  if (first.endsWith(vowel)) return first + vowel
  const glides: Record<string, string> = { u: "w", i: "y", ku: "kw", gu: "gw" }
  return (glides[first] ?? first.slice(0, -1)) + vowel
}

function soundOf(syllable: string): string {
  let sound = sounds.get(syllable)
  if (sound === undefined) {
    const isLoanSound = /^.[ぁぃぅぇぉァィゥェォ]$|^[てでふゔテデフヴ][ゅュ]$/.test(syllable)
    sound = isLoanSound ? withSmallVowel(syllable) : toRomaji(syllable)
    sounds.set(syllable, sound)
  }
  return sound
}

/** Modified Hepburn. ー gives a macron, and a long vowel that is spelt in kana is spelt out. */
export function toHepburn(kana: string): string {
  const syllables = kana.replace(GREETING, "$1わ").match(SYLLABLE) ?? []
  return syllables
    .map(soundOf)
    .map((sound, at, all) => (sound === "n" && /^[aiueoy]/.test(all[at + 1] ?? "") ? "n'" : sound))
    .join("")
    .replace(/っ+(ch|[bcdfghjkmprstvwz])?/g, (_, next = "") => (next === "ch" ? "t" : next) + next)
    .replace(/([aiueo]?)ー+/g, (_, vowel) => LONG_VOWELS[vowel] ?? "")
}

/** Only words of these kinds have a particle inside them. */
const HOLDS_PARTICLES = /^(exp|prt|conj|int|adv|cop|aux)/
/** Where は is a particle in a word that has no kanji to tell by: では, とはいえ, それは. */
const PARTICLE_IN_KANA =
  /(^|[^あはわがぎゃ])は$|([でてにとくのれ]|から|わけ|こと|もの)は(?![っんー])/g

/** The kana between a spelling's kanji, looked for in its reading: the は of 実は, but not of 母. */
function markedBySpelling(reading: string, spelling: string): string {
  const parts = spelling.split(/([ぁ-ゖ]+)/)
  const pattern = parts.map((part, at) => (at % 2 ? `(${part})` : part ? "(.+?)" : "()")).join("")
  const pieces = new RegExp(`^${pattern}$`).exec(reading)?.slice(1)
  if (!pieces) return reading
  const said = (kana: string, followsKanji: boolean) =>
    (followsKanji ? kana.replace(/^は(?![っんー])/, "わ").replace(/^へ/, "え") : kana).replace(
      /([でてにとくのれ])は(?![っんー])/g,
      "$1わ",
    )
  return pieces
    .map((piece, at) => (at % 2 ? said(piece, at > 1 || pieces[0] !== "") : piece))
    .join("")
}

/** Hepburn for a word, with the particles は and へ as they are said. */
export function romaniseWord(reading: string, spelling: string, pos: string[]): string {
  if (!/[はへ]/.test(reading)) return toHepburn(reading)
  // The copula's では may end any word: 静かではない.
  const withCopula = reading.replace(/では(?=な|あり)/, "でわ")
  if (!pos.some((code) => HOLDS_PARTICLES.test(code))) return toHepburn(withCopula)
  if (/[^ぁ-ゖァ-ー]/.test(spelling)) return toHepburn(markedBySpelling(reading, spelling))
  const said = pos.includes("prt") ? reading.replace(/^へ/, "え") : reading
  return toHepburn(said.replace(PARTICLE_IN_KANA, "$1$2わ"))
}
