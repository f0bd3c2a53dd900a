import type { Database } from "@/db/database"
import { findWords, readWeightSlots } from "@/db/dictionary-queries"
import { toSearchText } from "@/lib/dictionary/search-text"
import { alternativesTo } from "./alternatives"
import { chooseWords } from "./best-path"
import { searchDictionary } from "./search"
import { LONGEST_TEXT } from "./tuning"
import type { WordRow } from "./types"
import { toWordMatch } from "./word-match"

const weightsIn = new WeakMap<Database, Int32Array>()

async function weightsOf(db: Database): Promise<Int32Array> {
  const weights = weightsIn.get(db) ?? (await readWeightSlots(db))
  weightsIn.set(db, weights)
  return weights
}

/** Word mode: a row for each word of the text, in order. Unmatched characters get none. */
export async function lookUpWords(db: Database, given: string): Promise<WordRow[]> {
  if (given.length > LONGEST_TEXT) {
    throw new Error(`The text is too long to look up: the limit is ${LONGEST_TEXT} characters.`)
  }
  const text = toSearchText(given)
  const matches = await searchDictionary(db, text)
  if (matches.length === 0) return []

  const spots = chooseWords(text, matches, await weightsOf(db)).flatMap(({ chosen, rivals }) =>
    chosen.match ? [[chosen.match, ...alternativesTo(chosen.match, rivals)]] : [],
  )
  const words = await findWords(
    db,
    Array.from(new Set(spots.flat().map(({ form }) => form.wordId))),
  )
  return spots.map((spot, at) => {
    const last = spots[at - 1]?.[0]
    const setting = { given, text, previous: last?.end === spot[0].start ? last : undefined }
    const [first, ...alternatives] = spot.flatMap((match) => {
      const word = words.get(match.form.wordId)
      return word ? [toWordMatch(setting, match, word)] : []
    })
    return { ...first, alternatives }
  })
}
