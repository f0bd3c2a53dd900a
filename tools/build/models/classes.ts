import { readFile } from "node:fs/promises"
import path from "node:path"
import { TATE_CHU_YOKO } from "@/lib/ocr/recognise/line-model"
import type { ModelSources } from "@/tools/build/downloads/model-sources"
import { TRAINED } from "@/tools/node/paths"
import { publishedCharacters } from "./characters"

export const TRAINED_FILES = {
  alphabet: path.join(TRAINED, "reading-alphabet.txt"),
  language: path.join(TRAINED, "reading-language.bin"),
  adapter: path.join(TRAINED, "reading-adapter.bin"),
}

/** Characters of everyday print that the published recogniser lacks, and the adapter adds. */
export const ADDED_CHARACTERS = "呟凧鯵躾椛𠮟燵欝縺鱏鱶鰊壜毟嚔溌涜鴬侭顚蓙茣颪ゐヱ"

/** Forms that print cannot tell apart, or that mean the same to a reader, by the one that is given. */
const SAME_AS: Record<string, string> = {
  "！": "!",
  "？": "?",
  "（": "(",
  "）": ")",
  "〜": "~～∼〰",
  "・": "·•∙⋅･",
  "―": "—–━",
  "-": "−",
  "¥": "￥",
  "“": "〝",
  "”": "〟",
  " ": "　",
}
const GIVEN_FORM = new Map(
  Object.entries(SAME_AS).flatMap(([given, forms]) =>
    [given, ...forms].map((form) => [form, given]),
  ),
)

/** The form in which a character is given: ３ as 3, ｶ as カ, ! as ！. */
export function givenForm(character: string): string {
  const hasOtherWidth = /[\uff01-\uff9f]/.test(character)
  return GIVEN_FORM.get(character) ?? (hasOtherWidth ? character.normalize("NFKC") : character)
}

/** Kanji that are easily taken for kana or marks. */
const KANA_LIKE_KANJI = "一二三十力口夕工卜八才千入人了"

/** One output of the prepared recogniser. Several may have the same text. */
export type Class = { text: string; publishedIndex?: number }

/** `adapted` come first, starting with the blank: the adapter corrects their scores. */
export type Classes = { adapted: Class[]; fixed: Class[] }

/** Keeps what Japanese print has of the published characters, so that 证 and 铁 cannot be read. */
export async function loadClasses(sources: ModelSources): Promise<Classes> {
  const wanted = new Set(["", ...(await readFile(TRAINED_FILES.alphabet, "utf8"))])
  const kept = ["", ...(await publishedCharacters(sources)), " "]
    .map((character, publishedIndex) => ({ text: givenForm(character), publishedIndex }))
    .filter(({ text }) => wanted.has(text))
  const isFixed = ({ text }: Class) =>
    /\p{Unified_Ideograph}/u.test(text) && !KANA_LIKE_KANJI.includes(text)
  const added = Array.from(TATE_CHU_YOKO + ADDED_CHARACTERS, (text) => ({ text }))
  return {
    adapted: [...kept.filter((each) => !isFixed(each)), ...added],
    fixed: kept.filter(isFixed),
  }
}
