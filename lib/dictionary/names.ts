/** What a name names, as its row says it. The names table and the weights go by this order. */
export const NAME_KINDS = [
  "station",
  "town",
  "district",
  "place",
  "line",
  "surname",
  "given name",
  "person",
  "company",
  "organisation",
  "name",
] as const
export type NameKind = (typeof NAME_KINDS)[number]

export type Name = {
  kind: NameKind
  /** 0 for the spelling's usual reading as a name of this kind, then 1, 2. */
  rank: number
  /** From 0 for a hamlet to 5 for 佐藤 or 横浜. */
  commonness: number
  /** In hiragana, with a space between a person's two names. */
  reading: string
  /** Where romaji would not do: John, UNIQLO. Otherwise empty. */
  english: string
  /** Spelt in katakana alone, and so not to be found in hiragana. */
  katakana: boolean
}

/** Names have ids from here up, clear of JMdict's sequence numbers. */
const FIRST_NAME_ID = 2 ** 30
const FNV = 0x01000193

/** A hash, so that weights know a name by the same id after the table is rebuilt. */
export function idOfName(key: string, { kind, reading }: Name): number {
  const identity = key + kind + reading
  let hash = 0
  for (let at = 0; at < identity.length; at++) hash = Math.imul(hash ^ identity.charCodeAt(at), FNV)
  return FIRST_NAME_ID + (hash >>> 2)
}

// Kana are stored a byte each, moved into ASCII, which saves the database 2.5 MB.
const HIRAGANA_OFFSET = "ぁ".charCodeAt(0) - "!".charCodeAt(0)
const LONG_MARK = "~"

function shifted(characters: string, by: number): string {
  return String.fromCharCode(...Array.from(characters, (each) => each.charCodeAt(0) + by))
}

/** A line for each name: four characters for its small values, its reading, a tab, its English. */
export function packNames(names: Name[]): string {
  const lineOf = ({ kind, rank, commonness, katakana, reading, english }: Name) => {
    const head = [NAME_KINDS.indexOf(kind).toString(36), rank, commonness, Number(katakana)]
    const kana = reading
      .replace(/[ぁ-ゖ]+/g, (run) => shifted(run, -HIRAGANA_OFFSET))
      .replace(/ー/g, LONG_MARK)
    return head.join("") + kana + (english && `\t${english}`)
  }
  return names.map(lineOf).join("\n")
}

export function unpackNames(packed: string): Name[] {
  return packed.split("\n").map((line) => {
    const [kana, english = ""] = line.slice(4).split("\t")
    return {
      kind: NAME_KINDS[Number.parseInt(line[0], 36)],
      rank: Number(line[1]),
      commonness: Number(line[2]),
      katakana: line[3] === "1",
      reading: kana.replace(/[!-v]+/g, (run) => shifted(run, HIRAGANA_OFFSET)).replace(/~/g, "ー"),
      english,
    }
  })
}
