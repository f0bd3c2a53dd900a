import type { FormFeatures } from "./form-features"
import type { StoredWord } from "./stored-word"
import type { KanjiEntry } from "./types"

/** A spelling or reading of an entry, with all that choosing between matches needs. */
export type Form = {
  wordId: number
  features: FormFeatures
  classes: number
  /** For a spelling that is read otherwise than by its first reading, how: そのご. Else "". */
  reading: string
}

/** All that the lookup asks of the database. */
export type Dictionary = {
  /** The forms under each key that has any. */
  findForms(keys: string[]): Promise<Map<string, Form[]>>
  findWords(ids: number[]): Promise<Map<number, StoredWord>>
  findKanji(literals: string[]): Promise<Map<string, KanjiEntry>>
  /** The lattice's trained weights. Only the first call reads them. */
  readWeights(): Promise<Int32Array>
}
