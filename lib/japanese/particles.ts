import { toHepburn } from "./hepburn"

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
