import { readFileSync } from "node:fs"

/**
 * A word of Mozc, the input method. Its classes are those of its first and last part, and its cost
 * is -500 ln of its probability within the class, as counted on the web.
 */
export type MozcWord = {
  spelling: string
  reading: string
  first: number
  last: number
  cost: number
}

/** The numbers of Mozc's classes in the pinned edition. */
export const MOZC_CLASS = {
  suruNoun: 1841,
  noun: 1851,
  proper: 1920,
  person: 1921,
  givenName: 1922,
  surname: 1923,
  place: 1924,
  country: 1928,
  organisation: 1929,
} as const

export function isProper({ first }: MozcWord): boolean {
  return first >= MOZC_CLASS.proper && first <= MOZC_CLASS.organisation
}

const HEADER_BYTES = 72
const TOKEN_BYTES = 16

/** MeCab's format: a header, a double-array trie of readings, their tokens, and the spellings. */
export function readMozc(file: string): MozcWord[] {
  const bytes = readFileSync(file)
  const tokensAt = HEADER_BYTES + bytes.readUInt32LE(24)
  const spellingsAt = tokensAt + bytes.readUInt32LE(28)
  const base = (unit: number) => bytes.readInt32LE(HEADER_BYTES + unit * 8)

  // A unit's check is its parent's base. Chaining them spares trying 256 bytes at each node.
  const units = (tokensAt - HEADER_BYTES) / 8
  const firstChild = new Int32Array(units)
  const nextSibling = new Int32Array(units)
  for (let unit = units - 1; unit > 0; unit--) {
    const check = bytes.readUInt32LE(HEADER_BYTES + unit * 8 + 4)
    nextSibling[unit] = firstChild[check]
    firstChild[check] = unit
  }

  const words: MozcWord[] = []
  const addTokens = (reading: string, value: number) => {
    for (let token = value >> 8; token < (value >> 8) + (value & 0xff); token++) {
      const at = tokensAt + token * TOKEN_BYTES
      const from = spellingsAt + bytes.readUInt32LE(at + 8)
      words.push({
        spelling: bytes.toString("utf8", from, bytes.indexOf(0, from)),
        reading,
        first: bytes.readUInt16LE(at),
        last: bytes.readUInt16LE(at + 2),
        cost: bytes.readInt16LE(at + 6),
      })
    }
  }
  const walk = (node: number, key: number[]) => {
    for (let unit = firstChild[node]; unit > 0; unit = nextSibling[unit]) {
      if (unit === node) addTokens(Buffer.from(key).toString(), -base(unit) - 1)
      else walk(base(unit), [...key, unit - node - 1])
    }
  }
  walk(base(0), [])
  return words
}
