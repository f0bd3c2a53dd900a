import path from "node:path"

export const PROJECT = path.resolve(__dirname, "..", "..")
export const DOWNLOADS = path.join(PROJECT, ".cache", "downloads")
export const MODELS = path.join(PROJECT, "generated", "models")
export const DICTIONARY = path.join(PROJECT, "generated", "dictionary")
export const DICTIONARY_FILE = path.join(DICTIONARY, "dictionary.db")
export const TRAINED = path.join(PROJECT, "assets", "trained")
export const LOOKUP_WEIGHTS = path.join(TRAINED, "lookup-weights.bin")
export const UNLISTED_WORDS = path.join(TRAINED, "unlisted-words.tsv")
export const FREQUENCY_TABLE = path.join(TRAINED, "word-frequencies.tsv.gz")
export const NAMES_TABLE = path.join(TRAINED, "names.tsv.gz")
export const SENSE_MODEL = path.join(TRAINED, "sense-model.bin")
export const FIXTURES = path.join(PROJECT, "tests", "fixtures")

/** Where the scored cases, their scorers and the training sentences are looked for by default. */
export const DEFAULT_CASES = path.join(PROJECT, "..", "shared")

/** npm runs scripts in the project's root, but a user's paths start where the command was typed. */
export function userPath(given: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", given)
}
