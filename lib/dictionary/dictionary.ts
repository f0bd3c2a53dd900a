import type { FormFeatures } from "./form-features"
import type { Name } from "./names"
import type { StoredWord } from "./stored-word"
import type { KanjiEntry } from "./types"

/** A spelling or reading of an entry, with all that choosing between matches needs. */
export type Form = {
  wordId: number
  features: FormFeatures
  classes: number
  /** For a spelling that is read otherwise than by its first reading, how: そのご. Else "". */
  reading: string
  /** For a form from the names table, which has its reading always and no entry to find. */
  name?: Name
  /** With `name`, every name of its spelling: 上野 is a station, a district and a surname. */
  namesakes?: Name[]
}

/** All that the lookup asks of the database. */
export type Dictionary = {
  /** The forms under each key that has any. */
  findForms(keys: string[]): Promise<Map<string, Form[]>>
  findNames(keys: string[]): Promise<Map<string, Name[]>>
  findWords(ids: number[]): Promise<Map<number, StoredWord>>
  findKanji(literals: string[]): Promise<Map<string, KanjiEntry>>
  /** The lattice's trained weights. Only the first call reads them. */
  readWeights(): Promise<Int32Array>
  /** The file of the model that orders senses, likewise. */
  readSenseModel(): Promise<Int32Array>
}
