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
