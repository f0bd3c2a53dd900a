import { HARD_BREAK, SCRIPT, type SearchText, WORD_BREAK } from "@/lib/japanese/search-text"
import { NUMERALS } from "@/lib/lookup/core/numerals"

/** What the features ask about each place in the text, worked out once. */
export type Surroundings = {
  /** Each character's SCRIPT, or else NUMERAL or OUTSIDE. */
  kinds: number[]
  /** Each character's code, with all digits alike. */
  codes: number[]
  /** How many characters of the same script come before this one, and how many after. */
  intoRun: number[]
  leftInRun: number[]
  /** The nearest case particle before this character: を tells 行う from 行く. */
  particles: number[]
  /** The character in front of that particle: 食 tells which とる is meant in 昼食をとる. */
  governed: number[]
  /** How thick the kanji are around here, from 0 to 2. Formal prose has readings of its own. */
  formality: number[]
}

const NUMERAL = 6
/** The kind of what lies beyond the ends of the text, or of a line that stands alone. */
export const OUTSIDE = 7
const CASE_PARTICLES = "をにへが"
const PARTICLE_REACH = 8
const LONGEST_RUN = 4
const NEARBY = 10
const FORMAL_SHARES = [0.3, 0.45]

function kindOf(character: string, script: number): number {
  if (character === HARD_BREAK || character === WORD_BREAK) return OUTSIDE
  return NUMERALS.includes(character) ? NUMERAL : script
}

function codeOf(character: string, script: number): number {
  if (character === HARD_BREAK || character === WORD_BREAK) return 0
  return (script === SCRIPT.digit ? "0" : character).charCodeAt(0)
}

function runLengths(scripts: number[]): number[] {
  let length = 0
  return scripts.map((script, at) => {
    length = script === scripts[at - 1] ? length + 1 : 0
    return Math.min(length, LONGEST_RUN)
  })
}

/** The code of the character that lies `back` places before the nearest case particle. */
function nearParticles({ normalised, scripts }: SearchText, back: number): number[] {
  let place = Number.NEGATIVE_INFINITY
  return scripts.map((_, at) => {
    if (CASE_PARTICLES.includes(normalised[at - 1])) place = at - 1
    return at - place <= PARTICLE_REACH ? normalised.charCodeAt(place - back) || 0 : 0
  })
}

function formalityOf({ scripts }: SearchText): number[] {
  const kanjiBefore = [0]
  scripts.forEach((script, at) => {
    kanjiBefore.push(kanjiBefore[at] + Number(script === SCRIPT.kanji))
  })
  return scripts.map((_, at) => {
    const [from, to] = [Math.max(0, at - NEARBY), Math.min(scripts.length, at + NEARBY)]
    const share = (kanjiBefore[to] - kanjiBefore[from]) / Math.max(to - from, NEARBY)
    return FORMAL_SHARES.filter((least) => share >= least).length
  })
}

export function surroundingsOf(text: SearchText): Surroundings {
  const { normalised, scripts } = text
  return {
    kinds: scripts.map((script, at) => kindOf(normalised[at], script)),
    codes: scripts.map((script, at) => codeOf(normalised[at], script)),
    intoRun: runLengths(scripts),
    leftInRun: runLengths([...scripts].reverse()).reverse(),
    particles: nearParticles(text, 0),
    governed: nearParticles(text, 1),
    formality: formalityOf(text),
  }
}
